import { z } from 'zod';

import { PLAN_LIMITS } from '../Limits.js';
import { unique } from '../Lists.js';
import { CalendarDate, DayType, Id, Moment, optionalText, Path } from './Basics.js';
import { Departure } from './Buses.js';
import { Direction, Line, LineAtStop, lines, Pole, sign } from './Lines.js';
import { Time, whichDay } from './Requests.js';
import { Stop } from './Stops.js';

const MOST_DIRECTIONS = 30;

const listOf = (item, most) =>
    z
        .string()
        .transform(list => list.split(','))
        .pipe(z.array(item).max(most));

export const TimetableQuery = z.object({
    stopId: Id,
    lineIds: listOf(Id, PLAN_LIMITS.premium.lines).transform(unique),
    ...whichDay
});

export const WeekQuery = z.object({ stopId: Id, lineId: Id, date: whichDay.date });

/** `lineId.directionId` */
const LineAndDirection = z
    .string()
    .transform(pair => pair.split('.'))
    .pipe(z.tuple([Id, Id]));

export const OtherBusesQuery = z.object({
    stopId: Id,
    directions: listOf(LineAndDirection, MOST_DIRECTIONS),
    date: whichDay.date
});

export const LineStopsQuery = z.object({
    lineId: Id,
    tripId: Id.optional(),
    stopId: Id.optional(),
    direction: Id.optional(),
    time: Time.optional()
});

/** `poleIndex` points into the answer's `stop.poles`, at the one that most buses use, and `laterStops` into its own. */
const DirectionInFull = Direction.extend({
    poleIndex: z.int().nullable().default(null),
    laterStops: z.array(z.int()).default([])
});

export const StopAnswer = z.object({
    stop: Stop.extend({ poles: z.array(Pole) }),
    lines: z.array(LineAtStop.extend({ directions: z.array(DirectionInFull) })),
    laterStops: z.array(z.object({ name: z.string(), reading: optionalText })).default([])
});

export const serviceDay = {
    date: CalendarDate,
    dayType: DayType,
    published: z.boolean(),
    assumedHoliday: sign.assumedHoliday,
    nextServiceDate: CalendarDate.nullable()
};

export const TimetableAnswer = z.object({
    ...serviceDay,
    special: z.boolean(),
    validOn: z.array(CalendarDate),
    departures: z.array(Departure),
    lines
});

/** Like days packed small. It holds for the dates `validOn`: each bus is a minute from midnight and an index of a sign. */
export const DayTable = z.object({
    validOn: z.array(CalendarDate),
    specialOn: z.array(CalendarDate),
    assumedOn: z.array(CalendarDate).default([]),
    published: z.boolean(),
    minutes: z.array(z.int()),
    signs: z.array(z.int())
});

/** The optional fields are missing from weeks that release 0.2.0 saved. */
const WeekSign = z.object({
    ...sign,
    lineId: Id.optional(),
    nextStop: z.string().optional(),
    /** One of the week's own directions. It can differ from `direction` in a through bus's second line. */
    listedUnder: Id.optional(),
    /** Buses in two lines' weeks are one bus if they have the same source and minute. */
    source: Id.optional()
});

/** One line's coming days at a Stop, small enough to keep offline. */
export const WeekAnswer = z.object({
    stop: Stop,
    line: LineAtStop,
    /** The lines that its buses carry on their fronts. */
    lines: lines.default([]),
    /** Any live feed may carry alerts. */
    hasAlerts: z.boolean().default(false),
    hasOtherLines: z.boolean().default(true),
    signs: z.array(WeekSign),
    tables: z.array(DayTable)
});

export const OtherBusesAnswer = z.object({
    to: z.object({ id: Id, name: z.string() }).nullable(),
    isPartWay: z.boolean(),
    buses: z.array(Departure),
    lines
});

export const LineStopsAnswer = z.object({
    line: Line,
    tripId: Id,
    courses: z.array(z.object({ tripId: Id, origin: z.string(), headsign: z.string(), stopCount: z.int() })),
    stops: z.array(
        Stop.extend({
            pole: optionalText,
            minutesFromStart: z.int(),
            time: Moment.nullable(),
            realtimeTime: Moment.optional(),
            isSkipped: z.boolean().optional()
        })
    ),
    /** The moment of the forecast that gives the stops their `realtimeTime`. */
    updatedAt: Moment.optional(),
    /** Which of the `stops` is the rider's: a loop calls at a Stop twice. */
    hereIndex: z.int().nullable(),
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
