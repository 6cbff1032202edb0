import assert from 'node:assert/strict';
import { test } from 'node:test';

import { positionAt } from '../../dev/demo/TownMap.js';
import { isSameDirection } from '../../functions/common/DirectionIds.js';
import { LineStopsAnswer, WeekAnswer } from '../../functions/common/schemas/Timetables.js';
import { TripPathAnswer } from '../../functions/common/schemas/Trips.js';
import { dayOfDate } from '../../functions/common/Time.js';
import { unpackDay } from '../../includes/timetable/DayTables.js';
import { MARINE_DAY, THREE_DAY_TYPES } from '../support/DayTypes.js';
import { hhmm, iso, startBackend, TUESDAY } from '../support/TestBackend.js';
import { weekOf } from '../support/Timetables.js';
import { tinyFeed } from '../support/TinyFeed.js';

const MONDAY = '2026-06-01';

test("at 01:00 on Tuesday, today's timetable is Monday's, with its 25:10", async t => {
    const api = await startBackend(t, [tinyFeed(['R1 service=monday: A 25:10, B 25:20'])], { now: '1:00' });
    const { date, departures } = await api.timetable('A', { dayType: 'weekday' });
    assert.deepEqual([date, departures.map(each => each.scheduledTime)], [MONDAY, [iso('1:10')]]);
    assert.equal((await api.approach('A')).buses[0].scheduledTime, iso('1:10'));
});

test("Tuesday's 02:35 and Monday's 27:35 are both found, in that order", async t => {
    const api = await startBackend(t, [
        tinyFeed(['R1 service=monday: A 27:35, B 27:45', 'R1 service=tuesday: A 2:35, B 2:45'])
    ]);
    assert.equal(await api.times('A', MONDAY), '2:35 3:35');
    assert.deepEqual(
        (await api.plan('A', 'B', '2:00')).routes.map(route => hhmm(route.departAt)),
        ['2:35', '3:35']
    );
});

test('a timetable day ends at 03:59, so 28:00 and 29:30 belong to the next', async t => {
    const api = await startBackend(t, [
        tinyFeed(['27:59', '28:00', '29:30'].map(time => `R1 service=monday: A ${time}, B 30:00`))
    ]);
    assert.deepEqual([await api.times('A', MONDAY), await api.times('A', TUESDAY)], ['3:59', '4:00 5:30']);
});

test('a loop A-B-A has one departure at A', async t => {
    const api = await startBackend(t, [tinyFeed(['R1: A 8:00, B 8:10, A 8:20'])]);
    assert.equal(await api.times('A'), '8:00');
});

test('A-B-C-B-D has both times at B, in one direction, and C to B is a ride', async t => {
    const api = await startBackend(t, [tinyFeed(['R1: A 8:00, B 8:05, C 8:10, B 8:15, D 8:20'])]);
    assert.equal(await api.times('B'), '8:05 8:15');
    assert.deepEqual(
        (await api.detail('B')).lines[0].directions.map(each => each.name),
        ['D']
    );
    assert.deepEqual(
        (await api.between('C', 'B')).rides.map(ride => hhmm(ride.arriveAt)),
        ['8:15']
    );
});

test('a call after which nobody may alight is no departure, and booking is marked', async t => {
    const api = await startBackend(t, [tinyFeed(['R1: A 8:00 book, B 8:05, C 8:10 up'])]);
    assert.deepEqual((await api.detail('B')).lines, []);
    assert.equal((await api.timetable('A')).departures[0].needsBooking, true);
});

test('each tab is the next date of its type, and validOn lists the days like it', async t => {
    const api = await startBackend(t, [tinyFeed(THREE_DAY_TYPES)], { now: '2026-07-16 7:00' });
    const validOn = async dayType =>
        (await api.timetable('A', { dayType })).validOn.map(date => date.slice(8)).join(' ');
    assert.deepEqual(await Promise.all(['weekday', 'saturday', 'holiday'].map(validOn)), [
        '16 17 21 22 23',
        '18',
        '19 20'
    ]);
});

