import { inOrder, opposite } from '../model/Directions.js';
import { LEAST_COMPARED_YEN } from '../model/Fares.js';
import { throughTrips } from '../runs/ThroughTrips.js';
import { labelAfterRide, labelAfterWalk, labelAtEnd, LabelBags, tripOf } from './Labels.js';
import { rulesInOrder } from './RulesInOrder.js';

/** More time in hand than this makes a transfer no safer. */
const AMPLE_SPARE_MINUTES = 5;

/**
 * Finds routes by a goal's cost, in rounds like RAPTOR but with a bag of labels at each pole. It runs against the
 * query's direction, from the far end back to the asked time, so every route starts as late as it can.
 */
export class CostSearch {
    #arrived = new LabelBags();
    #ready = new LabelBags();
    #finished = new LabelBags();

    constructor(query, goal, bounds) {
        this.query = query;
        this.goal = goal;
        this.bounds = bounds;
        this.direction = opposite(query.direction);
        this.rules = rulesInOrder(query.network, this.direction);
        this.continues = throughTrips(query.network, this.direction).continues;
    }

    /**
     * The label of the last ride of each route found. `deadlines[buses]` is the time, in the query's direction, by
     * which a route with that many buses must end.
     */
    run(deadlines) {
        const [start, end] = inOrder(this.direction, this.query.origin, this.query.destination);
        start.walks.forEach(walk => this.#enterFirstBuses(walk, deadlines));
        for (let arrived = this.#arrived.takeNew(); arrived.length > 0; arrived = this.#arrived.takeNew()) {
            arrived.forEach(label => end.walks.has(label.pole) && this.#finish(label, end.walks.get(label.pole)));
            arrived.forEach(
                label => Math.min(label.busesLeft, this.bounds.busesAfforded(label.cost)) > 0 && this.#walk(label)
            );
            this.#ready.takeNew().forEach(label => this.#enterNextBuses(label));
        }
        return this.#finished
            .takeNew()
            .filter(label => label.cost <= this.bounds.maxCost)
            .map(label => label.previous);
    }

    /** The first bus fixes when the route ends, which is part of its cost, so every run is tried. */
    #enterFirstBuses({ pole, minutes }, deadlines) {
        const { direction, goal, bounds } = this;
        const fewestBuses = deadlines.findIndex(
            (deadline, buses) => bounds.busesFromEntering(pole, minutes - deadline) <= buses
        );
        if (fewestBuses < 0) {
            return;
        }
        const readyTime = minutes - deadlines[fewestBuses];
        const isOfUse = time => bounds.busesFromEntering(pole, time) < deadlines.length;
        this.query.runs.eachEntry(pole, direction.enterFlag, (list, position) => {
            let index = list.firstFrom(direction, position, readyTime);
            for (; isOfUse(list.enterTime(direction, index, position)); index = list.next(direction, index)) {
                const endTime = minutes - list.enterTime(direction, index, position);
                const cost = goal.perMinute * (endTime + bounds.lastTime) + goal.perWalkMinute * minutes + goal.perBus;
                const busesLeft = deadlines.findLastIndex(deadline => endTime <= deadline) - 1;
                this.#ride({ list, index, position, cost, busesLeft, spare: AMPLE_SPARE_MINUTES, previous: null });
            }
        });
    }

    #enterNextBuses(label) {
        const { direction, bounds, rules } = this;
        const { pole, previous, busesLeft } = label;
        const isOfUse = time => bounds.busesFromEntering(pole, time) <= busesLeft;
        const dependsOnTrip = rules.minutesForAll(previous.pole, pole) === null;
        const cost = label.cost + this.goal.perBus;
        this.query.runs.eachEntry(pole, direction.enterFlag, (list, position) => {
            let index = list.firstFrom(direction, position, label.time);
            for (; isOfUse(list.enterTime(direction, index, position)); index = list.next(direction, index)) {
                const time = list.enterTime(direction, index, position);
                const byRule = dependsOnTrip
                    ? rules.minutesFor(previous.pole, pole, tripOf(previous), list.trips[index])
                    : 0;
                const spare = Math.min(label.spare, time - label.time, time - previous.time - byRule);
                if (spare >= 0) {
                    this.#ride({ list, index, position, cost, busesLeft: busesLeft - 1, spare, previous: label });
                    // This run stands in for the later ones, unless they go on differently or have rules of their own.
                    if (!this.continues[list.pattern] && !rules.namesTripsOf(list.pattern)) {
                        return;
                    }
                }
            }
        });
    }

