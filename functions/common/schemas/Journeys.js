import { z } from 'zod';

import { fare, Id, Moment, optionalText, Path, position, span } from './Basics.js';
import { Alert, boarding } from './Buses.js';
import { Line, lines } from './Lines.js';
import { Time } from './Requests.js';

/** Twice a route's five buses, since a change of plan adds a new route to the buses that the rider is on. */
const MOST_RIDES = 10;

/** A run as a rider knows it: its line, its sign and the timetable's time at a Stop. It outlives a trip's id. */
export const RunKey = z.object({ lineId: Id, headsign: z.string().max(200), fromStopId: Id, departAt: Time });

/** `stopCount` says which visit is meant where a loop calls at `toStopId` twice. */
const RideKey = RunKey.extend({ toStopId: Id, stopCount: z.int().positive().default(1) });

export const RidesRequest = z.object({
    rides: z.array(RideKey).min(1).max(MOST_RIDES),
    withPaths: z.boolean().default(false),
    /** A coming run that has left the timetable is replaced by the nearest one to its time. */
    orRetimed: z.boolean().default(false)
});

export const DepartedQuery = z.object({ stopId: Id, toStopId: Id.optional() });

/** The times are the timetable's. */
const Call = z.object({
    stopId: Id,
    name: z.string(),
    reading: optionalText,
    pole: optionalText,
    ...position,
    ...span,
    /** How many patterns call at its Stop, or 0 where a rider cannot get off. */
    connections: z.int(),
    /** The road from the call before, where the feed has a shape. */
    path: Path.nullable()
});

/** What the timetable says about a ride. */
export const PlannedRide = z.object({
    line: Line,
    headsign: z.string(),
    via: optionalText,
    pole: optionalText,
    poleToward: optionalText.default(null),
    needsBooking: z.boolean(),
    ...fare,
    calls: z.array(Call).min(2),
    /** The next few calls after the rider's, in case they have to ride on. */
    beyond: z.array(Call),
    /** The following bus between the same two Stops. */
    next: z.object(span).nullable()
});

/** What live data says about a ride. */
export const RideReport = z.object({
    bus: z.object(boarding),
    /** The whole run is cancelled, or it skips the call where the rider boards or alights. */
    calledOff: z.enum(['run', 'boarding', 'alighting']).nullable(),
    /** Times by call. `passed` is the last call left and `reached` the last come to, both below 0 before the ride. */
    forecast: z
        .object({
            updatedAt: Moment,
            arrivals: z.array(Moment),
            departures: z.array(Moment),
            passed: z.int(),
            reached: z.int(),
            /** The bus was seen there, and not placed by its forecast times. */
            isLocated: z.boolean()
        })
        .nullable()
});

/** A ride is null when no run of the timetable fits its key. */
export const RidesAnswer = z.object({
    rides: z.array(z.object({ ride: PlannedRide, report: RideReport }).nullable()),
    alerts: z.array(Alert)
});

export const RunStopsAnswer = z.object({
    stops: z.array(Call.pick({ stopId: true, name: true, reading: true }).extend({ stopCount: z.int() }))
});

export const DepartedAnswer = z.object({
    /** `leftAt` is when live data says that it left, or is about to. */
    buses: z.array(z.object({ ...boarding, leftAt: Moment.nullable() })),
    lines
});
