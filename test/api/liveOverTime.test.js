import assert from 'node:assert/strict';
import { test } from 'node:test';

import { encodeMessage } from '../../dev/RealtimeMessage.js';
import { DepartedAnswer } from '../../functions/common/schemas/Journeys.js';
import { isFeedUnread } from '../../includes/live/BusStatus.js';
import { late, leaves, liveCase, LONG_LINE, marked, seconds, skips, update, withLive } from '../support/LiveLine.js';
import { iso, msAt } from '../support/TestBackend.js';

const TWO_BUSES = [...LONG_LINE, 'R1: A 9:00, C 9:10, E 9:20'];

const PAUSES = {
    fails: () => 'Service Unavailable',
    'is an empty file': () => Buffer.alloc(0),
    'stands still': (entities, since = '7:50') => encodeMessage(entities, msAt(since)),
    'goes back to an older message': () => encodeMessage([], msAt('7:45'))
};

for (const [pause, bytesOf] of Object.entries(PAUSES)) {
    test(`what is called off stays so while the feed ${pause}, until it is withdrawn`, async t => {
        for (const [status, entity] of Object.entries({ cancelled: marked('CANCELED'), skipped: update([skips(3)]) })) {
            const api = await withLive(t, { now: '7:50', trips: TWO_BUSES, entities: [entity] });
            await api.approach('C');
            api.later('8:05', () => bytesOf([entity]));
            const { buses, silentLineIds } = await api.approach('C');
            assert.deepEqual(
                [buses[0].status, buses[0].calledOffAt, silentLineIds],
                [status, iso('7:50'), [buses[0].lineId]]
            );
            assert.equal(await api.bestRoute('C', 'E', '8:05'), 'C 9:10 R1 9:20 E');
            api.later('8:07', []);
            assert.equal(await api.bestRoute('C', 'E', '8:07'), 'C 8:10 R1 8:20 E');
        }
    });

    test(`a route search names the late bus that it loses while the feed ${pause}`, async t => {
        const entities = [update([late(2, 600)])];
        const api = await withLive(t, { now: '8:11', trips: TWO_BUSES, entities });
        const overdueAt = async (...when) => (await api.plan('C', 'E', ...when)).overdueBus;
        assert.equal(await api.bestRoute('C', 'E', '8:11'), 'C 8:20 R1 8:30 E');
        assert.equal(await overdueAt('8:11'), null);

        api.later('8:16', () => bytesOf(entities, '8:11'));
        assert.equal(await api.bestRoute('C', 'E', '8:16'), 'C 9:10 R1 9:20 E');
        const { from, to, scheduledTime, staleTime } = await overdueAt('8:16');
        assert.deepEqual([from.name, to.name, scheduledTime, staleTime], ['C', 'E', iso('8:10'), iso('8:20')]);
        assert.equal(await overdueAt('8:30'), null);
        assert.equal(await overdueAt('10:00', { mode: 'arrival' }), null);
        api.later('8:21');
        assert.equal(await overdueAt('8:16'), null);
    });
}

test('a late last bus whose data has stopped is named beside the notice that it has gone', async t => {
    const api = await withLive(t, { now: '8:11', entities: [update([late(2, 600)])] });
    await api.approach('C');
    api.later('8:16', PAUSES.fails);
    for (const mode of ['departure', 'last']) {
        const { notice, overdueBus } = await api.plan('C', 'E', '8:16', { mode });
        assert.deepEqual([notice, overdueBus.scheduledTime], ['last_bus_gone', iso('8:10')]);
    }
    api.later('8:18', [marked('CANCELED')]);
    assert.equal((await api.plan('C', 'E', '8:18')).overdueBus, null);
});

test('a feed that loses all its buses at once withdraws nothing', async t => {
    const others = [...'uvwxy'].map(tripId => update([late(1, 60)], { trip: { tripId } }));
    const api = await withLive(t, { now: '7:50', entities: [marked('CANCELED'), ...others] });
    await api.approach('C');
    api.later('7:55', []);
    assert.equal(await api.at('C'), 'cancelled 8:10');
});

test('when the clock is set back, what was known later is forgotten', async t => {
    const api = await withLive(t, { now: '8:30', entities: [update([late(2, 60)])] });
    await api.approach('C');
    api.later('8:02', []);
    assert.deepEqual((await api.approach('C')).buses[0].staleTime, null);
    api.later('8:01', [update([late(2, 30)])]);
    assert.equal(await api.at('C'), 'running 8:10 2');
});

liveCase('a skipped stop holds however old its own timestamp', {
    now: '8:02',
    entities: [update([skips(3)], { timestamp: seconds('2026-06-01 17:00') })],
    expected: { B: 'scheduled 8:05', C: 'skipped 8:10' }
});

test('a late bus stays listed when its rows turn bad, and when it is then cancelled', async t => {
    const api = await withLive(t, { now: '8:12', entities: [update([late(3, 600)])] });
    await api.approach('C');
    api.later('8:13', [update([leaves('C', '17:20')])]);
    assert.equal((await api.approach('C')).buses[0].staleTime, iso('8:20'));
    api.later('8:14', [marked('CANCELED')]);
    assert.equal(await api.at('C'), 'cancelled 8:10');
});

test('the last forecast of a bus that left the feed is kept, though nobody had asked about it', async t => {
    const trips = [...LONG_LINE, 'R2: X 8:30, Y 8:40'];
    const api = await withLive(t, { now: '8:12', trips, entities: [update([late(3, 600)])] });
    await api.approach('X');
    api.later('8:16', []);
    assert.equal((await api.approach('C')).buses[0].staleTime, iso('8:20'));
});

test("a cancellation without a date means that day's bus, from early morning to late at night", async t => {
    const entities = [marked('CANCELED'), marked('CANCELED', { tripId: 't2' })];
    const api = await withLive(t, { now: '5:00', trips: ['R1: A 7:00, B 7:10', 'R1: A 22:00, B 22:10'], entities });
    assert.deepEqual(
        (await api.timetable('A')).departures.map(bus => bus.status),
        ['cancelled', 'cancelled']
    );
    api.later('23:50');
    assert.equal(await api.at('A'), 'scheduled 7:00');
});

test('a feed that cannot be read is mentioned only beside a bus that is due', async t => {
    const api = await withLive(t, { now: '7:50', trips: TWO_BUSES, entities: [] });
    async function unreadAt(time) {
        const { buses, lines } = await api.approach('C');
        return buses.map(bus => isFeedUnread(bus, lines[0], iso(time)));
    }
    assert.deepEqual(await unreadAt('7:50'), [false, false]);
    api.later('7:55', PAUSES.fails);
    assert.deepEqual(await unreadAt('7:55'), [true, false]);
});

test('a bus that has left keeps its delay only while it is live', async t => {
    const api = await withLive(t, { now: '8:12', entities: [update([late(1, 240)])] });
    const { id: stopId } = await api.stop('B');
    const leftAt = async () => (await api.ask(DepartedAnswer, '/departed', { stopId })).buses[0].leftAt;
    assert.equal(await leftAt(), iso('8:09'));
    api.later('8:15', PAUSES.fails);
    assert.equal(await leftAt(), null);
});
