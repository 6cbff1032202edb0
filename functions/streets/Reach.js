import FlatQueue from 'flatqueue';

import { metersApart } from '../common/Geo.js';
import { WALK } from '../common/Limits.js';

/** The two nodes of the street that a point is snapped to, each with its distance from the point along it. */
const endsOf = (graph, { street, fraction }) => [
    { node: graph.streetFrom[street], meters: graph.streetMeters[street] * fraction },
    { node: graph.streetTo[street], meters: graph.streetMeters[street] * (1 - fraction) }
];

/**
 * Dijkstra from the starts, out to `limit`. `spare[node]` is the distance left on reaching a node, so that a new
 * array reads as "not reached". `previous[node]` is the node before it, or the bitwise not of its start's number.
 */
function spread(graph, starts, limit) {
    const { linkStarts, linkNode, linkMeters } = graph;
    const spare = new Float32Array(graph.nodeLat.length);
    const previous = new Int32Array(graph.nodeLat.length);
    const queue = new FlatQueue();
    const offer = (node, left, from) => {
        if (Math.fround(left) > spare[node]) {
            spare[node] = left;
            previous[node] = from;
            queue.push(node, -spare[node]);
        }
    };
    starts.forEach(({ snap }, number) => {
        for (const end of snap ? endsOf(graph, snap) : []) {
            offer(end.node, limit - snap.meters - end.meters, ~number);
        }
    });
    while (queue.length > 0) {
        const left = -queue.peekValue();
        const node = queue.pop();
        for (let link = linkStarts[node]; left === spare[node] && link < linkStarts[node + 1]; link++) {
            offer(linkNode[link], left - linkMeters[link], node);
        }
    }
    return { spare, previous };
}

/**
 * The walks of at most `limit` metres from the nearest of some origins. A walk follows streets where one connected
 * piece of `graph` covers both its ends, and is a straight line otherwise, so a hole in the map cuts nothing off.
 */
export class Reach {
    #tree = null;

    constructor(origins, graph, limit = WALK.maxMeters) {
        this.graph = graph;
        this.limit = limit;
        this.starts = origins.map(origin => ({ origin, snap: graph?.snap(origin) }));
    }

    /** `{meters, followsStreets, origin}`, or null if the point is too far. */
    walkTo(point) {
        const { meters, snap, start } = this.#shortest(point);
        return meters <= this.limit
            ? { meters: Math.ceil(meters), followsStreets: Boolean(snap), origin: start.origin }
            : null;
    }

    /** The corners of the walk to a point that is within reach. */
    pathTo(point) {
        const { snap, start, nodes = [] } = this.#shortest(point);
        const corners = snap ? [start.snap, ...nodes.map(node => this.graph.position(node)), snap] : [];
        return [start.origin, ...corners, point];
    }

    #shortest(point) {
        const snap = this.graph?.snap(point);
        let best = { meters: Infinity, start: this.starts[0] };
        let isJoined = false;
        const consider = walk => (best = walk.meters < best.meters ? walk : best);
        for (const start of this.starts) {
            const straight = metersApart(start.origin, point);
            // Two points closer to each other than to the street, like poles on one forecourt, need no street.
            if (!snap || start.snap?.part !== snap.part || straight <= Math.max(snap.meters, start.snap.meters)) {
                consider({ meters: straight, start });
                continue;
            }
            isJoined = true;
            if (start.snap.street === snap.street) {
                consider({ meters: start.snap.meters + metersApart(start.snap, snap) + snap.meters, start, snap });
            }
        }
        if (!isJoined) {
            return best;
        }
        this.#tree ??= spread(this.graph, this.starts, this.limit + 1);
        for (const { node, meters } of endsOf(this.graph, snap)) {
            if (this.#tree.spare[node] > 0) {
                consider({ meters: this.limit + 1 - this.#tree.spare[node] + meters + snap.meters, snap, node });
            }
        }
        return best.start ? best : { ...best, ...this.#traceBack(best.node) };
    }

    #traceBack(last) {
        const nodes = [];
        let node = last;
        for (; node >= 0; node = this.#tree.previous[node]) {
            nodes.push(node);
        }
        return { start: this.starts[~node], nodes: nodes.reverse() };
    }
}
