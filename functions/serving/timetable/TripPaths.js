import { projectOnSegment } from '../../common/Geo.js';
import { unpackPath } from '../../containers/PackedPaths.js';

/** A shape that lies farther than this from its poles, on average, is not this trip's. */
const FARTHEST_POLE_METERS = 300;

/**
 * For each pole, the piece of the shape that it stands on. The nearest piece would be wrong on a loop, so this picks
 * pieces in the shape's order with the least distance in all.
 */
function piecesOfPoles(poles, shape) {
    const pieces = shape.length - 1;
    const choices = [];
    let totals = new Float64Array(pieces);
    for (const pole of poles) {
        const [before, choice] = [totals, new Int32Array(pieces)];
        totals = new Float64Array(pieces);
        for (let piece = 0, best = 0; piece < pieces; piece++) {
            best = before[piece] < before[best] ? piece : best;
            choice[piece] = best;
            totals[piece] = before[best] + projectOnSegment(pole, shape[piece], shape[piece + 1]).meters;
        }
        choices.push(choice);
    }
    const least = totals.reduce((a, b) => Math.min(a, b));
    const chosen = [totals.indexOf(least)];
    choices
        .slice(1)
        .reverse()
        .forEach(choice => chosen.unshift(choice[chosen[0]]));
    return least / poles.length <= FARTHEST_POLE_METERS ? chosen : null;
}

const polesOf = (network, pattern) =>
    network.callsOf(pattern).map(call => network.polePosition(network.callPole[call]));

/** The `shapes` part of a pattern's edition, or null while it cannot be loaded. */
export const loadShapes = (network, pattern) =>
    network.loadPart(network.editionOfPattern(pattern), 'shapes').catch(() => null);

/** The points of each hop, from one call to the next, along shapes.txt. Null if the pattern has no shape that fits. */
export function hopsOnShape(network, pattern, shapes) {
    const { patternStart } = network.editionOfPattern(pattern);
    const shape = shapes ? unpackPath(shapes.paths[shapes.patternPath[pattern - patternStart]]) : [];
    const poles = polesOf(network, pattern);
    const pieces = shape.length > 1 && piecesOfPoles(poles, shape);
    if (!pieces) {
        return null;
    }
    const ends = poles.map((pole, at) => projectOnSegment(pole, shape[pieces[at]], shape[pieces[at] + 1]));
    return ends.slice(1).map((end, at) => [ends[at], ...shape.slice(pieces[at] + 1, pieces[at + 1] + 1), end]);
}

/** The points of each hop: along the shape, or else straight from pole to pole. */
export function hopPaths(network, pattern, shapes) {
    const poles = polesOf(network, pattern);
    return hopsOnShape(network, pattern, shapes) ?? poles.slice(1).map((pole, at) => [poles[at], pole]);
}

/** The road from the pole of one of a pattern's calls to that of a later one, by their indexes in it. */
export async function patternPath(network, pattern, from, to) {
    const poles = polesOf(network, pattern).slice(from, to + 1);
    const hops = hopsOnShape(network, pattern, await loadShapes(network, pattern))?.slice(from, to);
    return hops
        ? [poles[0], hops[0][0], ...hops.flatMap(hop => hop.slice(1, -1)), hops.at(-1).at(-1), poles.at(-1)]
        : poles;
}
