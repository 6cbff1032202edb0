import { minBy } from '../../common/Lists.js';
import { isoAt, MINUTE_MS } from '../../common/Time.js';
import { tripIdOfRun } from '../../network/TripIds.js';

/** The live buses of some patterns that are between two neighbouring `calls`' Stops, whatever course they run. */
export function busesAlong(network, calls, patterns, view) {
    const runs = patterns
        .flatMap(pattern => view.runsOf(pattern))
        .filter(run => run.isLive && run.hasSetOut && !run.isCancelled);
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
        const delayMs = run.departures[run.reached + 1] - run.scheduledDepartures[run.reached + 1];
        return {
            tripId: tripIdOfRun(network, run),
            headsign: network.text(network.callHeadsign[reached]),
            reachedIndex: hop - calls[0],
            delayMinutes: Math.trunc(delayMs / MINUTE_MS) || 0,
            updatedAt: isoAt(run.updatedMs),
            lat,
            lon
        };
    });
}
