import assert from 'node:assert/strict';
import { test } from 'node:test';

import { fold } from '../../functions/common/Folding.js';
import { splitHeadsign } from '../../functions/feeds/names/Headsigns.js';
import { readLineName } from '../../functions/feeds/names/LineNames.js';
import { platformLabel, splitPoleName } from '../../functions/feeds/names/PoleNames.js';

function assertEach(cases, read) {
    assert.deepEqual(Object.fromEntries(Object.keys(cases).map(text => [text, read(text)])), cases);
}

const lineOf = text => {
    const [shortName, longName, parentName = ''] = text.split('|');
    return readLineName({ shortName, longName, parentName });
};

test('folding ignores width, case, spaces, script and ヶ', () => {
    assert.equal(fold('ＪＲ　ひばりヶ丘 ﾊﾞｽ'), fold('jrヒバリケ丘ばす'));
    assert.notEqual(fold('本町'), fold('元町'));
});

test('platform wording moves from the name to the label, and nothing else does', () => {
    assertEach(
        {
            '中央バスセンター 1番のりば': '中央バスセンター|1番のりば',
            '湖畔駅（２番のりば）': '湖畔駅|2番のりば',
            湖畔駅3番乗り場: '湖畔駅|3番のりば',
            '山口（温泉）（おりば）': '山口（温泉）|おりば',
            '北口 (のりばＡ)': '北口|のりばA',
            '駅前②': '駅前|2番のりば',
            '市役所前（東）': '市役所前（東）|',
            あさひ台１番: 'あさひ台１番|',
            フェリーのりば: 'フェリーのりば|'
        },
        text => Object.values(splitPoleName(text)).join('|')
    );
    assertEach({ 2: '2番のりば', '１・２': '1・2番のりば', A: 'A', 西口: '西口', 0: '' }, platformLabel);
});

test('a headsign loses its 行き, so that it is never shown twice', () => {
    assertEach(
        {
            駅前行き: '駅前|',
            '団地ゆき（本町 経由）': '団地|本町',
            '駅前 行': '駅前|',
            みなと銀行: 'みなと銀行|',
            空港直行: '空港直行|',
            '山手線（駅前行き）': '駅前|'
        },
        text => Object.values(splitHeadsign(text)).join('|')
    );
});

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
