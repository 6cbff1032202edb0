import { WALK } from '../../functions/common/Limits.js';
import { ensure, range } from '../../functions/common/Lists.js';
import { NumberList } from '../../functions/containers/NumberList.js';
import { toDegrees, toSteps } from '../../functions/containers/PackedPaths.js';
import { POINTER_PATH } from '../../functions/network/Format.js';
import { takeLease } from '../../functions/nightly/refresh/Lease.js';
import { readBlob, writeBlob } from '../../functions/storage/Blobs.js';
import { digest } from '../../functions/storage/Digest.js';
import { readStreetTileNames, STREET_INDEX_PATH } from '../../functions/streets/Streets.js';
import { tileBlobName, tileKeyOfBlob, tileKeysAround } from '../../functions/streets/Tiles.js';

async function tilesNearStops(documents) {
    const pointer = await documents.get(POINTER_PATH);
    if (!pointer) {
        throw new Error('There is no network yet. Import the feeds first, since streets are kept only near stops.');
    }
    const { poleLat, poleLon } = (await readBlob(documents, pointer.name)).value;
    return new Set(
        range(0, poleLat.length).flatMap(pole =>
            tileKeysAround({ lat: poleLat[pole], lon: poleLon[pole] }, WALK.maxMeters)
        )
    );
}

/** Deals the pieces out to the wanted tiles, as four integers each. */
function cutIntoTiles(pieces, wanted) {
    const tiles = new Map();
    for (const [from, to] of pieces) {
        for (const key of new Set([...tileKeysAround(from), ...tileKeysAround(to)])) {
            const tile = wanted.has(key) && ensure(tiles, key, () => new NumberList());
            [from.lat, from.lon, to.lat, to.lon].forEach(degrees => tile && tile.push(toSteps(degrees)));
        }
    }
    return tiles;
}

/** A tile's graph: the new pieces, and whatever other extracts had put in the stored tile. They join where they meet. */
function buildTile(key, steps, source, stored) {
    const sources = [source, ...(stored?.sources ?? []).filter(other => other.name !== source.name)];
    const [nodeLat, nodeLon, streetFrom, streetTo, streetSource] = [[], [], [], [], []];
    const nodes = new Map();
    const nodeAt = (lat, lon) => ensure(nodes, `${lat} ${lon}`, () => (nodeLon.push(lon), nodeLat.push(lat) - 1));
    const addStreet = (from, to, sourceNumber) => [
        streetFrom.push(from),
        streetTo.push(to),
        streetSource.push(sourceNumber)
    ];

    for (let at = 0; at < steps.length; at += 4) {
        addStreet(nodeAt(steps[at], steps[at + 1]), nodeAt(steps[at + 2], steps[at + 3]), 0);
    }
    const copyNode = node => nodeAt(stored.nodeLat[node], stored.nodeLon[node]);
    stored?.streetSource.forEach((oldNumber, street) => {
        const sourceNumber = sources.indexOf(stored.sources[oldNumber]);
        if (sourceNumber > 0) {
            addStreet(copyNode(stored.streetFrom[street]), copyNode(stored.streetTo[street]), sourceNumber);
        }
    });
    const isOutside = node =>
        !tileKeysAround({ lat: toDegrees(nodeLat[node]), lon: toDegrees(nodeLon[node]) }).includes(key);
    const columns = {
        nodeLat,
        nodeLon,
        streetFrom,
        streetTo,
        streetSource,
        exits: range(0, nodes.size).filter(isOutside)
    };
    return {
        ...Object.fromEntries(Object.entries(columns).map(([name, values]) => [name, Int32Array.from(values)])),
        sources
    };
}

/** Adds an extract's streets near stops to the stored tiles, in place of any earlier extract of its name. */
export async function storeStreets({ name, box, pieces }, { documents, clock, progress }) {
    const tiles = cutIntoTiles(pieces(), await tilesNearStops(documents));
    if (tiles.size === 0) {
        throw new Error(`${name} has no walkable street near any stop`);
    }
    // A refresh would sweep away the new tiles as unused before the index names them.
    const lease = await takeLease(documents, clock);
    if (!lease) {
        throw new Error('A refresh is running. Try again when it has ended.');
    }
    try {
        const names = new Map((await readStreetTileNames(documents)).map(blob => [tileKeyOfBlob(blob), blob]));
        for (const [at, [key, steps]] of [...tiles].entries()) {
            const stored = names.has(key) ? (await readBlob(documents, names.get(key))).value : null;
            names.set(key, tileBlobName(key, digest(lease.holder)));
            await writeBlob(documents, names.get(key), buildTile(key, steps.values, { name, box }, stored));
            if (at % 50 === 49) {
                await lease.renew();
                progress(`Stored ${at + 1} of ${tiles.size} tiles…`);
            }
        }
        await lease.write(STREET_INDEX_PATH, { tiles: [...names.values()].join(' ') });
        progress(`Stored ${tiles.size} street tiles.`);
    } finally {
        await lease.release();
    }
}
