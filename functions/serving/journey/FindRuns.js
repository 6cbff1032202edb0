import { minBy, sortBy } from '../../common/Lists.js';
import { isoOfMinute, minuteNotBefore, minuteOfIso } from '../../common/Time.js';
import { ALIGHT, BOARD } from '../../network/CallFlags.js';
import { callsAfter } from '../stops/Courses.js';
import { findStop } from '../stops/StopLookup.js';
import { liveDepartures } from '../timetable/ComingBuses.js';

/** A bus that leaves farther than this from the old time is another plan, which the rider must choose. */
const RETIMED_WITHIN_MINUTES = 30;

/** The first later call at a Stop where a rider who boards at `call` can get off, if there is one. */
export const alightCallAt = (network, call, stop) =>
    callsAfter(network, call).find(later => network.stopOfCall(later) === stop && network.callFlags[later] & ALIGHT);

/** The calls at a key's Stop that have its line or its sign, best fit first. A revision may rename one of the two. */
export function callsOfKey(network, { fromStopId, lineId, headsign }) {
    const stop = findStop(network, fromStopId);
    const fit = call =>
        (network.lineOfCall(call).id === lineId ? 2 : 0) +
        (network.text(network.callHeadsign[call]) === headsign ? 1 : 0);
    return stop === undefined ? [] : sortBy(network.callsAtStop(stop).filter(fit), call => -fit(call));
}

/** The departures that a RunKey can mean, best fit first. */
export function departuresOfKey(network, key, view) {
    const minute = minuteOfIso(key.departAt);
    const departures = callsOfKey(network, key)
        .filter(call => callsAfter(network, call).length > 0)
        .flatMap(call => liveDepartures(network, [call], { from: minute, to: minute }, view));
    return sortBy(departures, ({ boardCall }) => (network.callFlags[boardCall] & BOARD ? 0 : 1));
}

/** The ride that a RideKey names, or undefined. A rider who stays aboard may end a ride where nobody can get off. */
export function findRide(network, key, view) {
    const to = findStop(network, key.toStopId);
    for (const departure of departuresOfKey(network, key, view)) {
        const { boardCall } = departure;
        const visits = callsAfter(network, boardCall).filter(call => network.stopOfCall(call) === to);
        const open = visits.filter(call => network.callFlags[call] & ALIGHT || call - boardCall === key.stopCount);
        const alightCall = minBy(open, call => Math.abs(call - boardCall - key.stopCount));
        if (alightCall !== undefined && view.serves({ ...departure, alightCall })) {
            return { ...departure, alightCall };
        }
    }
    return undefined;
}

/** The ride that a revision has most likely made of one that is still to come, or undefined. */
export function findRetimedRide(network, key, view) {
    const [minute, now] = [minuteOfIso(key.departAt), minuteNotBefore(view.nowMs)];
    const span = { from: Math.max(now, minute - RETIMED_WITHIN_MINUTES), to: minute + RETIMED_WITHIN_MINUTES };
    const departures = minute < now ? [] : liveDepartures(network, callsOfKey(network, key), span, view);
    const rides = departures.map(each => findRide(network, { ...key, departAt: isoOfMinute(each.minute) }, view));
    return minBy(rides.filter(Boolean), ride => Math.abs(ride.minute - minute));
}
