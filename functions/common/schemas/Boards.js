import { z } from 'zod';

import { fare, Id, optionalText, span } from './Basics.js';
import { Alert, boarding, Departure } from './Buses.js';
import { Direction, lines } from './Lines.js';
import { askedPosition, Time, whichDay } from './Requests.js';
import { Stop } from './Stops.js';
import { serviceDay } from './Timetables.js';

export const Ride = z.object({ ...boarding, ...span, ...fare, arrivalPole: optionalText, stopCount: z.int() });

export const NearbyQuery = z.object(askedPosition);

export const StopToStopQuery = z.object({
    fromStopId: Id,
    toStopId: Id,
    time: Time.optional(),
    mode: z.enum(['departure', 'arrival']).default('departure'),
    ...whichDay
});

export const NearbyAnswer = z.object({
    stops: z.array(Stop.extend({ distanceMeters: z.int(), next: Departure.nullable(), later: z.array(Departure) })),
    lines
});

export const ApproachAnswer = z.object({
    stop: Stop,
    buses: z.array(Departure),
    leftEarly: z.array(Departure),
    directions: z.array(Direction.pick({ id: true, name: true })),
    alerts: z.array(Alert),
    published: z.boolean(),
    lines
});

export const StopToStopAnswer = z.object({ ...serviceDay, connected: z.boolean(), rides: z.array(Ride), lines });
