import assert from 'node:assert/strict';
import { test } from 'node:test';

import { positionAt } from '../../dev/demo/TownMap.js';
import { ALONG, gps, late, liveCase, seconds, STOPS, update, vehicle, withLive } from '../support/LiveLine.js';
import { tinyFeed } from '../support/TinyFeed.js';

const everyRow = timeOf =>
    STOPS.map((_, at) => ({ stopSequence: at + 1, departure: { time: timeOf(seconds('8:00') + at * 300, at) } }));

const IMPOSSIBLE = {
    '9 hours late': time => time + 9 * 3600,
    '9 hours early': time => time - 9 * 3600,
    '11 hours early': time => time - 11 * 3600,
    'in milliseconds': time => time * 1000,
    'running backwards': (_, at) => seconds('8:40') - at * 300,
    'all the same': () => seconds('8:20')
};

for (const [fault, timeOf] of Object.entries(IMPOSSIBLE)) {
    test(`times that are ${fault} give way to the timetable`, async t => {
        const api = await withLive(t, {
            now: '8:02',
            entities: [update(everyRow(timeOf), { vehicle: { id: 'bus' } })]
        });
        assert.equal(await api.at('C'), 'scheduled 8:10');
        assert.equal(await api.bestRoute('C', 'I', '8:02'), 'C 8:10 R1 8:40 I');
    });
}

for (const last of ['0:00', '8:02', '8:25', '11:30']) {
    test(`a last row of ${last} costs only itself`, async t => {
        const rows = everyRow((time, at) => (at === 8 ? seconds(last) : time + 120));
        const api = await withLive(t, { now: '8:03', entities: [update(rows)] });
        assert.equal(await api.at('C'), 'running 8:12 2');
        assert.equal(await api.bestRoute('H', 'I', '8:03'), 'H 8:37 R1 8:42 I');
    });
}

liveCase('a timestamp in milliseconds sends no bus away', {
    now: '8:02',
    entities: [update([late(2, 60)], { timestamp: seconds('8:02') * 1000 })],
    expected: { C: 'scheduled 8:10' }
});

test('a ride takes time where a long delay ends at NO_DATA or is made up between two rows', async t => {
    const noData = { stopSequence: 5, scheduleRelationship: 'NO_DATA' };
    const api = await withLive(t, { now: '8:21', entities: [update([late(2, 1200), noData])] });
    assert.equal(await api.bestRoute('D', 'F', '8:21'), 'D 8:35 R1 8:45 F');
    assert.equal(await api.at('E'), 'scheduled 8:20');
    api.later('8:22', [update([late(3, 900), late(8, 0)])]);
    assert.equal(await api.bestRoute('G', 'H', '8:22'), 'G 8:33 R1 8:35 H');
});

const withLayover = () => {
    const feed = tinyFeed(['R1: A 8:00, B 8:10, C 8:25, D 8:30'], { at: ALONG });
    feed.stop_times[1].departure_time = '8:20';
    return feed;
};
const arrives = (stopId, time) => ({ stopId, arrival: { time: seconds(time) } });

liveCase('a layover takes up a late arrival', {
    now: '8:12',
    feed: withLayover(),
    entities: [update([arrives('B', '8:18'), arrives('C', '8:23')])],
    expected: { B: 'running 8:20 1', C: 'running 8:23 2' }
});
liveCase('and as much as it can of a longer delay', {
    now: '8:12',
    feed: withLayover(),
    entities: [update([arrives('B', '8:24')])],
    expected: { B: 'running 8:24 1', C: 'running 8:29 2' }
});

