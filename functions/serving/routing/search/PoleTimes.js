import { ROUTE } from '../../../common/Limits.js';
import { NEVER } from '../model/Directions.js';

const BUS_COUNTS = ROUTE.maxBuses + 1;

/** The soonest time at which a search has reached each pole, and with how many buses. */
export class PoleTimes {
    /** The round under way. There is one for each number of buses, from 0 on. */
    #buses = 0;
    /** The part of `marked` that holds the poles which this round has improved. */
    markedStart = 0;
    markedEnd = 0;

    constructor(poleCount) {
        /** By pole: the soonest time with any number of buses. */
        this.best = new Int32Array(poleCount).fill(NEVER);
        /** By pole: a bit for each round that has improved it. */
        this.rounds = new Uint8Array(poleCount);
        /** By pole, then by number of buses: the time, for those rounds only. */
        this.byBuses = new Int32Array(poleCount * BUS_COUNTS);
        /** The poles that each round has improved, one round after another. */
        this.marked = new Int32Array(poleCount * BUS_COUNTS + 1);
    }

    get hasMarked() {
        return this.markedEnd > this.markedStart;
    }

    isMarked(pole) {
        return this.rounds[pole] >> this.#buses !== 0;
    }

    improve(pole, time) {
        const buses = this.#buses;
        this.best[pole] = time;
        this.byBuses[pole * BUS_COUNTS + buses] = time;
        // The end only moves on for a pole that was not yet marked.
        this.marked[this.markedEnd] = pole;
        this.markedEnd += 1 - (this.rounds[pole] >> buses);
        this.rounds[pole] |= 1 << buses;
    }

    finishRound() {
        this.markedStart = this.markedEnd;
        this.#buses++;
    }

    /** Whether a pole is reached by a time with at most this many buses. */
    isReached(pole, time, buses) {
        const rounds = this.rounds[pole] & ((1 << (buses + 1)) - 1);
        // The last of those rounds has the soonest time.
        return rounds !== 0 && this.byBuses[pole * BUS_COUNTS + 31 - Math.clz32(rounds)] <= time;
    }

    /** The arrays span the country, so only the poles that were reached are cleared. */
    clear() {
        const { best, rounds, marked, markedEnd } = this;
        for (let at = 0; at < markedEnd; at++) {
            best[marked[at]] = NEVER;
            rounds[marked[at]] = 0;
        }
        this.markedStart = this.markedEnd = this.#buses = 0;
    }
}
