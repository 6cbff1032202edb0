import { inOrder, opposite } from '../model/Directions.js';
import { labelAfterWalk, labelAtEnd, LabelBags, tripOf } from './Labels.js';
import { rulesInOrder } from './RulesInOrder.js';
import { RunRider } from './RunRider.js';

/** More time in hand than this makes a transfer no safer. */
const AMPLE_SPARE_MINUTES = 5;

// Like RAPTOR's, these span the country, so searches take turns with one set.
const sharedArrays = ({ poleStop: { length } }) => ({
    arrived: new Int32Array(length),
    ready: new Int32Array(length),
    finished: new Int32Array(1)
});

/**
 * Finds routes by a goal's cost, in rounds like RAPTOR but with a bag of labels at each pole. It runs against the
 * query's direction, from the far end back to the asked time, so every route starts as late as it can.
 */
export class CostSearch {
    constructor(query, goal, bounds) {
        const { arrived, ready, finished } = query.network.derive(sharedArrays);
        this.query = query;
        this.goal = goal;
        this.bounds = bounds;
        this.direction = opposite(query.direction);
        this.rules = rulesInOrder(query.network, this.direction);
        this.arrived = new LabelBags(arrived);
        this.ready = new LabelBags(ready);
        this.finished = new LabelBags(finished);
        this.rider = new RunRider(query, this);
    }

    /**
     * The label of the last ride of each route found. `deadlines[buses]` is the time, in the query's direction, by
     * which a route with that many buses must end.
     */
    run(deadlines) {
        const [start, end] = inOrder(this.direction, this.query.origin, this.query.destination);
        start.walks.forEach(walk => this.#enterFirstBuses(walk, deadlines));
        for (let arrived = this.arrived.takeNew(); arrived.length > 0; arrived = this.arrived.takeNew()) {
            arrived.forEach(label => end.walks.has(label.pole) && this.#finish(label, end.walks.get(label.pole)));
            arrived.forEach(label => this.#walk(label));
            this.ready.takeNew().forEach(label => this.#enterNextBuses(label));
        }
        return this.finished
            .takeNew()
            .filter(label => label.cost <= this.bounds.maxCost)
            .map(label => label.previous);
    }

    /** The first bus fixes when the route ends, which is part of its cost, so every run is tried. */
    #enterFirstBuses({ pole, minutes }, deadlines) {
        const { direction, goal, bounds } = this;
        const deadline = deadlines.find((each, buses) => bounds.mayEnter(pole, minutes - each, buses));
        if (deadline === undefined) {
            return;
        }
        const maxBuses = deadlines.length - 1;
        const isOfUse = time => bounds.mayEnter(pole, time, maxBuses);
        this.#eachEntry(pole, maxBuses, (list, position) => {
            let index = list.firstFrom(direction, position, minutes - deadline);
            for (; isOfUse(list.enterTime(direction, index, position)); index = list.next(direction, index)) {
                const endTime = minutes - list.enterTime(direction, index, position);
                const cost = goal.perMinute * (endTime + bounds.lastTime) + goal.perWalkMinute * minutes + goal.perBus;
                const busesLeft = deadlines.findLastIndex(each => endTime <= each) - 1;
                this.rider.ride({ list, index, position, cost, busesLeft, spare: AMPLE_SPARE_MINUTES, previous: null });
            }
        });
    }

    #eachEntry(pole, buses, visit) {
        const isWanted = (pattern, call) => this.bounds.callsToRide(pattern, call, buses) >= 0;
        this.query.runs.eachEntry(pole, this.direction.enterFlag, visit, isWanted);
    }

    #enterNextBuses(label) {
        const { direction, bounds, rules } = this;
        const { pole, previous, busesLeft } = label;
        const buses = bounds.busesAfforded(label.cost, busesLeft);
        const isOfUse = time => bounds.mayEnter(pole, time, buses);
        const dependsOnTrip = rules.minutesForAll(previous.pole, pole) === null;
        const cost = label.cost + this.goal.perBus;
        this.#eachEntry(pole, buses, (list, position) => {
            let index = list.firstFrom(direction, position, label.time);
            for (; isOfUse(list.enterTime(direction, index, position)); index = list.next(direction, index)) {
                const time = list.enterTime(direction, index, position);
                const byRule = dependsOnTrip
                    ? rules.minutesFor(previous.pole, pole, tripOf(previous), list.trips[index])
                    : 0;
                const spare = Math.min(label.spare, time - label.time, time - previous.time - byRule);
                if (spare >= 0) {
                    this.rider.ride({ list, index, position, cost, busesLeft: busesLeft - 1, spare, previous: label });
                    if (this.rider.areRunsAlike(list.pattern)) {
                        return;
                    }
                }
            }
        });
    }

    #walk(arrived) {
        const { bounds, goal } = this;
        const { network, pace, maxTransferMeters } = this.query;
        const { walkMinutes, transferMinutes } = pace;
        const { walkStarts, walkPole, walkMeters } = network;
        for (let walk = walkStarts[arrived.pole], end = walkStarts[arrived.pole + 1]; walk < end; walk++) {
            const meters = walkMeters[walk];
            const yen = goal.perWalkMinute * walkMinutes[meters];
            const buses = bounds.busesAfforded(arrived.cost + yen, arrived.busesLeft);
            // A pole's walks are stored shortest first.
            if (buses < 1 || meters > maxTransferMeters) {
                return;
            }
            if (bounds.mayEnter(walkPole[walk], arrived.time + transferMinutes[meters], buses)) {
                this.#transfer(arrived, walk, transferMinutes[meters], yen);
            }
        }
    }

    #transfer(arrived, walk, minutes, yen) {
        const { rules, ready } = this;
        const pole = this.query.network.walkPole[walk];
        const label = labelAfterWalk(arrived, { pole, walk, minutes, yen, busesLeft: arrived.busesLeft });
        // A rule only ever lengthens a transfer, so most labels are beaten before one need be looked up.
        if (rules.namesTrips || !ready.hasAsGood(label)) {
            const byRule = rules.minutesForAll(arrived.pole, pole);
            label.time = Math.max(label.time, arrived.time + (byRule ?? 0));
            ready.add(label, byRule !== null);
        }
    }

    #finish(arrived, { minutes }) {
        const { bounds, goal } = this;
        const label = labelAtEnd(arrived, minutes, goal.perWalkMinute * minutes);
        if (label.time <= bounds.lastTime) {
            this.finished.add(label, true);
            bounds.maxCost = Math.min(bounds.maxCost, label.cost + goal.slackYen);
        }
    }
}
