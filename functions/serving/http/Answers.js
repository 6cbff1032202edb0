import { gzipSync } from 'node:zlib';

import accepts from 'accepts';

const COMPRESS_FROM_LENGTH = 4096;

/** An answer repeats itself from one row to the next, so a small window does as well and is quicker to set up. */
const COMPRESSION = { level: 1, windowBits: 13, memLevel: 6 };

/**
 * Sends a value as JSON. Compressing in one call takes less time than a stream does, and many streams at once
 * fragment the process's memory.
 */
export function sendAnswer(response, value, status = 200, headers = {}) {
    const json = JSON.stringify(value);
    const isCompressed = json.length >= COMPRESS_FROM_LENGTH && accepts(response.req).encoding('gzip');
    const bytes = isCompressed ? gzipSync(json, COMPRESSION) : Buffer.from(json);
    response.writeHead(status, {
        'content-type': 'application/json; charset=utf-8',
        'content-length': bytes.length,
        vary: 'accept-encoding',
        ...(isCompressed && { 'content-encoding': 'gzip' }),
        ...headers
    });
    response.end(bytes);
}
