import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { calendarRow, gtfsTime, toCsv, zipFeed } from '../../dev/GtfsZip.js';
import { metersApart } from '../../functions/common/Geo.js';
import { range } from '../../functions/common/Lists.js';
import { DisjointSets } from '../../functions/containers/DisjointSets.js';
import { MEGABYTE } from '../../functions/download/Sizes.js';
import { compileFeed } from '../../functions/nightly/feeds/CompileFeed.js';
import { FEED_LIMITS } from '../../functions/nightly/feeds/FeedLimits.js';
import { polesWithWalks } from '../../functions/nightly/poles/Crowding.js';
import { groupStops, numberStops } from '../../functions/nightly/poles/GroupStops.js';
import { checkRoom } from '../../functions/nightly/refresh/NetworkRoom.js';
import { SEED } from '../support/Fuzzing.js';
import { fareTables, tinyFeed } from '../support/TinyFeed.js';

const compile = (tables, limits) => compileFeed(zipFeed(tables), { id: 'f', name: 'f' }, { ...FEED_LIMITS, ...limits });
const assertRefused = (tables, message, limits) =>
    assert.rejects(compile(tables, limits), { name: 'FeedError', message });

const ONE_TRIP = ['R1: A 8:00, B 8:10'];

/** A feed with at least two of everything that is counted. */
function twoOfEverything() {
    const feed = tinyFeed(
        [
            'R1 block=b shape=s: A_1 8:00, B 8:10',
            'R1 block=b service=weekday: B 8:11, A_2 8:20',
            'R2 block=b: A_2 8:21, B 8:30'
        ],
        {
            at: { A_1: [0, 0], A_2: [1, 0] },
            ...fareTables('100', '200'),
            shapes: [1, 2].map(at => ({ shape_id: 's', shape_pt_lat: 35, shape_pt_lon: 138, shape_pt_sequence: at })),
            frequencies: [{ trip_id: 't3', start_time: '8:21', end_time: '9:00', headway_secs: 1800 }]
        }
    );
    feed.fare_rules.forEach(rule => (rule.contains_id = 'B'));
    feed.stop_times.forEach((row, at) => (row.stop_headsign = `行先${at}`));
    feed.calendar_dates = ['20260803', '20260804'].map(date => ({ service_id: 'daily', date, exception_type: 2 }));
    return feed;
}

for (const name of Object.keys(FEED_LIMITS).filter(each => each !== 'fileLines')) {
    test(`the limit on ${name} is kept`, () =>
        assertRefused(twoOfEverything(), /over the limit of 1 |unpacks to more than/, { [name]: 1 }));
}

test('a small zip of endlessly repeated rows is refused before it is parsed', async () => {
    const feed = tinyFeed(ONE_TRIP);
    await assertRefused({ ...feed, stops: `"${'\n'.repeat(60_000)}` }, /^stops\.txt: over the limit of 50,000 lines$/);
    const repeated = `${toCsv(feed.stop_times)}${'\nt1,8:10,8:10,B,2,0,0'.repeat(5000)}`;
    await assertRefused({ ...feed, stop_times: repeated }, /^stop_times\.txt:1002: .* 1,000 stop times in one trip$/);
});

test('a name of 20,000 spaces and a note of 900,000 characters are refused, and a long note is cut', async () => {
    const withValue = (table, fields) => {
        const feed = tinyFeed(ONE_TRIP);
        Object.assign(feed[table][0], fields);
        return feed;
    };
    await assertRefused(
        withValue('stops', { stop_name: `A${' '.repeat(20_000)}B` }),
        /^stops\.txt:2: .* characters in stop_name$/
    );
    await assertRefused(withValue('trips', { jp_trip_desc: 'x'.repeat(900_000) }), /characters in jp_trip_desc$/);
    const { parts } = await compile(
        withValue('trips', { jp_trip_desc: '注'.repeat(2000), unread_column: 'x'.repeat(5000) })
    );
    assert(parts.schedule.texts.includes(`${'注'.repeat(199)}…`));
});

