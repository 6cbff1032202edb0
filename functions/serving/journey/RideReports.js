import { isoAt } from '../../common/Time.js';
import { presentBoarding } from '../timetable/PresentBoarding.js';

/** Which part of a ride will not happen: the whole `run`, its `boarding` or its `alighting`. Null for none. */
export function calledOffPart(ride, view) {
    const run = view.find(ride);
    if (run?.isCancelled) {
        return 'run';
    }
    const isSkipped = call => run?.skipped[call - run.firstCall];
    return (isSkipped(ride.alightCall) && 'alighting') || (isSkipped(ride.boardCall) && 'boarding') || null;
}

function presentForecast({ boardCall, alightCall }, run) {
    const first = boardCall - run.firstCall;
    const ofRide = times => Array.from(times.slice(first, alightCall - run.firstCall + 1), ms => isoAt(ms));
    const reached = run.reached - first;
    return {
        updatedAt: isoAt(run.updatedMs),
        arrivals: ofRide(run.arrivals),
        departures: ofRide(run.departures),
        reached,
        passed: run.hasPassed(run.reached) ? reached : reached - 1,
        isLocated: run.isLocated
    };
}

export function presentRideReport(network, ride, view) {
    const run = view.find(ride);
    return {
        bus: presentBoarding(network, ride, view),
        calledOff: calledOffPart(ride, view),
        forecast: run?.isLive && !run.isCancelled ? presentForecast(ride, run) : null
    };
}
