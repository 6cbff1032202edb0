import { range } from '../../functions/common/Lists.js';
import { positionAt, RIVER } from './TownMap.js';

const BLOCK = 200;
const BLOCKS_OUT = 24;

function* pieces() {
    const offsets = range(-BLOCKS_OUT, BLOCKS_OUT).map(block => block * BLOCK);
    for (const east of offsets) {
        for (const north of offsets) {
            yield [positionAt(east, north), positionAt(east, north + BLOCK)];
            if (east > RIVER.east || east + BLOCK < RIVER.east || RIVER.bridges.includes(north)) {
                yield [positionAt(east, north), positionAt(east + BLOCK, north)];
            }
        }
    }
}

const [southWest, northEast] = [-1, 1].map(side => positionAt(side * BLOCKS_OUT * BLOCK, side * BLOCKS_OUT * BLOCK));

/** A grid of streets, in the form that an OpenStreetMap extract is read into. */
export const DEMO_STREETS = {
    name: 'minato',
    box: [southWest.lon, southWest.lat, northEast.lon, northEast.lat],
    pieces
};
