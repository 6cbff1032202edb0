import assert from 'node:assert/strict';
import { test } from 'node:test';

import { digest } from '../../functions/storage/Digest.js';
import { headingOf } from '../../includes/timetable/LineChoice.js';
import { hhmm, startBackend } from '../support/TestBackend.js';
import { headingsAt, named, timesOfClip, weekOf } from '../support/Timetables.js';
import { tinyFeed } from '../support/TinyFeed.js';

const toward = stopName => digest(stopName.toLowerCase());

test('buses that leave by different roads for one place are one direction, under either old id', async t => {
    const api = await startBackend(t, [
        tinyFeed(['R1: A 8:00, B 8:05, D 8:20', 'R1: A 9:00, B 9:05, D 9:20', 'R1: A 16:36, C 16:40, D 16:50'])
    ]);
    const [{ id }] = (await api.detail('A')).lines;
    assert.deepEqual(await headingsAt(api, 'A'), ['R1 D']);
    for (const next of ['B', 'C']) {
        assert.equal(await timesOfClip(api, 'A', { [id]: [toward(next)] }), '8:00 9:00 16:36');
    }
});

test('the two ways round a loop are two directions with different headings', async t => {
    const api = await startBackend(t, [
        tinyFeed(['R1: A 8:00, B 8:05, C 8:10, D 8:15, A 8:20', 'R1: A 9:00, D 9:05, C 9:10, B 9:15, A 9:20'], {
            at: { A: [0, 0], B: [2000, 0], C: [2000, 2000], D: [0, 2000] }
        })
    ]);
    for (const stop of ['A', 'B', 'C', 'D']) {
        assert.equal(new Set(await headingsAt(api, stop)).size, 2, stop);
    }
    assert.deepEqual(await headingsAt(api, 'C'), ['R1 D・A', 'R1 B・A']);
});

test('a spur that both directions take does not join them', async t => {
    const api = await startBackend(t, [
        tinyFeed(['R1: A 8:00, B 8:05, H 8:10, B 8:15, C 8:20', 'R1: C 9:00, B 9:05, H 9:10, B 9:15, A 9:20'])
    ]);
    const [{ id }] = (await api.detail('B')).lines;
    const times = await Promise.all(['C', 'A', 'H'].map(next => timesOfClip(api, 'B', { [id]: [toward(next)] })));
    assert.deepEqual(times, ['8:05 8:15', '9:05 9:15', '8:05 8:15 9:05 9:15']);
});

test('a direction is headed by where most buses go, not by the many trips of one festival day', async t => {
    const festival = ['10', '11', '12'].map(hour => `R1 service=fair: A ${hour}:00, B ${hour}:10`);
    const feed = tinyFeed([...festival, 'R1: A 8:00, B 8:10, C 8:20'], {
        calendar_dates: [{ service_id: 'fair', date: '20260701', exception_type: 1 }]
    });
    assert.deepEqual(await headingsAt(await startBackend(t, [feed]), 'A'), ['R1 C']);
});

test('a second destination is in the heading only if a good share of the buses go there', async t => {
    const trips = ['R1', 'R2'].flatMap((line, at) => [
        ...['10', '11', '12', '13'].slice(at * 2).map(hour => `${line}: A ${hour}:0${at}, B ${hour}:1${at}`),
        `${line}: A 8:0${at}, B 8:1${at}, C 8:2${at}`
    ]);
    const { lines } = await (await startBackend(t, [tinyFeed(trips)])).detail('A');
    assert.deepEqual(
        lines.map(line => headingOf([line], { [line.id]: [toward('B')] })),
        ['B 方面', 'B・C 方面']
    );
});

const THROUGH = [
    'H1: T 8:00, B 8:05, H 8:20',
    'W1: T 8:10, W 8:20',
    'W1: W 9:00, T 9:10, B 9:15',
    'H1/W1: T 16:00, W 16:10, X 16:12, W 16:15, T_2 16:25, B 16:30, H 16:45'
];

test('a through bus is in each of its lines, and once on a card that has them all', async t => {
    const api = await startBackend(t, [tinyFeed(THROUGH, { at: { T: [0, 0], T_2: [50, 0] } })]);
    const { lines } = await api.detail('T');
    const [h1, w1] = lines.map(line => line.id);
    const through = digest(`${lines[0].operatorId} #h1/w1`);
    assert.deepEqual(
        lines.map(line => line.shortName),
        ['H1', 'W1']
    );
    assert.equal(await timesOfClip(api, 'T', { [h1]: [toward('B')] }), '8:00 16:25');
    assert.equal(await timesOfClip(api, 'T', { [w1]: [toward('W')] }), '8:10 16:00');
    assert.equal(await timesOfClip(api, 'T', { [w1]: [toward('B')] }), '9:10 16:25');
    const all = Object.fromEntries([h1, w1, through].map(id => [id, [toward('B')]]));
    assert.equal(await timesOfClip(api, 'T', all), '8:00 9:10 16:25');
    assert.equal(await api.times('T'), '8:00 8:10 9:10 16:00 16:25');
});

test("a Stop's lines, asked for in order a few at a time, count a through bus once even if the last is asked for alone", async t => {
    const trips = ['A1: T 7:00, B 7:05', 'H1: T 8:00, B 8:05', 'W1: T 9:00, B 9:05', 'H1/W1: T 10:00, B 10:05'];
    const api = await startBackend(t, [tinyFeed(trips)]);
    const { stop, lines } = await api.detail('T');
    async function timesOf(some) {
        const query = { stopId: stop.id, lineIds: some.map(line => line.id) };
        return (await api.send('/timetable', { query })).body.departures.map(bus => hhmm(bus.scheduledTime)).join(' ');
    }
    assert.deepEqual([await timesOf(lines.slice(0, 2)), await timesOf(lines.slice(2))], ['7:00 8:00', '9:00 10:00']);
});

