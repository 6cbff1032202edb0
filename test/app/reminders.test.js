import AsyncStorage from '@react-native-async-storage/async-storage';

import { createReminders } from '../../includes/reminders/Reminders.js';
import { at, BUS, clockAt, STOP } from './Fixtures.js';

async function remindFiveMinutesBefore({ isAllowed = true } = {}) {
    const pending = new Map();
    const notifications = {
        requestPermission: async () => isAllowed,
        schedule: each => pending.set(each.id, each),
        cancel: id => pending.delete(id)
    };
    const clock = clockAt('02 08:40');
    const reminders = createReminders({ storage: AsyncStorage, clock, notifications });
    const isSet = await reminders.set({ stopId: STOP.id, stopName: STOP.name, bus: BUS, minutesBefore: 5 });
    return {
        reminders,
        clock,
        isSet,
        pending: () => [...pending.values()].map(({ afterMs, title, body }) => `${afterMs / 60_000} ${title} ${body}`)
    };
}

const LATE = { ...BUS, status: 'running', realtimeTime: '2026-06-02T09:04:30+09:00' };

test('a reminder rings before its bus, follows a delay, and can be cancelled', async () => {
    const { reminders, pending } = await remindFiveMinutesBefore();
    expect(pending()).toEqual(['15 あと5分でバスが発車します みなと駅前 9:00発 県立病院 行']);
    await reminders.follow(STOP.id, [LATE]);
    expect(pending()).toEqual(['19 あと5分でバスが発車します みなと駅前 9:04発 県立病院 行']);
    await reminders.cancel(reminders.getState().items[0].id);
    expect([pending(), reminders.getState().items]).toEqual([[], []]);
});

test('one that has rung does not ring again for a delay, but does for a cancellation', async () => {
    const { reminders, clock, pending } = await remindFiveMinutesBefore();
    const before = pending();
    clock.ms = at('02 08:56');
    await reminders.follow(STOP.id, [LATE]);
    expect(pending()).toEqual(before);
    await reminders.follow(STOP.id, [{ ...BUS, status: 'cancelled' }]);
    expect(pending()[0]).toMatch(/^0 .*運休/);
});

test('without permission nothing is set', async () => {
    const { isSet, pending } = await remindFiveMinutesBefore({ isAllowed: false });
    expect([isSet, pending()]).toEqual([false, []]);
});
