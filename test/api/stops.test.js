import assert from 'node:assert/strict';
import { test } from 'node:test';

import { positionAt } from '../../dev/demo/TownMap.js';
import { StopAnswer } from '../../functions/common/schemas/Timetables.js';
import { feedOfPoles } from '../support/PoleFeed.js';
import { hhmm, startBackend } from '../support/TestBackend.js';
import { tinyFeed } from '../support/TinyFeed.js';

test('namesakes within 300 m are one Stop across operators, with platform wording on their poles', async t => {
    const api = await startBackend(t, [
        feedOfPoles([
            ['緑ヶ丘駅 1番のりば', 0],
            ['緑ヶ丘駅', 5000]
        ]),
        feedOfPoles([['緑ケ丘駅（２番のりば）', 290]])
    ]);
    const stops = await api.search('緑ケ丘駅', positionAt(0, 0));
    assert.deepEqual(
        stops.map(stop => stop.operatorIds.length),
        [2, 1]
    );
    const { stop } = await api.ask(StopAnswer, `/stops/${stops[0].id}`);
    assert.deepEqual(stop.poles.map(pole => pole.label).sort(), ['1番のりば', '2番のりば']);
});

test('two distant poles that one feed gives the same number are told apart by their sides', async t => {
    const api = await startBackend(t, [
        feedOfPoles([
            ['駅前 1番のりば', 0],
            ['駅前 2番のりば', 10],
            ['駅前 2番のりば', 60],
            ['駅前 1番のりば', 180]
        ]),
        feedOfPoles([['駅前 2番のりば', 250]])
    ]);
    const labels = ['1番のりば（東側）', '1番のりば（西側）', '2番のりば', '2番のりば', '2番のりば'];
    assert.deepEqual((await api.detail('駅前')).stop.poles.map(pole => pole.label).sort(), labels);
    assert.equal((await api.plan('駅前', 'Z', '8:13')).routes[0].legs[0].pole, '1番のりば（東側）');
});

test('poles under a station are one Stop under its name, even if the station has no position', async t => {
    const feed = feedOfPoles([
        ['大手口（上り）', 0],
        ['大手口(2)', 900]
    ]);
    feed.stops.slice(0, 2).forEach(pole => (pole.parent_station = 'S'));
    feed.stops.push({ stop_id: 'S', stop_name: '大手口', location_type: 1 });
    const api = await startBackend(t, [feed]);
    assert.deepEqual(
        (await api.detail('大手口')).stop.poles.map(pole => pole.label),
        ['上り', null]
    );
});

test("a clip's ids survive a revision that renames every id, and an operator joining its stop", async t => {
    const before = await startBackend(t, [tinyFeed(['R1: A 8:00, B 8:10'], { at: { A: [0, 0] } })]);
    const clipped = await before.detail('A');
    const revised = tinyFeed(['X9: A_new 8:05, B_new 8:15, C 8:30'], { at: { A_new: [40, 0] } });
    revised.routes[0].route_short_name = 'Ｒ１';
    const after = await startBackend(t, [
        revised,
        tinyFeed(['R1: A_1 9:00, B 9:10', 'R7: A_2 9:00, D 9:10'], { at: { A_1: [280, 0], A_2: [330, 0] } })
    ]);

    const { body } = await after.send('/timetable', {
        query: { stopId: clipped.stop.id, lineIds: clipped.lines[0].id }
    });
    assert.deepEqual(
        body.departures.map(each => [hhmm(each.scheduledTime), each.direction]),
        [['8:05', clipped.lines[0].directions[0].id]]
    );
});

test('a seasonal line keeps its stops while its service has no days', async t => {
    const feed = tinyFeed(['R1: A 8:00, B 8:10', 'R2 service=sunday: C 8:00, D 8:10']);
    feed.calendar.find(row => row.service_id === 'sunday').sunday = 0;
    const { departures, lines } = await (await startBackend(t, [feed])).timetable('C');
    assert.deepEqual([departures, lines[0].shortName], [[], 'R2']);
});

test('the recipe of stored ids does not change', async t => {
    const { stop, lines } = await (await startBackend(t, [tinyFeed(['R1: A 8:00, B 8:10'])])).detail('A');
    assert.deepEqual(
        [stop.id, lines[0].id, lines[0].directions[0].id],
        ['ca978112ca1b-qwc-2yit', '286e23e46dd0', '3e23e8160039']
    );
});

test('poles without numbers are told apart by where their buses go and which way they leave', async t => {
    const at = { M_e: [0, 10], M_w: [0, -10], M_x: [0, 60], E: [3000, 10], W: [-3000, -10] };
    const api = await startBackend(t, [
        tinyFeed(['R1: W 8:00, M_e 8:10, E 8:20', 'R1: E 8:05, M_w 8:15, W 8:25', 'R1: W 9:00, M_x 9:10'], { at }),
        tinyFeed(['R2: M_e 8:30, E 8:45'], { at: { ...at, M_e: [4, 10] } })
    ]);
    const poles = (await api.detail('M')).stop.poles.map(({ toward, bearing }) => `${toward} ${bearing}`);
    assert.deepEqual(poles.sort(), [' null', 'E 90', 'W 270']);
    const polesOf = async stop => (await api.timetable(stop)).departures.map(bus => bus.poleToward);
    assert.deepEqual([await polesOf('M'), await polesOf('E')], [['E', 'W', 'E'], [null]]);
});

test("a coach's pole is not named after where another coach goes", async t => {
    const at = { M_e: [0, 10], M_w: [0, -10], E: [90_000, 10], N: [0, 90_000], W: [-3000, -10] };
    const trips = ['R1: M_e 8:00, E 10:00', 'R1: M_e 9:00, E 11:00', 'R2: M_e 10:00, N 12:00', 'R3: M_w 8:15, W 8:25'];
    const api = await startBackend(t, [
        { tables: tinyFeed(trips, { at }), lineKinds: { R1: 'highway', R2: 'highway' } }
    ]);
    const poleFor = async to => (await api.plan('M', to, '7:00')).routes[0].legs[0].poleToward;
    assert.deepEqual([await poleFor('E'), await poleFor('N')], ['E', null]);
});
