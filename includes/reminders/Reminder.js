import { z } from 'zod';

import { isCalledOff } from '../../functions/common/Buses.js';
import { Id, Moment } from '../../functions/common/schemas/Basics.js';
import { isoAt, isoOfMinute, MINUTE_MS, minuteOfIso } from '../../functions/common/Time.js';
import { busKey } from '../live/LiveBuses.js';

const LEAD_MINUTES = { local: [3, 5, 10, 15, 30], coach: [5, 10, 15, 30, 60, 120] };

/** How long a reminder stays in the list after its bus's time. */
const LISTED_AFTER_MS = 10 * MINUTE_MS;

export const Reminder = z.looseObject({
    id: z.string(),
    stopId: Id,
    stopName: z.string(),
    headsign: z.string(),
    /** When its bus is expected to leave, by the best that we know. */
    departAt: Moment,
    minutesBefore: z.int(),
    isCalledOff: z.boolean(),
    /** Its bus went before it could ring. */
    hasLeft: z.boolean().optional(),
    /** When it rings or rang. Release 0.2.0 did not store this. */
    ringAt: Moment.optional()
});

export const reminderIdOf = (stopId, bus) => `${stopId} ${busKey(bus)}`;

/** Seconds are dropped, so that a forecast that wobbles does not reschedule anything. */
const wholeMinute = time => isoOfMinute(minuteOfIso(time));

export const bestDepartureOf = bus => wholeMinute(bus.realtimeTime ?? bus.staleTime ?? bus.scheduledTime);

const dueMsOf = ({ departAt, minutesBefore }) => Date.parse(departAt) - minutesBefore * MINUTE_MS;

export const ringMsOf = reminder => Date.parse(reminder.ringAt) || dueMsOf(reminder);

/** How many minutes before its bus a reminder may ring. */
export const leadsOf = line => (line.kind === 'local' ? LEAD_MINUTES.local : LEAD_MINUTES.coach);

/** The leads that a bus's reminder can still be given. */
export function reminderChoices(bus, nowMs, line) {
    const departAt = bestDepartureOf(bus);
    const leads = isCalledOff(bus) || bus.status === 'passed' ? [] : leadsOf(line);
    return leads.filter(minutesBefore => dueMsOf({ departAt, minutesBefore }) > nowMs);
}

/** `set`, `rung`, `calledOff` or `left`. */
export function stateOf(reminder, nowMs) {
    if (reminder.isCalledOff || reminder.hasLeft) {
        return reminder.isCalledOff ? 'calledOff' : 'left';
    }
    return ringMsOf(reminder) > nowMs ? 'set' : 'rung';
}

export const isListed = (reminder, nowMs) => Date.parse(reminder.departAt) + LISTED_AFTER_MS > nowMs;

/** A reminder that rings at its lead, or at once if that moment has passed. */
export const armed = (reminder, nowMs) => ({ ...reminder, ringAt: isoAt(Math.max(nowMs, dueMsOf(reminder))) });

/**
 * A reminder after the latest word on its bus, with the `news` to tell at once (`calledOff`, `restored` or `left`) and
 * whether it `isRearmed`. Null if nothing changes. An answer without a forecast moves nothing, and a reminder that has
 * rung does not ring again for a delay.
 */
export function afterNewsOf(bus, reminder, nowMs) {
    const state = stateOf(reminder, nowMs);
    if (isCalledOff(bus)) {
        return state === 'calledOff' ? null : { reminder: { ...reminder, isCalledOff: true }, news: 'calledOff' };
    }
    if (bus.status === 'passed') {
        return state === 'set' ? { reminder: { ...reminder, hasLeft: true }, news: 'left' } : null;
    }
    const departAt = (bus.realtimeTime ?? bus.staleTime) ? bestDepartureOf(bus) : reminder.departAt;
    const moved = { ...reminder, departAt, isCalledOff: false, hasLeft: false, ringAt: isoAt(ringMsOf(reminder)) };
    if (state === 'calledOff') {
        return { reminder: armed(moved, nowMs), news: 'restored', isRearmed: dueMsOf(moved) > nowMs };
    }
    if (departAt === reminder.departAt && state !== 'left') {
        return null;
    }
    return state === 'rung' ? { reminder: moved } : { reminder: armed(moved, nowMs), isRearmed: true };
}
