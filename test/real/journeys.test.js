import assert from 'node:assert/strict';
import { join } from 'node:path';
import { test } from 'node:test';

import { folderRegion } from '../../dev/cli/Regions.js';
import { range } from '../../functions/common/Lists.js';
import { RidesAnswer } from '../../functions/common/schemas/Journeys.js';
import { calendarDayAt, isoOfMinute } from '../../functions/common/Time.js';
import { ALIGHT, DEPARTURE } from '../../functions/network/CallFlags.js';
import { stopIdOf } from '../../functions/serving/stops/StopLookup.js';
import { itineraryOfRide } from '../../includes/journey/Itinerary.js';
import { SEED } from '../support/Fuzzing.js';
import { seededRandom, simulateRide } from '../support/SimulatedRide.js';
import { startBackend } from '../support/TestBackend.js';

const RIDES = 500;
const KEYS_A_REQUEST = 10;

/** The RideKey of two calls of a local trip, picked at random among those that make a ride on that day. */
function randomKey(network, day, random) {
    const pick = items => items[Math.floor(random() * items.length)];
    const trip = Math.floor(random() * network.tripPattern.length);
    const calls = network.callsOf(network.tripPattern[trip]);
    const [from, to] = [pick(calls), pick(calls)];
    const line = network.lineOfCall(from);
    const isRide = from < to && network.callFlags[from] & DEPARTURE && network.callFlags[to] & ALIGHT;
    if (!isRide || line.kind !== 'local' || !network.calendar.setsOutOn(network.tripService[trip], day)) {
        return randomKey(network, day, random);
    }
    const [fromStopId, toStopId] = [from, to].map(call => stopIdOf(network, network.stopOfCall(call)));
    const departAt = isoOfMinute(network.departureMinute({ trip, day }, from));
    return { lineId: line.id, headsign: '', fromStopId, toStopId, departAt, stopCount: to - from };
}

/** Whether a ride's alarm rings `inTime`, within its last two hops, or `early` or `late`. */
function timingOf(ride, phone, random) {
    for (const { journey, reallyPassed } of simulateRide(itineraryOfRide(ride), phone, random)) {
        if (journey.progress[0].hasRung) {
            return reallyPassed >= Math.max(0, ride.calls.length - 3) ? 'inTime' : 'early';
        }
    }
    return 'late';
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
    for (let count = 0; count < RIDES; count += KEYS_A_REQUEST) {
        const keys = range(0, KEYS_A_REQUEST).map(() => randomKey(network, calendarDayAt(nowMs), random));
        const { rides } = await api.ask(
            RidesAnswer,
            '/rides',
            {},
            { body: { rides: keys, withPaths: true }, token: null }
        );
        rides.forEach(({ ride }, at) => {
            assert(ride.calls[1].path, 'the ride has no shape');
            counts[timingOf(ride, { noiseMeters: 30, driftMs: at % 2 ? 30_000 : 0 }, random)]++;
        });
    }
    t.diagnostic(JSON.stringify(counts));
    assert(counts.inTime >= RIDES * 0.99);
});
