import assert from 'node:assert/strict';
import { test } from 'node:test';

import { readFirstLineName, readLineName } from '../../functions/nightly/feeds/names/LineNames.js';
import { assertEach } from '../support/AssertEach.js';

function namesOf(text) {
    const [shortName, longName, parentName = ''] = text.split('|');
    return { shortName, longName, parentName };
}

const lineOf = text => readLineName(namesOf(text));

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
            '都０１（Ｔ０１）|': '都01|',
            '寺９１央|': '寺91央|',
            '王４０甲|': '王40甲|',
            '都０５－１出入|': '都05-1出入|',
            '123系統|123系統': '123|',
            '|第3系統 山手線': '3|山手線',
            '008|': '8|',
            'RH01|': 'RH01|',
            '331・332|旭町線': '331・332|旭町線',
            '34-N|海岸線': '34-N|海岸線',
            '|AP-1：空港～駅': 'AP-1|空港～駅',
            'AP-1：駅～空港|': 'AP-1|駅～空港',
            '－|団地線': '|団地線',
            '|①市内線': '1|市内線',
            '|湊線【60,61,160】': '|湊線',
            '|山手線【89】': '89|山手線',
            '72|[要予約]温泉線': '72|温泉線（要予約）',
            '市バス９|市バス９号系統': '9|',
            '市バス西４（→西２）|市バス西４Ｄ復路→西２Ｄ往路号系統': '西4|',
            '市バス 東部線|': '|市バス 東部線',
            '|港→車庫　港０５': '港05|港～車庫',
            '|△△港～車庫': '|港～車庫',
            '|100円バス': '|100円バス',
            '|国道30号線': '|国道30号線'
        },
        text => `${lineOf(text).number}|${lineOf(text).name}`
    );
});

test("a late or express service is a remark on its line's buses, and no line of its own", () => {
    assertEach(
        {
            '港３１深夜|': '港31|深夜',
            '港１１－１深夜|': '港11-1|深夜',
            '港53（深夜）|': '港53|深夜',
            '港４０　準急|': '港40|準急',
            '|【急行】92系統': '92|急行',
            '深夜01|': '深夜01|',
            '急行|': '急行|'
        },
        text => `${lineOf(text).number}|${lineOf(text).remark}`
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

test('the reading of release 0.2.0, from which clipped ids were made, does not change', () => {
    assertEach(
        {
            '都01（T01）|': '|都01(t01)',
            '008|本町線': '008|本町',
            '－|港～駅': '-|港|駅',
            '|AP-1：港～駅': '|ap-1:港|駅'
        },
        text => {
            const { number, nameKey } = readFirstLineName(namesOf(text));
            return `${number}|${nameKey}`;
        }
    );
});
