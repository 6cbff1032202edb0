import { LRUCache } from 'lru-cache';

import { ensure } from '../../../common/Lists.js';
import { FORWARDS, inOrder } from '../model/Directions.js';
import { listChangedRun, listScheduledRuns } from './ListRuns.js';
import { throughTrips } from './ThroughTrips.js';

const DAYS_KEPT = 3;

/** For each of the last few days asked about, the scheduled lists of the patterns that searches have met. */
const scheduledByDay = network =>
    new LRUCache({ max: DAYS_KEPT, memoMethod: () => new Array(network.patternLine.length).fill(null) });

const changedLists = new WeakMap();

/** Whether the second run sets out no sooner than the first comes in. Runs that take no time could go round for ever. */
function meet([first, second]) {
    const lastOf = ({ list, index }) => {
        const position = list.lastPosition(FORWARDS);
        return Math.min(list.arrival(index, position), list.departure(index, position));
    };
    const firstOf = ({ list, index }) => list.departure(index, 0);
    return firstOf(second) >= lastOf(first) && lastOf(second) > firstOf(first);
}

/** The buses that one request can use: those from the day before `day` to the day after, as a live `view` has them, but for a `missedRun`. */
export class RunTable {
    #withChanges = new Map();

    constructor(network, day, view, missedRun = null) {
        this.network = network;
        this.day = day;
        this.view = view;
        this.missedRun = missedRun;
        this.isAsScheduled = !view.hasNews && !missedRun;
        this.scheduled = network.derive(scheduledByDay).memo(day);
    }

    /** The RunLists that together hold a pattern's runs. */
    listsOf(pattern) {
        const lists = (this.scheduled[pattern] ??= this.#listScheduled(pattern));
        return this.isAsScheduled ? lists : ensure(this.#withChanges, pattern, () => this.#change(pattern, lists));
    }

    /** Calls `visit(list, position)` for each call at a pole that has a flag. */
    eachEntry(pole, flag, visit) {
        const { poleCalls, callPattern } = this.network;
        for (let at = poleCalls.starts[pole]; at < poleCalls.starts[pole + 1]; at++) {
            const call = poleCalls.items[at];
            for (const list of this.listsOf(callPattern[call])) {
                if (list.flags[call - list.firstCall] & flag) {
                    visit(list, call - list.firstCall);
                }
            }
        }
    }

    /** A run as `{list, index}`, or undefined if it does not run. */
    find(run) {
        return this.listsOf(this.network.tripPattern[run.trip])
            .map(list => ({ list, index: list.indexOf(run) }))
            .find(({ index }) => index >= 0);
    }

    /** The runs, each `{list, index}`, that a rider can stay aboard for when this one ends. */
    onwardRuns(direction, list, index) {
        const { trip, day, extra } = list.runAt(index);
        const links = (!extra && throughTrips(this.network, direction).onward.get(trip)) || [];
        return links
            .map(({ to, days }) => this.find({ trip: to, day: day + days }))
            .filter(onward => onward && meet(inOrder(direction, { list, index }, onward)));
    }

    #listScheduled(pattern) {
        const list = listScheduledRuns(this.network, pattern, this.day - 1, this.day + 1);
        return list.trips.some(trip => trip >= 0) ? [list] : [];
    }

    #change(pattern, scheduled) {
        const { network, missedRun } = this;
        const states = this.view.runsOf(pattern, this.day);
        const listOf = state => ensure(changedLists, state, () => listChangedRun(network, state));
        const lists =
            states.length === 0
                ? scheduled
                : [
                      ...scheduled.map(list => list.without(states)),
                      ...states.filter(state => !state.isCancelled).map(listOf)
                  ];
        const hasMissedRun = missedRun && network.tripPattern[missedRun.trip] === pattern;
        return hasMissedRun ? lists.map(list => list.without([missedRun])) : lists;
    }
}
