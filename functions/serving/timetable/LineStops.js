import { isSameDirection } from '../../common/DirectionIds.js';
import { groupBy, minBy, sumOf } from '../../common/Lists.js';
import { calendarDayAt, isoAt, MINUTE_MS, msOfMinute } from '../../common/Time.js';
import { toPath } from '../../containers/PackedPaths.js';
import { DEPARTURE } from '../../network/CallFlags.js';
import { tripIdOf } from '../../network/TripIds.js';
import { directionOf } from '../stops/Directions.js';
import { presentLine } from '../stops/PresentLines.js';
import { presentStop } from '../stops/PresentStop.js';
import { patternPath } from './TripPaths.js';

/** A line's patterns, grouped by the Stops that they call at: today's edition first, then the busiest. */
function coursesOf(network, line, today) {
    const { patternTripStarts } = network;
    const isCurrent = pattern =>
        network.editionOfPattern(pattern).firstDay <= today && network.editionOfPattern(pattern).lastDay >= today;
    const weight = pattern =>
        (patternTripStarts[pattern + 1] - patternTripStarts[pattern]) * (isCurrent(pattern) ? 1000 : 1);
    const patterns = network.patternsOf(line).sort((a, b) => weight(b) - weight(a));
    const courses = groupBy(patterns, pattern =>
        network
            .callsOf(pattern)
            .map(call => network.stopOfCall(call))
            .join()
    );
    return [...courses.values()].sort((a, b) => sumOf(b, weight) - sumOf(a, weight));
}

/** The line's buses that are between two neighbouring Stops of this course, whatever course they run themselves. */
function busesAlong(network, line, calls, view) {
    const runs = view
        .freshRuns()
        .filter(run => network.lineOfCall(run.firstCall) === line && run.hasSetOut && !run.isCancelled);
    return runs.flatMap(run => {
        const reached = run.firstCall + run.reached;
        const isSameHop = call =>
            [0, 1].every(step => network.stopOfCall(call + step) === network.stopOfCall(reached + step));
        const hops = run.departures[run.reached + 1] ? calls.slice(0, -1).filter(isSameHop) : [];
        const hop = minBy(hops, call => Math.abs(call - calls[0] - run.reached));
        if (hop === undefined) {
            return [];
        }
        const { lat, lon } = (run.isLocated && run.fix) || network.polePosition(network.callPole[reached]);
        const delayMs = run.departures[run.reached + 1] - msOfMinute(network.departureMinute(run, reached + 1));
        return {
            tripId: tripIdOf(network, run.trip),
            headsign: network.text(network.callHeadsign[reached]),
            reachedIndex: hop - calls[0],
            delayMinutes: Math.trunc(delayMs / MINUTE_MS) || 0,
            updatedAt: isoAt(run.updatedMs),
            lat,
            lon
        };
    });
}

/** One course of a line: that of `trip`, or the busiest that leaves `stop` in `direction`, or the busiest of all. */
export async function lineStops(network, { line, trip, stop, direction }, { liveFeeds, nowMs }) {
    const courses = coursesOf(network, line, calendarDayAt(nowMs));
    const leavesStop = call =>
        network.stopOfCall(call) === stop &&
        network.callFlags[call] & DEPARTURE &&
        (!direction || isSameDirection(directionOf(network, call), direction));
    const course =
        courses.find(patterns => patterns.includes(network.tripPattern[trip])) ??
        courses.find(([pattern]) => network.callsOf(pattern).some(leavesStop)) ??
        courses[0];
    const tripOf = patterns =>
        patterns.includes(network.tripPattern[trip]) ? trip : network.patternTripStarts[patterns[0]];
    const run = { trip: tripOf(course), day: 0 };
    const pattern = network.tripPattern[run.trip];
    const calls = network.callsOf(pattern);
    const [path, view] = await Promise.all([
        patternPath(network, pattern, 0, calls.length - 1),
        liveFeeds.viewOf(network, [line])
    ]);
    return {
        line: presentLine(network, line),
        tripId: tripIdOf(network, run.trip),
        courses: courses.map(patterns => {
            const stops = network.callsOf(patterns[0]).map(call => network.stopOfCall(call));
            const [origin, headsign] = [stops[0], stops.at(-1)].map(each => network.stopName(each));
            return { tripId: tripIdOf(network, tripOf(patterns)), origin, headsign, stopCount: stops.length };
        }),
        stops: calls.map(call => ({
            ...presentStop(network, network.stopOfCall(call)),
            ...network.polePosition(network.callPole[call]),
            pole: network.poleLabelOfCall(call),
            minutesFromStart: network.departureMinute(run, call) - network.departureMinute(run, calls[0])
        })),
        path: toPath(path),
        buses: busesAlong(network, line, calls, view)
    };
}
