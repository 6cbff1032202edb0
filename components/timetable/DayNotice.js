import { DAY_MS } from '../../functions/common/Time.js';
import { useServices } from '../../includes/Services.js';
import { clockTime, dayAndTime } from '../../includes/text/Format.js';
import { t } from '../../includes/text/Text.js';
import Banner from '../ui/Banner.js';
import NothingHere from '../ui/NothingHere.js';

/** Operators that share a line may take turns by the month, and each publishes only its own buses. */
const LONG_PAUSE_MS = 7 * DAY_MS;

/** Why a grid is empty or incomplete, and when the next bus is all the same. */
export default function DayNotice({ table: { call, departures, shown, coming, nowMinute } }) {
    const { clock } = useServices();
    const { published, isUnknown } = call.answer;
    if (shown.length > 0) {
        return !published && <Banner tone="late" text={t('timetable.partlyUnpublished')} />;
    }
    const beyondWindow = departures.find(bus => bus.minute >= nowMinute);
    const reasons = {
        unknown: isUnknown,
        unpublished: !published,
        noServiceThatDay: departures.length === 0,
        ended: coming.state === 'ended',
        emptyWindow: true
    };
    const time = beyondWindow
        ? clockTime(beyondWindow.scheduledTime)
        : coming.laterBus && dayAndTime(coming.laterBus.scheduledTime);
    const isLongPause = Date.parse(coming.laterBus?.scheduledTime) - clock.now() > LONG_PAUSE_MS;
    return (
        <NothingHere
            icon="bus-clock"
            title={t(`timetable.${Object.keys(reasons).find(reason => reasons[reason])}`)}
            text={time && t(isLongPause ? 'timetable.longPause' : 'timetable.nextBusAt', { time })}
        />
    );
}
