import { makeDirectionId } from '../../common/DirectionIds.js';
import { ensure, groupBy, range } from '../../common/Lists.js';
import { DEPARTURE } from '../../network/CallFlags.js';
import { nameDigestOf } from './StopLookup.js';

const partingsByStop = () => new Map();

export const departureCallsAt = (network, stop) =>
    network.callsAtStop(stop).filter(call => network.callFlags[call] & DEPARTURE);

function nextStopOf(network, call) {
    const lastCall = network.patternCallStarts[network.callPattern[call] + 1] - 1;
    let next = call;
    while (next < lastCall && network.stopOfCall(next) === network.stopOfCall(call)) {
        next++;
    }
    return network.stopOfCall(next);
}

const stopsAfter = (network, call) =>
    range(call + 1, network.patternCallStarts[network.callPattern[call] + 1]).map(later => network.stopOfCall(later));

/**
 * A line that runs through a terminal may leave by one road in both directions, each from its own pole. If every pole's
 * buses end where no other's go, this gives each of the `calls` with the first Stop that only its pole leads to.
 */
function partings(network, calls) {
    const byPole = [...groupBy(calls, call => network.callPole[call]).values()];
    if (byPole.length === 1) {
        return [];
    }
    const stops = byPole.map(own => {
        const others = new Set(calls.filter(call => !own.includes(call)).flatMap(call => stopsAfter(network, call)));
        const courses = own.map(call => stopsAfter(network, call));
        return courses.some(course => others.has(course.at(-1))) ? null : courses[0].find(stop => !others.has(stop));
    });
    return stops.includes(null) ? [] : byPole.flatMap((own, at) => own.map(call => [call, stops[at]]));
}

function partingStopOf(network, call) {
    const stop = network.stopOfCall(call);
    const found = ensure(network.derive(partingsByStop), stop, () => {
        const wayOf = each => `${network.lineOfCall(each).index} ${nextStopOf(network, each)}`;
        const pairs = [...groupBy(departureCallsAt(network, stop), wayOf).values()].flatMap(calls =>
            partings(network, calls)
        );
        return pairs.length > 0 ? new Map(pairs) : null;
    });
    return found?.get(call);
}

export function directionOf(network, call) {
    const parting = partingStopOf(network, call);
    return makeDirectionId(
        nameDigestOf(network, nextStopOf(network, call)),
        parting >= 0 && nameDigestOf(network, parting)
    );
}

export const directionNameOf = (network, call) =>
    network.stopName(partingStopOf(network, call) ?? nextStopOf(network, call));
