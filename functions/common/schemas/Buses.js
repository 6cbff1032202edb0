import { z } from 'zod';

import { DayType, Id, Moment, optionalText, WebLink } from './Basics.js';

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

/** What a departure, a ride and a bus leg all say about the bus at its boarding pole. */
export const boarding = {
    tripId: Id,
    lineId: Id,
    direction: Id,
    headsign: z.string(),
    via: optionalText,
    pole: optionalText,
    needsBooking: z.boolean(),
    note: optionalText,
    scheduledTime: Moment,
    realtimeTime: Moment.nullable(),
    status: z.enum(['scheduled', 'waiting', 'running', 'cancelled', 'skipped', 'passed']),
    /** The last forecast of a bus whose live data has gone stale. */
    staleTime: Moment.nullable(),
    approach: Approach.nullable()
};

export const Departure = z.object({ ...boarding, stopId: Id, dayType: DayType });

export const Alert = z.object({ id: z.string(), title: z.string(), text: z.string(), url: WebLink.nullable() });
