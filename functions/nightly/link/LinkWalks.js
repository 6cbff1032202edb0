import { WALK } from '../../common/Limits.js';
import { startsOf } from '../../containers/Columns.js';
import { indexPoints } from '../../containers/PointIndex.js';
import { polesWithWalks } from '../poles/Crowding.js';

// A walk is held as one number while it is sorted: its length, then its far end, then whether it follows streets.
const POLE_SPAN = 2 ** 24;
const encodeWalk = ({ meters, followsStreets }, pole) => (meters * POLE_SPAN + pole) * 2 + Number(followsStreets);
const metersOf = walk => Math.floor(walk / 2 / POLE_SPAN);
const farEndOf = walk => Math.floor(walk / 2) % POLE_SPAN;

function flatten(lists) {
    const starts = startsOf(lists.map(list => list.length));
    const walks = new Float64Array(starts.at(-1));
    lists.forEach((list, at) => {
        walks.set(list, starts[at]);
        walks.subarray(starts[at], starts[at + 1]).sort();
    });
    const column = (Type, valueOf) => new Type(walks.length).map((_, at) => valueOf(walks[at]));
    return { starts, column };
}

/** Every allowed walk between two poles, shortest first. Each is measured once, so both ways are alike. */
export async function linkWalks(poles, streets) {
    const withWalks = polesWithWalks(poles);
    const numbers = [...poles.keys()].filter(pole => withWalks.has(poles[pole]));
    const index = indexPoints(numbers.map(pole => poles[pole]));
    const lists = poles.map((_, pole) => [encodeWalk({ meters: 0, followsStreets: false }, pole)]);
    for (const pole of numbers) {
        const position = poles[pole];
        const others = index
            .within(position, WALK.maxMeters)
            .map(near => numbers[near.index])
            .filter(other => other > pole);
        const reach = others.length > 0 && (await streets.reachFrom([position]));
        for (const other of others) {
            const walk = reach.walkTo(poles[other]);
            if (walk) {
                lists[pole].push(encodeWalk(walk, other));
                lists[other].push(encodeWalk(walk, pole));
            }
        }
    }
    const { starts, column } = flatten(lists);
    return {
        walkStarts: starts,
        walkPole: column(Int32Array, farEndOf),
        walkMeters: column(Uint16Array, metersOf),
        walkFollowsStreets: column(Uint8Array, walk => walk % 2)
    };
}
