import assert from 'node:assert/strict';
import { test } from 'node:test';

import { startBackend } from '../support/TestBackend.js';
import { tinyFeed } from '../support/TinyFeed.js';

test('the same bus in two feeds is shown once, but two buses in one feed are two', async t => {
    const bus = 'R1: A 8:00, B 8:10';
    const api = await startBackend(t, [tinyFeed([bus, bus]), tinyFeed([bus, 'R1: A 9:00, B 9:10'])]);
    assert.equal(await api.times('A'), '8:00 8:00 9:00');
    assert.equal((await api.between('A', 'B')).rides.length, 3);
});
