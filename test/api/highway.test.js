import assert from 'node:assert/strict';
import { test } from 'node:test';

import { positionAt } from '../../dev/demo/TownMap.js';
import { AreasAnswer, HighwayAnswer } from '../../functions/common/schemas/Highway.js';
import { openPlaceIndex, packPlaceIndex } from '../../functions/places/PlaceIndex.js';
import { coachFor, rideOfCoach, sortCoaches } from '../../includes/highway/Coaches.js';
import { aboutCoach, coachAsText } from '../../includes/highway/CoachWords.js';
import { itineraryOfEnds, spanOf } from '../../includes/journey/Itinerary.js';
import { startDemoTown } from '../support/DemoTown.js';
import { iso, msAt, startBackend, TUESDAY } from '../support/TestBackend.js';
import { fareTables, tinyFeed } from '../support/TinyFeed.js';

async function coachSearch(t) {
    const api = await startDemoTown(t);
    const areas = async query => (await api.ask(AreasAnswer, '/highway/areas', query)).areas;
    const idOf = async q => (await areas({ q }))[0].id;
    const queryOf = async (from, to, date) => ({ from: await idOf(from), to: await idOf(to), date });
    return {
        ...api,
        areas,
        idOf,
        queryOf,
        coaches: async (...search) => api.ask(HighwayAnswer, '/highway', await queryOf(...search), { token: null })
    };
}

test("a line's kind comes from how it runs, not from its name alone, and the feed's entry has the last word", async t => {
    const at = { A: [0, 0], B: [400, 0], C: [30_000, 0], D: [9000, 0] };
    const tables = tinyFeed(
        [
            'R1: A 8:00, B 8:02',
            'R2: A 8:00, C 8:40',
            'R3: A 8:00, B 8:02 up, D 8:20',
            'R4: A 8:00, C 8:01',
            'R5: A 8:00, C 8:40'
        ],
        { at }
    );
    tables.routes[0].route_long_name = '高速インター線';
    const api = await startBackend(t, [{ tables, lineKinds: { R5: 'local' } }]);
    assert.deepEqual(
        (await api.detail('A')).lines.map(line => line.kind),
        ['local', 'highway', 'highway', 'local', 'local']
    );
});

test('areas go by the names that people use, and a destination must be reachable', async t => {
    const { areas, idOf } = await coachSearch(t);
    const names = async query => (await areas(query)).map(area => `${area.name} ${area.kind}`);
    assert.deepEqual(await Promise.all(['羽田', '渋谷', 'おおさか'].map(q => names({ q }))), [
        ['羽田空港 airport'],
        ['東京 city'],
        ['大阪 city']
    ]);
    assert.deepEqual(await names({ from: await idOf('大阪') }), ['みなと city']);
});

test('an area is found by its prefecture, and by a station that its coach stop is not named after', async t => {
    const { areas } = await coachSearch(t);
    assert.equal((await areas({ q: '静岡県' }))[0].name, 'みなと');
    const tables = tinyFeed(['R1: A 8:00, Z 10:00']);
    tables.stops[0].stop_name = 'バスタ青葉';
    assert.equal((await (await tinySearch(t, tables))('青葉駅南口', 'Z')).rides.length, 1);
});

test("a coach arrives at the town's own station, or else at its last terminal", async t => {
    const stops = { B: '北町駅', C: '山彦駅前', D: '南町バスターミナル', E: '南町車庫' };
    const at = { A: [0, 0], B: [90_000, 0], C: [92_000, 0], D: [94_000, 0], E: [96_000, 0] };
    const tables = tinyFeed(
        ['R1: A 8:00, B 10:00, C 10:10, D 10:20, E 10:30', 'R2: A 9:00, B 11:00, D 11:20, E 11:30'],
        { at }
    );
    tables.stops.forEach(stop => (stop.stop_name = stops[stop.stop_name] ?? stop.stop_name));
    const hall = (meters, municipality) => ({
        name: '市役所',
        aliases: [],
        category: 'townHall',
        ...positionAt(meters, 0),
        municipality
    });
    const places = await openPlaceIndex(
        await packPlaceIndex({
            municipalities: ['みなと市', '山彦市'].map(name => ({ prefecture: '静岡県', name, reading: '' })),
            places: [hall(0, 0), hall(93_000, 1)]
        })
    );
    const { coaches } = await (await tinySearch(t, tables, { places }))('みなと', '山彦');
    assert.deepEqual(
        coaches.map(coach => coach.to.name),
        ['山彦駅前', '南町バスターミナル']
    );
});

