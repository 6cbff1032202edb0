import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { expect, test } from '@playwright/test';
import { setLogLevel } from 'firebase/firestore';

import { functionsUrl, PROJECT_ID, signUpRider } from '../../dev/cli/Emulators.js';
import { POINTER_PATH } from '../../functions/network/Format.js';
import { PORTS } from './DevRun.js';

const PREMIUM = { premium: true, plan: 'yearly', expiresAt: '2099-01-01T00:00:00+09:00', inTrial: false };

let environment;
const clientOf = uid =>
    (uid ? environment.authenticatedContext(uid) : environment.unauthenticatedContext()).firestore();
const expectDenied = attempt => expect(attempt).rejects.toMatchObject({ code: 'permission-denied' });

test.beforeAll(async () => {
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
        projectId: PROJECT_ID,
        firestore: { host: '127.0.0.1', port: PORTS.firestore }
    });
    await environment.withSecurityRulesDisabled(context => context.firestore().doc('entitlements/owner').set(PREMIUM));
});

test.afterAll(() => environment.cleanup());

test("a rider reads their own entitlement and nobody else's", async () => {
    expect((await clientOf('owner').doc('entitlements/owner').get()).data()).toEqual(PREMIUM);
    await expectDenied(clientOf('other').doc('entitlements/owner').get());
    await expectDenied(clientOf(null).doc('entitlements/owner').get());
    await expectDenied(clientOf('owner').collection('entitlements').get());
});

test('no client creates, changes or deletes an entitlement or network data, or reads the latter', async () => {
    const closed = [
        POINTER_PATH,
        'network/lease',
        'chunks/any.0',
        'feeds/any',
        'releases/any',
        'subscriptions/any',
        'riders/owner'
    ];
    for (const client of ['owner', 'other', null].map(clientOf)) {
        for (const document of ['entitlements/owner', 'entitlements/other', ...closed].map(path => client.doc(path))) {
            await expectDenied(document.set(PREMIUM));
            await expectDenied(document.update({ premium: true }));
            await expectDenied(document.delete());
        }
        await Promise.all(closed.map(path => expectDenied(client.doc(path).get())));
    }
});

test('the API believes real tokens, and answers a forged or an expired one with 401', async ({ request }) => {
    const token = await signUpRider(PORTS, 'monthly');
    const altered = changes => {
        const [header, claims] = token.split('.');
        return `${header}.${Buffer.from(JSON.stringify({ ...JSON.parse(Buffer.from(claims, 'base64url')), ...changes })).toString('base64url')}.`;
    };
    const statuses = [];
    for (const bearer of [
        token,
        await signUpRider(PORTS),
        'nonsense',
        altered({ aud: 'another-project' }),
        altered({ exp: 1 })
    ]) {
        statuses.push(
            (
                await request.get(`${functionsUrl(PORTS)}/api/places/search?q=a`, {
                    headers: { authorization: `Bearer ${bearer}` }
                })
            ).status()
        );
    }
    expect(statuses).toEqual([200, 403, 401, 401, 401]);
});
