import assert from 'node:assert/strict';
import { test } from 'node:test';

import { positionAt } from '../../dev/demo/TownMap.js';
import { encodeMessage } from '../../dev/RealtimeMessage.js';
import { DepartedAnswer, RidesAnswer, RunStopsAnswer } from '../../functions/common/schemas/Journeys.js';
import { RouteAnswer } from '../../functions/common/schemas/Routes.js';
import { missed, withTimetable } from '../../includes/journey/Changes.js';
import { guidanceOf } from '../../includes/journey/Guidance.js';
import { itineraryOfRoute, placeOfCall, rideKeysOf } from '../../includes/journey/Itinerary.js';
import { advance, Journey, journeyOf } from '../../includes/journey/Journey.js';
import { createSavedRoutes } from '../../includes/journey/SavedRoutes.js';
import { nextTask } from '../../includes/NextTask.js';
import { bestWayOn, exitsOf, withWayOn } from '../../includes/journey/WayOn.js';
import { hhmm, msAt, startBackend } from '../support/TestBackend.js';
import { fareTables, tinyFeed } from '../support/TinyFeed.js';

const FREE = { token: null };

async function itineraryOn(api, ...question) {
    const { routes, lines } = await api.plan(...question);
    return itineraryOfRoute(routes[0], lines);
}

const findRides = async (api, rides, orRetimed) =>
    (await api.ask(RidesAnswer, '/rides', {}, { ...FREE, body: { rides, withPaths: true, orRetimed } })).rides;

const describeRide = ({ calls }) => calls.map(call => `${call.name} ${hhmm(call.departAt)}`).join(', ');

/** A live feed of buses, each `[tripId, minutes late, the stop_sequence that it is on its way to, other rows]`. */
const liveBuses = buses => nowMs =>
    encodeMessage(
        buses.flatMap(([tripId, late, stopSequence, ...rows]) => {
            const seen = { trip: { tripId }, timestamp: nowMs / 1000 };
            return [
                {
                    tripUpdate: {
                        ...seen,
                        stopTimeUpdate: [{ stopSequence, departure: { delay: late * 60 } }, ...rows]
                    }
                },
                { vehicle: { ...seen, currentStopSequence: stopSequence, currentStatus: 'IN_TRANSIT_TO' } }
            ];
        }),
        nowMs
    );

function memoryStorage() {
    const items = new Map();
    return { getItem: async key => items.get(key), setItem: async (key, text) => items.set(key, text) };
}

test('a free rider gets the calls, fare, road and next bus of a ride, and only three calls past it', async t => {
    const corners = [
        [0, 0],
        [1000, 2],
        [2000, 0],
        [2000, 1000],
        [4000, 1000],
        [4000, 0],
        [14_000, 0]
    ];
    const shapes = corners.map((corner, at) => {
        const { lat, lon } = positionAt(...corner);
        return { shape_id: 's', shape_pt_lat: lat, shape_pt_lon: lon, shape_pt_sequence: at };
    });
    const at = Object.fromEntries([...'ABCDEFGH'].map((stop, index) => [stop, [index * 2000, 0]]));
    const trips = ['R1 shape=s: A 8:00, B 8:05, C 8:10, D 8:15, E 8:20, F 8:25, G 8:30, H 8:35', 'R2: A 8:20, C 8:28'];
    const api = await startBackend(t, [tinyFeed(trips, { at, shapes, ...fareTables('R1 A>C 230') })]);
    const [{ ride, report }] = await findRides(api, rideKeysOf(await itineraryOn(api, 'A', 'C', '7:50')));
    assert.equal(describeRide(ride), 'A 8:00, B 8:05, C 8:10');
    assert.deepEqual(
        ride.calls.map(call => call.path?.length),
        [undefined, 2, 4]
    );
    assert.deepEqual(
        [ride.fareYen, hhmm(ride.next.departAt), hhmm(ride.next.arriveAt), report.forecast],
        [230, '8:20', '8:28', null]
    );
    assert.equal(ride.beyond.map(call => call.name).join(''), 'DEF');
});

test('a night coach is still found after a refresh has given every trip a new id', async t => {
    const tables = tinyFeed(['N: A 23:00, B 26:30, C 30:00']);
    const api = await startBackend(t, [tables], { now: '22:00' });
    const keys = rideKeysOf(await itineraryOn(api, 'A', 'C', '22:30'));
    const [before] = await findRides(api, keys);
    Object.assign(tables, tinyFeed(['N: A 9:00, B 12:30, C 16:00', 'N: A 23:00, B 26:30, C 30:00']));
    api.clock.ms = msAt('2026-06-03 3:00');
    await api.refresh();
    const [after] = await findRides(api, keys);
    assert.notEqual(after.report.bus.tripId, before.report.bus.tripId);
    assert.deepEqual(
        after.ride.calls.map(call => call.arriveAt),
        before.ride.calls.map(call => call.arriveAt)
    );
});

