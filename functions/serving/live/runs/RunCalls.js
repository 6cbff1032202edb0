import { msOfMinute } from '../../../common/Time.js';
import { matchingCall } from '../../../network/Copies.js';

/**
 * A run's calls as live data sees them. Lists about a run go by the index of the call here.
 *
 *     arrival, departure   by the timetable, in ms
 *     lat, lon             of its pole
 *     sequence, stopId     what a feed calls it, in `labelledCalls` only
 */
export function scheduledCalls(network, run) {
    const { patternCallStarts, callPole, poleLat, poleLon } = network;
    const pattern = network.tripPattern[run.trip];
    const calls = [];
    for (let call = patternCallStarts[pattern]; call < patternCallStarts[pattern + 1]; call++) {
        calls.push({
            arrival: msOfMinute(network.arrivalMinute(run, call)),
            departure: msOfMinute(network.departureMinute(run, call)),
            lat: poleLat[callPole[call]],
            lon: poleLon[callPole[call]],
            sequence: undefined,
            stopId: undefined
        });
    }
    return calls;
}

/** A run's calls under the names that `source` has for them. `namedTrip` is the run's own trip, or a copy of it. */
export function labelledCalls(network, run, { edition, ids }, namedTrip) {
    const [firstCall, firstNamed] = [run.trip, namedTrip].map(
        trip => network.patternCallStarts[network.tripPattern[trip]]
    );
    const sequences = ids.numberings[ids.tripNumbering[namedTrip - edition.tripStart]];
    const calls = scheduledCalls(network, run);
    calls.forEach((call, at) => {
        const named = namedTrip === run.trip ? firstCall + at : matchingCall(network, firstCall + at, namedTrip);
        call.sequence = sequences[named - firstNamed];
        call.stopId = ids.stopIds[named - edition.callStart];
    });
    return calls;
}

/** The index of the call with a stop_sequence, which is a label, or else of the next call at a stop. -1 if none. */
export function indexOfCall(calls, sequence, stopId, after = -1) {
    if (sequence === null) {
        return calls.findIndex((call, at) => at > after && call.stopId === stopId);
    }
    return calls[after + 1]?.sequence === sequence ? after + 1 : calls.findIndex(call => call.sequence === sequence);
}

/** A Map from the index of a call to its row of a trip update. Rows that name no call of the run are dropped. */
export function rowsByCall(calls, rows, { byStopOnly = false } = {}) {
    const found = new Map();
    let last = -1;
    for (const row of rows) {
        const sequence = byStopOnly ? null : row.stopSequence;
        // A row's stop_id is decoded only if it is read.
        const at = indexOfCall(calls, sequence, sequence === null ? row.stopId : undefined, last);
        if (at >= 0) {
            found.set(at, row);
            last = at;
        }
    }
    return found;
}
