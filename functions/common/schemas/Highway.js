import { z } from 'zod';

import { SEARCH_TEXT_LENGTH } from '../Limits.js';
import { fare, Id, Moment, optionalText, position, span, WebLink } from './Basics.js';
import { lines } from './Lines.js';
import { Day } from './Requests.js';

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

export const AreasQuery = z.object({ q: z.string().trim().max(SEARCH_TEXT_LENGTH).optional(), from: Id.optional() });

export const HighwayQuery = z.object({ from: Id, to: Id, date: Day });

export const AreasAnswer = z.object({ areas: z.array(Area) });

export const HighwayAnswer = z.object({ published: z.boolean(), rides: z.array(CoachRide), lines });
