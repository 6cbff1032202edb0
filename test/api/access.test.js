import assert from 'node:assert/strict';
import { hash } from 'node:crypto';
import { test } from 'node:test';

import { positionAt } from '../../dev/demo/TownMap.js';
import { range } from '../../functions/common/Lists.js';
import { openDemoPlaces } from '../support/DemoTown.js';
import { iso, startBackend } from '../support/TestBackend.js';
import { tinyFeed } from '../support/TinyFeed.js';

const SUBSCRIPTION = { subscriptionId: 'order-1', plan: 'monthly', expiresAt: iso('2026-07-01 0:00'), inTrial: false };

async function town(t, options) {
    const feed = tinyFeed(['R1: A 8:00, B 8:10', 'R2 service=fair: A 9:00, B 9:10'], {
        calendar_dates: [{ service_id: 'fair', date: '20260801', exception_type: 1 }]
    });
    const api = await startBackend(t, [feed], { places: await openDemoPlaces(), ...options });
    const codeOf = async (...request) =>
        (await api.send(...request).then(({ status, body }) => [status, body.error?.code])).filter(Boolean).join(' ');
    if (options?.imports === false) {
        return { ...api, codeOf };
    }
    const { stop, lines } = await api.detail('A');
    return {
        ...api,
        codeOf,
        stopId: stop.id,
        lineIds: lines.map(line => line.id),
        trip: { from: await api.place('A'), to: await api.place('B'), time: iso('7:00') }
    };
}

test('every premium call is refused to a free, a lapsed and an absent token, and a forged one gets 401', async t => {
    const { codeOf, stopId, lineIds, trip, entitlements } = await town(t);
    await entitlements.recordSubscription({ ...SUBSCRIPTION, uid: 'lapsed', expiresAt: iso('6:59') });
    const between = { fromStopId: stopId, toStopId: trip.to.stopId };
    const calls = [
        ['/timetable', { query: { stopId, lineIds: lineIds.join() } }],
        ['/timetable', { query: { stopId, lineIds: lineIds[0], date: '2026-06-10' } }],
        ['/stoptostop', { query: { ...between, dayType: 'weekday' } }],
        ['/stoptostop', { query: { ...between, date: '2026-06-02' } }],
        [`/lines/${lineIds[0]}/stops`, {}],
        ['/places/search', { query: { q: '駅' } }],
        ...['currentLocation', 'station', 'facility', 'address', 'home', 'work'].flatMap(kind =>
            ['from', 'to'].map(end => ['/route', { body: { ...trip, [end]: { ...trip[end], kind } } }])
        )
    ];
    for (const [path, request] of calls) {
        const codes = await Promise.all(
            ['premium', 'free', 'lapsed', null, 'forged'].map(token => codeOf(path, { ...request, token }))
        );
        assert.deepEqual(codes, ['200', ...Array(3).fill('403 premium_required'), '401 unauthenticated'], path);
    }
});

test("without a token a rider gets one line's week, its next day with a bus, and routes between stops", async t => {
    const { codeOf, stopId, lineIds, trip } = await town(t);
    assert.equal(
        await codeOf('/timetable', { token: null, query: { stopId, lineIds: lineIds[0], date: '2026-06-09' } }),
        '200'
    );
    assert.equal(
        await codeOf('/timetable', { token: null, query: { stopId, lineIds: lineIds[1], date: '2026-08-01' } }),
        '200'
    );
    assert.equal(await codeOf('/route', { token: null, body: trip }), '200');
    assert.equal(await codeOf('/entitlement', { token: null }), '401 unauthenticated');
});

test('a purchase counts at once, a restore covers a new uid, and a refund reaches both', async t => {
    const { send, codeOf, entitlements } = await town(t);
    const premiumOf = (...uids) =>
        Promise.all(uids.map(async token => (await send('/entitlement', { token })).body.premium));
    const search = () => codeOf('/places/search', { query: { q: '駅' }, token: 'old' });
    assert.equal(await search(), '403 premium_required');
    await entitlements.recordSubscription({ ...SUBSCRIPTION, uid: 'old' });
    assert.equal(await search(), '200');
    await entitlements.recordSubscription({ ...SUBSCRIPTION, uid: 'new' });
    assert.deepEqual(await premiumOf('old', 'new', 'other'), [true, true, false]);
    await entitlements.recordSubscription({ ...SUBSCRIPTION, expiresAt: iso('6:00') });
    assert.deepEqual(await premiumOf('old', 'new'), [false, false]);
});

