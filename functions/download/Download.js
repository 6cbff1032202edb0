import { createRequire } from 'node:module';

import { inMegabytes } from './Sizes.js';

// A new instance loads axios's CommonJS build, which is one file, in a third of the time that its modules take.
const axios = createRequire(import.meta.url)('axios');

const NOT_MODIFIED = 304;

/**
 * Fetches a URL within a size and a time, following redirects. Given the `validators` of an earlier answer,
 * it returns null when nothing has changed. A failure has the HTTP `status`, or `isTimeout`.
 */
export async function download(url, { maxBytes, timeoutMs, validators, beforeRedirect, onProgress }) {
    try {
        const response = await axios.get(url, {
            responseType: 'arraybuffer',
            maxContentLength: maxBytes,
            maxRedirects: 5,
            beforeRedirect,
            onDownloadProgress: onProgress,
            signal: AbortSignal.timeout(timeoutMs),
            headers: {
                accept: '*/*',
                'user-agent': 'sorobus',
                'if-none-match': validators?.etag,
                'if-modified-since': validators?.lastModified
            },
            validateStatus: status => status < 300 || (status === NOT_MODIFIED && Boolean(validators))
        });
        const { etag = null, 'last-modified': lastModified = null } = response.headers;
        return response.status === NOT_MODIFIED ? null : { bytes: response.data, validators: { etag, lastModified } };
    } catch (error) {
        throw Object.assign(new Error(describeFailure(error, maxBytes, timeoutMs)), {
            status: error.response?.status,
            isTimeout: axios.isCancel(error)
        });
    }
}

function describeFailure(error, maxBytes, timeoutMs) {
    if (axios.isCancel(error)) {
        return `the download took more than ${timeoutMs / 1000} s`;
    }
    if (error.message.includes('maxContentLength')) {
        return `the download is larger than ${inMegabytes(maxBytes)}`;
    }
    return error.response?.status >= 300
        ? `the server answered ${error.response.status}`
        : `the download failed: ${error.message}`;
}
