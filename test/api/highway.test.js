import assert from 'node:assert/strict';
import { test } from 'node:test';

import { AreasAnswer, HighwayAnswer } from '../../functions/common/schemas/Highway.js';
import { startDemoTown } from '../support/DemoTown.js';
import { startBackend } from '../support/TestBackend.js';
import { tinyFeed } from '../support/TinyFeed.js';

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

test('only a web address is offered for booking', async t => {
    const feed = tinyFeed(['R1: A 8:00, Z 10:00'], {
        agency: [{ agency_name: 'テスト交通', agency_url: 'javascript:alert(1)' }]
    });
    const api = await startBackend(t, [feed]);
    const { rides } = await api.ask(HighwayAnswer, '/highway', {
        from: (await api.stop('A')).id,
        to: (await api.stop('Z')).id,
        date: '2026-06-02'
    });
    assert.equal(rides[0].bookingUrl, null);
});
