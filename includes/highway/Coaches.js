import { isCalledOff, isStillToCome, NOT_LIVE } from '../../functions/common/Buses.js';
import { uniqueBy } from '../../functions/common/Lists.js';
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

const stopOf = ({ stopId, name }) => ({ id: stopId, name });

/** A coach as following it, saving it and a reminder take it: its `bus`, and the Stops `from` and `to`. */
export function rideOfCoach({ from, to, arriveAt, fareYen, lowestFareYen }) {
    const skipped = to.isSkipped && !isCalledOff(from.bus) && { ...NOT_LIVE, status: 'skipped' };
    return { bus: { ...from.bus, ...skipped, arriveAt, fareYen, lowestFareYen }, from: stopOf(from), to: stopOf(to) };
}

/** The Stops among the rides' `boardings` or `alightings`. */
export const stopsAmong = (rides, side) =>
    uniqueBy(
        rides.flatMap(ride => ride[side]),
        call => call.stopId
    ).map(stopOf);

export function canBoard(coach, nowMs) {
    const { bus } = rideOfCoach(coach);
    return isStillToCome(bus, nowMs) && !isCalledOff(bus);
}

/** The first boarding at which a coach can still be caught, if that is not possible at its own. */
export function otherBoarding(coach, nowMs) {
    const isOpen = from => canBoard({ ...coach, from }, nowMs);
    return isOpen(coach.from) ? undefined : coach.ride.boardings.find(isOpen);
}

export const COACH_ORDERS = {
    byTime: coach => Date.parse(coach.departAt),
    byPrice: coach => coach.lowestFareYen ?? Number.MAX_SAFE_INTEGER
};

/** Coaches that miss a chosen stop come after the rest, and those that have left or are called off come last. */
export function sortCoaches(coaches, order, nowMs) {
    const keys = [
        coach => Number(!canBoard(coach, nowMs)),
        coach => coach.missedAreas.length,
        COACH_ORDERS[order],
        COACH_ORDERS.byTime
    ];
    return [...coaches].sort((a, b) => keys.map(keyOf => keyOf(a) - keyOf(b)).find(Boolean) ?? 0);
}
