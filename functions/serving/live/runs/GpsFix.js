import { longitudeScale, METERS_PER_DEGREE, metersApart, projectOnSegment } from '../../../common/Geo.js';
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

/** A degree of longitude at Japan's northern tip, against one of latitude. */
const NARROWEST_LONGITUDE = longitudeScale(46);

/** Whether a bearing points against a piece of road. Producers with no compass send 0. */
function isWrongWay({ bearing, lat }, from, to) {
    const radians = (bearing * Math.PI) / 180;
    const along =
        (to.lat - from.lat) * Math.cos(radians) + (to.lon - from.lon) * longitudeScale(lat) * Math.sin(radians);
    return bearing > 0 && along < 0;
}

/** False if a piece of road is surely over `meters` from a fix. Most are, and this is far quicker than measuring. */
function mayBeNear(fix, from, to, meters) {
    const degrees = meters / METERS_PER_DEGREE / NARROWEST_LONGITUDE;
    return (
        Math.min(from.lat, to.lat) - degrees <= fix.lat &&
        Math.max(from.lat, to.lat) + degrees >= fix.lat &&
        Math.min(from.lon, to.lon) - degrees <= fix.lon &&
        Math.max(from.lon, to.lon) + degrees >= fix.lon
    );
}

/** Where a fix lies on a hop's road, if within `reach` metres: the `fraction` of the way, and its `misfit` in metres. */
function fitToRoad(fix, points, reach) {
    let best;
    for (let at = 0; at + 1 < points.length; at++) {
        if (mayBeNear(fix, points[at], points[at + 1], reach)) {
            const { meters, fraction } = projectOnSegment(fix, points[at], points[at + 1]);
            const misfit = meters + (isWrongWay(fix, points[at], points[at + 1]) ? WRONG_WAY_METERS : 0);
            best = meters <= reach && !(misfit >= best?.misfit) ? { at, fraction, misfit } : best;
        }
    }
    if (!best) {
        return undefined;
    }
    let [along, length] = [0, 0];
    for (let at = 0; at + 1 < points.length; at++) {
        const piece = metersApart(points[at], points[at + 1]);
        along = at === best.at ? length + best.fraction * piece : along;
        length += piece;
    }
    return { misfit: best.misfit, fraction: along / length || 0 };
}

/** A hop's *road*: its `points`, and two opposite `corners` of the box around them. */
export function roadThrough(points) {
    const corner = most => points.reduce((a, b) => ({ lat: most(a.lat, b.lat), lon: most(a.lon, b.lon) }));
    return { points, corners: [corner(Math.min), corner(Math.max)] };
}

/** Without `roads`, each hop is a straight line. */
function bestHop(calls, expected, fix, first, roads) {
    const hops = [];
    let least = Infinity;
    for (let hop = Math.max(0, first); hop + 1 < calls.length; hop++) {
        const corners = roads ? roads[hop].corners : [calls[hop], calls[hop + 1]];
        // A hop that is farther off than this fits too much worse than an earlier one.
        const mostMeters = least + DOUBT_METERS;
        if (!mayBeNear(fix, corners[0], corners[1], mostMeters)) {
            continue;
        }
        // Without a shape, the road may bend far from the line between two distant stops.
        const reach = Math.min(mostMeters, Math.max(OFF_ROUTE_METERS, metersApart(calls[hop], calls[hop + 1]) / 2));
        const fit =
            mayBeNear(fix, corners[0], corners[1], reach) && fitToRoad(fix, roads ? roads[hop].points : corners, reach);
        if (fit) {
            const dueMs =
                expected.departures[hop] + fit.fraction * (expected.arrivals[hop + 1] - expected.departures[hop]);
            const minutesOff = Math.abs(dueMs - fix.ms) / MINUTE_MS;
            hops.push({ hop, fraction: fit.fraction, misfit: fit.misfit + minutesOff * METERS_PER_MINUTE_OFF });
            least = Math.min(least, hops.at(-1).misfit);
        }
    }
    return hops.find(each => each.misfit <= least + DOUBT_METERS);
}

/**
 * Where a GPS fix puts a bus, from the call at index `first` on: the call that it has `reached` and the `fraction`
 * of the way to the next. Undefined if it is off the route. `roads()` gives each hop's road, which takes time.
 */
export function locateFix(calls, { expected, fix, first, roads }) {
    let found = bestHop(calls, expected, fix, first, null);
    if (!(found?.misfit <= CLEAR_FIT_METERS)) {
        found = bestHop(calls, expected, fix, first, roads());
    }
    const isAtNextPole = found && metersApart(fix, calls[found.hop + 1]) <= AT_POLE_METERS;
    return (
        found &&
        (isAtNextPole ? { reached: found.hop + 1, fraction: 0 } : { reached: found.hop, fraction: found.fraction })
    );
}
