import { z } from 'zod';

import { DayType, Id, Moment, optionalText, WebLink } from './Basics.js';
import { sign } from './Lines.js';

/** The narrowest thing that an alert is about, narrowest first. */
export const ALERT_SCOPES = ['bus', 'stop', 'line', 'operator'];
export const ALERT_LEVELS = ['severe', 'warning', 'info'];

export const Approach = z.object({
    tripId: Id,
    stopId: Id,
    stopsAway: z.int().nonnegative().nullable(),
    minutesToArrival: z.int().nonnegative(),
    updatedAt: Moment,
    /** The Stops just before this one, nearest last, back to the bus or at most three. */
    previousStops: z.array(z.string()),
    lastReachedStop: optionalText
});

/** What is known of a bus beyond its timetable. An optional field is left out when there is nothing to say. */
export const liveState = {
    status: z.enum(['scheduled', 'waiting', 'running', 'cancelled', 'skipped', 'passed']),
    realtimeTime: Moment.nullable(),
    /** The forecast where a ride ends. */
    realtimeArrival: Moment.optional(),
    /** When it leaves by the last delay that we knew, if it has no live forecast. */
    staleTime: Moment.nullable(),
    approach: Approach.nullable(),
    /** The moment of the feed that all this rests on. Without it, the backend could not read the feed. */
    checkedAt: Moment.optional(),
    /** When we learnt that it is cancelled or does not stop. */
    calledOffAt: Moment.optional(),
    /** It does not stop because the stop itself is closed. */
    isStopClosed: z.boolean().optional(),
    /** It is cancelled, and is to be left out of lists. */
    isRemoved: z.boolean().optional(),
    crowding: z.enum(['seats', 'fewSeats', 'standing', 'crowded', 'full', 'closed']).optional(),
    isAccessible: z.boolean().optional(),
    newHeadsign: z.string().optional(),
    newPole: z.string().optional()
};

/** What a departure, a ride and a bus leg all say about the bus at its boarding pole. */
export const boarding = {
    tripId: Id,
    lineId: Id,
    ...sign,
    scheduledTime: Moment,
    ...liveState,
    /** It is not in the timetable. */
    isExtra: z.boolean().optional(),
    /** Every alert that concerns it, and the words of one that is about this very bus. */
    alertIds: z.array(z.string()).optional(),
    notice: z.string().optional(),
    /** An alert suggests that the stop where it is boarded or left is closed. */
    mayNotStop: z.boolean().optional()
};

export const Departure = z.object({ ...boarding, stopId: Id, dayType: DayType });

/** What a stop's board tells besides the buses that are due. The defaults are for answers saved by release 0.2.0. */
export const liveNews = {
    /** Later buses that are called off, late, extra or under a notice, and removed ones, to put a timetable right. */
    changed: z.array(Departure).default([]),
    /** The lines whose live feed has failed or stands still. */
    silentLineIds: z.array(Id).default([])
};

export const Alert = z.object({
    id: z.string(),
    title: z.string(),
    text: z.string(),
    url: WebLink.nullable(),
    scope: z.enum(ALERT_SCOPES).default('operator'),
    level: z.enum(ALERT_LEVELS).default('info'),
    /** The lines in the answer that it concerns. */
    lineIds: z.array(Id).default([]),
    /** If it is about certain buses, when the first two of those in the answer leave. */
    busTimes: z.array(Moment).default([])
});
