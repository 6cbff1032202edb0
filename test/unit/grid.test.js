import assert from 'node:assert/strict';
import { test } from 'node:test';

import { DAY_MINUTES, dayOfDate, isoOfMinute } from '../../functions/common/Time.js';
import { lineColor } from '../../includes/LineColors.js';
import { clockTimeFrom, fareLabel } from '../../includes/text/Format.js';
import { boundFor, poleName, signWords } from '../../includes/text/LineWords.js';
import { emptyReason, nextBusText } from '../../includes/timetable/EmptyDay.js';
import { hourRows, markDepartures, openingHour } from '../../includes/timetable/Grid.js';
import { BUS } from '../app/Fixtures.js';

test('the grid has a row for every hour, with 24 and 25 last', () => {
    const buses = [1320, 1330, 1340, 1450, 1510].map(minute => ({ minute }));
    const rows = hourRows(buses, 2).map(row => `${row.hour}:${row.buses.length}`);
    assert.deepEqual(rows, ['22:2', '22:1', '23:0', '24:1', '25:1']);
});

test('a grid opens on the hour of the first bus that has not gone, however late that is', () => {
    const rows = hourRows(
        [330, 390, 450, 539, 550, 660].map(minute => ({ minute })),
        5
    );
    const opensAt = (now, late) => openingHour(rows, ({ minute }) => minute < now && minute !== late);
    assert.deepEqual([opensAt(545), opensAt(545, 539), opensAt(570)], [9, 8, 11]);
    assert.equal(opensAt(440), 0, 'two rows are not worth folding');
    assert.equal(opensAt(1400), 0, 'a day that is over is shown whole');
});

test('buses under one sign that take different roads never go unmarked', () => {
    const usual = { ...BUS, nextStop: '本町' };
    const buses = [usual, usual, { ...usual, headsign: '大学前' }, { ...usual, nextStop: '港公園' }];
    const { kindOf, legend } = markDepartures(buses);
    assert.deepEqual(
        buses.map(bus => kindOf(bus).mark),
        ['', '', '大', '◆']
    );
    assert.equal(legend.at(-1).text, '県立病院 行・次は 港公園');
});

test("among several lines, each line's usual bus goes unmarked", () => {
    const tags = { a: { text: 'A' }, b: { text: 'B' } };
    const other = { ...BUS, lineId: 'b', headsign: '日赤・長嶺' };
    const buses = [{ ...BUS, lineId: 'a' }, other, other, { ...other, headsign: '日赤・月出' }];
    const { kindOf } = markDepartures(buses, bus => tags[bus.lineId]);
    assert.deepEqual(
        buses.map(bus => kindOf(bus).mark),
        ['', '', '', '月']
    );
});

test("at 23:50 a free rider is told another day's first bus", () => {
    const day = dayOfDate('2026-06-06');
    const departures = [370, 900].map(minute => ({ minute, scheduledTime: isoOfMinute(day * DAY_MINUTES + minute) }));
    const table = { day, isToday: false, departures, nowMinute: 1430, result: { answer: { published: true } } };
    assert.deepEqual([emptyReason(table), nextBusText(table)], ['emptyWindow', 'この日の始発便は 6:10発']);
});

test('numbers of one family share a colour unless the feed gives one', () => {
    const colorOf = (shortName, color = null) => lineColor({ shortName, longName: '', color });
    assert.equal(colorOf('C1-1'), colorOf('C1-2'));
    assert.equal(colorOf('王40甲'), colorOf('王40丙'));
    assert.notEqual(colorOf('C1-1'), colorOf('C2-1'));
    assert.equal(colorOf('C1-1', '#123456'), '#123456');
});

test('a row shows the via, and names a pole without a number by where it leads', () => {
    assert.equal(signWords({ headsign: '駅', via: '公園前' }), '駅 行、公園前 経由');
    const poles = [
        { pole: '2番のりば', poleToward: '駅' },
        { pole: null, poleToward: '駅' },
        { pole: null, poleToward: null }
    ];
    assert.deepEqual(poles.map(poleName), ['2番のりば', '駅 方面のりば', null]);
});

test('fares, later days and signs are worded as riders expect, and outside text stays text', () => {
    const fares = [fareLabel(0, 0), fareLabel(4650, 4650), fareLabel(190, 150), fareLabel(null, null)];
    assert.deepEqual(fares, ['0円', '4,650円', '150〜190円', '運賃不明']);
    assert.equal(clockTimeFrom(20605, '2026-06-02T06:30:00+09:00'), '翌6:30');
    assert.deepEqual(['右回り', '%{time}$&'].map(boundFor), ['右回り', '%{time}$& 行']);
});
