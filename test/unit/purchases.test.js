import assert from 'node:assert/strict';
import { test } from 'node:test';

import { NO_ENTITLEMENT } from '../../functions/common/Entitlements.js';
import { BillingError } from '../../includes/BillingService.js';
import { createEntitlement } from '../../includes/premium/Entitlement.js';

const PREMIUM = { premium: true, plan: 'monthly', expiresAt: '2099-01-01T00:00:00+09:00', inTrial: false };

/** A store that counts its charges, and a server that can be down. `launch` starts the app afresh. */
function shop() {
    const world = { charges: 0, isServerUp: true, refusal: null };
    const held = () => (world.charges > 0 ? PREMIUM : NO_ENTITLEMENT);
    const fromServer = async () => (world.isServerUp ? held() : Promise.reject(new Error('down')));
    const billing = {
        getEntitlement: async () => held(),
        restore: fromServer,
        async purchase() {
            if (world.refusal) {
                throw new BillingError(world.refusal);
            }
            world.charges++;
            return fromServer();
        }
    };
    const storage = { getItem: async () => null, setItem: async () => {} };
    return {
        world,
        launch: () => createEntitlement({ storage, clock: Date, billing, api: { entitlement: fromServer } })
    };
}

test('a paid purchase that the server has not confirmed is not bought again, even after a relaunch', async () => {
    const { world, launch } = shop();
    world.isServerUp = false;
    const first = launch();
    await Promise.allSettled([first.purchase('monthly'), first.purchase('monthly')]);
    await assert.rejects(first.purchase('yearly'));
    const second = launch();
    await second.reconcile();
    assert.deepEqual(
        [first, second].map(each => each.getState().isUnconfirmed),
        [true, true]
    );

    world.isServerUp = true;
    assert.deepEqual(await second.purchase('monthly'), PREMIUM);
    assert.deepEqual([world.charges, second.getState().isUnconfirmed], [1, false]);
});

test('after a purchase that the store refused, the rider can buy', async () => {
    const { world, launch } = shop();
    const entitlement = launch();
    world.refusal = 'cancelled';
    await assert.rejects(entitlement.purchase('monthly'), { reason: 'cancelled' });
    world.refusal = null;
    assert.deepEqual([await entitlement.purchase('monthly'), world.charges], [PREMIUM, 1]);
});
