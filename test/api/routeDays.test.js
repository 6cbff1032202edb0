import assert from 'node:assert/strict';
import { test } from 'node:test';

import { hhmm, iso, startBackend } from '../support/TestBackend.js';
import { fareTables, tinyFeed } from '../support/TinyFeed.js';

const [ARRIVING, FIRST, LAST] = ['arrival', 'first', 'last'].map(mode => ({ mode }));

/** Such as `2 8:00`, with the day of the month. */
const leaves = route => route && `${Number(route.departAt.slice(8, 10))} ${hhmm(route.departAt)}`;

async function withTrips(t, trips, { now, ...tables } = {}) {
    const api = await startBackend(t, [tinyFeed(trips, tables)], { now });
    return { ...api, departures: async (...question) => (await api.plan(...question)).routes.map(leaves) };
}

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

test('a night coach is the first and the last bus of the day on which it leaves', async t => {
    const api = await withTrips(t, ['R1: A 23:10, B 30:30', 'R2: C 22:30, A 22:50', 'R3: B 7:00, D 7:20']);
    for (const mode of [FIRST, LAST]) {
        assert.deepEqual(await api.departures('A', 'B', '12:00', mode), ['2 23:10']);
        assert.deepEqual(await api.departures('C', 'D', '12:00', mode), ['2 22:30']);
    }
});

test("it is still the last when the morning's express gets there before it", async t => {
    const api = await withTrips(t, ['R1: A 23:10, B 33:30', 'R2: A 6:00, B 9:00']);
    assert.deepEqual(await api.departures('A', 'B', '12:00', LAST), ['2 23:10', '2 6:00']);
});

test('coaches at 3:15 and 3:55 open their day, and a bus at 26:30 closes the day before', async t => {
    const times = [
        ['3:15', '6:44'],
        ['3:55', '7:24'],
        ['4:35', '8:09'],
        ['14:00', '17:44'],
        ['26:30', '30:00']
    ];
    const api = await withTrips(
        t,
        times.map(([from, to]) => `R1: A ${from}, B ${to}`),
        { now: '0:30' }
    );
    assert.deepEqual(await api.departures('A', 'B', '12:00', FIRST), [
        '2 3:15',
        '2 3:55',
        '2 4:35',
        '2 14:00',
        '3 2:30'
    ]);
    assert.deepEqual(await api.departures('A', 'B', '12:00', LAST), [
        '3 2:30',
        '2 14:00',
        '2 4:35',
        '2 3:55',
        '2 3:15'
    ]);
});

test('a walk that starts before 04:00 for a bus after it belongs to the morning', async t => {
    const api = await withTrips(t, ['R1: X 4:05, B 5:00', 'R1: X 20:00, B 21:00', 'R2: A 9:00, C 9:10'], {
        at: { A: [0, 0], X: [790, 0] }
    });
    assert.equal((await api.departures('A', 'B', '12:00', FIRST))[0], '2 3:55');
    assert.equal((await api.departures('A', 'B', '12:00', LAST))[0], '2 19:50');
});

test("at 0:30 the first bus is the coming morning's, and the last is still the evening's", async t => {
    const api = await withTrips(t, ['R1: A 6:00, B 6:30', 'R1: A 22:00, B 22:30'], { now: '0:30' });
    const [first, last] = [await api.plan('A', 'B', '0:30', FIRST), await api.plan('A', 'B', '0:30', LAST)];
    assert.deepEqual([leaves(first.routes[0]), first.date, first.notice], ['2 6:00', '2026-06-02', null]);
    assert.deepEqual([leaves(last.routes[0]), last.date, last.notice], ['1 22:00', '2026-06-01', 'last_bus_gone']);
});

