import { metersApart } from '../../functions/common/Geo.js';
import { WALK, walkMinutes } from '../../functions/common/Limits.js';
import { range } from '../../functions/common/Lists.js';
import { countdownMinutes, MINUTE_MS, minuteAt } from '../../functions/common/Time.js';
import { isAtPole } from './Fixes.js';
import { currentLegIndex } from './Journey.js';
import { legsOf } from './Legs.js';
import { arrivalMinuteAt, expectedTimes, isRecent } from './Times.js';
import { isBusLost, transferTo, troubleOf } from './Trouble.js';

/** How long a journey stays after its end. Where that end was not seen, the bus may only be late. */
const LINGER_MS = { seen: 5 * MINUTE_MS, unseen: 45 * MINUTE_MS };

/** The minutes on foot from where the rider is to a leg's pole, or null if no position tells. */
function minutesToPole({ lastFix, itinerary }, legIndex, nowMs) {
    const legs = legsOf(itinerary);
    const [pole] = legs[legIndex].calls;
    const meters = lastFix && isRecent(lastFix.ms, nowMs) ? metersApart(lastFix, pole) : Infinity;
    if (meters > 2 * WALK.maxMeters) {
        return null;
    }
    // The planned walk knows the streets and the rider's pace, so what is left of it counts where that is longer.
    const share = Math.min(1, meters / metersApart(legs[legIndex - 1]?.calls.at(-1) ?? itinerary.from, pole));
    const planned = Math.ceil(legs[legIndex].rides[0].walkMinutes * share);
    return isAtPole(lastFix, pole) ? 0 : Math.max(walkMinutes(meters), planned);
}

function beforeBoarding(journey, legIndex, { departMs, nowMs }) {
    const legs = legsOf(journey.itinerary);
    const wasAtPole = journey.progress[legIndex].reachedPoleMs !== null;
    // A rider who moves off from the pole once the bus is due is most likely on it, and is not told to walk back.
    const mayBeAboard = wasAtPole && nowMs >= legs[legIndex].calls[0].departMs;
    const seenMinutes = mayBeAboard ? 0 : minutesToPole(journey, legIndex, nowMs);
    const minutes = seenMinutes ?? (wasAtPole ? 0 : legs[legIndex].rides[0].walkMinutes);
    const setOutMs =
        legIndex === 0
            ? departMs - minutes * MINUTE_MS
            : legs[legIndex - 1].calls.at(-1).arriveMs + journey.progress[legIndex - 1].delayMs;
    const minutesToLeave = legIndex === 0 ? Math.floor((setOutMs - nowMs) / MINUTE_MS) : 0;
    const isWalking = seenMinutes !== null || nowMs < setOutMs + minutes * MINUTE_MS;
    return {
        stage: minutes === 0 || !isWalking ? 'wait' : minutesToLeave > 0 ? 'leave' : 'walk',
        walkMinutes: minutes,
        leaveMinute: minuteAt(setOutMs),
        minutesToLeave,
        isTooFar: seenMinutes > countdownMinutes(departMs, nowMs)
    };
}

function onBoard({ calls, hasEndsOnly }, { passed, hasArrived }, times, nowMs) {
    const last = calls.length - 1;
    const estimated =
        { position: passed, live: times.passed }[times.basis] ?? times.departures.findLastIndex(ms => ms <= nowMs);
    const shown = Math.min(last - 1, Math.max(0, passed, estimated));
    const isOverdue = times.basis !== 'position' && !times.isLocated && nowMs >= times.arrivals[last];
    const stages = { arrive: hasArrived, due: isOverdue, alight: passed === last - 1 && !hasEndsOnly, ride: true };
    return {
        stage: Object.keys(stages).find(stage => stages[stage]),
        nextCall: shown + 1,
        stopsLeft: hasEndsOnly ? null : last - shown,
        isEstimate: hasEndsOnly || shown > passed || times.basis === 'timetable'
    };
}

function endMs({ itinerary, progress, reports }, nowMs) {
    const arrivals = legsOf(itinerary).map((leg, at) =>
        expectedTimes(leg, progress[at], reports, nowMs).arrivals.at(-1)
    );
    const { calls } = legsOf(itinerary).at(-1);
    const lingerMs = progress.at(-1).hasArrived
        ? LINGER_MS.seen
        : LINGER_MS.unseen + (calls.at(-1).arriveMs - calls[0].departMs) / 2;
    return Math.max(...arrivals) + itinerary.lastWalkMinutes * MINUTE_MS + lingerMs;
}

/**
 * What to tell the rider now. Nothing in it is finer than a minute, so it changes only when the screen should.
 * - `stage`: `leave`, `walk` or `wait` before boarding. Then `ride`, `alight` after the last stop but one, `due` when
 *   only the clock says that the ride is over, and `arrive`.
 * - `basis`: what the progress and the times come from. `minutes` are the expected times of the leg's calls.
 * - `passed` is the last call known to be behind. `nextCall` and `stopsLeft` may be ahead of it: then `isEstimate`.
 *   `stopsLeft` is null while the calls between the ride's ends are unknown.
 */
export function guidanceOf(journey, nowMs) {
    const legIndex = currentLegIndex(journey);
    const legs = legsOf(journey.itinerary);
    const [leg, progress] = [legs[legIndex], journey.progress[legIndex]];
    const times = expectedTimes(leg, progress, journey.reports, nowMs);
    const [departMs, arriveMs] = [times.departures[0], times.arrivals.at(-1)];
    const trouble = troubleOf(journey, nowMs);

    const isTransferLost = trouble?.kind === 'transfer' && trouble.legIndex === legIndex;
    const isOnStreet = isRecent(progress.seenMs, nowMs) || isBusLost(journey, legIndex) || isTransferLost;
    // A timetable gives whole minutes, so its bus may stand at the pole until the next one.
    const hasLeft =
        progress.passed >= 0 || (times.basis === 'live' ? times.passed >= 0 : nowMs >= departMs + MINUTE_MS);
    const isRiding = progress.isAboard || progress.hasArrived || (hasLeft && !isOnStreet);
    const minutes = [minuteAt(departMs), ...times.arrivals.slice(1).map(arrivalMinuteAt)];
    const scheduledMs = isRiding ? leg.calls.at(-1).arriveMs : leg.calls[0].departMs;
    return {
        ...(isRiding ? onBoard(leg, progress, times, nowMs) : beforeBoarding(journey, legIndex, { departMs, nowMs })),
        legIndex,
        isRiding,
        isAboard: progress.isAboard,
        isDelayKnown: progress.learntMs !== null,
        basis: times.basis,
        passed: progress.passed,
        minutes,
        minutesLeft: countdownMinutes(isRiding ? arriveMs : departMs, nowMs),
        delayMinutes: minutes.at(isRiding ? -1 : 0) - minuteAt(scheduledMs),
        hasRung: progress.hasRung,
        transfers: range(legIndex + 1, legs.length).map(at => transferTo(journey, at, nowMs)),
        trouble,
        isOver: nowMs >= endMs(journey, nowMs)
    };
}
