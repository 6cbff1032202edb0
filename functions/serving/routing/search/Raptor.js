import { throughTrips } from '../runs/ThroughTrips.js';
import { inOrder, NEVER } from '../model/Directions.js';
import { PoleTimes } from './PoleTimes.js';

const NOT_QUEUED = -1;

// Making arrays the size of the country would take longer than most searches, so they take turns with one set.
const sharedArrays = network => ({
    arrived: new PoleTimes(network.poleStop.length),
    ready: new PoleTimes(network.poleStop.length),
    queuedCall: new Int32Array(network.patternLine.length).fill(NOT_QUEUED)
});

/**
 * RAPTOR (Delling, Pajor and Werneck): round k finds the soonest time at each pole with k buses. It finds times
 * only, and leaves out transfers.txt, so no real route is sooner than it says.
 */
class Raptor {
    /** By number of buses: the soonest time at the far end of the query. */
    endTimes = [NEVER];

    #buses = 0;
    #limit = NEVER;
    #continuedRuns = new Set();

    constructor(query) {
        const { arrived, ready, queuedCall } = query.network.derive(sharedArrays);
        this.query = query;
        // A pole has two times, because only a rider who `arrived` by bus may walk on to be `ready` for another.
        this.arrived = arrived;
        this.ready = ready;
        this.queuedCall = queuedCall;
    }

    run(limitFor) {
        const { direction, origin, destination, minute, maxBuses } = this.query;
        const [start, end] = inOrder(direction, origin, destination);
        for (const { pole, minutes } of start.walks.values()) {
            this.ready.improve(pole, 0, direction.sign * minute + minutes);
        }
        for (let buses = 1; buses <= maxBuses; buses++) {
            this.#buses = buses;
            this.#limit = limitFor(this.endTimes, buses);
            this.#walkFrom(this.arrived.markedPoles[buses - 1]);
            this.#rideFrom(this.ready.markedPoles[buses - 1]);
            let soonest = NEVER;
            for (const { pole, minutes } of end.walks.values()) {
                soonest = Math.min(soonest, this.arrived.best[pole] + minutes);
            }
            this.endTimes.push(soonest <= this.#limit ? soonest : this.endTimes.at(-1));
        }
    }

    #walkFrom(markedPoles) {
        const { network, pace, maxTransferMeters } = this.query;
        const { walkStarts, walkPole, walkMeters } = network;
        const { transferMinutes } = pace;
        const [readyTimes, limit] = [this.ready.best, this.#limit];
        for (const from of markedPoles) {
            const arrival = this.arrived.best[from];
            // A pole's walks are stored shortest first.
            for (let walk = walkStarts[from], end = walkStarts[from + 1]; walk < end; walk++) {
                const meters = walkMeters[walk];
                const time = arrival + transferMinutes[meters];
                if (time > limit || meters > maxTransferMeters) {
                    break;
                }
                if (time < readyTimes[walkPole[walk]]) {
                    this.ready.improve(walkPole[walk], this.#buses - 1, time);
                }
            }
        }
    }

    #rideFrom(markedPoles) {
        const { network, runs, direction } = this.query;
        const { continues } = throughTrips(network, direction);
        for (const [pattern, call] of this.#queuePatterns(markedPoles)) {
            for (const list of runs.listsOf(pattern)) {
                const soonest = this.#scan(list, call - list.firstCall);
                if (continues[pattern]) {
                    this.#stayAboardFrom(list, soonest);
                }
            }
        }
    }

    /** `[pattern, call]` for each pattern that calls at the poles, with the first of those calls. */
    #queuePatterns(poles) {
        const { queuedCall } = this;
        const { callPattern, poleCalls } = this.query.network;
        const { starts, items } = poleCalls;
        const { sign } = this.query.direction;
        const patterns = [];
        for (const pole of poles) {
            for (let at = starts[pole], end = starts[pole + 1]; at < end; at++) {
                const call = items[at];
                const pattern = callPattern[call];
                if (queuedCall[pattern] === NOT_QUEUED) {
                    patterns.push(pattern);
                    queuedCall[pattern] = call;
                } else if (sign > 0 === call < queuedCall[pattern]) {
                    queuedCall[pattern] = call;
                }
            }
        }
        const queue = patterns.map(pattern => [pattern, queuedCall[pattern]]);
        patterns.forEach(pattern => (queuedCall[pattern] = NOT_QUEUED));
        return queue;
    }

    /** Rides along a list on the soonest run that can be caught so far, and returns that run's index at the end. */
    #scan(list, firstPosition) {
        const { direction } = this.query;
        const { sign, enterFlag, leaveFlag } = direction;
        const { poles, flags } = list;
        const [arrivedTimes, readyTimes, limit] = [this.arrived.best, this.ready.best, this.#limit];
        let index = sign > 0 ? list.starts.length - 1 : 0;
        for (let position = firstPosition, last = list.lastPosition(direction); position !== last;) {
            const readyTime = readyTimes[poles[position]];
            if (
                readyTime <= limit &&
                readyTime <= list.enterTime(direction, index - sign, position) &&
                flags[position] & enterFlag
            ) {
                index = list.firstFrom(direction, position, readyTime);
            }
            position += sign;
            const time = list.leaveTime(direction, index, position);
            if (time <= limit && time < arrivedTimes[poles[position]] && flags[position] & leaveFlag) {
                this.arrived.improve(poles[position], this.#buses, time);
            }
        }
        return index;
    }

    /** Each run goes on as a different trip, so here the soonest run cannot stand in for the later ones. */
    #stayAboardFrom(list, soonest) {
        const { direction } = this.query;
        const last = list.lastPosition(direction);
        for (
            let index = soonest;
            list.leaveTime(direction, index, last) <= this.#limit;
            index = list.next(direction, index)
        ) {
            this.#stayAboard({ list, index });
        }
    }

    #stayAboard(run) {
        const { runs, direction } = this.query;
        for (const { list, index } of runs.onwardRuns(direction, run.list, run.index)) {
            const key = `${list.trips[index]} ${list.starts[index]}`;
            if (this.#continuedRuns.has(key)) {
                continue;
            }
            this.#continuedRuns.add(key);
            list.poles.forEach((pole, position) => {
                const time = list.leaveTime(direction, index, position);
                if (time < this.arrived.best[pole] && list.flags[position] & direction.leaveFlag) {
                    this.arrived.improve(pole, this.#buses, time);
                }
            });
            this.#stayAboard({ list, index });
        }
    }
}

/**
 * Finds the soonest times of a query and returns `read({endTimes, arrived, ready})`. The times are lent for that call
 * only. A round passes over times later than `limitFor(endTimes so far, its number of buses)`.
 */
export function withSoonestTimes(query, limitFor, read) {
    const raptor = new Raptor(query);
    try {
        raptor.run(limitFor);
        return read(raptor);
    } finally {
        raptor.arrived.clear();
        raptor.ready.clear();
    }
}
