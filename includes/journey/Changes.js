import { MINUTE_MS } from '../../functions/common/Time.js';
import { usualNoticeMs } from './Alarms.js';
import { withFoundRides } from './Itinerary.js';
import { currentLegIndex } from './Journey.js';
import { legsOf } from './Legs.js';
import { GOT_OFF } from './Progress.js';

// What the rider and the backend tell a journey. Each takes a journey first and gives a new one.

function withCurrentLeg(journey, change) {
    const current = currentLegIndex(journey);
    const changed = progress => ({ ...progress, ...change(progress, legsOf(journey.itinerary)[current]) });
    return { ...journey, progress: journey.progress.map((each, at) => (at === current ? changed(each) : each)) };
}

/** The rider is aboard a bus that left no sooner than `leftMs`. */
export const boarded = (journey, leftMs) =>
    withCurrentLeg(journey, ({ passed, delayMs, hasRung }, { calls }) => ({
        isAboard: true,
        passed: Math.max(0, passed),
        delayMs: Math.max(delayMs, leftMs - calls[0].departMs),
        learntMs: leftMs,
        seenMs: null,
        // An alarm that rang while the rider was still waiting for a late bus was not this ride's.
        ...(hasRung && { hasRung: false, alarmMs: null })
    }));

/**
 * The rider has just picked this bus, so it has not come to their stop, whatever its timetable says. Guessing at a delay
 * could make the alarm late, so it is taken to be only as late as leaves a minute for the position or live data to tell.
 */
export const notYetThere = (journey, nowMs) =>
    withCurrentLeg(journey, ({ delayMs }, leg) => {
        const neededMs = nowMs + MINUTE_MS + usualNoticeMs(leg) - leg.calls.at(-1).arriveMs;
        return { delayMs: Math.max(delayMs, Math.min(neededMs, nowMs - leg.calls[0].departMs)) };
    });

export const alreadyAboard = (journey, nowMs) =>
    withCurrentLeg(notYetThere(journey, nowMs), () => ({ isAboard: true, passed: 0 }));

/** With the times at which its rides were expected to leave. They hold until the first report, which may never come. */
export function withDepartures(journey, times) {
    const progress = legsOf(journey.itinerary).map(({ firstRide, calls }, at) => {
        const departMs = Date.parse(times[firstRide]);
        const delayMs = departMs - calls[0].departMs;
        return { ...journey.progress[at], delayMs, learntMs: delayMs === 0 ? null : departMs };
    });
    return { ...journey, progress };
}

export const missed = journey => withCurrentLeg(journey, () => ({ isLeftBehind: true }));

export const alighted = (journey, nowMs) =>
    withCurrentLeg(journey, (_, { calls }) => ({ ...GOT_OFF, delayMs: nowMs - calls.at(-1).arriveMs }));

/** The alarm rang early, and the rider asks for it once more. */
export const rearmed = journey => withCurrentLeg(journey, () => ({ hasRung: false, alarmMs: null }));

/** An older report replaces nothing, and a feed that could not be read takes back no cancellation. */
function keptReport(report, before) {
    if (report.bus.checkedAt < before?.bus.checkedAt) {
        return before;
    }
    return report.bus.checkedAt || !before?.calledOff ? report : before;
}

/** With the live reports of a RidesAnswer. */
export function withReports(journey, found) {
    const reports = journey.itinerary.rides.map(({ calls }, at) => {
        const before = journey.reports[at] ?? null;
        return found[at]?.ride.calls.length === calls.length ? keptReport(found[at].report, before) : before;
    });
    return { ...journey, reports, unlisted: found.map(each => each === null) };
}

/** Offline nothing live is shown. The delays and cancellations that were learnt stay. */
export const withoutForecasts = journey => ({
    ...journey,
    reports: journey.reports.map(report => report && { ...report, forecast: null })
});

/** With the calls, shapes and reports of a RidesAnswer. A revision may have added or dropped calls. */
export function withTimetable(journey, found) {
    const itinerary = withFoundRides(journey.itinerary, found);
    const progress = legsOf(itinerary).map(({ calls }, at) => {
        const before = legsOf(journey.itinerary)[at].calls;
        const known = journey.progress[at];
        if (calls.length === before.length && calls.at(-1).meters === before.at(-1).meters) {
            return known;
        }
        const stopsLeft = before.length - 1 - known.passed;
        const passed = Math.min(known.passed, Math.max(0, calls.length - 1 - stopsLeft));
        return { ...known, passed, meters: 0, matches: undefined };
    });
    return withReports({ ...journey, itinerary, progress }, found);
}
