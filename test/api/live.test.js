import assert from 'node:assert/strict';
import { test } from 'node:test';

import { encodeMessage } from '../../dev/RealtimeMessage.js';
import { gps, late, liveCase, LONG_LINE, seconds, STOPS, update, vehicle, withLive } from '../support/LiveLine.js';
import { describeRoute, iso, msAt, startBackend } from '../support/TestBackend.js';
import { tinyFeed } from '../support/TinyFeed.js';

liveCase('300 s at stop 3 and 60 s at stop 8 is 300 s at stops 3 to 7', {
    now: '8:12',
    entities: [update([late(3, 300), late(8, 60)])],
    expected: { C: 'running 8:15 1', G: 'running 8:35 5', H: 'running 8:36 6' }
});
liveCase("each of a loop's two visits keeps its delay, 0 included", {
    now: '8:02',
    trips: ['R1: A 8:00, B 8:05, C 8:10, B 8:15, D 8:20'],
    entities: [update([late(2, 0), late(4, 600)])],
    expected: { B: 'running 8:05 1, running 8:25 3' }
});
liveCase('the same holds when the rows name only their stop', {
    now: '8:02',
    trips: ['R1: A 8:00, B 8:05, C 8:10, B 8:15, D 8:20'],
    entities: [update([0, 600].map(delay => ({ stopId: 'B', departure: { delay } })))],
    expected: { B: 'running 8:05 1, running 8:25 3' }
});
liveCase("without a start_date, just after midnight, it is yesterday's run", {
    now: '0:05',
    trips: ['R1: A 23:50, B 24:10, C 24:20'],
    entities: [update([late(2, 120)])],
    expected: { B: 'running 0:12 1' }
});
liveCase('every stop SKIPPED is a cancellation', {
    now: '7:50',
    entities: [update(STOPS.map(stopId => ({ stopId, scheduleRelationship: 'SKIPPED' })))],
    expected: { B: 'cancelled 8:05' }
});
liveCase('a row that names an unknown stop costs only itself', {
    now: '8:02',
    entities: [update([{ stopId: 'nowhere', departure: { delay: 900 } }, late(2, 60)])],
    expected: { C: 'running 8:11 2' }
});
liveCase('a delay passes over SKIPPED and ends at NO_DATA', {
    now: '8:03',
    entities: [
        update([
            late(2, 120),
            { stopSequence: 3, scheduleRelationship: 'SKIPPED' },
            { stopSequence: 5, scheduleRelationship: 'NO_DATA' }
        ])
    ],
    expected: { C: 'skipped 8:10', D: 'running 8:17 3', E: 'scheduled 8:20', F: 'scheduled 8:25' }
});
liveCase('time wins over delay', {
    now: '8:05',
    entities: [update([{ stopSequence: 2, departure: { delay: 60, time: seconds('8:09') } }])],
    expected: { B: 'running 8:09 1' }
});
liveCase('a late bus stays past its time, and an early one that has passed is gone', {
    now: '8:08',
    trips: [...LONG_LINE, 'R2: A 8:04, B 8:09, C 8:14'],
    entities: [update([late(2, 400)]), update([late(2, -120)], { trip: { tripId: 't2' } })],
    expected: { B: 'running 8:11 1' }
});
liveCase('a bus that has not set out is waiting', {
    now: '7:55',
    entities: [update([late(1, 0)], { vehicle: { id: 'bus' } })],
    expected: { A: 'waiting 8:00', B: 'waiting 8:05' }
});
liveCase('no update means scheduled', { now: '8:02', entities: [], expected: { B: 'scheduled 8:05' } });
liveCase('a forecast of 2 minutes ago is live', {
    now: '8:04',
    entities: [update([late(2, 60)], { timestamp: seconds('8:02') })],
    expected: { C: 'running 8:11 2' }
});
liveCase('one second more and it is not', {
    now: '8:04:01',
    entities: [update([late(2, 60)], { timestamp: seconds('8:02') })],
    expected: { C: 'scheduled 8:10' }
});
liveCase('a vehicle silent for over 10 minutes is not live', {
    now: '8:12',
    entities: [update([late(3, 300)]), vehicle({ currentStopSequence: 1, timestamp: seconds('8:01') })],
    expected: { E: 'scheduled 8:20' }
});
liveCase('a cancellation announced long ago still holds', {
    now: '7:50',
    entities: [update([], { trip: { tripId: 't1', scheduleRelationship: 'CANCELED' }, timestamp: seconds('6:00') })],
    expected: { B: 'cancelled 8:05' }
});
liveCase('GPS alone places a bus, even when its forecast says that it should have passed', {
    now: '8:16',
    entities: [update([late(2, 300), late(3, 300)]), vehicle({ position: gps(3500) })],
    expected: { B: '', C: 'running 8:16 1', E: 'running 8:25 3' }
});
liveCase('without a status, the sequence is the stop already reached, and certain rows are passed', {
    now: '8:11',
    entities: [
        update([
            { stopSequence: 3, departure: { time: seconds('8:10:50'), uncertainty: 0 } },
            { stopSequence: 4, departure: { delay: 60, uncertainty: 300 } }
        ]),
        vehicle({ currentStopSequence: 3, position: gps(4010) })
    ],
    expected: { C: '', D: 'running 8:16 1' }
});
liveCase('IN_TRANSIT_TO names the stop ahead', {
    now: '8:14',
    entities: [update([late(3, 180)]), vehicle({ currentStopSequence: 3, currentStatus: 'IN_TRANSIT_TO' })],
    expected: { B: '', C: 'running 8:14 1' }
});
liveCase('STOPPED_AT is 0 stops away', {
    now: '8:10',
    entities: [update([late(3, 0)]), vehicle({ currentStopSequence: 3, currentStatus: 'STOPPED_AT' })],
    expected: { C: 'running 8:10 0' }
});
liveCase('without trip updates the delay is worked out from the vehicle', {
    now: '8:14:20',
    entities: [vehicle({ currentStopSequence: 3, stopId: 'C', position: gps(4000), timestamp: seconds('8:14') })],
    expected: { B: '', C: 'running 8:14 0', E: 'running 8:24 2' }
});

