import { makeDirectionId } from '../../common/DirectionIds.js';
import { groupBy } from '../../common/Lists.js';
import { nextStopOf, stopsAfter } from './Courses.js';
import { nameDigestOf } from './StopLookup.js';

const NO_FORKS = new Map();

/**
 * A line that runs through a terminal may leave by one road in both directions, each from its own pole. If every pole's
 * buses end where no other's go, this maps each of the `calls` to the first Stop that only its pole leads to.
 */
function forksOf(network, calls) {
    if (calls.every(call => network.callPole[call] === network.callPole[calls[0]])) {
        return NO_FORKS;
    }
    const byPole = [...groupBy(calls, call => network.callPole[call]).values()];
    const stops = byPole.map(own => {
        const others = new Set(calls.filter(call => !own.includes(call)).flatMap(call => stopsAfter(network, call)));
        const courses = own.map(call => stopsAfter(network, call));
        return courses.some(course => others.has(course.at(-1))) ? null : courses[0].find(stop => !others.has(stop));
    });
    return new Map(stops.includes(null) ? [] : byPole.flatMap((own, at) => own.map(call => [call, stops[at]])));
}

/**
 * Maps each of a Stop's departure calls to its exit, `{id, stop}`: the Stop that its bus leaves for. A direction is one
 * or more exits. Clips store an exit's id, so its recipe must not change.
 */
export function exitsOf(network, calls) {
    const exits = new Map();
    const roads = groupBy(
        calls,
        call => nextStopOf(network, call) * network.lines.length + network.lineOfCall(call).index
    );
    for (const members of roads.values()) {
        const next = nextStopOf(network, members[0]);
        const forks = forksOf(network, members);
        for (const call of members) {
            const fork = forks.has(call) && nameDigestOf(network, forks.get(call));
            exits.set(call, { id: makeDirectionId(nameDigestOf(network, next), fork), stop: forks.get(call) ?? next });
        }
    }
    return exits;
}
