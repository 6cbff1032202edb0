import { ROUTE } from '../../../common/Limits.js';
import { NEVER } from '../model/Directions.js';

const BUS_COUNTS = ROUTE.maxBuses + 1;

/** The soonest time at which a search has reached each pole, and with how many buses. */
export class PoleTimes {
    /** The round under way. There is one for each number of buses, from 0 on. */
    #buses = 0;

    constructor(poleCount) {
        /** By pole: the soonest time with any number of buses. */
        this.best = new Int32Array(poleCount).fill(NEVER);
        /** By pole, then by number of buses: the time, where that many are sooner than fewer. */
        this.byBuses = new Int32Array(poleCount * BUS_COUNTS).fill(NEVER);
        /** The first `markedCount` of `marked` are the poles that this round has improved. */
        this.marked = new Int32Array(poleCount + 1);
        this.markedCount = 0;
        this.isUnmarked = new Uint8Array(poleCount).fill(1);
        /** The first `usedCount` of `used` are the entries of `byBuses` that hold a time. */
        this.used = new Int32Array(poleCount * BUS_COUNTS);
        this.usedCount = 0;
    }

    improve(pole, time) {
        this.best[pole] = time;
        // The count only moves on for a pole that was not yet marked.
        this.marked[this.markedCount] = pole;
        this.markedCount += this.isUnmarked[pole];
        this.isUnmarked[pole] = 0;
    }

    /** Records the times of the marked poles as this round's, and unmarks them. */
    finishRound() {
        const { best, byBuses, marked, markedCount, isUnmarked, used, usedCount } = this;
        const buses = this.#buses++;
        for (let at = 0; at < markedCount; at++) {
            const pole = marked[at];
            used[usedCount + at] = pole * BUS_COUNTS + buses;
            byBuses[pole * BUS_COUNTS + buses] = best[pole];
            isUnmarked[pole] = 1;
        }
        this.usedCount += markedCount;
        this.markedCount = 0;
    }

    /** Whether a pole is reached by a time with at most this many buses. */
    isReached(pole, time, buses) {
        if (this.best[pole] <= time) {
            for (let fewer = buses; fewer >= 0; fewer--) {
                if (this.byBuses[pole * BUS_COUNTS + fewer] <= time) {
                    return true;
                }
            }
        }
        return false;
    }

    /** The arrays span the country, so only the poles that were reached are cleared. */
    clear() {
        this.finishRound();
        const { best, byBuses, used, usedCount } = this;
        for (let at = 0; at < usedCount; at++) {
            byBuses[used[at]] = NEVER;
            best[(used[at] / BUS_COUNTS) | 0] = NEVER;
        }
        this.usedCount = 0;
        this.#buses = 0;
    }
}
