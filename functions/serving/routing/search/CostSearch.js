import { transferRules } from '../../../network/TransferRules.js';
import { LEAST_COMPARED_YEN } from '../model/Fares.js';
import { throughTrips } from '../runs/ThroughTrips.js';
import { inOrder, NEVER, opposite } from '../model/Directions.js';
import { Label, LabelBags } from './Labels.js';

/** More time in hand than this makes a transfer no safer. */
const AMPLE_SPARE_MINUTES = 5;

const NONE = -1;

const unbeaten = labels => labels.filter(label => !label.isBeaten);

/**
 * Finds routes by a goal's cost, in rounds like RAPTOR but with a bag of labels at each pole. It runs against the
 * query's direction, from the far end back to the asked time, so every route starts as late as it can.
 *
 * `deadlines[buses]` is the time, in the query's direction, by which a route with that many buses must end. `soonest`
 * holds RAPTOR's times, which show where a rider cannot be. Routes that cost over `maxCost` are not wanted.
 */
export class CostSearch {
    #arrivedBags = new LabelBags();
    #readyBags = new LabelBags();
    #finishedBag = new LabelBags();
    #arrived = [];
    #finished = [];

    constructor(query, goal, { deadlines, soonest, maxCost }) {
        this.query = query;
        this.goal = goal;
        this.deadlines = deadlines;
        this.soonest = query.prunings.reachable ? soonest : null;
        this.maxCost = maxCost;
        this.direction = opposite(query.direction);
        this.askedTime = this.direction.sign * query.minute;
        this.rules = query.network.derive(transferRules);
        this.continues = throughTrips(query.network, this.direction).continues;
    }