test('a date runs from 00:00 to 03:59 the next day, with one row for each coach', async t => {
    const { rides } = await (await coachSearch(t)).coaches('みなと', '羽田', '2026-06-03');
    assert.deepEqual(
        rides.map(ride => ride.departAt.slice(8, 16)),
        ['03T02:40', '03T05:00', '03T09:00', '03T13:00', '04T02:40']
    );
    assert.deepEqual(
        [rides[0].boardings.length, rides[0].alightings.length, rides[0].fareYen, rides[0].overnight],
        [2, 2, 4100, false]
    );
});

test('a night coach arrives the next day, and picking up in two towns is no ride between them', async t => {
    const { coaches } = await coachSearch(t);
    const [coach] = (await coaches('みなと', '大阪', '2026-06-03')).rides;
    assert.deepEqual(
        [coach.arriveAt.slice(0, 10), coach.overnight, coach.needsBooking, coach.notes],
        ['2026-06-04', true, true, ['3列シート・トイレ付き']]
    );
    assert.deepEqual((await coaches('大阪', '京都市', '2026-06-03')).rides, []);
});

test('dates run from today to day 60, and past the feed nothing is published', async t => {
    const api = await coachSearch(t);
    const statusOn = async date =>
        (await api.send('/highway', { query: await api.queryOf('みなと', '大阪', date) })).status;
    assert.deepEqual(
        await Promise.all(['2026-06-01', '2026-06-02', '2026-08-01', '2026-08-02'].map(statusOn)),
        [400, 200, 200, 400]
    );
    api.clock.ms = Date.parse('2027-12-30');
    assert.equal((await api.coaches('みなと', '大阪', '2028-01-05')).published, false);
});

test('a coach is timed at the stop that the rider named, and otherwise from its first boarding', async t => {
    const { areas, coaches } = await coachSearch(t);
    const [ride] = (await coaches('みなと', '羽田', '2026-06-03')).rides;
    const [first, second] = ride.boardings;
    const [to] = await areas({ q: '羽田' });
    const timedFor = async q => coachFor(ride, { from: (await areas({ q }))[0], to });
    assert.equal(ride.departAt, first.time);
    assert.equal((await timedFor('みなと')).from, first);
    assert.equal((await timedFor(second.name)).departAt, second.time);
});

test('coaches that miss the chosen stop come after the rest, and those that have left come last', async t => {
    const { rides } = await (await coachSearch(t)).coaches('みなと', '羽田', '2026-06-03');
    const { stopId: id, name } = rides[0].boardings[1];
    rides[1].boardings.pop();
    const coaches = rides.map(ride => coachFor(ride, { from: { stops: [{ id, name }] }, to: { stops: [] } }));
    const sorted = sortCoaches(coaches, 'byTime', msAt('2026-06-03 4:00'));
    assert.deepEqual(
        sorted.map(coach => rides.indexOf(coach.ride)),
        [2, 3, 4, 1, 0]
    );
});

/** Without a place index each stop is an area, and so is an airport with all its terminals. */
async function tinySearch(t, tables, options) {
    const api = await startBackend(t, [tables], options);
    const area = async q => (await api.ask(AreasAnswer, '/highway/areas', { q })).areas[0];
    return async (fromName, toName, date = TUESDAY) => {
        const [from, to] = [await area(fromName), await area(toName)];
        const answer = await api.ask(HighwayAnswer, '/highway', { from: from.id, to: to.id, date });
        return { ...answer, coaches: answer.rides.map(ride => coachFor(ride, { from, to })) };
    };
}

