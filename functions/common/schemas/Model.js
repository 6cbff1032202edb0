import { z } from 'zod';

import { DAY_TYPES } from '../Days.js';

export const Id = z.string().regex(/^[\w-]{1,64}$/);
export const Moment = z.iso.datetime({ offset: true });
export const CalendarDate = z.iso.date();
export const DayType = z.enum(DAY_TYPES);
const Plan = z.enum(['monthly', 'yearly']);
export const WebLink = z.url({ protocol: /^https?$/ });
export const Latitude = z.number().min(-90).max(90);
export const Longitude = z.number().min(-180).max(180);
export const Path = z.array(z.tuple([Latitude, Longitude]));

const position = { lat: Latitude, lon: Longitude };
const optionalText = z.string().nullable();
const Yen = z.int().nonnegative().nullable();

export const Stop = z.object({
    id: Id,
    name: z.string(),
    reading: optionalText,
    ...position,
    municipality: optionalText,
    operatorIds: z.array(Id),
    operatorNames: z.array(z.string()),
    hasRealtime: z.boolean()
});

export const Pole = z.object({ label: optionalText, ...position });

export const Operator = z.object({
    id: Id,
    name: z.string(),
    region: z.string(),
    prefecture: z.string(),
    hasRealtime: z.boolean(),
    url: WebLink.nullable(),
    dataset: z.string(),
    publisher: z.string(),
    sourceUrl: WebLink.nullable(),
    licence: z.string(),
    lastDate: CalendarDate
});

export const Line = z.object({
    id: Id,
    operatorId: Id,
    operatorName: z.string(),
    shortName: z.string(),
    longName: z.string(),
    color: optionalText,
    kind: z.enum(['local', 'highway', 'airport']),
    hasRealtime: z.boolean()
});

/** One way that a line leaves a Stop, named after the next Stop. */
export const Direction = z.object({
    id: Id,
    name: z.string(),
    headsigns: z.array(z.string()),
    poles: z.array(z.string())
});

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
const boarding = {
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

export const Place = z.object({
    kind: z.enum(['currentLocation', 'stop', 'station', 'facility', 'address', 'home', 'work']),
    label: z.string().max(200),
    ...position,
    stopId: Id.nullable().default(null)
});

const LegEnd = Place.extend({ pole: optionalText });
const span = { departAt: Moment, arriveAt: Moment };
const fare = { fareYen: Yen, lowestFareYen: Yen };

export const Ride = z.object({ ...boarding, ...span, ...fare, arrivalPole: optionalText, stopCount: z.int() });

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
    tightTransfer: z.boolean(),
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
    merits: z.array(z.enum(['earliest', 'cheapest', 'easiest']))
});

export const Alert = z.object({ id: z.string(), title: z.string(), text: z.string(), url: WebLink.nullable() });

export const Area = z.object({
    id: Id,
    name: z.string(),
    kind: z.enum(['city', 'airport']),
    prefecture: optionalText
});

const CoachCall = z.object({ stopId: Id, name: z.string(), pole: optionalText, time: Moment, ...position, ...fare });

export const CoachRide = z.object({
    tripId: Id,
    lineId: Id,
    operatorId: Id,
    headsign: z.string(),
    ...span,
    ...fare,
    overnight: z.boolean(),
    needsBooking: z.boolean(),
    notes: z.array(z.string()),
    bookingUrl: WebLink.nullable(),
    boardings: z.array(CoachCall).min(1),
    alightings: z.array(CoachCall).min(1)
});

export const Entitlement = z.object({
    premium: z.boolean(),
    plan: Plan.nullable(),
    expiresAt: Moment.nullable(),
    inTrial: z.boolean()
});
