import assert from 'node:assert/strict';
import { test } from 'node:test';

import { reminderChoices, stateOf } from '../../includes/reminders/Reminder.js';
import { createReminders } from '../../includes/reminders/Reminders.js';
import { cancelled, late, msAt, scheduled, stale } from '../support/LiveBuses.js';

/** A phone whose notifications ring as its clock is moved on. */
async function phoneAt(now, { isAllowed = true, stored = null } = {}) {
    const clock = { ms: msAt(now), now: () => clock.ms };
    const [pending, rung] = [new Map(), []];
    const notifications = {
        requestPermission: async () => isAllowed,
        schedule: ({ id, title, afterMs }) => pending.set(id, { title, ms: clock.ms + afterMs }),
        cancel: id => pending.delete(id)
    };
    const storage = { getItem: async () => stored, setItem: async (_key, text) => (stored = text) };
    const reminders = createReminders({ storage, clock, notifications });
    await reminders.load();

    function waitUntil(time) {
        clock.ms = msAt(time);
        for (const [id, { title, ms }] of [...pending].filter(([, each]) => each.ms <= clock.ms)) {
            pending.delete(id);
            rung.push(`${new Date(ms + 9 * 3600_000).toISOString().slice(12, 16)} ${title}`);
        }
        return rung.sort();
    }
    return {
        reminders,
        waitUntil,
        set: (bus, minutesBefore = 5) => reminders.set({ stopId: 'stop', stopName: '駅前', bus, minutesBefore }),
        hear: (time, bus) => waitUntil(time) && reminders.follow('stop', [bus]),
        state: () => reminders.getState().items.map(reminder => stateOf(reminder, clock.ms))[0]
    };
}

const FIVE_MINUTES = 'あと5分でバスが発車します';

test('a reminder rings before its bus, and follows a delay', async () => {
    const phone = await phoneAt('8:50');
    await phone.set(scheduled());
    await phone.hear('9:00', late('9:16:30', '9:00'));
    assert.equal(phone.state(), 'set');
    assert.deepEqual(phone.waitUntil('9:12'), [`9:11 ${FIVE_MINUTES}`]);
    assert.equal(phone.state(), 'rung');
});

test('through a pause of the feed it rings once, by the last delay known', async () => {
    const phone = await phoneAt('9:10');
    await phone.set(late('9:27', '9:10'));
    await phone.hear('9:17', stale('9:27', '9:14'));
    await phone.hear('9:18', scheduled());
    await phone.hear('9:20', late('9:27', '9:20'));
    await phone.hear('9:23', late('9:30', '9:23'));
    assert.deepEqual(phone.waitUntil('9:40'), [`9:22 ${FIVE_MINUTES}`]);
});

test('a bus that makes up time rings at once, with the minutes that are really left', async () => {
    for (const [forecast, title] of [
        ['9:20', 'あと2分でバスが発車します'],
        ['9:17', 'まもなくバスが発車します']
    ]) {
        const phone = await phoneAt('9:10');
        await phone.set(late('9:27', '9:10'));
        await phone.hear('9:18', late(forecast, '9:18'));
        assert.deepEqual(phone.waitUntil('9:40'), [`9:18 ${title}`]);
    }
});

test('a cancellation is told once, also after the reminder has rung', async () => {
    const phone = await phoneAt('8:50');
    await phone.set(scheduled());
    await Promise.all([phone.hear('9:08', cancelled('9:08')), phone.hear('9:08', cancelled('9:08'))]);
    await phone.hear('9:09', cancelled('9:09'));
    assert.equal(phone.state(), 'calledOff');
    assert.match(phone.waitUntil('9:30').join(), /^9:07 あと5分[^,]*,9:08 [^,]*運休[^,]*$/);
});

test('a withdrawn cancellation is told, and the reminder rings after all', async () => {
    const phone = await phoneAt('8:50');
    await phone.set(scheduled());
    await phone.hear('8:55', cancelled('8:55'));
    await phone.hear('9:00', scheduled('9:00'));
    assert.match(phone.waitUntil('9:30').join(), /^8:55 [^,]*,9:00 [^,]*取り消されました,9:07 あと5分[^,]*$/);
});

test('a bus that has gone early is not announced as coming', async () => {
    const phone = await phoneAt('8:50');
    await phone.set(scheduled(), 3);
    await phone.hear('9:08', { ...scheduled('9:08'), status: 'passed' });
    assert.equal(phone.state(), 'left');
    assert.match(phone.waitUntil('9:30').join(), /^9:08 [^,]*早く発車しました$/);
});

test('a cancelled or refused reminder does not ring', async () => {
    const [phone, refusing] = [await phoneAt('8:50'), await phoneAt('8:50', { isAllowed: false })];
    await phone.set(scheduled());
    await phone.reminders.cancel(phone.reminders.getState().items[0].id);
    assert.equal(await refusing.set(scheduled()), false);
    for (const each of [phone, refusing]) {
        assert.deepEqual([each.waitUntil('9:30'), each.state()], [[], undefined]);
    }
});

test('a reminder stored by release 0.2.0 opens and follows its bus', async () => {
    const departAt = '2026-06-02T09:12:00+09:00';
    const item = { stopId: 'stop', stopName: '駅前', headsign: '病院', departAt, minutesBefore: 5, isCalledOff: false };
    const stored = JSON.stringify({ version: 1, item: { id: `stop line way ${departAt} 病院`, ...item } });
    const phone = await phoneAt('8:50', { stored });
    assert.equal(phone.state(), 'set');
    await phone.hear('9:00', late('9:15', '9:00'));
    assert.deepEqual(phone.waitUntil('9:30'), [`9:10 ${FIVE_MINUTES}`]);
});

test('the choices are the leads that are still ahead, and a coach has longer ones', () => {
    assert.deepEqual(reminderChoices(scheduled(), msAt('9:05'), { kind: 'local' }), [3, 5]);
    assert.deepEqual(reminderChoices(stale('9:27', '9:10'), msAt('9:15'), { kind: 'local' }), [3, 5, 10]);
    assert.deepEqual(reminderChoices(cancelled('8:00'), msAt('8:00'), { kind: 'local' }), []);
    assert.equal(reminderChoices(scheduled(), msAt('6:00'), { kind: 'highway' }).at(-1), 120);
});