test("a card's fare is that between its own two stops", async t => {
    const tables = tinyFeed(['R1: A 8:00, Y 12:00, Z 12:10'], fareTables('A>Y 1900', 'A>Z 2300'));
    for (const [at, stop] of tables.stops.slice(1).entries()) {
        Object.assign(stop, {
            stop_name: `羽田空港第${at + 1}ターミナル`,
            stop_lat: 35.549,
            stop_lon: 139.784 + at / 200
        });
    }
    const search = await tinySearch(t, tables);
    const fareTo = async name => (await search('A', name)).coaches.map(coach => [coach.lowestFareYen, coach.fareYen]);
    assert.deepEqual(await fareTo('羽田 第1'), [[1900, 1900]]);
    assert.deepEqual(await fareTo('羽田 第2'), [[2300, 2300]]);
});

test("a coach shows its trip's name, the booking that the name asks for, and the operator's phone", async t => {
    const tables = tinyFeed(['R1: A 8:00, Z 10:00'], fareTables('4000'));
    Object.assign(tables.routes[0], { route_short_name: '', route_long_name: '空港線' });
    tables.trips[0].trip_short_name = '空港線（かえで号）（要予約）';
    tables.agency[0].agency_phone = '000-123-4567';
    const { rides, coaches, lines } = await (await tinySearch(t, tables))('A', 'Z');
    assert.deepEqual([rides[0].needsBooking, rides[0].phone], [true, '000-123-4567']);
    assert.equal(aboutCoach(rides[0], lines[0]), '空港線（かえで号）（要予約）\nテスト交通');
    assert.match(
        coachAsText(coaches[0], lines[0]),
        /^6月2日.*\nテスト交通\n8:00発 A\n10:00着 Z\n2時間・4,000円・要予約$/
    );
});

test('a coach can be saved as a route', async t => {
    const { coaches, lines } = await (await tinySearch(t, tinyFeed(['R1: A 8:00, M 9:00, Z 10:00'])))('A', 'Z');
    const itinerary = itineraryOfEnds({ ...rideOfCoach(coaches[0]), line: lines[0] });
    assert.deepEqual(spanOf(itinerary), { departAt: iso('8:00'), arriveAt: iso('10:00') });
});

test('a link is a booking page only if the feed says so, and only a web address is a link', async t => {
    async function linksOf(tables) {
        const [ride] = (await (await tinySearch(t, tables))('A', 'Z')).rides;
        return [ride.bookingUrl, ride.siteUrl];
    }
    const feed = tables => tinyFeed(['R1: A 8:00 book, Z 10:00'], tables);
    assert.deepEqual(await linksOf(feed()), [null, 'https://bus.example/']);
    const agency = [{ agency_name: 'テスト交通', agency_url: 'javascript:alert(1)' }];
    const booked = feed({
        agency,
        booking_rules: [{ booking_rule_id: 'b', booking_type: 0, booking_url: 'https://book.example/' }]
    });
    booked.stop_times.forEach(row => (row.pickup_booking_rule_id = 'b'));
    assert.deepEqual(await linksOf(booked), ['https://book.example/', null]);
});

test('two areas that no coach joins differ from a day without one, which names the next', async t => {
    const search = await tinySearch(t, tinyFeed(['R1 service=saturday: A 8:00, Z 10:00', 'R2: M 8:00, Z 10:00']));
    const summary = ({ rides, connected, nextDate }) => [rides.length, connected, nextDate];
    assert.deepEqual(summary(await search('A', 'M')), [0, false, null]);
    assert.deepEqual(summary(await search('A', 'Z')), [0, true, '2026-06-06']);
    assert.deepEqual(summary(await search('A', 'Z', '2026-06-06')), [1, true, null]);
});
