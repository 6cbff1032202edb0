import assert from 'node:assert/strict';
import { join } from 'node:path';
import { test } from 'node:test';

import { folderRegion } from '../../dev/cli/Regions.js';
import { RidesAnswer } from '../../functions/common/schemas/Journeys.js';
import { calendarDayAt, isoOfMinute } from '../../functions/common/Time.js';
import { ALIGHT, DEPARTURE } from '../../functions/network/CallFlags.js';
import { stopIdOf } from '../../functions/serving/stops/StopLookup.js';
import { itineraryOfRide } from '../../includes/journey/Itinerary.js';
import { SEED } from '../support/Fuzzing.js';
import { seededRandom, simulateRide } from '../support/SimulatedRide.js';
import { startBackend } from '../support/TestBackend.js';

const RIDES = 1000;

/** The RideKey of two calls of a local trip, picked at random. Undefined if they make no ride on that day. */
function randomKey(network, day, random) {
    const pick = items => items[Math.floor(random() * items.length)];
    const trip = Math.floor(random() * network.tripPattern.length);
    const calls = network.callsOf(network.tripPattern[trip]);
    const [from, to] = [pick(calls), pick(calls)];
    const line = network.lineOfCall(from);
    const isRide = from < to && network.callFlags[from] & DEPARTURE && network.callFlags[to] & ALIGHT;
    if (!isRide || line.kind !== 'local' || !network.calendar.setsOutOn(network.tripService[trip], day)) {
        return undefined;
    }
    const [fromStopId, toStopId] = [from, to].map(call => stopIdOf(network, network.stopOfCall(call)));
    const departAt = isoOfMinute(network.departureMinute({ trip, day }, from));
    return { lineId: line.id, headsign: '', fromStopId, toStopId, departAt, stopCount: to - from };
}

test("on Hiroshima's shapes, 99 of 100 rides with 30 m of noise ring within their last two hops", async t => {
    const api = await startBackend(t, [], { imports: false });
    const { feeds, nowMs } = folderRegion(join(process.env.REAL_DATA, 'regions/hiroshima-city'), api.site.publish);
    api.entries.push(...feeds);
    api.clock.ms = nowMs;
    await api.refresh();
    const network = await api.currentNetwork();

    const random = seededRandom(SEED);
    const counts = { inTime: 0, early: 0, late: 0 };
    while (counts.inTime + counts.early + counts.late < RIDES) {
        const key = randomKey(network, calendarDayAt(nowMs), random);
        const answer =
            key && (await api.ask(RidesAnswer, '/rides', {}, { body: { rides: [key], withPaths: true }, token: null }));
        const ride = answer && answer.rides[0].ride;
        if (ride?.calls[1].path) {
            const steps = simulateRide(itineraryOfRide(ride), { noiseMeters: 30 }, random);
            const rung = steps.find(({ journey }) => journey.progress[0].hasRung);
            const firstOfLastTwo = Math.max(0, ride.calls.length - 3);
            counts[rung ? (rung.reallyPassed >= firstOfLastTwo ? 'inTime' : 'early') : 'late']++;
        }
    }
    t.diagnostic(JSON.stringify(counts));
    assert(counts.inTime >= RIDES * 0.99);
});
