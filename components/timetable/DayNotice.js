import { clockTime, dayAndTime } from '../../includes/text/Format.js';
import { t } from '../../includes/text/Text.js';
import Banner from '../ui/Banner.js';
import NothingHere from '../ui/NothingHere.js';

/** Why a grid is empty or incomplete, and when the next bus is all the same. */
export default function DayNotice({ table: { call, departures, shown, coming, nowMinute } }) {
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
    return (
        <NothingHere
            icon="bus-clock"
            title={t(`timetable.${Object.keys(reasons).find(reason => reasons[reason])}`)}
            text={time && t('timetable.nextBusAt', { time })}
        />
    );
}
