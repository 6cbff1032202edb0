import { z } from 'zod';

import { PLAN_LIMITS } from '../Limits.js';
import { unique } from '../Lists.js';
import { CalendarDate, DayType, Id, Moment, optionalText, Path } from './Basics.js';
import { Departure } from './Buses.js';
import { Line, LineAtStop, lines, Pole } from './Lines.js';
import { whichDay } from './Requests.js';
import { Stop } from './Stops.js';

export const TimetableQuery = z.object({
    stopId: Id,
    lineIds: z
        .string()
        .transform(list => list.split(','))
        .pipe(z.array(Id).max(PLAN_LIMITS.premium.lines))
        .transform(unique),
    ...whichDay
});

export const WeekQuery = z.object({ stopId: Id, lineId: Id });

export const LineStopsQuery = z.object({
    lineId: Id,
    tripId: Id.optional(),
    stopId: Id.optional(),
    direction: Id.optional()
});

export const StopAnswer = z.object({ stop: Stop.extend({ poles: z.array(Pole) }), lines: z.array(LineAtStop) });

export const serviceDay = {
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
