import { test } from 'node:test';

import { splitHeadsign } from '../../functions/nightly/feeds/names/Headsigns.js';
import { platformLabel, splitPoleName } from '../../functions/nightly/feeds/names/PoleNames.js';
import { assertEach } from '../support/AssertEach.js';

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
