import assert from 'node:assert/strict';
import { test } from 'node:test';

import { range } from '../../functions/common/Lists.js';
import { sortRoutes } from '../../functions/common/RouteChoices.js';
import { describeRoute, hhmm, msAt, startBackend } from '../support/TestBackend.js';
import { fareTables, tinyFeed } from '../support/TinyFeed.js';

const card = route => `${hhmm(route.departAt)}-${hhmm(route.arriveAt)} ${route.totalFareYen} ${route.merits}`.trim();

async function cardsOf(t, feed, ...question) {
    const api = await startBackend(t, [feed]);
    return (await api.plan(...question)).routes.map(card);
}

test('a cheap way is found although another is sooner with as many buses', async t => {
    const trips = ['R1: A 8:00, B 8:10', 'R2: B 8:15, C 8:30', 'R3: A 8:00, D 8:12', 'R4: D 8:16, C 8:35'];
    const feed = tinyFeed(trips, fareTables('R1 900', 'R2 900', 'R3 100', 'R4 100'));
    assert.deepEqual(await cardsOf(t, feed, 'A', 'C', '7:55'), ['8:00-8:35 200 cheapest', '8:00-8:30 1800 earliest']);
});

test('so is one with three buses, whose middle one is an operator at neither end', async t => {
    const api = await startBackend(t, [
        tinyFeed(
            ['R1: A 8:00, D 8:30', 'R2: A 8:00, B 8:10', 'R4: C 8:40, D 9:00'],
            fareTables('R1 900', 'R2 100', 'R4 100')
        ),
        tinyFeed(['R3: B 8:20, C 8:30'], fareTables('R3 100'))
    ]);
    assert.deepEqual((await api.plan('A', 'D', '7:55')).routes.map(card), [
        '8:00-8:30 900 earliest,easiest',
        '8:00-9:00 300 cheapest'
    ]);
});

test('the cheaper bus to the door leads, above a tight change and a walk that leave a little later', async t => {
    const trips = ['R1: A 8:37, B 9:00', 'R2: B 9:03, W 9:10', 'R3: A 8:35, H 9:32'];
    const feed = tinyFeed(trips, { at: { H: [0, 0], W: [650, 0] }, ...fareTables('R1 800', 'R2 200', 'R3 860') });
    assert.deepEqual(await cardsOf(t, feed, 'A', 'H', '10:00', { mode: 'arrival' }), [
        '8:35-9:32 860 cheapest,easiest',
        '8:37-9:19 1000 earliest'
    ]);
});

test('23 minutes on foot around a one-stop ride stay in the list as the earliest, but do not lead', async t => {
    const at = { A: [0, 0], X: [900, 200], Y: [1100, 200], B: [1950, 0] };
    const api = await startBackend(t, [tinyFeed(['R1: X 23:42, Y 23:43', 'R2: A 23:52, B 23:59'], { at })]);
    const { routes } = await api.plan('A', 'B', '23:30');
    assert.deepEqual(routes.map(describeRoute), ['A 23:52 R2 23:59 B', 'walk 12 / X 23:42 R1 23:43 Y / walk 11']);
    const sorted = (list, order, now = '23:30') => sortRoutes(list, order, { mode: 'departure', nowMs: msAt(now) });
    assert.deepEqual(sorted(routes, 'earliest'), routes.toReversed());
    assert.deepEqual(sorted(routes, 'earliest', '23:45'), routes);
    assert.deepEqual(sorted(routes.toReversed(), 'leastWalking'), routes);
});

test('nobody walks farther to a bus than the whole way, even for the first one', async t => {
    const at = { A: [0, 0], B: [600, 0], X: [950, 0] };
    const api = await startBackend(t, [tinyFeed(['R1: X 5:30, B 5:32', 'R2: A 6:18, B 6:22'], { at })]);
    const routesOf = async (...when) => (await api.plan('A', 'B', ...when)).routes.map(describeRoute);
    assert.deepEqual(await routesOf('12:00', { mode: 'first' }), ['A 6:18 R2 6:22 B']);
    assert.deepEqual(await routesOf('5:00'), ['walk 8', 'A 6:18 R2 6:22 B']);
});

test('a ride that saves no walking does not lead, however long the wait for a better one', async t => {
    const at = { A: [0, 0], X: [600, 600], Y: [800, 600], B: [1400, 0] };
    const cards = await cardsOf(t, tinyFeed(['R1: X 8:15, Y 8:16', 'R2: A 10:00, B 10:05'], { at }), 'A', 'B', '8:00');
    assert.deepEqual(cards, ['10:00-10:05 null easiest', '8:04-8:27 null']);
});

test('where a missed transfer costs hours, an earlier bus to the same connection leads', async t => {
    const feeders = ['R1: A 8:00, B 8:20', 'R1: A 8:10, B 8:30'];
    const leaving = async (onward, ...when) =>
        (await cardsOf(t, tinyFeed([...feeders, 'R2: B 8:33, C 9:00', onward]), 'A', 'C', ...when)).map(each =>
            each.slice(0, 4)
        );
    for (const when of [['7:55'], ['9:00', { mode: 'arrival' }]]) {
        assert.deepEqual(await leaving('R2: B 11:33, C 12:00', ...when), ['8:00', '8:10']);
        assert.deepEqual(await leaving('R2: B 8:43, C 9:10', ...when), ['8:10']);
    }
});

test('a second fare to chase a bus that could have been boarded gets no card', async t => {
    const feed = tinyFeed(['R1: A 8:00, M 8:25, B 8:50', 'R2: A 8:12, M 8:18'], fareTables('R1 400', 'R2 200'));
    assert.deepEqual(await cardsOf(t, feed, 'A', 'B', '7:55'), ['8:00-8:50 400 earliest,cheapest,easiest']);
});

