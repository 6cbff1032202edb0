import express from 'express';
import { ipKeyGenerator, rateLimit } from 'express-rate-limit';

import { Refusal } from './Refusals.js';

/** Requests a minute. An address gets more, because a mobile carrier puts many riders behind one. */
const RATE_LIMITS = { perRider: 600, perAddress: 3000 };

const BODY_BYTES = 4096;

const BAD_TOKEN = [
    'auth/argument-error',
    'auth/invalid-id-token',
    'auth/id-token-expired',
    'auth/id-token-revoked',
    'auth/user-disabled',
    'auth/user-not-found'
];

/** Sets `request.rider`. A bad token is refused only after the rate limit, so that guessing counts against the address. */
function identify({ verifyToken, entitlements }) {
    return async (request, _response, next) => {
        const token = /^Bearer (\S+)$/i.exec(request.get('authorization'))?.[1];
        const { uid } =
            (token &&
                (await verifyToken(token).catch(error =>
                    BAD_TOKEN.includes(error.code) ? null : Promise.reject(error)
                ))) ??
            {};
        const isPremium = async () => Boolean(uid) && entitlements.isPremium(uid);
        async function mustBePremium(feature) {
            if (!(await isPremium())) {
                throw new Refusal('premium_required', `Only premium riders can ask for ${feature}`);
            }
        }
        request.rider = { uid, isPremium, mustBePremium };
        next();
    };
}

function limitRate({ perRider, perAddress }) {
    return rateLimit({
        windowMs: 60_000,
        limit: request => (request.rider.uid ? perRider : perAddress),
        keyGenerator: ({ rider, ip = '' }) => (rider.uid ? `rider ${rider.uid}` : ipKeyGenerator(ip)),
        standardHeaders: false,
        legacyHeaders: false,
        handler(request, response, next) {
            response.set('retry-after', Math.ceil((request.rateLimit.resetTime - Date.now()) / 1000));
            next(new Refusal('rate_limited', `More than ${request.rateLimit.limit} requests in a minute`));
        }
    });
}

function refuseBadToken(request, _response, next) {
    const isBad = request.get('authorization') && !request.rider.uid;
    next(isBad ? new Refusal('unauthenticated', 'The token is not valid, or has expired') : undefined);
}

// Cloud Functions has parsed the body before Express sees it, so the parser's own limit would not apply there.
function refuseLargeBody(request, _response, next) {
    const isLarge = (request.rawBody?.length ?? request.get('content-length')) > BODY_BYTES;
    next(isLarge ? new Refusal('bad_request', `The body is larger than ${BODY_BYTES} bytes`) : undefined);
}

export const createGuards = ({ rateLimits = RATE_LIMITS, ...parts }) => [
    identify(parts),
    limitRate(rateLimits),
    refuseBadToken,
    refuseLargeBody,
    express.json({ limit: BODY_BYTES })
];
