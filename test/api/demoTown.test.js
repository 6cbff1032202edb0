import assert from 'node:assert/strict';
import { test } from 'node:test';

import { RIDER_POSITION } from '../../dev/demo/TownMap.js';
import { NearbyAnswer } from '../../functions/common/schemas/Boards.js';
import { isoAt, MINUTE_MS } from '../../functions/common/Time.js';
import { startDemoTown } from '../support/DemoTown.js';

test('the demo town imports whole, and has live buses near its rider at any hour of any kind of day', async t => {
    const api = await startDemoTown(t, { now: '2034-12-29 0:00' });
    assert.deepEqual(
        api.logged.filter(line => line.includes('left out')),
        []
    );
    assert.equal((await api.stop('みなと駅前')).municipality, '静岡県みなと市');
    for (let step = 0; step < 120; step++, api.clock.ms += 53 * MINUTE_MS) {
        const { stops } = await api.ask(NearbyAnswer, '/stops/nearby', RIDER_POSITION);
        assert(
            stops.some(stop => [stop.next, ...stop.later].some(bus => bus.approach)),
            isoAt(api.clock.ms)
        );
    }
});
