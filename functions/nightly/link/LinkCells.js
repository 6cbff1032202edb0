import { ensure } from '../../common/Lists.js';
import { encodeWalk, farEndOf, flatten, metersOf } from './LinkWalks.js';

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