test('a line that two operators share is one timetable for a free rider, by either id', async t => {
    for (const names of [
        ['1|町バス 赤ルート', '|町バス 赤ルート（外回り）'],
        ['|空港線', '|空港線'],
        ['30|北線', '30|山手線']
    ]) {
        const feeds = ['8', '9'].map((hour, at) =>
            named(tinyFeed([`R1: A ${hour}:00, B ${hour}:10, C ${hour}:20`]), { R1: names[at] })
        );
        feeds[1].agency[0].agency_name = '山の手バス';
        const api = await startBackend(t, feeds);
        const { stop, lines } = await api.detail('A');
        assert.deepEqual(lines[0].operatorName.split('・').sort(), ['テスト交通', '山の手バス']);
        const { lines: members } = await weekOf(api, 'A', lines[0].id);
        assert.deepEqual([lines.length, members.length], [1, 2]);
        for (const { id } of members) {
            const { body } = await api.send('/timetable', { query: { stopId: stop.id, lineIds: id }, token: null });
            assert.equal(body.departures.map(bus => hhmm(bus.scheduledTime)).join(' '), '8:00 9:00');
        }
    }
});

test("two operators' line 1 that only start alike stay two lines", async t => {
    const api = await startBackend(t, [
        tinyFeed(['1: A 8:00, B 8:05, C 8:10, D 8:15']),
        tinyFeed(['1: A 9:00, B 9:05, E 9:10, F 9:15'])
    ]);
    assert.deepEqual((await headingsAt(api, 'A')).sort(), ['1 D', '1 F']);
});

test('a bus that two differently numbered lines both publish is once on their card', async t => {
    const api = await startBackend(t, [
        tinyFeed(['R1: A 9:00, B 9:10, C 9:20']),
        tinyFeed(['R2: A 9:00, B 9:10, C 9:20', 'R2: A 10:00, B 10:10, C 10:20'])
    ]);
    const { lines } = await api.detail('A');
    const clipOf = chosen => Object.fromEntries(chosen.map(line => [line.id, [toward('B')]]));
    const times = await Promise.all([lines, [lines[0]], [lines[1]]].map(each => timesOfClip(api, 'A', clipOf(each))));
    assert.deepEqual(times, ['9:00 10:00', '9:00', '9:00 10:00']);
});

test("a same-numbered line in another area changes no line's id, and an id that named the area still works", async t => {
    const trips = ['R1: A 8:00, B 8:10', 'R2: X 9:00, Y 9:10'];
    const names = { R1: '1|北線', R2: '1|南線' };
    const [before] = (await (await startBackend(t, [named(tinyFeed(trips.slice(0, 1)), names)])).detail('A')).lines;
    const api = await startBackend(t, [named(tinyFeed(trips), names)]);
    const [[north], [south]] = [(await api.detail('A')).lines, (await api.detail('X')).lines];
    assert.deepEqual([north.id, north.longName, south.longName], [before.id, '北線', '南線']);
    assert.equal(await timesOfClip(api, 'X', { [digest(`${south.operatorId} #1`, '南')]: [toward('Y')] }), '9:00');
});

test("a route that rides one number in two areas gives neither bus the other's name", async t => {
    const trips = ['R1: A 8:00, B 8:10', 'R3: B 8:20, X 8:50', 'R2: X 9:00, Y 9:10'];
    const api = await startBackend(t, [named(tinyFeed(trips), { R1: '1|北線', R2: '1|南線', R3: '3|峠線' })]);
    const namesTo = async stop => (await api.plan('A', stop, '7:50')).lines.map(line => line.shortName + line.longName);
    assert.deepEqual(
        [await namesTo('X'), await namesTo('Y')],
        [
            ['1北線', '3峠線'],
            ['1', '3峠線']
        ]
    );
});

test('a number that covers two branches has both their names, unless they are long', async t => {
    const long = '1|市民病院前～中央図書館～市役所前～湖畔駅';
    const feed = tinyFeed(['R1', 'R1', 'R2', 'R3', 'R4'].map((route, at) => `${route}: A 8:0${at}, B 8:1${at}`));
    const api = await startBackend(t, [named(feed, { R1: long, R2: `${long}～港`, R3: '2|北線', R4: '2|南線' })]);
    assert.deepEqual(
        (await api.detail('A')).lines.map(line => line.longName),
        [long.slice(2), '北線／南線']
    );
});

test('a line whose name is read better now keeps the id that release 0.2.0 gave it', async t => {
    const names = { R1: '都０１（Ｔ０１）|', R2: '008|', R3: '－|団地線' };
    const feed = named(tinyFeed(['R1: A 8:00, B 8:10', 'R2: A 9:00, B 9:10', 'R3: A 10:00, B 10:10']), names);
    const api = await startBackend(t, [feed]);
    const [operatorId] = (await api.stop('A')).operatorIds;
    const timesOf = key => timesOfClip(api, 'A', { [digest(`${operatorId} ${key}`)]: [toward('B')] });
    assert.deepEqual(await Promise.all(['都01(t01)', '#008', '#-'].map(timesOf)), ['8:00', '9:00', '10:00']);
});
