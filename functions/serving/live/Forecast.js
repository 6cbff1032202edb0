import { placeOfCall } from './MatchRuns.js';

/** A bus further off its timetable than this is a fault in the feed, such as the wrong day. */
const LARGEST_DELAY_MS = 12 * 60 * 60_000;

const believable = delayMs => (Math.abs(delayMs) <= LARGEST_DELAY_MS ? delayMs : undefined);

const delayOf = (event, scheduledMs) => believable(event?.time ? event.time * 1000 - scheduledMs : event?.delay * 1000);

/** A trip update's rows by the place of their call. Rows that name no call of the trip are dropped. */
export function placeRows(calls, update) {
    const rows = new Map();
    let last = -1;
    for (const row of update?.stopTimeUpdate ?? []) {
        const at = placeOfCall(calls, row.stopSequence, row.stopId, last);
        if (at >= 0) {
            rows.set(at, row);
            last = at;
        }
    }
    return rows;
}

/**
 * Each call's expected times in ms, NaN where there is no forecast. A delay holds until the next row that has one,
 * across SKIPPED rows, and ends at NO_DATA.
 */
export function forecast(calls, rows, tripDelayMs) {
    let delay = believable(tripDelayMs) ?? NaN;
    const times = { arrivals: [], departures: [], skipped: [] };
    calls.forEach((call, at) => {
        const { scheduleRelationship: relationship = 'SCHEDULED', arrival, departure } = rows.get(at) ?? {};
        const isTimed = relationship !== 'SKIPPED' && relationship !== 'NO_DATA';
        const arrivalDelay = isTimed ? delayOf(arrival, call.arrival) : undefined;
        const departureDelay = isTimed ? delayOf(departure, call.departure) : undefined;
        delay = relationship === 'NO_DATA' ? NaN : (departureDelay ?? arrivalDelay ?? delay);
        times.arrivals.push(call.arrival + (arrivalDelay ?? delay));
        times.departures.push(call.departure + delay);
        times.skipped.push(relationship === 'SKIPPED');
    });
    return times;
}
