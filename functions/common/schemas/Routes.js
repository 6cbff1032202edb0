import { z } from 'zod';

import { fare, Id, Moment, optionalText, Path, span, Yen } from './Basics.js';
import { boarding } from './Buses.js';
import { lines } from './Lines.js';
import { Time } from './Requests.js';
import { Place } from './Stops.js';

const LegEnd = Place.extend({ pole: optionalText });

const leg = { from: LegEnd, to: LegEnd, ...span, path: Path };

const WalkLeg = z.object({
    type: z.literal('walk'),
    ...leg,
    lineId: z.null(),
    fareYen: z.null(),
    distanceMeters: z.int(),
    followsStreets: z.boolean()
});

const BusLeg = z.object({
    type: z.literal('bus'),
    ...leg,
    ...boarding,
    ...fare,
    scheduledArriveAt: Moment,
    stayAboard: z.boolean(),
    waitMinutes: z.int(),
    tightTransfer: z.boolean(),
    /** Where the leg starts and ends among its trip's calls. */
    calls: z.tuple([z.int(), z.int()]),
    passing: z.array(z.object({ stopId: Id, name: z.string(), time: Moment }))
});

export const Route = z.object({
    id: Id,
    legs: z.array(z.discriminatedUnion('type', [WalkLeg, BusLeg])).min(1),
    ...span,
    totalFareYen: Yen,
    lowestTotalFareYen: Yen,
    transfers: z.int(),
    walkMinutes: z.int(),
    longWait: z.boolean(),
    merits: z.array(z.enum(['earliest', 'cheapest', 'easiest']))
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
