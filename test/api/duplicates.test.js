import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { encodeMessage } from '../../dev/RealtimeMessage.js';
import { range } from '../../functions/common/Lists.js';
import { DAY_MINUTES, dayOfDate } from '../../functions/common/Time.js';
import { copiesOf, linesSharingBuses, matchingCall } from '../../functions/network/Copies.js';
import { departuresWithin } from '../../functions/serving/timetable/Departures.js';
import { SEED } from '../support/Fuzzing.js';
import { linkFeeds, timesAt } from '../support/LinkedFeeds.js';
import { describeRoute, hhmm, iso, startBackend, TUESDAY } from '../support/TestBackend.js';
import { fareTables, tinyFeed } from '../support/TinyFeed.js';

const BUS = 'A 8:00, B 8:10, C 8:20';

const dueAt = async (api, stop) => (await api.approach(stop)).buses.filter(bus => bus.scheduledTime < iso('9:00'));

/** The times at a Stop when each list of trips is a feed. */
const times = async (stop, ...feeds) => timesAt(await linkFeeds(feeds.map(trips => tinyFeed(trips))), stop, TUESDAY);

test('a bus in two feeds is one bus in timetables, between two stops, at the stop and in routes', async t => {
    const api = await startBackend(
        t,
        [tinyFeed([`R1: ${BUS}`]), tinyFeed([`R2: ${BUS}`, 'R2: A 8:30, B 8:40, C 8:50'])],
        { now: '7:50' }
    );
    assert.equal(await api.times('A'), '8:00 8:30');
    assert.equal((await api.between('A', 'C')).rides.length, 2);
    assert.equal((await dueAt(api, 'A')).length, 2);
    const { routes } = await api.plan('A', 'C', '7:50');
    assert.deepEqual(routes.filter(route => route.departAt.startsWith(TUESDAY)).map(describeRoute), [
        'A 8:00 R1 8:20 C',
        'A 8:30 R2 8:50 C'
    ]);
});

test('a timetable of either line alone still has the bus', async t => {
    const api = await startBackend(t, [tinyFeed([`R1: ${BUS}`]), tinyFeed([`R2: ${BUS}`])]);
    const { stop, lines } = await api.detail('A');
    assert(lines.length > 0);
    for (const line of lines) {
        const { body } = await api.send('/timetable', { query: { stopId: stop.id, lineIds: line.id, date: TUESDAY } });
        assert.deepEqual(
            body.departures.map(bus => hhmm(bus.scheduledTime)),
            ['8:00']
        );
    }
});

for (const [name, reporting] of [
    ['kept', 0],
    ['hidden', 1]
]) {
    async function reportedAs(t, update) {
        const feeds = [tinyFeed([`R1: ${BUS}`, 'R1: A 9:00, B 9:10, C 9:20']), tinyFeed(['R2: A 8:00, C 8:20'])];
        const live = now => encodeMessage([{ tripUpdate: { timestamp: now / 1000, ...update } }], now);
        return startBackend(t, feeds.with(reporting, { tables: feeds[reporting], live }), { now: '7:55' });
    }

    test(`cancelling the ${name} copy cancels the bus, for the router too`, async t => {
        const api = await reportedAs(t, { trip: { tripId: 't1', scheduleRelationship: 'CANCELED' } });
        assert.deepEqual(
            (await dueAt(api, 'A')).map(bus => bus.status),
            ['cancelled']
        );
        assert.equal(await api.bestRoute('B', 'C', '7:55'), 'B 9:10 R1 9:20 C');
    });

    test(`a delay of the ${name} copy is the bus's, also at a stop that only one copy has`, async t => {
        const api = await reportedAs(t, {
            trip: { tripId: 't1' },
            stopTimeUpdate: [{ stopSequence: 1, departure: { delay: 300 } }]
        });
        assert.deepEqual(
            (await dueAt(api, 'B')).map(bus => hhmm(bus.realtimeTime)),
            ['8:15']
        );
    });
}

test('a bus has the fare of whichever copy has one, and its own where both do', async t => {
    const kept = tinyFeed([`R1: ${BUS}`, 'R3: A 9:00, B 9:10, C 9:20'], fareTables('R1 A>B 150'));
    const api = await startBackend(t, [kept, tinyFeed([`R2: ${BUS}`], fareTables('R2 A>B 160', 'R2 A>C 300'))]);
    const faresTo = async stop => (await api.between('A', stop)).rides.map(ride => ride.fareYen);
    assert.deepEqual(
        [await faresTo('B'), await faresTo('C')],
        [
            [150, null],
            [300, null]
        ]
    );
    assert.equal((await api.plan('A', 'C', '7:50')).routes[0].totalFareYen, 300);
});

test('a trip that one feed repeats is one bus', async () => {
    assert.equal(await times('A', [`R1: ${BUS}`, `R1: ${BUS}`, `R1 service=weekday: ${BUS}`]), '8:00');
});

