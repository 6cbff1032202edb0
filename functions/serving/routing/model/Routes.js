import { sumOf } from '../../../common/Lists.js';
import { DAY_MINUTES, dayOfMinute } from '../../../common/Time.js';
import { transferRules } from '../../../network/TransferRules.js';
import { ROUTE } from '../../../common/Limits.js';

/** A wait is a night at the stop if this many of its minutes fall between midnight and 05:00. */
const NIGHT = { untilMinute: 5 * 60, waitMinutes: 2 * 60 };

function isOvernight(from, to) {
    const nightMinutes = day => Math.min(to, day * DAY_MINUTES + NIGHT.untilMinute) - Math.max(from, day * DAY_MINUTES);
    return Math.max(nightMinutes(dayOfMinute(from)), nightMinutes(dayOfMinute(to))) >= NIGHT.waitMinutes;
}

/**
 * The transfer from one ride to the next, in minutes: what it `needs` whatever the rider prefers, what is `spare`
 * beyond that, and the `wait` at the pole after the walk. Null where the rider stays aboard.
 */
function transferBetween({ network, pace }, before, walk, ride) {
    if (ride.stayAboard) {
        return null;
    }
    const [fromPole, toPole] = [network.callPole[before.alightCall], network.callPole[ride.boardCall]];
    const byRule = network.derive(transferRules).minutesFor(fromPole, toPole, before.trip, ride.trip);
    const needs = Math.max(ROUTE.transferMinutes, pace.walkMinutes[walk.meters], byRule);
    const gap = ride.departure - before.arrival;
    return {
        needs,
        spare: gap - needs,
        wait: gap - pace.walkMinutes[walk.meters],
        isOvernight: isOvernight(before.arrival, ride.departure)
    };
}

/**
 * A Route. Its `rides` are `{trip, day, extra, boardCall, alightCall, departure, arrival, isLive, stayAboard}`.
 * `walks[i]` is the `{meters, followsStreets}` before `rides[i]`, and one more walk ends the route. Times are minutes.
 */
export function createRoute(query, rides, walks) {
    const { pace, fares, direction, minute } = query;
    const minutesOf = walk => pace.walkMinutes[walk.meters];
    const transfers = rides.map((ride, at) => (at > 0 ? transferBetween(query, rides[at - 1], walks[at], ride) : null));
    const prices = rides.map(ride => fares.fareOf(ride));
    const total = field => (prices.some(price => price[field] === null) ? null : sumOf(prices, price => price[field]));
    const departure =
        (rides[0]?.departure ?? minute + (direction.sign > 0 ? minutesOf(walks[0]) : 0)) - minutesOf(walks[0]);
    return {
        rides,
        walks,
        /** By ride: the transfer onto it or null, and its `{fareYen, lowestFareYen}`. */
        transfers,
        prices,
        departure,
        arrival: (rides.at(-1)?.arrival ?? departure) + minutesOf(walks.at(-1)),
        /** The same for all routes on the same runs, wherever they get on and off. */
        runsKey: rides.map(ride => `${ride.trip} ${ride.day} ${ride.extra ?? ''}`).join(),
        buses: rides.filter(ride => !ride.stayAboard).length,
        walkMinutes: sumOf(walks, minutesOf),
        walkMeters: sumOf(walks, walk => walk.meters),
        longestWait: Math.max(0, ...transfers.map(transfer => transfer?.wait ?? 0)),
        hasOvernightWait: transfers.some(transfer => transfer?.isOvernight),
        /** Null if any fare is unknown. Routes are weighed by `comparedYen`, which never is. */
        fareYen: total('fareYen'),
        lowestFareYen: total('lowestFareYen'),
        comparedYen: sumOf(rides, ride => fares.comparedYen(ride.boardCall, ride.alightCall)),
        /** A listed route's merits, and any quicker Route on the same bus. */
        merits: [],
        shortcut: null
    };
}

/** The times of a route's near end and far end, for a search in that direction. */
export const startTimeOf = (route, { sign }) => (sign > 0 ? route.departure : -route.arrival);
export const endTimeOf = (route, { sign }) => (sign > 0 ? route.arrival : -route.departure);

export const transferCountOf = route => Math.max(0, route.buses - 1);

/** An unknown fare is never the lower one. */
export const priceOf = route => route.fareYen ?? Infinity;

/** Whether a route takes a bus and still walks as far as the whole way on foot. */
export const savesNoWalking = (route, wholeMeters) => route.buses > 0 && route.walkMeters >= wholeMeters;

export const isWorthRiding = (route, wholeMeters) => !savesNoWalking(route, wholeMeters) && !route.hasOvernightWait;