test('the first direct bus is listed however many sooner routes there are', async t => {
    const withTransfer = range(0, 6).flatMap(tens => [
        `R1: A 8:${tens}0, B 8:${tens}2`,
        `R2: B 8:${tens}5, C 8:${tens}9`
    ]);
    const cards = await cardsOf(t, tinyFeed([...withTransfer, 'R3: A 18:00, C 18:40']), 'A', 'C', '7:55');
    assert.deepEqual([cards.length, cards.at(-1)], [5, '18:00-18:40 null easiest']);
});

test('a bus has one card, to the door, and a walk that cuts its loop short is its shortcut', async t => {
    const api = await startBackend(t, [
        tinyFeed(['R1: A 8:00, X 8:20, Y 8:26, B 8:32'], { at: { X: [0, 0], B: [200, 0] } })
    ]);
    const { routes } = await api.plan('A', 'B', '7:55');
    assert.deepEqual(routes.map(describeRoute), ['A 8:00 R1 8:32 B']);
    const { toName, walkMinutes, arriveAt } = routes[0].shortcut;
    assert.deepEqual([toName, walkMinutes, hhmm(arriveAt)], ['X', 3, '8:23']);
});

test('a later route is not listed if it walks far, or pays for a second bus, to gain a few minutes', async t => {
    const trips = [
        'R1: A 8:00, M 8:20, B 8:30',
        'R1: A 9:00, M 9:20, B 9:30',
        'R2: A 8:02, M 8:10',
        'R3: A 8:50, W 9:17'
    ];
    const feed = tinyFeed(trips, { at: { B: [0, 0], W: [790, 0] }, ...fareTables('R1 210', 'R2 210', 'R3 210') });
    assert.deepEqual(await cardsOf(t, feed, 'A', 'B', '7:55'), ['8:00-8:30 210 earliest', '9:00-9:30 210']);
});

test('the walking pace decides which bus is caught and how long each walk takes', async t => {
    const trips = ['8:06', '8:08', '8:10'].map(time => `R1: X ${time}, B ${time.replace('8', '9')}`);
    const api = await startBackend(t, [tinyFeed([...trips, 'R2: A 5:00, C 5:10'], { at: { A: [0, 0], X: [590, 0] } })]);
    const at = pace => api.bestRoute('A', 'B', '8:00', { preferences: { pace } });
    assert.equal(await at('fast'), 'walk 6 / X 8:06 R1 9:06 B');
    assert.equal(await at('normal'), 'walk 8 / X 8:08 R1 9:08 B');
    assert.equal(await at('slow'), 'walk 10 / X 8:10 R1 9:10 B');
});

test('with less walking, a later way to the door leads', async t => {
    const trips = ['R1: A 8:00, W 8:20', 'R2: A 8:00, C 8:20', 'R3: C 8:30, B 8:55'];
    const api = await startBackend(t, [tinyFeed(trips, { at: { B: [0, 0], W: [700, 0] }, ...fareTables('200') })]);
    assert.equal(await api.bestRoute('A', 'B', '7:55'), 'A 8:00 R1 8:20 W / walk 9');
    assert.match(await api.bestRoute('A', 'B', '7:55', { preferences: { lessWalking: true } }), /8:55 B$/);
});

test('preferences outside their range are refused', async t => {
    const api = await startBackend(t, [tinyFeed(['R1: A 8:00, B 8:10'])]);
    for (const preferences of [{ transferMinutes: 2 }, { transferMinutes: 16 }, { pace: 'run' }]) {
        await assert.rejects(api.plan('A', 'B', '7:55', { preferences }), /bad_request.*preferences/);
    }
});

test('the results hold the earliest, the easiest and the cheapest, and an unknown fare is never cheap', async t => {
    const trips = [
        'R1: A 8:00, B 8:10',
        'R2: B 8:15, C 8:25',
        'R3: A 8:00, C 8:40',
        'R4: A 8:00, C 8:50',
        'R5: A 8:30, C 9:10'
    ];
    const api = await startBackend(t, [tinyFeed(trips, fareTables('R1 200', 'R2 200', 'R3 500', 'R4 150'))]);
    const { routes } = await api.plan('A', 'C', '7:55');
    assert.deepEqual(
        routes.map(route => `${hhmm(route.arriveAt)} ${route.totalFareYen} ${route.merits}`),
        ['8:25 400 earliest', '8:40 500 easiest', '8:50 150 cheapest', '9:10 null ']
    );
});

test('a long wait is flagged, and one of over 3 hours is left to the best route', async t => {
    const api = await startBackend(t, [
        tinyFeed(['R1: A 8:00, B 8:10', 'R2: B 12:00, C 12:10', 'R1: A 13:00, B 13:10', 'R2: B 17:00, C 17:10'])
    ]);
    const { routes } = await api.plan('A', 'C', '7:00');
    assert.deepEqual(
        routes.map(route => [hhmm(route.departAt), route.longWait, route.legs[1].waitMinutes]),
        [['8:00', true, 230]]
    );
});

test('a gap between direct buses is not filled with a far and dear way round, unless that is the best', async t => {
    const trips = ['R1: A 8:00, C 8:30', 'R1: A 12:00, C 12:30', 'R2: A 9:00, B 10:00', 'R3: B 10:10, C 11:00'];
    const api = await startBackend(t, [tinyFeed(trips, fareTables('R1 400', 'R2 900', 'R3 900'))]);
    assert.deepEqual(
        (await api.plan('A', 'C', '7:00')).routes.map(route => hhmm(route.arriveAt)),
        ['8:30', '12:30']
    );
    assert.match(await api.bestRoute('A', 'C', '8:30'), /11:00 C$/);
});
