import { ROUTE } from '../../common/Limits.js';
import { invert } from '../../containers/Columns.js';
import { NumberList } from '../../containers/NumberList.js';
import { CellMinutes, lesser, SLOTS } from './CellMinutes.js';
import { openingCall } from './Headings.js';
import { NEVER, TRANSFER_MINUTES } from './Transfers.js';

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
        const { starts, items } = invert(this.callCell, cellCount);
        this.cellPatterns = { starts, items: items.map(call => network.callPattern[call]) };

        /** The minutes after leaving a bus in a cell, and when about to enter one there. */
        this.afterBus = new CellMinutes(cellCount);
        this.beforeBus = new CellMinutes(cellCount);
        /** The fewest buses that lead from a pattern to the target, and for those that do, the minutes from each call. */
        this.patternBuses = new Uint8Array(patternCount).fill(SLOTS);
        this.aboard = new Int16Array(this.callCell.length);
        /** By buses left: a bound for everything that was too far off to be worked out. */
        this.beyond = new Int16Array(SLOTS);

        this.atPatternEnd = new Int16Array(patternCount).fill(NEVER);
        this.isQueued = new Uint8Array(patternCount);
        this.queue = new NumberList();
        this.reachedPatterns = new NumberList();
        this.radius = 0;
        this.fromOrigin = NEVER;
    }

    measure(heading, { origin, target, timing }) {
        const { afterBus, beforeBus } = this;
        const { poleCell } = this.network;
        const originCells = origin.poles.map(pole => poleCell[pole]);
        this.#clear();
        target.poles.forEach((pole, at) => afterBus.lower(poleCell[pole], target.minutes[at]));
        for (let buses = 1; buses <= ROUTE.maxBuses; buses++) {
            const improved = this.#withinRadius(afterBus, afterBus.keep(buses - 1), buses);
            // With every bus still to take, a rider is at the origin.
            const isFirstBus = buses === ROUTE.maxBuses;
            this.#queuePatternsAt(isFirstBus ? originCells : improved, null);
            this.#queuePatternsAt(isFirstBus && heading.feeders.size > 0 ? improved : [], heading.isFed);
            for (let at = 0; at < this.queue.length; at++) {
                this.#scan(this.queue.items[at], heading, buses, timing);
            }
            this.queue.length = 0;
            originCells.forEach((cell, at) => {
                this.fromOrigin = Math.min(this.fromOrigin, origin.minutes[at] + beforeBus.now[cell]);
            });
            this.radius = Math.min(this.radius, radiusAround(this.fromOrigin));
            const boarded = beforeBus.keep(buses);
            this.#walk(isFirstBus ? [] : this.#withinRadius(beforeBus, boarded, buses));
        }
        return this;
    }

    #clear() {
        this.afterBus.clear();
        this.beforeBus.clear();
        for (let at = 0; at < this.reachedPatterns.length; at++) {
            this.patternBuses[this.reachedPatterns.items[at]] = SLOTS;
            this.atPatternEnd[this.reachedPatterns.items[at]] = NEVER;
        }
        this.reachedPatterns.length = 0;
        this.beyond.fill(NEVER);
        this.radius = ROUTE.horizonMinutes;
        this.fromOrigin = NEVER;
    }

    /** The cells that are worth following further. The others bound whatever they would have led to with `buses`. */
    #withinRadius({ now }, cells, buses) {
        const near = [];
        let nearestLeft = this.beyond[buses];
        for (const cell of cells) {
            if (now[cell] <= this.radius) {
                near.push(cell);
            } else {
                nearestLeft = Math.min(nearestLeft, now[cell]);
            }
        }
        this.beyond.fill(nearestLeft, buses);
        return near;
    }

    #enqueue(pattern) {
        if (this.isQueued[pattern] === 0) {
            this.isQueued[pattern] = 1;
            this.queue.push(pattern);
        }
    }

    #queuePatternsAt(cells, only) {
        const { starts, items } = this.cellPatterns;
        for (const cell of cells) {
            for (let entry = starts[cell], end = starts[cell + 1]; entry < end; entry++) {
                if (only === null || only[items[entry]] === 1) {
                    this.#enqueue(items[entry]);
                }
            }
        }
    }

    #scan(pattern, { sign, enterFlag, leaveFlag, isFed, feeders }, buses, timing) {
        const { network, callCell, beforeBus, aboard } = this;
        const { callFlags, callFastestHop } = network;
        const afterBus = this.afterBus.now;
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
            const cell = callCell[call];
            const flags = callFlags[call];
            const minutes = onward >= NEVER ? NEVER : Math.max(0, onward - regained);
            aboard[call] = minutes;
            if (flags & enterFlag) {
                beforeBus.lower(cell, minutes);
            }
            if (call === opening) {
                break;
            }
            onward = (flags & leaveFlag ? lesser(onward, afterBus[cell]) : onward) + callFastestHop[call + hopBehind];
        }

        for (const feeder of isFed[pattern] ? feeders.get(pattern) : []) {
            if (aboard[opening] < this.atPatternEnd[feeder]) {
                this.atPatternEnd[feeder] = aboard[opening];
                this.#enqueue(feeder);
            }
        }
    }

    #walk(cells) {
        const { cellLinkStarts, cellLinkCell, cellLinkMeters } = this.network;
        const { afterBus, beforeBus } = this;
        const transferMinutes = TRANSFER_MINUTES;
        for (const cell of cells) {
            const onward = beforeBus.now[cell];
            for (let link = cellLinkStarts[cell], end = cellLinkStarts[cell + 1]; link < end; link++) {
                afterBus.lower(cellLinkCell[link], onward + transferMinutes[cellLinkMeters[link]]);
            }
        }
    }
}
