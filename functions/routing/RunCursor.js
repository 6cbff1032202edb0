import { DAY_MINUTES } from '../common/Time.js';
import { lowerBound } from '../network/Columns.js';

/**
 * Steps through a pattern's runs in a heading's order, day after day. Times are minutes since the search's start,
 * growing in either heading.
 */
export class RunCursor {
    trip = 0;
    day = 0;
    /** When the run sets out, and where its offsets are, such that adding a call gives that call's. */
    base = 0;
    profile = 0;
    firstTrip = 0;
    endTrip = 0;
    firstCall = 0;
    sign = 1;
    startMinute = 0;

    constructor(network) {
        this.network = network;
        this.offsets = network.departureOffsets;
        this.timing = null;
    }

    aim({ heading, startMinute, timing }) {
        this.sign = heading.sign;
        this.offsets = heading.enterOffsets;
        this.startMinute = startMinute;
        this.timing = timing;
        return this;
    }

    /** When the run can be entered at a call. */
    timeAt(call) {
        return this.base + Math.imul(this.sign, this.offsets[this.profile + call]);
    }

    /** Whether the run takes place as scheduled. One that live data has changed is ridden on its own. */
    get isRunning() {
        return (
            this.network.calendar.setsOutOn(this.network.tripService[this.trip], this.day) &&
            !this.timing.isChanged(this)
        );
    }

    /** Moves to the last run that passes `call` before `ready`, whether it is running or not. */
    seekBefore(pattern, call, ready) {
        const { patternTripStarts, patternCallStarts, tripStart, tripProfile } = this.network;
        this.firstTrip = patternTripStarts[pattern];
        this.endTrip = patternTripStarts[pattern + 1];
        this.firstCall = patternCallStarts[pattern];

        // A guess from one bus's running time, put right by stepping.
        const start =
            this.startMinute +
            Math.imul(this.sign, ready) -
            this.offsets[tripProfile[this.firstTrip] + call - this.firstCall];
        this.day = (start / DAY_MINUTES) | 0;
        this.trip = Math.min(
            this.endTrip - 1,
            lowerBound(tripStart, start - this.day * DAY_MINUTES, this.firstTrip, this.endTrip)
        );
        this.step(0);
        while (this.timeAt(call) < ready) {
            this.step(1);
        }
        do {
            this.step(-1);
        } while (this.timeAt(call) >= ready);
    }

    /** Moves on to the next running run. False if none passes `call` before `limit`. */
    advance(call, limit) {
        for (this.step(1); this.timeAt(call) < limit; this.step(1)) {
            if (this.isRunning) {
                return true;
            }
        }
        return false;
    }

    moveTo(trip, day) {
        this.trip = trip;
        this.day = day;
        this.base = Math.imul(this.sign, day * DAY_MINUTES + this.network.tripStart[trip] - this.startMinute);
        this.profile = this.network.tripProfile[trip] - this.firstCall;
    }

    step(runs) {
        const trip = this.trip + Math.imul(this.sign, runs);
        const days = trip < this.firstTrip ? -1 : trip === this.endTrip ? 1 : 0;
        this.moveTo(trip - Math.imul(days, this.endTrip - this.firstTrip), this.day + days);
    }
}
