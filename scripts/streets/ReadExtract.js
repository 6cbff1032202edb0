import { basename } from 'node:path';

import { NumberList } from '../../functions/containers/NumberList.js';
import { readNodePositions, readOsm } from '../Osm.js';
import { isWalkable, WALKING_TAGS } from './Walkable.js';

/** No node has this id, so it ends a way just as a missing node breaks one. */
const WAY_END = 0;

/** An extract's walkable streets: `{name, box, pieces}`, where `pieces()` yields each pair of joined positions. */
export async function readExtract(path, progress) {
    const nodes = new NumberList(Float64Array);
    let ways = 0;
    progress(`Reading the ways of ${basename(path)}…`);
    await readOsm(path, { node: false, way: WALKING_TAGS }, ({ type, tags, refs }) => {
        if (type === 'way' && isWalkable(tags)) {
            [...refs, WAY_END].forEach(id => nodes.push(id));
            ways++;
        }
    });
    progress(`Reading the corners of ${ways} walkable ways…`);
    const { positionOf, box } = await readNodePositions(path, nodes.values);

    function* pieces() {
        let from = null;
        for (const id of nodes.values) {
            const to = positionOf(id);
            if (from && to) {
                yield [from, to];
            }
            from = to;
        }
    }
    // Downloads of one area differ only in a date or "latest", and a new one should replace the old.
    return { name: basename(path).replace(/(-latest|-\d{6,8})?\.osm\.pbf$/, ''), box, pieces };
}
