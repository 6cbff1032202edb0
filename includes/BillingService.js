/** A purchase that did not happen. `reason` is `cancelled` when the rider backed out, else `failed`. */
export class BillingError extends Error {
    constructor(reason) {
        super(`The purchase was not completed: ${reason}`);
        this.reason = reason;
    }
}

const missing = method => Promise.reject(new Error(`This BillingService has no ${method}()`));

/**
 * What the app asks of a store. An implementation settles `purchase` and `restore` only once the backend has been
 * told, because the app then reads /entitlement and believes nothing else.
 */
export class BillingService {
    /** The plans on sale, as `{plan, priceLabel, trialDays}`. `trialDays` is 0 once the trial has been used. */
    getPlans() {
        return missing('getPlans');
    }

    /** Buys `monthly` or `yearly` and gives the Entitlement, or rejects with a BillingError. */
    purchase(_plan) {
        return missing('purchase');
    }

    /** Claims the store account's subscription for this install, and gives the Entitlement. */
    restore() {
        return missing('restore');
    }

    /** The Entitlement as the store last reported it on this device, without asking the rider anything. */
    getEntitlement() {
        return missing('getEntitlement');
    }
}
