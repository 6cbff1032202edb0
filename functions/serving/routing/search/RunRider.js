import { LEAST_COMPARED_YEN } from '../model/Fares.js';
import { throughTrips } from '../runs/ThroughTrips.js';
import { labelAfterRide } from './Labels.js';

/** The part of the cost search that rides runs, and adds a label to `arrived` wherever one is worth leaving. */
export class RunRider {
    constructor({ network, runs, fares }, { direction, bounds, rules, arrived }) {
        this.runs = runs;
        this.fares = fares;
        this.direction = direction;
        this.bounds = bounds;
        this.rules = rules;
        this.arrived = arrived;
        this.continues = throughTrips(network, direction).continues;
    }

    /** A run stands in for the later ones of its pattern, unless they go on differently or have rules of their own. */
    areRunsAlike(pattern) {
        return !this.continues[pattern] && !this.rules.namesTripsOf(pattern);
    }

    /** Leaves an Entry's run at each later call, and so too the runs that it goes on as. */
    ride(entry) {
        const { direction, bounds } = this;
        const { sign, leaveFlag } = direction;
        const { list, index } = entry;
        const offsets = list.leaveOffsets(direction);
        const start = list.starts[index];
        const profile = list.profiles[index];
        const moreBuses = bounds.busesAfforded(entry.cost + LEAST_COMPARED_YEN, entry.busesLeft);
        const isComparable = !this.rules.namesTripsOf(list.pattern);
        const callsToEnd = Math.abs(list.lastPosition(direction) - entry.position);
        const calls = Math.min(
            callsToEnd,
            bounds.callsToRide(list.pattern, list.firstCall + entry.position, moreBuses + 1)
        );
        for (let position = entry.position, left = calls; left > 0; left--) {
            position += sign;
            const time = sign * (start + offsets[profile + position]);
            if (bounds.mayLeave(list.poleAt(position), time, moreBuses) && list.hasFlag(position, leaveFlag)) {
                const label = this.#labelAt(entry, position, time);
                const afforded = bounds.busesAfforded(label.cost, moreBuses);
                if (afforded === moreBuses || bounds.mayLeave(label.pole, time, afforded)) {
                    this.arrived.add(label, isComparable);
                }
            }
        }
        if (this.continues[list.pattern] && calls === callsToEnd) {
            this.#stayAboard(entry);
        }
    }

    #labelAt(entry, position, time) {
        const boardCall = entry.list.firstCall + Math.min(entry.position, position);
        const alightCall = entry.list.firstCall + Math.max(entry.position, position);
        return labelAfterRide(entry, position, time, this.fares.comparedYen(boardCall, alightCall));
    }

    #stayAboard(entry) {
        const { direction } = this;
        const last = entry.list.lastPosition(direction);
        const previous = this.#labelAt(entry, last, entry.list.leaveTime(direction, entry.index, last));
        const { time, cost, busesLeft, spare } = previous;
        if (time <= this.bounds.lastTime) {
            for (const { list, index } of this.runs.onwardRuns(direction, entry.list, entry.index)) {
                this.ride({ list, index, position: list.firstPosition(direction), cost, busesLeft, spare, previous });
            }
        }
    }
}
