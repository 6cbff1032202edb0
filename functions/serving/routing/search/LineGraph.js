import { unique } from '../../../common/Lists.js';

const NO_LINES = [];

/** Poles are numbered in map order, so each *patch* of 8 lies close together. */
export const patchOf = pole => pole >> 3;

/** Collects whole numbers below a bound without repeats, several times quicker than a Set. */
class DistinctNumbers {
    #numbers = [];

    constructor(bound) {
        this.isAdded = new Uint8Array(bound);
    }

    add(number) {
        if (!this.isAdded[number]) {
            this.isAdded[number] = 1;
            this.#numbers.push(number);
        }
    }

    /** Adds the `values` of some rows, each of which begins at its entry of `starts`. */
    addRows(rows, starts, values) {
        for (const row of rows) {
            for (let at = starts[row], end = starts[row + 1]; at < end; at++) {
                this.add(values[at]);
            }
        }
    }

    /** Returns the numbers and starts afresh. */
    take() {
        this.#numbers.forEach(number => (this.isAdded[number] = 0));
        return this.#numbers.splice(0);
    }
}

/** Which lines lead to which, whatever their directions and times. */
class LineGraph {
    constructor(network) {
        const lineOf = trip => network.patternLine[network.tripPattern[trip]];
        const join = (a, b) => (this.throughLines[a] = unique([...this.throughLines[a], b]));
        this.network = network;
        this.distinct = new DistinctNumbers(Math.max(network.poleStop.length, network.lines.length));
        this.nearByLine = network.lines.map(() => null);
        /** By line: those that a rider can stay aboard from or for. */
        this.throughLines = network.lines.map(() => NO_LINES);
        network.throughFrom.forEach((trip, at) => {
            join(lineOf(trip), lineOf(network.throughTo[at]));
            join(lineOf(network.throughTo[at]), lineOf(trip));
        });
    }

    /** The `{lines, patches}` within a walk of a line, worked out when first needed. */
    near(line) {
        return (this.nearByLine[line] ??= this.#findNear(line));
    }

    #findNear(line) {
        const { network, distinct } = this;
        const { patternCallStarts, callPole, walkStarts, walkPole, poleCalls, callPattern, patternLine } = network;
        distinct.addRows(network.patternsOf(network.lines[line]), patternCallStarts, callPole);
        distinct.addRows(distinct.take(), walkStarts, walkPole);
        const poles = distinct.take();
        poles.forEach(pole => distinct.add(patchOf(pole)));
        const patches = distinct.take();
        for (const pole of poles) {
            for (let at = poleCalls.starts[pole]; at < poleCalls.starts[pole + 1]; at++) {
                distinct.add(patternLine[callPattern[poleCalls.items[at]]]);
            }
        }
        return { lines: distinct.take(), patches };
    }
}

/** For `network.derive`. */
export const lineGraph = network => new LineGraph(network);
