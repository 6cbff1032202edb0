import { NumberList } from '../../../containers/NumberList.js';
import { NEVER } from '../model/Directions.js';

const NONE = -1;

/**
 * Where RAPTOR boarded each pattern, on which run and with how many buses. Calls and start times are multiplied by
 * the search's sign, so that the smaller one comes first.
 */
export class Boardings {
    /** Five numbers for each boarding: a link to its pattern's previous one, the pattern, buses, start time and call. */
    #log = new NumberList();

    constructor(patternCount) {
        /** By pattern: where its latest boarding is in the log. */
        this.latest = new Int32Array(patternCount).fill(NONE);
    }

    add(pattern, buses, start, call) {
        const log = this.#log;
        const at = log.length;
        log.push(this.latest[pattern]);
        log.push(pattern);
        log.push(buses);
        log.push(start);
        log.push(call);
        this.latest[pattern] = at;
    }

    /** The first call at which a rider can be aboard the run with this start time, as bus number `buses` at most. */
    firstCall(pattern, buses, start) {
        const { items } = this.#log;
        let first = NEVER;
        for (let at = this.latest[pattern]; at !== NONE; at = items[at]) {
            if (items[at + 2] <= buses && items[at + 3] <= start) {
                first = Math.min(first, items[at + 4]);
            }
        }
        return first;
    }

    clear() {
        const { items, length } = this.#log;
        for (let at = 0; at < length; at += 5) {
            this.latest[items[at + 1]] = NONE;
        }
        this.#log.length = 0;
    }
}
