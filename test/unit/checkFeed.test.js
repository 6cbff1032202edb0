import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';

import { zipFeed } from '../../dev/GtfsZip.js';
import { THREE_DAY_TYPES } from '../support/DayTypes.js';
import { tinyFeed } from '../support/TinyFeed.js';

test('feeds:check lists raw names, unknown services, repeated trips and unlisted holidays', t => {
    const feed = tinyFeed([...THREE_DAY_TYPES, THREE_DAY_TYPES[0]], {
        calendar_dates: [{ service_id: 'weekdays', date: '20260720', exception_type: 2 }]
    });
    Object.assign(feed.stops[0], { stop_name: '★本町', platform_code: 'P_001' });
    Object.assign(feed.stops[1], { stop_name: '港［国道］（２番のりば）' });
    feed.trips[0].trip_headsign = '港行き（本町経由）';
    feed.trips[2].trip_headsign = '港［国道］';
    feed.trips[1].trip_headsign = '港（本町 経';
    const folder = mkdtempSync(join(tmpdir(), 'feed-'));
    t.after(() => rmSync(folder, { recursive: true }));
    writeFileSync(join(folder, 'feed.zip'), zipFeed(feed));

    const lines = execFileSync(process.execPath, ['scripts/check-feed.js', join(folder, 'feed.zip')], {
        encoding: 'utf8'
    }).split('\n');
    assert.deepEqual(
        lines.filter(line => /raw|service_id|repeat|holiday/.test(line)),
        [
            '- Sunday service is assumed on 17 holidays that it does not list, from 2026-01-01',
            '- Trips that only repeat another: 1',
            '- These signs still look raw: 港（本町 経',
            '- These stops still look raw: ★本町',
            '- These poles still look raw: P_001',
            '- Left out of calendar_dates.txt: 1 × service_id that is in neither calendar.txt nor trips.txt (first: line 2, "weekdays")'
        ]
    );
});
