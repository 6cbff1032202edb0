import { NEVER } from '../model/Directions.js';
import { LEAST_COMPARED_YEN } from '../model/Fares.js';

/**
 * The least that the rest of a route must take, by which the cost search gives up hopeless labels. A bound may be
 * too low but never too high. Times here are in the cost search's direction, which is against RAPTOR's.
 */
export class Bounds {
    constructor({ direction, minute, prunings }, goal, { soonest, maxCost }) {
        /** The asked minute, which no route may pass. */
        this.lastTime = -direction.sign * minute;
        /** A route that costs more is not wanted. It falls as routes are found. */
        this.maxCost = maxCost;
        this.raptorSign = direction.sign;
        this.soonest = prunings.reachable ? soonest : null;
        this.prunesCost = prunings.cost;
        this.leastCostOfBus = goal.perBus + LEAST_COMPARED_YEN;
    }

    /** For how many calls at most a route with this many buses left rides a pattern from a call. Below 0 if none does. */
    callsToRide(pattern, call, buses) {
        return this.soonest
            ? Math.imul(this.raptorSign, call) - this.soonest.boardings.firstCall(pattern, buses)
            : NEVER;
    }

    /** Whether a route that enters a bus at this pole and time can finish with this many, that one included. */
    mayEnter(pole, time, buses) {
        return this.soonest ? this.soonest.arrived.isReached(pole, -time, buses) : time <= this.lastTime && buses > 0;
    }

    /** Whether a route that leaves a bus at this pole and time can finish with this many more. */
    mayLeave(pole, time, buses) {
        return this.soonest ? this.soonest.ready.isReached(pole, -time, buses) : time <= this.lastTime && buses >= 0;
    }

    /** How many of its `busesLeft` a route can afford, when it has cost this much so far. */
    busesAfforded(cost, busesLeft) {
        let buses = busesLeft;
        while (cost + buses * this.leastCostOfBus > this.maxCost && buses >= 0 && this.prunesCost) {
            buses--;
        }
        return buses;
    }
}
