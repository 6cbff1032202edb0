import { MINUTE_MS } from '../../functions/common/Time.js';
import { farthestAgreed } from './Matching.js';

/** Where the last hop is short, the stop before comes too late to reach the door. */
const LEAST_NOTICE = { ms: MINUTE_MS, meters: 200 };

const NOTICE_MINUTES = { endsOnly: 3, coach: 5, longCoach: 10 };
const LONG_COACH_MS = 90 * MINUTE_MS;

/** The share of its running time that a late bus can make up while the phone is in a pocket. */
const CATCH_UP = 0.2;

/** While fixes show that the bus has not come that far, the alarm is kept this long ahead of the last one. */
const HOLD_MS = 15_000;

/** Times are rounded down, and more so when far off, so that the notification is not moved at every fix. */
const stepMs = aheadMs => (aheadMs > 5 * MINUTE_MS ? 30_000 : 5000);

/** A notification this close to its time may have rung already, so moving it could ring twice. */
const TOO_LATE_TO_MOVE_MS = 1000;

/** How many minutes before the stop a leg's alarm rings, or null where it rings at the stop before. */
export function noticeMinutes({ calls, isCoach, hasEndsOnly }) {
    if (!isCoach) {
        return hasEndsOnly ? NOTICE_MINUTES.endsOnly : null;
    }
    return calls.at(-1).arriveMs - calls[0].departMs >= LONG_COACH_MS ? NOTICE_MINUTES.longCoach : NOTICE_MINUTES.coach;
}

/** About how long before the stop a leg's alarm rings. */
export function usualNoticeMs(leg) {
    const minutes = noticeMinutes(leg);
    const lastHopMs = Math.max(LEAST_NOTICE.ms, leg.calls.at(-1).arriveMs - leg.calls.at(-2).departMs);
    return minutes ? minutes * MINUTE_MS : Math.min(NOTICE_MINUTES.coach * MINUTE_MS, lastHopMs);
}

/** Whether the alarm goes by stops, and the stop before the rider's is known to be behind. */
export const isStopNext = (leg, { passed }) => !noticeMinutes(leg) && passed >= leg.calls.length - 2;

/** The metres along the road from which the alarm is due, whatever the time. */
function dueMeters({ calls }) {
    const noSoonerThan = calls.length > 2 ? calls.at(-3).meters + LEAST_NOTICE.meters / 4 : 0;
    return Math.max(noSoonerThan, calls.at(-1).meters - LEAST_NOTICE.meters);
}

function isDue(leg, progress) {
    const { meters, isAboard, hasArrived } = progress;
    return hasArrived || (isAboard && meters >= dueMeters(leg)) || isStopNext(leg, progress);
}

function bestKnownMs(leg, { delayMs, learntMs }, { arrivals, departures }) {
    const minutes = noticeMinutes(leg);
    const expectedMs = minutes
        ? arrivals.at(-1) - minutes * MINUTE_MS
        : Math.min(departures.at(-2), arrivals.at(-1) - LEAST_NOTICE.ms);
    const runningMs = learntMs === null ? 0 : expectedMs - Math.max(learntMs, departures[0]);
    return Math.max(departures[0], expectedMs - Math.max(0, Math.min(delayMs, runningMs * CATCH_UP)));
}

/** A rider seen at the pole needs no alarm yet. Nor does one short of the last stop but one, if it rings there. */
function isHeld(leg, { isAboard, matches }) {
    const untilMeters = leg.calls.at(-2).meters + LEAST_NOTICE.meters / 2;
    return !isAboard || (!noticeMinutes(leg) && matches && farthestAgreed(matches).most < untilMeters);
}

/** When a leg's alarm should ring by what is known now: no sooner than `notBeforeMs`, unless the bus is already there. */
export function alarmTime(leg, progress, times, { nowMs, notBeforeMs }) {
    if (isDue(leg, progress)) {
        return nowMs;
    }
    const heldMs = progress.seenMs !== null && isHeld(leg, progress) ? progress.seenMs + HOLD_MS : 0;
    const ms = Math.max(bestKnownMs(leg, progress, times), heldMs, notBeforeMs);
    return Math.max(nowMs, ms - (ms % stepMs(ms - nowMs)));
}

/**
 * A leg's progress with its alarm at `alarmMs`, or with none for null. An alarm that has rung stays as it is, and one
 * that was off when its leg ended counts as rung.
 */
export function withAlarm(progress, alarmMs, nowMs) {
    const hasCome = ms => ms !== null && ms <= nowMs + TOO_LATE_TO_MOVE_MS;
    return progress.hasRung || hasCome(progress.alarmMs)
        ? { ...progress, hasRung: true }
        : { ...progress, alarmMs, hasRung: hasCome(alarmMs) || progress.hasArrived };
}
