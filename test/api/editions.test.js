import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { calendarRow, zipFeed } from '../../dev/GtfsZip.js';
import { range } from '../../functions/common/Lists.js';
import { dayOfDate } from '../../functions/common/Time.js';
import { editionOn, spansInService, withEdition, withoutSpent } from '../../functions/nightly/refresh/Editions.js';
import { readFeedStates } from '../../functions/nightly/refresh/FeedStates.js';
import { troubledFeeds } from '../../functions/nightly/refresh/FeedStatus.js';
import { SEED } from '../support/Fuzzing.js';
import { dated, hosted, serves, servesRevisions, zipAt } from '../support/HostedFeed.js';
import { fareTables, tinyFeed } from '../support/TinyFeed.js';

const MARCH = zipAt('8:00', dated('20260101', '20260630'));
const APRIL = zipAt('9:00', dated('20260401', '20261231'));
const AROUND_APRIL = ['2026-03-31', '2026-04-01'];

const TEN_BUSES = tinyFeed(range(10, 20).map(minute => `R1: A 8:${minute}, B 9:${minute}`));
const busCount = async (api, date) => (await api.times('A', date)).split(' ').length;

const withRevisions = (t, now, revisions) =>
    hosted(t, { now: `${now} 3:10`, query: '?rid=current', first: servesRevisions(revisions) });

async function statusOf({ documents, entries }, date) {
    const troubled = troubledFeeds(entries, await readFeedStates(documents, entries), dayOfDate(date));
    return troubled.map(({ statuses, causes }) => `${statuses}: ${causes}`).join();
}

for (const [name, onFirstDay] of Object.entries({
    'becomes current': { current: APRIL, next: 404 },
    'is gone while the current one is still old': { next: 404 },
    'is gone and the main URL fails': { current: 503, next: 404 }
})) {
    test(`a coming revision starts on its own day, on which it ${name}`, async t => {
        const revisions = { current: MARCH, next: APRIL };
        const api = await withRevisions(t, '2026-03-28', revisions);
        assert.deepEqual(await api.timesOn(...AROUND_APRIL), ['8:00', '9:00']);
        Object.assign(revisions, onFirstDay);
        await api.refreshOn('2026-04-01');
        assert.deepEqual(await api.timesOn(...AROUND_APRIL), ['8:00', '9:00']);
        revisions.next = zipAt('10:00', dated('20261001', '20261231'));
        await api.refreshOn('2026-04-10');
        assert.deepEqual(await api.timesOn('2026-04-10', '2026-10-01'), ['9:00', '10:00']);
    });
}

test('a revision that replaces the file early leaves the current one in service until it starts', async t => {
    const api = await hosted(t, { now: '2026-03-28 3:10', first: serves(MARCH) });
    api.host.respond = serves(APRIL);
    await api.refresh();
    await api.refresh();
    assert.deepEqual(await api.timesOn(...AROUND_APRIL), ['8:00', '9:00']);
});

test('a correction to the current timetable does not displace the coming one', async t => {
    const revisions = { current: MARCH, next: APRIL };
    const api = await withRevisions(t, '2026-03-20', revisions);
    revisions.current = zipAt('8:05', dated('20260325', '20260630'));
    await api.refreshOn('2026-03-25');
    assert.deepEqual(await api.timesOn(...AROUND_APRIL), ['8:05', '9:00']);
});

test('a coming revision that claims to have begun waits until it is current, or the current one ends', async t => {
    const revisions = { current: MARCH, next: zipAt('9:00') };
    const api = await withRevisions(t, '2026-06-02', revisions);
    assert.deepEqual(await api.timesOn('2026-06-30', '2026-07-01'), ['8:00', '9:00']);
    Object.assign(revisions, { current: revisions.next, next: 404 });
    await api.refreshOn('2026-06-15');
    assert.deepEqual(await api.timesOn('2026-06-15'), ['9:00']);
});

const FROM_JULY = [calendarRow('daily', '1111111', '20260701', '20261231')];
const EARLY_JULYS = {
    'dated from that day': zipAt('9:00', { calendar: FROM_JULY, ...dated('20260620', '20261231') }),
    'with a leftover April date': zipAt('9:00', {
        calendar: FROM_JULY,
        calendar_dates: [{ service_id: 'daily', date: '20260429', exception_type: 1 }]
    }),
    'with a leftover Sunday service': zipFeed(
        tinyFeed(['R1: A 9:00, B 12:00', 'R1 service=sunday: A 9:30, B 12:00'], {
            calendar: [...FROM_JULY, calendarRow('sunday', '0000001', '20260401', '20261231')]
        })
    )
};

