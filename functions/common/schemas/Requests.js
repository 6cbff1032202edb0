import { z } from 'zod';

import { PLAN_LIMITS, SEARCH_TEXT_LENGTH } from '../Limits.js';
import { unique } from '../Lists.js';
import { CalendarDate, DayType, Id, Latitude, Longitude, Moment, Place } from './Model.js';

const numeric = schema => z.string().trim().min(1).transform(Number).pipe(schema);
const thisCentury = schema => schema.refine(text => text.startsWith('20'), 'must be between 2000 and 2099');

const Time = thisCentury(Moment);
const Day = thisCentury(CalendarDate);
const position = { lat: numeric(Latitude), lon: numeric(Longitude) };
const optionalPosition = { lat: position.lat.optional(), lon: position.lon.optional() };
const whichDay = { dayType: DayType.optional(), date: Day.optional() };

const SearchText = z.string().trim().min(1).max(SEARCH_TEXT_LENGTH);

export const NearbyQuery = z.object(position);

export const StopSearchQuery = z.object({ q: SearchText, ...optionalPosition });

export const PlaceSearchQuery = StopSearchQuery.extend({
    kind: z.enum(['station', 'facility', 'address']).optional()
});

export const StopQuery = z.object({ stopId: Id });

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

export const StopToStopQuery = z.object({
    fromStopId: Id,
    toStopId: Id,
    time: Time.optional(),
    mode: z.enum(['departure', 'arrival']).default('departure'),
    ...whichDay
});

const RouteEnd = Place.refine(place => place.kind !== 'stop' || place.stopId, {
    path: ['stopId'],
    message: 'a stop needs its id'
});

export const RouteRequest = z.object({
    from: RouteEnd,
    to: RouteEnd,
    time: Time,
    mode: z.enum(['departure', 'arrival', 'first', 'last']).default('departure')
});

export const LineStopsQuery = z.object({
    lineId: Id,
    tripId: Id.optional(),
    stopId: Id.optional(),
    direction: Id.optional()
});

const CallNumber = numeric(z.int().nonnegative());

export const TripPathQuery = z.object({ tripId: Id, from: CallNumber, to: CallNumber });

export const AreasQuery = z.object({ q: z.string().trim().max(SEARCH_TEXT_LENGTH).optional(), from: Id.optional() });

export const HighwayQuery = z.object({ from: Id, to: Id, date: Day });
