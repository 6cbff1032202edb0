import assert from 'node:assert/strict';
import { test } from 'node:test';

import { hhmm, startBackend } from '../support/TestBackend.js';
import { fareTables, tinyFeed } from '../support/TinyFeed.js';

async function faresOn(t, feed) {
    const api = await startBackend(t, [feed]);
    return async (from, to) =>
        (await api.between(from, to)).rides.map(ride =>
            ride.lowestFareYen === ride.fareYen ? ride.fareYen : [ride.lowestFareYen, ride.fareYen]
        );
}

const TWO_LINES = ['R1: A 8:00, B 8:10, C 8:20', 'R2: A 9:00, B 9:10, C 9:20'];

test('the most specific rule wins, and no rule means unknown', async t => {
    const fares = await faresOn(t, tinyFeed(TWO_LINES, fareTables('R1 A>B 150', 'A>B 200', 'R1 300')));
    assert.deepEqual(await fares('A', 'B'), [150, 200]);
    assert.deepEqual(await fares('A', 'C'), [300, null]);
});

test('a pair has a direction, and 0 yen is a fare', async t => {
    const fares = await faresOn(t, tinyFeed(['R1: A 8:00, B 8:10', 'R1: B 9:00, A 9:10'], fareTables('A>B 0')));
    assert.deepEqual([await fares('A', 'B'), await fares('B', 'A')], [[0], [null]]);
});

test('a rule with only an origin or only a destination holds for all rides from or to it', async t => {
    const fares = await faresOn(t, tinyFeed(TWO_LINES.slice(0, 1), fareTables('A> 100', '>C 250')));
    assert.deepEqual([await fares('A', 'B'), await fares('B', 'C')], [[100], [250]]);
});

test("two agencies' flat fares in one feed stay their own", async t => {
    const feed = tinyFeed(TWO_LINES, {
        agency: [
            { agency_id: 'a', agency_name: '東バス' },
            { agency_id: 'b', agency_name: '西バス' }
        ],
        fare_attributes: [
            { fare_id: 1, price: 100, agency_id: 'a' },
            { fare_id: 2, price: 220, agency_id: 'b' }
        ]
    });
    feed.routes[1].agency_id = 'b';
    assert.deepEqual(await (await faresOn(t, feed))('A', 'C'), [100, 220]);
});

test('a price left over beside a table of pairs is no flat fare', async t => {
    const tables = fareTables('R1 A>B 150');
    tables.fare_attributes.push({ fare_id: 'unused', price: 1040, currency_type: 'JPY' });
    assert.deepEqual(await (await faresOn(t, tinyFeed(TWO_LINES, tables)))('A', 'C'), [null, null]);
});

test('a pair with several prices gives their range', async t => {
    const fares = await faresOn(t, tinyFeed(TWO_LINES.slice(0, 1), fareTables('R1 A>B 190', 'R1 A>B 150')));
    assert.deepEqual(await fares('A', 'B'), [[150, 190]]);
});

test('on a loop the ride is the shortest, and takes the lower of two prices', async t => {
    const api = await startBackend(t, [
        tinyFeed(['R1: A 8:00, B 8:05, C 8:10, B 8:15, D 8:20'], fareTables('R1 B>D 300', 'R1 B>D 160'))
    ]);
    assert.deepEqual(
        (await api.between('B', 'D')).rides.map(ride => [hhmm(ride.departAt), ride.fareYen]),
        [['8:15', 160]]
    );
});

test("a route's fare is the sum of its legs, or unknown if one is", async t => {
    const api = await startBackend(t, [
        tinyFeed(['R1: A 8:00, B 8:10', 'R2: B 8:20, C 8:30', 'R3: C 8:40, D 8:50'], fareTables('R1 200', 'R2 170'))
    ]);
    const totalTo = async stop => (await api.plan('A', stop, '7:00')).routes[0].totalFareYen;
    assert.deepEqual([await totalTo('C'), await totalTo('D')], [370, null]);
});

const BOTH_POLES = ['R1: A_1 8:00, B_1 8:10', 'R2: A_2 9:00, B_2 9:10'];

test("a route's price at a stop's other poles holds, even at a pole without buses, but never another route's", async t => {
    const feed = tinyFeed(BOTH_POLES, fareTables('R1 A_3>B_2 170'));
    feed.stops.push({ ...feed.stops[0], stop_id: 'A_3', zone_id: 'A_3' });
    assert.deepEqual(await (await faresOn(t, feed))('A', 'B'), [170, null]);
});

test("a pole's own price comes first, and other poles that disagree give a range", async t => {
    const feed = tinyFeed(
        BOTH_POLES,
        fareTables('R1 A_1>B_1 170', 'R1 A_2>B_1 300', 'R2 A_1>B_1 200', 'R2 A_1>B_2 220')
    );
    assert.deepEqual(await (await faresOn(t, feed))('A', 'B'), [170, [200, 220]]);
});

/** Fare tables from rules as `fareTables` takes them, each followed by the zones that a ride must pass. */
function passing(...rules) {
    const tables = fareTables(...rules.map(([rule]) => rule));
    const rowsOf = (row, at) => [...(rules[at][1] ?? [''])].map(zone => ({ ...row, contains_id: zone }));
    return { ...tables, fare_rules: tables.fare_rules.flatMap(rowsOf) };
}

test('a fare with contains_id is for rides through all of its zones and no others', async t => {
    const rules = passing(['R1 100', 'AB'], ['R1 250', 'ABC'], ['R1 999', 'BCX']);
    const fares = await faresOn(t, tinyFeed(['R1: A 8:00, B 8:10, C 8:20, D 8:30', 'R2: A 9:00, B 9:10'], rules));
    assert.deepEqual(await Promise.all(['AB', 'AC', 'BC', 'AD'].map(pair => fares(...pair))), [
        [100, null],
        [250],
        [null],
        [null]
    ]);
});

test('between two zones, contains_id prices each way of getting there', async t => {
    const trips = [
        'R1: A 8:00, B 8:05, E 8:08, D 8:10',
        'R1: A 9:00, C 9:05, D 9:10',
        'R1: A 10:00, B 10:05, C 10:10, D 10:15',
        'R1: A 11:00, D 11:10'
    ];
    const rules = passing(['A>D 200', 'B'], ['A>D 300', 'C'], ['A>D 400', 'BC'], ['A>D 150']);
    assert.deepEqual(await (await faresOn(t, tinyFeed(trips, rules)))('A', 'D'), [200, 300, 400, 150]);
});

test("on a loop, the route's price for the zones passed beats the feed's price for the pair, but not the route's own", async t => {
    const trips = ['R1: A 8:00, B 8:05, C 8:10, D 8:15', 'R1: A 9:00, D 9:05, C 9:10', 'R2: A 10:00, D 10:05'];
    const rules = passing(['A>D 250'], ['R1 520', 'ABCD'], ['R1 240', 'AD'], ['R1 400', 'ABC'], ['R1 A>C 380']);
    const fares = await faresOn(t, tinyFeed(trips, rules));
    assert.deepEqual(
        [await fares('A', 'D'), await fares('A', 'C')],
        [
            [520, 240, 250],
            [380, 380]
        ]
    );
});
