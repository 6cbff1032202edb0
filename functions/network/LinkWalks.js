import { WALK } from '../common/Limits.js';
import { ensure } from '../common/Lists.js';
import { startsOf } from './Columns.js';
import { indexPoints } from './PointIndex.js';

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
    const index = indexPoints(poles);
    const lists = poles.map((_, pole) => [encodeWalk({ meters: 0, followsStreets: false }, pole)]);
    for (const [pole, position] of poles.entries()) {
        const others = index.within(position, WALK.maxMeters).filter(other => other.index > pole);
        const reach = others.length > 0 && (await streets.reachFrom([position]));
        for (const other of others) {
            const walk = reach.walkTo(poles[other.index]);
            if (walk) {
                lists[pole].push(encodeWalk(walk, other.index));
                lists[other.index].push(encodeWalk(walk, pole));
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

const CELLS_PER_DEGREE = 200;

/** The same walks between squares of about 500 m: a small network on which the router works out its lower bounds. */
export function linkCells(poles, { walkStarts, walkPole, walkMeters }) {
    const cells = new Map();
    const poleCell = Int32Array.from(poles, ({ lat, lon }) => {
        const key = Math.floor(lat * CELLS_PER_DEGREE) * 360 * CELLS_PER_DEGREE + Math.floor(lon * CELLS_PER_DEGREE);
        return ensure(cells, key, () => cells.size);
    });
    const shortest = Array.from({ length: cells.size }, () => new Map());
    poleCell.forEach((cell, pole) => {
        for (let walk = walkStarts[pole]; walk < walkStarts[pole + 1]; walk++) {
            const other = poleCell[walkPole[walk]];
            if (!(shortest[cell].get(other) <= walkMeters[walk])) {
                shortest[cell].set(other, walkMeters[walk]);
            }
        }
    });
    const { starts, column } = flatten(
        shortest.map(links => [...links].map(([cell, meters]) => encodeWalk({ meters, followsStreets: false }, cell)))
    );
    return {
        poleCell,
        cellLinkStarts: starts,
        cellLinkCell: column(Int32Array, farEndOf),
        cellLinkMeters: column(Uint16Array, metersOf)
    };
}
