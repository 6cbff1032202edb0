import assert from 'node:assert/strict';
import { test } from 'node:test';

import { LineStopsAnswer } from '../../functions/common/schemas/Timetables.js';
import { late, leaves, marked, skips, update, withLive } from '../support/LiveLine.js';
import { hhmm } from '../support/TestBackend.js';

test("a bus's stops have the times that its board shows, also for an extra bus", async t => {
    const extra = marked('ADDED', { tripId: 'x', routeId: 'R1' }, [leaves('A', '8:30'), leaves('C', '8:38')]);
    const api = await withLive(t, {
        now: '7:58',
        trips: ['R1: A 8:00, B 8:05, C 8:10, D 8:15'],
        entities: [update([late(1, 420), skips(3)]), extra]
    });
    async function stopsOf({ lineId, stopId, tripId, scheduledTime: time }) {
        const { stops } = await api.ask(LineStopsAnswer, `/lines/${lineId}/stops`, { stopId, tripId, time });
        return stops
            .map(stop => (stop.isSkipped ? '-' : stop.time ? hhmm(stop.realtimeTime ?? stop.time) : 'gone'))
            .join(' ');
    }
    const { buses } = await api.approach('A');
    assert.deepEqual(await Promise.all(buses.map(stopsOf)), ['8:07 8:12 - 8:22', '8:30 - 8:38 -']);

    api.later('8:09', [update([late(2, 420)])]);
    assert.equal(await stopsOf((await api.approach('B')).buses[0]), 'gone 8:12 8:17 8:22');
});
