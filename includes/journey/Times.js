import { isFresh } from '../../functions/common/Buses.js';
import { MINUTE_MS, minuteAt } from '../../functions/common/Time.js';

/** After this long without a fix on the road, as in a tunnel, the position no longer says where the bus is. */
const POSITION_HOLDS_MS = 30_000;

/**
 * A coach that rests on the way, or a bus whose stops are unknown, can be on time yet off an even pace by this share of
 * the way to its next call.
 */
const UNEVEN_PACE = 0.4;

export const isRecent = (ms, nowMs) => ms !== null && nowMs - ms <= POSITION_HOLDS_MS;

/** A departure is rounded down, so that it is not missed. That would flatter an arrival, so it takes the nearest minute. */
export const arrivalMinuteAt = ms => minuteAt(ms + MINUTE_MS / 2);

/** How late the bus is at `meters` along the road. A bus that waits at a stop for its time is not early. */
function delayAt({ calls }, { meters, toleranceMeters }, nowMs) {
    function scheduledMs(along) {
        const next = calls.findIndex(call => call.meters > along);
        if (next <= 0) {
            return calls.at(next).departMs;
        }
        const [a, b] = [calls[next - 1], calls[next]];
        return a.departMs + ((b.arriveMs - a.departMs) * (along - a.meters)) / (b.meters - a.meters);
    }
    const [earliest, latest] = [meters - toleranceMeters, meters + toleranceMeters].map(scheduledMs);
    return Math.round(nowMs - Math.min(latest, Math.max(earliest, nowMs)));
}

/** The delay of a bus seen `meters` along the road at `ms`. Where that leaves a range, it is the nearest to `lastDelayMs`. */
export function delayByPosition(leg, { meters, accuracyMeters, ms }, lastDelayMs) {
    const next = (leg.isCoach || leg.hasEndsOnly) && leg.calls.find(call => call.meters > meters);
    const tolerances = [accuracyMeters, accuracyMeters + (next ? (next.meters - meters) * UNEVEN_PACE : 0)];
    const delays = tolerances.map(toleranceMeters => delayAt(leg, { meters, toleranceMeters }, ms));
    return Math.min(Math.max(...delays), Math.max(Math.min(...delays), lastDelayMs));
}

/** The timetable with a delay from the call after `passed` on. Time that the bus was to stand at a stop makes up for it. */
function delayedTimes({ calls }, { passed, delayMs }) {
    const times = { arrivals: [], departures: [] };
    // A timetable gives whole minutes, so a bus that is still within its minute is on time.
    let delay = delayMs > 0 && delayMs < MINUTE_MS ? 0 : delayMs;
    calls.forEach(({ arriveMs, departMs }, at) => {
        times.arrivals.push(arriveMs + delay);
        if (at > Math.max(0, passed) && departMs > arriveMs) {
            delay = Math.max(0, delay - (departMs - arriveMs));
        }
        times.departures.push(departMs + delay);
    });
    return times;
}

/**
 * What fresh live data says of a leg, or null: `arrivals` and `departures` in ms and `passed` and `reached`, all by
 * the leg's calls, with `isLocated` and `updatedMs`. It is that of the ride that the vehicle is on.
 */
function forecastOf(leg, reports, nowMs) {
    const fresh = leg.rideStarts.flatMap((start, at) => {
        const forecast = reports[leg.firstRide + at]?.forecast;
        return forecast && isFresh(forecast, nowMs) && (at === 0 || forecast.reached >= 0)
            ? { ...forecast, start }
            : [];
    });
    if (fresh.length === 0) {
        return null;
    }
    const { start, arrivals, departures, passed, reached, isLocated, updatedAt } = fresh.at(-1);
    const end = start + arrivals.length - 1;
    const others = delayedTimes(leg, {
        passed: end - 1,
        delayMs: Date.parse(arrivals.at(-1)) - leg.calls[end].arriveMs
    });
    const merged = (own, rest) => rest.map((ms, at) => (own[at - start] ? Date.parse(own[at - start]) : ms));
    return {
        arrivals: merged(arrivals, others.arrivals),
        departures: merged(departures.slice(0, -1), others.departures),
        passed: Math.max(-1, Math.min(end, start + passed)),
        reached: start + reached,
        isLocated,
        updatedMs: Date.parse(updatedAt)
    };
}

/** Live data is about the rider only while they are with their bus, which they are not once it has left without them. */
export const followedForecast = (leg, progress, reports, nowMs) =>
    progress.isLeftBehind ? null : forecastOf(leg, reports, nowMs);

/** A leg's best-known `arrivals` and `departures` in ms, and their `basis`: `position`, `live` or `timetable`. */
export function expectedTimes(leg, progress, reports, nowMs) {
    if (progress.isAboard && isRecent(progress.seenMs, nowMs)) {
        return { basis: 'position', ...delayedTimes(leg, progress) };
    }
    const forecast = followedForecast(leg, progress, reports, nowMs);
    return forecast && !progress.hasArrived
        ? { basis: 'live', ...forecast }
        : { basis: 'timetable', ...delayedTimes(leg, progress) };
}
