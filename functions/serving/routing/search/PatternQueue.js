import { ROUTE } from '../../../common/Limits.js';
import { range } from '../../../common/Lists.js';
import { NumberList } from '../../../containers/NumberList.js';

const NOT_QUEUED = -1;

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
    constructor(network) {
        this.network = network;
        /** The queued patterns, by how many more buses a rider of each needs at least. */
        this.byMoreBuses = range(0, ROUTE.maxBuses + 1).map(() => new NumberList());
        /** By pattern. */
        this.firstCall = new Int32Array(network.patternLine.length).fill(NOT_QUEUED);
    }

    /** Replaces what is queued with the patterns at the poles that are marked in some PoleTimes. */
    fill({ marked, markedCount, isUnmarked }, distances, { direction: { sign }, prunings }) {
        const poleBefore = this.network.derive(sign > 0 ? polesBefore : polesAfter);
        for (const queued of this.byMoreBuses) {
            while (queued.length > 0) {
                this.firstCall[queued.items[--queued.length]] = NOT_QUEUED;
            }
        }
        for (let at = 0; at < markedCount; at++) {
            const pole = marked[at];
            // Along a road, a pole adds nothing to the one before it.
            if (poleBefore[pole] === pole || isUnmarked[poleBefore[pole]] || !prunings.neighbours) {
                this.#addCallsAt(pole, sign, distances);
            }
        }
    }

    #addCallsAt(pole, sign, distances) {
        const { firstCall } = this;
        const { callPattern, poleCalls } = this.network;
        const { starts, items } = poleCalls;
        for (let at = starts[pole], end = starts[pole + 1]; at < end; at++) {
            const call = items[at];
            const pattern = callPattern[call];
            const first = firstCall[pattern];
            if (first === NOT_QUEUED) {
                this.byMoreBuses[distances ? distances.busesFrom(pattern) - 1 : 0].push(pattern);
                firstCall[pattern] = call;
            } else if (sign > 0 ? call < first : call > first) {
                firstCall[pattern] = call;
            }
        }
    }
}
