import { throughTrips } from '../runs/ThroughTrips.js';

/** The half of a RAPTOR round that rides buses: from the poles where the rider is `ready`, to those they have `arrived` at. */
export class PatternScanner {
    #continuedRuns = new Set();

    constructor({ network, runs, direction }, { arrived, ready }) {
        this.runs = runs;
        this.direction = direction;
        this.arrived = arrived;
        this.ready = ready;
        this.continues = throughTrips(network, direction).continues;
    }

    /** Rides a pattern from a call on, and notes the arrivals up to the time `limit`. */
    scan(pattern, firstCall, limit) {
        for (const list of this.runs.listsOf(pattern)) {
            const soonest = this.#scanList(list, firstCall - list.firstCall, limit);
            if (this.continues[pattern]) {
                this.#stayAboardFrom(list, soonest, limit);
            }
        }
    }

    /** Rides the first run that can be caught, as far as a sooner one can be. Returns the index of the soonest. */
    #scanList(list, firstPosition, limit) {
        const { direction } = this;
        const last = list.lastPosition(direction);
        let index = list.endIndex(direction);
        let position =
            list.flags[firstPosition] & direction.enterFlag
                ? firstPosition
                : this.#firstCatch(list, index - direction.sign, firstPosition, limit);
        while (position !== last) {
            index = list.firstFrom(direction, position, this.ready.best[list.poles[position]]);
            const until = this.#firstCatch(list, index - direction.sign, position + direction.sign, limit);
            this.#rideRun(list, index, position, until, limit);
            position = until;
        }
        return index;
    }

    /** The first position from `from` on at which the rider is in time for a run, or else the list's last. */
    #firstCatch(list, index, from, limit) {
        const { sign, enterFlag } = this.direction;
        const { poles, flags } = list;
        const offsets = list.enterOffsets(this.direction);
        const start = list.starts[index];
        const profile = list.profiles[index];
        const readyTimes = this.ready.best;
        const last = list.lastPosition(this.direction);
        if (sign * (start + offsets[profile + last]) < this.ready.soonestOfRound) {
            return last;
        }
        for (let position = from; position !== last; position += sign) {
            const time = readyTimes[poles[position]];
            if (time <= limit && time <= sign * (start + offsets[profile + position]) && flags[position] & enterFlag) {
                return position;
            }
        }
        return last;
    }

    /** Notes a run's times at the poles after the position `from`, up to `until`. */
    #rideRun(list, index, from, until, limit) {
        const { arrived } = this;
        const { sign, leaveFlag } = this.direction;
        const { poles, flags } = list;
        const offsets = list.leaveOffsets(this.direction);
        const start = list.starts[index];
        const profile = list.profiles[index];
        for (let position = from; position !== until;) {
            position += sign;
            const time = sign * (start + offsets[profile + position]);
            if (time > limit) {
                return;
            }
            if (time < arrived.best[poles[position]] && flags[position] & leaveFlag) {
                arrived.improve(poles[position], time);
            }
        }
    }

    /** Each run goes on as a different trip, so here the soonest run cannot stand in for the later ones. */
    #stayAboardFrom(list, soonest, limit) {
        const { direction } = this;
        const endsInTime = index => list.leaveTime(direction, index, list.lastPosition(direction)) <= limit;
        for (let index = soonest; endsInTime(index); index = list.next(direction, index)) {
            this.#stayAboard({ list, index }, limit);
        }
    }

    #stayAboard(run, limit) {
        const { direction } = this;
        for (const { list, index } of this.runs.onwardRuns(direction, run.list, run.index)) {
            const key = `${list.trips[index]} ${list.starts[index]}`;
            if (!this.#continuedRuns.has(key)) {
                this.#continuedRuns.add(key);
                this.#rideRun(list, index, list.firstPosition(direction), list.lastPosition(direction), limit);
                this.#stayAboard({ list, index }, limit);
            }
        }
    }
}
