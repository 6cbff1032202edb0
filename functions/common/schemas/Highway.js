import { z } from 'zod';

import { SEARCH_TEXT_LENGTH } from '../Limits.js';
import { CalendarDate, fare, Id, Moment, optionalText, position, span, WebLink } from './Basics.js';
import { Alert, boarding } from './Buses.js';
import { lines } from './Lines.js';
import { Day } from './Requests.js';

const Area = z.object({
    id: Id,
    name: z.string(),
    kind: z.enum(['city', 'airport']),
    prefecture: optionalText,
    /** The Stops there that the search named, best match first. None if it named the area itself. */
    stops: z.array(z.object({ id: Id, name: z.string() }))
});

/** Its fare spans those to or from every call in the other area. */
const CoachCall = z.object({ stopId: Id, name: z.string(), pole: optionalText, time: Moment, ...position, ...fare });

/** One coach between two areas, from its first boarding to its main alighting. Its fare spans every pair of calls. */
const CoachRide = z.object({
    tripId: Id,
    lineId: Id,
    operatorId: Id,
    name: optionalText,
    headsign: z.string(),
    ...span,
    ...fare,
    /** `fares[b][a]` is the fare from boarding `b` to alighting `a`. */
    fares: z.array(z.array(z.object(fare))),
    overnight: z.boolean(),
    assumedHoliday: z.boolean(),
    needsBooking: z.boolean(),
    notes: z.array(z.string()),
    bookingUrl: WebLink.nullable(),
    phone: optionalText,
    fareUrl: WebLink.nullable(),
    siteUrl: WebLink.nullable(),
    /** Each has the coach as a `bus` at that pole, with its live state. */
    boardings: z.array(CoachCall.extend({ bus: z.object(boarding) })).min(1),
    /** One `isSkipped` if live data says that nobody can get off there. */
    alightings: z.array(CoachCall.extend({ isSkipped: z.boolean().optional() })).min(1)
});

export const AreasQuery = z.object({ q: z.string().trim().max(SEARCH_TEXT_LENGTH).optional(), from: Id.optional() });

export const HighwayQuery = z.object({ from: Id, to: Id, date: Day });

export const AreasAnswer = z.object({ areas: z.array(Area) });

export const HighwayAnswer = z.object({
    /** Whether a coach joins the two areas on any day. */
    connected: z.boolean(),
    published: z.boolean(),
    /** With no rides, the next date that has one. */
    nextDate: CalendarDate.nullable(),
    rides: z.array(CoachRide),
    alerts: z.array(Alert),
    lines
});