for (const [name, july] of Object.entries(EARLY_JULYS)) {
    test(`June keeps its buses when July's revision appears on the 20th, ${name}`, async t => {
        const api = await hosted(t);
        api.host.respond = serves(july);
        await api.refreshOn('2026-06-20');
        assert.deepEqual(await api.timesOn('2026-06-20', '2026-06-22', '2026-06-30', '2026-07-01'), [
            '8:00',
            '8:00',
            '8:00',
            '9:00'
        ]);
    });
}

test('a new edition that closes for some days, or ends Sunday service, is believed at once', async t => {
    const api = await hosted(t);
    const closed = ['20260603', '20260604'].map(date => ({ service_id: 'daily', date, exception_type: 2 }));
    api.host.respond = serves(
        zipAt('9:00', { calendar: [calendarRow('daily', '1111110', '20260603', '20261231')], calendar_dates: closed })
    );
    await api.refreshOn('2026-06-03');
    assert.deepEqual(await api.timesOn('2026-06-03', '2026-06-05', '2026-06-07'), ['', '9:00', '']);
});

test('the current timetable resumes, with its fares, after a revision for 13 to 16 August', async t => {
    const revisions = {
        current: zipAt('8:00', fareTables('R1 200')),
        next: zipAt('9:00', dated('20260813', '20260816'))
    };
    const api = await withRevisions(t, '2026-08-01', revisions);
    const days = ['2026-08-12', '2026-08-13', '2026-08-16', '2026-08-17'];
    assert.deepEqual(await api.timesOn(...days), ['8:00', '9:00', '9:00', '8:00']);
    assert.equal((await api.between('A', 'B', { date: days[3] })).rides[0].fareYen, 200);
    // A new zip of the ordinary timetable does not cut the special one short.
    revisions.current = zipAt('8:00', fareTables('R1 210'));
    await api.refreshOn(days[1]);
    assert.deepEqual(await api.timesOn(...days.slice(1)), ['9:00', '9:00', '8:00']);
    Object.assign(revisions, { current: revisions.next, next: 404 });
    await api.refreshOn(days[1]);
    await api.refreshOn(days[3]);
    assert.deepEqual(await api.timesOn(days[3]), ['8:00']);
});

test('a timetable that was replaced months ago does not come back when its successor ends', async t => {
    const api = await hosted(t);
    api.host.respond = serves(zipAt('9:00', dated('20260603', '20260930')));
    await api.refreshOn('2026-06-03');
    await api.refreshOn('2026-09-20');
    assert.equal((await api.timetable('A', { date: '2026-10-01' })).published, false);
    assert.equal(await statusOf(api, '2026-09-20'), 'expiring: no later timetable is published');
    assert.deepEqual(api.loggedAt('error'), []);

    await api.refreshOn('2026-10-01');
    await api.refreshOn('2026-10-02');
    assert.equal(await statusOf(api, '2026-10-02'), 'expired: no later timetable is published');
    assert.deepEqual(
        api.loggedAt('error').map(line => line.split('. ').at(-1)),
        ['Riders have lost all or much of the timetables of 1: feed0']
    );
});

const HELD_FOR_GOOD = {
    'an expired zip': [zipAt('7:00', dated('20260101', '20260331')), /it ended on 2026-03-31/],
    'a zip whose stop_times.txt is cut to a tenth': [
        zipFeed({ ...TEN_BUSES, stop_times: TEN_BUSES.stop_times.slice(0, 2) }),
        /90% less service/
    ],
    'a zip whose stop_times.txt is cut by a third': [
        zipFeed({ ...TEN_BUSES, stop_times: TEN_BUSES.stop_times.slice(0, 14) }),
        /30% less service/
    ],
    'a zip whose trips.txt is cut': [zipFeed({ ...TEN_BUSES, trips: TEN_BUSES.trips.slice(0, 6) }), /40% less service/]
};

