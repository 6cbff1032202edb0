import assert from 'node:assert/strict';
import { test } from 'node:test';

import { calendarRow } from '../../dev/GtfsZip.js';
import { range } from '../../functions/common/Lists.js';
import { dateOfDay, dayOfDate, weekdayOf } from '../../functions/common/Time.js';
import { isDayAssumed, isRunAssumed } from '../../functions/network/AssumedHolidays.js';
import { MARINE_DAY, THREE_DAY_TYPES } from '../support/DayTypes.js';
import { callsAt, departuresAt, linkFeeds, timesAt } from '../support/LinkedFeeds.js';
import { startBackend, TUESDAY } from '../support/TestBackend.js';
import { tinyFeed } from '../support/TinyFeed.js';

const row = (service, type, date = MARINE_DAY) => ({
    service_id: service,
    date: date.replaceAll('-', ''),
    exception_type: type
});

/** Rows that add a service on some days of the week, all summer and on holidays too. */
const everyWeek = (service, weekdays) =>
    range(dayOfDate('2026-06-01'), dayOfDate('2026-09-01'))
        .filter(day => weekdays.includes(weekdayOf(day)))
        .map(day => row(service, 1, dateOfDay(day)));

const MONDAY_TO_FRIDAY = [1, 2, 3, 4, 5];

/** A function from a Stop to its times on the holiday, followed by `assumed` where they are. */
async function holidayOf(feed) {
    const network = await linkFeeds([feed]);
    const isAssumed = stop => isDayAssumed(network, callsAt(network, stop), dayOfDate(MARINE_DAY));
    return stop => `${timesAt(network, stop, MARINE_DAY)} ${isAssumed(stop) ? 'assumed' : ''}`.trim();
}

test('a feed that lists no holidays runs its Sunday service on one', async t => {
    const api = await startBackend(t, [tinyFeed(THREE_DAY_TYPES)]);
    assert.equal(await api.times('A', MARINE_DAY), '9:00');
    assert.equal((await api.timetable('A', { date: MARINE_DAY })).dayType, 'holiday');
});

test('a run or a day is called assumed only where the assumption changes something', async () => {
    const feed = tinyFeed([...THREE_DAY_TYPES, 'R2: A 10:00, C 10:10, D 10:20', 'R3 service=weekday: E 7:00, F 7:10']);
    const network = await linkFeeds([feed]);
    const runsOn = date => departuresAt(network, 'A', date).map(run => isRunAssumed(network, run));
    assert.deepEqual(
        [runsOn(MARINE_DAY), runsOn(TUESDAY)],
        [
            [true, false],
            [false, false]
        ]
    );
    assert.deepEqual(['A', 'C', 'E'].map(await holidayOf(feed)), ['9:00 10:00 assumed', '10:10', 'assumed']);
});

test('a holiday that the feed does list, or a feed without a Sunday service, is taken at its word', async () => {
    const listing = async (...rows) => (await holidayOf(tinyFeed(THREE_DAY_TYPES, { calendar_dates: rows })))('A');
    assert.equal(await listing(row('saturday', 1), row('weekday', 2)), '8:00');
    assert.equal(await listing(row('sunday', 1), row('weekday', 2)), '9:00');
    assert.equal(await listing(row('weekday', 2)), '');
    assert.equal((await holidayOf(tinyFeed(['R2 service=weekday: C 7:00, D 7:10'])))('C'), '7:00');
});

test('a holiday that one depot lists is still assumed for another', async () => {
    const feed = tinyFeed(
        [...THREE_DAY_TYPES, 'R2 service=westWeek: C 7:30, D 7:40', 'R2 service=westSunday: C 9:30, D 9:40'],
        {
            calendar_dates: [row('saturday', 1), row('weekday', 2)]
        }
    );
    feed.calendar.push(
        calendarRow('westWeek', '1111100', '20260101', '20261231'),
        calendarRow('westSunday', '0000001', '20260101', '20261231')
    );
    assert.deepEqual(['A', 'C'].map(await holidayOf(feed)), ['8:00', '9:30 assumed']);
});

test('a line for Sundays only gets no bus on a holiday that its agency lists without it', async () => {
    const feed = tinyFeed([...THREE_DAY_TYPES, 'R2 service=market: C 9:30, D 9:40'], {
        calendar_dates: [row('sunday', 1), row('weekday', 2)]
    });
    feed.calendar.push(calendarRow('market', '0000001', '20260101', '20261231'));
    assert.equal((await holidayOf(feed))('C'), '');
});

test('rows that every ordinary weekday has do not list a holiday', async () => {
    const feed = tinyFeed([...THREE_DAY_TYPES, 'R1 service=extra: A 7:30, B 7:40'], {
        calendar_dates: everyWeek('extra', MONDAY_TO_FRIDAY)
    });
    assert.equal((await holidayOf(feed))('A'), '9:00 assumed');
});

test('a calendar that is only a list of dates is judged the same way, and a one-off Sunday is not copied', async () => {
    const dates = [
        ...everyWeek('weekday', MONDAY_TO_FRIDAY),
        ...everyWeek('saturday', [6]),
        ...everyWeek('sunday', [0]),
        row('festival', 1, '2026-07-19')
    ];
    const feed = tinyFeed([...THREE_DAY_TYPES, 'R1 service=festival: A 21:00, B 21:10'], {
        calendar: [],
        calendar_dates: dates
    });
    assert.equal((await holidayOf(feed))('A'), '9:00 assumed');
});

test('coaches and routes say that they rest on it', async t => {
    const api = await startBackend(t, [{ tables: tinyFeed(THREE_DAY_TYPES), lineKinds: { R1: 'highway' } }]);
    const [from, to] = await Promise.all(['A', 'B'].map(async name => (await api.stop(name)).id));
    for (const date of [MARINE_DAY, TUESDAY]) {
        const { body } = await api.send('/highway', { query: { from, to, date } });
        assert.equal(body.rides[0].assumedHoliday, date === MARINE_DAY);
        assert.equal((await api.plan('A', 'B', `${date} 6:00`)).assumedHoliday, date === MARINE_DAY);
    }
});
