import { range, unique } from '../../common/Lists.js';
import { ALIGHT, DEPARTURE } from '../../network/CallFlags.js';

// A course is the Stops that a pattern calls at, in order. These functions look along it from one call.

const firstCallOf = (network, call) => network.patternCallStarts[network.callPattern[call]];
const lastCallOf = (network, call) => network.patternCallStarts[network.callPattern[call] + 1] - 1;

export const departureCallsAt = (network, stop) =>
    network.callsAtStop(stop).filter(call => network.callFlags[call] & DEPARTURE);

export const callsAfter = (network, call) => range(call + 1, lastCallOf(network, call) + 1);

export const alightingCallsAfter = (network, call) =>
    callsAfter(network, call).filter(later => network.callFlags[later] & ALIGHT);

export const stopsAfter = (network, call) => callsAfter(network, call).map(later => network.stopOfCall(later));

/** The Stops of these calls, each once, from leaving `stop` until coming back to it. */
function untilBackAt(network, stop, calls) {
    const stops = calls.map(call => network.stopOfCall(call));
    const back = stops.findIndex((each, at) => each === stop && at > 0 && stops[at - 1] !== stop);
    return unique(back < 0 ? stops : stops.slice(0, back)).filter(each => each !== stop);
}

/** Where a bus goes from a call before it is back at the same Stop, nearest first. */
export const stopsAhead = (network, call) => untilBackAt(network, network.stopOfCall(call), callsAfter(network, call));

/** Where it has been since it was last there, nearest first. */
export const stopsBehind = (network, call) =>
    untilBackAt(network, network.stopOfCall(call), range(firstCallOf(network, call), call).reverse());

/** The first Stop after a call's own: a bus may call at two poles of one Stop in a row. */
export function nextStopOf(network, call) {
    const lastCall = lastCallOf(network, call);
    let next = call;
    while (next < lastCall && network.stopOfCall(next) === network.stopOfCall(call)) {
        next++;
    }
    return network.stopOfCall(next);
}
