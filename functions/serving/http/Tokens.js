import { LRUCache } from 'lru-cache';

import { withTimeLimit } from '../TimeLimit.js';

/** Checking a token is quick, unless Google's keys have to be fetched and do not come. */
const VERIFY_MS = 2000;

/** For this long after a failure it is not logged again, and no request waits for the keys. */
const OUTAGE_MS = 60_000;
const VERIFY_IN_OUTAGE_MS = 100;

/** A rider sends one token for an hour, and checking its signature takes as long as writing a small board. */
const TOKENS_REMEMBERED = 20_000;

const BAD_TOKEN_CODES = [
    'auth/invalid-id-token',
    'auth/id-token-expired',
    'auth/id-token-revoked',
    'auth/user-disabled',
    'auth/user-not-found'
];

/**
 * firebase-admin gives one code to a malformed token and to a failed fetch of Google's keys. Only the message tells
 * them apart: those about the token start with its name or with that of the method.
 */
const ABOUT_THE_TOKEN = /^(Decoding )?Firebase ID token|^(First argument to )?verifyIdToken\(\)/;

const isBadToken = ({ code, message }) =>
    code === 'auth/argument-error' ? ABOUT_THE_TOKEN.test(message) : BAD_TOKEN_CODES.includes(code);

/**
 * Returns `checkToken(header)`, which gives `{token, uid}`. The `token` is `none`, `good`, `bad`, or `unchecked` when
 * it could not be checked. Only a good one has a uid.
 */
export function createTokenCheck({ verifyToken, log }) {
    /** `{uid, exp}` by good token. It expires at `exp`, in seconds by the machine's own clock. */
    const verified = new LRUCache({ max: TOKENS_REMEMBERED });
    let failedAt = -Infinity;
    const isOutage = () => performance.now() - failedAt < OUTAGE_MS;

    async function uidOf(bearer) {
        const known = verified.get(bearer);
        if (Date.now() < known?.exp * 1000) {
            return known.uid;
        }
        const { uid, exp } = await withTimeLimit(verifyToken(bearer), isOutage() ? VERIFY_IN_OUTAGE_MS : VERIFY_MS);
        verified.set(bearer, { uid, exp });
        return uid;
    }

    return async function checkToken(header) {
        const bearer = /^Bearer (\S+)$/i.exec(header)?.[1];
        if (!bearer) {
            return { token: header ? 'bad' : 'none' };
        }
        try {
            return { token: 'good', uid: await uidOf(bearer) };
        } catch (error) {
            if (isBadToken(error)) {
                return { token: 'bad' };
            }
            if (!isOutage()) {
                failedAt = performance.now();
                log.error(`Tokens cannot be checked, so riders get only what is free: ${error.message}`);
            }
            return { token: 'unchecked' };
        }
    };
}
