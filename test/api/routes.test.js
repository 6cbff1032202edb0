import assert from 'node:assert/strict';
import { test } from 'node:test';

import { positionAt } from '../../dev/demo/TownMap.js';
import { describeRoute, hhmm, iso, startBackend } from '../support/TestBackend.js';
import { fareTables, tinyFeed } from '../support/TinyFeed.js';

function routeCase(name, { trips, at, ask, best }) {
    test(name, async t => {
        const api = await startBackend(t, [tinyFeed(trips, { at })]);
        assert.equal(await api.bestRoute(...ask), best);
    });
}

const ARRIVING = { mode: 'arrival' };

routeCase("Monday's 25:10 is caught at 01:00 on Tuesday", {
    trips: ['R1 service=monday: A 25:10, B 25:30'],
    ask: ['A', 'B', '1:00'],
    best: 'A 1:10 R1 1:30 B'
});
routeCase('a bus that arrives at 27:39 is not offered for 02:01', {
    trips: ['R1 service=monday: A 25:50, B 27:39'],
    ask: ['A', 'B', '2:01', ARRIVING],
    best: undefined
});
routeCase('the overtaking bus wins', {
    trips: ['R1: A 8:00, B 9:00', 'R1: A 8:10, B 8:30'],
    ask: ['A', 'B', '7:50'],
    best: 'A 8:10 R1 8:30 B'
});
routeCase('a bus at exactly the asked time is caught', {
    trips: ['R1: A 8:00, B 8:10'],
    ask: ['A', 'B', '8:00'],
    best: 'A 8:00 R1 8:10 B'
});
routeCase('a bus that left seconds ago is not', {
    trips: ['R1: A 8:00, B 8:10', 'R1: A 9:00, B 9:10'],
    ask: ['A', 'B', '8:00:01'],
    best: 'A 9:00 R1 9:10 B'
});
routeCase('a set-down-only stop is not boarded', {
    trips: ['R1: A 8:00, B 8:10 down, C 8:20'],
    ask: ['B', 'C', '7:50'],
    best: undefined
});
routeCase('nor is it boarded on a transfer', {
    trips: ['R1: D 7:40, B 7:50', 'R2: A 8:00, B 8:10 down, C 8:20'],
    ask: ['D', 'C', '7:00'],
    best: undefined
});
routeCase('a transfer needs 3 minutes, and 3 are enough', {
    trips: ['R1: A 8:00, B 8:10', 'R2: B 8:12, C 8:20', 'R2: B 8:13, C 8:21'],
    ask: ['A', 'C', '8:00'],
    best: 'A 8:00 R1 8:10 B / B 8:13 R2 8:21 C'
});
routeCase('a transfer takes its walk if that is longer', {
    trips: ['R1: A 8:00, B 8:10', 'R2: C 8:14, D 8:20', 'R2: C 8:15, D 8:21'],
    at: { B: [0, 0], C: [390, 0] },
    ask: ['A', 'D', '8:00'],
    best: 'A 8:00 R1 8:10 B / walk 5 / C 8:15 R2 8:21 D'
});
routeCase('two 800 m walks in a row are no route', {
    trips: ['R1: A 8:00, B 8:10', 'R2: C 5:00, F 5:10', 'R3: D 9:00, E 9:10'],
    at: { B: [0, 0], C: [800, 0], D: [1600, 0] },
    ask: ['A', 'E', '7:00'],
    best: undefined
});
routeCase('a pole reached sooner on foot is still walked on from by the bus rider', {
    trips: ['R1: A 8:20, X 8:30', 'R2: Y 8:45, Z 9:00'],
    at: { A: [0, 0], X: [790, 0], Y: [1580, 0] },
    ask: ['A', 'Z', '8:00'],
    best: 'A 8:20 R1 8:30 X / walk 10 / Y 8:45 R2 9:00 Z'
});
routeCase('a bus that passes a near and a far stop is boarded at the near one', {
    trips: ['R1: N 8:10, F 8:25, Z 9:00'],
    at: { N: [70, 0], F: [790, 0] },
    ask: [positionAt(0, 0), 'Z', '8:00'],
    best: 'walk 1 / N 8:10 R1 9:00 Z'
});
routeCase('a route leaves as late as it can', {
    trips: ['R1: A 7:00, B 7:10', 'R1: A 8:00, B 8:10', 'R2: B 8:30, C 8:40'],
    ask: ['A', 'C', '6:00'],
    best: 'A 8:00 R1 8:10 B / B 8:30 R2 8:40 C'
});
routeCase('an arrive-by route arrives as early as its departure allows', {
    trips: ['R1: A 7:00, B 7:10', 'R2: B 7:30, C 7:40', 'R2: B 8:30, C 8:40'],
    ask: ['A', 'C', '9:00', ARRIVING],
    best: 'A 7:00 R1 7:10 B / B 7:30 R2 7:40 C'
});
routeCase('buses are changed where it takes no walking', {
    trips: ['R1: A 8:00, B 8:10, C 8:15', 'R2: D 8:20, C 8:25, E 8:40'],
    at: { B: [0, 0], D: [300, 0] },
    ask: ['A', 'E', '8:00'],
    best: 'A 8:00 R1 8:15 C / C 8:25 R2 8:40 E'
});
routeCase('walking alone is a route', {
    trips: ['R1: A 9:00, B 9:02'],
    at: { A: [0, 0], B: [390, 0] },
    ask: ['A', 'B', '8:00'],
    best: 'walk 5'
});

