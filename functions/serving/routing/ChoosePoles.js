import { WALK, walkMinutes } from '../../common/Limits.js';
import { minBy, sumOf } from '../../common/Lists.js';
import { ALIGHT, BOARD } from '../../network/CallFlags.js';
import { TRANSFER_MINUTES, walksBetween } from './Transfers.js';

/** A minute on foot must save more than this many, so a rider boards at the near stop and does not chase the bus. */
const WALK_RELUCTANCE = 5;
const costOfWalk = meters => (meters * WALK_RELUCTANCE) / WALK.metersPerMinute;

const NO_CALL = -1;
const callsByPole = network => new Int32Array(network.poleStop.length).fill(NO_CALL);

/** The cheapest way onto each call of `ride`, from the ways off the ride before. */
function changeOnto(network, timing, alightings, ride, longestWalk) {
    const { callPole, walkStarts, walkPole, walkMeters } = network;
    const calls = network.callsOf(network.tripPattern[ride.trip]);
    const lastCallAt = network.derive(callsByPole);
    // A loop passes a pole more than once, so each call leads to the one before it at its pole.
    const earlierCalls = calls.map(call => {
        const earlier = lastCallAt[callPole[call]];
        lastCallAt[callPole[call]] = call;
        return earlier;
    });
    const boardings = calls.map(() => null);
    for (const before of alightings) {
        const from = callPole[before.call];
        for (let walk = walkStarts[from]; walk < walkStarts[from + 1] && walkMeters[walk] <= longestWalk; walk++) {
            for (let call = lastCallAt[walkPole[walk]]; call !== NO_CALL; call = earlierCalls[call - calls[0]]) {
                const cost = before.cost + costOfWalk(walkMeters[walk]);
                const isCheaper = !(boardings[call - calls[0]]?.cost <= cost);
                if (isCheaper && before.minute + TRANSFER_MINUTES[walkMeters[walk]] <= timing.departure(ride, call)) {
                    boardings[call - calls[0]] = { call, cost, before };
                }
            }
        }
    }
    calls.forEach(call => (lastCallAt[callPole[call]] = NO_CALL));
    return call => boardings[call - calls[0]];
}

/** Each way off a ride, after the cheapest way onto it. A rider who stays aboard has only its last call. */
function waysOff(network, timing, ride, boardingAt, staysAboard) {
    const alightings = [];
    let boarding = null;
    for (const call of network.callsOf(network.tripPattern[ride.trip])) {
        const flags = timing.flags(ride, call);
        if (boarding && (staysAboard ? call === ride.alightCall : flags & ALIGHT)) {
            alightings.push({ ride, call, minute: timing.arrival(ride, call), cost: boarding.cost, boarding });
        }
        const option = (flags & BOARD || ride.stayAboard) && boardingAt(call);
        if (option && !(boarding?.cost < option.cost)) {
            boarding = option;
        }
    }
    return alightings;
}

/** How much farther from an end a ride's `call` is than the nearest of all that its bus makes. */
function needlessMeters(network, { walks }, ride, call) {
    const metersTo = each => walks.get(network.callPole[each])?.meters ?? Infinity;
    return metersTo(call) - metersTo(minBy(network.callsOf(network.tripPattern[ride.trip]), metersTo));
}

/**
 * Keeps a journey's buses and picks where to get on and off them, for the least walking that is worth its time.
 * The journey stays between the minutes `earliest` and `latest`. Its rides gain a `departure` and an `arrival`.
 */
export function choosePoles(network, rides, { origin, destination, timing }, { earliest, latest }) {
    const { callPole } = network;

    function fromOrigin(call) {
        const walk = origin.walks.get(callPole[call]);
        const leaves = walk && timing.departure(rides[0], call) - walkMinutes(walk.meters);
        return leaves >= earliest && { call, cost: costOfWalk(walk.meters) - (leaves - earliest), before: null };
    }

    // No change of bus is worth a longer walk than all that the journey could be spared.
    const longestWalk =
        rides.length > 1 &&
        sumOf(walksBetween(network, rides), walk => walk.meters) +
            needlessMeters(network, origin, rides[0], rides[0].boardCall) +
            needlessMeters(network, destination, rides.at(-1), rides.at(-1).alightCall);

    let alightings = [];
    rides.forEach((ride, at) => {
        const [before] = alightings;
        const stayingOn = call => call === ride.boardCall && { call, cost: before.cost, before };
        const boardingAt =
            at === 0
                ? fromOrigin
                : ride.stayAboard
                  ? stayingOn
                  : changeOnto(network, timing, alightings, ride, longestWalk);
        alightings = waysOff(network, timing, ride, boardingAt, rides[at + 1]?.stayAboard);
    });

    let best = { cost: Infinity, alighting: null };
    for (const alighting of alightings) {
        const walk = destination.walks.get(callPole[alighting.call]);
        const arrives = walk && alighting.minute + walkMinutes(walk.meters);
        const cost = arrives <= latest ? alighting.cost + costOfWalk(walk.meters) + (arrives - earliest) : Infinity;
        if (cost < best.cost) {
            best = { cost, alighting };
        }
    }

    const chosen = [];
    for (let { alighting } = best; alighting; alighting = alighting.boarding.before) {
        const { ride, boarding } = alighting;
        chosen.unshift({
            trip: ride.trip,
            day: ride.day,
            boardCall: boarding.call,
            alightCall: alighting.call,
            stayAboard: ride.stayAboard,
            departure: timing.departure(ride, boarding.call),
            arrival: alighting.minute
        });
    }
    return chosen;
}
