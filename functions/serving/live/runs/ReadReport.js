import { LRUCache } from 'lru-cache';

import { LIVE } from '../../../common/Limits.js';
import { MINUTE_MS, msOfMinute } from '../../../common/Time.js';
import { hopPaths } from '../../timetable/TripPaths.js';
import { msOfField, TRIP } from '../feed/Schema.js';
import { isIdle, isUntracked } from '../feed/Untracked.js';
import { LATEST_MS } from './BelievedTimes.js';
import { readChanges } from './Changes.js';
import { estimateByUpdate, estimateByVehicle } from './Estimate.js';
import { spanOf } from '../feed/MatchRuns.js';
import { roadThrough } from './GpsFix.js';
import { labelledCalls, rowsByCall } from './RunCalls.js';

/** Nobody can know the delay of a bus with no vehicle this long before it sets out. */
const FORESEEABLE_MS = 180 * MINUTE_MS;

const PATTERNS_KEPT = 500;

const roadsByPattern = network =>
    new LRUCache({
        max: PATTERNS_KEPT,
        memoMethod: (pattern, _old, { context: shapes }) => hopPaths(network, pattern, shapes).map(roadThrough)
    });

function isWorthReading(network, { run, update, vehicle, detours }, nowMs) {
    const isOver = nowMs > msOfMinute(spanOf(network, run).to) + LATEST_MS;
    return !isOver && Boolean(vehicle || detours || !isIdle(network, update, run.trip));
}

function estimateFrom(calls, { update, vehicle, rows, roads, nowMs }) {
    // A timestamp in the future has the wrong zone or unit, so there is no telling how old the data is.
    const dated = entity => (entity?.updatedMs <= nowMs + LIVE.freshMs ? entity : undefined);
    const isVehicleGone = vehicle?.isDropped && update && !update.isDropped;
    const parts = { update: dated(update), vehicle: isVehicleGone ? undefined : dated(vehicle), rows, roads };
    const byUpdate = parts.update && !update.isCancellation ? estimateByUpdate(calls, parts) : null;
    const isVehicleSurer =
        parts.vehicle && (!byUpdate || (byUpdate.liveUntilMs < nowMs && vehicle.updatedMs > byUpdate.updatedMs));
    return (isVehicleSurer && estimateByVehicle(calls, parts)) || byUpdate;
}

/** Whether an untracked update shows that its bus is followed after all: it has a delay, or has lost the rows of the stops behind. */
function showsProgress(calls, rows, update, nowMs) {
    const isOff = (event, scheduledMs) =>
        Math.abs(msOfField(event?.time) - scheduledMs || event?.delay * 1000) >= MINUTE_MS;
    const hasDelay = ([at, row]) => isOff(row.departure, calls[at].departure) || isOff(row.arrival, calls[at].arrival);
    const hasLostRows = rows.size > 0 && !rows.has(0) && calls[0].departure <= nowMs;
    const isForeseeable = calls[0].departure - nowMs <= FORESEEABLE_MS;
    return hasLostRows || (isForeseeable && (isOff(update.fields) || [...rows].some(hasDelay)));
}

/** Returns `roads()` for a run. The shapes of another copy's feed do not fit its pattern. */
function roadsOf(network, run, { edition, shapes }) {
    const pattern = network.tripPattern[run.trip];
    return shapes && network.editionOfPattern(pattern) === edition
        ? () => network.derive(roadsByPattern).memo(pattern, { context: shapes })
        : () => hopPaths(network, pattern, null).map(roadThrough);
}

/**
 * What a report says of `run`, which is the report's own or a copy of that bus: its `calls`, its `changes` (see
 * Changes.js) and its `estimate` or null. Undefined if it says nothing. A run `wasFollowed` if an
 * untracked update has shown a delay before, so that being back on time is news too.
 */
export function readReport(network, run, report, { nowMs, wasFollowed }) {
    if (!run.extra && !wasFollowed && !isWorthReading(network, report, nowMs)) {
        return undefined;
    }
    const { source, update, vehicle } = report;
    const calls = report.calls ?? labelledCalls(network, run, source, report.run.trip);
    const byStopOnly = update?.relationship === TRIP.REPLACEMENT;
    const rows = report.rows ?? rowsByCall(calls, update?.fields.stopTimeUpdate ?? [], { byStopOnly });

    const isOnlyUntracked = !vehicle && update !== undefined && isUntracked(update);
    const isFollowed = !isOnlyUntracked || wasFollowed || showsProgress(calls, rows, update, nowMs);
    const estimate =
        isFollowed && estimateFrom(calls, { update, vehicle, rows, roads: roadsOf(network, run, source), nowMs });
    return {
        calls,
        changes: readChanges(network, calls, rows, report),
        estimate: estimate ? Object.assign(estimate, { isUntracked: isOnlyUntracked }) : null
    };
}
