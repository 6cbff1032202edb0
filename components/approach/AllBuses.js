import { useNavigation } from '@react-navigation/native';

import { isCalledOff } from '../../functions/common/Buses.js';
import { timetableDayAt } from '../../functions/common/Days.js';
import { MINUTE_MS } from '../../functions/common/Time.js';
import { boardOf } from '../../includes/approach/Board.js';
import { useIsRecent } from '../../includes/hooks/useIsRecent.js';
import { useRefetchWhen } from '../../includes/hooks/useRefetchWhen.js';
import { useToday } from '../../includes/hooks/useTicking.js';
import { useStopBuses } from '../../includes/live/useLiveBuses.js';
import { useServices } from '../../includes/Services.js';
import { clockTime, laterDayLabel } from '../../includes/text/Format.js';
import { t } from '../../includes/text/Text.js';
import RunOut from '../buses/RunOut.js';
import RouteFromHere from '../search/RouteFromHere.js';
import Banner from '../ui/Banner.js';
import { Button } from '../ui/Buttons.js';
import NothingHere from '../ui/NothingHere.js';
import BoardFooter from './BoardFooter.js';
import BusList from './BusList.js';

function BoardNotice({ result, from, state, buses }) {
    const { clock } = useServices();
    if (state === 'runOut') {
        return <RunOut result={result} stop={from} />;
    }
    const first = buses.find(bus => !isCalledOff(bus));
    // After midnight, 本日 would be read as the day of the morning's buses.
    const isSmallHours = first && !laterDayLabel(first.scheduledTime, clock.now());
    const title = t(`approach.${isSmallHours ? 'inSmallHours' : 'states'}.${state}`);
    return buses.length > 0 ? (
        <Banner text={title} />
    ) : (
        <NothingHere icon="bus-clock" title={title} text={state === 'setDownOnly' && t('approach.setDownText')} />
    );
}

/** A stop's board, from a result of /approach. */
export default function AllBuses({ result, from }) {
    const navigation = useNavigation();
    const { clock } = useServices();
    const { answer } = result;
    const today = useToday();
    const isRecent = useIsRecent(result);
    const known = useStopBuses(answer);
    const { state, buses } = answer
        ? boardOf(answer, known, { nowMs: clock.now(), isRecent })
        : { state: 'runOut', buses: [] };
    useRefetchWhen(state === 'runOut', result);

    const isWholeDay = answer && timetableDayAt(Date.parse(answer.listedUntil) + MINUTE_MS) > today;
    const extent =
        state === 'running' &&
        t(isWholeDay ? 'approach.listsDay' : 'approach.listsUntil', { time: clockTime(answer.listedUntil) });
    return (
        <BusList
            result={result}
            coming={buses}
            from={from}
            notice={state !== 'running' && <BoardNotice result={result} from={from} state={state} buses={buses} />}
            actions={answer && <RouteFromHere stop={answer.stop} kind="plain" />}
            heading={t('approach.following')}
            footer={
                <BoardFooter result={result} extent={extent}>
                    {state !== 'setDownOnly' && (
                        <Button
                            kind="plain"
                            icon="timetable"
                            label={t('approach.seeTimetable')}
                            onPress={() => navigation.push('LinePicker', { stopId: from.id, stopName: from.name })}
                        />
                    )}
                </BoardFooter>
            }
        />
    );
}
