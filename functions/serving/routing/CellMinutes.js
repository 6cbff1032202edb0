import { NEVER } from './Transfers.js';

/** The minutes of one cell lie side by side, one for each number of buses. */
export const SLOTS = 8;

/** Math.min for integers, without the branch that a processor would guess wrongly half the time. */
export const lesser = (a, b) => b + ((a - b) & ((a - b) >> 31));

/** The fewest minutes from each cell to a target: `now` while they are being measured, then by number of buses. */
export class CellMinutes {
    count = 0;

    constructor(cellCount) {
        this.now = new Int16Array(cellCount).fill(NEVER);
        this.kept = new Int16Array(cellCount * SLOTS).fill(NEVER);
        /** The first `count` of these have been reached. */
        this.cells = new Int32Array(cellCount);
    }

    lower(cell, minutes) {
        const known = this.now[cell];
        if (known === NEVER && minutes < NEVER) {
            this.cells[this.count++] = cell;
        }
        this.now[cell] = lesser(known, minutes);
    }

    /** Keeps the present minutes as those with `buses`, and returns the cells where they beat those with one fewer. */
    keep(buses) {
        const { now, kept, cells } = this;
        const improved = [];
        for (let at = 0; at < this.count; at++) {
            const slot = cells[at] * SLOTS + buses;
            kept[slot] = now[cells[at]];
            if (buses === 0 || kept[slot] < kept[slot - 1]) {
                improved.push(cells[at]);
            }
        }
        return improved;
    }

    with(cell, buses) {
        return this.kept[cell * SLOTS + buses];
    }

    clear() {
        while (this.count > 0) {
            const cell = this.cells[--this.count];
            this.now[cell] = NEVER;
            for (let buses = 0; buses < SLOTS; buses++) {
                this.kept[cell * SLOTS + buses] = NEVER;
            }
        }
    }
}
