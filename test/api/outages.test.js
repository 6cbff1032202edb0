import assert from 'node:assert/strict';
import { Agent } from 'node:https';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';

import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';

import { openDemoPlaces } from '../support/DemoTown.js';
import { iso, startBackend } from '../support/TestBackend.js';
import { fareTables, tinyFeed } from '../support/TinyFeed.js';

const FEED = tinyFeed(['R1: A 8:00, B 8:10'], fareTables('R1 200'));
const PLACE_SEARCH = ['/places/search', { query: { q: '駅' } }];

const statusOf = async (api, token, [path, request]) => (await api.send(path, { ...request, token })).status;

test('while Firestore hangs, a warm instance answers without fares and takes no one for a free rider', async t => {
    const api = await startBackend(t, [FEED], {
        places: await openDemoPlaces(),
        limits: { readWaitMs: 20, switchWaitMs: 20 }
    });
    assert.equal(await statusOf(api, 'premium', PLACE_SEARCH), 200);
    const fare = async () => (await api.plan('A', 'B', '7:00', { token: 'free' })).routes[0].totalFareYen;
    const { get } = api.documents;
    api.documents.get = () => new Promise(() => {});
    assert.equal(await fare(), null);
    assert.equal((await api.approach('A')).buses.length, 1);
    assert.equal(await statusOf(api, 'premium', PLACE_SEARCH), 200);
    assert.equal(await statusOf(api, 'unseen', PLACE_SEARCH), 503);
    assert.equal(await statusOf(api, 'unseen', ['/entitlement']), 503);
    assert.equal(api.loggedAt('error').length, 1);
    api.documents.get = get;
    assert.equal(await fare(), 200);
});

test("a free rider's searches share one read, until the app says that they have bought premium", async t => {
    const api = await startBackend(t, [FEED]);
    const body = { from: await api.place('A'), to: await api.place('B'), time: iso('7:00') };
    const { get } = api.documents;
    let reads = 0;
    api.documents.get = path => {
        reads += Number(path === 'entitlements/free');
        return get(path);
    };
    for (const headers of [{}, {}, {}, { 'x-plan': 'premium' }]) {
        await api.send('/route', { body, token: 'free', headers });
    }
    assert.equal(reads, 2);
    assert.equal(await statusOf(api, 'free', ['/places/search', { headers: { 'x-plan': 'premium' } }]), 403);
});

test("when firebase-admin cannot fetch Google's keys, free calls go on and it is logged", async t => {
    const noNetwork = Object.assign(new Agent(), { createConnection: (_options, done) => done(new Error('no route')) });
    const credential = { getAccessToken: async () => ({ access_token: 'none', expires_in: 0 }) };
    const auth = getAuth(initializeApp({ projectId: 'demo', credential, httpAgent: noNetwork }));
    const api = await startBackend(t, [FEED], { verifyToken: token => auth.verifyIdToken(token) });
    const tokenFor = aud =>
        [{ alg: 'RS256', kid: 'k' }, { aud, iss: 'https://securetoken.google.com/demo', sub: 'rider' }, 'signature']
            .map(part => Buffer.from(JSON.stringify(part)).toString('base64url'))
            .join('.');
    assert.equal(await statusOf(api, 'not-a-token', ['/operators']), 401);
    assert.equal(await statusOf(api, tokenFor('another project'), ['/operators']), 401);
    assert.deepEqual(api.loggedAt('error'), []);
    const requests = [['/operators'], ['/entitlement'], PLACE_SEARCH];
    assert.deepEqual(
        await Promise.all(requests.map(request => statusOf(api, tokenFor('demo'), request))),
        [200, 503, 503]
    );
    assert.match(api.loggedAt('error').join('\n'), /^Tokens cannot be checked.*no route.*$/);
});

test("once Google's keys have failed to come, no request waits for them, and they count as soon as they are there", async t => {
    const rider = { uid: 'premium' };
    const checks = [
        () => Promise.reject(new Error('no route')),
        () => sleep(1000, rider, { ref: false }),
        async () => rider
    ];
    const api = await startBackend(t, [FEED], { verifyToken: () => checks.shift()(), imports: false });
    for (const status of [503, 503, 200]) {
        assert.equal(await statusOf(api, 'premium', ['/entitlement']), status);
    }
});
