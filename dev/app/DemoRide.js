import AsyncStorage from '@react-native-async-storage/async-storage';

import { ensure } from '../../functions/common/Lists.js';
import { isoAt, MINUTE_MS } from '../../functions/common/Time.js';
import { legsOf } from '../../includes/journey/Legs.js';
import { between, pointOnRoad, scheduledMeters } from '../demo/Riding.js';

/** The ride's clock goes in steps of this, with a fix after each. */
const STEP_MS = 3000;

/** Often enough for live data to stay fresh. */
const SYNC_EVERY_MS = 30_000;

const JAM_AFTER_MS = 1.5 * MINUTE_MS;

/** Where a rider who does as a journey says is at `nowMs`. `runOf(leg)` gives its bus's `{delayMs, jamMs}`. */
function positionOf(itinerary, runOf, nowMs) {
    let walk = { from: itinerary.from };
    for (const leg of legsOf(itinerary)) {
        const { delayMs, jamMs } = runOf(leg);
        const [first, last] = [leg.calls[0], leg.calls.at(-1)];
        const ridingMs = nowMs - first.departMs - delayMs;
        if (ridingMs < 0) {
            const walkMs = leg.rides[0].walkMinutes * MINUTE_MS;
            const walkedMs = walk.sinceMs ? nowMs - walk.sinceMs : ridingMs + walkMs + MINUTE_MS;
            return between(walk.from, first, walkMs === 0 ? 1 : walkedMs / walkMs);
        }
        const scheduledMs = first.departMs + ridingMs - Math.min(jamMs, Math.max(0, ridingMs - JAM_AFTER_MS));
        if (scheduledMs < last.arriveMs) {
            return pointOnRoad(leg, scheduledMeters(leg, scheduledMs));
        }
        walk = { from: last, sinceMs: nowMs - (scheduledMs - last.arriveMs) };
    }
    return between(walk.from, itinerary.to, (nowMs - walk.sinceMs) / (itinerary.lastWalkMinutes * MINUTE_MS));
}

/**
 * A `clock` and a `locator` that ride whatever journey the app follows. Time stands still until there is one, and then
 * runs `speed` times as fast, for the backend too. The first bus stands in a jam for `jamMinutes`, which its live feed
 * does not know. A test holds the ride by setting `demoRide.untilMs`.
 */
export function createDemoRide({ speed, jamMinutes, startMs, position, setBackendClock }) {
    const now = (globalThis.demoRide = { ms: startMs, untilMs: Infinity, position });
    const runs = new Map();
    const watchers = new Set();

    function runIn({ reports }, leg) {
        const { departMs, name } = leg.calls[0];
        const jamMs = runs.size === 0 ? jamMinutes * MINUTE_MS : 0;
        const run = ensure(runs, `${name} ${departMs}`, () => ({ delayMs: 0, jamMs }));
        const forecast = reports[leg.firstRide]?.forecast;
        return Object.assign(run, forecast?.passed < 0 && { delayMs: Date.parse(forecast.departures[0]) - departMs });
    }

    async function step() {
        const journey = JSON.parse((await AsyncStorage.getItem('sorobus.journey')) || '{}').item;
        if (journey && now.ms < now.untilMs) {
            if ((now.ms + STEP_MS) % SYNC_EVERY_MS < STEP_MS) {
                await setBackendClock(isoAt(now.ms + STEP_MS));
            }
            now.ms += STEP_MS;
        }
        if (journey) {
            now.position = positionOf(journey.itinerary, leg => runIn(journey, leg), now.ms);
            watchers.forEach(onFix => onFix({ ...now.position, accuracyMeters: 10 }));
        }
        setTimeout(step, STEP_MS / speed);
    }
    step();

    return {
        clock: { now: () => now.ms },
        locator: {
            locate: async () => ({ status: 'found', position: now.position }),
            watch(onFix) {
                watchers.add(onFix);
                return () => {
                    watchers.delete(onFix);
                };
            }
        }
    };
}
