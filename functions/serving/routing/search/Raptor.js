import { inOrder, NEVER } from '../model/Directions.js';
import { distancesTo } from './LineDistances.js';
import { PatternQueue } from './PatternQueue.js';
import { PatternScanner } from './PatternScanner.js';
import { PoleTimes } from './PoleTimes.js';
import { walkOn } from './Walks.js';

// Making arrays the size of the country would take longer than most searches, so they take turns with one set.
const sharedArrays = network => ({
    arrived: new PoleTimes(network.poleStop.length),
    ready: new PoleTimes(network.poleStop.length),
    queue: new PatternQueue(network)
});

/**
 * RAPTOR (Delling, Pajor and Werneck): round k finds the soonest time at each pole with k buses. It finds times
 * only, and leaves out transfers.txt, so no real route is sooner than it says.
 */
class Raptor {
    /** By number of buses: the soonest time at the far end of the query. */
    endTimes = [NEVER];

    constructor(query, limitFor) {
        const { network, direction, origin, destination, prunings } = query;
        const { arrived, ready, queue } = network.derive(sharedArrays);
        this.query = query;
        this.limitFor = limitFor;
        [this.start, this.end] = inOrder(direction, origin, destination);
        // A pole has two times, because only a rider who `arrived` by bus may walk on to be `ready` for another.
        this.arrived = arrived;
        this.ready = ready;
        this.queue = queue;
        this.scanner = new PatternScanner(query, { arrived, ready });
        this.distances = prunings.lineDistance ? distancesTo(network, this.end) : null;
    }

    run() {
        const { direction, minute, maxBuses } = this.query;
        const { arrived, ready, distances, endTimes } = this;
        this.start.walks.forEach(({ pole, minutes }) => ready.improve(pole, direction.sign * minute + minutes));
        for (let buses = 1; buses <= maxBuses; buses++) {
            const limit = this.#limit(buses, 0);
            walkOn(this.query, this, distances, { oneBus: limit, twoBuses: this.#limit(buses, 1) });
            arrived.finishRound();
            this.queue.fill(ready, distances, this.query);
            ready.finishRound();
            // The buses that reach the end go first, because what they find is a limit for those that need more.
            this.#ride(0, limit);
            const soonest = arrived.markedCount > 0 ? this.#soonestAtEnd() : NEVER;
            endTimes.push(soonest <= limit ? soonest : endTimes.at(-1));
            for (let moreBuses = 1; buses + moreBuses <= maxBuses; moreBuses++) {
                this.#ride(moreBuses, this.#limit(buses, moreBuses));
            }
        }
        arrived.finishRound();
    }

    /** The latest time of use to a rider on bus number `buses`, who will need `moreBuses` after it. */
    #limit(buses, moreBuses) {
        const { maxBuses, pace, prunings } = this.query;
        const transferring = prunings.deadline ? moreBuses * pace.transferMinutes[0] : 0;
        return buses + moreBuses > maxBuses ? -NEVER : this.limitFor(this.endTimes, buses + moreBuses) - transferring;
    }

    /** Rides the queued patterns that need this many more buses at least. */
    #ride(moreBuses, limit) {
        const { items, length } = this.queue.byMoreBuses[moreBuses];
        for (let at = 0; at < length; at++) {
            this.scanner.scan(items[at], this.queue.firstCall[items[at]], limit);
        }
    }

    #soonestAtEnd() {
        let soonest = NEVER;
        this.end.walks.forEach(({ pole, minutes }) => (soonest = Math.min(soonest, this.arrived.best[pole] + minutes)));
        return soonest;
    }
}

/**
 * Finds the soonest times of a query and returns `read({endTimes, arrived, ready})`. The times are lent for that call
 * only. `limitFor(endTimes so far, buses)` is the latest time of any use to a route with that many buses.
 */
export function withSoonestTimes(query, limitFor, read) {
    const raptor = new Raptor(query, limitFor);
    try {
        raptor.run();
        return read(raptor);
    } finally {
        raptor.arrived.clear();
        raptor.ready.clear();
    }
}
