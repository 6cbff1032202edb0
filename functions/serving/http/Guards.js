import express from 'express';

import { createRateLimit } from './RateLimits.js';
import { Refusal } from './Refusals.js';
import { Rider } from './Rider.js';
import { createTokenCheck } from './Tokens.js';

const BODY_BYTES = 4096;

// Cloud Functions has parsed the body before Express sees it, so the parser's own limit would not apply there.
function refuseLargeBody(request, _response, next) {
    const isLarge = (request.rawBody?.length ?? request.get('content-length')) > BODY_BYTES;
    next(isLarge ? new Refusal('bad_request', `The body is larger than ${BODY_BYTES} bytes`) : undefined);
}

export const readBody = [refuseLargeBody, express.json({ limit: BODY_BYTES })];

/** Returns `admit(request, response)`, which gives the Rider who is asking, or refuses them. */
export function createAdmission({ entitlements, ...parts }) {
    const checkToken = createTokenCheck(parts);
    const limitRate = createRateLimit(parts);
    return async function admit(request, response) {
        const { authorization, 'x-plan': plan } = request.headers;
        const rider = new Rider(await checkToken(authorization), entitlements, plan === 'premium');
        // The rate limit comes first, so that guessing tokens counts against the address.
        await limitRate(rider, request, response);
        if (rider.token === 'bad') {
            throw new Refusal('unauthenticated', 'The token is not valid, or has expired');
        }
        return rider;
    };
}