test('a subscription covers its five latest installs', async t => {
    const { entitlements } = await town(t);
    const uids = [...'abcdef'];
    for (const uid of uids) {
        await entitlements.recordSubscription({ ...SUBSCRIPTION, uid });
    }
    assert.deepEqual(await Promise.all(uids.map(uid => entitlements.isPremium(uid))), [
        false,
        true,
        true,
        true,
        true,
        true
    ]);
});

test("a notice about a rider's old subscription leaves their new one standing", async t => {
    const { entitlements } = await town(t, { imports: false });
    const renewed = { ...SUBSCRIPTION, subscriptionId: 'order-2', plan: 'yearly', expiresAt: iso('2027-06-01 0:00') };
    await entitlements.recordSubscription({ ...SUBSCRIPTION, uid: 'rider' });
    await entitlements.recordSubscription({ ...renewed, uid: 'rider' });
    await entitlements.recordSubscription({ ...SUBSCRIPTION, expiresAt: iso('6:00') });
    for (const uid of 'abcde') {
        await entitlements.recordSubscription({ ...SUBSCRIPTION, expiresAt: iso('6:00'), uid });
    }
    assert.deepEqual(await entitlements.read('rider'), {
        premium: true,
        plan: 'yearly',
        expiresAt: renewed.expiresAt,
        inTrial: false
    });
    await entitlements.recordSubscription({ ...renewed, expiresAt: iso('6:30') });
    assert.equal(await entitlements.isPremium('rider'), false);
});

test('subscriptions that release 0.2.0 stored without their terms lose no premium, and can still be refunded', async t => {
    const { entitlements, documents } = await town(t, { imports: false });
    await documents.set('entitlements/rider', {
        premium: true,
        plan: 'yearly',
        expiresAt: iso('2027-06-01 0:00'),
        inTrial: false
    });
    const premiumAfterRefunds = [];
    for (const subscriptionId of ['old', 'new']) {
        await documents.set(`subscriptions/${hash('sha256', subscriptionId)}`, { subscriptionId, uids: ['rider'] });
    }
    for (const subscriptionId of ['old', 'new']) {
        await entitlements.recordSubscription({ ...SUBSCRIPTION, subscriptionId, expiresAt: iso('6:00') });
        premiumAfterRefunds.push(await entitlements.isPremium('rider'));
    }
    assert.deepEqual(premiumAfterRefunds, [true, false]);
});

test('bad input is refused with its cause', async t => {
    const { codeOf, send, stopId, lineIds, trip } = await town(t);
    const refusals = [
        ['/timetable', { query: { stopId, lineIds: 'a,b,c,d,e,f,g' } }, /lineIds/],
        ['/timetable', { query: { stopId, lineIds: lineIds[0], date: '2026-02-30' } }, /date/],
        ['/stops/search', { query: { q: ' ' } }, /^q/],
        ['/stops/search', { query: { q: 'あ'.repeat(101) } }, /100/],
        ['/stops/nearby', { query: { lat: '', lon: 135 } }, /^lat/],
        [`/stops/${'a'.repeat(200)}`, {}, /^stopId/],
        ['/route', { body: { ...trip, to: trip.from } }, /same/],
        ['/route', { body: '{"from":' }, /JSON/],
        ['/route', { body: { ...trip, padding: 'x'.repeat(5000) } }, /4096/]
    ];
    for (const [path, request, cause] of refusals) {
        const { status, body } = await send(path, request);
        assert.equal(status, 400, path);
        assert.match(body.error.message, cause);
    }
    for (const path of ['/stops/nothing', '/stops/%E3%81', '/nothing']) {
        assert.equal(await codeOf(path), '404 not_found', path);
    }
});

test('before the first import the answer is not_ready', async t => {
    const { codeOf, refresh } = await town(t, { imports: false });
    assert.equal(await codeOf('/operators'), '503 not_ready');
    await refresh();
    assert.equal(await codeOf('/operators'), '200');
});

