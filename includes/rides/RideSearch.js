import { timetableDayAt } from '../../functions/common/Days.js';
import { dateOfDay, DAY_MINUTES, isoAt, isoOfMinute, minuteAt, noonOf } from '../../functions/common/Time.js';

// A search is `{mode, day, minute}`. `mode` is `departure`, `arrival` or `allDay`, `day` is a timetable day, and
// `minute` counts from that day's midnight, so 0:30 at night is 1470. A null `minute` means now.

/** A time this little past means the one just gone, for a rider who wonders whether a bus has left. */
const JUST_PAST_MINUTES = 60;

export const isNow = ({ mode, minute }) => mode === 'departure' && minute === null;

/** The `minute` of a search for the clock time of a moment. */
export const minuteOfDayAt = ms => minuteAt(ms) - timetableDayAt(ms) * DAY_MINUTES;

/** The day that a rider means by a time alone: the next on which it comes. */
export const dayMeantBy = (minute, nowMs) =>
    timetableDayAt(nowMs) + (minute !== null && minute < minuteOfDayAt(nowMs) - JUST_PAST_MINUTES ? 1 : 0);

export const timeOf = ({ day, minute }) => isoOfMinute(day * DAY_MINUTES + minute);

/** A search as parameters of /stoptostop. */
export function paramsOf(search, count) {
    if (search.mode === 'allDay') {
        return { date: dateOfDay(search.day) };
    }
    return isNow(search) ? { count } : { mode: search.mode, time: timeOf(search), count };
}

/** A search as the `mode` and `time` of a route search. */
export function routeTimeOf(search) {
    if (search.mode === 'allDay') {
        return { mode: 'first', time: isoAt(noonOf(search.day)) };
    }
    return { mode: search.mode, time: isNow(search) ? null : timeOf(search) };
}
