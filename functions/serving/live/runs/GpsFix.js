import { longitudeScale, metersApart, projectOnSegment } from '../../../common/Geo.js';
import { minBy, range } from '../../../common/Lists.js';
import { MINUTE_MS } from '../../../common/Time.js';

export const AT_POLE_METERS = 40;
const OFF_ROUTE_METERS = 400;

// Where a bus passes one spot twice, these weigh as much as so many metres off the road.
const METERS_PER_MINUTE_OFF = 8;
const WRONG_WAY_METERS = 60;

/** Hops that fit within this much of the best are all possible. The earliest is taken, so that no stop loses the bus. */
const DOUBT_METERS = 25;

/** A fix that fits the straight line between two poles this well needs no look at the shape. */
const CLEAR_FIT_METERS = 50;

/** Whether a bearing points against a piece of road. Producers with no compass send 0. */
function isWrongWay({ bearing, lat }, from, to) {
    const radians = (bearing * Math.PI) / 180;
    const along =
        (to.lat - from.lat) * Math.cos(radians) + (to.lon - from.lon) * longitudeScale(lat) * Math.sin(radians);
    return bearing > 0 && along < 0;
}

/** How a fix lies to a hop's road: its `meters` off, the `fraction` of the way, and its `misfit` with the bearing counted. */
function fitToRoad(fix, points) {
    let best = { meters: Infinity, misfit: Infinity, along: 0 };
    let length = 0;
    for (let at = 0; at + 1 < points.length; at++) {
        const { meters, fraction } = projectOnSegment(fix, points[at], points[at + 1]);
        const piece = metersApart(points[at], points[at + 1]);
        if (meters < best.misfit) {
            const misfit = meters + (isWrongWay(fix, points[at], points[at + 1]) ? WRONG_WAY_METERS : 0);
            best = misfit < best.misfit ? { meters, misfit, along: length + fraction * piece } : best;
        }
        length += piece;
    }
    return { meters: best.meters, misfit: best.misfit, fraction: best.along / length || 0 };
}

function bestHop(calls, expected, fix, first, roadOf) {
    const hops = [];
    for (const hop of range(Math.max(0, first), calls.length - 1)) {
        const { meters, misfit, fraction } = fitToRoad(fix, roadOf(hop));
        // Without a shape, the road may bend far from the line between two distant stops.
        if (meters <= OFF_ROUTE_METERS || meters <= metersApart(calls[hop], calls[hop + 1]) / 2) {
            const dueMs = expected.departures[hop] + fraction * (expected.arrivals[hop + 1] - expected.departures[hop]);
            hops.push({
                hop,
                fraction,
                misfit: misfit + (Math.abs(dueMs - fix.ms) / MINUTE_MS) * METERS_PER_MINUTE_OFF
            });
        }
    }
    const least = minBy(hops, each => each.misfit)?.misfit;
    return hops.find(each => each.misfit <= least + DOUBT_METERS);
}

/**
 * Where a GPS fix puts a bus, from the call at index `first` on: the call that it has `reached` and the `fraction`
 * of the way to the next. Undefined if it is off the route. `hopPaths()` gives each hop's road, which takes time.
 */
export function locateFix(calls, { expected, fix, first, hopPaths }) {
    let found = bestHop(calls, expected, fix, first, hop => [calls[hop], calls[hop + 1]]);
    if (!(found?.misfit <= CLEAR_FIT_METERS)) {
        const paths = hopPaths();
        found = bestHop(calls, expected, fix, first, hop => paths[hop]);
    }
    const isAtNextPole = found && metersApart(fix, calls[found.hop + 1]) <= AT_POLE_METERS;
    return (
        found &&
        (isAtNextPole ? { reached: found.hop + 1, fraction: 0 } : { reached: found.hop, fraction: found.fraction })
    );
}