liveCase("a report left over from yesterday does not send today's bus away", {
    now: '7:50',
    entities: [
        update([{ stopSequence: 5, departure: { time: seconds('2026-06-01 8:25') } }], {
            timestamp: seconds('2026-06-01 8:27')
        }),
        vehicle({ position: gps(8500), timestamp: seconds('2026-06-01 8:27') })
    ],
    expected: { B: 'scheduled 8:05', G: 'scheduled 8:30' }
});

test('stop_sequence is a label, not an index', async t => {
    const feed = tinyFeed(LONG_LINE);
    feed.stop_times.forEach(row => (row.stop_sequence *= 10));
    const api = await withLive(t, { now: '8:12', feed, entities: [update([late(30, 300)])] });
    assert.equal(await api.at('C'), 'running 8:15 1');
});

test('a late bus whose data goes stale stays listed until its last forecast has passed', async t => {
    const entities = [update([late(3, 600)])];
    const api = await withLive(t, { now: '8:12', entities });
    assert.equal((await api.approach('C')).buses[0].approach.minutesToArrival, 8);
    entities.length = 0;
    api.clock.ms = msAt('8:16');
    const [{ status, approach, staleTime }] = (await api.approach('C')).buses;
    assert.deepEqual([status, approach, staleTime], ['scheduled', null, iso('8:20')]);
    api.clock.ms = msAt('8:21');
    assert.equal(await api.at('C'), '');
});

test('timetables and rides carry live data, and a late bus can still be caught', async t => {
    const api = await withLive(t, { now: '8:12', entities: [update([late(3, 300)])] });
    assert.equal((await api.timetable('C')).departures[0].realtimeTime, iso('8:15'));
    const [ride] = (await api.between('C', 'E', { time: iso('8:12') })).rides;
    assert.deepEqual([ride.departAt, ride.approach.stopsAway], [iso('8:10'), 1]);
    assert.equal(await api.bestRoute('C', 'E', '8:12'), 'C 8:15 R1 8:25 E');
});

test('routes flag a transfer that a delay makes tight, and drop one that it breaks', async t => {
    const trips = ['R1: A 8:00, B 8:10', 'R2: B 8:18, C 8:30', 'R2: B 8:48, C 9:00'];
    const routeWith = async delay =>
        (await (await withLive(t, { now: '7:58', trips, entities: [update([late(1, delay)])] })).plan('A', 'C', '7:58'))
            .routes[0];
    assert.deepEqual(
        [(await routeWith(0)).legs[1].tightTransfer, (await routeWith(240)).legs[1].tightTransfer],
        [false, true]
    );
    assert.equal(describeRoute(await routeWith(360)), 'A 8:06 R1 8:16 B / B 8:48 R2 9:00 C');
});

test("routes leave out a cancelled bus, also that of an operator in mid-journey, but not tomorrow's", async t => {
    const cancelled = [update([], { trip: { tripId: 't1', startDate: '20260602', scheduleRelationship: 'CANCELED' } })];
    const middle = {
        tables: tinyFeed(['R2: B 8:20, C 8:30', 'R2: B 8:40, C 8:50']),
        live: nowMs => encodeMessage(cancelled, nowMs)
    };
    const api = await startBackend(t, [
        tinyFeed(['R1: A 8:00, B 8:10', 'R3: C 8:35, D 8:45', 'R3: C 8:55, D 9:05']),
        middle
    ]);
    assert.match(await api.bestRoute('A', 'D', '7:00'), /9:05 D$/);
    assert.match(await api.bestRoute('A', 'D', '2026-06-03 3:00'), /8:45 D$/);
});
