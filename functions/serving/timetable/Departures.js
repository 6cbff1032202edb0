import { DAY_MINUTES, dayOfMinute } from '../../common/Time.js';
import { oncePerBus } from '../../network/Copies.js';

/** Calls `visit(trip, day, minute)` for each run that leaves a call between two minutes, both included, copy or not. */
export function eachDeparture(network, call, { from, to }, visit) {
    const { patternTripStarts, tripStart, tripProfile, tripService, departureOffsets, calendar } = network;
    const pattern = network.callPattern[call];
    const position = call - network.patternCallStarts[pattern];
    for (let trip = patternTripStarts[pattern]; trip < patternTripStarts[pattern + 1]; trip++) {
        const offset = tripStart[trip] + departureOffsets[tripProfile[trip] + position];
        for (let day = dayOfMinute(from - offset - 1) + 1; day * DAY_MINUTES + offset <= to; day++) {
            if (calendar.isListedOn(tripService[trip], day)) {
                visit(trip, day, day * DAY_MINUTES + offset);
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
