import { entitlementAt, NO_ENTITLEMENT } from '../../functions/common/Entitlements.js';
import { Entitlement } from '../../functions/common/schemas/Entitlement.js';
import { BillingError } from '../BillingService.js';
import { createStoredList } from '../stores/StoredList.js';

/**
 * The server's last word on premium, kept until it runs out so that premium works offline. Its state also has
 * `isUnconfirmed`: the rider may have paid, and the server has not said so yet.
 */
export function createEntitlement({ storage, clock, api, billing }) {
    const list = createStoredList(storage, 'entitlement', Entitlement);
    const current = () => entitlementAt(list.getState().items[0] ?? NO_ENTITLEMENT, clock.now());
    const setUnconfirmed = isUnconfirmed => list.setState({ isUnconfirmed });
    let lastAsked = null;
    let buying = null;

    async function ask() {
        const asked = (lastAsked = api.entitlement());
        const answer = await asked;
        if (asked === lastAsked) {
            // A rider who has paid gets premium for this launch even if it cannot be saved.
            await list.update(() => [answer]).catch(() => list.setState({ items: [answer] }));
        }
        if (answer.premium) {
            setUnconfirmed(false);
        }
        return answer;
    }

    const refresh = () => ask().catch(() => null);

    async function restore() {
        setUnconfirmed((await billing.restore()).premium);
        return ask();
    }

    async function atTheStore() {
        const held = await billing?.getEntitlement().catch(() => null);
        return entitlementAt(held ?? NO_ENTITLEMENT, clock.now());
    }

    async function buy(plan) {
        if (list.getState().isUnconfirmed || (await atTheStore()).premium) {
            setUnconfirmed(true);
            return restore();
        }
        try {
            await billing.purchase(plan);
            setUnconfirmed(true);
        } catch (failure) {
            // Any failure but the store's own refusal may have come after the rider paid.
            setUnconfirmed(!(failure instanceof BillingError));
            throw failure;
        }
        return ask();
    }

    return Object.assign(list, {
        current,
        refresh,
        restore,

        /** Buys a plan. While an earlier purchase is under way or unconfirmed, it settles that one instead. */
        purchase: plan => (buying ??= buy(plan).finally(() => (buying = null))),

        /** At launch. A subscription that the store knows and the server does not is claimed again, unasked. */
        async reconcile() {
            const [known, held] = await Promise.all([refresh(), atTheStore()]);
            if (held.premium && !current().premium) {
                setUnconfirmed(true);
                await restore().catch(() => null);
            } else if (known && !known.plan && held.plan) {
                // The store may have told the server of a lapsed plan only after we asked.
                await refresh();
            }
        }
    });
}
