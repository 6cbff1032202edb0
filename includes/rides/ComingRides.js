import { isCalledOff } from '../../functions/common/Buses.js';
import { timetableDayAt } from '../../functions/common/Days.js';
import { dayOfDate, MINUTE_MS } from '../../functions/common/Time.js';
import { stillToCome } from '../buses/StillToCome.js';

/** A later bus must arrive this much sooner before it is worth letting one go. */
const WORTH_WAITING_MS = 5 * MINUTE_MS;

export const expectedArrival = ride => ride.realtimeArrival ?? ride.arriveAt;

/** An answer's rides, followed by the next service day's first if it has that. */
export const ridesWithNextDay = answer => (answer ? [...answer.rides, answer.nextDayRide].filter(Boolean) : []);

/** Why an answer that reaches the end of its day has no further ride. */
export function reasonForNoRide({ connected, published, rideCount }) {
    if (!connected) {
        return 'noDirect';
    }
    return !published ? 'unpublished' : rideCount > 0 ? 'ended' : 'noService';
}

/**
 * What a rider can still take, as `{state, rides}`, from an answer of any age and its `rides` as they stand now.
 * `state` is `running` while one of today's is left, `runOut` when only a newer answer can tell what comes next,
 * and otherwise the reason that today has no more. The next service day's first is then among the `rides`.
 */
export function comingRides(answer, rides, nowMs) {
    const today = timetableDayAt(nowMs);
    const coming = stillToCome(rides, nowMs);
    const first = coming.find(ride => !isCalledOff(ride));
    const isOfToday = dayOfDate(answer?.date) === today;
    const isToday = ride => timetableDayAt(Date.parse(ride.scheduledTime)) <= today;
    if (first && isToday(first)) {
        return { state: 'running', rides: coming };
    }
    if (!answer || answer.hasMore || (!first && !isOfToday)) {
        return { state: 'runOut', rides: [] };
    }
    if (coming.some(isToday)) {
        return { state: 'calledOff', rides: coming };
    }
    // An earlier day's answer whose next ride is after today shows that today has none.
    return { state: reasonForNoRide(isOfToday ? answer : { ...answer, rideCount: 0 }), rides: coming };
}

/** Those of some rides, in order of departure, that a later one beats to the destination, as a loop's long way is. */
export function overtakenRides(rides) {
    const overtaken = new Set();
    let soonestMs = Infinity;
    for (const ride of rides.filter(each => !isCalledOff(each)).reverse()) {
        const arrivalMs = Date.parse(expectedArrival(ride));
        if (arrivalMs >= soonestMs + WORTH_WAITING_MS) {
            overtaken.add(ride);
        }
        soonestMs = Math.min(soonestMs, arrivalMs);
    }
    return overtaken;
}
