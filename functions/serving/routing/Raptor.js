import { rideExceptions } from './ExceptionalRides.js';
import { openingCall } from './Headings.js';
import { PatternQueue } from './PatternQueue.js';
import { NO_RIDE } from './RideLog.js';
import { rideScheduled } from './ScheduledRides.js';
import { SearchState } from './SearchState.js';
import { SoonerWalks } from './SoonerWalks.js';
import { NEVER } from './Transfers.js';

/** A pole's buses take about as long to try as this many walks do. */
const POLE_EFFORT = 30;

const sharedWalks = network => new SoonerWalks(network);

/**
 * RAPTOR (Delling, Pajor and Werneck): round k finds the soonest arrivals that take k buses. A round tries the buses
 * to the target first, because a journey found lets it skip most of the others.
 */
export class Raptor {
    constructor(network) {
        this.network = network;
        this.state = new SearchState(network);
        this.walks = network.derive(sharedWalks);
        this.queue = new PatternQueue(network);
        this.toTarget = new PatternQueue(network);
    }

    /**
     * For each number of buses that ends sooner than fewer do, `{minutes, buses, rides}`. Null if the search would
     * take more than `mostEffort`. Searches.js makes the `query`.
     */
    run(query) {
        const { state } = this;
        const { ready, arrived } = state;
        const found = [];
        this.#start(query);
        for (let firstReady = 0, effort = 0; state.round < query.maxBuses && firstReady < ready.count;) {
            const firstArrived = arrived.count;
            state.busesLeft = query.maxBuses - ++state.round;
            state.soonestReady = ready.soonestFrom(firstReady);
            const journey = this.#rideToTarget();
            if (journey) {
                found.push(journey);
            }
            state.limit -= found.length > 0 ? query.gainPerBus : 0;
            if (state.busesLeft === 0 || state.limit <= state.soonestReady) {
                break;
            }
            if (journey && query.guideAfter) {
                state.guide = query.guideAfter(journey, state);
            }
            if (!state.guide) {
                return null;
            }
            this.#rideOn(firstReady);
            effort += this.#effortFrom(firstArrived);
            if (effort > query.mostEffort) {
                return null;
            }
            firstReady = ready.count;
            this.#walk(firstArrived);
        }
        return found;
    }

    #start(query) {
        const { state } = this;
        const { heading, origin, target } = query;
        const previous = state.query;
        previous?.target.poles.forEach(pole => (state.lastWalk[pole] = NEVER));
        state.ready.clear();
        state.arrived.clear();
        state.log.clear();
        state.query = query;
        state.guide = query.guide;
        state.round = 0;
        state.limit = query.limit + 1;
        origin.poles.forEach((pole, at) => state.ready.improve(pole, 0, origin.minutes[at], NO_RIDE, 0));
        target.poles.forEach((pole, at) => (state.lastWalk[pole] = target.minutes[at]));
        if (target.poles !== previous?.target.poles || heading !== previous.heading) {
            this.#listPatternsTo(target, heading);
        }
    }

    #listPatternsTo(target, heading) {
        const { toTarget, network } = this;
        toTarget.restart(-heading.sign);
        target.poles.forEach(pole => toTarget.addCallsAt(pole, heading.leaveFlag));
        for (let at = 0; at < toTarget.length && heading.feeders.size > 0; at++) {
            const feeders = heading.feeders.get(toTarget.patterns[at]);
            feeders?.forEach(feeder => toTarget.add(openingCall(network, feeder, -heading.sign)));
        }
    }

    #ride(pattern, from, closing) {
        const { heading, timing } = this.state.query;
        const hasChanges = timing.changedRunsOf(pattern).length > 0;
        rideScheduled(this.state, pattern, from, closing, hasChanges);
        if (hasChanges || heading.continues[pattern] === 1) {
            rideExceptions(this.state, pattern, from, closing);
        }
    }

    #rideToTarget() {
        const { state, toTarget, network } = this;
        const { sign } = state.query.heading;
        state.beginRides(true);
        for (let at = 0; at < toTarget.length; at++) {
            const pattern = toTarget.patterns[at];
            const last = toTarget.firstCall[pattern];
            let from = openingCall(network, pattern, sign);
            while (from !== last && !state.isEntry(from)) {
                from += sign;
            }
            if (from !== last) {
                this.#ride(pattern, from, last);
            }
        }
        const { lastPole, arrived } = state;
        const rides = lastPole >= 0 && state.log.trace(arrived.ride[lastPole], arrived.call[lastPole], sign);
        return rides && { minutes: state.limit, buses: state.round, rides };
    }

    #rideOn(firstReady) {
        const { state, queue, network } = this;
        const { sign } = state.query.heading;
        state.beginRides(false);
        this.#queuePatterns(firstReady);
        for (let at = 0; at < queue.length; at++) {
            const pattern = queue.patterns[at];
            this.#ride(pattern, queue.firstCall[pattern], openingCall(network, pattern, -sign));
        }
    }

    #queuePatterns(firstReady) {
        const { state, queue } = this;
        const { guide, limit, busesLeft, round } = state;
        const { improved, count, time, lastRound } = state.ready;
        const { sign, enterFlag, poleBefore } = state.query.heading;
        const isStart = pole =>
            lastRound[pole] === round - 1 && time[pole] < guide.enterBefore(pole, busesLeft + 1, limit);
        queue.restart(sign);
        for (let at = firstReady; at < count; at++) {
            const pole = improved[at];
            // Along a main road, each pole has the same patterns as the one before.
            if (isStart(pole) && (poleBefore[pole] === pole || !isStart(poleBefore[pole]))) {
                queue.addCallsAt(pole, enterFlag);
            }
        }
    }

    /** What it will take to go on from this round's arrivals, counted in walks. */
    #effortFrom(firstArrived) {
        const { walkStarts } = this.network;
        const { improved, count } = this.state.arrived;
        let effort = 0;
        for (let at = firstArrived; at < count; at++) {
            effort += POLE_EFFORT + walkStarts[improved[at] + 1] - walkStarts[improved[at]];
        }
        return effort;
    }

    #walk(firstArrived) {
        const { walks } = this;
        const { arrived, ready, round, guide, limit, busesLeft, query } = this.state;
        for (let at = firstArrived; at < arrived.count; at++) {
            const from = arrived.improved[at];
            const arrival = arrived.time[from];
            const count = walks.pick(
                from,
                arrival,
                Math.min(limit - arrival - 1, query.maxTransferMinutes),
                ready.time
            );
            for (let pick = 0; pick < count; pick++) {
                const time = arrival + walks.minutesOf(pick);
                const pole = walks.farPoleOf(pick);
                if (time < guide.enterBefore(pole, busesLeft, limit)) {
                    ready.improve(pole, round, time, arrived.ride[from], arrived.call[from]);
                }
            }
        }
    }
}
