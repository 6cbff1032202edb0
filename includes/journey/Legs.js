import { metersApart } from '../../functions/common/Geo.js';
import { ensure } from '../../functions/common/Lists.js';

/** Without a shape, the road may bow out from the straight line between two poles by this share of its length. */
const BOW = 0.3;

/** `{points, callMeters}`. A point has the `meters` from the start, and the `slack` in metres of the piece up to it. */
function roadThrough(calls) {
    const points = [{ lat: calls[0].lat, lon: calls[0].lon, meters: 0, slack: 0 }];
    const callMeters = [0];
    for (const call of calls.slice(1)) {
        for (const [lat, lon] of call.path ?? [[call.lat, call.lon]]) {
            const length = metersApart(points.at(-1), { lat, lon });
            points.push({ lat, lon, meters: points.at(-1).meters + length, slack: call.path ? 0 : length * BOW });
        }
        callMeters.push(points.at(-1).meters);
    }
    return { points, callMeters };
}

function joinRides(rides, firstRide) {
    const calls = [];
    const rideStarts = rides.map(({ calls: [first, ...rest] }) => {
        // One ride's last call is the next one's first.
        const start = calls.push({ ...(calls.pop() ?? first), departAt: first.departAt }) - 1;
        calls.push(...rest);
        return start;
    });
    const { points, callMeters } = roadThrough(calls);
    const timed = calls.map((call, at) => {
        const [arriveMs, departMs] = [call.arriveAt, call.departAt].map(time => Date.parse(time));
        const isLast = at === calls.length - 1;
        // Seconds round up for an arrival and down for a departure, which can put the two in the wrong order.
        const times = isLast ? { arriveMs, departMs: arriveMs } : { arriveMs: Math.min(arriveMs, departMs), departMs };
        return { ...call, ...times, meters: callMeters[at] };
    });
    const { line, hasEndsOnly } = rides.at(-1);
    return { rides, firstRide, rideStarts, calls: timed, road: points, isCoach: line.kind !== 'local', hasEndsOnly };
}

const built = new WeakMap();

/**
 * An itinerary's legs by bus. A leg is the time aboard one vehicle:
 * - `rides`: one, or several where the rider stays aboard. `firstRide` is the index of the first in the itinerary,
 *   and `rideStarts` has the index of each one's first call.
 * - `calls`, from boarding to alighting, each with the timetable's `arriveMs` and `departMs`, and its `meters` along
 *   the `road`.
 */
export const legsOf = itinerary =>
    ensure(built, itinerary, () => {
        const starts = itinerary.rides.flatMap((ride, at) => (at > 0 && ride.stayAboard ? [] : at));
        return starts.map((start, at) => joinRides(itinerary.rides.slice(start, starts[at + 1]), start));
    });