test("an answer says when the day's last bus has gone, and when the day had none", async t => {
    const api = await withTrips(t, [
        'R1: A 6:00, B 6:30',
        'R1: A 22:00, B 22:30',
        'R2 service=alternate: C 9:00, D 9:30'
    ]);
    const newsOf = async (...question) => {
        const { notice, lastRoute, routes } = await api.plan(...question);
        return [notice, leaves(lastRoute), leaves(routes[0])];
    };
    assert.deepEqual(await newsOf('A', 'B', '22:00'), [null, null, '2 22:00']);
    assert.deepEqual(await newsOf('A', 'B', '22:01'), ['last_bus_gone', '2 22:00', '3 6:00']);
    assert.deepEqual(await newsOf('A', 'B', '0:30'), ['last_bus_gone', '1 22:00', '2 6:00']);
    assert.deepEqual(await newsOf('C', 'D', '12:00'), ['no_bus_today', null, '3 9:00']);
});

test('a walk that no bus is any use for brings no word of last buses', async t => {
    const api = await withTrips(t, ['R1: A 6:00, C 6:30', 'R2: B 6:00, D 6:30'], { at: { A: [0, 0], B: [300, 0] } });
    const { routes, notice } = await api.plan('A', 'B', '12:00');
    assert.deepEqual([routes.length, notice], [1, null]);
});

test('a night at a stop is named, does not lead and earns no merit', async t => {
    const trips = ['R1: A 8:25, B 9:30', 'R1: A 22:40, B 23:44', 'R2: B 6:45, C 6:51', 'R3: B 10:00, C 10:20'];
    const api = await withTrips(t, trips, fareTables('R1 500', 'R2 100', 'R3 300'));
    const { routes, notice, lastRoute } = await api.plan('A', 'C', '13:00');
    assert.deepEqual(
        routes.map(route => [leaves(route), route.overnightWait, route.legs[1].overnightWait, route.merits]),
        [
            ['3 8:25', false, false, []],
            ['2 22:40', true, true, []]
        ]
    );
    assert.deepEqual([notice, leaves(lastRoute)], ['not_today', '2 8:25']);
    assert.deepEqual(await api.departures('A', 'C', '13:00', LAST), ['2 8:25']);
});

test('an arrival time that can no longer be met says so, with the soonest from now', async t => {
    const api = await withTrips(t, ['R1: A 8:00, B 8:30', 'R1: A 9:00, B 9:30', 'R1: A 10:00, B 10:30'], {
        now: '8:50'
    });
    const tooLate = await api.plan('A', 'B', '9:15', ARRIVING);
    assert.deepEqual(
        [tooLate.notice, tooLate.soonestRoute],
        ['too_late', { departAt: iso('9:00'), arriveAt: iso('9:30') }]
    );
    assert.equal((await api.plan('A', 'B', '9:30', ARRIVING)).notice, null);
});

test('an arrive-by list leaves out the evening before, and gives no merit to a route that has left', async t => {
    const trips = ['R1: A 7:00, B 7:30', 'R2: A 9:00, B 9:30', 'R1: A 18:00, B 18:30'];
    const api = await withTrips(t, trips, { now: '8:00', ...fareTables('R1 100', 'R2 300') });
    const { routes } = await api.plan('A', 'B', '10:00', ARRIVING);
    assert.deepEqual(routes.map(leaves), ['2 9:00', '2 7:00']);
    assert.deepEqual(routes[1].merits, []);
});

test('the way home names the last one, although it is not among the five', async t => {
    const api = await withTrips(
        t,
        [12, 13, 14, 15, 16, 17, 21].map(hour => `R1: B ${hour}:00, A ${hour}:30`)
    );
    assert.deepEqual((await api.plan('B', 'A', '11:00', { namesLast: true })).lastRoute, {
        departAt: iso('21:00'),
        arriveAt: iso('21:30')
    });
});

test('the last way home is not one that walks farther than the whole way', async t => {
    const at = { A: [0, 0], P: [-300, 0], X: [0, 3000], Y: [950, 3000], Q: [1500, 0], B: [1200, 0] };
    const api = await withTrips(t, ['R1: A 21:00, B 21:05', 'R2: P 22:00, X 22:10', 'R3: Y 22:30, Q 22:40'], { at });
    assert.equal(leaves((await api.plan('A', 'B', '11:00', { namesLast: true })).lastRoute), '2 21:00');
});
