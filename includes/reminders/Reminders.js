import { z } from 'zod';

import { expectedMs, isCalledOff } from '../../functions/common/Buses.js';
import { Id, Moment } from '../../functions/common/schemas/Basics.js';
import { isoAt, MINUTE_MS, minuteAt, msOfMinute } from '../../functions/common/Time.js';
import { busKey } from '../live/LiveBuses.js';
import { createStoredList } from '../stores/StoredList.js';
import { clockTime } from '../text/Format.js';
import { boundFor } from '../text/LineWords.js';
import { t } from '../text/Text.js';

export const REMINDER_MINUTES = [3, 5, 10, 15, 30];

const Reminder = z.looseObject({
    id: z.string(),
    stopId: Id,
    stopName: z.string(),
    headsign: z.string(),
    departAt: Moment,
    minutesBefore: z.int(),
    isCalledOff: z.boolean()
});

export const reminderIdOf = (stopId, bus) => `${stopId} ${busKey(bus)}`;

/** A bus's expected minute. Seconds are dropped, so that a forecast that wobbles does not reschedule anything. */
const departureMsOf = bus => msOfMinute(minuteAt(expectedMs(bus)));

export const reminderChoices = (bus, nowMs) =>
    REMINDER_MINUTES.filter(minutes => departureMsOf(bus) - minutes * MINUTE_MS > nowMs);

export const ringMsOf = reminder => Date.parse(reminder.departAt) - reminder.minutesBefore * MINUTE_MS;

export function createReminders({ storage, clock, notifications }) {
    const list = createStoredList(storage, 'reminders', Reminder);
    const without = id => reminders =>
        reminders.filter(other => other.id !== id && Date.parse(other.departAt) > clock.now());

    async function arm(reminder) {
        const words = {
            stop: reminder.stopName,
            time: clockTime(reminder.departAt),
            destination: boundFor(reminder.headsign)
        };
        const ringMs = reminder.isCalledOff ? clock.now() : Math.max(clock.now(), ringMsOf(reminder));
        const minutes = Math.round((Date.parse(reminder.departAt) - ringMs) / MINUTE_MS);
        const title = reminder.isCalledOff ? t('reminder.calledOff') : t('reminder.title', { minutes });
        await notifications.schedule({
            id: reminder.id,
            title,
            body: t('reminder.body', words),
            afterMs: ringMs - clock.now()
        });
        await list
            .update(reminders => [...without(reminder.id)(reminders), reminder])
            .catch(async error => {
                // A reminder that is not in the list could never be cancelled.
                await notifications.cancel(reminder.id);
                throw error;
            });
    }

    return Object.assign(list, {
        /** False if the rider does not allow notifications. */
        async set({ stopId, stopName, bus, minutesBefore }) {
            if (!(await notifications.requestPermission())) {
                return false;
            }
            const departAt = isoAt(departureMsOf(bus));
            await arm({
                id: reminderIdOf(stopId, bus),
                stopId,
                stopName,
                headsign: bus.headsign,
                departAt,
                minutesBefore,
                isCalledOff: false
            });
            return true;
        },

        async cancel(id) {
            await notifications.cancel(id);
            await list.update(without(id));
        },

        /** Moves the reminders at a stop that have not rung yet to their buses' latest times, and tells of a cancellation. */
        async follow(stopId, buses) {
            for (const bus of buses) {
                const reminder = list.getState().items.find(({ id }) => id === reminderIdOf(stopId, bus));
                const latest = { ...reminder, departAt: isoAt(departureMsOf(bus)), isCalledOff: isCalledOff(bus) };
                const hasMoved = reminder && latest.departAt !== reminder.departAt && ringMsOf(reminder) > clock.now();
                if (hasMoved || (reminder && latest.isCalledOff !== reminder.isCalledOff)) {
                    await arm(latest);
                }
            }
        }
    });
}
