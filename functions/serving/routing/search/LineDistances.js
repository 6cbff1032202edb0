import { ROUTE } from '../../../common/Limits.js';
import { ensure, unique } from '../../../common/Lists.js';

/** The distance of a line that no route could use. */
const TOO_FAR = ROUTE.maxBuses + 1;

const NO_LINES = [];

function patternsAt({ poleCalls, callPattern }, poles) {
    const patterns = new Set();
    for (const pole of poles) {
        for (let at = poleCalls.starts[pole]; at < poleCalls.starts[pole + 1]; at++) {
            patterns.add(callPattern[poleCalls.items[at]]);
        }
    }
    return patterns;
}

/** Which lines lead to which, whatever their directions and times. */
class LineGraph {
    #polesNear = new Map();
    #neighbours = new Map();
    #through = new Map();

    constructor(network) {
        const lineOf = trip => network.patternLine[network.tripPattern[trip]];
        this.network = network;
        network.throughFrom.forEach((trip, at) => {
            const [a, b] = [lineOf(trip), lineOf(network.throughTo[at])];
            ensure(this.#through, a, () => []).push(b);
            ensure(this.#through, b, () => []).push(a);
        });
        this.#through.forEach((lines, line) => this.#through.set(line, unique(lines)));
    }

    /** The lines that a rider can stay aboard from or for. */
    throughLines(line) {
        return this.#through.get(line) ?? NO_LINES;
    }

    /** The poles within a walk of a line, worked out when first needed. */
    polesNear(line) {
        return ensure(this.#polesNear, line, () => {
            const { network } = this;
            const { callPole, walkStarts, walkPole } = network;
            const calls = network.patternsOf(network.lines[line]).flatMap(pattern => network.callsOf(pattern));
            const nearby = new Set();
            for (const pole of new Set(calls.map(call => callPole[call]))) {
                for (let walk = walkStarts[pole]; walk < walkStarts[pole + 1]; walk++) {
                    nearby.add(walkPole[walk]);
                }
            }
            return Int32Array.from(nearby);
        });
    }

    /** The lines that call at those poles. */
    neighbours(line) {
        const { network } = this;
        return ensure(this.#neighbours, line, () =>
            unique(Array.from(patternsAt(network, this.polesNear(line)), pattern => network.patternLine[pattern]))
        );
    }
}

const lineGraph = network => new LineGraph(network);

/** How many buses it takes at least to get to some poles: a breadth-first search, taken only as far as is asked. */
class LineDistances {
    #queue = [];
    #next = 0;

    constructor(network, poles) {
        this.graph = network.derive(lineGraph);
        this.patternLine = network.patternLine;
        this.patternsThere = patternsAt(network, poles);
        /** By line: the fewest buses, its own included. */
        this.byLine = new Uint8Array(network.lines.length).fill(TOO_FAR);
        /** By pattern, or 0 until it is asked about. */
        this.byPattern = new Uint8Array(network.patternLine.length);
        this.#reach(
            [...this.patternsThere].map(pattern => network.patternLine[pattern]),
            1
        );
        /** By pole: 1 if a walk and one bus may lead there from it. */
        this.isOneBusAway = new Uint8Array(network.poleStop.length);
        for (const line of this.#queue) {
            const near = this.graph.polesNear(line);
            for (let at = 0; at < near.length; at++) {
                this.isOneBusAway[near[at]] = 1;
            }
        }
    }

    /** The fewest buses that a rider of this pattern needs, that one included. */
    busesFrom(pattern) {
        return (this.byPattern[pattern] ||= this.#measure(pattern));
    }

    #measure(pattern) {
        const { graph, byLine } = this;
        const line = this.patternLine[pattern];
        while (byLine[line] === TOO_FAR && this.#next < this.#queue.length) {
            const nearer = this.#queue[this.#next++];
            this.#reach(graph.neighbours(nearer), byLine[nearer] + 1);
        }
        const needsAnother =
            byLine[line] === 1 && !this.patternsThere.has(pattern) && graph.throughLines(line).length === 0;
        return needsAnother ? 2 : byLine[line];
    }

    #reach(lines, buses) {
        for (const line of lines) {
            if (this.byLine[line] === TOO_FAR) {
                this.byLine[line] = buses;
                if (buses < ROUTE.maxBuses) {
                    this.#queue.push(line);
                }
                this.#reach(this.graph.throughLines(line), buses);
            }
        }
    }
}

const measured = new WeakMap();

export const distancesTo = (network, { allWalks }) =>
    ensure(measured, allWalks, () => new LineDistances(network, allWalks.keys()));
