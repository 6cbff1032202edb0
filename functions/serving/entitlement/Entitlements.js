import { hash } from 'node:crypto';

import { LRUCache } from 'lru-cache';

import { entitlementAt, NO_ENTITLEMENT } from '../../common/Entitlements.js';
import { unique } from '../../common/Lists.js';
import { Entitlement } from '../../common/schemas/Entitlement.js';

/** How long an instance goes on trusting a premium record. A refusal is never remembered, so a purchase counts at once. */
const TRUST_MS = 30_000;

/** A subscription covers this many installs. Restoring on one more drops the one that was restored longest ago. */
const INSTALLS_PER_SUBSCRIPTION = 5;

const entitlementPath = uid => `entitlements/${uid}`;

export function createEntitlements({ documents, clock }) {
    const recent = new LRUCache({ max: 50_000, ttl: TRUST_MS });

    async function read(uid) {
        const record = Entitlement.safeParse(await documents.get(entitlementPath(uid))).data ?? NO_ENTITLEMENT;
        recent.set(uid, record);
        return entitlementAt(record, clock.now());
    }

    async function isPremium(uid) {
        return entitlementAt(recent.get(uid) ?? NO_ENTITLEMENT, clock.now()).premium || (await read(uid)).premium;
    }

    /**
     * Records what a store's server has verified: a purchase or a restore, which name a `uid`, or a renewal or
     * a refund, which need none. Every install that shares the subscription gets the new terms.
     */
    async function recordSubscription({ subscriptionId, uid, plan, expiresAt, inTrial }) {
        const record = Entitlement.parse({ premium: true, plan, expiresAt, inTrial });
        const path = `subscriptions/${hash('sha256', subscriptionId)}`;
        const affected = await documents.transact(async ({ get, set }) => {
            const known = unique([uid, ...((await get(path))?.uids ?? [])]).filter(Boolean);
            const uids = known.slice(0, INSTALLS_PER_SUBSCRIPTION);
            set(path, { subscriptionId, uids });
            known.forEach(each => set(entitlementPath(each), uids.includes(each) ? record : NO_ENTITLEMENT));
            return known;
        });
        affected.forEach(each => recent.delete(each));
    }

    return { read, isPremium, recordSubscription };
}
