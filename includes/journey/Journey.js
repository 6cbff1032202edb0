import { z } from 'zod';

import { RideReport } from '../../functions/common/schemas/Journeys.js';
import { MINUTE_MS } from '../../functions/common/Time.js';
import { UNCOMPILED } from '../Parsing.js';
import { alarmTime, withAlarm } from './Alarms.js';
import { afterFix } from './Fixes.js';
import { Itinerary } from './Itinerary.js';
import { legsOf } from './Legs.js';
import { isUsable } from './Matching.js';
import { afterForecast, GOT_OFF, Progress } from './Progress.js';
import { expectedTimes, followedForecast, isRecent } from './Times.js';
import { isBusLost } from './Trouble.js';

/**
 * An itinerary that is being followed. It has a `progress` for each leg, and for each ride its last live report and
 * whether it has gone from the timetable. In memory it also has the `lastFix`, with its time `ms`.
 */
export const Journey = z.object({
    itinerary: Itinerary,
    progress: z.array(Progress),
    // A report is only a copy, so one that a later release cannot read does not cost the journey.
    reports: z.array(RideReport.nullable().catch(null)),
    unlisted: z.array(z.boolean()),
    wantsAlarm: z.boolean(),
    keepsAwake: z.boolean()
});

export const journeyOf = itinerary => ({
    itinerary,
    progress: legsOf(itinerary).map(() => Progress.parse({}, UNCOMPILED)),
    reports: [],
    unlisted: [],
    wantsAlarm: true,
    keepsAwake: false
});

/** The first leg that is not over, or else the last. */
export function currentLegIndex({ progress }) {
    const index = progress.findIndex(({ hasArrived }) => !hasArrived);
    return index < 0 ? progress.length - 1 : index;
}

/** The rider may have changed buses with the phone in a pocket, so a fix is also tried on the legs to come. */
function observeFix(journey, seen) {
    const { nowMs } = seen;
    const legs = legsOf(journey.itinerary);
    const current = currentLegIndex(journey);
    const progress = [...journey.progress];
    let isOnEarlierRoad = false;
    for (let at = current; at < legs.length && !progress[at].hasArrived; at++) {
        const forecast = followedForecast(legs[at], progress[at], journey.reports, nowMs);
        const after = afterFix(progress[at], legs[at], { ...seen, forecast });
        // A late bus may be passing the next one's pole, so on its road only riding the next one shows the change.
        if (after.seenMs === nowMs && (after.isAboard || !isOnEarlierRoad)) {
            progress[at] = after;
            return progress.map((each, index) => (index >= current && index < at ? { ...each, ...GOT_OFF } : each));
        }
        progress[at] = at === current ? after : { ...progress[at], matches: after.matches };
        isOnEarlierRoad ||= after.matches?.at(-1).ms === nowMs;
        if (nowMs < legs[at].calls.at(-1).arriveMs) {
            break;
        }
    }
    return progress;
}

function observeLive(journey, nowMs) {
    const current = currentLegIndex(journey);
    return legsOf(journey.itinerary).map((leg, at) => {
        const progress = journey.progress[at];
        const forecast = followedForecast(leg, progress, journey.reports, nowMs);
        const isSeen = isRecent(progress.seenMs, nowMs);
        const lastForecast = journey.reports[leg.firstRide]?.bus.staleTime;
        if (lastForecast && progress.learntMs === null) {
            return { ...progress, delayMs: Date.parse(lastForecast) - leg.calls[0].departMs, learntMs: nowMs };
        }
        if (!forecast || progress.hasArrived || (isSeen && progress.isAboard)) {
            return progress;
        }
        // Where a bus is says nothing of a rider who is still on the bus before, or who is seen at the pole.
        return afterForecast(progress, leg, {
            ...forecast,
            isLocated: forecast.isLocated && at === current && !isSeen
        });
    });
}

function planAlarms(journey, nowMs) {
    let notBeforeMs = 0;
    return legsOf(journey.itinerary).map((leg, at) => {
        const progress = journey.progress[at];
        const times = expectedTimes(leg, progress, journey.reports, nowMs);
        const isWanted = journey.wantsAlarm && notBeforeMs !== null && !isBusLost(journey, at);
        const alarmMs = isWanted ? alarmTime(leg, progress, times, { nowMs, notBeforeMs }) : null;
        // No alarm for a bus comes before that of the bus which takes the rider to it.
        notBeforeMs = progress.hasArrived ? 0 : alarmMs && alarmMs + MINUTE_MS;
        return withAlarm(progress, alarmMs, nowMs);
    });
}

/** The journey at `nowMs`, after its live reports and a new `fix`, if there is one. */
export function advance(journey, { nowMs, fix }) {
    const located = isUsable(fix)
        ? { ...journey, lastFix: { ...fix, ms: nowMs }, progress: observeFix(journey, { fix, nowMs }) }
        : journey;
    const informed = { ...located, progress: observeLive(located, nowMs) };
    return { ...informed, progress: planAlarms(informed, nowMs) };
}