test('Obon is special, an ordinary day or holiday is not, and past the feed nothing is published', async t => {
    const obon = [
        { service_id: 'weekday', date: '20260813', exception_type: 2 },
        { service_id: 'sunday', date: '20260813', exception_type: 1 }
    ];
    const api = await startBackend(t, [
        tinyFeed(THREE_DAY_TYPES, { calendar_dates: obon, feed_info: [{ feed_end_date: '20260930' }] })
    ]);
    const days = await Promise.all(
        ['2026-08-13', '2026-08-20', MARINE_DAY, '2026-10-01'].map(date => api.timetable('A', { date }))
    );
    assert.deepEqual(
        days.map(day => [day.special, day.published, day.departures.length]),
        [
            [true, true, 1],
            [false, true, 1],
            [false, true, 1],
            [false, false, 0]
        ]
    );
});

test('a week shares one table between like days, and reaches the next day with a bus', async t => {
    const feed = tinyFeed(['R1 service=fair: A 25:10, B 25:20'], {
        calendar_dates: [{ service_id: 'fair', date: '20260701', exception_type: 1 }]
    });
    const api = await startBackend(t, [feed]);
    const { stop, lines } = await api.detail('A');
    const { tables } = await api.ask(
        WeekAnswer,
        '/timetable/week',
        { stopId: stop.id, lineId: lines[0].id },
        { token: null }
    );
    assert.deepEqual(
        tables.map(table => [table.validOn.length, table.validOn[0], table.minutes]),
        [
            [8, TUESDAY, []],
            [1, '2026-07-01', [1510]]
        ]
    );
});

test("a line's path follows its shape, and a ride takes its own part of a loop", async t => {
    const corners = [
        [0, 0],
        [1000, 0],
        [1000, 1000],
        [2000, 1000],
        [1000, 1010],
        [990, 10],
        [0, 10]
    ].map(corner => positionAt(...corner));
    const shapes = corners.map(({ lat, lon }, at) => ({
        shape_id: 's',
        shape_pt_lat: lat,
        shape_pt_lon: lon,
        shape_pt_sequence: at
    }));
    const api = await startBackend(t, [
        tinyFeed(['R1 shape=s: A 8:00, B 8:10, A 8:20'], {
            at: { A: [0, 0], B: [2000, 1000] },
            shapes: shapes.toReversed()
        })
    ]);
    const { stops, tripId } = await api.ask(LineStopsAnswer, `/lines/${(await api.detail('A')).lines[0].id}/stops`);
    assert.deepEqual(
        stops.map(stop => `${stop.name} ${stop.minutesFromStart}`),
        ['A 0', 'B 10', 'A 20']
    );
    const { path } = await api.ask(TripPathAnswer, `/trips/${tripId}/path`, { from: 1, to: 2 });
    const passes = ({ lat, lon }) => path.some(point => point[0] === lat && point[1] === lon);
    assert.deepEqual(corners.slice(1).map(passes), [false, false, true, true, true, true]);
});

test("a trip that a revision has replaced still gives its line's stops, on a course through the rider's stop", async t => {
    const api = await startBackend(t, [tinyFeed(['R1: A 8:00, B 8:10', 'R1: A 9:00, B 9:10', 'R1: C 8:00, D 8:10'])]);
    const { stop, lines } = await api.detail('C');
    const { stops } = await api.ask(LineStopsAnswer, `/lines/${lines[0].id}/stops`, {
        tripId: 'replaced-0',
        stopId: stop.id
    });
    assert.deepEqual(
        stops.map(each => each.name),
        ['C', 'D']
    );
});

