import { LRUCache } from 'lru-cache';

import { entitlementAt } from '../../common/Entitlements.js';
import { entitlementIn, entitlementPath, storeSubscription } from './Subscriptions.js';

/** How long an instance goes on trusting what it has read. */
const TRUST_MS = { premium: 30_000, free: 5 * 60_000 };

export function createEntitlements({ documents, promptReads, clock }) {
    /** `{record, readAt}` by uid. */
    const recent = new LRUCache({ max: 50_000 });

    async function read(uid) {
        const record = entitlementIn(await promptReads.get(entitlementPath(uid)));
        recent.set(uid, { record, readAt: performance.now() });
        return entitlementAt(record, clock.now());
    }

    /**
     * With `mayHaveBought`, a rider last seen as free is looked up again, so that a purchase counts at once.
     * While Firestore is down a rider last seen as premium stays so, and for any other this rejects.
     */
    async function isPremium(uid, { mayHaveBought = true } = {}) {
        const known = recent.get(uid);
        const wasPremium = Boolean(known) && entitlementAt(known.record, clock.now()).premium;
        const ageMs = performance.now() - known?.readAt;
        if (wasPremium ? ageMs < TRUST_MS.premium : ageMs < TRUST_MS.free && !mayHaveBought) {
            return wasPremium;
        }
        return read(uid).then(
            ({ premium }) => premium,
            error => wasPremium || Promise.reject(error)
        );
    }

    /**
     * Records what a store's server has verified: a purchase or a restore, which name a `uid`, or a renewal or
     * a refund, which need none.
     */
    async function recordSubscription(notice) {
        (await storeSubscription(documents, notice)).forEach(uid => recent.delete(uid));
    }

    return { read, isPremium, recordSubscription };
}
