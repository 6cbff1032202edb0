import assert from 'node:assert/strict';
import { test } from 'node:test';

import { WeekAnswer } from '../../functions/common/schemas/Timetables.js';
import { isoAt } from '../../functions/common/Time.js';
import { dayAndTime } from '../../includes/text/Format.js';
import { comingBuses } from '../../includes/timetable/Weeks.js';
import { at, BUS, LINE, NORTHBOUND, weekOf } from '../app/Fixtures.js';

function card(tables, time, liveBuses = []) {
    const { state, buses, laterBus } = comingBuses([WeekAnswer.parse(weekOf(tables))], NORTHBOUND, liveBuses, at(time));
    const bus = buses[0] ?? laterBus;
    return bus ? `${state} ${dayAndTime(bus.scheduledTime)}` : state;
}

const WEEKDAYS = { '01 02 03 04 05 08': [360, 540, 1510, 1679], '06 07': [] };

test('the next departure is the first at or after now', () => {
    assert.equal(card(WEEKDAYS, '02 09:00'), 'running 6月2日(火) 9:00');
    assert.equal(card(WEEKDAYS, '02 09:00:01'), 'running 6月3日(水) 1:10');
});

test("Friday's 25:10 and 27:59 run on Saturday morning, and at 04:00 the next bus is Monday's", () => {
    assert.equal(card(WEEKDAYS, '06 01:00'), 'running 6月6日(土) 1:10');
    assert.equal(card(WEEKDAYS, '06 03:59'), 'running 6月6日(土) 3:59');
    assert.equal(card(WEEKDAYS, '06 04:00'), 'noService 6月8日(月) 6:00');
});

test("on Friday night a line without weekend service shows Monday's first bus", () => {
    assert.equal(card({ '05 08': [360, 1200], '06 07': [] }, '05 22:00'), 'ended 6月8日(月) 6:00');
});

test('a Monday-Wednesday-Friday bus cached on Monday is not shown on Tuesday', () => {
    assert.equal(card({ '01 03 05 08': [570], '02 04 06 07': [] }, '02 08:00'), 'noService 6月3日(水) 9:30');
});

test("a day that the cached week does not cover borrows no other day's times", () => {
    assert.equal(card(WEEKDAYS, '09 08:00'), 'unknown');
});

test('a late bus is still next, and a cancelled or departed one is not', () => {
    const late = {
        ...BUS,
        status: 'running',
        realtimeTime: isoAt(at('02 09:08')),
        approach: { stopsAway: 2, updatedAt: isoAt(at('02 09:03')) }
    };
    assert.equal(card(WEEKDAYS, '02 09:04', [late]), 'running 6月2日(火) 9:00');
    for (const status of ['cancelled', 'passed']) {
        assert.equal(card(WEEKDAYS, '02 08:59', [{ ...BUS, status }]), 'running 6月3日(水) 1:10');
    }
});

test('a clip keeps its buses when a revision splits its direction in two, or joins the two again', () => {
    function stateOf(stored, served) {
        const week = weekOf({ '02': [540] });
        const line = { ...LINE, directions: [{ ...LINE.directions[0], id: served }] };
        const signs = week.signs.map(sign => ({ ...sign, direction: served }));
        return comingBuses([WeekAnswer.parse({ ...week, line, signs })], { line: [stored] }, [], at('02 08:00')).state;
    }
    assert.deepEqual(
        [stateOf('north', 'north-a'), stateOf('north-a', 'north'), stateOf('north-a', 'north-b')],
        ['running', 'running', 'noService']
    );
});
