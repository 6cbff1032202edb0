import { promisify } from 'node:util';
import { brotliCompress, brotliDecompress, constants } from 'node:zlib';

import { Encoder } from 'cbor-x';

// Typed arrays are copied out, because one view would keep all the unpacked bytes alive, texts and all.
const cbor = new Encoder({ useRecords: true, copyBuffers: true });
const COMPRESSION = { params: { [constants.BROTLI_PARAM_QUALITY]: 4 }, chunkSize: 1 << 18 };

/** Few blobs unpack to more than this many times their size. With that much room, no pieces have to be joined. */
const USUAL_GROWTH = 6;

/** A value of plain objects and typed arrays, as compressed CBOR. */
export const pack = value => promisify(brotliCompress)(Buffer.from(cbor.encode(value)), COMPRESSION);

/** `{value, size}`, where the size in bytes is close to the memory that the value takes. */
export async function unpack(bytes) {
    const plain = await promisify(brotliDecompress)(bytes, {
        chunkSize: Math.max(constants.Z_MIN_CHUNK, bytes.length * USUAL_GROWTH)
    });
    return { value: cbor.decode(plain), size: plain.length };
}
