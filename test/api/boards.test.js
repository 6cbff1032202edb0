import assert from 'node:assert/strict';
import { test } from 'node:test';

import { positionAt } from '../../dev/demo/TownMap.js';
import { NearbyAnswer } from '../../functions/common/schemas/Boards.js';
import { feedOfPoles } from '../support/PoleFeed.js';
import { hhmm, iso, startBackend } from '../support/TestBackend.js';
import { tinyFeed } from '../support/TinyFeed.js';

test('nearby gives the three nearest within 800 m, each with its soonest bus', async t => {
    const api = await startBackend(
        t,
        [
            feedOfPoles([
                ['一', 700],
                ['二', 100],
                ['三', 400],
                ['四', 790],
                ['五', 2000]
            ])
        ],
        { now: '23:00' }
    );
    const near = async east => (await api.ask(NearbyAnswer, '/stops/nearby', positionAt(east, 0))).stops;
    assert.deepEqual(
        (await near(0)).map(stop => `${stop.name} ${stop.distanceMeters} ${hhmm(stop.next.scheduledTime)}`),
        ['二 100 8:11', '三 400 8:12', '一 700 8:10']
    );
    assert.deepEqual(await near(2810), []);
});

test("stop to stop gives today's five nearest, by departure or by arrival", async t => {
    const api = await startBackend(t, [
        tinyFeed([6, 7, 8, 9, 10, 11, 12, 13].map(hour => `R1: A ${hour}:00, B ${hour}:30`))
    ]);
    const hours = async (time, mode) =>
        (await api.between('A', 'B', { time: iso(time), mode })).rides.map(ride => parseInt(hhmm(ride.departAt)));
    assert.deepEqual(await hours('7:00', 'departure'), [7, 8, 9, 10, 11]);
    assert.deepEqual(await hours('12:01', 'departure'), [13]);
    assert.deepEqual(await hours('12:30', 'arrival'), [8, 9, 10, 11, 12]);
    assert.equal((await api.between('B', 'A')).connected, false);
});
