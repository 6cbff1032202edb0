import { timetableDayAt } from '../../common/Days.js';
import { ensure, range } from '../../common/Lists.js';
import { ALIGHT } from '../../network/CallFlags.js';
import { departureCallsAt } from '../stops/Directions.js';
import { presentStop } from '../stops/PresentStop.js';
import { stopIdOf, stopReadingOf } from '../stops/StopLookup.js';

/** The calls at which a rider who boards at `boardCall` can get off, until the bus takes riders at this Stop again. */
function alightCallsAfter(network, boardCall, boardCalls) {
    const later = range(boardCall + 1, network.patternCallStarts[network.callPattern[boardCall] + 1]);
    const again = later.findIndex(call => boardCalls.has(call));
    return later.slice(0, again < 0 ? undefined : again).filter(call => network.callFlags[call] & ALIGHT);
}

/**
 * The Stops that a bus from `stop` reaches, the best served first. Each has the `minutes` of its usual ride, and the
 * Stop that it comes `after`, which tells namesakes apart.
 */
export function destinationsFrom(network, stop, nowMs) {
    const { patternTripStarts, callPattern } = network;
    const isInService = call => network.editionOfPattern(callPattern[call]).lastDay >= timetableDayAt(nowMs);
    const tripsAt = call => patternTripStarts[callPattern[call] + 1] - patternTripStarts[callPattern[call]];
    const boardCalls = new Set(
        departureCallsAt(network, stop)
            .filter(isInService)
            .sort((a, b) => tripsAt(b) - tripsAt(a))
    );
    const reached = new Map();
    for (const boardCall of boardCalls) {
        const run = { trip: patternTripStarts[callPattern[boardCall]] + Math.floor(tripsAt(boardCall) / 2), day: 0 };
        for (const call of alightCallsAfter(network, boardCall, boardCalls)) {
            const minutes = network.arrivalMinute(run, call) - network.departureMinute(run, boardCall);
            ensure(reached, network.stopOfCall(call), () => ({ call, minutes, trips: 0 })).trips += tripsAt(boardCall);
        }
    }
    reached.delete(stop);
    const stops = [...reached]
        .sort(([, a], [, b]) => b.trips - a.trips || a.minutes - b.minutes)
        .map(([each, { call, minutes }]) => ({
            id: stopIdOf(network, each),
            name: network.stopName(each),
            reading: stopReadingOf(network, each),
            minutes,
            after: network.stopName(network.stopOfCall(call - 1))
        }));
    return { from: presentStop(network, stop), stops };
}
