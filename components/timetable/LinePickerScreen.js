import { stopRequest, useAnswer } from '../../includes/hooks/useAnswer.js';
import { useServices } from '../../includes/Services.js';
import { t } from '../../includes/text/Text.js';
import { headingOf } from '../../includes/timetable/LineChoice.js';
import { useAddClip } from '../clips/useAddClip.js';
import NothingHere from '../ui/NothingHere.js';
import Page from '../ui/Page.js';
import LinePicker from './LinePicker.js';
import StopResult from './StopResult.js';

/** Leads to the chosen timetable. With a `clipId` the choice also replaces that clip's, and `isClipping` only clips it. */
export default function LinePickerScreen({ navigation, route }) {
    const { stopId, stopName, directions: given = {}, date, clipId, isChanging, isClipping } = route.params;
    const { clips, notices } = useServices();
    const addClip = useAddClip();
    const result = useAnswer(...stopRequest(stopId));

    async function show(directions) {
        const timetable = { stopId, stopName, directions, headsign: headingOf(result.answer.lines, directions) };
        if (isClipping) {
            navigation.goBack();
            return addClip(timetable);
        }
        if (clipId) {
            await notices.saving(clips.repoint(clipId, timetable));
        }
        navigation[isChanging ? 'popTo' : 'push']('Timetable', { ...timetable, date });
    }

    return (
        <Page title={stopName} subtitle={t('timetable.chooseLines')} fetchedAt={result.fetchedAt}>
            <StopResult result={result} stopId={stopId} stopName={stopName}>
                {answer =>
                    answer.lines.length > 0 ? (
                        <LinePicker
                            answer={answer}
                            given={given}
                            doneLabel={t(isClipping ? 'clips.add' : 'timetable.show')}
                            onDone={show}
                        />
                    ) : (
                        <NothingHere icon="bus-stop" title={t('timetable.setDownOnly')} />
                    )
                }
            </StopResult>
        </Page>
    );
}
