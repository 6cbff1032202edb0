import { z } from 'zod';

import { DEFAULT_PREFERENCES, PACES } from '../RouteChoices.js';
import { CalendarDate, fare, Id, Moment, optionalText, Path, span, Yen } from './Basics.js';
import { Alert, boarding } from './Buses.js';
import { lines } from './Lines.js';
import { Time } from './Requests.js';
import { Place, Stop } from './Stops.js';

const LegEnd = Place.extend({ pole: optionalText });

const NamedStop = Stop.pick({ id: true, name: true });

const OptionalSpan = z.object(span).nullable().default(null);

const leg = { from: LegEnd, to: LegEnd, ...span, path: Path };

const WalkLeg = z.object({
    type: z.literal('walk'),
    ...leg,
    lineId: z.null(),
    fareYen: z.null(),
    distanceMeters: z.int(),
    followsStreets: z.boolean()
});

const BusLeg = z.object({
    type: z.literal('bus'),
    ...leg,
    ...boarding,
    ...fare,
    scheduledArriveAt: Moment,
    stayAboard: z.boolean(),
    waitMinutes: z.int(),
    /** Whether the wait before this bus is a night at the stop. */
    overnightWait: z.boolean().default(false),
    /** The minutes that the change onto this bus needs, and those in hand beyond them. Null where there is no change. */
    transferMinutes: z.int().nullable().default(null),
    spareMinutes: z.int().nullable().default(null),
    tightTransfer: z.boolean(),
    /** After a tight transfer: the next way on from this pole to the destination, if there is one. */
    ifMissed: OptionalSpan,
    alertIds: z.array(z.string()).default([]),
    assumedHoliday: z.boolean().default(false),
    /** Where the leg starts and ends among its trip's calls. */
    calls: z.tuple([z.int(), z.int()]),
    passing: z.array(z.object({ stopId: Id, name: z.string(), time: Moment }))
});

export const Route = z.object({
    id: Id,
    legs: z.array(z.discriminatedUnion('type', [WalkLeg, BusLeg])).min(1),
    ...span,
    totalFareYen: Yen,
    lowestTotalFareYen: Yen,
    transfers: z.int(),
    walkMinutes: z.int(),
    longWait: z.boolean(),
    overnightWait: z.boolean().default(false),
    merits: z.array(z.enum(['earliest', 'cheapest', 'easiest'])),
    /** A quicker way to take the same bus: on at the stop `fromName` and off at `toName`, with a walk. */
    shortcut: z
        .object({ ...span, fromName: z.string(), toName: z.string(), walkMinutes: z.int() })
        .nullable()
        .default(null)
});

const RouteEnd = Place.refine(place => place.kind !== 'stop' || place.stopId, {
    path: ['stopId'],
    message: 'a stop needs its id'
});

const MOST_TRANSFER_MINUTES = 15;

export const RoutePreferences = z.object({
    pace: z.enum(Object.keys(PACES)).default(DEFAULT_PREFERENCES.pace),
    lessWalking: z.boolean().default(DEFAULT_PREFERENCES.lessWalking),
    transferMinutes: z
        .int()
        .min(DEFAULT_PREFERENCES.transferMinutes)
        .max(MOST_TRANSFER_MINUTES)
        .default(DEFAULT_PREFERENCES.transferMinutes)
});

export const RouteRequest = z
    .object({
        from: RouteEnd,
        to: RouteEnd,
        time: Time,
        mode: z.enum(['departure', 'arrival', 'first', 'last']).default('departure'),
        preferences: RoutePreferences.default(DEFAULT_PREFERENCES),
        /** Asks for `lastRoute` too. */
        namesLast: z.boolean().default(false),
        /** The rider steps off a bus at `from` at `time`, so boarding the first bus is a transfer. */
        afterBus: z.boolean().default(false)
    })
    .refine(request => !request.afterBus || request.from.kind === 'stop', {
        path: ['afterBus'],
        message: 'needs a stop as the origin'
    });

export const RouteAnswer = z.object({
    routes: z.array(Route),
    lines,
    /** The arrive-by time that finds the routes before these, and the depart-at time for those after. */
    earlierTime: Moment.nullable(),
    laterTime: Moment.nullable(),
    reason: z
        .enum(['no_stop_near_origin', 'no_stop_near_destination', 'not_published', 'not_connected', 'no_service'])
        .nullable(),
    notice: z.enum(['last_bus_gone', 'no_bus_today', 'not_today', 'too_late']).nullable().default(null),
    /** A late bus whose live data has gone stale. Its time has passed, but it may still come. */
    overdueBus: z
        .object({ ...boarding, from: NamedStop, to: NamedStop })
        .nullable()
        .default(null),
    /** With `too_late`: the soonest route for a rider who leaves now. */
    soonestRoute: OptionalSpan,
    /** The last way of the timetable day. */
    lastRoute: OptionalSpan,
    /** The timetable day that the search was about. */
    date: CalendarDate.optional(),
    /** False if a line near either end has no timetable for that day yet, so that routes may be missing. */
    published: z.boolean().default(true),
    /** Whether the answer rests on assuming Sunday service for a holiday that a feed does not list. */
    assumedHoliday: z.boolean().default(false),
    alerts: z.array(Alert).default([])
});
