import assert from 'node:assert/strict';
import { test } from 'node:test';

import pLimit from 'p-limit';

import { encodeMessage } from '../../dev/RealtimeMessage.js';
import { range } from '../../functions/common/Lists.js';
import { LIVE_FEED_LIMITS } from '../../functions/serving/live/LiveFeeds.js';
import { startBackend } from '../support/TestBackend.js';
import { tinyFeed } from '../support/TinyFeed.js';

const onTime = nowMs =>
    encodeMessage([{ tripUpdate: { trip: { tripId: 't1' }, delay: 0, vehicle: { id: 'bus' } } }], nowMs);

const FAULTS = {
    slow: () => {},
    down: response => response.sendStatus(503),
    'cut off': response => response.destroy(),
    oversized: response => response.send(Buffer.alloc(LIVE_FEED_LIMITS.maxBytes + 1)),
    'a web page': response => response.send('<!DOCTYPE html><title>Not found</title>'),
    empty: response => response.end()
};

for (const [fault, respond] of Object.entries(FAULTS)) {
    test(`a live feed that is ${fault} costs its own live data and nothing else`, async t => {
        const feeds = [tinyFeed(['R1: A 7:10, B 7:20']), { tables: tinyFeed(['R2: A 7:15, C 7:25']), live: onTime }];
        const api = await startBackend(t, feeds, { imports: false, limits: { live: LIVE_FEED_LIMITS } });
        api.site.app.get('/faulty', (_request, response) => respond(response));
        api.entries[0].realtime = { tripUpdates: `${api.site.url}/faulty` };
        await api.refresh();
        assert.deepEqual(
            (await api.approach('A')).buses.map(bus => bus.status),
            ['scheduled', 'waiting']
        );
    });
}

test('a thousand riders cause one fetch in 15 s, and none of a feed that they do not need', async t => {
    const fetches = { A: 0, X: 0 };
    const counted = (from, to) => ({
        tables: tinyFeed([`R1: ${from} 7:10, ${to} 7:20`]),
        live: nowMs => (fetches[from]++, onTime(nowMs))
    });
    const api = await startBackend(t, [counted('A', 'B'), counted('X', 'Y')]);
    const query = { stopId: (await api.stop('A')).id };
    const answers = await pLimit(100).map(range(0, 1000), rider =>
        api.send('/approach', { query, token: `rider${rider}` })
    );
    assert(answers.every(({ body }) => body.buses[0].status === 'waiting'));
    assert.deepEqual(fetches, { A: 1, X: 0 });
    api.clock.ms += 15_000;
    await api.approach('A');
    assert.deepEqual(fetches, { A: 2, X: 0 });
});
