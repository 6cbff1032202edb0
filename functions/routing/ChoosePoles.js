import { WALK, walkMinutes } from '../common/Limits.js';
import { ALIGHT, BOARD } from '../network/CallFlags.js';
import { TRANSFER_MINUTES, transferWalk } from './Transfers.js';

/** A minute on foot must save more than this many, so a rider boards at the near stop and does not chase the bus. */
const WALK_RELUCTANCE = 5;
const costOfWalk = meters => (meters * WALK_RELUCTANCE) / WALK.metersPerMinute;

const poleMarks = network => new Uint8Array(network.poleStop.length);

/** The cheapest way onto each call of `ride`, from the ways off the ride before. */
function changeOnto(network, timing, alightings, ride, longestWalk) {
    const { callPole, walkStarts, walkPole, walkMeters } = network;
    const calls = network.callsOf(network.tripPattern[ride.trip]);
    const isOnRide = network.derive(poleMarks);
    const boardings = new Map();
    calls.forEach(call => (isOnRide[callPole[call]] = 1));
    for (const before of alightings) {
        const from = callPole[before.call];
        for (let walk = walkStarts[from]; walk < walkStarts[from + 1] && walkMeters[walk] <= longestWalk; walk++) {
            const [pole, meters] = [walkPole[walk], walkMeters[walk]];
            const cost = before.cost + costOfWalk(meters);
            for (const call of isOnRide[pole] ? calls : []) {
                const isInTime =
                    callPole[call] === pole && before.minute + TRANSFER_MINUTES[meters] <= timing.departure(ride, call);
                if (isInTime && !(boardings.get(call)?.cost <= cost)) {
                    boardings.set(call, { call, cost, before });
                }
            }
        }
    }
    calls.forEach(call => (isOnRide[callPole[call]] = 0));
    return call => boardings.get(call);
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

/**
 * Keeps a journey's buses and picks where to get on and off them, for the least walking that is worth its time.
 * The journey stays between the minutes `earliest` and `latest`.
 */
export function choosePoles(network, rides, { origin, destination, timing, earliest, latest }) {
    const { callPole } = network;

    function fromOrigin(call) {
        const walk = origin.walks.get(callPole[call]);
        const leaves = walk && timing.departure(rides[0], call) - walkMinutes(walk.meters);
        return leaves >= earliest && { call, cost: costOfWalk(walk.meters) - (leaves - earliest), before: null };
    }

    // No change of bus is worth a longer walk than all those that the journey has now.
    const longestWalk = rides.reduce(
        (sum, ride, at) =>
            sum +
            (at === 0 || ride.stayAboard
                ? 0
                : transferWalk(network, callPole[rides[at - 1].alightCall], callPole[ride.boardCall]).meters),
        origin.walks.get(callPole[rides[0].boardCall]).meters +
            destination.walks.get(callPole[rides.at(-1).alightCall]).meters
    );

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

    let best = { cost: Infinity };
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
        chosen.unshift({ ...alighting.ride, boardCall: alighting.boarding.call, alightCall: alighting.call });
    }
    return chosen;
}