    /** Leaves a run at each later call, and so too the runs that it goes on as. */
    #ride(entry) {
        const { direction, bounds } = this;
        const { list, index, busesLeft } = entry;
        const { poles, flags } = list;
        const last = list.lastPosition(direction);
        const mostBuses = 1 + Math.min(busesLeft, bounds.busesAfforded(entry.cost + LEAST_COMPARED_YEN));
        for (let position = entry.position; position !== last;) {
            // If no route can enter the bus here, none can be aboard when it passes either.
            const buses = bounds.busesFromEntering(poles[position], list.enterTime(direction, index, position));
            if (buses > mostBuses && flags[position] & direction.enterFlag) {
                return;
            }
            position += direction.sign;
            const moreBuses = bounds.busesAfterLeaving(poles[position], list.leaveTime(direction, index, position));
            if (moreBuses < mostBuses && flags[position] & direction.leaveFlag) {
                this.#leave(this.#labelAt(entry, position), moreBuses);
            }
        }
        if (this.continues[list.pattern]) {
            this.#stayAboard(this.#labelAt(entry, last));
        }
    }

    #labelAt(entry, position) {
        const { list, index } = entry;
        const boardCall = list.firstCall + Math.min(entry.position, position);
        const alightCall = list.firstCall + Math.max(entry.position, position);
        const fareYen = this.query.fares.comparedYen(boardCall, alightCall);
        return labelAfterRide(entry, position, list.leaveTime(this.direction, index, position), fareYen);
    }

    #leave(label, moreBuses) {
        if (moreBuses <= this.bounds.busesAfforded(label.cost)) {
            this.#arrived.add(label, { isComparable: !this.rules.namesTripsOf(label.entry.list.pattern) });
        }
    }

    #stayAboard(previous) {
        const { entry, cost, busesLeft, spare } = previous;
        for (const { list, index } of this.query.runs.onwardRuns(this.direction, entry.list, entry.index)) {
            this.#ride({ list, index, position: list.firstPosition(this.direction), cost, busesLeft, spare, previous });
        }
    }

    #walk(arrived) {
        const { bounds } = this;
        const { network, pace, maxTransferMeters } = this.query;
        const { walkStarts, walkPole, walkMeters } = network;
        const end = walkStarts[arrived.pole + 1];
        for (let walk = walkStarts[arrived.pole]; walk < end && walkMeters[walk] <= maxTransferMeters; walk++) {
            const moreBuses = bounds.busesFromEntering(
                walkPole[walk],
                arrived.time + pace.transferMinutes[walkMeters[walk]]
            );
            if (moreBuses <= arrived.busesLeft) {
                this.#transfer(arrived, walk, moreBuses);
            }
        }
    }

    #transfer(arrived, walk, moreBuses) {
        const { network, pace } = this.query;
        const pole = network.walkPole[walk];
        const yen = this.goal.perWalkMinute * pace.walkMinutes[network.walkMeters[walk]];
        if (moreBuses <= this.bounds.busesAfforded(arrived.cost + yen)) {
            const byRule = this.rules.minutesForAll(arrived.pole, pole);
            const minutes = Math.max(pace.transferMinutes[network.walkMeters[walk]], byRule ?? 0);
            const label = labelAfterWalk(arrived, { pole, walk, minutes, yen, busesLeft: arrived.busesLeft });
            this.#ready.add(label, { isComparable: byRule !== null });
        }
    }

    #finish(arrived, { minutes }) {
        const { bounds, goal } = this;
        const label = labelAtEnd(arrived, minutes, goal.perWalkMinute * minutes);
        if (label.time <= bounds.lastTime) {
            this.#finished.add(label);
            bounds.maxCost = Math.min(bounds.maxCost, label.cost + goal.slackYen);
        }
    }
}
