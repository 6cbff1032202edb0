import assert from 'node:assert/strict';
import { test } from 'node:test';

import { describeRoute, hhmm, iso, startBackend } from '../support/TestBackend.js';
import { tinyFeed } from '../support/TinyFeed.js';

const BLANK_ROW = {
    from_stop_id: 'B',
    to_stop_id: 'B',
    from_route_id: '',
    to_route_id: '',
    from_trip_id: '',
    to_trip_id: '',
    min_transfer_time: ''
};
const needs = (seconds, more) => ({ ...BLANK_ROW, transfer_type: 2, min_transfer_time: seconds, ...more });
const ofType = (type, more) => ({ ...BLANK_ROW, transfer_type: type, ...more });

/** Changes of 2, 4 and 10 minutes at B, from trip t1 onto t2, t3 and t4. */
const CHANGES = ['R1: A 8:00, B 8:10', 'R2: B 8:12, C 8:22', 'R2: B 8:14, C 8:24', 'R2: B 8:20, C 8:30'];

/** The route from A to C must be the same when searched by departure and by arrival. */
function transferCase(name, transfers, expected, trips = CHANGES, tables = {}) {
    test(name, async t => {
        const api = await startBackend(t, [tinyFeed(trips, { transfers, ...tables })]);
        for (const when of [['7:50'], ['12:00', { mode: 'arrival' }]]) {
            assert.match((await api.bestRoute('A', 'C', ...when)) ?? 'none', expected);
        }
    });
}

transferCase('a feed that asks for 5 minutes gets them', [needs(300)], /B 8:20 R2/);
transferCase('its seconds round up', [needs(241)], /B 8:20 R2/);
transferCase('it cannot shorten the 3 minutes', [needs(60)], /B 8:14 R2/);
transferCase('nor can a timed transfer', [ofType(1)], /B 8:14 R2/);
transferCase('it can forbid a change', [ofType(3)], /none/);
transferCase('or forbid it onto one trip only', [ofType(3, { to_trip_id: 't3' })], /B 8:20 R2/);
transferCase('a rule for another route does not count', [ofType(3, { from_route_id: 'R2' })], /B 8:14 R2/);
transferCase(
    'a rule for two routes overrules the one for the stop',
    [ofType(3), needs(300, { from_route_id: 'R1', to_route_id: 'R2' })],
    /B 8:20 R2/
);
transferCase(
    'and one for a trip overrules that',
    [needs(300, { from_route_id: 'R1', to_route_id: 'R2' }), ofType(0, { from_trip_id: 't1' })],
    /B 8:14 R2/
);
transferCase(
    'unreadable rows and unknown ids are left out',
    [needs('soon'), ofType(9), ofType(3, { to_trip_id: 'gone' })],
    /B 8:14 R2/
);
transferCase(
    'a rule between two poles holds one way only',
    [ofType(3, { from_stop_id: 'X' }), needs(360, { to_stop_id: 'X' })],
    /X 8:20 R2/,
    CHANGES.map(trip => trip.replace(': B', ': X')),
    { at: { B: [0, 0], X: [100, 0] } }
);

transferCase(
    'a slower bus is taken where the change from the quicker one is forbidden',
    [ofType(3, { from_trip_id: 't1' })],
    /^A 7:55 R3/,
    [...CHANGES, 'R3: A 7:55, B 8:11']
);
transferCase(
    'a rider lets a bus go if only the next one may be changed from',
    [ofType(3, { from_stop_id: 'D', to_stop_id: 'D', from_trip_id: 't2' })],
    /B 8:25 R2/,
    ['R1: A 8:00, B 8:10', 'R2: B 8:15, D 8:20', 'R2: B 8:25, D 8:30', 'R3: D 8:40, C 8:50']
);

const LINKED = { from_stop_id: '', to_stop_id: '', from_trip_id: 't1', to_trip_id: 't2' };
transferCase('a rider stays aboard for a linked trip', [ofType(4, LINKED)], /stay B 8:12 R2/);
transferCase(
    "and must change where the feed parts a block's trips",
    [ofType(5, LINKED)],
    /B \/ B 8:14 R2/,
    CHANGES.map((trip, at) => (at < 2 ? trip.replace(':', ' block=b:') : trip))
);

test("a trip linked to an earlier one goes on as the next day's", async t => {
    const api = await startBackend(t, [
        tinyFeed(['R1: A 23:40, B 23:59', 'R2: B 0:00, C 0:20'], { transfers: [ofType(4, LINKED)] })
    ]);
    assert.equal(await api.bestRoute('A', 'C', '23:00'), 'A 23:40 R1 23:59 B / stay B 0:00 R2 0:20 C');
});

test("a station's rule holds for its poles", async t => {
    const feed = tinyFeed(CHANGES, { transfers: [needs(300, { from_stop_id: 'S', to_stop_id: 'S' })] });
    const pole = feed.stops.find(stop => stop.stop_id === 'B');
    const stops = feed.stops.map(stop => ({ ...stop, location_type: 0, parent_station: stop === pole ? 'S' : '' }));
    const station = { ...pole, stop_id: 'S', location_type: 1, parent_station: '' };
    const api = await startBackend(t, [{ ...feed, stops: [...stops, station] }]);
    assert.match(await api.bestRoute('A', 'C', '7:50'), /B 8:20 R2/);
});

test('a rider can ask for more time, and such a change is not called tight', async t => {
    const api = await startBackend(t, [tinyFeed(CHANGES)]);
    const [route] = (await api.plan('A', 'C', '7:50', { preferences: { transferMinutes: 10 } })).routes;
    const { transferMinutes, spareMinutes, tightTransfer } = route.legs[1];
    assert.match(describeRoute(route), /B 8:20 R2/);
    assert.deepEqual([transferMinutes, spareMinutes, tightTransfer], [3, 7, false]);
});

test('a rider who steps off a bus needs the transfer time for the next', async t => {
    const api = await startBackend(t, [tinyFeed(CHANGES)]);
    assert.equal(await api.bestRoute('B', 'C', '8:10'), 'B 8:12 R2 8:22 C');
    assert.equal(await api.bestRoute('B', 'C', '8:10', { afterBus: true }), 'B 8:14 R2 8:24 C');
});

test('a tight transfer says what missing it costs', async t => {
    const afterMissing = async (...others) => {
        const api = await startBackend(t, [
            tinyFeed(['R1: A 10:30, B 10:37', 'R2 service=tuesday: B 10:40, C 12:13', ...others])
        ]);
        const { tightTransfer, ifMissed } = (await api.plan('A', 'C', '10:00')).routes[0].legs[1];
        assert(tightTransfer);
        return ifMissed;
    };
    assert.equal(await afterMissing(), null);
    assert.deepEqual(await afterMissing('R2: B 13:20, C 14:53'), { departAt: iso('13:20'), arriveAt: iso('14:53') });
    const byAnotherWay = await afterMissing('R2: B 13:20, C 14:53', 'R3: B 11:00, D 12:00', 'R4: D 12:30, C 13:00');
    assert.equal(hhmm(byAnotherWay.arriveAt), '13:00');
});

test('two minutes in hand are tight only where a miss costs over half an hour', async t => {
    const isTight = async next => {
        const api = await startBackend(t, [tinyFeed(['R1: A 8:00, B 8:10', 'R2: B 8:15, C 8:25', next])]);
        return (await api.plan('A', 'C', '7:50')).routes[0].legs[1].tightTransfer;
    };
    assert.deepEqual([await isTight('R2: B 8:45, C 8:55'), await isTight('R2: B 8:46, C 8:56')], [false, true]);
});