for (const [name, [zip, cause]] of Object.entries(HELD_FOR_GOOD)) {
    test(`${name} is held back for as long as the good one is valid`, async t => {
        const api = await hosted(t, { first: serves(zipFeed(TEN_BUSES)) });
        api.host.respond = serves(zip);
        for (const date of ['2026-06-03', '2026-06-04', '2026-09-01']) {
            assert.equal((await api.refreshOn(date)).heldBack, 1);
            assert.equal(await busCount(api, date), 10);
        }
        assert.match(api.loggedAt('warn')[0], cause);
        assert.match(await statusOf(api, '2026-09-01'), /^held back: /);
    });
}

test('a real large cut gets in after three days, or on its first day if it was announced', async t => {
    const api = await hosted(t, { first: serves(zipFeed(TEN_BUSES)) });
    const counts = [];
    for (const [at, date] of ['2026-06-03', '2026-06-05', '2026-06-06'].entries()) {
        // Some publishers make a new zip every night.
        api.host.respond = serves(zipAt(`9:0${at}`));
        await api.refreshOn(date);
        counts.push(await busCount(api, date));
    }
    assert.deepEqual(counts, [10, 10, 1]);
    await api.refreshOn('2026-06-07');
    assert.equal(api.loggedAt('error').length, 1);

    const announced = await withRevisions(t, '2026-03-31', { current: zipFeed(TEN_BUSES), next: APRIL });
    assert.equal(await busCount(announced, '2026-04-01'), 1);
});

test('a zip that has lost its last few rows, or lets nobody board, waits for its publisher to mend it', async t => {
    const whole = tinyFeed(range(10, 30).map(minute => `R1: A 8:${minute}, B 9:${minute}`));
    const api = await hosted(t, { first: serves(zipFeed(whole)) });
    async function countAfter(date, stopTimes) {
        api.host.respond = serves(zipFeed({ ...whole, stop_times: stopTimes }));
        await api.refreshOn(date);
        return busCount(api, date);
    }
    const [closed, cut] = [whole.stop_times.map(row => ({ ...row, pickup_type: 1 })), whole.stop_times.slice(0, -2)];
    assert.deepEqual(
        [
            await countAfter('2026-06-03', closed),
            await countAfter('2026-06-04', cut),
            await countAfter('2026-06-07', cut)
        ],
        [20, 20, 19]
    );
});

test('the days that an expired zip was up do not count towards confirming a cut', async t => {
    const api = await hosted(t, { first: serves(zipFeed(TEN_BUSES)) });
    api.host.respond = serves(HELD_FOR_GOOD['an expired zip'][0]);
    await api.refreshOn('2026-06-03');
    api.host.respond = serves(zipAt('9:00'));
    await api.refreshOn('2026-06-10');
    assert.equal(await busCount(api, '2026-06-10'), 10);
});

test('a valid zip that is older than the one in service has to stay up for three days', async t => {
    const api = await hosted(t, { first: serves(APRIL) });
    api.host.respond = serves(MARCH);
    await api.refreshOn('2026-06-03');
    assert.deepEqual(await api.timesOn('2026-06-10'), ['9:00']);
    await api.refreshOn('2026-06-06');
    assert.deepEqual(await api.timesOn('2026-06-10', '2026-07-01'), ['8:00', '9:00']);
});

test('whatever editions arrive in a month, each coming day that any of them covers has exactly one', () => {
    const arrival = fc.record({ firstDay: fc.nat(60), length: fc.nat(40), isComing: fc.boolean() });
    fc.assert(
        fc.property(fc.array(arrival, { minLength: 1, maxLength: 10 }), arrivals => {
            const all = arrivals.map((each, at) => ({
                ...each,
                key: at,
                lastDay: each.firstDay + each.length,
                takenOn: at * 3
            }));
            const today = all.at(-1).takenOn;
            const held = all.reduce(
                (editions, added) => withoutSpent(withEdition(editions, added), added.key, added.takenOn),
                []
            );
            const spans = spansInService(held, today);
            for (const day of range(today, 101)) {
                const serving = spans.filter(span => span.firstDay <= day && day <= span.lastDay);
                assert.equal(serving.length, editionOn(all, day) ? 1 : 0);
                assert.ok(serving.every(({ edition }) => editionOn([edition], day)));
            }
        }),
        { seed: SEED }
    );
});
