import { ROUTE } from '../common/Limits.js';
import { invert } from '../network/Columns.js';
import { openingCall } from './Headings.js';
import { NumberList } from '../network/NumberList.js';
import { NEVER, TRANSFER_MINUTES } from './Transfers.js';

/** The bounds of one cell lie side by side, one for each number of buses left. */
export const SLOTS = 8;

/** Once the origin is `minutes` away, nothing much farther off is worth knowing exactly. */
const radiusAround = minutes => minutes + (minutes >> 1) + 45;

/**
 * How soon the target could be reached from each cell and call if no bus ever had to be waited for.
 * One pass over the coarse network serves all the searches of a request, and lets them skip most of a city.
 */
export class LowerBounds {
    constructor(network) {
        const cellCount = network.cellLinkStarts.length - 1;
        const patternCount = network.patternLine.length;
        this.network = network;
        this.callCell = network.callPole.map(pole => network.poleCell[pole]);
        this.cellCalls = invert(this.callCell, cellCount);

        /** By cell and buses left: minutes after leaving a bus there, and when about to enter one. */
        this.afterBus = new Int16Array(cellCount * SLOTS).fill(NEVER);
        this.beforeBus = new Int16Array(cellCount * SLOTS).fill(NEVER);
        /** The fewest buses that lead from a pattern to the target, and for those that do, the minutes from each call. */
        this.patternBuses = new Uint8Array(patternCount).fill(SLOTS);
        this.aboard = new Int16Array(this.callCell.length);
        /** By buses left: a bound for everything that was too far off to be worked out. */
        this.beyond = new Int16Array(SLOTS);

        this.atPatternEnd = new Int16Array(patternCount).fill(NEVER);
        this.isQueued = new Uint8Array(patternCount);
        this.queue = new NumberList();
        this.reachedPatterns = new NumberList();
        this.afterCells = new NumberList();
        this.beforeCells = new NumberList();
        this.radius = 0;
        this.fromOrigin = NEVER;
    }

    measure(heading, { origin, target, timing }) {
        this.#clear();
        const { poleCell } = this.network;
        target.poles.forEach((pole, at) =>
            this.#lower(this.afterBus, this.afterCells, poleCell[pole], 0, target.minutes[at])
        );
        for (let buses = 1, firstNew = 0; buses <= ROUTE.maxBuses; buses++) {
            const firstBoarded = this.beforeCells.length;
            this.#queuePatterns(firstNew);
            for (let at = 0; at < this.queue.length; at++) {
                this.#scan(this.queue.items[at], heading, buses, timing);
            }
            origin.poles.forEach((pole, at) => {
                this.fromOrigin = Math.min(
                    this.fromOrigin,
                    origin.minutes[at] + this.beforeBus[poleCell[pole] * SLOTS + buses]
                );
            });
            this.radius = Math.min(this.radius, radiusAround(this.fromOrigin));
            firstNew = this.afterCells.length;
            if (buses < ROUTE.maxBuses) {
                this.#walk(firstBoarded, buses);
            }
        }
        return this;
    }

    #clear() {
        for (const [table, cells] of [
            [this.afterBus, this.afterCells],
            [this.beforeBus, this.beforeCells]
        ]) {
            for (let at = 0; at < cells.length; at++) {
                for (let slot = cells.items[at] * SLOTS, end = slot + ROUTE.maxBuses; slot <= end; slot++) {
                    table[slot] = NEVER;
                }
            }
            cells.length = 0;
        }
        for (let at = 0; at < this.reachedPatterns.length; at++) {
            this.patternBuses[this.reachedPatterns.items[at]] = SLOTS;
            this.atPatternEnd[this.reachedPatterns.items[at]] = NEVER;
        }
        this.reachedPatterns.length = 0;
        this.beyond.fill(NEVER);
        this.radius = ROUTE.horizonMinutes;
        this.fromOrigin = NEVER;
    }

    #lower(table, changed, cell, buses, minutes) {
        const slot = cell * SLOTS + buses;
        if (minutes >= table[slot]) {
            return;
        }
        if (minutes > this.radius) {
            for (let left = buses; left <= ROUTE.maxBuses && minutes < this.beyond[left]; left++) {
                this.beyond[left] = minutes;
            }
            return;
        }
        if (table[slot] === (buses === 0 ? NEVER : table[slot - 1])) {
            changed.push(cell);
        }
        for (let left = buses; left <= ROUTE.maxBuses; left++) {
            table[cell * SLOTS + left] = minutes;
        }
    }

    #enqueue(pattern) {
        if (this.isQueued[pattern] === 0) {
            this.isQueued[pattern] = 1;
            this.queue.push(pattern);
        }
    }

    #queuePatterns(firstNew) {
        const { starts, items } = this.cellCalls;
        const { callPattern } = this.network;
        this.queue.length = 0;
        for (let at = firstNew; at < this.afterCells.length; at++) {
            const cell = this.afterCells.items[at];
            for (let entry = starts[cell]; entry < starts[cell + 1]; entry++) {
                this.#enqueue(callPattern[items[entry]]);
            }
        }
    }

    #scan(pattern, { sign, enterFlag, leaveFlag, feeders }, buses, timing) {
        const { network, callCell, afterBus, beforeBus, aboard } = this;
        const { callFlags, callFastestHop } = network;
        const opening = openingCall(network, pattern, sign);
        const hopBehind = sign > 0 ? -1 : 0;
        const regained = timing.minutesRegained(pattern);
        if (this.patternBuses[pattern] === SLOTS) {
            this.patternBuses[pattern] = buses;
            this.reachedPatterns.push(pattern);
        }
        this.isQueued[pattern] = 0;

        let onward = this.atPatternEnd[pattern];
        for (let call = openingCall(network, pattern, -sign); ; call -= sign) {
            const slot = callCell[call] * SLOTS + buses;
            const minutes = onward >= NEVER ? NEVER : Math.max(0, onward - regained);
            aboard[call] = minutes;
            if (minutes < beforeBus[slot] && callFlags[call] & enterFlag) {
                this.#lower(beforeBus, this.beforeCells, callCell[call], buses, minutes);
            }
            if (call === opening) {
                break;
            }
            if (afterBus[slot - 1] < onward && callFlags[call] & leaveFlag) {
                onward = afterBus[slot - 1];
            }
            onward += callFastestHop[call + hopBehind];
        }

        for (const feeder of (feeders.size > 0 && feeders.get(pattern)) || []) {
            if (aboard[opening] < this.atPatternEnd[feeder]) {
                this.atPatternEnd[feeder] = aboard[opening];
                this.#enqueue(feeder);
            }
        }
    }

    #walk(firstBoarded, buses) {
        const { cellLinkStarts, cellLinkCell, cellLinkMeters } = this.network;
        const { afterBus, beforeBus, beforeCells } = this;
        for (let at = firstBoarded; at < beforeCells.length; at++) {
            const cell = beforeCells.items[at];
            const onward = beforeBus[cell * SLOTS + buses];
            for (let link = cellLinkStarts[cell]; link < cellLinkStarts[cell + 1]; link++) {
                const minutes = onward + TRANSFER_MINUTES[cellLinkMeters[link]];
                if (minutes < afterBus[cellLinkCell[link] * SLOTS + buses]) {
                    this.#lower(afterBus, this.afterCells, cellLinkCell[link], buses, minutes);
                }
            }
        }
    }
}
