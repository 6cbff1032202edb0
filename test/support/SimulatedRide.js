import { pointOnRoad } from '../../dev/demo/Riding.js';
import { longitudeScale, METERS_PER_DEGREE } from '../../functions/common/Geo.js';
import { advance, journeyOf } from '../../includes/journey/Journey.js';
import { legsOf } from '../../includes/journey/Legs.js';

const FIX_EVERY_MS = 2000;
const SLOWEST_METERS_PER_MS = 0.006;
const FASTEST_METERS_PER_MS = { street: 0.0125, expressway: 0.025 };

/** Numbers from 0 to 1 that depend only on the seed (Park and Miller's generator). */
export function seededRandom(seed) {
    let state = (Math.abs(seed) % 2147483646) + 1;
    const random = () => (state = (state * 48271) % 2147483647) / 2147483647;
    // The first numbers after a small seed are small too.
    random();
    random();
    return random;
}

const normal = random => Math.sqrt(-2 * Math.log(random())) * Math.cos(2 * Math.PI * random());

/**
 * Gives `blur(position, meters)`, which moves a position at random, with that standard deviation both northward and
 * eastward. With `driftMs` an error lasts about that long, as it does between tall buildings.
 */
function createBlur(driftMs, random) {
    const kept = Math.exp(-FIX_EVERY_MS / driftMs);
    const drifted = error => kept * error + Math.sqrt(1 - kept ** 2) * normal(random);
    let [north, east] = [normal(random), normal(random)];
    return ({ lat, lon }, meters) => {
        [north, east] = [drifted(north), drifted(east)];
        const degrees = meters / METERS_PER_DEGREE;
        return { lat: lat + north * degrees, lon: lon + (east * degrees) / longitudeScale(lat) };
    };
}

/** When a bus really comes to and leaves each call: up to 10 minutes late, at an uneven pace, and never early. */
function drive({ calls }, random) {
    const leavesMs = calls[0].departMs + random() * 600_000;
    const visits = [{ meters: 0, comesMs: -Infinity, leavesMs }];
    calls.slice(1).forEach((call, at) => {
        const meters = call.meters - calls[at].meters;
        const fastest = meters > 3000 ? FASTEST_METERS_PER_MS.expressway : FASTEST_METERS_PER_MS.street;
        const runningMs = Math.max(
            meters / fastest + 10_000,
            (call.arriveMs - calls[at].departMs) * (0.6 + 0.7 * random())
        );
        const comesMs = visits[at].leavesMs + runningMs;
        const standingMs = random() < 0.6 ? 10_000 + random() * 30_000 : 0;
        visits.push({ meters: call.meters, comesMs, leavesMs: Math.max(call.departMs, comesMs + standingMs) });
    });
    return visits;
}

/** Time that a bus does not need for a hop, it spends at a red light halfway. */
function metersOnHop(from, to, nowMs) {
    const half = (to.meters - from.meters) / 2;
    const speed = Math.max(SLOWEST_METERS_PER_MS, (2 * half) / (to.comesMs - from.leavesMs));
    const [driven, left] = [nowMs - from.leavesMs, Math.max(0, to.comesMs - nowMs)].map(ms => ms * speed);
    return left < half ? to.meters - left : from.meters + Math.min(half, driven);
}

/**
 * Rides an itinerary's first leg, from a minute before its time until the bus comes to the rider's stop. Fixes have
 * `noiseMeters` and `driftMs`. A share `strayShare` of them is 500 m off without saying so, and each has the chance
 * `tunnelShare` of starting a silence of up to 90 s. Yields each step's `{nowMs, journey, reallyPassed}`.
 */
export function* simulateRide(itinerary, { noiseMeters, driftMs = 0, strayShare = 0, tunnelShare = 0 }, random) {
    const blur = createBlur(driftMs, random);
    const [leg] = legsOf(itinerary);
    const visits = drive(leg, random);
    let journey = journeyOf(itinerary);
    let silentUntilMs = 0;
    for (let nowMs = leg.calls[0].departMs - 60_000; nowMs < visits.at(-1).comesMs; nowMs += FIX_EVERY_MS) {
        const reallyPassed = visits.findLastIndex(visit => visit.leavesMs <= nowMs);
        const [from, to] = [visits[reallyPassed], visits[reallyPassed + 1]];
        const position = pointOnRoad(leg, from ? metersOnHop(from, to, nowMs) : 0);
        if (random() < tunnelShare) {
            silentUntilMs = nowMs + random() * 90_000;
        }
        const fix = {
            ...blur(position, random() < strayShare ? 500 : noiseMeters),
            accuracyMeters: noiseMeters
        };
        journey = advance(journey, { nowMs, fix: nowMs < silentUntilMs ? undefined : fix });
        yield { nowMs, journey, reallyPassed };
    }
}
