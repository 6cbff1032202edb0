import { dayOfMinute } from '../../../common/Time.js';

/**
 * Runs of one pattern in time order, none of which overtakes another. A run is known by its `index` in the list, and
 * a call by its `position` in the pattern. The first and last index hold no run, but times that are too early and
 * too late for any search, so loops need no other bounds.
 */
export class RunList {
    #lastMissed = 0;

    constructor({
        pattern,
        firstCall,
        poles,
        flags,
        trips,
        starts,
        profiles,
        arrivalOffsets,
        departureOffsets,
        state,
        removed
    }) {
        this.pattern = pattern;
        this.firstCall = firstCall;
        /** By position: the pole, and the CallFlags there. */
        this.poles = poles;
        this.flags = flags;
        /** By index: the trip, the minute at which it sets out, and where its offsets begin. */
        this.trips = trips;
        this.starts = starts;
        this.profiles = profiles;
        /** Minutes from a run's start, by its profile plus the position. */
        this.arrivalOffsets = arrivalOffsets;
        this.departureOffsets = departureOffsets;
        /** For a list of one run that live data has changed, its RunState. Otherwise null. */
        this.state = state;
        /** The indexes of runs to pass over. */
        this.removed = removed;
    }

    runAt(index) {
        return {
            trip: this.trips[index],
            day: this.state?.day ?? dayOfMinute(this.starts[index]),
            extra: this.state?.extra
        };
    }

    /** The ride on a run between two positions, as a Route holds it. */
    rideOn(index, board, alight, stayAboard = false) {
        const { trip, day, extra } = this.runAt(index);
        return {
            trip,
            day,
            extra,
            boardCall: this.firstCall + board,
            alightCall: this.firstCall + alight,
            departure: this.departure(index, board),
            arrival: this.arrival(index, alight),
            isLive: Boolean(this.state?.isLive),
            stayAboard
        };
    }

    /** The index of a run, or -1. */
    indexOf({ trip, day, extra }) {
        let index = extra === this.state?.extra ? this.trips.indexOf(trip) : -1;
        while (index >= 0 && this.runAt(index).day !== day) {
            index = this.trips.indexOf(trip, index + 1);
        }
        return this.removed.includes(index) ? -1 : index;
    }

    without(runs) {
        return new RunList({ ...this, removed: [...this.removed, ...runs.map(run => this.indexOf(run))] });
    }

    firstPosition({ sign }) {
        return sign > 0 ? 0 : this.poles.length - 1;
    }

    lastPosition({ sign }) {
        return sign > 0 ? this.poles.length - 1 : 0;
    }

    /** The index that comes after every run, in a search's direction. */
    endIndex({ sign }) {
        return sign > 0 ? this.starts.length - 1 : 0;
    }

    enterOffsets({ sign }) {
        return sign > 0 ? this.departureOffsets : this.arrivalOffsets;
    }

    leaveOffsets({ sign }) {
        return sign > 0 ? this.arrivalOffsets : this.departureOffsets;
    }

    departure(index, position) {
        return this.starts[index] + this.departureOffsets[this.profiles[index] + position];
    }

    arrival(index, position) {
        return this.starts[index] + this.arrivalOffsets[this.profiles[index] + position];
    }

    enterTime({ sign }, index, position) {
        return sign > 0 ? this.departure(index, position) : -this.arrival(index, position);
    }

    leaveTime({ sign }, index, position) {
        return sign > 0 ? this.arrival(index, position) : -this.departure(index, position);
    }

    /** The index of the run after this one, in a search's direction. */
    next({ sign }, index) {
        do {
            index += sign;
        } while (this.removed.length > 0 && this.removed.includes(index));
        return index;
    }

    /** The index of the first run that can be entered at a position from `time` on. */
    firstFrom(direction, position, time) {
        // The searches of a request ask for much the same times, so stepping from the last answer beats halving.
        let missed = this.#lastMissed;
        while (this.enterTime(direction, missed, position) < time) {
            missed += direction.sign;
        }
        do {
            missed -= direction.sign;
        } while (this.enterTime(direction, missed, position) >= time);
        this.#lastMissed = missed;
        return this.next(direction, missed);
    }
}
