import { NEVER } from '../model/Directions.js';

/** By pole: the one that all its buses come straight from, in a direction. Where they differ, the pole itself. */
const sharedPolesBefore =
    sign =>
    ({ poleCalls: { starts, items }, callPattern, callPole, poleStop }) =>
        poleStop.map((_, pole) => {
            const before = call => (callPattern[call - sign] === callPattern[call] ? callPole[call - sign] : pole);
            const shared = before(items[starts[pole]]);
            for (let at = starts[pole] + 1; at < starts[pole + 1]; at++) {
                if (before(items[at]) !== shared) {
                    return pole;
                }
            }
            return shared;
        });

const [polesBefore, polesAfter] = [sharedPolesBefore(1), sharedPolesBefore(-1)];

/** The patterns that call at some poles, each with the first of those calls in a direction. */
export class PatternQueue {
    count = 0;

    constructor(network) {
        this.network = network;
        /** The first `count` of these are queued. */
        this.patterns = new Int32Array(network.patternLine.length + 1);
        this.isUnqueued = new Uint8Array(network.patternLine.length).fill(1);
        /** By pattern: its first call times the direction's sign, or NEVER if it is not queued. */
        this.firstCall = new Int32Array(network.patternLine.length).fill(NEVER);
    }

    firstCallOf(pattern) {
        return Math.abs(this.firstCall[pattern]);
    }

    /** Replaces what is queued with the patterns at the poles that are marked in some PoleTimes. */
    fill(times, { direction: { sign }, prunings: { neighbours } }) {
        const { network, patterns, isUnqueued, firstCall } = this;
        const { marked, markedStart, markedEnd } = times;
        const { callPattern } = network;
        const { starts, items } = network.poleCalls;
        const poleBefore = network.derive(sign > 0 ? polesBefore : polesAfter);
        for (let at = 0; at < this.count; at++) {
            isUnqueued[patterns[at]] = 1;
            firstCall[patterns[at]] = NEVER;
        }
        let count = 0;
        for (let next = markedStart; next < markedEnd; next++) {
            const pole = marked[next];
            // Along a road, a pole adds nothing to the one before it.
            if (poleBefore[pole] !== pole && times.isMarked(poleBefore[pole]) && neighbours) {
                continue;
            }
            for (let at = starts[pole], end = starts[pole + 1]; at < end; at++) {
                const pattern = callPattern[items[at]];
                // The count only moves on for a pattern that was not yet queued.
                patterns[count] = pattern;
                count += isUnqueued[pattern];
                isUnqueued[pattern] = 0;
                firstCall[pattern] = Math.min(firstCall[pattern], Math.imul(sign, items[at]));
            }
        }
        this.count = count;
    }
}
