import { crc32 } from 'node:zlib';

import pLimit from 'p-limit';

import { range } from '../common/Lists.js';
import { pack, unpack } from './Packing.js';

// A blob is a packed value cut into documents `chunks/NAME.0`, `chunks/NAME.1`… below Firestore's 1 MiB.
// Chunk 0 is written last and holds the count, so a blob is either whole or absent.

const CHUNK_BYTES = 1_000_000;
const CHUNKS_AT_ONCE = 8;

const chunkPath = (name, number) => `chunks/${name}.${number}`;
const inParallel = (items, work) => pLimit(CHUNKS_AT_ONCE).map(items, work);

export async function writeBlob(documents, name, value) {
    const bytes = await pack(value);
    const count = Math.ceil(bytes.length / CHUNK_BYTES);
    const chunk = number => ({ bytes: bytes.subarray(number * CHUNK_BYTES, (number + 1) * CHUNK_BYTES) });
    await inParallel(range(1, count), number => documents.set(chunkPath(name, number), chunk(number)));
    await documents.set(chunkPath(name, 0), { ...chunk(0), count, checksum: crc32(bytes) });
}

/** `{value, size}` of a stored blob. */
export async function readBlob(documents, name) {
    async function readChunk(number) {
        const chunk = await documents.get(chunkPath(name, number));
        if (!chunk) {
            throw new Error(`The stored blob ${name} lacks chunk ${number}`);
        }
        return chunk;
    }
    const first = await readChunk(0);
    const chunks = [first, ...(await inParallel(range(1, first.count), readChunk))];
    const bytes = Buffer.concat(chunks.map(chunk => chunk.bytes));
    if (crc32(bytes) !== first.checksum) {
        throw new Error(`The stored blob ${name} is damaged`);
    }
    return unpack(bytes);
}

/** Deletes the blobs whose names `isUnwanted` picks, half-written ones included. */
export async function deleteBlobs(documents, isUnwanted) {
    const unwanted = (await documents.list('chunks', [])).filter(({ id }) => isUnwanted(id.split('.')[0]));
    await inParallel(unwanted, ({ id }) => documents.delete(`chunks/${id}`));
}
