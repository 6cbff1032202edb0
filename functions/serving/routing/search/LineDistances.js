import { ROUTE } from '../../../common/Limits.js';
import { ensure } from '../../../common/Lists.js';

/** The distance of a line that no route could use. */
const TOO_FAR = ROUTE.maxBuses + 1;

/** Which lines lead to which, whatever their directions and times. */
class LineGraph {
    #neighbours = new Map();
    #through = new Map();

    constructor(network) {
        const lineOf = trip => network.patternLine[network.tripPattern[trip]];
        this.network = network;
        network.throughFrom.forEach((trip, at) => {
            const [a, b] = [lineOf(trip), lineOf(network.throughTo[at])];
            ensure(this.#through, a, () => new Set()).add(b);
            ensure(this.#through, b, () => new Set()).add(a);
        });
    }

    linesAt(poles) {
        const { poleCalls, callPattern, patternLine } = this.network;
        const lines = new Set();
        for (const pole of poles) {
            for (let at = poleCalls.starts[pole]; at < poleCalls.starts[pole + 1]; at++) {
                lines.add(patternLine[callPattern[poleCalls.items[at]]]);
            }
        }
        return [...lines];
    }

    /** The lines that a rider can stay aboard from or for. */
    throughLines(line) {
        return this.#through.get(line) ?? [];
    }

    /** The lines within a walk of a line, worked out when first needed. */
    neighbours(line) {
        return ensure(this.#neighbours, line, () => {
            const { network } = this;
            const { callPole, walkStarts, walkPole } = network;
            const calls = network.patternsOf(network.lines[line]).flatMap(pattern => network.callsOf(pattern));
            const nearby = new Set();
            for (const pole of new Set(calls.map(call => callPole[call]))) {
                for (let walk = walkStarts[pole]; walk < walkStarts[pole + 1]; walk++) {
                    nearby.add(walkPole[walk]);
                }
            }
            return this.linesAt(nearby);
        });
    }
}

const lineGraph = network => new LineGraph(network);

function measure(network, poles) {
    const graph = network.derive(lineGraph);
    const distances = new Uint8Array(network.lines.length).fill(TOO_FAR);
    const queue = [];
    function reach(lines, buses) {
        for (const line of lines) {
            if (distances[line] === TOO_FAR) {
                distances[line] = buses;
                queue.push(line);
                reach([...graph.throughLines(line)], buses);
            }
        }
    }
    reach(graph.linesAt(poles), 1);
    for (let at = 0; at < queue.length && distances[queue[at]] < ROUTE.maxBuses; at++) {
        reach(graph.neighbours(queue[at]), distances[queue[at]] + 1);
    }
    return distances;
}

const measured = new WeakMap();

/** By line: the fewest buses, its own included, that could get a rider from it to an End. */
export const busesToEnd = (network, end) => ensure(measured, end.allWalks, () => measure(network, end.allWalks.keys()));
