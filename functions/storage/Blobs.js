import { crc32 } from 'node:zlib';

import pLimit from 'p-limit';

import { groupBy, range } from '../common/Lists.js';
import { pack, unpack } from './Packing.js';

// A blob is bytes cut into documents `chunks/NAME.0`, `chunks/NAME.1`… below Firestore's 1 MiB.
// Chunk 0 is written last and holds the count, so a blob that is being written is never taken for a whole one.

const CHUNK_BYTES = 1_000_000;
const CHUNKS_AT_ONCE = 8;

const chunkPath = (name, number) => `chunks/${name}.${number}`;
const blobOfChunk = ({ id }) => id.split('.')[0];
const inParallel = (items, work) => pLimit(CHUNKS_AT_ONCE).map(items, work);

/** Firestore answered, but what it holds under this `blob` name is not whole. */
export class DamagedBlob extends Error {
    constructor(blob, fault) {
        super(`The stored blob ${blob} ${fault}`);
        this.blob = blob;
    }
}

export async function writeBytes(documents, name, bytes) {
    const count = Math.ceil(bytes.length / CHUNK_BYTES);
    const chunk = number => ({ bytes: bytes.subarray(number * CHUNK_BYTES, (number + 1) * CHUNK_BYTES) });
    await inParallel(range(1, count), number => documents.set(chunkPath(name, number), chunk(number)));
    await documents.set(chunkPath(name, 0), { ...chunk(0), count, checksum: crc32(bytes) });
}

export async function readBytes(documents, name) {
    async function readChunk(number) {
        const chunk = await documents.get(chunkPath(name, number));
        if (!chunk) {
            throw new DamagedBlob(name, `lacks chunk ${number}`);
        }
        return chunk;
    }
    const first = await readChunk(0);
    const chunks = [first, ...(await inParallel(range(1, first.count), readChunk))];
    const bytes = Buffer.concat(chunks.map(chunk => chunk.bytes));
    if (crc32(bytes) !== first.checksum) {
        throw new DamagedBlob(name, 'is damaged');
    }
    return bytes;
}

export const writeBlob = async (documents, name, value) => writeBytes(documents, name, await pack(value));

/** `{value, size}` of a stored blob. */
export const readBlob = async (documents, name) => unpack(await readBytes(documents, name));

/** What a read gives, or null if its blob is damaged. Firestore's own failures are still thrown. */
export const unlessDamaged = reading =>
    reading.catch(error => (error instanceof DamagedBlob ? null : Promise.reject(error)));

/** The names of the blobs that have all their chunks. No bytes are read. */
export async function listWholeBlobs(documents) {
    const blobs = [...groupBy(await documents.list('chunks', ['count']), blobOfChunk)];
    const isWhole = ([name, chunks]) =>
        chunks.some(
            ({ count }) => count && range(0, count).every(number => chunks.some(({ id }) => id === `${name}.${number}`))
        );
    return new Set(blobs.filter(isWhole).map(([name]) => name));
}

/** Deletes the blobs whose names `isUnwanted` picks, half-written ones included. */
export async function deleteBlobs(documents, isUnwanted) {
    const unwanted = (await documents.list('chunks', [])).filter(chunk => isUnwanted(blobOfChunk(chunk)));
    await inParallel(unwanted, ({ id }) => documents.delete(`chunks/${id}`));
}
