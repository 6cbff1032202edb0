import { create } from 'axios';

import { UNCOMPILED } from '../Parsing.js';

const TIMEOUT_MS = 10_000;

/** A slow sign-in must not hold up a bus time, so after this long a request goes without its token. */
const TOKEN_WAIT_MS = 3000;

/** `code` is the backend's error code, or `offline`, `timeout`, `server` or `bad_answer`. */
class ApiError extends Error {
    constructor(code) {
        super(`The request failed: ${code}`);
        this.code = code;
    }
}

/** Answers that say no, and would say so again. */
const FINAL = ['bad_request', 'unauthenticated', 'premium_required', 'not_found', 'rate_limited'];

function codeOf(error) {
    if (error.response) {
        return error.response.status === 401 ? 'unauthenticated' : (error.response.data?.error?.code ?? 'server');
    }
    return ['ECONNABORTED', 'ETIMEDOUT'].includes(error.code) ? 'timeout' : 'offline';
}

function withinWait(promise) {
    return new Promise(resolve => {
        const timer = setTimeout(resolve, TOKEN_WAIT_MS, null);
        promise.then(resolve).finally(() => clearTimeout(timer));
    });
}

/**
 * Returns `send(schema, request)`. `onReach(reached)` hears whether each request got any answer from the backend.
 * While `isPremium()`, requests say so, and a server that last saw the rider as free looks again.
 */
export function createClient({ baseURL, session, onReach, isPremium = () => false, timeoutMs = TIMEOUT_MS }) {
    const http = create({ baseURL, timeout: timeoutMs });

    async function attempt(schema, request, refreshToken) {
        const token = await withinWait(session.getToken(refreshToken));
        try {
            const headers = {
                ...request.headers,
                ...(isPremium() && { 'x-plan': 'premium' }),
                ...(token && { Authorization: `Bearer ${token}` })
            };
            const response = await http({ ...request, headers });
            const { data, success } = schema.safeParse(response.data, UNCOMPILED);
            return success ? { data } : { failure: 'bad_answer' };
        } catch (error) {
            if (request.signal?.aborted) {
                throw error;
            }
            return { failure: codeOf(error) };
        }
    }

    return async function send(schema, request) {
        const spare = { refresh: 1, retry: 1 };
        let result = await attempt(schema, request, false);
        while (
            result.failure === 'unauthenticated'
                ? spare.refresh--
                : result.failure && !FINAL.includes(result.failure) && spare.retry--
        ) {
            result = await attempt(schema, request, result.failure === 'unauthenticated');
        }
        if (result.failure !== 'timeout') {
            onReach(result.failure !== 'offline');
        }
        if (result.failure) {
            throw new ApiError(result.failure);
        }
        return result.data;
    };
}
