import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { timetableDayAt } from '../../functions/common/Days.js';
import { range } from '../../functions/common/Lists.js';
import { MINUTE_MS } from '../../functions/common/Time.js';
import { calendarRow } from '../../dev/GtfsZip.js';
import { boardOf, trueExtent } from '../../includes/approach/Board.js';
import { cardRides } from '../../includes/clips/CardRides.js';
import { comingRides, ridesWithNextDay } from '../../includes/rides/ComingRides.js';
import { hhmm, msAt, startBackend } from '../support/TestBackend.js';
import { tinyFeed } from '../support/TinyFeed.js';

// The app shows an answer for up to 7 days. These tests read one long after the server gave it.

const TRIPS = [
    ...range(6, 25).flatMap(hour =>
        [10, 25, 40].map(minute => `R1 service=weekday: B ${hour}:${minute}, C ${hour}:${minute + 9}`)
    ),
    'R1 service=saturday: B 10:00, C 10:09',
    'R2: B 9:00, A 9:20',
    'R2 service=alternate: B 17:00, A 17:20'
];

const ridesAt = (answer, nowMs) => comingRides(answer, ridesWithNextDay(answer), nowMs);
const boardAt = (answer, nowMs) => boardOf(answer, answer.buses, { nowMs, isRecent: false });

test('a free card shows the five rides that it has, and says when they have run out', async t => {
    const api = await startBackend(t, [tinyFeed(TRIPS)], { now: '8:00' });
    function cardAt(answer, time) {
        const { rides, ending } = cardRides(ridesAt(answer, msAt(time)), answer, timetableDayAt(msAt(time)));
        return [...rides.map(ride => hhmm(ride.departAt)), ending].join(' ').trim();
    }
    const morning = await api.between('B', 'C', {});
    assert.equal(cardAt(morning, '8:00'), '8:10 8:25 8:40');
    assert.equal(cardAt(morning, '8:41'), '9:10 9:25 runOut');
    assert.equal(cardAt(morning, '9:26'), 'runOut');

    api.clock.ms = msAt('23:50');
    const night = await api.between('B', 'C', {});
    assert.equal(cardAt(night, '23:50'), '0:10 0:25 0:40 last');
    assert.equal(cardAt(night, '2026-06-03 0:41'), '6:10 noRide');
    assert.equal(cardAt(night, '2026-06-03 6:00'), '6:10 runOut');
    assert.equal(cardAt(night, '2026-06-03 6:11'), 'runOut');
});

test('an old answer names the same next bus as a new one, or says that it has run out', async t => {
    const api = await startBackend(t, [tinyFeed(TRIPS)]);
    const readers = [
        [() => api.approach('B'), boardAt],
        [() => api.between('B', 'C', {}), ridesAt],
        [() => api.between('B', 'A', {}), ridesAt]
    ];
    const leadOf = ({ state, buses, rides }) => [state, (buses ?? rides)[0]?.scheduledTime];
    const ages = fc.oneof(fc.nat(90), fc.nat(2 * 1440));
    await fc.assert(
        fc.asyncProperty(fc.constantFrom(...readers), fc.nat(7 * 1440), ages, async ([ask, read], start, age) => {
            api.clock.ms = msAt('7:00') + start * MINUTE_MS;
            const old = await ask();
            api.clock.ms += age * MINUTE_MS;
            const [aged, fresh] = [old, await ask()].map(answer => read(answer, api.clock.ms));
            assert.notEqual(fresh.state, 'runOut');
            assert.deepEqual(leadOf(aged), aged.state === 'runOut' ? ['runOut', undefined] : leadOf(fresh));
        }),
        { seed: 18, numRuns: 120 }
    );
});

function withUnpublishedLine(t, now) {
    const calendar = [
        calendarRow('daily', '1111111', '20260101', '20261231'),
        calendarRow('old', '1111111', '20260101', '20260531')
    ];
    const feed = tinyFeed(['R1: A 8:00, B 8:10, C 8:20', 'R2 service=old: A 9:00, C 9:10'], { calendar });
    return startBackend(t, [feed], { now });
}

test('a board does not claim to list every bus while one of its lines has no timetable', async t => {
    const api = await withUnpublishedLine(t, '7:50');
    const toC = async from =>
        (
            await api.send('/stoptostop', {
                query: { fromStopId: (await api.place(from)).stopId, toStopId: (await api.place('C')).stopId }
            })
        ).body;
    for (const boardAt of [api.approach, toC]) {
        assert.equal(trueExtent('すべて', await boardAt('A')), 'すべて（時刻表がまだ公開されていない系統を除く）');
        assert.equal(trueExtent('すべて', await boardAt('B')), 'すべて');
    }
});

test("after the last bus, one unpublished line does not make the whole stop's timetable unpublished", async t => {
    const api = await withUnpublishedLine(t, '23:50');
    const answer = await api.approach('A');
    assert.equal(boardOf(answer, answer.buses, { nowMs: api.clock.now(), isRecent: true }).state, 'noneKnownToday');
});