test('1.1 million trips from frequencies.txt are refused', () => {
    const frequencies = range(0, 115).map(() => ({
        trip_id: 't1',
        start_time: '0:00',
        end_time: '160:00',
        headway_secs: 60
    }));
    return assertRefused(tinyFeed(ONE_TRIP, { frequencies }), /^frequencies\.txt:28: over the limit of 250,000 trips/);
});

test('8,000 poles at one point are refused', () => {
    const trips = range(0, 80).map(
        trip =>
            `R1: ${range(0, 100)
                .map(at => `P${trip}x${at} 8:00`)
                .join(', ')}`
    );
    return assertRefused(tinyFeed(trips), /500 poles in one square kilometre$/);
});

test('the trips of one huge block each go on as only a few others', async () => {
    const trips = range(0, 2000).map(trip => `R1 block=b: ${trip % 2 ? 'A 8:00, B 8:05' : 'B 8:06, A 8:10'}`);
    const { throughRuns } = (await compile(tinyFeed(trips))).parts.schedule;
    assert.equal(throughRuns.length, 1000 * 16);
});

test("a stop's buses are counted by the day, so several revisions in one feed do not add up", async () => {
    const trips = ['spring', 'autumn'].flatMap(service =>
        range(0, 3).map(at => `R1 service=${service}: A ${gtfsTime(480 + at)}, B 9:00`)
    );
    const calendar = [
        calendarRow('spring', '1111111', '20260401', '20260930'),
        calendarRow('autumn', '1111111', '20261001', '20270331')
    ];
    await assert.doesNotReject(compile(tinyFeed(trips, { calendar }), { busesAtStop: 3 }));
    await assertRefused(tinyFeed(trips, { calendar }), /buses a day/, { busesAtStop: 2 });
});

test('where feeds overcrowd an area together, walks stay bounded and the smallest feeds keep theirs', () => {
    const polesOf = (edition, count) => range(0, count).map(() => ({ edition, lat: 35, lon: 138 }));
    const local = polesOf('local', 30);
    const kept = polesWithWalks([...range(0, 40).flatMap(edition => polesOf(edition, 500)), ...local]);
    assert.equal(kept.size, 1024);
    assert(local.every(pole => kept.has(pole)));
});

test('the grid finds the same Stops as measuring every pair of namesakes', () => {
    const offset = fc.integer({ min: 0, max: 1500 }).map(steps => steps / 100_000);
    fc.assert(
        fc.property(
            fc.constantFrom(24.3, 35, 45.5),
            fc.array(fc.tuple(offset, offset), { maxLength: 25, size: 'max' }),
            (lat, offsets) => {
                const rows = offsets.map(([north, east], stationId) => ({
                    name: 'A',
                    lat: lat + north,
                    lon: 140 + east,
                    stationId
                }));
                const sets = new DisjointSets(rows.length);
                rows.forEach((row, a) => rows.forEach((other, b) => metersApart(row, other) <= 300 && sets.join(a, b)));
                const stopOf = numberStops(groupStops(rows));
                const firstOfStop = row => rows.findIndex(other => stopOf.get(other) === stopOf.get(row));
                assert.deepEqual(
                    rows.map(firstOfStop),
                    rows.map((_, at) => sets.find(at))
                );
            }
        ),
        { seed: SEED, numRuns: 300 }
    );
});

test('however many feeds swell, the network keeps to its size and a small feed can still grow', () => {
    const editionsOf = megabytes => [{ firstDay: 0, lastDay: 9, linkedBytes: megabytes * MEGABYTE }];
    const states = new Map(range(0, 20).map(id => [id, { editions: editionsOf(1) }]));
    function grow(id, megabytes) {
        checkRoom({ id }, editionsOf(megabytes), { states, limits: { networkBytes: 400 * MEGABYTE }, today: 0 });
        states.set(id, { editions: editionsOf(megabytes) });
    }
    range(0, 4).forEach(id => grow(id, 70));
    assert.throws(() => grow(4, 70), /it needs 70 MB, over half of the room/);
    grow(5, 8);
    grow(0, 70);
});
