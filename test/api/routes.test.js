import assert from 'node:assert/strict';
import { test } from 'node:test';

import { positionAt } from '../../dev/demo/TownMap.js';
import { mayLackBuses } from '../../includes/route/Routes.js';
import { describeRoute, iso, startBackend } from '../support/TestBackend.js';
import { tinyFeed } from '../support/TinyFeed.js';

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

test('an empty answer says why', async t => {
    const api = await startBackend(t, [tinyFeed(['R1 service=sunday: A 8:00, B 8:10', 'R2: C 8:00, D 8:10'])]);
    const reasonOf = async (...question) => (await api.plan(...question)).reason;
    assert.equal(await reasonOf(positionAt(0, 0), 'B', '7:00'), 'no_stop_near_origin');
    assert.equal(await reasonOf('A', positionAt(0, 0), '7:00'), 'no_stop_near_destination');
    assert.equal(await reasonOf('A', 'D', '7:00'), 'not_connected');
    assert.equal(await reasonOf('A', 'B', '7:00'), 'no_service');
    assert.equal(await reasonOf('A', 'B', '2027-02-07 7:00'), 'not_published');
});

test("a list doubts its first and last bus once another line's timetable has run out", async t => {
    const feed = tinyFeed(['R1: A 8:00, B 8:10', 'R2 service=once: A 21:00, B 21:10'], {
        calendar_dates: [{ service_id: 'once', date: '20260602', exception_type: 1 }]
    });
    const api = await startBackend(t, [feed]);
    const doubts = async (time, mode = 'departure') => mayLackBuses({ mode }, await api.plan('A', 'B', time, { mode }));
    assert.deepEqual([await doubts('22:00'), await doubts('7:00', 'last')], [false, false]);
    assert.deepEqual([await doubts('2026-06-03 9:00'), await doubts('2026-06-03 7:00', 'last')], [true, true]);
    assert.equal(await doubts('2026-06-03 7:00'), false);
});

test('a coach that set out three days before is still boarded', async t => {
    const api = await startBackend(t, [tinyFeed(['R1 service=saturday: A 22:00, B 80:00, C 81:00'])]);
    const { routes } = await api.plan('B', 'C', '7:00');
    assert.deepEqual(
        routes.map(route => route.departAt),
        [iso('8:00')]
    );
});
