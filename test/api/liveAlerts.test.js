import assert from 'node:assert/strict';
import { test } from 'node:test';

import { gtfsTime } from '../../dev/GtfsZip.js';
import { range } from '../../functions/common/Lists.js';
import { spokenCountdown } from '../../includes/live/BusStatus.js';
import { seconds, withLive } from '../support/LiveLine.js';
import { hhmm } from '../support/TestBackend.js';
import { tinyFeed } from '../support/TinyFeed.js';

const text = words => ({
    translation: [
        { language: 'en', text: 'English' },
        { language: 'ja', text: words }
    ]
});
const alert = (title, selector, more) => ({ alert: { headerText: text(title), informedEntity: [selector], ...more } });
const during = (start, end) => [{ start: start && seconds(start), end: end && seconds(end) }];
const titles = ({ alerts }) => alerts.map(each => each.title);

function withAlerts(t, entities) {
    const feed = tinyFeed([
        'R1: A 8:00, B 8:05, C 8:10',
        'R1: A 8:30, B 8:35, C 8:40',
        'R1: C 8:20, D 8:25, A 8:30',
        'R2: E 8:00, F 8:10'
    ]);
    feed.trips.forEach((trip, at) => (trip.direction_id = Number(at === 2)));
    return withLive(t, { now: '7:50', feed, entities });
}

test('an alert applies only where everything that its selector names fits', async t => {
    const fitting = [
        { agencyId: 'a' },
        { routeType: 3 },
        { routeId: 'R1', directionId: 0 },
        { routeId: 'R1', stopId: 'B' },
        { trip: { routeId: 'R1' } },
        { trip: { tripId: 't1', startDate: '20260602' } },
        { trip: { routeId: 'R1', directionId: 0, startTime: '08:30:00' } }
    ];
    const others = [
        { routeType: 0 },
        { routeId: 'R2' },
        { routeId: 'R1', directionId: 1 },
        { routeId: 'R2', stopId: 'B' },
        { stopId: 'A' },
        { trip: { tripId: 't3' } },
        { trip: { tripId: 't1' }, stopId: 'A' },
        { trip: { tripId: 't1', startDate: '20260604' } }
    ];
    const api = await withAlerts(
        t,
        [...fitting, ...others].map(selector => alert(JSON.stringify(selector), selector))
    );
    assert.deepEqual(titles(await api.approach('B')).sort(), fitting.map(selector => JSON.stringify(selector)).sort());
});

test('an alert shows during its periods, as plain text with a web link', async t => {
    const line = { routeId: 'R1' };
    const api = await withAlerts(t, [
        alert('now', line, {
            activePeriod: [...during('5:00', '6:00'), ...during('7:50')],
            descriptionText: text('[[こちら>https://bus.example/]]へ')
        }),
        alert('announced', line, {
            communicationPeriod: during('7:00'),
            impactPeriod: during('2026-06-09 8:00'),
            url: text('javascript:alert(1)')
        }),
        alert('ended', line, { activePeriod: during(null, '7:50') }),
        alert('not yet', line, { activePeriod: during('2026-06-09 8:00') })
    ]);
    assert.deepEqual(
        (await api.approach('B')).alerts.map(each => [each.title, each.text, each.url]),
        [
            ['now', 'こちらへ', 'https://bus.example/'],
            ['announced', '', null]
        ]
    );
});

test("the stop's own alert comes first whatever its effect, and a general notice last", async t => {
    const api = await withAlerts(t, [
        alert('general', { agencyId: 'a' }),
        alert('detour', { routeId: 'R1' }, { effect: 'DETOUR' }),
        alert('line', { routeId: 'R1' }, { effect: 'NO_SERVICE' }),
        alert('stop', { stopId: 'B' }, { effect: 'STOP_MOVED' })
    ]);
    assert.deepEqual(
        (await api.approach('B')).alerts.map(each => `${each.title} ${each.level}`),
        ['stop warning', 'line severe', 'detour warning', 'general info']
    );
});

