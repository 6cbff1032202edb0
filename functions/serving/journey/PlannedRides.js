import { range } from '../../common/Lists.js';
import { DAY_MINUTES, isoAt, isoOfMinute } from '../../common/Time.js';
import { toPath } from '../../containers/PackedPaths.js';
import { ALIGHT } from '../../network/CallFlags.js';
import { departureCallsAt } from '../stops/Directions.js';
import { presentLine } from '../stops/PresentLines.js';
import { stopIdOf, stopReadingOf } from '../stops/StopLookup.js';
import { liveDepartures } from '../timetable/ComingBuses.js';
import { presentSign } from '../timetable/PresentSign.js';
import { hopsOnShape, loadShapes } from '../timetable/TripPaths.js';
import { callsAfter } from '../stops/Courses.js';
import { alightCallAt } from './FindRuns.js';
import { calledOffPart } from './RideReports.js';
import { thinPath } from './ThinPath.js';

/** Enough for a change of plan. The whole list of a line's stops is premium. */
const CALLS_BEYOND = 3;

/** Most lines have another bus within the hour, which spares listing the whole day. */
const NEXT_BUS_WITHIN_MINUTES = [60, DAY_MINUTES];

function scheduledTimes(network, run, call, view) {
    const extraBus = run.extra && view.find(run);
    return extraBus
        ? {
              arriveAt: isoAt(extraBus.scheduledArrivals[call - extraBus.firstCall]),
              departAt: isoAt(extraBus.scheduledDepartures[call - extraBus.firstCall])
          }
        : {
              arriveAt: isoOfMinute(network.arrivalMinute(run, call)),
              departAt: isoOfMinute(network.departureMinute(run, call))
          };
}

function nextBus(network, ride, view) {
    const to = network.stopOfCall(ride.alightCall);
    const calls = departureCallsAt(network, network.stopOfCall(ride.boardCall)).filter(call =>
        alightCallAt(network, call, to)
    );
    for (const minutes of NEXT_BUS_WITHIN_MINUTES) {
        const next = liveDepartures(network, calls, { from: ride.minute + 1, to: ride.minute + minutes }, view)
            .map(departure => ({ ...departure, alightCall: alightCallAt(network, departure.boardCall, to) }))
            .find(later => view.serves(later) && !calledOffPart(later, view));
        if (next) {
            return {
                departAt: isoOfMinute(next.minute),
                arriveAt: scheduledTimes(network, next, next.alightCall, view).arriveAt
            };
        }
    }
    return null;
}

/** A ride as a PlannedRide, but for its fare. */
export async function presentPlannedRide(network, ride, view, withPaths) {
    const { boardCall, alightCall } = ride;
    const pattern = network.callPattern[boardCall];
    const hops = withPaths && hopsOnShape(network, pattern, await loadShapes(network, pattern));
    function presentCall(call) {
        const stop = network.stopOfCall(call);
        const hop = hops && call > boardCall && hops[call - network.patternCallStarts[pattern] - 1];
        return {
            stopId: stopIdOf(network, stop),
            name: network.stopName(stop),
            reading: stopReadingOf(network, stop),
            pole: network.poleLabelOfCall(call),
            ...network.polePosition(network.callPole[call]),
            ...scheduledTimes(network, ride, call, view),
            connections: network.callFlags[call] & ALIGHT ? network.callsAtStop(stop).length : 0,
            path: hop ? toPath(thinPath(hop)) : null
        };
    }
    return {
        ...presentSign(network, ride),
        line: presentLine(network, network.lineOfCall(boardCall)),
        calls: range(boardCall, alightCall + 1).map(presentCall),
        beyond: callsAfter(network, alightCall, CALLS_BEYOND).map(presentCall),
        next: nextBus(network, ride, view)
    };
}
