import { z } from 'zod';

import {
    Alert,
    Area,
    CalendarDate,
    CoachRide,
    DayType,
    Departure,
    Direction,
    Id,
    Line,
    Moment,
    Operator,
    Path,
    Place,
    Pole,
    Ride,
    Route,
    Stop
} from './Model.js';

const lines = z.array(Line);
const optionalText = z.string().nullable();
const LineAtStop = Line.extend({ directions: z.array(Direction) });

export const NearbyAnswer = z.object({
    stops: z.array(Stop.extend({ distanceMeters: z.int(), next: Departure.nullable(), later: z.array(Departure) })),
    lines
});

export const StopSearchAnswer = z.object({ stops: z.array(Stop) });

export const StopAnswer = z.object({ stop: Stop.extend({ poles: z.array(Pole) }), lines: z.array(LineAtStop) });

const serviceDay = {
    date: CalendarDate,
    dayType: DayType,
    published: z.boolean(),
    nextServiceDate: CalendarDate.nullable()
};

export const TimetableAnswer = z.object({
    ...serviceDay,
    special: z.boolean(),
    validOn: z.array(CalendarDate),
    departures: z.array(Departure),
    lines
});

/** One line's coming days at a Stop, packed small enough to keep offline. */
export const WeekAnswer = z.object({
    stop: Stop,
    line: LineAtStop,
    signs: z.array(
        Departure.pick({ direction: true, headsign: true, via: true, pole: true, needsBooking: true, note: true })
    ),
    tables: z.array(
        z.object({
            validOn: z.array(CalendarDate),
            specialOn: z.array(CalendarDate),
            published: z.boolean(),
            minutes: z.array(z.int()),
            signs: z.array(z.int())
        })
    )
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

export const RouteAnswer = z.object({
    routes: z.array(Route),
    lines,
    /** The arrive-by time that finds the routes before these, and the depart-at time for those after. */
    earlierTime: Moment.nullable(),
    laterTime: Moment.nullable(),
    reason: z
        .enum(['no_stop_near_origin', 'no_stop_near_destination', 'not_published', 'not_connected', 'no_service'])
        .nullable()
});

export const LineStopsAnswer = z.object({
    line: Line,
    tripId: Id,
    courses: z.array(z.object({ tripId: Id, origin: z.string(), headsign: z.string(), stopCount: z.int() })),
    stops: z.array(Stop.extend({ pole: optionalText, minutesFromStart: z.int() })),
    path: Path,
    buses: z.array(
        z.object({
            tripId: Id,
            headsign: z.string(),
            reachedIndex: z.int(),
            delayMinutes: z.int(),
            updatedAt: Moment,
            lat: z.number(),
            lon: z.number()
        })
    )
});

export const TripPathAnswer = z.object({ path: Path });

export const PlaceSearchAnswer = z.object({
    places: z.array(Place.extend({ category: z.string(), area: z.string(), approximate: z.boolean() }))
});

export const AreasAnswer = z.object({ areas: z.array(Area) });

export const HighwayAnswer = z.object({ published: z.boolean(), rides: z.array(CoachRide), lines });

export const OperatorsAnswer = z.object({ operators: z.array(Operator) });
