import { forecastFromDelay, laterOf, withoutGaps } from './Forecast.js';
import { NOT_SET_OUT, progressOf } from './Progress.js';

/** A run's estimate, given the one that it had `before` and the one that the `latest` message gives. Either may be missing. */
export function estimateSince(before, latest) {
    if (!latest) {
        // With nothing to believe now, the last estimate still keeps a late bus listed, though not as live.
        return before ? { ...before, liveUntilMs: -Infinity } : null;
    }
    // A bus seen at its stand shows only that it has not left yet, and not when it will.
    const isOnlyWaiting = before && latest.isByVehicle && latest.reached === NOT_SET_OUT;
    return isOnlyWaiting ? { ...latest, forecast: laterOf(latest.forecast, before.forecast) } : latest;
}

/**
 * A run's estimate given that its bus is still on the trip before, whose estimate is `before` and which comes in at
 * `arrivalMs`. The run's `own` estimate stands if it allows for that, or if the bus has been seen on its way.
 */
export function estimateAfter(calls, own, { before, arrivalMs }) {
    const leavesMs = own ? withoutGaps(calls, own.forecast).departures[0] : calls[0].departure;
    const isOwnSurer = own && ((own.isLocated && own.reached !== NOT_SET_OUT) || own.updatedMs > before.liveUntilMs);
    if (isOwnSurer || !(arrivalMs > leavesMs)) {
        return own;
    }
    const carried = forecastFromDelay(calls, 0, arrivalMs - calls[0].departure);
    const forecast = own ? laterOf(own.forecast, carried) : carried;
    const progress = progressOf(forecast, { updatedMs: before.updatedMs, hasForecast: true });
    return { ...before, ...progress, forecast, isLocated: false, fix: null };
}
