import assert from 'node:assert/strict';
import { test } from 'node:test';

import { NOT_LIVE } from '../../functions/common/Buses.js';
import { departedWords } from '../../includes/buses/BusWords.js';
import { afterThat } from '../../includes/clips/ClipWords.js';
import { brightened } from '../../includes/LineColors.js';
import { busStatuses, liveAsOf, spokenCountdown, spokenStatuses } from '../../includes/live/BusStatus.js';
import { lineName, towardLabel } from '../../includes/text/LineWords.js';
import { iso, msAt } from '../support/TestBackend.js';

const BUS = { ...NOT_LIVE, scheduledTime: iso('9:00') };

test('a direction is headed by its commonest two destinations', () => {
    assert.deepEqual(
        [['県立病院'], ['県立病院', '大学前方面', '桜台'], ['右回り'], ['県立病院', '右回り']].map(towardLabel),
        ['県立病院 方面', '県立病院・大学前 方面ほか', '右回り', '県立病院 方面／右回り']
    );
});

test('a scheduled bus counts down from its day and time to its last minute', () => {
    assert.deepEqual(
        ['2026-06-01 23:00', '7:20', '7:21', '9:00', '9:01'].map(now => spokenCountdown(BUS, msAt(now))),
        ['明日9:00発', '9:00発', 'あと99分', 'まもなく発車予定', '']
    );
});

test('a bus that may not stop gives its day and time, but no countdown', () => {
    assert.deepEqual(
        ['2026-06-01 23:00', '8:50', '9:00'].map(now => spokenCountdown({ ...BUS, mayNotStop: true }, msAt(now))),
        ['明日9:00発', '', '']
    );
});

test("a late bus gives its forecast beside the timetable's time", () => {
    const late = { ...BUS, status: 'running', realtimeTime: iso('9:18'), approach: { stopsAway: 6 } };
    assert.equal(spokenStatuses(busStatuses(late, { showsForecast: true })), '6個前、約18分遅れ、9:18発の見込み');
    const ride = { ...late, realtimeArrival: iso('9:35') };
    assert.equal(busStatuses(ride, { showsForecast: true }).at(-1).label, '9:18発 → 9:35着の見込み');
});

test('a row has one status for where a bus is and any notable delay', () => {
    const labelsAt = time =>
        busStatuses(
            { ...BUS, status: 'running', realtimeTime: iso(time), approach: { stopsAway: 2 } },
            { size: 'row' }
        ).map(status => status.label);
    assert.deepEqual(['8:59', '9:00', '9:01', '9:02'].map(labelsAt), [
        ['2個前・約1分早め'],
        ['2個前'],
        ['2個前'],
        ['2個前・約2分遅れ']
    ]);
});

test("live data is dated by its oldest bus's own time", () => {
    const buses = ['8:41:30', '8:40:10'].map(time => ({ approach: { updatedAt: iso(time) } }));
    assert.deepEqual([liveAsOf([BUS, ...buses]), liveAsOf([BUS])], ['接近情報は8:40時点', undefined]);
});

test('a deep line colour is brightened for a dark map, and a light one is left alone', () => {
    assert.deepEqual(['#000080', '#FFD08A'].map(brightened), ['#6666b3', '#FFD08A']);
});

test("a card gives its later buses' forecast times, so that they are in order and none is past", () => {
    const late = { ...BUS, status: 'running', scheduledTime: iso('8:37'), realtimeTime: iso('9:11') };
    const [second, last] = ['9:04', '22:41'].map(time => ({ ...BUS, scheduledTime: iso(time) }));
    assert.equal(afterThat([BUS, second, late, last]), '次発 9:04・次々発 9:11・最終 22:41');
});

test('a bus that has left gives the time at which it really went', () => {
    const wordsOf = leftAt => {
        const { detail, status } = departedWords({ ...BUS, leftAt });
        return `${detail} ${status.label}`;
    };
    assert.deepEqual([iso('9:11'), iso('9:00'), null].map(wordsOf), [
        '9:11発・予定9:00 約11分遅れ',
        '9:00発 遅れなし',
        '9:00発 予定'
    ]);
});

test("a line's number is said once", () => {
    const lines = ['3|3号線', '3|31号線', '25|草津線', '|草津線', '25|'].map(names => names.split('|'));
    assert.deepEqual(
        lines.map(([shortName, longName]) => lineName({ shortName, longName })),
        ['3号線', '3 31号線', '25 草津線', '草津線', '25']
    );
});
