import { entitlementAt, NO_ENTITLEMENT } from '../../functions/common/Entitlements.js';
import { Entitlement } from '../../functions/common/schemas/Entitlement.js';
import { createStoredList } from '../stores/StoredList.js';

/** The server's last word on premium, kept until it runs out so that premium works offline. */
export function createEntitlement({ storage, clock, api, billing }) {
    const list = createStoredList(storage, 'entitlement', Entitlement);
    const current = () => entitlementAt(list.getState().items[0] ?? NO_ENTITLEMENT, clock.now());
    let lastAsked = null;

    async function ask() {
        const asked = (lastAsked = api.entitlement());
        const answer = await asked;
        if (asked === lastAsked) {
            // A rider who has paid gets premium for this launch even if it cannot be saved.
            await list.update(() => [answer]).catch(() => list.setState({ items: [answer] }));
        }
        return answer;
    }

    const refresh = () => ask().catch(() => null);
    const restore = () => billing.restore().then(ask);

    return Object.assign(list, {
        current,
        refresh,
        restore,
        purchase: plan => billing.purchase(plan).then(ask),

        /** At launch. A subscription that the store knows and the server does not is claimed again, unasked. */
        async reconcile() {
            const [known, held] = await Promise.all([refresh(), billing?.getEntitlement().catch(() => null)]);
            if (known && held?.plan && held.expiresAt !== known.expiresAt && !known.premium) {
                await (held.premium ? restore().catch(() => null) : refresh());
            }
        }
    });
}
