import { promisify } from 'node:util';

import jsonParser from 'body-parser/json';

import { createRateLimit } from './RateLimits.js';
import { Refusal } from './Refusals.js';
import { Rider } from './Rider.js';
import { createTokenCheck } from './Tokens.js';

const BODY_BYTES = 4096;

const parseBody = promisify(jsonParser({ limit: BODY_BYTES }));

export async function readBody(request, response) {
    // Cloud Functions has parsed the body before we see it, so the parser's own limit would not apply there.
    if ((request.rawBody?.length ?? request.headers['content-length']) > BODY_BYTES) {
        throw new Refusal('bad_request', `The body is larger than ${BODY_BYTES} bytes`);
    }
    await parseBody(request, response);
    return request.body;
}

/** Returns `admit(request, {endpoint, body})`, which gives the Rider who is asking, or refuses them. */
export function createAdmission({ entitlements, ...parts }) {
    const checkToken = createTokenCheck(parts);
    const limitRate = createRateLimit(parts);
    return async function admit(request, asked) {
        const { authorization, 'x-plan': plan } = request.headers;
        const rider = new Rider(await checkToken(authorization), entitlements, plan === 'premium');
        // The rate limit comes first, so that guessing tokens counts against the address.
        await limitRate(rider, request, asked);
        if (rider.token === 'bad') {
            throw new Refusal('unauthenticated', 'The token is not valid, or has expired');
        }
        return rider;
    };
}
