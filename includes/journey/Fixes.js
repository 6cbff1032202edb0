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
import { delayByPosition, isRecent } from './Times.js';

// What the phone's fixes say of a leg's progress.

/** A bus stops some way from where the feed puts its pole. */
const PAST_POLE_METERS = 20;

/** A rider who is waiting at a pole does not stroll this far from it. */
const STROLL_METERS = 300;

/** How far back along the bus's road a rider may walk to their next pole. */
const WALKED_BACK_METERS = 400;

/** A rider who is still on the street this long after their bus left is not on it. */
const GONE_MS = 1.5 * MINUTE_MS;

export const isAtPole = (fix, call) => metersApart(fix, call) <= reachOf(fix);

/** In doubt the bus is taken to be farther on, so that the alarm is early and not late. */
function seenDelay({ matches, delayMs }, leg, nowMs) {
    const { most, accuracyMeters, ms } = farthestAgreed(matches);
    return {
        delayMs: delayByPosition(leg, { meters: most, accuracyMeters, ms }, delayMs),
        learntMs: nowMs,
        seenMs: nowMs
    };
}

function whileAboard(progress, leg, nowMs) {
    const { matches } = progress;
    const match = matches.at(-1);
    const end = leg.calls.at(-1);
    const meters = Math.max(progress.meters, agreedMeters(matches));
    const passed = leg.calls.findLastIndex(call => call.meters + PAST_POLE_METERS + match.accuracyMeters <= meters);
    return {
        ...progress,
        isAboard: true,
        meters,
        passed: Math.max(0, progress.passed, passed),
        // At a terminal, a shape can end 100 m short of its pole.
        hasArrived: end.meters - meters <= reachOf(match) && isAtPole(match, leg.road.at(-1)),
        ...seenDelay(progress, leg, nowMs)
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

/** The rider may be strolling, or on a bus in a jam. Either way the bus has come no farther. */
const isJustPastPole = (progress, leg, fix) =>
    progress.reachedPoleMs !== null &&
    agreedMeters(progress.matches) > 0 &&
    !isAtPole(fix, leg.calls[0]) &&
    !hasLeftPole(progress, leg);

/** The phone may have been in a pocket all the way, and come out at the rider's stop. */
function isAtEnd({ matches }, { calls }, { fix, nowMs }) {
    const end = calls.at(-1);
    const isDueThere = nowMs >= end.arriveMs - EARLY_MS;
    return isDueThere && end.meters - agreedMeters(matches) <= reachOf(fix) && !isAtPole(fix, calls[0]);
}

/** A phone that comes out of a pocket near the stop, after the bus was expected there, may be walking back. */
function mayHaveGotOff({ matches, seenMs, delayMs }, { calls }, nowMs) {
    const end = calls.at(-1);
    const isNearEnd = end.meters - agreedMeters(matches) <= WALKED_BACK_METERS;
    return isNearEnd && !isRecent(seenMs, nowMs) && nowMs > end.arriveMs + delayMs;
}

/** Whether the matches, the last of which is of this fix, show the rider on the bus or just off it. */
function isSeenAboard(progress, leg, seen) {
    if (agreedMeters(progress.matches) === null) {
        return false;
    }
    const hasBoarded = progress.isAboard || hasLeftPole(progress, leg);
    return (
        (hasBoarded && !mayHaveGotOff(progress, leg, seen.nowMs)) ||
        isRiding(progress.matches) ||
        isAtEnd(progress, leg, seen)
    );
}

/** A leg's progress after a fix. It carries the recent `matches` and a count of `fixesLeftBehind`, which are never stored. */
export function afterFix(progress, leg, seen) {
    const matches = withMatch(progress.matches ?? [], leg, { ...seen, from: progress.meters });
    const next = matches ? { ...progress, matches } : progress;
    if (matches && isSeenAboard(next, leg, seen)) {
        return whileAboard(next, leg, seen.nowMs);
    }
    if (progress.isAboard) {
        return next;
    }
    if (matches && isJustPastPole(next, leg, seen.fix)) {
        const delay = seenDelay(next, leg, seen.nowMs);
        return { ...next, ...delay, delayMs: Math.max(progress.delayMs, delay.delayMs) };
    }
    return beforeBoarding(next, leg, seen);
}
