import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';

import { OSMTransform } from 'osm-pbf-parser-node';

import { lowerBound } from '../functions/containers/Columns.js';
import { toDegrees, toSteps } from '../functions/containers/PackedPaths.js';

/** Streams an OpenStreetMap extract to `visit`. `withTags` names the tags wanted on nodes and on ways. */
export async function readOsm(path, withTags, visit) {
    let count = 0;
    try {
        await pipeline(
            createReadStream(path),
            new OSMTransform({ withTags: { relation: false, ...withTags } }),
            async batches => {
                for await (const batch of batches) {
                    count += batch.length;
                    batch.forEach(visit);
                }
            }
        );
    } catch (error) {
        throw new Error(`${path} is not a whole .osm.pbf extract: ${error.message.split('\n')[0]}`);
    }
    if (count === 0) {
        throw new Error(`${path} is empty`);
    }
}

/**
 * Reads the positions of the wanted nodes and no others, so that memory follows them and not the file.
 * Returns `positionOf(id)`, which is null for a node that the extract lacks, and the extract's `box`.
 */
export async function readNodePositions(path, wantedIds) {
    const ids = wantedIds.toSorted().filter((id, at, sorted) => id !== sorted[at - 1]);
    const [lats, lons] = [new Int32Array(ids.length), new Int32Array(ids.length)];
    const extent = [Infinity, Infinity, -Infinity, -Infinity];
    let stated = null;
    await readOsm(path, { node: false, way: false }, ({ type, id, lat, lon, bbox }) => {
        stated ??= bbox && [bbox.left, bbox.bottom, bbox.right, bbox.top].map(nanodegrees => nanodegrees / 1e9);
        const at = type === 'node' ? lowerBound(ids, id) : -1;
        if (at >= 0 && ids[at] === id) {
            [lats[at], lons[at]] = [toSteps(lat), toSteps(lon)];
            [lon, lat, lon, lat].forEach(
                (degrees, side) => (extent[side] = Math[side < 2 ? 'min' : 'max'](extent[side], degrees))
            );
        }
    });
    function positionOf(id) {
        const at = lowerBound(ids, id);
        return lats[at] ? { lat: toDegrees(lats[at]), lon: toDegrees(lons[at]) } : null;
    }
    return { positionOf, box: stated ?? extent };
}