test('slightly different copies are one bus, and the one with more stops is kept', async () => {
    const feeds = [['R1: A 8:00, C 8:21'], [`R2: ${BUS}`]];
    assert.deepEqual([await times('A', ...feeds), await times('B', ...feeds)], ['8:00', '8:10']);
    assert.equal(await times('B', ['R1: B 8:10, C 8:20'], [`R2: ${BUS}`]), '8:10');
});

test('a pole that two feeds name differently does not make two buses, and has the bus under both names', async () => {
    const at = { B: [0, 0], X: [20, 0] };
    const network = await linkFeeds([
        tinyFeed([`R1: ${BUS}`], { at }),
        tinyFeed(['R2: A 8:00, X 8:10, C 8:20'], { at })
    ]);
    assert.deepEqual(
        ['A', 'B', 'X'].map(stop => timesAt(network, stop, TUESDAY)),
        ['8:00', '8:10', '8:10']
    );
});

test('buses that only look alike stay two', async () => {
    assert.equal(await times('A', [`R1: ${BUS}`], ['R2: A 8:01, B 8:10, C 8:20']), '8:00 8:01');
    assert.equal(await times('A', [`R1: ${BUS}`], ['R2: A 8:00, D 8:10, C 8:20']), '8:00 8:00');
    assert.equal(await times('A', [`R1: ${BUS}`], ['R2: A 8:00, B 8:10']), '8:00 8:00');
    assert.equal(await times('A', [`R1: ${BUS}`], ['R2: A 8:00, C 8:15']), '8:00 8:00');
    assert.equal(await times('B', [`R1: ${BUS}`, 'R1: B 8:10, C 8:20']), '8:10 8:10');
    assert.equal(await times('A', [`R1: ${BUS}`, `R2: ${BUS}`]), '8:00 8:00');
});

test('copies whose calendars partly overlap give one bus on each day that either runs', async () => {
    const network = await linkFeeds([
        tinyFeed([`R1 service=alternate: ${BUS}`, `R1 service=saturday: ${BUS}`]),
        tinyFeed([`R2 service=weekday: ${BUS}`])
    ]);
    const week = range(1, 8).map(date => `2026-06-0${date}`);
    const running = date =>
        network.tripService.filter(service => network.calendar.setsOutOn(service, dayOfDate(date))).length;
    assert.deepEqual(week.map(running), [1, 1, 1, 1, 1, 1, 0]);
    assert.deepEqual(
        week.map(date => timesAt(network, 'A', date)),
        [...Array(6).fill('8:00'), '']
    );
});

test('a rider stays aboard where only the hidden copy says that the bus goes on', async t => {
    const api = await startBackend(t, [
        tinyFeed([`R1: ${BUS}`]),
        tinyFeed([`R2 block=b: ${BUS}`, 'R3 block=b: C 8:21, D 8:30'])
    ]);
    assert.equal(await api.bestRoute('A', 'D', '7:00'), 'A 8:00 R1 8:20 C / stay C 8:21 R3 8:30 D');
});

test('each copy leads to the others, to their calls and to their lines', async () => {
    const network = await linkFeeds([tinyFeed(['R1: A 8:00, C 8:20']), tinyFeed([`R2: ${BUS}`])]);
    const day = dayOfDate(TUESDAY);
    assert.deepEqual(
        [0, 1].map(trip => copiesOf(network, { trip, day }).map(run => run.trip)),
        [
            [1, 0],
            [1, 0]
        ]
    );
    assert.deepEqual(
        [0, 1].map(call => matchingCall(network, call, 1)),
        [2, 4]
    );
    assert.deepEqual(
        [2, 3, 4].map(call => matchingCall(network, call, 0)),
        [0, undefined, 1]
    );
    assert.deepEqual(linesSharingBuses(network, network.lines[0]), [network.lines[1]]);
});

test('publishing any of the trips again, in a second feed, changes no departure', async () => {
    const trip = fc
        .tuple(
            fc.constantFrom('daily', 'weekday', 'alternate', 'tuesday'),
            fc.shuffledSubarray([...'ABCD'], { minLength: 2 }),
            fc.nat(3)
        )
        .map(
            ([service, stops, start]) =>
                `R1 service=${service}: ${stops.map((stop, at) => `${stop} 8:${10 + start + at}`).join(', ')}`
        );
    const from = dayOfDate(TUESDAY) * DAY_MINUTES;
    const departures = network =>
        departuresWithin(network, [...network.callPole.keys()], { from, to: from + 2 * DAY_MINUTES })
            .map(({ boardCall, minute }) => `${network.stopName(network.stopOfCall(boardCall))} ${minute}`)
            .sort();
    await fc.assert(
        fc.asyncProperty(
            fc.array(trip, { minLength: 1, maxLength: 8 }),
            fc.integer({ min: 1, max: 8 }),
            async (trips, count) => {
                const twice = await linkFeeds([tinyFeed(trips), tinyFeed(trips.slice(0, count))]);
                assert.deepEqual(departures(twice), departures(await linkFeeds([tinyFeed(trips)])));
            }
        ),
        { seed: SEED, numRuns: 40 }
    );
});
