import { ROUTE } from '../../../common/Limits.js';
import { ensure } from '../../../common/Lists.js';
import { callsAt } from '../model/Ends.js';
import { lineGraph, patchOf } from './LineGraph.js';

/** The distance of a line that no route could use. */
const TOO_FAR = ROUTE.maxBuses + 1;

/** Patches are measured up to this many buses away. Beyond that, measuring takes longer than it saves. */
const FARTHEST_PATCH = 3;

/** How many buses it takes at least to get to some poles: a breadth-first search, taken only as far as is asked. */
class LineDistances {
    /** By number of buses: the lines that need that many, as far as the search has gone. */
    #rings = [[], []];

    constructor(network, walks) {
        const { callPattern, patternLine } = network;
        this.graph = network.derive(lineGraph);
        this.patternLine = patternLine;
        /** By line: the fewest buses, its own included. */
        this.byLine = new Uint8Array(network.lines.length).fill(TOO_FAR);
        /** By pattern, or 0 until it is asked about. */
        this.byPattern = new Uint8Array(patternLine.length);
        /** By patch: the fewest buses after a walk from one of its poles. */
        this.byPatch = new Uint8Array(patchOf(network.poleStop.length) + 1).fill(FARTHEST_PATCH + 1);
        for (const call of callsAt(network, { walks })) {
            this.byPattern[callPattern[call]] = 1;
            this.#reach(patternLine[callPattern[call]], 1);
        }
        while (this.#rings.length <= FARTHEST_PATCH) {
            this.#addRing();
        }
        for (let buses = FARTHEST_PATCH; buses > 0; buses--) {
            this.#markPatches(buses);
        }
    }

    /** The fewest buses that a rider of this pattern needs, that one included. */
    busesFrom(pattern) {
        return (this.byPattern[pattern] ||= this.#measure(this.patternLine[pattern]));
    }

    /** The fewest more buses that a rider needs who gets off at a pole and walks on. */
    busesAfter(pole) {
        return this.byPatch[patchOf(pole)];
    }

    /** For a pattern that does not itself call at the poles. */
    #measure(line) {
        while (this.byLine[line] === TOO_FAR && this.#rings.length < TOO_FAR) {
            this.#addRing();
        }
        const needsAnother = this.byLine[line] === 1 && this.graph.throughLines[line].length === 0;
        return needsAnother ? 2 : this.byLine[line];
    }

    #addRing() {
        const { byLine, graph } = this;
        const buses = this.#rings.push([]) - 1;
        for (const nearer of this.#rings[buses - 1]) {
            const { lines } = graph.near(nearer);
            for (let at = 0; at < lines.length; at++) {
                if (byLine[lines[at]] === TOO_FAR) {
                    this.#reach(lines[at], buses);
                }
            }
        }
    }

    #reach(line, buses) {
        if (this.byLine[line] === TOO_FAR) {
            this.byLine[line] = buses;
            this.#rings[buses].push(line);
            for (const through of this.graph.throughLines[line]) {
                this.#reach(through, buses);
            }
        }
    }

    #markPatches(buses) {
        const { byPatch, graph } = this;
        for (const line of this.#rings[buses]) {
            const { patches } = graph.near(line);
            for (let at = 0; at < patches.length; at++) {
                byPatch[patches[at]] = buses;
            }
        }
    }
}

const measured = new WeakMap();

export const distancesTo = (network, { allWalks }) =>
    ensure(measured, allWalks, () => new LineDistances(network, allWalks));

/** Distances that rule nothing out. */
export const NO_DISTANCES = { busesFrom: () => 1, busesAfter: () => 1 };