test('a delay carries into the next trips of a block, and the rider stays aboard', async t => {
    const trips = ['R1 block=b: A 8:00, B 8:10, C 8:20', 'R2 block=b: C 8:21, E 8:30', 'R3 block=b: E 8:32, F 8:40'];
    const api = await withLive(t, { now: '8:08', trips, entities: [update([late(2, 360)])] });
    assert.equal(await api.bestRoute('B', 'E', '8:08'), 'B 8:16 R1 8:26 C / stay C 8:26 R2 8:35 E');
    assert.deepEqual([await api.at('C'), await api.at('E')], ['waiting 8:26', 'waiting 8:35']);
    const onTime = update([late(1, 0)], { trip: { tripId: 't2' }, vehicle: { id: 'bus' } });
    api.later('8:23', [update([late(3, 360)]), onTime]);
    assert.equal(await api.at('C'), 'waiting 8:26');
});

/** The road runs 300 m past B, turns, and comes back to it before going on to C. */
function turningRoad() {
    const points = [
        [0, 0],
        [2300, 0],
        [2300, 60],
        [2000, 60],
        [2000, 200],
        [4000, 0]
    ];
    const shapes = points.map((point, at) => ({
        shape_id: 's',
        shape_pt_lat: positionAt(...point).lat,
        shape_pt_lon: positionAt(...point).lon,
        shape_pt_sequence: at
    }));
    return tinyFeed(['R1 shape=s: A 8:00, B 8:06, C 8:12'], { at: { ...ALONG, B: [2000, 60] }, shapes });
}

liveCase('the shape keeps a bus that has run past its stop to turn back', {
    now: '8:06',
    feed: turningRoad(),
    entities: [vehicle({ position: gps(2200) })],
    expected: { B: 'running 8:07 1' }
});
liveCase('without a shape, its forecast does', {
    now: '8:02',
    entities: [update([late(2, 0)]), vehicle({ position: gps(2200) })],
    expected: { B: 'running 8:05 1' }
});
liveCase('a bus that drives along its route to the stand has passed no stop', {
    now: '7:57',
    entities: [vehicle({ position: gps(2500) })],
    expected: { A: 'waiting 8:00', B: 'waiting 8:05' }
});
liveCase('a bus seen far behind its forecast takes its time from where it is', {
    now: '8:30',
    entities: [update([late(2, 0)]), vehicle({ position: gps(3000) })],
    expected: { C: 'running 8:32 1', G: 'running 8:52 5' }
});
liveCase('a vehicle that still reports takes over from a forecast that has stopped', {
    now: '8:14',
    entities: [
        update([late(2, 0)], { timestamp: seconds('8:01') }),
        vehicle({ currentStopSequence: 3, currentStatus: 'STOPPED_AT' })
    ],
    expected: { D: 'running 8:19 1' }
});

test('an update that only repeats the timetable is not live until a vehicle shows that it is', async t => {
    const rows = everyRow(time => time);
    const api = await withLive(t, { now: '6:00', entities: [update(rows)] });
    assert.equal(await api.at('C'), 'scheduled 8:10');
    api.later('8:02');
    assert.equal(await api.at('C'), 'scheduled 8:10');
    api.later('8:03', [update(rows), vehicle({ position: gps(1200) })]);
    assert.equal(await api.at('C'), 'running 8:10 2');
});

liveCase('a bus that is seen short of a stop does not leave it in the past', {
    now: '8:11:20',
    entities: [update([late(1, 0)]), vehicle({ currentStopSequence: 3, currentStatus: 'IN_TRANSIT_TO' })],
    expected: { C: 'running 8:11 1', D: 'running 8:15 2' }
});

liveCase('times that stand still over many short hops give way to the timetable', {
    now: '7:59',
    trips: ['R1: A 8:00, B 8:02, C 8:04, D 8:06, E 8:08, F 8:10, G 8:12, H 8:14, I 8:16'],
    entities: [update(everyRow(() => seconds('8:00')))],
    expected: { H: 'scheduled 8:14' }
});

liveCase('a few rows that happen to be possible among impossible ones are not believed', {
    now: '7:59',
    entities: [update(everyRow((time, at) => (at < 2 ? time - 600 : time - 11 * 3600)))],
    expected: { B: 'scheduled 8:05', H: 'scheduled 8:35' }
});
