import { ROUTE } from '../../../common/Limits.js';
import { range } from '../../../common/Lists.js';
import { NEVER } from '../model/Directions.js';

const BUS_COUNTS = ROUTE.maxBuses + 1;

/** The soonest time at which a search has reached each pole, and with how many buses. */
export class PoleTimes {
    constructor(poleCount) {
        /** By pole: the soonest time with any number of buses. */
        this.best = new Int32Array(poleCount).fill(NEVER);
        /** By pole, then by number of buses: the time, where that many are sooner than fewer. */
        this.byBuses = new Int32Array(poleCount * BUS_COUNTS).fill(NEVER);
        /** By number of buses: the poles that it reaches sooner than fewer do. */
        this.markedPoles = range(0, BUS_COUNTS).map(() => []);
    }

    improve(pole, buses, time) {
        if (this.byBuses[pole * BUS_COUNTS + buses] === NEVER) {
            this.markedPoles[buses].push(pole);
        }
        this.byBuses[pole * BUS_COUNTS + buses] = time;
        this.best[pole] = time;
    }

    /** The fewest buses that reach a pole by a time. More than a route may have, if none do. */
    busesNeeded(pole, time) {
        if (this.best[pole] > time) {
            return BUS_COUNTS;
        }
        let buses = 0;
        while (this.byBuses[pole * BUS_COUNTS + buses] > time) {
            buses++;
        }
        return buses;
    }

    /** The arrays span the country, so only the poles that were reached are cleared. */
    clear() {
        this.markedPoles = this.markedPoles.map((poles, buses) => {
            for (const pole of poles) {
                this.byBuses[pole * BUS_COUNTS + buses] = NEVER;
                this.best[pole] = NEVER;
            }
            return [];
        });
    }
}
