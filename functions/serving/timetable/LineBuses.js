import { minBy } from '../../common/Lists.js';
import { isoAt, MINUTE_MS, msOfMinute } from '../../common/Time.js';
import { tripIdOf } from '../../network/TripIds.js';

/** The live buses of some patterns that are between two neighbouring `calls`' Stops, whatever course they run. */
export function busesAlong(network, calls, patterns, view) {
    const runs = view
        .freshRuns()
        .filter(run => patterns.includes(network.tripPattern[run.trip]) && run.hasSetOut && !run.isCancelled);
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
