import { z } from 'zod';

import { SEARCH_TEXT_LENGTH } from '../Limits.js';
import { Id, optionalText, position } from './Basics.js';
import { optionalPosition } from './Requests.js';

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

export const Place = z.object({
    kind: z.enum(['currentLocation', 'stop', 'station', 'facility', 'address', 'home', 'work']),
    label: z.string().max(200),
    ...position,
    stopId: Id.nullable().default(null)
});

const SearchText = z.string().trim().min(1).max(SEARCH_TEXT_LENGTH);

export const StopSearchQuery = z.object({ q: SearchText, ...optionalPosition });

export const PlaceSearchQuery = StopSearchQuery.extend({
    kind: z.enum(['station', 'facility', 'address']).optional()
});

export const StopQuery = z.object({ stopId: Id });

export const StopSearchAnswer = z.object({ stops: z.array(Stop) });

export const PlaceSearchAnswer = z.object({
    places: z.array(Place.extend({ category: z.string(), area: z.string(), approximate: z.boolean() }))
});
