import assert from 'node:assert/strict';
import { test } from 'node:test';

import { daysFrom } from '../../functions/common/Days.js';
import { DestinationsAnswer, RideWeekAnswer } from '../../functions/common/schemas/Boards.js';
import { dateOfDay, dayOfDate } from '../../functions/common/Time.js';
import { dayOfRideWeek } from '../../includes/rides/RideWeek.js';
import { marked, withLive } from '../support/LiveLine.js';
import { hhmm, iso, msAt, startBackend, TUESDAY } from '../support/TestBackend.js';
import { fareTables, tinyFeed } from '../support/TinyFeed.js';

const idsOf = async (api, from, to) => ({ fromStopId: (await api.stop(from)).id, toStopId: (await api.stop(to)).id });

test("stop to stop gives today's five nearest, by departure or by arrival", async t => {
    const api = await startBackend(t, [
        tinyFeed([6, 7, 8, 9, 10, 11, 12, 13].map(hour => `R1: A ${hour}:00, B ${hour}:30`))
    ]);
    const hours = async (time, mode) =>
        (await api.between('A', 'B', { time: iso(time), mode })).rides.map(ride => parseInt(hhmm(ride.departAt)));
    assert.deepEqual(await hours('7:00', 'departure'), [7, 8, 9, 10, 11]);
    assert.deepEqual(await hours('12:01', 'departure'), [13]);
    assert.deepEqual(await hours('12:30', 'arrival'), [8, 9, 10, 11, 12]);
    assert.equal((await api.between('B', 'A')).connected, false);
});

test('the next rides are those of every line and operator', async t => {
    const agency = [{ agency_id: 'a', agency_name: '別の交通', agency_url: 'https://other.example/' }];
    const api = await startBackend(
        t,
        [
            tinyFeed(['R1: A 8:05, B 8:15', 'R1: A 8:23, B 8:33', 'R2: A 8:08, B 8:18, C 8:30', 'R3: A 8:07, C 8:20']),
            tinyFeed(['S1: A 8:06, B 8:16', 'S2: A 8:14, B 8:24'], { agency })
        ],
        { now: '8:00' }
    );
    const { rides, lineCount, hasMore } = await api.between('A', 'B', {});
    assert.equal(rides.map(ride => hhmm(ride.departAt)).join(' '), '8:05 8:06 8:08 8:14 8:23');
    assert.deepEqual([lineCount, hasMore], [4, false]);
});

test("after the last bus a free rider gets the next service day's first", async t => {
    const api = await startBackend(
        t,
        [tinyFeed(['R1 service=weekday: A 6:30, B 6:50', 'R1 service=weekday: A 21:00, B 21:20'])],
        { now: '2026-06-05 23:50' }
    );
    const { body } = await api.send('/stoptostop', { query: await idsOf(api, 'A', 'B'), token: null });
    assert.deepEqual([body.rides, body.nextDayRide.departAt], [[], iso('2026-06-08 6:30')]);
    assert.equal(body.lines[0].id, body.nextDayRide.lineId);
});

test("a free time is in today's timetable day or the coming 24 hours, and more rides are premium", async t => {
    const api = await startBackend(t, [tinyFeed(['R1: A 7:00, B 7:20'])]);
    const ids = await idsOf(api, 'A', 'B');
    const statusOf = async (query, token, path = '/stoptostop') =>
        (await api.send(path, { query: { ...ids, ...query }, token })).status;
    api.clock.ms = msAt('2026-06-03 0:30');
    const statuses = {
        '3:59': 403,
        '4:00': 200,
        '2026-06-03 7:00': 200,
        '2026-06-04 0:30': 200,
        '2026-06-04 0:31': 403,
        '2026-08-01 7:00': 403
    };
    for (const [time, status] of Object.entries(statuses)) {
        assert.equal(await statusOf({ time: iso(time) }, 'free'), status, time);
        assert.equal(await statusOf({ time: iso(time) }, 'premium'), 200, time);
    }
    assert.equal(await statusOf({ count: 6 }, 'free'), 403);
    assert.equal(await statusOf({}, 'free', '/stoptostop/week'), 403);
    assert.equal(await statusOf({ count: 31 }, 'premium'), 400);
});

const TOWN = [
    'R1 service=weekday: A 7:00, B 7:10, C 7:20 up, D 7:30',
    'R1 service=saturday: A 9:00, B 9:12, C 9:22 up, D 9:35',
    'R2: A 8:00, E 8:10, A 8:20, B 8:30, F 8:40 down, E 8:50',
    'R3 service=monday: D 23:50, B 24:20, A 28:30'
];

test('a stop suggests exactly the stops that a ride from it reaches', async t => {
    const api = await startBackend(t, [tinyFeed(TOWN)]);
    const reachedFrom = async name =>
        (await api.ask(DestinationsAnswer, '/stoptostop/destinations', { stopId: (await api.stop(name)).id })).stops;
    assert.deepEqual(
        (await reachedFrom('E')).map(stop => `${stop.name} ${stop.minutes}`),
        ['A 10', 'B 20', 'F 30']
    );
    for (const from of 'ABCDEF') {
        const suggested = (await reachedFrom(from)).map(stop => stop.name);
        for (const to of [...'ABCDEF'].filter(name => name !== from)) {
            assert.equal(suggested.includes(to), (await api.between(from, to)).connected, `${from} to ${to}`);
        }
    }
});

test("each day of a pair's saved week is that day's answer", async t => {
    const api = await startBackend(t, [tinyFeed(TOWN, fareTables('R1 200', 'R2 150'))]);
    const rideOf = ride =>
        ride && ['lineId', 'headsign', 'departAt', 'arriveAt', 'fareYen', 'stopCount'].map(field => ride[field]);
    const factsOf = answer => [
        answer.rides.map(rideOf),
        rideOf(answer.nextDayRide),
        answer.rideCount,
        answer.lineCount
    ];
    for (const [from, to] of ['AB', 'AD', 'BA', 'AE', 'FA']) {
        const week = await api.ask(RideWeekAnswer, '/stoptostop/week', await idsOf(api, from, to));
        for (const day of daysFrom(dayOfDate(TUESDAY), 8)) {
            assert.deepEqual(
                factsOf(dayOfRideWeek(week, day)),
                factsOf(await api.between(from, to, { date: dateOfDay(day) }))
            );
        }
    }
});

test('a cancelled ride is listed, and does not use up one of the five', async t => {
    const trips = [8, 9, 10, 11, 12, 13, 14].map(hour => `R1: A ${hour}:00, B ${hour}:30`);
    const api = await withLive(t, { now: '7:50', trips, entities: [marked('CANCELED')] });
    const { rides, hasMore } = await api.between('A', 'B', {});
    assert.deepEqual([rides[0].status, rides.length, hasMore], ['cancelled', 6, true]);
});
