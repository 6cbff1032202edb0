import { range } from '../../common/Lists.js';
import { ALIGHT, DEPARTURE } from '../../network/CallFlags.js';

// A course is the Stops that a pattern calls at, in order. These functions look along it from one call.

const lastCallOf = (network, call) => network.patternCallStarts[network.callPattern[call] + 1] - 1;

export const departureCallsAt = (network, stop) =>
    network.callsAtStop(stop).filter(call => network.callFlags[call] & DEPARTURE);

export const callsAfter = (network, call, most = Infinity) =>
    range(call + 1, Math.min(call + most, lastCallOf(network, call)) + 1);

export const alightingCallsAfter = (network, call) =>
    callsAfter(network, call).filter(later => network.callFlags[later] & ALIGHT);

export const stopsAfter = (network, call) => callsAfter(network, call).map(later => network.stopOfCall(later));

/** The Stops after a call, or with a `step` of -1 before it, each once, from leaving its Stop until coming back to it. */
function untilBack({ callPattern, callStop }, call, step) {
    const stops = new Set();
    for (let at = call + step; at >= 0 && callPattern[at] === callPattern[call]; at += step) {
        if (callStop[at] !== callStop[call]) {
            stops.add(callStop[at]);
        } else if (stops.size > 0) {
            break;
        }
    }
    return [...stops];
}

/** Where a bus goes from a call before it is back at the same Stop, nearest first. */
export const stopsAhead = (network, call) => untilBack(network, call, 1);

/** Where it has been since it was last there, nearest first. */
export const stopsBehind = (network, call) => untilBack(network, call, -1);

/** The first Stop after a call's own: a bus may call at two poles of one Stop in a row. */
export function nextStopOf(network, call) {
    const lastCall = lastCallOf(network, call);
    let next = call;
    while (next < lastCall && network.stopOfCall(next) === network.stopOfCall(call)) {
        next++;
    }
    return network.stopOfCall(next);
}
