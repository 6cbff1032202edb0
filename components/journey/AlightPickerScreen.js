import { useAnswer } from '../../includes/hooks/useAnswer.js';
import { clockTime } from '../../includes/text/Format.js';
import { boundFor } from '../../includes/text/LineWords.js';
import { t } from '../../includes/text/Text.js';
import ListRow from '../ui/ListRow.js';
import Page from '../ui/Page.js';
import ChoiceList from './ChoiceList.js';
import { useStartJourney } from './useStartJourney.js';

/** Asks where to get off a `run` (a RunKey), with its stops in the order that it reaches them. */
export default function AlightPickerScreen({ route: { params } }) {
    const { run, isAboard } = params;
    const result = useAnswer('runStops', run);
    const { startRide, question } = useStartJourney();
    const choose = ({ stopId, stopCount }) => startRide({ ...run, toStopId: stopId, stopCount }, { isAboard });
    const subtitle = `${t('bus.scheduledAt', { time: clockTime(run.departAt) })} ${boundFor(run.headsign)}`;
    return (
        <Page title={t('journey.whereOff')} subtitle={subtitle}>
            <ChoiceList
                result={result}
                items={result.answer?.stops}
                renderRow={(stop, press) => <ListRow title={stop.name} detail={stop.reading} {...press} />}
                onChoose={choose}
            />
            {question}
        </Page>
    );
}
