import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { encodeMessage } from '../../dev/RealtimeMessage.js';
import { isoAt, MINUTE_MS } from '../../functions/common/Time.js';
import { searchExhaustively } from '../support/ExhaustiveSearch.js';
import { SEED } from '../support/Fuzzing.js';
import { randomTown } from '../support/RandomTown.js';
import { msAt, startBackend } from '../support/TestBackend.js';

const minuteOf = time => (Date.parse(time) - msAt('0:00')) / MINUTE_MS;

function assertRideable({ legs }, runs) {
    const buses = legs.filter(leg => leg.type === 'bus');
    legs.slice(1).forEach((leg, at) =>
        assert(leg.departAt >= legs[at].arriveAt && (leg.type === 'bus' || legs[at].type === 'bus'))
    );
    buses.forEach((bus, at) => {
        const isCall = (place, time, isAllowed) => call =>
            call.pole.name === place.label && call.minute === minuteOf(time) && isAllowed(call);
        const boards = isCall(bus.from, bus.departAt, call => call.canBoard || bus.stayAboard);
        const alights = isCall(bus.to, bus.arriveAt, call => call.canAlight || buses[at + 1]?.stayAboard);
        assert(
            runs.some(({ calls }) => calls.some(boards) && calls.findIndex(boards) < calls.findLastIndex(alights)),
            'no such bus'
        );
        assert(
            at === 0 || bus.stayAboard || minuteOf(bus.departAt) - minuteOf(buses[at - 1].arriveAt) >= 3,
            'a short transfer'
        );
    });
}

test('on random networks the router agrees with exhaustive search, and every result can be ridden', async t => {
    const transfersSeen = new Set();
    await fc.assert(
        fc.asyncProperty(randomTown, async ({ tables, entities, poles, runs, questions }) => {
            // Just before Tuesday, so that its live data counts and none of its buses has set out.
            const api = await startBackend(t, [{ tables, live: nowMs => encodeMessage(entities, nowMs) }], {
                now: '2026-06-01 23:59'
            });
            for (const question of questions) {
                const [from, to] = [question.origin, question.destination].map(([point]) => point.name ?? point);
                const time = isoAt(msAt('0:00') + question.minute * MINUTE_MS)
                    .slice(0, 16)
                    .replace('T', ' ');
                const { routes } = await api.plan(from, to, time, {
                    mode: question.arriveBy ? 'arrival' : 'departure'
                });
                const [best = null] = routes
                    .map(route => ({
                        minute: minuteOf((route.shortcut ?? route)[question.arriveBy ? 'departAt' : 'arriveAt']),
                        transfers: route.transfers
                    }))
                    .sort(
                        (a, b) =>
                            (question.arriveBy ? b.minute - a.minute : a.minute - b.minute) || a.transfers - b.transfers
                    );
                assert.deepEqual(best, searchExhaustively(runs, poles, question), JSON.stringify(question));
                routes.forEach(route => assertRideable(route, runs));
                transfersSeen.add(best?.transfers);
            }
        }),
        { seed: SEED, numRuns: 150, endOnFailure: true }
    );
    assert([undefined, 0, 1, 2].every(transfers => transfersSeen.has(transfers)));
});