const RELAY = [...'ABCDEF'].map((stop, at) => `R${at}: ${stop} ${8 + at}:00, ${'BCDEFG'[at]} ${8 + at}:30`);
routeCase('six buses are too many', { trips: RELAY, ask: ['A', 'G', '7:00'], best: undefined });

test('five buses are not', async t => {
    const api = await startBackend(t, [tinyFeed(RELAY)]);
    assert.equal((await api.plan('A', 'F', '7:00')).routes[0].transfers, 4);
});

test('through-running trips of different services are joined on the days that both run', async t => {
    const api = await startBackend(t, [
        tinyFeed(['R1 block=b: A 8:00, B 8:10', 'R2 block=b service=tuesday: B 8:10, C 8:20'])
    ]);
    const [route] = (await api.plan('A', 'C', '7:00')).routes;
    assert.equal(describeRoute(route), 'A 8:00 R1 8:10 B / stay B 8:10 R2 8:20 C');
    assert.equal(route.transfers, 0);
    assert.equal(await api.bestRoute('A', 'C', '9:00', ARRIVING), describeRoute(route));
    assert.equal(await api.bestRoute('A', 'C', '2026-06-03 7:00'), undefined);
});

test('routes cross operators', async t => {
    const api = await startBackend(t, [tinyFeed(['R1: A 23:40, B 23:55']), tinyFeed(['R2: B 24:05, C 24:30'])]);
    assert.equal(await api.bestRoute('A', 'C', '23:00'), 'A 23:40 R1 23:55 B / B 0:05 R2 0:30 C');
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

test('first and last bus span the timetable day, and earlier and later step one bus', async t => {
    const api = await startBackend(t, [
        tinyFeed(['5:30', '8:00', '9:00', '10:00', '24:40'].map(time => `R1: A ${time}, B ${time.replace(/0$/, '9')}`))
    ]);
    assert.equal(await api.bestRoute('A', 'B', '12:00', { mode: 'first' }), 'A 5:30 R1 5:39 B');
    assert.equal((await api.plan('A', 'B', '12:00', { mode: 'last' })).routes[0].departAt, '2026-06-03T00:40:00+09:00');
    const { earlierTime, laterTime } = await api.plan('A', 'B', '8:30');
    assert.equal(await api.bestRoute('A', 'B', hhmm(earlierTime), ARRIVING), 'A 8:00 R1 8:09 B');
    assert.equal(await api.bestRoute('A', 'B', hhmm(laterTime)), 'A 10:00 R1 10:09 B');
});

test('an empty answer says why', async t => {
    const api = await startBackend(t, [tinyFeed(['R1 service=sunday: A 8:00, B 8:10', 'R2: C 8:00, D 8:10'])]);
    const reasonOf = async (...question) => (await api.plan(...question)).reason;
    assert.equal(await reasonOf(positionAt(0, 0), 'B', '7:00'), 'no_stop_near_origin');
    assert.equal(await reasonOf('A', positionAt(0, 0), '7:00'), 'no_stop_near_destination');
    assert.equal(await reasonOf('A', 'D', '7:00'), 'not_connected');
    assert.equal(await reasonOf('A', 'B', '7:00'), 'no_service');
    assert.equal(await reasonOf('A', 'B', '2027-02-07 7:00'), 'not_published');
});

test('a coach that set out three days before is still boarded', async t => {
    const api = await startBackend(t, [tinyFeed(['R1 service=saturday: A 22:00, B 80:00, C 81:00'])]);
    const { routes } = await api.plan('B', 'C', '7:00');
    assert.deepEqual(
        routes.map(route => route.departAt),
        [iso('8:00')]
    );
});
