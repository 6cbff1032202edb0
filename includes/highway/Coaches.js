import { uniqueBy } from '../../functions/common/Lists.js';
import { placeOfStop } from '../../functions/common/Places.js';
import { isSameStop } from '../../functions/common/StopIds.js';

// An answer's ride lists every call that a coach makes in two areas. A *coach* here is that ride between two of them:
//
//     ride                      the CoachRide
//     from, to                  one of its boardings, and one of its alightings
//     departAt, arriveAt        their times
//     fareYen, lowestFareYen    the fare between them

export function coachBetween(ride, from, to) {
    const fare = ride.fares[ride.boardings.indexOf(from)][ride.alightings.indexOf(to)];
    return { ride, from, to, departAt: from.time, arriveAt: to.time, ...fare };
}

/** The call at the first of the `stops` that has one. They come best match first. */
const callAt = (calls, stops) => stops.map(stop => calls.find(call => isSameStop(stop.id, call.stopId))).find(Boolean);

/**
 * A ride timed at the stops that the rider chose in the areas `from` and `to`, or else from its first boarding to
 * its main alighting. `missedAreas` are those in which it calls at none of the chosen stops.
 */
export function coachFor(ride, { from, to }) {
    const boarding = callAt(ride.boardings, from.stops);
    const alighting = callAt(ride.alightings, to.stops);
    const mainAlighting = ride.alightings.find(call => call.time === ride.arriveAt);
    return {
        ...coachBetween(ride, boarding ?? ride.boardings[0], alighting ?? mainAlighting),
        missedAreas: [!boarding && from, !alighting && to].filter(area => area && area.stops.length > 0)
    };
}

/** A coach as a route of one leg, with as much as saving it needs. */
export function routeOfCoach({ ride, from, to, departAt, arriveAt, fareYen, lowestFareYen }) {
    const endAt = call => ({ ...placeOfStop({ ...call, id: call.stopId }), pole: call.pole });
    const leg = {
        type: 'bus',
        lineId: ride.lineId,
        headsign: ride.headsign,
        via: null,
        pole: from.pole,
        needsBooking: ride.needsBooking,
        from: endAt(from),
        to: endAt(to),
        departAt,
        arriveAt,
        scheduledTime: departAt,
        scheduledArriveAt: arriveAt,
        fareYen,
        lowestFareYen,
        stayAboard: false,
        passing: [],
        path: [from, to].map(({ lat, lon }) => [lat, lon])
    };
    return { legs: [leg], departAt, arriveAt };
}

/** The Stops among the rides' `boardings` or `alightings`. */
export const stopsAmong = (rides, side) =>
    uniqueBy(
        rides.flatMap(ride => ride[side]),
        call => call.stopId
    ).map(({ stopId, name }) => ({ id: stopId, name }));

export const hasLeft = (call, nowMs) => Date.parse(call.time) < nowMs;

export const COACH_ORDERS = {
    byTime: coach => Date.parse(coach.departAt),
    byPrice: coach => coach.lowestFareYen ?? Number.MAX_SAFE_INTEGER
};

/** Coaches that miss a chosen stop come after the rest, and those that have left come last. */
export function sortCoaches(coaches, order, nowMs) {
    const keys = [
        coach => Number(hasLeft(coach.from, nowMs)),
        coach => coach.missedAreas.length,
        COACH_ORDERS[order],
        COACH_ORDERS.byTime
    ];
    return [...coaches].sort((a, b) => keys.map(keyOf => keyOf(a) - keyOf(b)).find(Boolean) ?? 0);
}
