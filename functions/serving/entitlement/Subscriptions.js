import { hash } from 'node:crypto';

import { NO_ENTITLEMENT } from '../../common/Entitlements.js';
import { minBy, unique } from '../../common/Lists.js';
import { Entitlement } from '../../common/schemas/Entitlement.js';

/** A subscription covers this many installs. Restoring on one more drops the one that was restored longest ago. */
const INSTALLS_PER_SUBSCRIPTION = 5;

export const entitlementPath = uid => `entitlements/${uid}`;
export const entitlementIn = record => Entitlement.safeParse(record).data ?? NO_ENTITLEMENT;

/**
 * A rider's subscriptions, each `{id, subscriptionId, uids, terms}`. Release 0.2.0 stored no terms with them, so such
 * a one is taken to give what its rider has, until the store next speaks of it.
 */
async function subscriptionsOf(uid, { get, listContaining }) {
    const terms = entitlementIn(await get(entitlementPath(uid)));
    return (await listContaining('subscriptions', 'uids', uid)).map(subscription => ({ terms, ...subscription }));
}

/** Stores a subscription's terms, and gives each install that it touches the longest-lasting of its subscriptions. */
export function storeSubscription(documents, { subscriptionId, uid, plan, expiresAt, inTrial }) {
    const terms = Entitlement.parse({ premium: true, plan, expiresAt, inTrial });
    const id = hash('sha256', subscriptionId);
    return documents.transact(async transaction => {
        const touched = unique([uid, ...((await transaction.get(`subscriptions/${id}`))?.uids ?? [])]).filter(Boolean);
        const changed = { id, subscriptionId, uids: touched.slice(0, INSTALLS_PER_SUBSCRIPTION), terms };
        const held = await Promise.all(touched.map(each => subscriptionsOf(each, transaction)));
        const all = [changed, ...held.flat().filter(other => other.id !== id)];
        all.forEach(({ id: name, ...subscription }) => transaction.set(`subscriptions/${name}`, subscription));
        for (const each of touched) {
            const own = all.filter(subscription => subscription.uids.includes(each));
            const longest = minBy(own, subscription => -(Date.parse(subscription.terms.expiresAt) || 0));
            transaction.set(entitlementPath(each), longest?.terms ?? NO_ENTITLEMENT);
        }
        return touched;
    });
}
