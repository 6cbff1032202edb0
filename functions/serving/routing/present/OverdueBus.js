import { minBy, uniqueBy } from '../../../common/Lists.js';
import { stopIdOf } from '../../stops/StopLookup.js';
import { reportedDepartures } from '../../timetable/ComingBuses.js';
import { presentBoarding } from '../../timetable/PresentBoarding.js';
import { StopPair } from '../../timetable/StopPair.js';

/**
 * A search goes by the timetable once a bus's live data is stale, and so takes a late bus for gone. This is the next
 * such bus that would do for the first ride of any of the `routes` and may still come after `fromMs`, or null.
 */
export function presentOverdueBus({ network, view }, routes, fromMs) {
    const isOverdue = (run, at) =>
        !run.isLive && run.scheduledDepartures[at] < view.nowMs && run.lastDepartures[at] >= fromMs;
    const stopsOf = ({ boardCall, alightCall }) => [boardCall, alightCall].map(call => network.stopOfCall(call));
    const named = stop => ({ id: stopIdOf(network, stop), name: network.stopName(stop) });
    const firstRides = view.hasNews ? routes.flatMap(route => route.rides.slice(0, 1)) : [];
    const buses = uniqueBy(firstRides.map(stopsOf), String).flatMap(([from, to]) => {
        const pair = new StopPair(network, from, to);
        return reportedDepartures(network, pair.calls, view, isOverdue).map(departure => ({
            ...presentBoarding(network, pair.toRide(departure), view),
            from: named(from),
            to: named(to)
        }));
    });
    const coming = buses.filter(bus => bus.status === 'scheduled');
    return minBy(coming, bus => Date.parse(bus.staleTime)) ?? null;
}
