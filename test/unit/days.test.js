import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { dayTypeOf, timetableDayAt } from '../../functions/common/Days.js';
import { dateOfDay, dayOfDate, isoAt, japanClock, countdownMinutes } from '../../functions/common/Time.js';
import { SEED } from '../support/Fuzzing.js';

process.env.TZ = 'America/Los_Angeles';

test('the timetable day turns at 04:00 in Japan', () => {
    const dayAt = time => dateOfDay(timetableDayAt(Date.parse(`2026-06-02T${time}+09:00`)));
    assert.deepEqual(['03:59:59', '04:00:00'].map(dayAt), ['2026-06-01', '2026-06-02']);
});

test('Sundays and national holidays are holidays, on a Saturday too', () => {
    const dates = ['2026-06-05', '2026-06-06', '2026-06-07', '2026-05-06', '2026-09-22', '2028-01-01'];
    assert.deepEqual(dates.map(dayOfDate).map(dayTypeOf), [
        'weekday',
        'saturday',
        'holiday',
        'holiday',
        'holiday',
        'holiday'
    ]);
});

test('minutes to arrival round up and stop at 0', () => {
    assert.deepEqual(
        [-90_000, 0, 1, 60_000, 60_001].map(ms => countdownMinutes(ms, 0)),
        [0, 0, 1, 1, 2]
    );
});

test("Japan's clock is read rightly at any moment, in a zone with daylight saving", () => {
    const tokyo = new Intl.DateTimeFormat('sv', { timeZone: 'Asia/Tokyo', dateStyle: 'short', timeStyle: 'medium' });
    const nearChange = fc
        .integer({ min: -86_400, max: 86_400 })
        .map(offset => Date.parse('2026-03-08T10:00Z') / 1000 + offset);
    fc.assert(
        fc.property(fc.oneof(nearChange, fc.integer({ min: 1e9, max: 2e9 })), seconds => {
            assert.equal(japanClock(seconds * 1000).format('YYYY-MM-DD HH:mm:ss'), tokyo.format(seconds * 1000));
            assert.equal(Date.parse(isoAt(seconds * 1000)), seconds * 1000);
        }),
        { seed: SEED }
    );
});
