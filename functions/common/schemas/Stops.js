import { z } from 'zod';

import { SEARCH_TEXT_LENGTH } from '../Limits.js';
import { Id, optionalText, position } from './Basics.js';
import { askedPosition, numeric, optionalPosition } from './Requests.js';

/** A Stop. `reading` is in hiragana, and `municipality` starts with its prefecture. */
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

/** A Stop in a list. One that has a namesake in its municipality names its `neighbours`, the Stops next to it. */
export const ListedStop = Stop.extend({ neighbours: z.array(z.string()).optional() });

/** An end of a route. */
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

export const STOPS_AROUND = { mostMeters: 20_000, mostStops: 60 };

export const StopsAroundQuery = z.object({
    ...askedPosition,
    meters: numeric(z.number().positive().max(STOPS_AROUND.mostMeters)),
    limit: numeric(z.int().min(1).max(STOPS_AROUND.mostStops)).default(STOPS_AROUND.mostStops)
});

/**
 * A Stop is found by its `name`, by a `similar` one, or by standing near the answer's `landmark`. `distanceMeters` is
 * from the asked position and `landmarkMeters` from the landmark, both in a straight line. It `isExact` when its
 * whole name was typed.
 */
const FoundStop = ListedStop.extend({
    isExact: z.boolean(),
    match: z.enum(['name', 'similar', 'landmark']),
    distanceMeters: z.int().nullable(),
    landmarkMeters: z.int().nullable()
});

export const StopSearchAnswer = z.object({
    stops: z.array(FoundStop),
    landmark: z.object({ name: z.string(), area: z.string() }).nullable()
});

/** The nearest Stops first. It `hasMore` when others within the distance were left out. */
export const StopsAroundAnswer = z.object({
    stops: z.array(ListedStop.extend({ distanceMeters: z.int() })),
    hasMore: z.boolean()
});

/** A Place of the index. `area` is its municipality, and it is `approximate` when a house number was dropped. */
export const ListedPlace = Place.extend({ category: z.string(), area: z.string(), approximate: z.boolean() });

export const PlaceSearchAnswer = z.object({ places: z.array(ListedPlace.extend({ isExact: z.boolean() })) });
