import assert from 'node:assert/strict';
import { test } from 'node:test';

import { MARINE_DAY, THREE_DAY_TYPES } from '../support/DayTypes.js';
import { startBackend } from '../support/TestBackend.js';
import { tinyFeed } from '../support/TinyFeed.js';

test('a feed that lists no holidays runs its Sunday service on one', async t => {
    const api = await startBackend(t, [tinyFeed(THREE_DAY_TYPES)]);
    assert.equal(await api.times('A', MARINE_DAY), '9:00');
    assert.equal((await api.timetable('A', { date: MARINE_DAY })).dayType, 'holiday');
});

test('a holiday that the feed does list, or a feed without a Sunday service, is taken at its word', async t => {
    const listed = tinyFeed(THREE_DAY_TYPES, {
        calendar_dates: [{ service_id: 'saturday', date: '20260720', exception_type: 1 }]
    });
    const api = await startBackend(t, [listed, tinyFeed(['R2 service=weekday: C 7:00, D 7:10'])]);
    assert.deepEqual([await api.times('A', MARINE_DAY), await api.times('C', MARINE_DAY)], ['7:00 8:00', '7:00']);
});
