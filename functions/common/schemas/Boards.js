import { z } from 'zod';

import { NEARBY, NEAREST_RIDES } from '../Limits.js';
import { fare, Id, Moment, optionalText, span } from './Basics.js';
import { Alert, boarding, Departure, liveNews } from './Buses.js';
import { Direction, lines, sign } from './Lines.js';
import { askedPosition, numeric, Time, whichDay } from './Requests.js';
import { Stop } from './Stops.js';
import { DayTable, serviceDay } from './Timetables.js';

/** The most rides that a premium rider gets around a time. */
export const MOST_RIDES = 30;

export const NearbyQuery = z.object({
    ...askedPosition,
    later: numeric(z.int().min(0).max(NEARBY.laterBuses)).default(NEARBY.laterBuses)
});

export const PairQuery = z.object({ fromStopId: Id, toStopId: Id });

export const StopToStopQuery = PairQuery.extend({
    time: Time.optional(),
    mode: z.enum(['departure', 'arrival']).default('departure'),
    count: numeric(z.int().min(1).max(MOST_RIDES)).default(NEAREST_RIDES),
    ...whichDay
});

/** What a board and a nearby card say of their Stop today. The defaults let a board that 0.2.0 saved be read. */
const stopToday = {
    alerts: z.array(Alert),
    published: z.boolean(),
    assumedHoliday: z.boolean().default(false),
    /** Its timetable has buses, but all are called off, as at a closed stop. */
    suspended: z.boolean().default(false)
};

export const NearbyAnswer = z.object({
    stops: z.array(
        Stop.extend({
            distanceMeters: z.int(),
            next: Departure.nullable(),
            later: z.array(Departure),
            /** The coming buses that go the way of `next`, then those of the other way if there is one. */
            ways: z.array(z.array(Departure)),
            ...stopToday
        })
    ),
    lines
});

export const ApproachAnswer = z.object({
    stop: Stop,
    buses: z.array(Departure),
    leftEarly: z.array(Departure),
    ...liveNews,
    /** No bus up to this time is missing from `buses`. After it they hold only the next bus of a way. */
    listedUntil: Moment.optional(),
    directions: z.array(Direction.pick({ id: true, name: true })),
    setDownOnly: z.boolean().default(false),
    ...stopToday,
    lines
});

/** What holds for a ride on any day. `stopCount` is the number of hops. */
const course = { ...fare, arrivalPole: optionalText, stopCount: z.int() };

const Ride = z.object({ ...boarding, ...span, ...course });

/** Two Stops are `connected` if a bus goes from one to the other on some day. */
const pair = { from: Stop, to: Stop, connected: z.boolean() };

export const StopToStopAnswer = z.object({
    ...serviceDay,
    ...pair,
    rides: z.array(Ride),
    /** Whether the day has rides after these. If not, `nextDayRide` is the first of the next day that has any. */
    hasMore: z.boolean(),
    nextDayRide: Ride.nullable(),
    /** The rides and the lines of the whole day. */
    rideCount: z.int(),
    lineCount: z.int(),
    alerts: z.array(Alert),
    lines
});

/** A pair's coming days, packed small enough to keep offline. */
export const RideWeekAnswer = z.object({
    ...pair,
    signs: z.array(z.object({ lineId: Id, ...sign, ...course })),
    tables: z.array(DayTable.extend({ rideMinutes: z.array(z.int()) })),
    lines
});

export const DestinationsAnswer = z.object({
    from: Stop,
    stops: z.array(Stop.pick({ id: true, name: true, reading: true }).extend({ minutes: z.int(), after: z.string() }))
});