test('the rate is limited by cost, for each rider and for their address', async t => {
    const { codeOf, trip } = await town(t, { limits: { rate: { perRider: 20, perAddress: 50 } } });
    const from = address => ({ headers: { 'x-forwarded-for': address } });
    async function answered(times, path, request) {
        const codes = await Promise.all(range(0, times).map(() => codeOf(path, request)));
        return codes.filter(code => code !== '429 rate_limited').length;
    }
    const lookUps = (token, address) => answered(60, '/operators', { token, ...from(address) });
    assert.deepEqual(
        [await lookUps('a', '192.0.2.1'), await lookUps('b', '192.0.2.1'), await lookUps('c', '192.0.2.1')],
        [20, 20, 10]
    );
    assert.deepEqual([await lookUps('forged', '2001:db8:0:1::1'), await lookUps('d', '2001:db8:0:2::9')], [50, 0]);
    assert.equal(await answered(5, '/route', { token: 'e', body: trip, ...from('192.0.2.2') }), 2);
    const nextMonth = { ...trip, time: iso('2026-07-02 7:00') };
    assert.equal(await answered(5, '/Route/', { token: 'f', body: nextMonth, ...from('192.0.2.2') }), 1);
});

test('addresses that a caller makes up gain nothing, and the refusal says when to try again', async t => {
    const { send } = await town(t, { limits: { rate: { perRider: 20, perAddress: 5 } } });
    const ask = number =>
        send('/operators', { token: null, headers: { 'x-forwarded-for': `198.51.100.${number}, 192.0.2.1` } });
    const refused = (await Promise.all(range(0, 6).map(ask))).filter(({ status }) => status === 429);
    assert.equal(refused.length, 1);
    assert.match(refused[0].headers.get('retry-after'), /^[1-9]\d?$/);
});

test('a position in the header is read like one in the query', async t => {
    const { send, trip } = await town(t);
    const { lat, lon } = trip.from;
    const { body } = await send('/stops/nearby', { headers: { 'x-position': `${lat},${lon}` } });
    assert.equal(body.stops[0].name, 'A');
    assert.deepEqual(body, (await send('/stops/nearby', { query: { lat, lon } })).body);
});

test("a fault is logged without the rider's position or token", async t => {
    const { codeOf, documents, logged } = await town(t, { imports: false });
    documents.get = () => Promise.reject(new Error('Firestore is down'));
    assert.equal(await codeOf('/stops/nearby', { query: positionAt(123, 456), token: 'secret' }), '500 internal');
    assert.match(logged.join(), /GET \/stops\/nearby: Error: Firestore is down/);
    assert.doesNotMatch(logged.join(), /34\.68|138\.02|secret/);
});

test('a long answer is compressed for a caller that accepts it, and reads the same either way', async t => {
    const api = await startBackend(t, [tinyFeed(range(10, 50).map(minute => `R1: A 8:${minute}, B 9:${minute}`))]);
    const { stop, lines } = await api.detail('A');
    const query = { stopId: stop.id, lineIds: lines[0].id, dayType: 'weekday' };
    const [packed, plain] = await Promise.all(
        ['gzip', 'identity'].map(coding => api.send('/timetable', { query, headers: { 'accept-encoding': coding } }))
    );
    assert.deepEqual(
        [packed, plain].map(({ headers }) => headers.get('content-encoding')),
        ['gzip', null]
    );
    assert.equal(plain.body.departures.length, 40);
    assert.deepEqual(packed.body, plain.body);
});

test("a token's signature is checked once, and again when the token has expired", async t => {
    t.mock.timers.enable({ apis: ['Date'], now: 0 });
    const expired = Object.assign(new Error('Expired'), { code: 'auth/id-token-expired' });
    const verifyToken = t.mock.fn(async uid => (Date.now() < 3_600_000 ? { uid, exp: 3600 } : Promise.reject(expired)));
    const api = await town(t, { verifyToken, imports: false });
    const isPremium = async token => (await api.send('/entitlement', { token })).body.premium;
    assert.deepEqual([await isPremium('premium'), await isPremium('free')], [true, false]);

    t.mock.timers.tick(3_599_999);
    assert.deepEqual([await isPremium('premium'), await isPremium('free')], [true, false]);
    assert.equal(verifyToken.mock.callCount(), 2);

    t.mock.timers.tick(1);
    assert.equal(await api.codeOf('/entitlement'), '401 unauthenticated');
});