test('a line that leaves a terminal by one road for two ways has two directions, and a short working adds none', async t => {
    const at = { T_1: [0, 0], T_2: [30, 0] };
    const directionsOf = async trips =>
        (await (await startBackend(t, [tinyFeed(trips, { at })])).detail('T')).lines[0].directions;
    const parted = await directionsOf(['R1: T_1 8:00, B 8:05, C 8:10, D 8:15', 'R1: T_2 8:00, B 8:05, E 8:10']);
    const [whole, ...others] = await directionsOf([
        'R1: T_1 8:00, B 8:05, C 8:10, D 8:15',
        'R1: T_2 9:00, B 9:05, C 9:10'
    ]);
    assert.deepEqual([parted.map(({ name }) => name), whole.name, others], [['C', 'E'], 'B', []]);
    assert.deepEqual(
        [
            [parted[0], parted[1]],
            [whole, parted[0]],
            [parted[1], whole]
        ].map(([a, b]) => isSameDirection(a.id, b.id)),
        [false, true, true]
    );
});

test('a line whose calendar runs out before its feed does is not published, rather than without buses', async t => {
    const feed = tinyFeed(['R1: A 8:00, B 8:10', 'R2 service=may: A 9:00, C 9:10'], {
        calendar_dates: [{ service_id: 'may', date: '20260531', exception_type: 1 }]
    });
    const api = await startBackend(t, [feed]);
    const { stop, lines } = await api.detail('A');
    const isPublished = async (line, date) =>
        (await api.send('/timetable', { query: { stopId: stop.id, lineIds: line.id, date } })).body.published;
    assert.deepEqual(
        [
            await isPublished(lines[0], TUESDAY),
            await isPublished(lines[1], '2026-05-30'),
            await isPublished(lines[1], TUESDAY)
        ],
        [true, true, false]
    );
    assert.equal((await api.plan('A', 'C', '7:00')).reason, 'not_published');
});

test("a line's stops count from the visit that was chosen, and one bus's have its times", async t => {
    const loop = hour => `R1: T ${hour}:00, W ${hour}:20, T_2 ${hour}:38, B ${hour}:43`;
    const api = await startBackend(t, [tinyFeed([loop(8), loop(9)], { at: { T: [0, 0], T_2: [50, 0] } })]);
    const { stop, lines } = await api.detail('T');
    const stopsOf = query => api.ask(LineStopsAnswer, `/lines/${lines[0].id}/stops`, { stopId: stop.id, ...query });

    const { stops, hereIndex } = await stopsOf({ direction: lines[0].directions.find(({ name }) => name === 'B').id });
    assert.deepEqual([stops.at(-1).minutesFromStart - stops[hereIndex].minutesFromStart, stops[0].time], [5, null]);
    const bus = await stopsOf({ time: iso('9:38') });
    assert.deepEqual([bus.hereIndex, bus.stops.map(({ time }) => hhmm(time)).join(' ')], [2, '9:00 9:20 9:38 9:43']);
});

test('assumed Sunday service is said in the day, on each bus and in the week', async t => {
    const api = await startBackend(t, [tinyFeed(THREE_DAY_TYPES)], { now: '2026-07-16 7:00' });
    const week = await weekOf(api, 'A', (await api.detail('A')).lines[0].id);
    for (const [date, isAssumed] of Object.entries({ '2026-07-19': false, [MARINE_DAY]: true })) {
        for (const day of [await api.timetable('A', { date }), unpackDay(week, dayOfDate(date))]) {
            assert.deepEqual([day.assumedHoliday, day.departures[0].assumedHoliday], [isAssumed, isAssumed]);
        }
    }
});

test('a week holds a far date for a premium rider only', async t => {
    const api = await startBackend(t, [tinyFeed(['R1: A 8:00, B 8:10'])]);
    const { stop, lines } = await api.detail('A');
    const query = { stopId: stop.id, lineId: lines[0].id, date: '2026-09-01' };
    const week = await api.ask(WeekAnswer, '/timetable/week', query);
    assert.equal(unpackDay(week, dayOfDate(query.date)).departures[0].scheduledTime, iso('2026-09-01 8:00'));
    assert.equal((await api.send('/timetable/week', { query, token: null })).status, 403);
});
