import { PoleTimes } from './PoleTimes.js';
import { RideLog } from './RideLog.js';
import { NEVER } from './Transfers.js';

/**
 * What a search knows so far. Times are minutes since its start. A pole has two, because only a rider who came by
 * bus may walk on: `arrived` by bus, and `ready` to enter the next.
 */
export class SearchState {
    query = null;
    guide = null;
    round = 0;
    busesLeft = 0;
    /** A journey must end before this to be of interest. */
    limit = 0;
    /** Whether buses are being left only to walk to the target. */
    isEnding = false;
    soonestReady = 0;
    /** The pole from which the best journey of this round walks to the target, or -1. */
    lastPole = -1;

    constructor(network) {
        const poleCount = network.poleStop.length;
        this.network = network;
        this.arrived = new PoleTimes(poleCount);
        this.ready = new PoleTimes(poleCount);
        this.lastWalk = new Int16Array(poleCount).fill(NEVER);
        this.log = new RideLog();
        this.continuedRuns = new Set();
    }

    beginRides(isEnding) {
        this.isEnding = isEnding;
        this.lastPole = -1;
        if (this.continuedRuns.size > 0) {
            this.continuedRuns.clear();
        }
    }

    /** The time before which a bus must leave a call to be of any use. */
    rideBefore(call) {
        return Math.min(this.limit, this.guide.rideBefore(call, this.busesLeft + 1, this.limit));
    }

    /** Whether the last round brought the rider to a call where a bus can be entered. */
    isEntry(call) {
        const { callPole, callFlags } = this.network;
        return (
            this.ready.lastRound[callPole[call]] === this.round - 1 &&
            (callFlags[call] & this.query.heading.enterFlag) !== 0
        );
    }

    readyAt(call) {
        return this.ready.time[this.network.callPole[call]];
    }

    enter(run, call) {
        const pole = this.network.callPole[call];
        return this.log.add(run, call, this.ready.ride[pole], this.ready.call[pole], false);
    }

    isWorthLeaving(pole, time) {
        return this.isEnding
            ? time + this.lastWalk[pole] < this.limit
            : time < this.guide.leaveBefore(pole, this.busesLeft, this.limit) && time < this.arrived.time[pole];
    }

    leave(pole, time, ride, call) {
        this.arrived.improve(pole, this.round, time, ride, call);
        if (this.isEnding) {
            this.limit = time + this.lastWalk[pole];
            this.lastPole = pole;
        }
    }
}