test('a rider picks either visit of a loop, and is offered no stop where nobody can get off', async t => {
    const api = await startBackend(t, [tinyFeed(['L: A 8:00, B 8:05, C 8:10 up, D 8:15, B 8:20'])]);
    const [{ toStopId, stopCount, ...run }] = rideKeysOf(await itineraryOn(api, 'A', 'B', '7:50'));
    const { stops } = await api.ask(RunStopsAnswer, '/rides/stops', run, FREE);
    assert.deepEqual(
        stops.map(stop => stop.name + stop.stopCount),
        ['B1', 'D3', 'B4']
    );
    const found = await findRides(
        api,
        [1, 4].map(count => ({ ...run, toStopId, stopCount: count }))
    );
    assert.deepEqual(
        found.map(({ ride }) => hhmm(ride.calls.at(-1).arriveAt)),
        ['8:05', '8:20']
    );

    assert.deepEqual(
        await findRides(api, [
            { ...run, toStopId: 'gone' },
            { ...run, toStopId, fromStopId: 'gone' }
        ]),
        [null, null]
    );
    assert.equal(
        (await api.send('/rides/stops', { query: { ...run, departAt: '2026-06-02T08:01:00+09:00' } })).status,
        404
    );
    assert.equal((await api.send('/rides', { body: { rides: Array(11).fill({ ...run, toStopId }) } })).status, 400);
});

test('the buses that have left a stop come latest first, however late they run', async t => {
    const starts = ['4:00', '4:30', '8:30', '8:40', '8:50', '9:10'];
    const trips = starts.map(time => `R1: A ${time}, B ${time.replace(/0$/, 4)}, C ${time.replace(/0$/, 9)}`);
    const live = liveBuses([
        ['t2', 269, 2],
        ['t5', 25, 1]
    ]);
    const api = await startBackend(t, [{ tables: tinyFeed([...trips, 'R2: A 8:45, D 9:30']), live }], { now: '9:00' });
    const departed = async (query, field = 'scheduledTime') => {
        const { buses } = await api.ask(
            DepartedAnswer,
            '/departed',
            { stopId: (await api.stop('A')).id, ...query },
            FREE
        );
        return buses.flatMap(bus => (bus[field] ? hhmm(bus[field]) : [])).join(' ');
    };
    assert.equal(await departed(), '4:30 8:45 8:40 8:30');
    assert.equal(await departed({ toStopId: (await api.stop('D')).id }), '8:45');

    api.clock.ms = msAt('9:14');
    assert.match(await departed({}, 'leftAt'), /^9:15/);
});

/** Follows an itinerary at the backend's time, takes the best way on from its trouble, and describes both. */
async function recover(api, itinerary, change = journey => journey) {
    const nowMs = api.clock.ms;
    const followed = async journey =>
        advance(withTimetable(journey, await findRides(api, rideKeysOf(journey.itinerary))), { nowMs });
    const journey = await followed(change(journeyOf(itinerary)));
    const guidance = guidanceOf(journey, nowMs);
    const searches = await Promise.all(
        exitsOf(journey.itinerary, guidance, nowMs).map(async exit => {
            const body = {
                from: placeOfCall(exit.call),
                to: itinerary.to,
                time: exit.time,
                afterBus: guidance.isRiding
            };
            return { exit, ...(await api.ask(RouteAnswer, '/route', {}, { ...FREE, body })) };
        })
    );
    const mended = await followed(
        Journey.parse(withWayOn(journey, 0, bestWayOn(journey.itinerary, guidance, searches)))
    );
    assert.equal(guidanceOf(mended, nowMs).trouble, null);
    return [guidance.trouble.kind, ...mended.itinerary.rides.map(describeRide)];
}

const CONNECTING = ['R1: A 8:00, B 8:05, C 8:10, D 8:15, E 8:20', 'R2: D 8:20, Z 8:30', 'R2: D 9:20, Z 9:30'];

async function brokenBy(t, trips, buses, change) {
    const live = [];
    const api = await startBackend(t, [{ tables: tinyFeed([...CONNECTING, ...trips]), live: liveBuses(live) }]);
    const itinerary = await itineraryOn(api, 'A', 'Z', '7:50');
    live.push(...buses);
    api.clock.ms = msAt('8:16');
    return recover(api, itinerary, change);
}

