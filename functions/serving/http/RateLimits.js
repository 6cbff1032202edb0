import { setImmediate as nextTurn } from 'node:timers/promises';

import ipaddr from 'ipaddr.js';
import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';
import proxyAddress from 'proxy-addr';
import { RateLimiterMemory } from 'rate-limiter-flexible';

import { DAY_MS } from '../../common/Time.js';
import { Refusal } from './Refusals.js';

/** Points a minute. An address gets more, because a mobile carrier puts many riders behind one. */
const RATE_LIMITS = { perRider: 600, perAddress: 3000 };

/** In points. A route search for another day costs more, because that day's buses have to be listed first. */
const COST = { lookUp: 1, route: 10, routeOnAnotherDay: 20 };

function routeCostOf(body, nowMs) {
    const time = body?.time;
    return typeof time === 'string' && Math.abs(Date.parse(time) - nowMs) > DAY_MS
        ? COST.routeOnAnotherDay
        : COST.route;
}

// Google's front end adds the caller's address as the last forwarded one. Those before it are the caller's own word.
const isFrontEnd = (_address, hop) => hop === 0;

/** One subscriber can have a whole IPv6 /56, so that counts as one address. */
function addressOf(request) {
    const ip = proxyAddress(request, isFrontEnd) ?? '';
    if (!ip.includes(':') || !ipaddr.isValid(ip)) {
        return ip;
    }
    return ipaddr.process(ip).toByteArray().slice(0, 7).join('.');
}

/** Returns `limitRate`, which charges a request to its rider and its address, and has route searches take turns. */
export function createRateLimit({ clock, rateLimits: { perRider, perAddress } = RATE_LIMITS }) {
    const [riders, addresses] = [perRider, perAddress].map(
        points => new RateLimiterMemory({ points: Math.min(points, Number.MAX_SAFE_INTEGER), duration: 60 })
    );
    const searchQueues = new LRUCache({ max: 10_000, memoMethod: () => pLimit(1) });
    return async function limitRate({ uid }, request, { endpoint, body }) {
        const [address, isSearch] = [addressOf(request), endpoint === 'POST /route'];
        const cost = isSearch ? routeCostOf(body, clock.now()) : COST.lookUp;
        try {
            // The rider first, so that one who is over their own limit uses up nothing of a shared address's.
            if (uid) {
                await riders.consume(uid, cost);
            }
            await addresses.consume(address, cost);
        } catch ({ msBeforeNext }) {
            const headers = { 'retry-after': Math.ceil(msBeforeNext / 1000) };
            throw new Refusal('rate_limited', 'Too many requests in a minute', headers);
        }
        if (isSearch) {
            // One search for each turn of the event loop, so that a burst of them cannot hold up anyone else.
            await searchQueues.memo(address)(() => nextTurn());
        }
    };
}
