import { DAY_MINUTES, minuteOfIso } from '../../functions/common/Time.js';
import { clockTime, dayAndTime } from '../text/Format.js';
import { t } from '../text/Text.js';
import { firstBusAfter } from './Weeks.js';

// Both take what useTimetableDay() gives.

/** Operators that share a line may take turns by the month, and we may not have the other one's feed. */
const LONG_PAUSE_DAYS = 8;

/** Why a grid has no bus to catch, as a key of the timetable's text. */
export function emptyReason({ result: { answer }, departures, isToday, next }) {
    if (answer.missing || !answer.published) {
        return answer.missing ?? 'unpublished';
    }
    if (departures.length === 0) {
        return 'noServiceThatDay';
    }
    return isToday && !next ? 'ended' : 'emptyWindow';
}

/** When there is a bus all the same: another day's first, or else the next one. */
export function nextBusText({ day, isToday, weeks, departures, next, nowMinute }, choice) {
    const timeOf = bus => ({ time: clockTime(bus.scheduledTime) });
    if (!isToday) {
        const [first] = departures;
        const later = departures.find(bus => bus.minute >= nowMinute);
        const texts = [
            first && t('timetable.firstBusAt', timeOf(first)),
            later && later !== first && t('timetable.laterBusAt', timeOf(later))
        ];
        return texts.filter(Boolean).join('\n') || null;
    }
    if (next) {
        return t('timetable.nextBusAt', timeOf(next));
    }
    const bus = firstBusAfter(weeks, choice, day);
    const isLongPause = bus && minuteOfIso(bus.scheduledTime) > (day + LONG_PAUSE_DAYS) * DAY_MINUTES;
    return (
        bus && t(isLongPause ? 'timetable.longPause' : 'timetable.nextBusAt', { time: dayAndTime(bus.scheduledTime) })
    );
}
