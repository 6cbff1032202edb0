import { groupBy } from '../../common/Lists.js';
import { DAY_MINUTES, dayOfMinute } from '../../common/Time.js';
import { hasLiveBuses } from '../../network/Feeds.js';

/** Calls `visit(trip, day, minute)` for each run that leaves a call between two minutes, both included. */
export function eachDeparture(network, call, { from, to }, visit) {
    const { patternTripStarts, tripStart, tripProfile, tripService, departureOffsets, calendar } = network;
    const pattern = network.callPattern[call];
    const position = call - network.patternCallStarts[pattern];
    for (let trip = patternTripStarts[pattern]; trip < patternTripStarts[pattern + 1]; trip++) {
        const offset = tripStart[trip] + departureOffsets[tripProfile[trip] + position];
        for (let day = dayOfMinute(from - offset - 1) + 1; day * DAY_MINUTES + offset <= to; day++) {
            if (calendar.setsOutOn(tripService[trip], day)) {
                visit(trip, day, day * DAY_MINUTES + offset);
            }
        }
    }
}

/** `{trip, day, boardCall, minute}` for each bus that leaves any of the calls within a span, in time order. */
export function departuresWithin(network, calls, span) {
    const departures = [];
    for (const boardCall of calls) {
        eachDeparture(network, boardCall, span, (trip, day, minute) =>
            departures.push({ trip, day, boardCall, minute })
        );
    }
    return departures.sort((a, b) => a.minute - b.minute);
}

/**
 * Drops the copies of a bus that two feeds both publish: it leaves in the same minute, and reaches the same last Stop
 * in the same minute. The copy with live data stays. Two such buses in one feed are really two.
 */
export function withoutCopies(network, departures) {
    const feedOf = ({ boardCall }) => network.editionOfPattern(network.callPattern[boardCall]).feed;
    const ending = departure => {
        const last = network.patternCallStarts[network.callPattern[departure.boardCall] + 1] - 1;
        return `${network.stopOfCall(last)} ${network.arrivalMinute(departure, last)}`;
    };
    if (departures.every(departure => feedOf(departure) === feedOf(departures[0]))) {
        return departures;
    }
    const copies = new Set();
    for (const together of groupBy(departures, departure => departure.minute).values()) {
        for (const alike of together.length > 1 ? groupBy(together, ending).values() : []) {
            const kept = feedOf(alike.find(each => hasLiveBuses(feedOf(each))) ?? alike[0]);
            alike.filter(each => feedOf(each).id !== kept.id).forEach(copy => copies.add(copy));
        }
    }
    return departures.filter(departure => !copies.has(departure));
}
