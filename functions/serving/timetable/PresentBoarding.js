import { NOT_LIVE } from '../../common/Buses.js';
import { dayTypeOf, timetableDayOfMinute } from '../../common/Days.js';
import { range } from '../../common/Lists.js';
import { countdownMinutes, isoAt, isoOfMinute } from '../../common/Time.js';
import { tripIdOf } from '../../network/TripIds.js';
import { stopIdOf } from '../stops/StopLookup.js';
import { presentSign } from './PresentSign.js';

const TRACK_STOPS = 3;

function liveState(network, boarding, view) {
    const { trip, boardCall, alightCall = boardCall } = boarding;
    const run = view.find(boarding);
    if (!run) {
        return NOT_LIVE;
    }
    const at = boardCall - run.firstCall;
    const expectedMs = Math.floor(run.departures[at] / 1000) * 1000;
    const isFresh = run.isFresh(view.nowMs);
    if (run.hasPassed(at) && (isFresh || !(expectedMs > view.nowMs))) {
        return { ...NOT_LIVE, status: 'passed' };
    }
    if (isFresh && (run.isCancelled || run.skipped[at] || run.skipped[alightCall - run.firstCall])) {
        return { ...NOT_LIVE, status: run.isCancelled ? 'cancelled' : 'skipped' };
    }
    if (!isFresh || !expectedMs) {
        return { ...NOT_LIVE, staleTime: expectedMs ? isoAt(expectedMs) : null };
    }
    const nameAt = place => network.stopName(network.stopOfCall(run.firstCall + place));
    return {
        status: run.hasSetOut ? 'running' : 'waiting',
        realtimeTime: isoAt(expectedMs),
        staleTime: null,
        approach: {
            tripId: tripIdOf(network, trip),
            stopId: stopIdOf(network, network.stopOfCall(boardCall)),
            stopsAway: run.hasSetOut ? at - run.reached : null,
            minutesToArrival: countdownMinutes(expectedMs, view.nowMs),
            updatedAt: isoAt(run.updatedMs),
            previousStops: range(Math.max(0, at - TRACK_STOPS), at).map(nameAt),
            lastReachedStop: run.hasSetOut ? nameAt(run.reached) : null
        }
    };
}

/** A run at its `boardCall`, as departures, rides and bus legs all describe it. */
export function presentBoarding(network, boarding, view) {
    const run = {
        tripId: tripIdOf(network, boarding.trip),
        lineId: network.lineOfCall(boarding.boardCall).id,
        scheduledTime: isoOfMinute(network.departureMinute(boarding, boarding.boardCall))
    };
    return Object.assign(run, presentSign(network, boarding), liveState(network, boarding, view));
}

export function presentDeparture(network, departure, view) {
    return Object.assign(presentBoarding(network, departure, view), {
        stopId: stopIdOf(network, network.stopOfCall(departure.boardCall)),
        dayType: dayTypeOf(timetableDayOfMinute(departure.minute))
    });
}
