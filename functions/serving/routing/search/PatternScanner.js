import { NEVER } from '../model/Directions.js';
import { throughTrips } from '../runs/ThroughTrips.js';

/** The half of a RAPTOR round that rides buses: from the poles where the rider is `ready`, to those they have `arrived` at. */
export class PatternScanner {
    #continuedRuns = null;

    constructor({ network, runs, direction }, { arrived, ready, boardings }) {
        this.runs = runs;
        this.direction = direction;
        this.arrived = arrived;
        this.ready = ready;
        this.boardings = boardings;
        this.continues = throughTrips(network, direction).continues;
    }

    /** Rides a pattern from a call on, as bus number `buses`, and notes the arrivals up to the time `limit`. */
    scan(pattern, firstCall, buses, limit) {
        this.boardings.add(pattern, buses, Math.imul(this.direction.sign, firstCall));
        const lists = this.runs.listsOf(pattern);
        // Each bus that live data follows has a list of its own, and most of them are in before the rider gets near.
        const readyTime = lists.length > 1 ? this.#soonestReadyFor(lists[0]) : null;
        for (let at = 0; at < lists.length; at++) {
            const list = lists[at];
            if (readyTime === null || readyTime <= list.lastTime(this.direction)) {
                const soonest = this.#scanList(list, firstCall - list.firstCall, buses, limit);
                if (this.continues[pattern]) {
                    this.#stayAboardFrom(list, soonest, buses, limit);
                }
            }
        }
    }

    #soonestReadyFor(list) {
        const readyTimes = this.ready.best;
        let soonest = NEVER;
        for (let position = 0; position < list.callCount; position++) {
            soonest = Math.min(soonest, readyTimes[list.poleAt(position)]);
        }
        return soonest;
    }

    /** Rides the first run that can be caught, and changes to a sooner one where that can be. Returns the soonest. */
    #scanList(list, firstPosition, buses, limit) {
        const { direction, arrived } = this;
        const { sign, enterFlag, leaveFlag } = direction;
        const { callPole, firstCall, starts, profiles } = list;
        const enterOffsets = list.enterOffsets(direction);
        const leaveOffsets = list.leaveOffsets(direction);
        const arrivals = arrived.best;
        const readyTimes = this.ready.best;
        const last = list.lastPosition(direction);
        let index = list.endIndex(direction);
        // The run being ridden and the one before it. Reading these from the list at each call would be far slower.
        let start = starts[index];
        let profile = profiles[index];
        let soonerStart = starts[index - sign];
        let soonerProfile = profiles[index - sign];
        let pole = callPole[firstCall + firstPosition];
        for (let position = firstPosition; position !== last;) {
            const ready = readyTimes[pole];
            const soonerTime = Math.imul(sign, soonerStart + enterOffsets[soonerProfile + position]);
            if (ready <= soonerTime && ready <= limit && list.hasFlag(position, enterFlag)) {
                index = list.firstFrom(direction, position, ready);
                start = starts[index];
                profile = profiles[index];
                soonerStart = starts[index - sign];
                soonerProfile = profiles[index - sign];
            }
            position += sign;
            pole = callPole[firstCall + position];
            const time = Math.imul(sign, start + leaveOffsets[profile + position]);
            if (time < arrivals[pole] && time <= limit && list.hasFlag(position, leaveFlag)) {
                arrived.improve(pole, time);
            }
        }
        return index;
    }

    /** Each run goes on as a different trip, so here the soonest run cannot stand in for the later ones. */
    #stayAboardFrom(list, soonest, buses, limit) {
        const { direction } = this;
        const endsInTime = index => list.leaveTime(direction, index, list.lastPosition(direction)) <= limit;
        for (let index = soonest; endsInTime(index); index = list.next(direction, index)) {
            this.#stayAboard({ list, index }, buses, limit);
        }
    }

    #stayAboard(run, buses, limit) {
        this.#continuedRuns ??= new Set();
        for (const onward of this.runs.onwardRuns(this.direction, run.list, run.index)) {
            const key = `${onward.list.trips[onward.index]} ${onward.list.starts[onward.index]}`;
            if (!this.#continuedRuns.has(key)) {
                this.#continuedRuns.add(key);
                this.#rideWholeRun(onward, buses, limit);
                this.#stayAboard(onward, buses, limit);
            }
        }
    }

    #rideWholeRun({ list, index }, buses, limit) {
        const { direction, arrived } = this;
        const { sign, leaveFlag } = direction;
        let position = list.firstPosition(direction);
        this.boardings.add(list.pattern, buses, Math.imul(sign, list.firstCall + position));
        while (position !== list.lastPosition(direction)) {
            position += sign;
            const [pole, time] = [list.poleAt(position), list.leaveTime(direction, index, position)];
            if (time < arrived.best[pole] && time <= limit && list.hasFlag(position, leaveFlag)) {
                arrived.improve(pole, time);
            }
        }
    }
}
