import { z } from 'zod';

const optionalNumber = z.number().nullable().default(null);

/** What is known of one leg. Only a position, live data or the rider's own word changes it, and never the clock. */
export const Progress = z.object({
    /** The last call that the bus has left, and the metres along the road that it has surely come. Neither goes back. */
    passed: z.int().default(-1),
    meters: z.number().default(0),
    isAboard: z.boolean().default(false),
    isLeftBehind: z.boolean().default(false),
    hasArrived: z.boolean().default(false),
    /** The last known delay, and when it was learnt. */
    delayMs: z.number().default(0),
    learntMs: optionalNumber,
    /** When a position last showed the rider at the pole or aboard, and when it first showed them at the pole. */
    seenMs: optionalNumber,
    reachedPoleMs: optionalNumber,
    /** When the alarm rings, or rang. */
    alarmMs: optionalNumber,
    hasRung: z.boolean().default(false)
});

/** The progress of a leg that the rider has left, which needs its alarm no more. */
export const GOT_OFF = { hasArrived: true, hasRung: true, alarmMs: null };

/** A leg's progress by live data. A bus that was placed by its forecast times has not been seen to pass anything. */
export function afterForecast(progress, { calls }, forecast) {
    const last = calls.length - 1;
    const next = Math.min(last, forecast.passed + 1);
    const delayMs =
        next === 0 ? forecast.departures[0] - calls[0].departMs : forecast.arrivals[next] - calls[next].arriveMs;
    const seen = forecast.isLocated && {
        passed: Math.max(progress.passed, Math.min(last - 1, forecast.passed)),
        hasArrived: forecast.reached >= last
    };
    return { ...progress, ...seen, delayMs, learntMs: forecast.updatedMs };
}