test('a stop that only a detour or words say is closed keeps its buses, without a countdown', async t => {
    const api = await withAlerts(t, []);
    const cases = [
        [true, alert('お知らせ', { stopId: 'B' }, { effect: 'DETOUR' })],
        [true, alert('お知らせ', { stopId: 'B' }, { descriptionText: text('工事のため休止しています。') })],
        [true, alert('祭りの間は停車いたしません', { routeId: 'R1', stopId: 'B' })],
        [false, alert('休止していたバス停を再開しました', { stopId: 'B' })],
        [false, alert('バス停を20m移設します', { stopId: 'B' }, { effect: 'STOP_MOVED' })],
        [false, alert('一部のバス停を休止します', { routeId: 'R1' }, { effect: 'DETOUR' })]
    ];
    for (const [at, [isInDoubt, entity]] of cases.entries()) {
        api.later(`7:5${at + 1}`, [entity]);
        const { buses, alerts } = await api.approach('B');
        const [toB, toC] = [await api.between('A', 'B'), await api.between('A', 'C')].map(({ rides }) => rides[0]);
        assert.deepEqual(
            [spokenCountdown(buses[0], api.clock.now()), alerts[0].level, toB.mayNotStop, toC.mayNotStop],
            isInDoubt ? ['', 'severe', true, undefined] : [`あと${14 - at}分`, 'warning', undefined, undefined]
        );
    }
});

test('one notice on many trips is shown once, on those buses', async t => {
    const api = await withAlerts(
        t,
        ['t2', 't3', 't4'].map(tripId => alert('のりば変更', { trip: { tripId } }))
    );
    const board = await api.approach('B');
    assert.deepEqual([titles(board), board.buses.map(bus => bus.notice)], [['のりば変更'], [undefined, 'のりば変更']]);
    assert.deepEqual(board.alerts[0].busTimes, [board.buses[1].scheduledTime]);
    api.later('8:36');
    assert.deepEqual(titles(await api.approach('B')), []);
});

test('a route uses no stop or trip marked NO_SERVICE, for as long as that lasts', async t => {
    const noService = (selector, more) => [alert('休止', selector, { effect: 'NO_SERVICE', ...more })];
    const api = await withAlerts(t, noService({ trip: { tripId: 't1' } }));
    assert.equal(await api.at('B'), 'cancelled 8:05, scheduled 8:35');
    assert.equal(await api.bestRoute('A', 'C', '7:50'), 'A 8:30 R1 8:40 C');
    assert.equal(await api.bestRoute('A', 'C', '2026-06-03 7:00'), 'A 8:00 R1 8:10 C');

    api.later('7:51', noService({ stopId: 'B' }, { activePeriod: during(null, '8:20') }));
    assert.equal((await api.approach('B')).buses[0].isStopClosed, true);
    assert.equal(await api.bestRoute('A', 'B', '7:51'), 'A 8:30 R1 8:35 B');
    assert.equal(await api.bestRoute('B', 'C', '7:51'), 'B 8:35 R1 8:40 C');
    assert.equal(await api.bestRoute('A', 'C', '7:51'), 'A 8:00 R1 8:10 C');

    api.later('7:52', noService({ stopId: 'B' }));
    assert.equal(await api.at('B'), 'skipped 8:05, skipped 8:35');
    assert.equal(await api.bestRoute('A', 'B', '2026-06-10 7:00'), undefined);
});

test('NO_SERVICE on a whole line is a severe warning that its routes carry', async t => {
    const api = await withAlerts(t, [alert('運休', { routeId: 'R1' }, { effect: 'NO_SERVICE' })]);
    const { routes, alerts } = await api.plan('A', 'C', '7:50');
    assert.deepEqual([alerts[0].level, routes[0].legs[0].alertIds], ['severe', [alerts[0].id]]);
    assert.deepEqual((await api.plan('E', 'F', '7:50')).alerts, []);
});

test('a notice on one bus reaches its timetable however late in the day it leaves', async t => {
    const trips = range(0, 50).map(at => `R1: A ${gtfsTime(540 + at * 15)}, B ${gtfsTime(550 + at * 15)}`);
    const entities = [alert('この便は迂回します', { trip: { tripId: 't45' } })];
    const { buses, changed } = await (await withLive(t, { now: '7:50', trips, entities })).approach('A');
    assert(buses.every(bus => !bus.notice));
    assert.deepEqual(
        changed.map(bus => [hhmm(bus.scheduledTime), bus.notice]),
        [['20:00', 'この便は迂回します']]
    );
});
