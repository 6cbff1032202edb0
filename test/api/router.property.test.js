import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { encodeMessage } from '../../dev/RealtimeMessage.js';
import { minBy, range, unique } from '../../functions/common/Lists.js';
import { isoAt, MINUTE_MS } from '../../functions/common/Time.js';
import { planRoutes } from '../../functions/serving/routing/PlanRoutes.js';
import { ALL_PRUNINGS } from '../../functions/serving/routing/search/SearchRoutes.js';
import { isAsGood, searchExhaustively } from '../support/ExhaustiveSearch.js';
import { SEED } from '../support/Fuzzing.js';
import { randomTown } from '../support/RandomTown.js';
import { msAt, startBackend } from '../support/TestBackend.js';

const without = (...names) => ({ ...ALL_PRUNINGS, ...Object.fromEntries(names.map(name => [name, false])) });
const FEWER_PRUNINGS = [...Object.keys(ALL_PRUNINGS).map(name => without(name)), without(...Object.keys(ALL_PRUNINGS))];

const minuteOf = time => (Date.parse(time) - msAt('0:00')) / MINUTE_MS;

async function plan(api, { origin, destination, minute, arriveBy, pace, transferMinutes }, prunings) {
    const network = await api.currentNetwork();
    const [from, to] = [origin, destination].map(({ name, lat, lon }) => ({
        place: { kind: name ? 'stop' : 'address', label: name, lat, lon },
        stop: range(0, network.stopLat.length).find(stop => network.stopName(stop) === name)
    }));
    const time = isoAt(msAt('0:00') + minute * MINUTE_MS);
    const request = {
        from,
        to,
        time,
        mode: arriveBy ? 'arrival' : 'departure',
        preferences: { pace, transferMinutes }
    };
    return planRoutes(network, { ...request, prunings }, { liveFeeds: api.liveFeeds, nowMs: api.clock.ms });
}

/** A result in the exhaustive search's terms. */
function wayOf({ legs, departAt, arriveAt, walkMinutes, totalFareYen }) {
    return {
        departure: minuteOf(departAt),
        arrival: minuteOf(arriveAt),
        buses: legs.filter(leg => leg.type === 'bus' && !leg.stayAboard).length,
        walkMinutes,
        yen: totalFareYen,
        firstMeters: legs[0].distanceMeters ?? 0,
        transferMeters: Math.max(0, ...legs.slice(1, -1).map(leg => leg.distanceMeters ?? 0)),
        lastMeters: legs.at(-1).distanceMeters ?? 0
    };
}

function assertList(routes, town, question) {
    const { arriveBy } = question;
    const ways = searchExhaustively(town, question);
    const listed = routes.map(wayOf);
    const timeOf = way => (arriveBy ? -way.departure : way.arrival);
    const rankOf = way => way && timeOf(way) * 10 + Math.max(1, way.buses);
    const best = minBy(ways, rankOf);
    const atTheirQuickest = routes.map(route => wayOf({ ...route, ...route.shortcut }));
    assert.equal(rankOf(minBy(atTheirQuickest, rankOf)), rankOf(best), 'the soonest, with the fewest transfers');

    const figures = way => [way.departure, way.arrival, way.buses, way.walkMinutes, way.yen].join();
    function isBestAmong(rivals, result) {
        const asGood = rivals.filter(way => isAsGood(way, result) && way.buses > 0 === result.buses > 0);
        return unique(asGood.map(figures)).join() === figures(result);
    }
    const isSaferLead = result =>
        result === listed[0] && isBestAmong(searchExhaustively(town, { ...question, spareMinutes: 3 }), result);
    for (const result of listed) {
        assert(isBestAmong(ways, result) || isSaferLead(result), `${figures(result)} exists, and nothing betters it`);
    }

    const dayOf = way => Math.floor((way.departure - 240) / 1440);
    const isDirect = way => way.buses === 1 && way.walkMinutes === 0;
    const direct = minBy(ways.filter(isDirect), timeOf);
    if (direct && dayOf(direct) === dayOf(best) && timeOf(direct) - timeOf(best) <= 20) {
        assert(
            listed.some(way => isDirect(way) && timeOf(way) === timeOf(direct)),
            'the first direct bus'
        );
    }

    const isHandy = way => way.buses <= 2 && way.walkMinutes === 0 && timeOf(way) - timeOf(best) <= 8;
    const lowestYen = list => Math.min(...list.map(way => way.yen));
    assert(lowestYen(listed) <= lowestYen(ways.filter(isHandy)) + 100, 'the cheap route');

    const tripsOf = ({ legs }) => legs.flatMap(leg => leg.tripId ?? []).join();
    const isSame = (a, b) =>
        tripsOf(a) === tripsOf(b) &&
        Math.abs(minuteOf(a.departAt) - minuteOf(b.departAt)) < 720 &&
        Math.abs(minuteOf(a.arriveAt) - minuteOf(b.arriveAt)) < 720;
    assert(!routes.some((a, at) => routes.slice(0, at).some(b => isSame(a, b))), 'two results on the same buses');
    const merits = routes.flatMap(route => route.merits);
    assert.deepEqual(merits, unique(merits));
}

test('on random networks whole lists agree with exhaustive search, and no pruning changes an answer', async t => {
    const transfersSeen = new Set();
    await fc.assert(
        fc.asyncProperty(randomTown, async ({ tables, entities, questions, ...town }) => {
            // Just before Tuesday, so that its live data counts and none of its buses has set out.
            const feed = { tables, live: nowMs => encodeMessage(entities, nowMs) };
            const api = await startBackend(t, [feed], { now: '2026-06-01 23:59' });
            for (const question of questions) {
                const answer = await plan(api, question, ALL_PRUNINGS);
                assertList(answer.routes, town, question);
                for (const prunings of FEWER_PRUNINGS) {
                    assert.deepEqual(await plan(api, question, prunings), answer, JSON.stringify(prunings));
                }
                transfersSeen.add(answer.routes[0]?.transfers);
            }
        }),
        { seed: SEED, numRuns: 60, endOnFailure: true }
    );
    assert([undefined, 0, 1, 2].every(transfers => transfersSeen.has(transfers)));
});
