import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { gtfsTime } from '../../dev/GtfsZip.js';
import { daysFrom } from '../../functions/common/Days.js';
import { DAY_MINUTES, dayOfDate } from '../../functions/common/Time.js';
import { copiesOf } from '../../functions/network/Copies.js';
import { ServiceDays } from '../../functions/serving/timetable/ServiceDays.js';
import { SEED } from '../support/Fuzzing.js';
import { linkFeeds } from '../support/LinkedFeeds.js';
import { tinyFeed } from '../support/TinyFeed.js';

/** Ordinary weeks, then the holidays of early May. */
const DAYS = daysFrom(dayOfDate('2026-04-13'), 28);

// Some buses run past midnight, and some past 04:00, where a timetable day ends.
const trip = fc
    .tuple(
        fc.constantFrom('daily', 'weekday', 'saturday', 'sunday', 'alternate', 'tuesday'),
        fc.constantFrom('ABC', 'BC'),
        fc.constantFrom(230, 480, 1430, 1500, 1670)
    )
    .map(([service, stops, start]) => {
        const calls = [...stops].map((stop, at) => `${stop} ${gtfsTime(start + at * 15)}`);
        return `R1 service=${service}: ${calls.join(', ')}`;
    });
const feed = fc.array(trip, { minLength: 1, maxLength: 6 }).map(trips => tinyFeed(trips));

function busesOn(days, day) {
    return days.departuresOn(day).map(departure => ({
        trip: departure.trip,
        keptTrip: copiesOf(days.network, departure)[0].trip,
        minute: departure.minute - day * DAY_MINUTES
    }));
}

test('a day is only ever stood for by one with the very same buses, and most days are', async () => {
    await fc.assert(
        fc.asyncProperty(feed, feed, async (...feeds) => {
            const network = await linkFeeds(feeds);
            for (const call of network.callPole.keys()) {
                const days = new ServiceDays(network, [call]);
                DAYS.forEach(day => assert.deepEqual(busesOn(days, day), busesOn(days, days.firstLike(day))));
                assert(new Set(DAYS.map(day => days.firstLike(day))).size < DAYS.length / 2);
            }
        }),
        { seed: SEED, numRuns: 60 }
    );
});
