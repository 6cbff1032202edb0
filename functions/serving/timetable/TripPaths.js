import { projectOnSegment } from '../../common/Geo.js';
import { unpackPath } from '../../containers/PackedPaths.js';

/** A shape that lies farther than this from its poles, on average, is not this trip's. */
const FARTHEST_POLE_METERS = 300;

/** For each pole its piece of the shape, never going back, with the least distance in all. Loops need this much. */
function placeOnShape(poles, shape) {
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
    const places = [totals.indexOf(least)];
    choices
        .slice(1)
        .reverse()
        .forEach(choice => places.unshift(choice[places[0]]));
    return least / poles.length <= FARTHEST_POLE_METERS ? places : null;
}

/** The road between two of a pattern's calls, by their places in it: along shapes.txt, or else from pole to pole. */
export async function patternPath(network, pattern, from, to) {
    const edition = network.editionOfPattern(pattern);
    const { paths, patternPath: pathOf } = await network.loadPart(edition, 'shapes');
    const shape = unpackPath(paths[pathOf[pattern - edition.patternStart]]);
    const poles = network.callsOf(pattern).map(call => network.polePosition(network.callPole[call]));
    const places = shape.length > 1 && placeOnShape(poles, shape);
    if (!places) {
        return poles.slice(from, to + 1);
    }
    const footOf = at => projectOnSegment(poles[at], shape[places[at]], shape[places[at] + 1]);
    return [poles[from], footOf(from), ...shape.slice(places[from] + 1, places[to] + 1), footOf(to), poles[to]];
}
