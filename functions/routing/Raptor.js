import { ROUTE, WALK } from '../common/Limits.js';
import { runKey } from '../network/Network.js';
import { openingCall } from './Headings.js';
import { NumberList } from '../network/NumberList.js';
import { SLOTS } from './LowerBounds.js';
import { NO_RIDE, RideLog } from './RideLog.js';
import { RunCursor } from './RunCursor.js';
import { NEVER, TRANSFER_MINUTES } from './Transfers.js';

const NONE = -1;

/**
 * RAPTOR (Delling, Pajor and Werneck): round k finds the soonest arrivals that take k buses. Times are minutes
 * since the search's start. A pole has two, because only a rider who came by bus may walk on: `arrived` by bus,
 * and `ready` to enter the next. The arrays span the country, but a search clears only what it touched.
 */
export class Raptor {
    constructor(network) {
        const poleCount = network.poleStop.length;
        this.network = network;
        this.arrived = new Int16Array(poleCount).fill(NEVER);
        this.arrivedBy = new Int32Array(poleCount);
        this.arrivedRound = new Int8Array(poleCount).fill(NONE);
        this.ready = new Int16Array(poleCount).fill(NEVER);
        this.readyBy = new Int32Array(poleCount);
        this.readyRound = new Int8Array(poleCount).fill(NONE);
        this.firstReadyRound = new Int8Array(poleCount);
        this.lastWalk = new Int16Array(poleCount).fill(NEVER);
        this.queuedFrom = new Int32Array(network.patternLine.length).fill(NONE);
        this.queuedTo = new Int32Array(network.patternLine.length);
        this.arrivedPoles = new NumberList();
        this.readyPoles = new NumberList();
        this.queue = new NumberList();
        this.log = new RideLog();
        this.cursor = new RunCursor(network);
        this.continuedRuns = new Set();

        this.query = null;
        this.round = 0;
        this.busesLeft = 0;
        /** A journey must end before this to be of interest. */
        this.limit = 0;
        this.beyond = 0;
        this.bestRide = NO_RIDE;
    }

    /**
     * For each number of buses that ends sooner than fewer do, `{minutes, buses, rides}`. Null if the search grows
     * past `mostPoles`. Searches.js makes the `query`.
     */
    run(query) {
        const { heading, origin, target, bounds } = query;
        let found = [];
        this.#clear();
        this.query = query;
        this.limit = query.limit + 1;
        this.cursor.aim(query);
        origin.poles.forEach((pole, at) => this.#markReady(pole, origin.minutes[at], NO_RIDE));
        target.poles.forEach((pole, at) => (this.lastWalk[pole] = target.minutes[at]));

        for (let firstReady = 0; this.round < query.maxBuses && firstReady < this.readyPoles.length;) {
            const firstArrived = this.arrivedPoles.length;
            if (Math.max(firstArrived, this.readyPoles.length) > query.mostPoles) {
                found = null;
                break;
            }
            this.round++;
            this.busesLeft = query.maxBuses - this.round;
            this.bestRide = NO_RIDE;
            this.beyond = query.beyond[this.busesLeft + 1];
            this.#queuePatterns(firstReady, bounds);
            for (let at = 0; at < this.queue.length; at++) {
                this.#scan(this.queue.items[at], heading, bounds);
            }

            if (this.bestRide !== NO_RIDE) {
                found.push({
                    minutes: this.limit,
                    buses: this.round,
                    rides: this.log.trace(this.bestRide, heading.sign)
                });
            }
            this.limit -= found.length > 0 ? query.gainPerBus : 0;
            firstReady = this.readyPoles.length;
            if (this.busesLeft > 0) {
                this.beyond = query.beyond[this.busesLeft];
                this.#walk(firstArrived);
            }
        }
        target.poles.forEach(pole => (this.lastWalk[pole] = NEVER));
        return found;
    }

    #clear() {
        for (let at = 0; at < this.arrivedPoles.length; at++) {
            this.arrived[this.arrivedPoles.items[at]] = NEVER;
            this.arrivedRound[this.arrivedPoles.items[at]] = NONE;
        }
        for (let at = 0; at < this.readyPoles.length; at++) {
            this.ready[this.readyPoles.items[at]] = NEVER;
            this.readyRound[this.readyPoles.items[at]] = NONE;
        }
        this.arrivedPoles.length = this.readyPoles.length = this.round = 0;
        this.log.clear();
        this.continuedRuns.clear();
    }

