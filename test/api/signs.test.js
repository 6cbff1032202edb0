import assert from 'node:assert/strict';
import { test } from 'node:test';

import { noteOf } from '../../functions/network/Notes.js';
import { linkFeeds } from '../support/LinkedFeeds.js';
import { startBackend } from '../support/TestBackend.js';
import { tinyFeed } from '../support/TinyFeed.js';

const LOOP = 'R1: A 8:00, B 8:05, D 8:10, C 8:15, A 8:20';
const STRAIGHT = 'R1: A 8:00, B 8:05, C 8:10, D 8:15';

/** What a trip shows at each call but its last, given its trip_headsign and its calls' stop_headsigns. */
async function shown(trip, tripSign, callSigns = []) {
    const feed = tinyFeed([trip], { at: { A: [3000, 20_000], North: [3000, 20_400] } });
    feed.trips[0].trip_headsign = tripSign;
    feed.stop_times.forEach((row, at) => (row.stop_headsign = callSigns[at]));
    const network = await linkFeeds([feed]);
    const wordsAt = call => [
        network.text(network.callHeadsign[call]),
        network.callVia[call] && `via ${network.text(network.callVia[call])}`,
        noteOf(network, { trip: 0, boardCall: call })
    ];
    return network
        .callsOf(0)
        .slice(0, -1)
        .map(call => wordsAt(call).filter(Boolean).join(' '));
}

test('a timetable gives the destination, the via and the note apart', async t => {
    const feed = tinyFeed([STRAIGHT]);
    Object.assign(feed.trips[0], { trip_headsign: '62 急行 車庫行き（公園前経由）', jp_trip_desc: '学休日運休' });
    const [{ headsign, via, note }] = (await (await startBackend(t, [feed])).timetable('A')).departures;
    assert.deepEqual({ headsign, via, note }, { headsign: '車庫', via: '公園前', note: '急行・学休日運休' });
});

test("a late bus that its feed lists as a line of its own is in its line's timetable, with a note", async t => {
    const api = await startBackend(t, [tinyFeed(['港31: A 22:00, B 22:10', '港31深夜: A 23:30, B 23:40'])]);
    assert.equal((await api.detail('A')).lines.length, 1);
    assert.deepEqual(
        (await api.timetable('A')).departures.map(bus => bus.note),
        [null, '深夜']
    );
});

test('a loop signed with its own first stop, with nothing or with each next stop goes by its far end, then by its last stop', async () => {
    for (const signs of [['A行き'], [''], ['', 'BDCA']]) {
        assert.deepEqual(await shown(LOOP, ...signs), ['D 方面', 'D 方面', 'A', 'A']);
    }
    assert.deepEqual((await shown(LOOP, '右回り')).slice(1, 3), ['D 方面 右回り', 'A 右回り']);
});

test('a bus that goes round twice is signed lap by lap, never with the stop that it is leaving', async () => {
    const twice = 'R1: A 8:00, D 8:10, A_2 8:20, A 8:21, D 8:30, A_2 8:40';
    for (const signs of [['A'], ['', 'DAADA']]) {
        assert.deepEqual(await shown(twice, ...signs), ['D 方面', 'A', 'D 方面', 'D 方面', 'A']);
    }
});

test('a loop that ends across the station from where it starts is signed as a loop', async () => {
    assert.deepEqual(await shown('R1: A 8:00, D 8:10, North 8:20', 'North'), ['D 方面', 'North']);
    assert.deepEqual(await shown('R1: A 8:00, North 8:02', 'North'), ['North']);
});

test('a sign that the operator changes for the way back is left alone', async () => {
    assert.deepEqual(await shown(LOOP, '', 'BAAA'), ['B', 'A', 'A', 'A']);
});

test('a place that the bus has left behind is neither its destination nor its via', async () => {
    assert.deepEqual(await shown(LOOP, 'D（循環）'), ['D 循環', 'D 循環', 'A 循環', 'A 循環']);
    assert.deepEqual(await shown(STRAIGHT, 'B・団地'), ['B・団地', '団地', '団地']);
    assert.deepEqual(await shown(STRAIGHT, 'D（B・国道経由）'), ['D via B・国道', 'D via B・国道', 'D via 国道']);
});

test('a sign that is only a via adds to the other sign, and a whole one replaces it', async () => {
    assert.deepEqual(await shown(STRAIGHT, '国道経由', ['団地', '団地']), [
        '団地 via 国道',
        '団地 via 国道',
        'D via 国道'
    ]);
    assert.deepEqual(await shown(STRAIGHT, '団地（国道経由）', ['急行', '港']), [
        '団地 via 国道 急行',
        '港',
        '団地 via 国道'
    ]);
});

test("a stop_desc labels a pole, unless all the stop's poles have the same one or it has a platform", async () => {
    const feed = tinyFeed(['R1: A_1 8:00, B_1 8:05, C 8:10', 'R1: C 9:00, B_2 9:05, A_2 9:10']);
    ['A北', 'A南', '病院前', '病院前', '交番前'].forEach((text, at) => (feed.stops[at].stop_desc = text));
    feed.stops[4].platform_code = '1.0';
    const network = await linkFeeds([feed]);
    assert.deepEqual(
        [...network.callPole.keys()].map(call => network.poleLabelOfCall(call)),
        ['A北', null, '1番のりば', '1番のりば', null, 'A南']
    );
});

test("要予約 in a trip's name or on its sign marks the bus as one to book", async t => {
    const feed = tinyFeed(['R1: A 7:00, B 7:10', 'R1: A 8:00, B 8:10', 'R1: A 9:00, B 9:10']);
    feed.trips[0].trip_short_name = '（みなと号）（要予約）';
    feed.trips[1].trip_headsign = '（要予約・直行）B';
    const { departures } = await (await startBackend(t, [feed])).timetable('A');
    assert.deepEqual(
        departures.map(bus => [bus.needsBooking, bus.note]),
        [
            [true, null],
            [true, '直行'],
            [false, null]
        ]
    );
});

test('the number on a sign is kept as a note where the line has none of its own', async () => {
    const feed = tinyFeed([STRAIGHT]);
    Object.assign(feed.routes[0], { route_short_name: '', route_long_name: '海岸線' });
    feed.trips[0].trip_headsign = '51　急行・港';
    assert.equal(noteOf(await linkFeeds([feed]), { trip: 0, boardCall: 0 }), '行先番号 51・急行');
});
