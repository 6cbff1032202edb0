import { LRUCache } from 'lru-cache';

import { readBlob } from '../storage/Blobs.js';
import { Reach } from './Reach.js';
import { StreetGraph } from './StreetGraph.js';
import { tileKeyAt, tileKeyOfBlob } from './Tiles.js';

export const STREET_INDEX_PATH = 'network/streets';

const CACHE_BYTES = 128 * 1024 * 1024;
const GRAPH_BYTES_PER_STREET = 100;

/** The blob names of all stored street tiles. */
export async function readStreetTileNames(documents) {
    return (await documents.get(STREET_INDEX_PATH))?.tiles.split(' ') ?? [];
}

/** Measures walks over the named tiles, which it loads on demand within a fixed amount of memory. */
export function createStreets(tileNames, documents) {
    const names = new Map(tileNames.map(name => [tileKeyOfBlob(name), name]));
    const graphs = new LRUCache({
        maxSize: CACHE_BYTES,
        sizeCalculation: graph => graph.streetFrom.length * GRAPH_BYTES_PER_STREET,
        ignoreFetchAbort: true,
        fetchMethod: async name => new StreetGraph((await readBlob(documents, name)).value)
    });
    return {
        async reachFrom(origins, limit) {
            const name = names.get(tileKeyAt(origins[0]));
            return new Reach(origins, name && (await graphs.fetch(name)), limit);
        }
    };
}
