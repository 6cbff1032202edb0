import { DAY_MINUTES, dayOfMinute } from '../../common/Time.js';
import { lowerBound } from '../../containers/Columns.js';
import { oncePerBus } from '../../network/Copies.js';

/** Calls `visit(trip, day, minute)` for each run that leaves a call between two minutes, both included, copy or not. */
export function eachDeparture(network, call, { from, to }, visit) {
    const { patternTripStarts, tripStart, tripProfile, tripService, departureOffsets, calendar } = network;
    const pattern = network.callPattern[call];
    const position = call - network.patternCallStarts[pattern];
    const [firstTrip, endTrip] = [patternTripStarts[pattern], patternTripStarts[pattern + 1]];
    const minuteOf = (trip, day) =>
        day * DAY_MINUTES + tripStart[trip] + departureOffsets[tripProfile[trip] + position];
    const firstDay = dayOfMinute(from - minuteOf(endTrip - 1, 0) - 1) + 1;
    for (let day = firstDay; minuteOf(firstTrip, day) <= to; day++) {
        // No trip overtakes another, so those of the span begin a little before the first that sets out in it.
        let trip = lowerBound(tripStart, from - day * DAY_MINUTES, firstTrip, endTrip);
        while (trip > firstTrip && minuteOf(trip - 1, day) >= from) {
            trip--;
        }
        for (; trip < endTrip && minuteOf(trip, day) <= to; trip++) {
            if (calendar.isListedOn(tripService[trip], day)) {
                visit(trip, day, minuteOf(trip, day));
            }
        }
    }
}

/** `{trip, day, boardCall, minute}` for each bus that leaves any of the calls within a span, once and in time order. */
export function departuresWithin(network, calls, span) {
    const departures = [];
    for (const boardCall of calls) {
        eachDeparture(network, boardCall, span, (trip, day, minute) =>
            departures.push({ trip, day, boardCall, minute })
        );
    }
    return oncePerBus(network, departures).sort((a, b) => a.minute - b.minute);
}

/** Whether over `count` buses leave the calls within a span, not counting copies. It lists none of them. */
export function hasMoreBusesThan(network, calls, span, count) {
    let found = 0;
    const note = (trip, day) => (found += Number(network.calendar.setsOutOn(network.tripService[trip], day)));
    return calls.some(call => {
        eachDeparture(network, call, span, note);
        return found > count;
    });
}
