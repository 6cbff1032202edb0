import express from 'express';

import { entitlementAt, NO_ENTITLEMENT } from '../../functions/common/Entitlements.js';
import { DAY_MS, isoAt } from '../../functions/common/Time.js';

const TRIAL_DAYS = 7;
const PLANS = { monthly: { priceLabel: '300円', days: 30 }, yearly: { priceLabel: '3,000円', days: 365 } };

/** Plays an app store's server: it remembers each store account's subscription, and tells the backend about it. */
export function createStoreServer({ clock, verifyToken, documents, entitlements }) {
    const accountOf = request => `devStoreAccounts/${request.params.account}`;
    const subscriptionOf = request => documents.get(accountOf(request));

    async function settle(request, subscription) {
        const { uid } = await verifyToken(request.get('authorization')?.replace('Bearer ', ''));
        await documents.set(accountOf(request), subscription);
        await entitlements.recordSubscription({ subscriptionId: request.params.account, uid, ...subscription });
        return entitlementAt({ premium: true, ...subscription }, clock.now());
    }

    return express()
        .post('/:account/plans', async (request, response) => {
            const trialDays = (await subscriptionOf(request)) ? 0 : TRIAL_DAYS;
            response.json(Object.entries(PLANS).map(([plan, { priceLabel }]) => ({ plan, priceLabel, trialDays })));
        })
        .post('/:account/purchase', async (request, response) => {
            const { plan, skipTrial } = request.body;
            const inTrial = !skipTrial && !(await subscriptionOf(request));
            const expiresAt = isoAt(clock.now() + (inTrial ? TRIAL_DAYS : PLANS[plan].days) * DAY_MS);
            response.json(await settle(request, { plan, expiresAt, inTrial }));
        })
        .post('/:account/restore', async (request, response) => {
            const subscription = await subscriptionOf(request);
            response.json(subscription ? await settle(request, subscription) : NO_ENTITLEMENT);
        })
        .post('/:account/lapse', async (request, response) => {
            const plan = (await subscriptionOf(request))?.plan ?? 'monthly';
            response.json(await settle(request, { plan, expiresAt: isoAt(clock.now() - DAY_MS), inTrial: false }));
        });
}
