import { TRANSFER_MINUTES } from './Transfers.js';

// A walk is held as one number, which is quicker to read than two: a change's minutes, then its far pole.
const POLE_BITS = 24;
const POLE_MASK = (1 << POLE_BITS) - 1;

/** Picks out the few walks from a pole that reach another sooner than is known. This is the router's busiest loop. */
export class SoonerWalks {
    constructor({ walkStarts, walkPole, walkMeters }) {
        this.starts = walkStarts;
        this.walks = new Int32Array(walkPole.length);
        this.picked = new Int32Array(walkStarts.length);
        for (let at = 0; at < walkPole.length; at++) {
            this.walks[at] = (TRANSFER_MINUTES[walkMeters[at]] << POLE_BITS) | walkPole[at];
        }
    }

    /** Picks the walks of up to `longest` minutes that beat the `known` times, and returns how many. */
    pick(from, arrival, longest, known) {
        const { walks, picked } = this;
        const tooLong = (longest + 1) << POLE_BITS;
        let count = 0;
        for (let at = this.starts[from], end = this.starts[from + 1]; at < end; at++) {
            const walk = walks[at];
            if (walk >= tooLong) {
                break;
            }
            // The sign bit counts the walk in, because a branch here would often be guessed wrongly.
            const loss = (arrival + (walk >> POLE_BITS) - known[walk & POLE_MASK]) | 0;
            picked[count] = walk;
            count = (count + (loss >>> 31)) | 0;
        }
        return count;
    }

    minutesOf(pick) {
        return this.picked[pick] >> POLE_BITS;
    }

    farPoleOf(pick) {
        return this.picked[pick] & POLE_MASK;
    }
}
