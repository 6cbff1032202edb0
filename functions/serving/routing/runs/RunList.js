import { DAY_MINUTES, dayOfMinute } from '../../../common/Time.js';
import { lowerBound } from '../../../containers/Columns.js';

const NONE = [];

/**
 * Runs of one pattern in time order, none of which overtakes another. A run is known by its `index` in the columns,
 * which many lists may share, and a call by its `position` in the pattern. The list's first and last index hold no
 * run, but times that are too early and too late for any search, so loops need no other bounds.
 */
export class RunList {
    #lastMissed = 0;

    constructor(fields, removed = NONE) {
        this.pattern = fields.pattern;
        this.firstCall = fields.firstCall;
        this.callCount = fields.callCount;
        /** The network's poles, by call. */
        this.callPole = fields.callPole;
        /** The CallFlags, by `firstFlag` plus the position. */
        this.flags = fields.flags;
        this.firstFlag = fields.firstFlag;
        this.firstIndex = fields.firstIndex;
        this.lastIndex = fields.lastIndex;
        /** By index: the trip, the minute at which it sets out, and where its offsets begin. */
        this.trips = fields.trips;
        this.starts = fields.starts;
        this.profiles = fields.profiles;
        /** Minutes from a run's start, by its profile plus the position. */
        this.arrivalOffsets = fields.arrivalOffsets;
        this.departureOffsets = fields.departureOffsets;
        /** For a list of one run that live data has changed, its RunState. Otherwise null. */
        this.state = fields.state;
        /** The indexes of runs to pass over. */
        this.removed = removed;
        /** When the first run sets out, and the last one leaves its last call. */
        this.firstMinute = this.starts[this.firstIndex + 1];
        this.lastMinute = this.departure(this.lastIndex - 1, this.callCount - 1);
        this.#lastMissed = (this.firstIndex + this.lastIndex) >> 1;
    }

    poleAt(position) {
        return this.callPole[this.firstCall + position];
    }

    hasFlag(position, flag) {
        return (this.flags[this.firstFlag + position] & flag) !== 0;
    }

    /** The first position after `from` that passes a test, or -1. */
    positionAfter(from, test) {
        for (let position = from + 1; position < this.callCount; position++) {
            if (test(position)) {
                return position;
            }
        }
        return -1;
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
        // Runs are in order of their day, and within a day of their trip.
        const dayStart = from => lowerBound(this.starts, from * DAY_MINUTES, this.firstIndex + 1, this.lastIndex);
        const index = this.state ? this.firstIndex + 1 : lowerBound(this.trips, trip, dayStart(day), dayStart(day + 1));
        const run = this.runAt(index);
        return run.trip === trip && run.day === day && run.extra === extra && !this.removed.includes(index)
            ? index
            : -1;
    }

    without(runs) {
        const list = new RunList(this, [...this.removed, ...runs.map(run => this.indexOf(run))]);
        list.#lastMissed = this.#lastMissed;
        return list;
    }

    firstPosition({ sign }) {
        return sign > 0 ? 0 : this.callCount - 1;
    }

    lastPosition({ sign }) {
        return sign > 0 ? this.callCount - 1 : 0;
    }

    /** The index that comes after every run, in a search's direction. */
    endIndex({ sign }) {
        return sign > 0 ? this.lastIndex : this.firstIndex;
    }

    /** The time after which no run can be entered anywhere. */
    lastTime({ sign }) {
        return sign > 0 ? this.lastMinute : -this.firstMinute;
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
        const { sign } = direction;
        const { starts, profiles } = this;
        const offsets = this.enterOffsets(direction);
        let missed = this.#lastMissed;
        while (sign * (starts[missed] + offsets[profiles[missed] + position]) < time) {
            missed += sign;
        }
        do {
            missed -= sign;
        } while (sign * (starts[missed] + offsets[profiles[missed] + position]) >= time);
        this.#lastMissed = missed;
        return this.next(direction, missed);
    }
}
