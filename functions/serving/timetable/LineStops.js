import { groupBy, minBy, sortBy, sumOf } from '../../common/Lists.js';
import { calendarDayAt, isoAt, isoOfMinute } from '../../common/Time.js';
import { toPath } from '../../containers/PackedPaths.js';
import { ALIGHT, BOARD } from '../../network/CallFlags.js';
import { tripIdOf } from '../../network/TripIds.js';
import { runCountOf } from '../stops/Busiest.js';
import { presentLine } from '../stops/PresentLines.js';
import { presentStop } from '../stops/PresentStop.js';
import { liveDepartures } from './ComingBuses.js';
import { busesAlong } from './LineBuses.js';
import { patternPath } from './TripPaths.js';

const CURRENT_EDITION_WEIGHT = 1000;

const stopsOf = (network, pattern) => network.callsOf(pattern).map(call => network.stopOfCall(call));

/** The lines' patterns, grouped by course: today's edition first, then the busiest. */
function coursesOf(network, lines, today) {
    function weightOf(pattern) {
        const { firstDay, lastDay } = network.editionOfPattern(pattern);
        return runCountOf(network, pattern) * (firstDay <= today && lastDay >= today ? CURRENT_EDITION_WEIGHT : 1);
    }
    const patterns = sortBy(
        lines.flatMap(line => network.patternsOf(line)),
        pattern => -weightOf(pattern)
    );
    const courses = groupBy(patterns, pattern => stopsOf(network, pattern).join());
    return sortBy([...courses.values()], course => -sumOf(course, weightOf));
}

/**
 * The bus to show, as `{trip, day, boardCall}`: the one that leaves at `minute`, or else `trip`, or else one on the
 * busiest course that has one of the rider's `calls`. Only the first has a `day`.
 */
function chooseBus(network, patterns, { calls, trip, minute }, view) {
    const timed = minute === undefined ? [] : liveDepartures(network, calls, { from: minute, to: minute }, view);
    if (timed.length > 0) {
        return timed.find(departure => departure.trip === trip) ?? minBy(timed, each => calls.indexOf(each.boardCall));
    }
    const callOn = pattern => calls.findLast(call => network.callPattern[call] === pattern);
    const busiest = patterns.find(pattern => callOn(pattern) !== undefined) ?? patterns[0];
    const chosen = patterns.includes(network.tripPattern[trip]) ? trip : network.patternTripStarts[busiest];
    return { trip: chosen, boardCall: callOn(network.tripPattern[chosen]) };
}

/** What a RunState says of one of its calls. An extra bus has its own times, and none at a call that it does not make. */
function presentLiveCall(state, at, isArrival) {
    const [scheduled, expected] = isArrival
        ? [state.scheduledArrivals, state.arrivals]
        : [state.scheduledDepartures, state.departures];
    const isSkipped = state.skipped[at] || state.unserved[at] === (BOARD | ALIGHT);
    // Beside forecasts, the timetable of a stop that is behind the bus would read as when it really left.
    if (isSkipped || (state.isLive && state.hasPassed(at) && !state.hasForecast[at])) {
        return { time: null, isSkipped };
    }
    return { time: isoAt(scheduled[at]), realtimeTime: state.hasForecast[at] ? isoAt(expected[at]) : undefined };
}

function presentStops(network, { trip, day, state }, calls, hereIndex) {
    const run = { trip, day: day ?? 0 };
    return calls.map((call, at) => {
        // Up to the rider's Stop it matters when the bus leaves, and after it when the bus arrives.
        const isArrival = at > (hereIndex ?? 0);
        const minute = isArrival ? network.arrivalMinute(run, call) : network.departureMinute(run, call);
        const stop = presentStop(network, network.stopOfCall(call));
        return Object.assign(stop, network.polePosition(network.callPole[call]), {
            pole: network.poleLabelOfCall(call),
            minutesFromStart: minute - network.departureMinute(run, calls[0]),
            time: day === undefined ? null : isoOfMinute(minute),
            ...(state && presentLiveCall(state, at, isArrival))
        });
    });
}

/**
 * One course of some `lines` that riders know as one, and a list of their others. A rider at a `stop` would leave it by
 * one of `calls`, and may name a `trip` or the `minute` at which their bus leaves.
 */
export async function lineStops(network, { lines, stop, ...wanted }, { liveFeeds, nowMs }) {
    const courses = coursesOf(network, lines, calendarDayAt(nowMs));
    const view = await liveFeeds.viewOf(network, lines);
    const bus = chooseBus(network, courses.flat(), wanted, view);
    const state = bus.day === undefined ? undefined : view.find(bus);
    const pattern = network.tripPattern[bus.trip];
    const calls = network.callsOf(pattern);
    const here = bus.boardCall ?? calls.find(call => network.stopOfCall(call) === stop);
    const hereIndex = here === undefined ? null : here - calls[0];
    const path = await patternPath(network, pattern, 0, calls.length - 1);
    return {
        line: presentLine(network, network.lineOfCall(calls[0])),
        tripId: tripIdOf(network, bus.trip),
        courses: courses.map(patterns => {
            const stops = stopsOf(network, patterns[0]);
            const [origin, headsign] = [stops[0], stops.at(-1)].map(each => network.stopName(each));
            const trip = patterns.includes(pattern) ? bus.trip : network.patternTripStarts[patterns[0]];
            return { tripId: tripIdOf(network, trip), origin, headsign, stopCount: stops.length };
        }),
        stops: presentStops(network, { ...bus, state }, calls, hereIndex),
        updatedAt: state?.isLive ? isoAt(state.updatedMs) : undefined,
        hereIndex,
        path: toPath(path),
        buses: busesAlong(network, calls, courses.flat(), view)
    };
}
