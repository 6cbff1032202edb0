import assert from 'node:assert/strict';
import { test } from 'node:test';

import { startBackend } from '../support/TestBackend.js';
import { tinyFeed } from '../support/TinyFeed.js';

test('a loop that is signed with each next stop is shown by its far end, then by its last stop', async t => {
    const feed = tinyFeed(['R1: A 8:00, B 8:05, D 8:10, C 8:15, A 8:20']);
    feed.stop_times.forEach((row, at) => (row.stop_headsign = 'BDCA'[at]));
    const api = await startBackend(t, [feed]);
    const signAt = async stop => (await api.timetable(stop)).departures[0].headsign;
    assert.deepEqual([await signAt('A'), await signAt('D')], ['D 方面', 'A']);
});
