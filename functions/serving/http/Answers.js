import { gzipSync } from 'node:zlib';

const COMPRESS_FROM_LENGTH = 4096;

/**
 * Sends a value as JSON. Compressing in one call takes less time than a stream does, and many streams at once
 * fragment the process's memory.
 */
export function sendAnswer(response, value) {
    const json = JSON.stringify(value);
    response.type('json').vary('accept-encoding');
    if (json.length >= COMPRESS_FROM_LENGTH && response.req.acceptsEncodings('gzip')) {
        response.set('content-encoding', 'gzip').end(gzipSync(json, { level: 1 }));
    } else {
        response.end(json);
    }
}
