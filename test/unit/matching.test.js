import assert from 'node:assert/strict';
import { test } from 'node:test';

import { fold } from '../../functions/common/Folding.js';
import { filterByName, rankByName } from '../../functions/common/matching/Matcher.js';

const finds = (typed, ...names) => filterByName([names], typed, each => each).length === 1;

test('folding ignores width, case, spaces, script and ヶ', () => {
    assert.equal(fold('ＪＲ　ひばりヶ丘 ﾊﾞｽ'), fold('jrヒバリケ丘ばす'));
    assert.notEqual(fold('本町'), fold('元町'));
});

// Each is what is typed, then the names that it must find.
const KINDS = {
    numerals: [
        ['銀座4丁目', '銀座四丁目'],
        ['中央三丁目', '中央３丁目'],
        ['西十三条', '西13条1丁目'],
        ['銀座四', '銀座４丁目']
    ],
    spellings: [
        ['緑が丘', '緑ヶ丘'],
        ['緑ケ丘', '緑丘'],
        ['ひばりが丘', 'ひばりケ丘'],
        ['虎の門', '虎ノ門'],
        ['四っ木', '四ツ木'],
        ['堀の内', '堀之内'],
        ['通り町筋', '通町筋'],
        ['髙橋', '高橋'],
        ['麹町', '麴町'],
        ['黒澤', '黒沢'],
        ['代代木', '代々木'],
        ['葛\u{e0100}西', '葛西']
    ],
    'endings and prefixes': [
        ['JR熊本駅', '熊本駅前'],
        ['広島駅前', '広島駅'],
        ['桜町BT', '桜町バスターミナル'],
        ['熊本えき', '熊本駅前', 'くまもとえきまえ'],
        ['熊本高等学校', '熊本高校'],
        ['熊本高等', '熊本高校'],
        ['菊池温泉行', '菊池温泉'],
        ['菊池温泉行き', '菊池温泉'],
        ['本町バス停', '本町'],
        ['益城インター', '益城IC口']
    ],
    'words in any order': [
        ['羽田 第1', '羽田空港第１ターミナル'],
        ['第一　羽田', '羽田空港第１ターミナル'],
        ['熊本 市役所', '市役所前', '熊本市'],
        ['熊本市役所', '市役所前（熊本）']
    ],
    'readings and romaji': [
        ['きくち', '菊池温泉', 'キクチオンセン'],
        ['くまもｔ', 'くまもとえきまえ'],
        ['kumamoto', 'くまもとえきまえ'],
        ['Kumamoto Station', 'くまもとえきまえ'],
        ...['toricho', 'toorichou', 'Tōrichō-suji', 'tohrityo', 'toric', 'ｔｏｒｉ'].map(typed => [
            typed,
            'とおりちょうすじ'
        ]),
        ['shimbashi itchome', 'しんばしいっちょうめ'],
        ['famiri', 'ファミリーパーク'],
        ['city hall', 'Minato City Hall'],
        ['ntt', 'ＮＴＴ前']
    ]
};

for (const [kind, cases] of Object.entries(KINDS)) {
    test(`the matcher sees through ${kind}`, () => {
        assert.deepEqual(
            cases.filter(each => !finds(...each)),
            []
        );
    });
}

test('other names do not match', () => {
    const others = [
        ['本町', '元町'],
        ['銀座4丁目', '銀座五丁目'],
        ['羽田 第3', '羽田空港第１ターミナル'],
        ['ま', 'くまもと'],
        ['.*', '本町']
    ];
    assert.deepEqual(
        others.filter(each => finds(...each)),
        []
    );
});

test("a line's number is matched as it is written", () => {
    const lines = [['3'], ['Ｈ１－１'], ['H11'], ['F1'], ['7', '三軒町', 'あさひまち']];
    const numbers = typed => filterByName(lines, typed, names => names).map(([number]) => number);
    assert.deepEqual(['3', 'h1ー1', 'f1', 'a'].map(numbers), [['3'], ['Ｈ１－１'], ['F1'], []]);
});

test('ranking puts the whole name first, then its start, and blank text keeps every item', () => {
    const names = ['東本町口', '本町一丁目', '本町'];
    assert.deepEqual(
        rankByName(names, '本町', name => [name, null]),
        ['本町', '本町一丁目', '東本町口']
    );
    assert.deepEqual(
        rankByName(names, '　', name => [name]),
        names
    );
});
