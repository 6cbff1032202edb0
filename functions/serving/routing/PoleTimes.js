import { ROUTE } from '../../common/Limits.js';
import { NEVER } from './Transfers.js';

const NO_ROUND = 127;

/** A search's soonest time at each pole, with the `ride` that led there and the `call` where that was left. */
export class PoleTimes {
    constructor(poleCount) {
        this.time = new Int16Array(poleCount).fill(NEVER);
        this.ride = new Int32Array(poleCount);
        this.call = new Int32Array(poleCount);
        this.firstRound = new Int8Array(poleCount).fill(NO_ROUND);
        this.lastRound = new Int8Array(poleCount).fill(NO_ROUND);
        /** Each pole once for every round that improved it, round after round. */
        this.improved = new Int32Array(poleCount * (ROUTE.maxBuses + 1));
        this.count = 0;
    }

    improve(pole, round, time, ride, call) {
        if (this.lastRound[pole] !== round) {
            this.lastRound[pole] = round;
            this.firstRound[pole] = Math.min(this.firstRound[pole], round);
            this.improved[this.count++] = pole;
        }
        this.time[pole] = time;
        this.ride[pole] = ride;
        this.call[pole] = call;
    }

    /** The soonest time among the poles listed from `first` on. */
    soonestFrom(first) {
        let soonest = NEVER;
        for (let at = first; at < this.count; at++) {
            soonest = Math.min(soonest, this.time[this.improved[at]]);
        }
        return soonest;
    }

    /** The arrays span the country, so only what was touched is cleared. */
    clear() {
        const { time, firstRound, lastRound, improved, count } = this;
        for (let at = 0; at < count; at++) {
            const pole = improved[at];
            time[pole] = NEVER;
            firstRound[pole] = lastRound[pole] = NO_ROUND;
        }
        this.count = 0;
    }
}
