import AsyncStorage from '@react-native-async-storage/async-storage';
import axios from 'axios';

import { NO_ENTITLEMENT } from '../../functions/common/Entitlements.js';
import { Entitlement } from '../../functions/common/schemas/Entitlement.js';
import { BillingError, BillingService } from '../../includes/BillingService.js';
import { parseJson } from '../../includes/Parsing.js';

/**
 * Billing without a store. It keeps its Entitlement in AsyncStorage and tells the dev store function, which plays
 * the store's server. `rider` starts it as premium or lapsed, and `purchase` forces cancelled or failed.
 */
export class LocalBilling extends BillingService {
    constructor({ session, storeUrl, rider, purchase, account = rider ? `${rider}-${Date.now()}` : 'dev' }) {
        super();
        this.session = session;
        this.accountUrl = `${storeUrl}/${account}`;
        this.storageKey = `dev.billing.${rider ?? account}`;
        this.forcedOutcome = purchase;
        const openings = {
            free: () => AsyncStorage.removeItem(this.storageKey),
            premium: () => this.settle('purchase', { plan: 'yearly', skipTrial: true }),
            lapsed: () => this.settle('lapse')
        };
        this.opened = openings[rider]?.();
    }

    async tellStore(action, body = {}) {
        const headers = { authorization: `Bearer ${await this.session.getToken()}` };
        return (await axios.post(`${this.accountUrl}/${action}`, body, { headers })).data;
    }

    async settle(action, body) {
        const entitlement = await this.tellStore(action, body);
        await AsyncStorage.setItem(this.storageKey, JSON.stringify(entitlement));
        return entitlement;
    }

    getPlans() {
        return this.tellStore('plans');
    }

    async purchase(plan) {
        const entitlement = !this.forcedOutcome && (await this.settle('purchase', { plan }).catch(() => null));
        if (!entitlement) {
            throw new BillingError(this.forcedOutcome ?? 'failed');
        }
        return entitlement;
    }

    restore() {
        return this.settle('restore');
    }

    async getEntitlement() {
        await this.opened;
        return parseJson(Entitlement, await AsyncStorage.getItem(this.storageKey)) ?? NO_ENTITLEMENT;
    }
}
