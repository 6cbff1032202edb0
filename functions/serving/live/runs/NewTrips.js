import { minBy } from '../../../common/Lists.js';
import { DAY_MS, MINUTE_MS, minuteAt, msOfMinute } from '../../../common/Time.js';
import { ALIGHT, BOARD, DEPARTURE } from '../../../network/CallFlags.js';
import { msOfField } from '../feed/Schema.js';
import { indexesOf } from '../feed/MatchRuns.js';
import { labelledCalls } from './RunCalls.js';

const wholeMinute = ms => msOfMinute(minuteAt(ms));

/** When a row's bus is timetabled there, as far as the row shows. */
export function plannedMs({ arrival, departure }) {
    const event = departure ?? arrival;
    return event
        ? wholeMinute(msOfField(event.scheduledTime) || msOfField(event.time) - (event.delay ?? 0) * 1000)
        : NaN;
}

/** The calls of one pattern, from `firstCall` on, that make as many of `rows` as can be made in order. */
function callsMaking(network, { edition, ids }, firstCall, rows) {
    const calls = [];
    const endCall = network.patternCallStarts[network.callPattern[firstCall] + 1];
    for (let call = firstCall; call < endCall && calls.length < rows.length; call++) {
        if (ids.stopIds[call - edition.callStart] === rows[calls.length].stopId) {
            calls.push(call);
        }
    }
    return calls;
}

/** The pattern's calls that take a bus farthest along `rows`. Its own route's come first. */
function longestStretch(network, source, rows, routeId) {
    const { edition, ids } = source;
    const isOwnRoute = call => ids.routeIds[network.callPattern[call] - edition.patternStart] === routeId;
    const stretches = indexesOf(ids.stopIds, rows[0].stopId)
        .map(index => edition.callStart + index)
        .filter(call => network.callFlags[call] & DEPARTURE)
        .map(call => callsMaking(network, source, call, rows));
    const own = stretches.filter(([call]) => isOwnRoute(call));
    return minBy(own.length > 0 ? own : stretches, calls => -calls.length) ?? [];
}

function stretchOf(network, source, made, rows) {
    const trip = network.patternTripStarts[network.callPattern[made[0]]];
    const served = made.map(call => call - network.patternCallStarts[network.callPattern[call]]);
    const byCall = new Map(served.map((at, index) => [at, rows[index]]));
    const borrowed = labelledCalls(network, { trip, day: 0 }, source, trip);
    // Rows that begin past stop_sequence 1 have lost the stops behind the bus, so it is somewhere along those.
    const leadMs = at =>
        rows[0].stopSequence > 1 ? Math.max(0, borrowed[served[0]].departure - borrowed[at].departure) : 0;
    let ms = plannedMs(rows[0]);
    const calls = borrowed.map((call, at) => {
        ms = byCall.has(at) ? plannedMs(byCall.get(at)) : ms;
        return {
            ...call,
            sequence: byCall.get(at)?.stopSequence,
            arrival: ms - leadMs(at),
            departure: ms - leadMs(at)
        };
    });
    // Riders board at a stretch's last stop only as the first of the next stretch.
    const isLast = at => served.length > 1 && at === served.at(-1);
    const unserved = calls.map((_, at) => (byCall.has(at) ? (isLast(at) ? BOARD : 0) : BOARD | ALIGHT));
    return { trip, calls, rows: byCall, unserved };
}

/** A bus with its own list of stops. If no one pattern makes them all, each stretch borrows its own. */
export function newTrip(network, source, update) {
    const callAt = row => source.edition.callStart + indexesOf(source.ids.stopIds, row.stopId)[0];
    const rows = update.fields.stopTimeUpdate.filter(row => callAt(row) >= 0 && plannedMs(row));
    const isPossible = (row, at) =>
        Math.abs(plannedMs(row) - update.checkedMs) <= DAY_MS &&
        (at === 0 || plannedMs(row) >= plannedMs(rows[at - 1]) - MINUTE_MS);
    if (rows.length < 2 || !rows.every(isPossible)) {
        return [];
    }
    const lastStop = network.stopOfCall(callAt(rows.at(-1)));
    const stretches = [];
    for (let from = 0; from + 1 < rows.length;) {
        const made = longestStretch(network, source, rows.slice(from), update.trip.routeId);
        if (made.length > 0) {
            const patternEnd = network.stopOfCall(network.patternCallStarts[network.callPattern[made[0]] + 1] - 1);
            const headsign = patternEnd === lastStop ? undefined : network.stopName(lastStop);
            stretches.push({ ...stretchOf(network, source, made, rows.slice(from)), headsign });
        }
        from += Math.max(1, made.length - 1);
    }
    return stretches;
}
