import { METERS_PER_DEGREE, metersApart, projectOnSegment } from '../../functions/common/Geo.js';
import { minBy } from '../../functions/common/Lists.js';

// A *fix* is `{lat, lon, accuracyMeters}`. Where a road loops or doubles back, one fix fits several points of it, so
// a *match* is a fix with its time `ms` and the `least` and `most` metres along the road that it can mean.

/** A wider fix cannot tell one stop from the next. */
const WIDEST_FIX_METERS = 100;

/** A position counts once this many fixes in a row bear it out, so that a stray one moves nothing. */
export const FIXES_TO_AGREE = 3;

const KEPT_MATCHES = 45;
const LONGEST_GAP_MS = 20_000;
const METERS_PER_MS = { walking: 0.0017, fastestBus: 0.033 };

/** A phone's clock or a bus can be this far ahead. */
export const EARLY_MS = 2 * 60_000;

export const isUsable = fix => fix?.accuracyMeters <= WIDEST_FIX_METERS;

/** How far from a fix the road may be. A fix is often off by its stated accuracy, and seldom by three times that. */
export const reachOf = fix => 30 + 3 * Math.max(10, fix.accuracyMeters);

/** The metres along the road of each time that it passes the fix, from `from` metres on. */
export function passesOf(road, fix, from = 0) {
    const passes = [];
    for (let at = 1; at < road.length; at++) {
        const [a, b] = [road[at - 1], road[at]];
        const reach = reachOf(fix) + b.slack;
        const metersNorth = Math.abs(fix.lat - b.lat) * METERS_PER_DEGREE;
        if (b.meters < from || metersNorth > reach + b.meters - a.meters) {
            continue;
        }
        const { fraction, meters: aside } = projectOnSegment(fix, a, b);
        const along = a.meters + fraction * (b.meters - a.meters);
        const point = { meters: Math.max(from, along), off: Math.hypot(aside, Math.max(0, from - along)) };

        if (point.off <= reach) {
            // Neighbouring pieces are one pass. Those of a road that has turned back lie farther along.
            const pass = passes.at(-1);
            if (pass && point.meters - pass[0].meters <= pass[0].off + reach / 2) {
                pass.push(point);
            } else {
                passes.push([point]);
            }
        }
    }
    return passes.map(pass => minBy(pass, point => point.off).meters);
}

/** A leg's recent matches with that of a new fix, or null if the fix is not on the road from `from` metres on. */
export function withMatch(matches, { road, calls }, { fix, nowMs, from }) {
    const limit = (nowMs - calls[0].departMs + EARLY_MS) * METERS_PER_MS.fastestBus;
    const passes = limit < 0 ? [] : passesOf(road, fix, from).filter(meters => meters <= limit);
    if (passes.length === 0) {
        return null;
    }
    const last = matches.at(-1);
    const follows = meters =>
        !last ||
        (meters >= last.farthest - reachOf(fix) &&
            meters <= last.most + (nowMs - last.ms) * METERS_PER_MS.fastestBus + reachOf(fix));
    const most = passes.findLast(follows);
    const match = {
        ...fix,
        ms: nowMs,
        least: passes[0],
        most: most ?? passes[0],
        // On a road's way back, a fix from the way out would seem to creep backwards from here.
        farthest: most === undefined ? passes[0] : Math.max(most, last?.farthest ?? 0)
    };
    const isUnbroken = nowMs - last?.ms <= LONGEST_GAP_MS;
    return [...(isUnbroken ? matches.slice(-KEPT_MATCHES) : []), match];
}

/** The metres that the latest matches have all come to, or null while there are too few. */
export const agreedMeters = matches =>
    matches.length < FIXES_TO_AGREE ? null : Math.min(...matches.slice(-FIXES_TO_AGREE).map(match => match.least));

/** Of the latest matches, the one whose `most` the others bear out. */
export const farthestAgreed = matches => minBy(matches.slice(-FIXES_TO_AGREE), match => match.most);

/** Whether the phone has gone the bus's way faster than on foot. Standing or walking beside the road is not riding. */
export function isRiding(matches) {
    function outruns(before, after) {
        const onFoot = reachOf(after) + (after.ms - before.ms) * METERS_PER_MS.walking;
        const along = Math.max(after.least - before.least, after.most - before.most);
        return Math.min(along, metersApart(before, after)) > onFoot;
    }
    const [earlier, latest] = [matches.slice(0, -FIXES_TO_AGREE), matches.slice(-FIXES_TO_AGREE)];
    const starts = earlier.filter(before => latest.every(after => outruns(before, after)));
    return starts.length >= 2;
}
