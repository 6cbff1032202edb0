import express from 'express';

import { limitRate } from './RateLimits.js';
import { Refusal } from './Refusals.js';
import { Rider } from './Rider.js';
import { createTokenCheck } from './Tokens.js';

const BODY_BYTES = 4096;

function identify({ entitlements, ...parts }) {
    const checkToken = createTokenCheck(parts);
    return async (request, _response, next) => {
        const claimsPremium = request.get('x-plan') === 'premium';
        request.rider = new Rider(await checkToken(request.get('authorization')), entitlements, claimsPremium);
        next();
    };
}

// This comes after the rate limit, so that guessing counts against the address.
function refuseBadToken({ rider }, _response, next) {
    next(rider.token === 'bad' ? new Refusal('unauthenticated', 'The token is not valid, or has expired') : undefined);
}

// Cloud Functions has parsed the body before Express sees it, so the parser's own limit would not apply there.
function refuseLargeBody(request, _response, next) {
    const isLarge = (request.rawBody?.length ?? request.get('content-length')) > BODY_BYTES;
    next(isLarge ? new Refusal('bad_request', `The body is larger than ${BODY_BYTES} bytes`) : undefined);
}

export const createGuards = parts => [
    refuseLargeBody,
    express.json({ limit: BODY_BYTES }),
    identify(parts),
    limitRate(parts),
    refuseBadToken
];
