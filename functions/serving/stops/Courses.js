import { range } from '../../common/Lists.js';
import { ALIGHT, DEPARTURE } from '../../network/CallFlags.js';

// A course is the Stops that a pattern calls at, in order. These functions look along it from one call.

const firstCallOf = (network, call) => network.patternCallStarts[network.callPattern[call]];
export const lastCallOf = (network, call) => network.patternCallStarts[network.callPattern[call] + 1] - 1;

export const departureCallsAt = (network, stop) =>
    network.callsAtStop(stop).filter(call => network.callFlags[call] & DEPARTURE);

export const callsAfter = (network, call) => range(call + 1, lastCallOf(network, call) + 1);

export const alightingCallsAfter = (network, call) =>
    callsAfter(network, call).filter(later => network.callFlags[later] & ALIGHT);

export const stopsAfter = (network, call) => callsAfter(network, call).map(later => network.stopOfCall(later));

export const stopsBefore = (network, call) =>
    range(firstCallOf(network, call), call).map(earlier => network.stopOfCall(earlier));

/** The first Stop after a call's own: a bus may call at two poles of one Stop in a row. */
export function nextStopOf(network, call) {
    const lastCall = lastCallOf(network, call);
    let next = call;
    while (next < lastCall && network.stopOfCall(next) === network.stopOfCall(call)) {
        next++;
    }
    return network.stopOfCall(next);
}
