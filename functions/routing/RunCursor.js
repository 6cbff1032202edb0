import { DAY_MINUTES } from '../common/Time.js';
import { lowerBound } from '../network/Columns.js';

/**
 * Steps through a pattern's runs in a heading's order, day after day. Times are minutes since the search's start,
 * growing in either heading. Runs that live data has changed are passed over.
 */
export class RunCursor {
    trip = 0;
    day = 0;
    /** When the current run sets out. */
    base = 0;
    startMinute = 0;
    heading = null;
    timing = null;

    constructor(network) {
        this.network = network;
    }

    aim({ heading, startMinute, timing }) {
        this.heading = heading;
        this.startMinute = startMinute;
        this.timing = timing;
        return this;
    }

    /** Moves to the first run that can be entered at `call` from `ready` on and before `limit`. False if there is none. */
    seek(pattern, call, ready, limit) {
        const { patternTripStarts, patternCallStarts, tripStart, tripProfile } = this.network;
        const { sign, enterOffsets } = this.heading;
        const position = call - patternCallStarts[pattern];
        const first = patternTripStarts[pattern];
        const end = patternTripStarts[pattern + 1];

        // Guess from one bus's running time, then step back while the run before would do too.
        const start = this.startMinute + sign * ready - enterOffsets[tripProfile[first] + position];
        this.day = (start / DAY_MINUTES) | 0;
        this.trip = Math.min(end - 1, lowerBound(tripStart, start - this.day * DAY_MINUTES, first, end));
        do {
            this.#step(first, end, -sign);
        } while (this.base + sign * enterOffsets[tripProfile[this.trip] + position] >= ready);
        return this.next(pattern, call, ready, limit);
    }

    /** Like `seek`, among the runs after the current one. */
    next(pattern, call, ready, limit) {
        const { patternTripStarts, patternCallStarts, tripProfile, tripService, calendar } = this.network;
        const { sign, enterOffsets } = this.heading;
        const position = call - patternCallStarts[pattern];
        for (;;) {
            this.#step(patternTripStarts[pattern], patternTripStarts[pattern + 1], sign);
            const time = this.base + sign * enterOffsets[tripProfile[this.trip] + position];
            if (time >= limit) {
                return false;
            }
            if (time >= ready && calendar.setsOutOn(tripService[this.trip], this.day) && !this.timing.isChanged(this)) {
                return true;
            }
        }
    }

    #step(first, end, by) {
        this.trip += by;
        if (this.trip < first || this.trip === end) {
            this.trip = by > 0 ? first : end - 1;
            this.day += by;
        }
        this.base = Math.imul(
            this.heading.sign,
            this.day * DAY_MINUTES + this.network.tripStart[this.trip] - this.startMinute
        );
    }
}
