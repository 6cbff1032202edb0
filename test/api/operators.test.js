import assert from 'node:assert/strict';
import { test } from 'node:test';

import { OperatorsAnswer } from '../../functions/common/schemas/Operators.js';
import { startBackend } from '../support/TestBackend.js';
import { tinyFeed } from '../support/TinyFeed.js';

test('operators come with their region, licence and last date', async t => {
    const api = await startBackend(t, [
        { tables: tinyFeed(['R1: A 8:00, B 8:10']), prefecture: '京都府', licence: 'CC BY 4.0' }
    ]);
    const [{ name, region, licence, lastDate, hasRealtime }] = (await api.ask(OperatorsAnswer, '/operators')).operators;
    assert.deepEqual(
        [name, region, licence, lastDate, hasRealtime],
        ['テスト交通', '近畿', 'CC BY 4.0', '2026-12-31', false]
    );
});
