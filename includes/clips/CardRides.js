import { isCalledOff } from '../../functions/common/Buses.js';
import { timetableDayAt } from '../../functions/common/Days.js';
import { dateOfDay } from '../../functions/common/Time.js';

const CARD_RIDES = 3;

/**
 * What a pair's card shows of `comingRides`: up to three `rides`, those `calledOff` before the last of them, and the
 * `ending` that explains fewer than three. That is `last` when the day has no more after them, or `lastKnown` if
 * some lines have no timetable; `runOut` when the answer does not know; and `noRide` when today has none at all.
 */
export function cardRides({ state, rides: coming }, answer, today) {
    const running = coming.filter(ride => !isCalledOff(ride));
    const todays = running.filter(ride => timetableDayAt(Date.parse(ride.scheduledTime)) <= today);
    const rides = state === 'running' ? todays.slice(0, CARD_RIDES) : running.slice(0, 1);
    const isFull = todays.length >= CARD_RIDES;
    const calledOff = (isFull ? coming.slice(0, coming.indexOf(rides.at(-1))) : coming).filter(isCalledOff);
    if (state !== 'running') {
        return { rides, calledOff, ending: state === 'runOut' ? state : 'noRide' };
    }
    const reachesDayEnd = answer.date === dateOfDay(today) && !answer.hasMore;
    const last = answer.published ? 'last' : 'lastKnown';
    const ending = reachesDayEnd ? todays.length <= CARD_RIDES && last : !isFull && 'runOut';
    return { rides, calledOff, ending: ending || undefined };
}
