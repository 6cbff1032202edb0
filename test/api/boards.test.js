import assert from 'node:assert/strict';
import { test } from 'node:test';

import { positionAt } from '../../dev/demo/TownMap.js';
import { range } from '../../functions/common/Lists.js';
import { NearbyAnswer } from '../../functions/common/schemas/Boards.js';
import { reasonForNoBus } from '../../includes/approach/Board.js';
import { withLive } from '../support/LiveLine.js';
import { feedOfPoles } from '../support/PoleFeed.js';
import { hhmm, iso, msAt, startBackend } from '../support/TestBackend.js';
import { tinyFeed } from '../support/TinyFeed.js';

test('nearby gives the three nearest within 800 m, each with its soonest bus', async t => {
    const api = await startBackend(
        t,
        [
            feedOfPoles([
                ['一', 700],
                ['二', 100],
                ['三', 400],
                ['四', 790],
                ['五', 2000]
            ])
        ],
        { now: '23:00' }
    );
    const near = async east => (await api.ask(NearbyAnswer, '/stops/nearby', positionAt(east, 0))).stops;
    assert.deepEqual(
        (await near(0)).map(stop => `${stop.name} ${stop.distanceMeters} ${hhmm(stop.next.scheduledTime)}`),
        ['二 100 8:11', '三 400 8:12', '一 700 8:10']
    );
    assert.deepEqual(await near(2810), []);
});

const signsOf = buses =>
    buses.map(bus => `${bus.scheduledTime.slice(8, 10)} ${hhmm(bus.scheduledTime)} ${bus.headsign}`);
const clockOf = minute => `${Math.floor(minute / 60)}:${String(minute % 60).padStart(2, '0')}`;

/** Trips through `stops`, 10 minutes apart, that reach the second of them every `gap` minutes from 7:00 to 20:00. */
const every = (gap, line, stops) =>
    range(0, (13 * 60) / gap + 1).map(
        trip => `${line}: ${[...stops].map((stop, at) => `${stop} ${clockOf(410 + trip * gap + at * 10)}`).join(', ')}`
    );

test('a busy stop lists the hour, and the next bus of every other way however far off', async t => {
    const rare = [
        'R2: C 14:50, B 15:00, A 15:10',
        'R2: C 17:50, B 18:00, A 18:10',
        'R3 service=sunday: B 9:00, D 9:30'
    ];
    const api = await startBackend(t, [tinyFeed([...every(15, 'R1', 'ABC'), ...rare])], { now: '7:20' });
    const { buses, listedUntil } = await api.approach('B');
    assert.deepEqual(signsOf(buses), ['02 7:30 C', '02 7:45 C', '02 8:00 C', '02 8:15 C', '02 15:00 A', '07 9:00 D']);
    assert.equal(listedUntil, iso('8:20'));
});

test("a rural stop lists the rest of the day, and tomorrow's first where a way has ended", async t => {
    const trips = ['R1: A 6:50, B 7:00, C 7:10', 'R1: C 11:50, B 12:00, A 12:10', 'R1: C 17:50, B 18:00, A 18:10'];
    const api = await startBackend(t, [tinyFeed(trips)], { now: '7:20' });
    assert.deepEqual(signsOf((await api.approach('B')).buses), ['02 12:00 A', '02 18:00 A', '03 7:00 C']);
    api.clock.ms = msAt('23:50');
    const { buses, listedUntil } = await api.approach('B');
    assert.deepEqual(signsOf(buses), ['03 7:00 C', '03 12:00 A']);
    assert.equal(listedUntil, iso('2026-06-03 7:00'));
});

test('a stop where buses only set down says so', async t => {
    const api = await startBackend(t, [tinyFeed(['R1: A 8:00, B 8:10 down, C 8:20'])]);
    const flags = await Promise.all([...'ABC'].map(async name => (await api.approach(name)).setDownOnly));
    assert.deepEqual(flags, [false, true, true]);
});

test('a nearby stop has the other way, and buses beyond the walk to it', async t => {
    const at = { A: [-2000, 0], B: [0, 0], C: [2000, 0], D: [2000, 900] };
    const trips = [...every(2, 'R1', 'ABC'), 'R2: B 7:05, D 7:15', 'R1: C 11:10, B 11:20, A 11:30'];
    const api = await startBackend(t, [tinyFeed(trips, { at })], { now: '7:01' });
    const [stop] = (await api.ask(NearbyAnswer, '/stops/nearby', positionAt(0, 390))).stops;
    assert.deepEqual(
        stop.ways.map(buses => buses.map(bus => hhmm(bus.scheduledTime) + bus.headsign).join(' ')),
        ['7:02C 7:04C 7:05D 7:06C 7:08C 7:10C 7:12C', '11:20A']
    );
});

test("a nearby stop's ways are the same without its later buses", async t => {
    const api = await startBackend(
        t,
        [tinyFeed(every(30, 'R1', 'ABC'), { at: { B: [0, 0], A: [-2000, 0], C: [2000, 0] } })],
        { now: '7:01' }
    );
    const stopWith = async query =>
        (await api.ask(NearbyAnswer, '/stops/nearby', { ...positionAt(0, 0), ...query })).stops[0];
    const whole = await stopWith({});
    assert.deepEqual(
        whole.later.map(bus => hhmm(bus.scheduledTime)),
        ['8:00', '8:30', '9:00', '9:30', '10:00']
    );
    assert.deepEqual(await stopWith({ later: 0 }), { ...whole, later: [] });
});

test('a closed stop is suspended, which a stop whose timetable has ended is not', async t => {
    const headerText = { translation: [{ text: '休止' }] };
    const closure = { alert: { headerText, informedEntity: [{ stopId: 'B' }], effect: 'NO_SERVICE' } };
    const api = await withLive(t, { now: '7:00', entities: [closure] });
    assert.equal(reasonForNoBus(await api.approach('B')), 'suspended');
    api.later('2026-12-31 9:00', []);
    assert.equal(reasonForNoBus(await api.approach('B')), 'noBuses');
});