    /** The time before which a rider must be at a point that is at least `minutes` from the target. */
    #deadline(minutes) {
        return this.limit - Math.min(minutes, this.beyond);
    }

    #markReady(pole, time, ride) {
        if (this.readyRound[pole] !== this.round) {
            if (this.readyRound[pole] === NONE) {
                this.firstReadyRound[pole] = this.round;
            }
            this.readyRound[pole] = this.round;
            this.readyPoles.push(pole);
        }
        this.ready[pole] = time;
        this.readyBy[pole] = ride;
    }

    #isWorthLeaving(pole, time) {
        const { bounds, beyond, opposite, limit } = this.query;
        if (opposite !== null) {
            const isMet = time + opposite.ready[pole] <= limit && opposite.firstReadyRound[pole] <= this.busesLeft;
            return isMet && time < this.limit;
        }
        if (bounds === null) {
            return time < this.limit;
        }
        const onward = bounds.afterBus[this.network.poleCell[pole] * SLOTS + this.busesLeft];
        return time + Math.min(onward, beyond[this.busesLeft]) < this.limit;
    }

    #isWorthEntering(pole, time) {
        const { bounds, opposite, limit } = this.query;
        if (opposite !== null) {
            return time + opposite.arrived[pole] <= limit;
        }
        return (
            bounds === null ||
            time < this.#deadline(bounds.beforeBus[this.network.poleCell[pole] * SLOTS + this.busesLeft])
        );
    }

    #markArrived(pole, time, ride) {
        if (this.arrivedRound[pole] !== this.round) {
            this.arrivedRound[pole] = this.round;
            this.arrivedPoles.push(pole);
        }
        this.arrived[pole] = time;
        this.arrivedBy[pole] = ride;
        if (time + this.lastWalk[pole] < this.limit) {
            this.limit = time + this.lastWalk[pole];
            this.bestRide = ride;
        }
    }

    /** The time before which a bus must leave a call to be of any use. */
    #deadlineAboard(pattern, call, bounds) {
        return bounds === null
            ? this.limit
            : this.#deadline(bounds.patternBuses[pattern] <= this.busesLeft + 1 ? bounds.aboard[call] : NEVER);
    }

    #queuePatterns(firstReady, bounds) {
        const { callPattern, callFlags } = this.network;
        const { starts, items } = this.network.poleCalls;
        const { queuedFrom, queuedTo, readyPoles } = this;
        const { sign, enterFlag } = this.query.heading;
        this.queue.length = 0;
        for (let at = firstReady; at < readyPoles.length; at++) {
            const pole = readyPoles.items[at];
            const ready = this.ready[pole];
            for (let entry = starts[pole], end = starts[pole + 1]; entry < end; entry++) {
                const call = items[entry];
                const pattern = callPattern[call];
                if (ready >= this.#deadlineAboard(pattern, call, bounds) || !(callFlags[call] & enterFlag)) {
                    continue;
                }
                if (queuedFrom[pattern] === NONE) {
                    queuedFrom[pattern] = queuedTo[pattern] = call;
                    this.queue.push(pattern);
                } else if (Math.imul(sign, call - queuedFrom[pattern]) < 0) {
                    queuedFrom[pattern] = call;
                } else if (Math.imul(sign, call - queuedTo[pattern]) > 0) {
                    queuedTo[pattern] = call;
                }
            }
        }
    }

    #scan(pattern, { sign, enterFlag, leaveFlag, leaveOffsets, continues }, bounds) {
        const { network, cursor, arrived, ready, readyRound } = this;
        const { callPole, callFlags } = network;
        const from = this.queuedFrom[pattern];
        const lastEntry = this.queuedTo[pattern];
        const end = openingCall(network, pattern, -sign) + sign;
        const lastRound = this.round - 1;
        this.queuedFrom[pattern] = NONE;

        cursor.seekBefore(pattern, from, ready[callPole[from]]);
        const { trip: missedTrip, day: missedDay } = cursor;
        const isCaught = cursor.advance(from, this.limit);
        let { trip, day, profile } = cursor;
        let base = isCaught ? cursor.base : NEVER;
        let enterCall = from;
        // From here on the cursor waits at the run that was just missed, in case a later pole can catch it.
        cursor.moveTo(missedTrip, missedDay);

        for (let call = from + sign; call !== end; call += sign) {
            const pole = callPole[call];
            const time = base + Math.imul(sign, leaveOffsets[profile + call]);
            if (time < arrived[pole] && callFlags[call] & leaveFlag && this.#isWorthLeaving(pole, time)) {
                this.#markArrived(
                    pole,
                    time,
                    this.log.add(trip, day, enterCall, call, this.readyBy[callPole[enterCall]], false)
                );
            }
            if (Math.imul(sign, call - lastEntry) > 0) {
                if (time > this.#deadlineAboard(pattern, call, bounds)) {
                    break;
                }
            } else if (readyRound[pole] === lastRound) {
                for (; cursor.timeAt(call) >= ready[pole] && callFlags[call] & enterFlag; cursor.step(-1)) {
                    if (cursor.isRunning) {
                        ({ trip, day, base, profile } = cursor);
                        enterCall = call;
                    }
                }
            }
        }
        if (continues[pattern] === 1 || this.query.timing.changedRunsOf(pattern).length > 0) {
            this.#scanExceptions(pattern, from, end);
        }
    }

    /** Rides the runs that the first catchable one does not stand in for: late ones, and those that run through. */
    #scanExceptions(pattern, from, end) {
        const { network, cursor } = this;
        const { heading, timing, bounds } = this.query;
        const waiting = new Set(timing.changedRunsOf(pattern));
        for (let call = from; call !== end && (waiting.size > 0 || heading.continues[pattern]); call += heading.sign) {
            const pole = network.callPole[call];
            if (this.readyRound[pole] !== this.round - 1 || !(network.callFlags[call] & heading.enterFlag)) {
                continue;
            }
            const ready = this.ready[pole];
            const limit = this.#deadlineAboard(pattern, call, bounds);
            for (const run of ready < limit ? waiting : []) {
                const time = this.#timeOf(run, call, heading.enterFlag);
                if (time >= ready && time < limit && timing.flags(run, call) & heading.enterFlag) {
                    waiting.delete(run);
                    this.#stayAboard(run, this.#rideToEnd(run, call, this.readyBy[pole], false));
                }
            }
            if (!heading.continues[pattern]) {
                continue;
            }
            cursor.seekBefore(pattern, call, ready);
            while (cursor.advance(call, limit)) {
                const { trip, day } = cursor;
                if (heading.onwardTrips.has(trip) && !this.continuedRuns.has(runKey(trip, day))) {
                    this.#stayAboard(
                        { trip, day },
                        this.log.add(trip, day, call, end - heading.sign, this.readyBy[pole], false)
                    );
                }
            }
        }
    }

    #timeOf(run, call, flag) {
        const { heading, timing, startMinute } = this.query;
        return Math.imul(heading.sign, timing.minuteFor(flag, run, call) - startMinute);
    }

    /** Offers every stop after `enterCall`, and returns the ride to the run's very end. */
    #rideToEnd(run, enterCall, before, stayedAboard) {
        const { heading, timing } = this.query;
        const closing = openingCall(this.network, this.network.tripPattern[run.trip], -heading.sign);
        const rideTo = call => this.log.add(run.trip, run.day, enterCall, call, before, stayedAboard);
        for (let call = enterCall + heading.sign; call !== closing + heading.sign; call += heading.sign) {
            const pole = this.network.callPole[call];
            const time = this.#timeOf(run, call, heading.leaveFlag);
            if (
                time < this.arrived[pole] &&
                timing.flags(run, call) & heading.leaveFlag &&
                this.#isWorthLeaving(pole, time)
            ) {
                this.#markArrived(pole, time, rideTo(call));
            }
        }
        return rideTo(closing);
    }

    #stayAboard(run, ride) {
        const { network } = this;
        const { heading, timing } = this.query;
        if (this.continuedRuns.has(runKey(run.trip, run.day))) {
            return;
        }
        this.continuedRuns.add(runKey(run.trip, run.day));
        for (const { trip, daysLater } of heading.onwardTrips.get(run.trip) ?? []) {
            const onward = { trip, day: run.day + daysLater };
            const call = openingCall(network, network.tripPattern[trip], heading.sign);
            const isJoined = heading.sign > 0 ? timing.runsThrough(run, onward) : timing.runsThrough(onward, run);
            if (isJoined && this.#timeOf(onward, call, heading.enterFlag) < this.limit) {
                this.#stayAboard(onward, this.#rideToEnd(onward, call, ride, true));
            }
        }
    }

    #walk(firstArrived) {
        const { walkStarts, walkPole, walkMeters } = this.network;
        const { arrivedPoles, ready } = this;
        const { maxTransferMeters } = this.query;
        const transferMinutes = TRANSFER_MINUTES;
        for (let at = firstArrived; at < arrivedPoles.length; at++) {
            const from = arrivedPoles.items[at];
            const arrival = this.arrived[from];
            // The limit may have fallen since this arrival was noted.
            if (arrival + ROUTE.transferMinutes >= this.limit || !this.#isWorthLeaving(from, arrival)) {
                continue;
            }
            const farthest = Math.min(maxTransferMeters, (this.limit - arrival - 1) * WALK.metersPerMinute);
            for (
                let walk = walkStarts[from], end = walkStarts[from + 1];
                walk < end && walkMeters[walk] <= farthest;
                walk++
            ) {
                const pole = walkPole[walk];
                const time = arrival + transferMinutes[walkMeters[walk]];
                if (time < ready[pole] && this.#isWorthEntering(pole, time)) {
                    this.#markReady(pole, time, this.arrivedBy[from]);
                }
            }
        }
    }
}
