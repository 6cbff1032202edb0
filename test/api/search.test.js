import assert from 'node:assert/strict';
import { test } from 'node:test';

import { positionAt } from '../../dev/demo/TownMap.js';
import { feedOfPoles } from '../support/PoleFeed.js';
import { startBackend } from '../support/TestBackend.js';

test('search goes exact, prefix, substring, nearer first, in any script or width', async t => {
    const translations = [{ trans_id: '本町', lang: 'ja-hrkt', translation: 'ホンマチ' }];
    const api = await startBackend(t, [
        feedOfPoles(
            [
                ['東本町', 0],
                ['本町二丁目', 2000],
                ['本町一丁目', 1000],
                ['本町', 9000],
                ['ＪＲ 駅', 12_000]
            ],
            { translations }
        )
    ]);
    const names = async q => (await api.search(q, positionAt(0, 0))).map(stop => stop.name);
    assert.deepEqual(await names('本町'), ['本町', '本町一丁目', '本町二丁目', '東本町']);
    for (const typed of ['ほんまち', 'ﾎﾝﾏﾁ', ' ほ ']) {
        assert.deepEqual(await names(typed), ['本町']);
    }
    assert.deepEqual(
        [await names('jr駅'), await names('東本町バス停'), await names('.*')],
        [['ＪＲ 駅'], ['東本町'], []]
    );
});
