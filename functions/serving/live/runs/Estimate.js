import { LIVE } from '../../../common/Limits.js';
import { MINUTE_MS } from '../../../common/Time.js';
import { believedTimes, isBelievableDelay } from './BelievedTimes.js';
import { forecastFromDelay, forecastFromRows, laterOf, withoutGaps } from './Forecast.js';
import { callsBehind, NOT_SET_OUT, progressOf, sight } from './Progress.js';

// An *estimate* is how a run is getting on:
//     forecast               see Forecast.js
//     reached, isStanding    see `progressOf`
//     isLocated              its vehicle was seen, and `fix` is where if it sent a position
//     updatedMs              the moment that all this is about
//     liveUntilMs            when it stops being live
//     isByVehicle            the forecast is our own, from where the vehicle was seen
//     isUntracked            see ReadReport.js

/**
 * A forecast is out of date if the bus was seen short of a stop over `fromMs` after it was due there. Past `toMs`
 * it is more likely that the vehicle has gone on to other work under this trip's name.
 */
const OVERDUE = { fromMs: 90_000, toMs: 30 * MINUTE_MS };

const timetableOf = calls => withoutGaps(calls, { arrivals: [], departures: [] });

/** The forecast of a bus that goes on by its timetable from where it was seen. It will not leave a stop early. */
function forecastFromSighting(calls, { ms, fraction, isMoving }, { reached, isStanding }) {
    const [here, next] = [calls[Math.max(0, reached)], calls[reached + 1]];
    if (reached === NOT_SET_OUT) {
        return forecastFromDelay(calls, 0, Math.max(0, ms - here.departure));
    }
    if (isStanding || !next) {
        return forecastFromDelay(calls, reached, Math.max(0, ms - here.arrival));
    }
    const dueMs = Number.isNaN(fraction)
        ? Math.min(Math.max(ms, here.departure), isMoving ? next.arrival : here.departure)
        : here.departure + fraction * (next.arrival - here.departure);
    return forecastFromDelay(calls, reached + 1, ms - dueMs);
}

function estimateOf(forecast, progress, { sighting, updatedMs, vehicle }) {
    const silentFromMs = vehicle ? vehicle.updatedMs + LIVE.silentVehicleMs : Infinity;
    return {
        forecast,
        reached: progress.reached,
        isStanding: progress.isStanding,
        isLocated: Boolean(sighting),
        fix: sighting?.fix ?? null,
        updatedMs,
        liveUntilMs: Math.min(updatedMs + LIVE.freshMs, silentFromMs)
    };
}

/** The estimate of a bus that reports only where it is, or null. */
export function estimateByVehicle(calls, { vehicle, roads }) {
    const [expected, { updatedMs }] = [timetableOf(calls), vehicle];
    const sighting = sight(calls, vehicle, { expected, first: 0, roads });
    if (!sighting) {
        return null;
    }
    // Before its time, a bus along the route is on its way to the stand.
    const progress =
        updatedMs < calls[0].departure
            ? { reached: NOT_SET_OUT, isStanding: false }
            : progressOf(expected, { sighting, updatedMs, hasForecast: false });
    const forecast = forecastFromSighting(calls, sighting, progress);
    const first = forecast.arrivals.findIndex(Boolean);
    return isBelievableDelay(forecast.arrivals[first] - calls[first].arrival, calls[first].arrival - calls[0].departure)
        ? { ...estimateOf(forecast, progress, { sighting, updatedMs, vehicle }), isByVehicle: true }
        : null;
}

/** The estimate from a trip update and its `rows`, put right by its `vehicle` if there is one. Null if it has no times to believe. */
export function estimateByUpdate(calls, { update, rows, vehicle, roads }) {
    const { updatedMs } = update;
    const delayMs = (update.fields.delay ?? NaN) * 1000;
    const times = believedTimes(calls, rows, updatedMs);
    let forecast = forecastFromRows(calls, { times, rows, tripDelayMs: isBelievableDelay(delayMs) ? delayMs : NaN });
    if (!forecast.departures.some(Boolean)) {
        return null;
    }
    let expected = withoutGaps(calls, forecast);
    const { dropped, marked } = callsBehind(rows, expected, updatedMs);
    const seen = vehicle && sight(calls, vehicle, { expected, first: dropped, roads });
    const overdueMs = seen?.reached >= (marked ?? dropped) ? seen.ms - expected.departures[seen.reached + 1] : NaN;
    const sighting = overdueMs > OVERDUE.toMs && !seen.isNamed ? undefined : seen;
    if (sighting && overdueMs > OVERDUE.fromMs) {
        const isStanding = sighting.isStopped || (sighting.isAtPole && !sighting.isMoving);
        forecast = laterOf(forecast, forecastFromSighting(calls, sighting, { reached: sighting.reached, isStanding }));
        expected = withoutGaps(calls, forecast);
    }
    const progress = progressOf(expected, { sighting, marked, updatedMs, hasForecast: true });
    return estimateOf(forecast, progress, { sighting, updatedMs, vehicle });
}
