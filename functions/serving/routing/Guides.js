import { ROUTE } from '../../common/Limits.js';
import { SLOTS } from './CellMinutes.js';
import { NEVER } from './Transfers.js';

const NO_DETOURS = new Int16Array(SLOTS).fill(NEVER);

// A guide tells a search by when a rider must do a thing for the journey to end before `limit` with `buses` more:
// leave a bus at a pole (`leaveBefore`), enter one there (`enterBefore`), or enter a pattern at a call (`rideBefore`).
// A guide may be too generous but never too strict.

class NoGuide {
    leaveBefore(_pole, _buses, limit) {
        return limit - ROUTE.transferMinutes;
    }

    enterBefore(_pole, _buses, limit) {
        return limit;
    }

    rideBefore(_call, _buses, limit) {
        return limit;
    }
}

export const NO_GUIDE = new NoGuide();

/** Guides by LowerBounds. Unless `isExact`, what was too far off to be measured is given up. */
export class BoundsGuide {
    constructor(bounds, isExact) {
        this.bounds = bounds;
        this.network = bounds.network;
        this.beyond = isExact ? bounds.beyond : NO_DETOURS;
    }

    leaveBefore(pole, buses, limit) {
        return limit - Math.min(this.bounds.afterBus.with(this.network.poleCell[pole], buses), this.beyond[buses]);
    }

    enterBefore(pole, buses, limit) {
        return limit - Math.min(this.bounds.beforeBus.with(this.network.poleCell[pole], buses), this.beyond[buses]);
    }

    rideBefore(call, buses, limit) {
        const { patternBuses, aboard } = this.bounds;
        return (
            limit -
            Math.min(patternBuses[this.network.callPattern[call]] <= buses ? aboard[call] : NEVER, this.beyond[buses])
        );
    }
}

/**
 * Guides by a finished search in the other heading, which started at this one's minute `endsAt`. What lies more than
 * `span` minutes before that is not known.
 */
export class OppositeGuide {
    constructor({ network, ready, arrived, lastWalk, query }, endsAt, span) {
        this.callPole = network.callPole;
        this.ready = ready;
        this.arrived = arrived;
        this.lastWalk = lastWalk;
        this.hasGaps = query.guide.beyond === NO_DETOURS;
        this.end = endsAt + 1;
        this.unknown = span + 1;
    }

    leaveBefore(pole, buses) {
        const { time, firstRound } = this.ready;
        return this.end - (firstRound[pole] <= buses ? Math.min(time[pole], this.unknown) : this.unknown);
    }

    enterBefore(pole) {
        // At its own target, that search noted only the arrivals that beat all before.
        const arrived = this.lastWalk[pole] === NEVER ? this.arrived.time[pole] : 0;
        return this.end - Math.min(arrived, this.unknown - ROUTE.transferMinutes);
    }

    rideBefore(call) {
        // A bus is given up for all its later calls too, which is only safe if that search gave up no pole.
        return this.hasGaps ? this.end : this.enterBefore(this.callPole[call]);
    }
}
