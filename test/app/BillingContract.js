import { Entitlement } from '../../functions/common/schemas/Entitlement.js';
import { BillingError, BillingService } from '../../includes/BillingService.js';

/**
 * The tests that any BillingService must pass. `openStore()` gives a store account that has bought nothing, as
 * `{install, isPremiumOnServer}`. `install(uid, outcome)` gives a new install's service, on which a purchase goes
 * through unless the outcome is `cancelled` or `failed`.
 */
export function testBillingContract(openStore) {
    let store;
    beforeEach(async () => {
        store = await openStore();
    });

    test('it sells a monthly and a yearly plan, and grants nothing before a purchase', async () => {
        const billing = await store.install('first');
        expect(billing).toBeInstanceOf(BillingService);
        expect(await billing.getPlans()).toEqual(
            ['monthly', 'yearly'].map(plan => ({
                plan,
                priceLabel: expect.stringMatching(/\d/),
                trialDays: expect.any(Number)
            }))
        );
        for (const entitlement of [await billing.getEntitlement(), await billing.restore()]) {
            expect(Entitlement.parse(entitlement).premium).toBe(false);
        }
    });

    test.each(['monthly', 'yearly'])(
        'a %s purchase settles once the server knows, and uses up the trial',
        async plan => {
            const billing = await store.install('first');
            const bought = Entitlement.parse(await billing.purchase(plan));
            expect(await store.isPremiumOnServer('first')).toBe(true);
            expect(bought).toMatchObject({ premium: true, plan });
            expect(await billing.getEntitlement()).toEqual(bought);
            expect((await billing.getPlans()).map(offer => offer.trialDays)).toEqual([0, 0]);
        }
    );

    test.each(['cancelled', 'failed'])('a %s purchase rejects with that reason and grants nothing', async reason => {
        const billing = await store.install('first', reason);
        const failure = await billing.purchase('monthly').catch(error => error);
        expect([failure instanceof BillingError, failure.reason]).toEqual([true, reason]);
        expect([(await billing.getEntitlement()).premium, await store.isPremiumOnServer('first')]).toEqual([
            false,
            false
        ]);
    });

    test('a new install restores the same subscription, as often as it likes', async () => {
        const bought = await (await store.install('first')).purchase('yearly');
        const billing = await store.install('second');
        expect(await store.isPremiumOnServer('second')).toBe(false);
        expect([await billing.restore(), await billing.restore()]).toEqual([bought, bought]);
        expect(await store.isPremiumOnServer('second')).toBe(true);
    });
}