    /** The label of the last ride of each route found. */
    run() {
        const [start, end] = inOrder(this.direction, this.query.origin, this.query.destination);
        start.walks.forEach(walk => this.#enterFirstBuses(walk));
        while (this.#arrived.length > 0) {
            const arrived = unbeaten(this.#arrived.splice(0));
            const ready = [];
            arrived.forEach(label => end.walks.has(label.pole) && this.#finish(label, end.walks.get(label.pole)));
            arrived.forEach(label => label.busesLeft > 0 && this.#walk(label, ready));
            unbeaten(ready).forEach(label => this.#enterNextBuses(label));
        }
        return unbeaten(this.#finished)
            .filter(label => label.cost <= this.maxCost)
            .map(label => label.previous);
    }

    /** The fewest buses, this one included, that finish a route which enters a bus at this pole and time. */
    #busesFromEntering(pole, time) {
        return time > this.askedTime ? NEVER : (this.soonest?.arrived.busesNeeded(pole, -time) ?? 1);
    }

    /** The fewest more buses that finish a route which leaves a bus at this pole and time. */
    #busesAfterLeaving(pole, time) {
        return time > this.askedTime ? NEVER : (this.soonest?.ready.busesNeeded(pole, -time) ?? 0);
    }

    #isTooCostly(cost, moreBuses) {
        return this.query.prunings.cost && cost + moreBuses * (this.goal.perBus + LEAST_COMPARED_YEN) > this.maxCost;
    }

    /** Calls `visit(list, position, pattern)` wherever a bus can be entered at a pole. */
    #eachEntry(pole, visit) {
        const { poleCalls, callPattern } = this.query.network;
        for (let at = poleCalls.starts[pole]; at < poleCalls.starts[pole + 1]; at++) {
            const call = poleCalls.items[at];
            for (const list of this.query.runs.listsOf(callPattern[call])) {
                if (list.flags[call - list.firstCall] & this.direction.enterFlag) {
                    visit(list, call - list.firstCall, callPattern[call]);
                }
            }
        }
    }

    /** The first bus fixes when the route ends, which is part of its cost, so every run is tried. */
    #enterFirstBuses({ pole, minutes }) {
        const { direction, goal, deadlines } = this;
        this.#eachEntry(pole, (list, position) => {
            for (
                let index = list.firstFrom(direction, position, minutes - deadlines[1]);
                ;
                index = list.next(direction, index)
            ) {
                const time = list.enterTime(direction, index, position);
                const buses = deadlines.findLastIndex(deadline => minutes - time <= deadline);
                if (this.#busesFromEntering(pole, time) >= deadlines.length) {
                    return;
                }
                const cost =
                    goal.perMinute * (this.askedTime - time + minutes) + goal.perWalkMinute * minutes + goal.perBus;
                this.#ride(null, list, index, position, cost, buses - 1, AMPLE_SPARE_MINUTES);
            }
        });
    }

    #enterNextBuses(label) {
        const { direction } = this;
        this.#eachEntry(label.pole, (list, position, pattern) => {
            // The first run caught stands in for the later ones, unless they go on differently or have rules of their own.
            const triesAll = this.continues[pattern] || this.rules.namesTripsOf(pattern);
            for (let index = list.firstFrom(direction, position, label.time); ; index = list.next(direction, index)) {
                const time = list.enterTime(direction, index, position);
                if (this.#busesFromEntering(label.pole, time) > label.busesLeft) {
                    return;
                }
                if (time - label.previous.time >= this.#ruleMinutes(label.previous, label.pole, list.trips[index])) {
                    const spare = Math.min(label.spare, time - label.time);
                    this.#ride(label, list, index, position, label.cost + this.goal.perBus, label.busesLeft - 1, spare);
                    if (!triesAll) {
                        return;
                    }
                }
            }
        });
    }

    /** What transfers.txt asks for between the ride of an `arrived` label and a trip at a pole. */
    #ruleMinutes(arrived, pole, trip) {
        const arrivedTrip = arrived.ride.list.trips[arrived.ride.index];
        return this.direction.sign > 0
            ? this.rules.minutesFor(arrived.pole, pole, arrivedTrip, trip)
            : this.rules.minutesFor(pole, arrived.pole, trip, arrivedTrip);
    }

    /** Offers a label at each later call of a run, and of the runs that it goes on as. */
    #ride(previous, list, index, enterPosition, costBeforeFare, busesLeft, spare) {
        const { direction, query } = this;
        const pattern = query.network.callPattern[list.firstCall];
        const labelAt = leavePosition => {
            const fare = query.fares.comparedYen(list.firstCall + enterPosition, list.firstCall + leavePosition);
            const time = list.leaveTime(direction, index, leavePosition);
            const ride = { list, index, enterPosition, leavePosition };
            return new Label(
                list.poles[leavePosition],
                time,
                costBeforeFare + fare,
                busesLeft,
                spare,
                previous,
                ride,
                NONE
            );
        };
        const last = list.lastPosition(direction);
        for (let position = enterPosition; position !== last;) {
            // If a rider cannot get to this call by this bus's time, they cannot be on the bus beyond it either.
            if (
                list.flags[position] & direction.enterFlag &&
                this.#busesFromEntering(list.poles[position], list.enterTime(direction, index, position)) >
                    busesLeft + 1
            ) {
                return;
            }
            position += direction.sign;
            const moreBuses = this.#busesAfterLeaving(list.poles[position], list.leaveTime(direction, index, position));
            if (moreBuses <= busesLeft && list.flags[position] & direction.leaveFlag) {
                const label = labelAt(position);
                if (
                    !this.#isTooCostly(label.cost, moreBuses) &&
                    (this.rules.namesTripsOf(pattern) || this.#arrivedBags.add(label))
                ) {
                    this.#arrived.push(label);
                }
            }
        }
        for (const onward of this.continues[pattern] ? query.runs.onwardRuns(direction, list, index) : []) {
            const aboard = labelAt(last);
            this.#ride(
                aboard,
                onward.list,
                onward.index,
                onward.list.firstPosition(direction),
                aboard.cost,
                busesLeft,
                spare
            );
        }
    }

    /** Adds to `ready` a label for each pole that is worth walking to from where a bus was left. */
    #walk(arrived, ready) {
        const { network, pace, maxTransferMeters } = this.query;
        const { walkStarts, walkPole, walkMeters } = network;
        const end = walkStarts[arrived.pole + 1];
        for (let walk = walkStarts[arrived.pole]; walk < end && walkMeters[walk] <= maxTransferMeters; walk++) {
            const pole = walkPole[walk];
            const minutes = pace.transferMinutes[walkMeters[walk]];
            const cost = arrived.cost + this.goal.perWalkMinute * pace.walkMinutes[walkMeters[walk]];
            const moreBuses = this.#busesFromEntering(pole, arrived.time + minutes);
            if (moreBuses > arrived.busesLeft || this.#isTooCostly(cost, moreBuses)) {
                continue;
            }
            // A change whose minutes depend on the next bus is checked on entering it, and so is not compared here.
            const [from, to] = inOrder(this.direction, arrived.pole, pole);
            const dependsOnTrips = this.rules.dependsOnTrips(from, to);
            const time = arrived.time + Math.max(minutes, dependsOnTrips ? 0 : this.rules.minutesFor(from, to));
            const label = new Label(pole, time, cost, arrived.busesLeft, arrived.spare, arrived, null, walk);
            if (dependsOnTrips || this.#readyBags.add(label)) {
                ready.push(label);
            }
        }
    }

    #finish(arrived, { minutes }) {
        const cost = arrived.cost + this.goal.perWalkMinute * minutes;
        const label = new Label(NONE, arrived.time + minutes, cost, 0, arrived.spare, arrived, null, NONE);
        if (label.time <= this.askedTime && this.#finishedBag.add(label)) {
            this.#finished.push(label);
            this.maxCost = Math.min(this.maxCost, cost + this.goal.slackYen);
        }
    }
}
