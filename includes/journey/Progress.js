import { z } from 'zod';

import { metersApart } from '../../functions/common/Geo.js';
import { WALK } from '../../functions/common/Limits.js';
import { MINUTE_MS } from '../../functions/common/Time.js';
import {
    agreedMeters,
    EARLY_MS,
    farthestAgreed,
    FIXES_TO_AGREE,
    isRiding,
    passesOf,
    reachOf,
    withMatch
} from './Matching.js';
import { delayAt } from './Times.js';

const optionalNumber = z.number().nullable().default(null);

/** What is known of one leg. Only a position, live data or the rider's own word changes it, and never the clock. */
export const Progress = z.object({
    /** The last call that the bus has left, and the metres along the road that it has surely come. Neither goes back. */
    passed: z.int().default(-1),
    meters: z.number().default(0),
    isAboard: z.boolean().default(false),
    isLeftBehind: z.boolean().default(false),
    hasArrived: z.boolean().default(false),
    /** The last known delay, and when it was learnt. */
    delayMs: z.number().default(0),
    learntMs: optionalNumber,
    /** When a position last showed the rider at the pole or aboard, and when it first showed them at the pole. */
    seenMs: optionalNumber,
    reachedPoleMs: optionalNumber,
    /** When the alarm rings, or rang. */
    alarmMs: optionalNumber,
    hasRung: z.boolean().default(false)
});

/** The progress of a leg that the rider has left, which needs its alarm no more. */
export const GOT_OFF = { hasArrived: true, hasRung: true, alarmMs: null };

/** A bus stops some way from where the feed puts its pole. */
const PAST_POLE_METERS = 20;

/** A rider who is waiting at a pole does not stroll this far from it. */
const STROLL_METERS = 300;

/** A rider who is still on the street this long after their bus left is not on it. */
const GONE_MS = 1.5 * MINUTE_MS;

export const isAtPole = (fix, call) => metersApart(fix, call) <= reachOf(fix);

function whileAboard(progress, leg, matches, nowMs) {
    const match = matches.at(-1);
    const ahead = farthestAgreed(matches);
    const end = leg.calls.at(-1);
    const meters = Math.max(progress.meters, agreedMeters(matches));
    const passed = leg.calls.findLastIndex(call => call.meters + PAST_POLE_METERS + match.accuracyMeters <= meters);
    return {
        ...progress,
        isAboard: true,
        meters,
        passed: Math.max(0, progress.passed, passed),
        hasArrived: end.meters - meters <= reachOf(match) && isAtPole(match, end),
        // In doubt the bus is taken to be farther on, so that the alarm is early and not late.
        delayMs: delayAt(leg, { meters: ahead.most, toleranceMeters: ahead.accuracyMeters }, ahead.ms),
        learntMs: nowMs,
        seenMs: nowMs
    };
}

/** Whether a fix shows the rider still on the street after their bus has gone. */
function looksLeftBehind({ delayMs, reachedPoleMs }, { calls, road }, { fix, nowMs, forecast }) {
    const [pole] = calls;
    if (nowMs - (forecast?.departures[0] ?? pole.departMs + delayMs) < GONE_MS) {
        return false;
    }
    const isSeenGone = forecast?.isLocated && forecast.reached > 0;
    if (isAtPole(fix, pole)) {
        return isSeenGone;
    }
    // A fix on the road, or far away on a diversion, may be from aboard. One nearer the ride's end may be from after it.
    const isNearPole = metersApart(fix, pole) <= Math.min(WALK.maxMeters, metersApart(fix, calls.at(-1)));
    const cameTooLate = !forecast && reachedPoleMs === null;
    return isNearPole && (isSeenGone || cameTooLate) && passesOf(road, fix).length === 0;
}

/** A loop may come by the pole again, but a rider who waits there is at its start. */
const atFirstPass = match =>
    match.farthest === match.least ? match : { ...match, most: match.least, farthest: match.least };

function beforeBoarding(progress, leg, seen) {
    const { fix, nowMs } = seen;
    const [pole] = leg.calls;
    const fixesLeftBehind = looksLeftBehind(progress, leg, seen) ? (progress.fixesLeftBehind ?? 0) + 1 : 0;
    const atPole = isAtPole(fix, pole) && {
        matches: progress.matches?.map(atFirstPass),
        // The bus is at least as late as the rider has waited.
        delayMs: Math.max(progress.delayMs, nowMs - pole.departMs),
        learntMs: nowMs,
        seenMs: nowMs,
        reachedPoleMs: progress.reachedPoleMs ?? nowMs
    };
    const isLeftBehind = progress.isLeftBehind || fixesLeftBehind >= FIXES_TO_AGREE;
    return { ...progress, ...atPole, fixesLeftBehind, isLeftBehind };
}

/** In a jam a bus is no faster than a walk, and a short ride is over before its speed shows. Then the distance tells. */
function hasLeftPole({ reachedPoleMs, matches }, { calls }) {
    const needed = Math.min(STROLL_METERS, Math.max(calls.at(-1).meters / 3, reachOf(matches.at(-1)) / 2));
    return reachedPoleMs !== null && agreedMeters(matches) >= needed;
}

/** The phone may have been in a pocket all the way, and come out at the rider's stop. */
function isAtEnd({ matches }, { calls }, { fix, nowMs }) {
    const [end, meters] = [calls.at(-1), agreedMeters(matches)];
    const isDueThere = nowMs >= end.arriveMs - EARLY_MS;
    return isDueThere && meters !== null && end.meters - meters <= reachOf(fix) && !isAtPole(fix, calls[0]);
}

/** A leg's progress after a fix. It carries the recent `matches` and a count of `fixesLeftBehind`, which are never stored. */
export function afterFix(progress, leg, seen) {
    const matches = withMatch(progress.matches ?? [], leg, { ...seen, from: progress.meters });
    const next = matches ? { ...progress, matches } : progress;
    const hasBoarded =
        progress.isAboard || (matches && (isRiding(matches) || hasLeftPole(next, leg) || isAtEnd(next, leg, seen)));
    if (!hasBoarded) {
        return beforeBoarding(next, leg, seen);
    }
    return matches && agreedMeters(matches) !== null ? whileAboard(next, leg, matches, seen.nowMs) : next;
}

/** A leg's progress by live data. A bus that was placed by its forecast times has not been seen to pass anything. */
export function afterForecast(progress, { calls }, forecast) {
    const last = calls.length - 1;
    const next = Math.min(last, forecast.passed + 1);
    const delayMs =
        next === 0 ? forecast.departures[0] - calls[0].departMs : forecast.arrivals[next] - calls[next].arriveMs;
    const seen = forecast.isLocated && {
        passed: Math.max(progress.passed, Math.min(last - 1, forecast.passed)),
        hasArrived: forecast.reached >= last
    };
    return { ...progress, ...seen, delayMs, learntMs: forecast.updatedMs };
}
