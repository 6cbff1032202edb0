import { busAt, isStillToCome } from '../../functions/common/Buses.js';
import { isoAt } from '../../functions/common/Time.js';
import { clockTimeFrom, dayAndTime, fareLabel } from '../../includes/text/Format.js';
import { boundFor } from '../../includes/text/LineWords.js';
import { hourRows, markDepartures } from '../../includes/timetable/Grid.js';
import { chooseLine, filterLines } from '../../includes/timetable/LineChoice.js';
import { comingBuses } from '../../includes/timetable/Weeks.js';
import { at, BUS, LINE, NORTHBOUND, weekOf } from './Fixtures.js';

function card(tables, time, liveBuses = []) {
    const { state, buses, laterBus } = comingBuses([weekOf(tables)], NORTHBOUND, liveBuses, at(time));
    const bus = buses[0] ?? laterBus;
    return bus ? `${state} ${dayAndTime(bus.scheduledTime)}` : state;
}

const WEEKDAYS = { '01 02 03 04 05 08': [360, 540, 1510, 1679], '06 07': [] };
const LATE = {
    ...BUS,
    status: 'running',
    realtimeTime: isoAt(at('02 09:08')),
    approach: { stopsAway: 2, updatedAt: isoAt(at('02 09:03')) }
};

test('the next departure is the first at or after now', () => {
    expect(card(WEEKDAYS, '02 09:00')).toBe('running 6月2日(火) 9:00');
    expect(card(WEEKDAYS, '02 09:00:01')).toBe('running 6月3日(水) 1:10');
});

test("Friday's 25:10 and 27:59 run on Saturday morning, and at 04:00 the next bus is Monday's", () => {
    expect(card(WEEKDAYS, '06 01:00')).toBe('running 6月6日(土) 1:10');
    expect(card(WEEKDAYS, '06 03:59')).toBe('running 6月6日(土) 3:59');
    expect(card(WEEKDAYS, '06 04:00')).toBe('noService 6月8日(月) 6:00');
});

test("on Friday night a line without weekend service shows Monday's first bus", () => {
    expect(card({ '05 08': [360, 1200], '06 07': [] }, '05 22:00')).toBe('ended 6月8日(月) 6:00');
});

test('a Monday-Wednesday-Friday bus cached on Monday is not shown on Tuesday', () => {
    expect(card({ '01 03 05 08': [570], '02 04 06 07': [] }, '02 08:00')).toBe('noService 6月3日(水) 9:30');
});

test("a day that the cached week does not cover borrows no other day's times", () => {
    expect(card(WEEKDAYS, '09 08:00')).toBe('unknown');
});

test('a late bus is still next, and a cancelled or departed one is not', () => {
    expect(card(WEEKDAYS, '02 09:04', [LATE])).toBe('running 6月2日(火) 9:00');
    for (const status of ['cancelled', 'passed']) {
        expect(card(WEEKDAYS, '02 08:59', [{ ...BUS, status }])).toBe('running 6月3日(水) 1:10');
    }
});

test('live data turns into a last forecast after 2 minutes, which keeps its bus listed until then', () => {
    expect(busAt(LATE, at('02 09:05'))).toBe(LATE);
    const stale = busAt(LATE, at('02 09:05:01'));
    expect(stale).toMatchObject({ status: 'scheduled', approach: null, realtimeTime: null });
    expect(['02 09:08', '02 09:09'].map(time => isStillToCome(stale, at(time)))).toEqual([true, false]);
});

test('the grid has a row for every hour, with 24 and 25 last', () => {
    const rows = hourRows(
        [1320, 1330, 1340, 1450, 1510].map(minute => ({ minute })),
        2
    );
    expect(rows.map(row => `${row.hour}:${row.buses.length}`)).toEqual(['22:2', '22:1', '23:0', '24:1', '25:1']);
});

test('opposite directions under one sign never go unmarked', () => {
    const buses = [BUS, BUS, { ...BUS, headsign: '大学前' }, { ...BUS, direction: 'south' }];
    const { markOf, legend } = markDepartures(buses, bus => bus.direction);
    expect(buses.map(markOf)).toEqual(['', '', '大', '◆']);
    expect(legend.at(-1).text).toBe('県立病院 行・south 方面');
});

test('the line filter ignores width, and points a ticked line the way that it names', () => {
    expect(['１２', '病院線', '西浜', '青葉'].map(filter => filterLines([LINE], filter).length)).toEqual([1, 1, 1, 0]);
    expect(chooseLine({}, LINE, '西浜')).toEqual({ line: ['south'] });
});

test('fares, later days and signs are worded as riders expect, and outside text stays text', () => {
    expect(
        [
            [0, 0],
            [4650, 4650],
            [190, 150],
            [null, null]
        ].map(fare => fareLabel(...fare))
    ).toEqual(['0円', '4,650円', '150〜190円', '運賃不明']);
    expect(clockTimeFrom(20605, '2026-06-02T06:30:00+09:00')).toBe('翌6:30');
    expect(['右回り', '%{time}$&'].map(boundFor)).toEqual(['右回り', '%{time}$& 行']);
});

test('a clip keeps its buses when a revision parts its direction in two, or joins the two again', () => {
    const stateOf = (stored, served) => {
        const week = weekOf({ '02': [540] });
        const signs = week.signs.map(sign => ({ ...sign, direction: served }));
        return comingBuses([{ ...week, signs }], { line: [stored] }, [], at('02 08:00')).state;
    };
    expect([stateOf('north', 'north-a'), stateOf('north-a', 'north'), stateOf('north-a', 'north-b')]).toEqual([
        'running',
        'running',
        'noService'
    ]);
});
