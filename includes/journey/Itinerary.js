import { z } from 'zod';

import { sumOf } from '../../functions/common/Lists.js';
import { PlannedRide } from '../../functions/common/schemas/Journeys.js';
import { Place } from '../../functions/common/schemas/Stops.js';
import { parseStopId } from '../../functions/common/StopIds.js';
import { isoOfMinute, minuteOfIso } from '../../functions/common/Time.js';
import { UNCOMPILED } from '../Parsing.js';

/**
 * A route as the phone keeps it, to follow or for a later day. It holds the timetable's times and no trip ids. A ride
 * has the `walkMinutes` to its pole, and `stayAboard` if it goes on in the same vehicle as the ride before. One
 * that was started with no signal `hasEndsOnly` until the backend gives the calls between them.
 */
export const Itinerary = z.object({
    from: Place,
    to: Place,
    rides: z
        .array(
            PlannedRide.extend({
                walkMinutes: z.int(),
                stayAboard: z.boolean(),
                hasEndsOnly: z.boolean().default(false)
            })
        )
        .min(1),
    lastWalkMinutes: z.int()
});

/** Leaves out the fields that an itinerary does not keep. */
const asItinerary = fields => Itinerary.parse(fields, UNCOMPILED);

export const placeOfCall = ({ name, lat, lon, stopId }) => ({ kind: 'stop', label: name, lat, lon, stopId });

const shifted = (iso, minutes) => isoOfMinute(minuteOfIso(iso) + minutes);

export const minutesOnFoot = leg => (leg?.type === 'walk' ? minuteOfIso(leg.arriveAt) - minuteOfIso(leg.departAt) : 0);

/** A call with no reading and no shape, which is enough to be followed until the backend has been asked. */
const bareCall = ({ stopId, name, pole = null, lat, lon, time }) => ({
    stopId,
    name,
    pole,
    reading: null,
    lat,
    lon,
    arriveAt: time,
    departAt: time,
    connections: 1,
    path: null
});

function callsOfLeg(leg) {
    const delayMinutes = minuteOfIso(leg.departAt) - minuteOfIso(leg.scheduledTime);
    const ofEnd = ({ stopId, label, pole }, time) => ({ stopId, name: label, pole, time });
    const between = leg.passing.map(call => ({ ...call, time: shifted(call.time, -delayMinutes) }));
    return [ofEnd(leg.from, leg.scheduledTime), ...between, ofEnd(leg.to, leg.scheduledArriveAt)].map((call, at) =>
        bareCall({ ...call, lat: leg.path[at][0], lon: leg.path[at][1] })
    );
}

/** Null for a route that is all on foot. */
export function itineraryOfRoute({ legs }, lines) {
    if (legs.every(leg => leg.type === 'walk')) {
        return null;
    }
    const rideOf = (leg, at) => ({
        ...leg,
        line: lines.find(line => line.id === leg.lineId),
        calls: callsOfLeg(leg),
        beyond: [],
        next: null,
        walkMinutes: minutesOnFoot(legs[at - 1])
    });
    return asItinerary({
        from: legs[0].from,
        to: legs.at(-1).to,
        rides: legs.flatMap((leg, at) => (leg.type === 'bus' ? rideOf(leg, at) : [])),
        lastWalkMinutes: minutesOnFoot(legs.at(-1))
    });
}

export const itineraryOfRide = ride => ({
    from: placeOfCall(ride.calls[0]),
    to: placeOfCall(ride.calls.at(-1)),
    rides: [{ ...ride, walkMinutes: 0, stayAboard: false }],
    lastWalkMinutes: 0
});

/** An itinerary from what a list of rides or coaches says of one, between the Stops `from` and `to`, each `{id, name}`. */
export function itineraryOfEnds({ bus, line, from, to }) {
    const callAt = ({ id, name }, time) => bareCall({ stopId: id, name, time, ...parseStopId(id) });
    const calls = [callAt(from, bus.scheduledTime), callAt(to, bus.arriveAt)];
    return asItinerary(itineraryOfRide({ ...bus, line, calls, beyond: [], next: null, hasEndsOnly: true }));
}

/** The RunKey of a departure, a ride or a bus leg at a Stop. */
export const runKeyOf = ({ lineId, headsign, scheduledTime }, fromStopId) => ({
    lineId,
    headsign,
    fromStopId,
    departAt: scheduledTime
});

export const rideKeysOf = ({ rides }) =>
    rides.map(({ line, headsign, calls }) => ({
        ...runKeyOf({ lineId: line.id, headsign, scheduledTime: calls[0].departAt }, calls[0].stopId),
        toStopId: calls.at(-1).stopId,
        stopCount: calls.length - 1
    }));

/** The itinerary with the rides of a RidesAnswer. One that the backend no longer finds stays as it was. */
export const withFoundRides = (itinerary, found) => ({
    ...itinerary,
    rides: itinerary.rides.map((ride, at) => (found[at] ? { ...ride, ...found[at].ride, hasEndsOnly: false } : ride))
});

/** `{departAt, arriveAt}` from door to door. */
export const spanOf = ({ rides, lastWalkMinutes }) => ({
    departAt: shifted(rides[0].calls[0].departAt, -rides[0].walkMinutes),
    arriveAt: shifted(rides.at(-1).calls.at(-1).arriveAt, lastWalkMinutes)
});

/** `[highest, lowest]` in yen, both null if any fare is unknown. */
export const fareOfRides = rides =>
    ['fareYen', 'lowestFareYen'].map(field =>
        rides.some(ride => ride[field] === null) ? null : sumOf(rides, ride => ride[field])
    );

/** Equal for itineraries that take the same buses to the same place. Names stand for ids, which a revision can move. */
export const identityOf = ({ rides, to }) =>
    JSON.stringify([to.label, ...rides.map(({ line, calls }) => [line.id, calls[0].name, calls[0].departAt])]);
