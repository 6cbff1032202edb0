import { range } from '../../../common/Lists.js';
import { isoOfMinute, minuteAt, minuteNotBefore } from '../../../common/Time.js';
import { toPath } from '../../../containers/PackedPaths.js';
import { stopIdOf } from '../../stops/StopLookup.js';
import { presentBoarding, scheduledArrivalMinute } from '../../timetable/PresentBoarding.js';

function placeOfCall(network, call) {
    const stop = network.stopOfCall(call);
    const { lat, lon } = network.polePosition(network.callPole[call]);
    return {
        kind: 'stop',
        label: network.stopName(stop),
        lat,
        lon,
        stopId: stopIdOf(network, stop),
        pole: network.poleLabelOfCall(call)
    };
}

/** The BusLeg of a ride `{trip, day, extra, boardCall, alightCall}` with its fare, as the first bus of a route. */
export function presentBusLeg(network, ride, { fareYen, lowestFareYen }, view) {
    const { boardCall, alightCall } = ride;
    const firstCall = network.patternCallStarts[network.tripPattern[ride.trip]];
    const state = view.find(ride);
    const departureAt = call =>
        state ? minuteAt(state.departures[call - firstCall]) : network.departureMinute(ride, call);
    const arrival = state
        ? minuteNotBefore(state.arrivals[alightCall - firstCall])
        : network.arrivalMinute(ride, alightCall);
    const calls = range(boardCall, alightCall + 1);
    return {
        type: 'bus',
        from: placeOfCall(network, boardCall),
        to: placeOfCall(network, alightCall),
        departAt: isoOfMinute(departureAt(boardCall)),
        arriveAt: isoOfMinute(arrival),
        scheduledArriveAt: isoOfMinute(scheduledArrivalMinute(network, ride, view)),
        fareYen,
        lowestFareYen,
        calls: [boardCall - firstCall, alightCall - firstCall],
        path: toPath(calls.map(call => network.polePosition(network.callPole[call]))),
        passing: calls.slice(1, -1).map(call => ({
            stopId: stopIdOf(network, network.stopOfCall(call)),
            name: network.stopName(network.stopOfCall(call)),
            time: isoOfMinute(departureAt(call))
        })),
        stayAboard: false,
        waitMinutes: 0,
        overnightWait: false,
        transferMinutes: null,
        spareMinutes: null,
        tightTransfer: false,
        ifMissed: null,
        ...presentBoarding(network, ride, view)
    };
}
