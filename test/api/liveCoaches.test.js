import assert from 'node:assert/strict';
import { test } from 'node:test';

import { AreasAnswer, HighwayAnswer } from '../../functions/common/schemas/Highway.js';
import { canBoard, coachFor, rideOfCoach, sortCoaches } from '../../includes/highway/Coaches.js';
import { reminderIdOf } from '../../includes/reminders/Reminder.js';
import { late, leaves, marked, skips, update, withLive } from '../support/LiveLine.js';
import { hhmm, TUESDAY } from '../support/TestBackend.js';
import { tinyFeed } from '../support/TinyFeed.js';

async function withCoaches(t) {
    const feed = tinyFeed(['R1: A 8:00, B 9:00', 'R1: A 10:00, B 11:00'], { at: { A: [0, 0], B: [60_000, 0] } });
    const api = await withLive(t, { now: '7:00', feed, entities: [] });
    const [from] = (await api.ask(AreasAnswer, '/highway/areas', { q: 'A' })).areas;
    const [to] = (await api.ask(AreasAnswer, '/highway/areas', { from: from.id })).areas;
    const search = () => api.ask(HighwayAnswer, '/highway', { from: from.id, to: to.id, date: TUESDAY });
    const coaches = async () =>
        sortCoaches(
            (await search()).rides.map(ride => coachFor(ride, { from, to })),
            'byTime',
            api.clock.now()
        );
    return { ...api, search, coaches };
}

test('a coach search offers the coaches that live data says can be boarded, and those first', async t => {
    const api = await withCoaches(t);
    const describe = coach =>
        `${hhmm(coach.departAt)} ${canBoard(coach, api.clock.now()) ? 'offered' : rideOfCoach(coach).bus.status}`;
    const extra = marked('ADDED', { tripId: 'extra', routeId: 'R1' }, [leaves('A', '9:00'), leaves('B', '10:00')]);
    for (const [time, entity, expected] of [
        ['7:10', marked('CANCELED'), '10:00 offered, 8:00 cancelled'],
        ['7:20', update([skips(2)]), '10:00 offered, 8:00 skipped'],
        ['7:30', marked('DELETED'), '10:00 offered'],
        ['7:40', extra, '8:00 offered, 9:00 offered, 10:00 offered'],
        ['8:10', update([late(1, 1200)]), '8:00 offered, 10:00 offered']
    ]) {
        api.later(time, [entity]);
        assert.equal((await api.coaches()).map(describe).join(', '), expected);
    }
});

test("a coach carries its alerts, and its reminder follows its stop's board", async t => {
    const api = await withCoaches(t);
    api.later('7:30', [{ alert: { effect: 'NO_SERVICE', informedEntity: [{ routeId: 'R1' }] } }]);
    const { bus, from } = rideOfCoach((await api.coaches())[0]);
    assert.deepEqual(bus.alertIds, [(await api.search()).alerts[0].id]);
    assert.equal(reminderIdOf(from.id, bus), reminderIdOf(from.id, (await api.approach('A')).buses[0]));
});
