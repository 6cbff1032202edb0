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
        this.soonest = prunings.reachable ? soonest : null;
        this.prunesCost = prunings.cost;
        this.leastCostOfBus = goal.perBus + LEAST_COMPARED_YEN;
    }

    /** The fewest buses, this one included, that finish a route which enters a bus at this pole and time. */
    busesFromEntering(pole, time) {
        return time > this.lastTime ? NEVER : (this.soonest?.arrived.busesNeeded(pole, -time) ?? 1);
    }

    /** The fewest more buses that finish a route which leaves a bus at this pole and time. */
    busesAfterLeaving(pole, time) {
        return time > this.lastTime ? NEVER : (this.soonest?.ready.busesNeeded(pole, -time) ?? 0);
    }

    /** The most further buses that a route can afford, when it has cost this much so far. */
    busesAfforded(cost) {
        return this.prunesCost ? Math.floor((this.maxCost - cost) / this.leastCostOfBus) : NEVER;
    }
}
