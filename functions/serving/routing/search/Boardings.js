import { ROUTE } from '../../../common/Limits.js';
import { NumberList } from '../../../containers/NumberList.js';
import { NEVER } from '../model/Directions.js';

const BUS_COUNTS = ROUTE.maxBuses + 1;

/** Where RAPTOR could first board each pattern. Calls are multiplied by the search's sign, so the smaller comes first. */
export class Boardings {
    #used = new NumberList();

    constructor(patternCount) {
        /** By pattern, then by number of buses: the first call of that round. */
        this.calls = new Int32Array(patternCount * BUS_COUNTS).fill(NEVER);
    }

    add(pattern, buses, call) {
        const slot = pattern * BUS_COUNTS + buses;
        this.calls[slot] = Math.min(this.calls[slot], call);
        this.#used.push(slot);
    }

    /** The first call at which a rider can be aboard, with at most this many buses. NEVER if there is none. */
    firstCall(pattern, buses) {
        let first = NEVER;
        for (let fewer = buses; fewer > 0; fewer--) {
            first = Math.min(first, this.calls[pattern * BUS_COUNTS + fewer]);
        }
        return first;
    }

    clear() {
        const used = this.#used;
        while (used.length > 0) {
            this.calls[used.items[--used.length]] = NEVER;
        }
    }
}
