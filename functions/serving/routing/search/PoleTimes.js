import { ROUTE } from '../../../common/Limits.js';
import { NEVER } from '../model/Directions.js';

const BUS_COUNTS = ROUTE.maxBuses + 1;

/** The soonest time at which a search has reached each pole, and with how many buses. */
export class PoleTimes {
    /** The poles marked in each finished round, which is one for each number of buses from 0 on. */
    #rounds = [];
    /** The soonest time among the poles that the last finished round improved. */
    soonestOfRound = NEVER;

    constructor(poleCount) {
        /** By pole: the soonest time with any number of buses. */
        this.best = new Int32Array(poleCount).fill(NEVER);
        /** By pole, then by number of buses: the time, where that many are sooner than fewer. */
        this.byBuses = new Int32Array(poleCount * BUS_COUNTS).fill(NEVER);
        /** The first `markedCount` of `marked` are the poles that this round has improved. */
        this.marked = new Int32Array(poleCount + 1);
        this.markedCount = 0;
        this.isUnmarked = new Uint8Array(poleCount).fill(1);
    }

    improve(pole, time) {
        this.best[pole] = time;
        this.marked[this.markedCount] = pole;
        this.markedCount += this.isUnmarked[pole];
        this.isUnmarked[pole] = 0;
    }

    /** Records this round's times, and returns the poles that it improved. */
    finishRound() {
        const { best, byBuses, marked, isUnmarked } = this;
        const buses = this.#rounds.length;
        const poles = new Array(this.markedCount);
        let soonest = NEVER;
        for (let at = 0; at < poles.length; at++) {
            const pole = (poles[at] = marked[at]);
            byBuses[pole * BUS_COUNTS + buses] = best[pole];
            isUnmarked[pole] = 1;
            soonest = Math.min(soonest, best[pole]);
        }
        this.soonestOfRound = soonest;
        this.markedCount = 0;
        this.#rounds.push(poles);
        return poles;
    }

    /** The fewest buses that reach a pole by a time. More than a route may have, if none do. */
    busesNeeded(pole, time) {
        if (this.best[pole] > time) {
            return BUS_COUNTS;
        }
        let buses = 0;
        while (this.byBuses[pole * BUS_COUNTS + buses] > time) {
            buses++;
        }
        return buses;
    }

    /** The arrays span the country, so only the poles that were reached are cleared. */
    clear() {
        const { best, byBuses } = this;
        this.finishRound();
        this.#rounds.splice(0).forEach((poles, buses) => {
            for (let at = 0; at < poles.length; at++) {
                best[poles[at]] = byBuses[poles[at] * BUS_COUNTS + buses] = NEVER;
            }
        });
    }
}
