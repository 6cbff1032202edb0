import { ROW } from '../feed/Schema.js';

// A *forecast* is `{arrivals, departures}`: each call's expected times in ms, NaN where there are none.

const hasLayover = call => call.departure > call.arrival;

/** A bus makes up its delay during a timetabled layover, and does not leave one early. */
const departureAfter = (call, arrivalMs) =>
    hasLayover(call) ? Math.max(call.departure, arrivalMs) : arrivalMs + call.departure - call.arrival;

/** The arrival for a row that gives only the departure. After a layover that says little, so the delay before counts. */
function arrivalBefore(call, departureMs, delayBeforeMs) {
    const arrivalMs = departureMs + call.arrival - call.departure;
    const delayedMs = call.arrival + delayBeforeMs;
    return hasLayover(call) && delayedMs > arrivalMs ? Math.min(departureMs, delayedMs) : arrivalMs;
}

/** Spreads the time that a bus makes up between two rows over the calls between, if they would otherwise run late past the second. */
function spreadRecovery(calls, { arrivals, departures }, from, to) {
    if (to - from < 2 || !(departures[to - 1] >= arrivals[to])) {
        return;
    }
    const pace = (arrivals[to] - departures[from]) / (calls[to].arrival - calls[from].departure || 1);
    for (let at = from + 1; at < to; at++) {
        arrivals[at] = departures[from] + (calls[at].arrival - calls[from].departure) * pace;
        departures[at] = departures[from] + (calls[at].departure - calls[from].departure) * pace;
    }
}

/**
 * The forecast from an update's believed `times`, its `rows` and the whole trip's delay, NaN if it has none. A delay
 * holds until the next row that has one, across SKIPPED rows, and ends at NO_DATA.
 */
export function forecastFromRows(calls, { times, rows, tripDelayMs }) {
    const forecast = { arrivals: [], departures: [] };
    let [delayMs, next] = [tripDelayMs, 0];
    calls.forEach((call, at) => {
        const given = times[next]?.at === at ? times[next++] : null;
        delayMs = !given && rows.get(at)?.scheduleRelationship === ROW.NO_DATA ? NaN : delayMs;
        const arrival = given ? given.arrival || arrivalBefore(call, given.departure, delayMs) : call.arrival + delayMs;
        const departure = given?.departure || departureAfter(call, arrival);
        forecast.arrivals.push(arrival);
        forecast.departures.push(departure);
        delayMs = departure - call.departure;
    });
    times.forEach((row, index) => index > 0 && spreadRecovery(calls, forecast, times[index - 1].at, row.at));
    return forecast;
}

/** The forecast of a bus that comes to the call at index `first` with a delay. */
export const forecastFromDelay = (calls, first, delayMs) =>
    forecastFromRows(calls, {
        times: [
            {
                at: first,
                arrival: calls[first].arrival + delayMs,
                departure: first === 0 ? calls[0].departure + delayMs : NaN
            }
        ],
        rows: new Map(),
        tripDelayMs: NaN
    });

/** At each call the later of two forecasts, or the one that has a time. */
export function laterOf(a, b) {
    const later = name => a[name].map((ms, at) => Math.max(ms, b[name][at]) || ms || b[name][at]);
    return { arrivals: later('arrivals'), departures: later('departures') };
}

/** A forecast without gaps: a call that has no time takes the delay of the last one that has, or of the first. */
export function withoutGaps(calls, { arrivals, departures }) {
    const first = departures.findIndex(Boolean);
    let delayMs = first < 0 ? 0 : departures[first] - calls[first].departure;
    const filled = { arrivals: [], departures: [] };
    calls.forEach((call, at) => {
        filled.arrivals.push(arrivals[at] || call.arrival + delayMs);
        filled.departures.push(departures[at] || call.departure + delayMs);
        delayMs = filled.departures[at] - call.departure;
    });
    return filled;
}
