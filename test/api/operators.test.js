import assert from 'node:assert/strict';
import { test } from 'node:test';

import { OperatorsAnswer } from '../../functions/common/schemas/Operators.js';
import { TimetableAnswer } from '../../functions/common/schemas/Timetables.js';
import { startDemoTown } from '../support/DemoTown.js';
import { hhmm, startBackend, TUESDAY } from '../support/TestBackend.js';
import { tinyFeed } from '../support/TinyFeed.js';

test('operators come with their region, licence and dates', async t => {
    const api = await startBackend(t, [
        { tables: tinyFeed(['R1: A 8:00, B 8:10']), prefecture: '京都府', licence: 'CC BY 4.0' }
    ]);
    const [{ name, region, licence, lastDate, fetchedDate, hasRealtime }] = (
        await api.ask(OperatorsAnswer, '/operators')
    ).operators;
    assert.deepEqual(
        [name, region, licence, lastDate, fetchedDate, hasRealtime],
        ['テスト交通', '近畿', 'CC BY 4.0', '2026-12-31', TUESDAY, false]
    );
});

test('an operator can be found by the reading of a town that it serves', async t => {
    const { operators } = await (await startDemoTown(t)).ask(OperatorsAnswer, '/operators');
    const inOsaka = operators.filter(({ keywords }) => keywords.some(word => word.startsWith('おおさか')));
    assert.deepEqual(
        inOsaka.map(({ name }) => name),
        ['しおかぜ高速バス']
    );
});

test('a clip made on a copy that has left the list still shows its buses', async t => {
    const tables = tinyFeed(['R1: A 8:00, B 8:10']);
    const { stop, lines } = await (await startBackend(t, [{ tables, id: 'portal' }])).detail('A');
    const api = await startBackend(t, [{ tables, id: 'repository', formerIds: ['portal'] }]);
    const clip = { stopId: stop.id, lineIds: lines[0].id, date: TUESDAY };
    const { departures } = await api.ask(TimetableAnswer, '/timetable', clip);
    assert.deepEqual(
        departures.map(bus => hhmm(bus.scheduledTime)),
        ['8:00']
    );
});
