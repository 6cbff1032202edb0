import { gzipSync } from 'node:zlib';

const COMPRESS_FROM_LENGTH = 4096;

/** An answer repeats itself from one row to the next, so a small window does as well and is quicker to set up. */
const COMPRESSION = { level: 1, windowBits: 13, memLevel: 6 };

/**
 * Sends a value as JSON. Compressing in one call takes less time than a stream does, and many streams at once
 * fragment the process's memory.
 */
export function sendAnswer(response, value) {
    const json = JSON.stringify(value);
    response.setHeader('content-type', 'application/json; charset=utf-8').vary('accept-encoding');
    if (json.length >= COMPRESS_FROM_LENGTH && response.req.acceptsEncodings('gzip')) {
        response.setHeader('content-encoding', 'gzip').end(gzipSync(json, COMPRESSION));
    } else {
        response.end(Buffer.from(json));
    }
}
