import assert from 'node:assert/strict';
import { test } from 'node:test';

import { readLineName } from '../../functions/nightly/feeds/names/LineNames.js';
import { assertEach } from '../support/AssertEach.js';

test("a line's number and name are found wherever its operator put them", () => {
    assertEach(
        {
            '12|病院線': '12|病院線',
            '|O2-0：北駅→本町→南駅|第1環状線': 'O2-0|第1環状線',
            '|16 海岸線': '16|海岸線',
            '|北30 山手線 [7303]': '北30|山手線',
            '5系統|': '5|',
            '904-04-02|生活バス 浜線': '|生活バス 浜線',
            '83:山田発 駅前行き|山田発 駅前行き(83:山田線)': '83|山田線',
            '駅前→本町→病院|病院線': '|病院線',
            '|中島ルート（第1便）': '|中島ルート',
            '|温泉線：高校経由': '|温泉線',
            '|病院→本町→駅前': '|病院～駅前',
            '|国道30号線': '|国道30号線'
        },
        text => `${lineOf(text).number}|${lineOf(text).name}`
    );
});

test('both directions of a line without a number have one key', () => {
    for (const pair of [
        ['|港・本町・高校', '|高校・市役所・港'],
        ['|西ルート右回り', '|西ルート左回り'],
        ['|港～高校線', '|高校～港線']
    ]) {
        assert.equal(...pair.map(text => lineOf(text).nameKey));
    }
    assert.notEqual(lineOf('|港～高校線').nameKey, lineOf('|港～病院線').nameKey);
});

export const lineOf = text => {
    const [shortName, longName, parentName = ''] = text.split('|');
    return readLineName({ shortName, longName, parentName });
};
