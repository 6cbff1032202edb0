import { LRUCache } from 'lru-cache';

import { ensure } from '../../../common/Lists.js';
import { FORWARDS, inOrder } from '../model/Directions.js';
import { listChangedRun, ScheduledRuns } from './ListRuns.js';
import { throughTrips } from './ThroughTrips.js';

const DAYS_KEPT = 3;

/** The ScheduledRuns of the last few days asked about. */
const scheduledByDay = network => new LRUCache({ max: DAYS_KEPT, memoMethod: day => new ScheduledRuns(network, day) });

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

const noLivePatterns = ({ patternLine }) => ({ lists: new Map(), isUnchanged: new Uint8Array(patternLine.length) });

/** The buses that one request can use: those from the day before `day` to the day after, as a live `view` has them. */
export class RunTable {
    /** For the patterns met so far: their `lists` if live data changes them, else 1 in `isUnchanged`. Null without news. */
    #live;
    /** A pattern that lacks a run which the rider has missed, or -1, and the lists that it has left. */
    #missedPattern = -1;
    #listsLeft = [];

    constructor(network, day, view, live = view.hasNews ? noLivePatterns(network) : null) {
        this.network = network;
        this.day = day;
        this.view = view;
        this.scheduled = network.derive(scheduledByDay).memo(day);
        this.#live = live;
    }

    /** The same table but for one run. */
    without(run) {
        const table = new RunTable(this.network, this.day, this.view, this.#live);
        table.#missedPattern = this.network.tripPattern[run.trip];
        table.#listsLeft = this.listsOf(table.#missedPattern).map(list => list.without([run]));
        return table;
    }

    /** The RunLists that together hold a pattern's runs. */
    listsOf(pattern) {
        if (pattern === this.#missedPattern) {
            return this.#listsLeft;
        }
        const lists = this.scheduled.listsOf(pattern);
        const live = this.#live;
        return live === null || live.isUnchanged[pattern]
            ? lists
            : (live.lists.get(pattern) ?? this.#change(pattern, lists));
    }

    /** Calls `visit(list, position)` for each call at a pole that has a flag, and passes `isWanted(pattern, call)`. */
    eachEntry(pole, flag, visit, isWanted = () => true) {
        const { poleCalls, callPattern } = this.network;
        for (let at = poleCalls.starts[pole], end = poleCalls.starts[pole + 1]; at < end; at++) {
            const call = poleCalls.items[at];
            if (!isWanted(callPattern[call], call)) {
                continue;
            }
            for (const list of this.listsOf(callPattern[call])) {
                if (list.hasFlag(call - list.firstCall, flag)) {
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

    #change(pattern, scheduled) {
        const states = this.view.runsOf(pattern, this.day);
        if (states.length === 0) {
            this.#live.isUnchanged[pattern] = 1;
            return scheduled;
        }
        const listOf = state => ensure(changedLists, state, () => listChangedRun(this.network, state));
        const running = states.filter(state => !state.isCancelled);
        const lists = [...scheduled.map(list => list.without(states)), ...running.map(listOf)];
        this.#live.lists.set(pattern, lists);
        return lists;
    }
}
