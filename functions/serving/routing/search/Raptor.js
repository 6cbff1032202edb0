import { ROUTE } from '../../../common/Limits.js';
import { inOrder, NEVER } from '../model/Directions.js';
import { Boardings } from './Boardings.js';
import { distancesTo, NO_DISTANCES } from './LineDistances.js';
import { PatternQueue } from './PatternQueue.js';
import { PatternScanner } from './PatternScanner.js';
import { PoleTimes } from './PoleTimes.js';
import { walkOn } from './Walks.js';

// Making arrays the size of the country would take longer than most searches, so they take turns with one set.
const sharedArrays = network => ({
    arrived: new PoleTimes(network.poleStop.length),
    ready: new PoleTimes(network.poleStop.length),
    boardings: new Boardings(network.patternLine.length),
    queue: new PatternQueue(network)
});

/**
 * RAPTOR (Delling, Pajor and Werneck): round k finds the soonest time at each pole with k buses. It finds times
 * only, and leaves out transfers.txt, so no real route is sooner than it says.
 */
class Raptor {
    /** By number of buses, for as many as reach anything new: the soonest time at the far end of the query. */
    endTimes = [NEVER];
    /** By how many buses a rider still needs, this round's included: the latest time that is of use. */
    limits = new Int32Array(ROUTE.maxBuses + 1);

    constructor(query, limitFor) {
        const { network, direction, origin, destination, prunings } = query;
        const { arrived, ready, boardings, queue } = network.derive(sharedArrays);
        this.query = query;
        this.limitFor = limitFor;
        [this.start, this.end] = inOrder(direction, origin, destination);
        // A pole has two times, because only a rider who `arrived` by bus may walk on to be `ready` for another.
        this.arrived = arrived;
        this.ready = ready;
        this.queue = queue;
        this.boardings = boardings;
        this.distances = prunings.lineDistance ? distancesTo(network, this.end) : NO_DISTANCES;
        this.scanner = new PatternScanner(query, this);
    }

    run() {
        const { query, arrived, ready, queue, endTimes } = this;
        const { direction, minute, maxBuses } = query;
        this.start.walks.forEach(({ pole, minutes }) => ready.improve(pole, direction.sign * minute + minutes));
        for (let buses = 1; buses <= maxBuses && (arrived.hasMarked || ready.hasMarked); buses++) {
            this.#setLimits(buses);
            walkOn(query, this);
            arrived.finishRound();
            queue.fill(ready, query);
            ready.finishRound();
            // The buses that reach the end go first, because what they find is a limit for those that need more.
            this.#ride(buses, 1, 1);
            const soonest = arrived.hasMarked ? this.#soonestAtEnd() : NEVER;
            endTimes.push(soonest <= this.limits[1] ? soonest : endTimes[buses - 1]);
            if (endTimes[buses] < endTimes[buses - 1]) {
                this.#setLimits(buses);
            }
            this.#ride(buses, 2, maxBuses - buses + 1);
        }
    }

    #setLimits(buses) {
        const { maxBuses, pace, prunings } = this.query;
        const transferMinutes = prunings.deadline ? pace.transferMinutes[0] : 0;
        for (let more = 0; more < ROUTE.maxBuses; more++) {
            this.limits[1 + more] =
                buses + more > maxBuses ? -NEVER : this.limitFor(this.endTimes, buses + more) - more * transferMinutes;
        }
    }

    /** Rides the queued patterns whose riders need from `fewest` to `most` buses, that one included. */
    #ride(buses, fewest, most) {
        const { distances, scanner, limits, queue } = this;
        const { patterns, count } = queue;
        for (let at = 0; at < count; at++) {
            const pattern = patterns[at];
            const distance = distances.busesFrom(pattern);
            if (distance >= fewest && distance <= most) {
                scanner.scan(pattern, queue.firstCallOf(pattern), buses, limits[distance]);
            }
        }
    }

    #soonestAtEnd() {
        let soonest = NEVER;
        this.end.walks.forEach(({ pole, minutes }) => (soonest = Math.min(soonest, this.arrived.best[pole] + minutes)));
        return soonest;
    }
}

/**
 * Finds the soonest times of a query and returns `read({endTimes, arrived, ready, boardings})`. They are lent for that
 * call only. `limitFor(endTimes so far, buses)` is the latest time of any use to a route with that many buses.
 */
export function withSoonestTimes(query, limitFor, read) {
    const raptor = new Raptor(query, limitFor);
    try {
        raptor.run();
        return read(raptor);
    } finally {
        raptor.arrived.clear();
        raptor.ready.clear();
        raptor.boardings.clear();
    }
}
