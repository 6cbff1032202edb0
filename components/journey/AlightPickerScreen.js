import { useAnswer } from '../../includes/hooks/useAnswer.js';
import { useBusy } from '../../includes/hooks/useBusy.js';
import { clockTime } from '../../includes/text/Format.js';
import { boundFor } from '../../includes/text/LineWords.js';
import { t } from '../../includes/text/Text.js';
import { Fixed, LongList } from '../ui/Content.js';
import { Rule } from '../ui/Layout.js';
import ListRow from '../ui/ListRow.js';
import Loaded from '../ui/Loaded.js';
import Page from '../ui/Page.js';
import { useStartJourney } from './useStartJourney.js';

/** Asks where to get off a `run` (a RunKey), with its stops in the order that it reaches them. */
export default function AlightPickerScreen({ route: { params } }) {
    const { run, isAboard } = params;
    const result = useAnswer('runStops', run);
    const { startRide, question } = useStartJourney();
    const [isBusy, choose] = useBusy(({ stopId, stopCount }) =>
        startRide({ ...run, toStopId: stopId, stopCount }, { isAboard })
    );
    const subtitle = `${t('bus.departs', { time: clockTime(run.departAt) })} ${boundFor(run.headsign)}`;
    return (
        <Page title={t('journey.whereOff')} subtitle={subtitle}>
            <Fixed fills>
                <Loaded result={result}>
                    {({ stops }) => (
                        <LongList
                            data={stops}
                            extraData={isBusy}
                            ItemSeparatorComponent={Rule}
                            renderItem={({ item }) => (
                                <ListRow
                                    title={item.name}
                                    detail={item.reading}
                                    disabled={isBusy}
                                    onPress={() => choose(item)}
                                />
                            )}
                        />
                    )}
                </Loaded>
            </Fixed>
            {question}
        </Page>
    );
}
