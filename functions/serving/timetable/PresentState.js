import { NOT_LIVE } from '../../common/Buses.js';
import { range } from '../../common/Lists.js';
import { countdownMinutes, isoAt } from '../../common/Time.js';
import { ALIGHT, BOARD } from '../../network/CallFlags.js';
import { tripIdOfRun } from '../../network/TripIds.js';
import { stopIdOf } from '../stops/StopLookup.js';

const TRACK_STOPS = 3;

function presentApproach(network, run, at, nowMs) {
    const stopAt = index => network.stopOfCall(run.firstCall + index);
    const nameAt = index => network.stopName(stopAt(index));
    return {
        tripId: tripIdOfRun(network, run),
        stopId: stopIdOf(network, stopAt(at)),
        stopsAway: run.hasSetOut ? at - run.reached : null,
        // Answers give whole seconds, and the minutes have to agree with those.
        minutesToArrival: countdownMinutes(Math.floor(run.departures[at] / 1000) * 1000, nowMs),
        updatedAt: isoAt(run.updatedMs),
        previousStops: range(Math.max(0, at - TRACK_STOPS), at).map(nameAt),
        lastReachedStop: run.hasSetOut ? nameAt(run.reached) : null
    };
}

/** A new sign or pole, if it is not the timetable's. */
function presentChanges(network, { changes, firstCall }, at) {
    const [headsign, pole] = [changes.headsigns[at], changes.poles[at]];
    const isNewPole = pole !== undefined && pole !== network.callPole[firstCall + at];
    return {
        newHeadsign: headsign?.includes(network.text(network.callHeadsign[firstCall + at])) ? undefined : headsign,
        newPole: isNewPole
            ? (network.text(network.poleLabel[pole]) ?? network.stopName(network.poleStop[pole]))
            : undefined,
        isAccessible: changes.isAccessible
    };
}

/** The `liveState` of schemas/Buses.js, for a rider who boards a RunState at `boardCall` and may alight at `alightCall`. */
export function presentState(network, run, { boardCall, alightCall }, nowMs) {
    const [at, end] = [boardCall - run.firstCall, alightCall - run.firstCall];
    const { barred, closed, crowding } = run.changes;
    const staleTime = run.lastDepartures[at] ? isoAt(run.lastDepartures[at]) : null;
    if (run.isCancelled || barred[at] & BOARD || barred[end] & ALIGHT) {
        return {
            ...NOT_LIVE,
            status: run.isCancelled ? 'cancelled' : 'skipped',
            staleTime,
            calledOffAt: isoAt(run.calledOffMs),
            isRemoved: run.isRemoved || undefined,
            isStopClosed: closed[at] || undefined
        };
    }
    if (run.hasPassed(at)) {
        return { ...NOT_LIVE, status: 'passed' };
    }
    if (!run.hasForecast[at]) {
        return { ...NOT_LIVE, staleTime, ...presentChanges(network, run, at) };
    }
    return {
        status: run.hasSetOut ? 'running' : 'waiting',
        realtimeTime: isoAt(run.departures[at]),
        realtimeArrival: run.hasForecast[end] ? isoAt(run.arrivals[end]) : undefined,
        staleTime: null,
        approach: presentApproach(network, run, at, nowMs),
        crowding: crowding[at],
        ...presentChanges(network, run, at)
    };
}