test('a delay that breaks a transfer leads on from the best stop still ahead', async t => {
    const late = [['t1', 10, 3]];
    assert.deepEqual(await brokenBy(t, ['R3: B 8:25, Z 8:40', 'R4: C 8:25, Z 8:50'], late), [
        'transfer',
        'A 8:00, B 8:05, C 8:10',
        'C 8:25, Z 8:50'
    ]);
    assert.deepEqual((await brokenBy(t, ['R5: E 8:35, Z 8:50'], late)).slice(1), [
        CONNECTING[0].slice(4),
        'E 8:35, Z 8:50'
    ]);
    assert.equal((await brokenBy(t, ['R4: C 8:21, Z 8:50'], late)).at(-1), 'D 9:20, Z 9:30');
});

test('a skipped stop and a missed bus each have their way on', async t => {
    const skipping = [['t1', 8, 3, { stopSequence: 4, scheduleRelationship: 'SKIPPED' }]];
    assert.deepEqual(await brokenBy(t, ['R4: C 9:25, Z 9:50'], skipping), [
        'skipsAlighting',
        'A 8:00, B 8:05, C 8:10',
        'C 9:25, Z 9:50'
    ]);
    assert.deepEqual(await brokenBy(t, ['R6: A 8:30, Z 9:40'], [], missed), ['missed', 'A 8:30, Z 9:40']);
});

/** Saves the route from A to B on a feed of `trips`. Gives how to revise the feed, check the route and describe it. */
async function savedOn(t, ...trips) {
    const tables = tinyFeed(trips);
    const api = await startBackend(t, [tables]);
    const saved = createSavedRoutes({ storage: memoryStorage(), clock: api.clock });
    const route = () => saved.getState().items[0];
    await saved.add(await itineraryOn(api, 'A', 'B', '2026-06-20 7:50'));
    return async (...revised) => {
        Object.assign(tables, tinyFeed(revised));
        api.clock.ms += 86_400_000;
        await api.refresh();
        await saved.check(route().id, await findRides(api, rideKeysOf(route().itinerary), true));
        return [route().revision, ...route().itinerary.rides.map(describeRide)];
    };
}

test('a saved route says when a revision has retimed or dropped its bus', async t => {
    const revisedTo = await savedOn(t, 'R1: A 8:00, B 8:10');
    assert.deepEqual(await revisedTo('R1: A 8:00, C 8:05, B 8:10'), [null, 'A 8:00, C 8:05, B 8:10']);
    assert.deepEqual(await revisedTo('R1: A 7:55, B 8:10', 'R1: A 8:20, B 8:30'), ['changed', 'A 7:55, B 8:10']);
    assert.deepEqual(await revisedTo('R1: A 7:55, B 8:10'), ['changed', 'A 7:55, B 8:10']);
    assert.deepEqual(await revisedTo('R1: A 9:00, B 9:10'), ['gone', 'A 7:55, B 8:10']);
});

test('a saved route says when a revision has broken its transfer', async t => {
    const onward = 'R2: M 8:15, B 8:30';
    const revisedTo = await savedOn(t, 'R1: A 8:00, M 8:10', onward);
    assert.equal((await revisedTo('R1: A 8:00, M 8:16', onward))[0], 'broken');
    assert.equal((await revisedTo('R1: A 8:00, M 8:12', onward))[0], 'changed');
});

test('ten routes are kept in order of departure, each until the end of the day on which it arrives', async t => {
    const api = await startBackend(t, [tinyFeed(['N: A 23:00, B 30:00'])]);
    const parts = { storage: memoryStorage(), clock: api.clock };
    const saved = createSavedRoutes(parts);
    const add = async date => saved.add(await itineraryOn(api, 'A', 'B', `2026-06-${date} 22:00`));
    const added = [];
    for (const date of [19, 18, 17, 16, 15, 14, 13, 12, 11, 10, 10, 20]) {
        added.push(await add(date));
    }
    assert.deepEqual(added, [...Array(11).fill(true), false]);
    async function firstAfterRelaunch(time) {
        api.clock.ms = msAt(time);
        const reopened = createSavedRoutes(parts);
        await reopened.load();
        await nextTask();
        return reopened.getState().items[0].itinerary.rides[0].calls[0].departAt.slice(0, 10);
    }
    assert.equal(await firstAfterRelaunch('2026-06-12 3:59'), '2026-06-10');
    assert.equal(await firstAfterRelaunch('2026-06-12 4:00'), '2026-06-11');
});
