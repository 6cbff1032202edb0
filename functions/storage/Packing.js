import { promisify } from 'node:util';
import { brotliCompress, brotliDecompress, constants } from 'node:zlib';

import { Encoder } from 'cbor-x';

const cbor = new Encoder({ useRecords: true });
const COMPRESSION = { params: { [constants.BROTLI_PARAM_QUALITY]: 4 }, chunkSize: 1 << 18 };

/** Few blobs unpack to more than this many times their size. With that much room, no pieces have to be joined. */
const USUAL_GROWTH = 6;

/** A value of plain objects and typed arrays, as compressed CBOR. */
export const pack = value => promisify(brotliCompress)(Buffer.from(cbor.encode(value)), COMPRESSION);

/**
 * Copies the typed arrays that are views of `buffer`, since one of them would keep all its bytes alive, texts and all.
 * cbor-x's own option for this copies each array twice.
 */
function withoutViewsOf(buffer, value) {
    if (ArrayBuffer.isView(value)) {
        return value.buffer === buffer ? Uint8Array.prototype.slice.call(value) : value;
    }
    for (const key of Array.isArray(value) ? value.keys() : Object.keys(value ?? {})) {
        if (typeof value[key] === 'object') {
            value[key] = withoutViewsOf(buffer, value[key]);
        }
    }
    return value;
}

/** `{value, size}`, where the size in bytes is close to the memory that the value takes. */
export async function unpack(bytes) {
    const plain = await promisify(brotliDecompress)(bytes, {
        chunkSize: Math.max(constants.Z_MIN_CHUNK, bytes.length * USUAL_GROWTH)
    });
    return { value: withoutViewsOf(plain.buffer, cbor.decode(plain)), size: plain.length };
}
