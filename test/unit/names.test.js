import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { fold } from '../../functions/common/Folding.js';
import { splitHeadsign } from '../../functions/nightly/feeds/names/Headsigns.js';
import { plainName } from '../../functions/nightly/feeds/names/PlainText.js';
import { descriptionLabel, platformLabel, splitPoleName } from '../../functions/nightly/feeds/names/PoleNames.js';
import { StopNames } from '../../functions/nightly/feeds/names/StopNames.js';
import { readPhone } from '../../functions/gtfs/Values.js';
import { assertEach } from '../support/AssertEach.js';
import { SEED } from '../support/Fuzzing.js';

function splitAlong(...names) {
    const stops = new StopNames(names.map(name => ({ name, key: fold(name) })));
    return text => Object.values(splitHeadsign(text, stops)).join('|');
}

const split = splitAlong();

test('platform wording moves from the name to the label, and nothing else does', () => {
    assertEach(
        {
            '中央バスセンター 1番のりば': '中央バスセンター|1番のりば',
            '湖畔駅（２番のりば）': '湖畔駅|2番のりば',
            湖畔駅3番乗り場: '湖畔駅|3番のりば',
            '湖畔駅（のりば）': '湖畔駅|',
            '山口（温泉）（おりば）': '山口（温泉）|おりば',
            '北口 (のりばＡ)': '北口|のりばA',
            '駅前②': '駅前|2番のりば',
            '市役所前（東）': '市役所前（東）|',
            あさひ台１番: 'あさひ台１番|',
            フェリーのりば: 'フェリーのりば|'
        },
        text => Object.values(splitPoleName(text)).join('|')
    );
});

test('a platform is numbered in one way, and a mere のりば says nothing', () => {
    const numbered = {
        2: '2番のりば',
        '1.0': '1番のりば',
        '03': '3番のりば',
        のりば４: '4番のりば',
        '１・２': '1・2番のりば'
    };
    assertEach(
        { ...numbered, A: 'A', 西口: '西口', 0: '', '0.0': '', のりば: '', 乗り場: '', '－': '' },
        platformLabel
    );
});

test('a stop_desc is a label only if it says where the pole stands', () => {
    const labels = ['本町北', '郵便局前', '駅方面', '降車専用'];
    const remarks = [
        '本町',
        '海岸線 港駅前',
        'フリー乗降区間内',
        'バス停ポールは駅方面行のみ設置',
        '工事中です。移設先は北側'
    ];
    assert.deepEqual([...labels, ...remarks].map(text => descriptionLabel(text, '本町')).filter(Boolean), labels);
});

test('a headsign loses its 行き, so that it is never shown twice', () => {
    assertEach(
        { 駅前行き: '駅前||', '駅前 行': '駅前||', みなと銀行: 'みなと銀行||', '山手線（駅前行き）': '駅前||' },
        split
    );
});

test('a via is taken out of a sign wherever it stands', () => {
    assertEach(
        {
            '団地ゆき（本町 経由）': '団地|本町|',
            '( 公園前 経由 ) 車庫前': '車庫前|公園前|',
            '＜公園前経由＞駅': '駅|公園前|',
            '62 高松駅（サンメッセ経由）': '高松駅|サンメッセ|',
            '7 港（東）（本町（旧道）・病院 経由） 行き': '港（東）|本町（旧道）・病院|',
            '本町（旧道）経由港': '港|本町（旧道）|',
            '(本町・病院）港': '港|本町・病院|',
            '本町→病院→港': '港|本町・病院|',
            '本町～病院～港': '港|本町・病院|',
            '港（本町経由 経由）': '港|本町|',
            '港(本町方面)': '港|本町|',
            '本町･病院経由': '|本町・病院|'
        },
        split
    );
});

test('codes, platforms, line names and padding are no part of a destination', () => {
    const signs = [
        'T1;車庫',
        'K3T1;車庫',
        'な1;車庫',
        '11・27　車庫',
        '50　51　車庫',
        '車庫 【５番のりば】',
        '車庫２番のりば',
        '車 庫',
        '車　　庫 ',
        '5A-1　車庫',
        '都01 車庫',
        '[12]車庫',
        '12系統：車庫',
        '山手線 車庫行',
        '車庫（まで）'
    ];
    assertEach(Object.fromEntries(signs.map(sign => [sign, '車庫||'])), split);
    assertEach({ '藤 田': '藤田||', ｺﾐｭﾆﾃｨｾﾝﾀｰ: 'コミュニティセンター||', '市民センタ−': '市民センター||' }, split);
});

test('the rest of a sign is its note', () => {
    assertEach(
        {
            '駅行き（西周り）': '駅||西周り',
            '3快速　駅': '駅||快速',
            '準急・駅　※始発便に接続': '駅||準急・始発便に接続',
            '【みなと号】駅': '駅||みなと号',
            '（要予約）温泉（本町 経由）': '温泉|本町|要予約',
            '墓地ゆき（お盆のみの臨時便 経由）': '墓地||お盆のみの臨時便',
            '港(本町経由せず)': '港||本町経由せず',
            '港(本町経由(深夜バス))': '港|本町|深夜バス',
            '港((急行）本町経由)': '港|本町|急行',
            '港(【急行】)': '港||急行',
            '左回り港行き(帰り)': '港||左回り',
            '0(0)': '||',
            空港直行: '空港||直行',
            本町経由急行: '|本町|急行',
            '循環バス 東廻り': '||東廻り・循環バス'
        },
        split
    );
});

test('a place that only looks like a code, a via or a note stays whole', () => {
    const places = [
        '第1 ターミナル',
        '3丁目',
        '5号公園',
        '空港（国内線）',
        '本町（営）',
        '東2線',
        '循環器病センター',
        '普通寺',
        'ゆ～とぴあ',
        '港 方面',
        'ザ モール 港',
        '港 フェリーのりば'
    ];
    assertEach(Object.fromEntries(places.map(place => [place, `${place}||`])), split);
    assert.equal(splitAlong('21 世紀の森')('21 世紀の森行き'), '21 世紀の森||');
});

test('a bracket without 経由 is a via if it names stops on the way, and else part of the destination', () => {
    assertEach(
        {
            '港(本町)': '港|本町|',
            '港（東口）(病院・嵐山（橋北詰）)': '港（東口）|病院・嵐山（橋北詰）|',
            '港(【トンネル経由】本町・病院前)': '港|トンネル・本町・病院前|',
            '【本町経由】港(本町・病院前)': '港|本町・病院前|',
            '（本町　病院前 ）港': '港|本町・病院前|',
            '港(本町（団地には、まいりません）)': '港|本町|団地には、まいりません',
            '港（寺東【新道】 経由）': '港|寺東【新道】|',
            '1本町': '本町||',
            '港（東口）': '港（東口）||',
            '港（山手）': '港（山手）||',
            '寺（本町）・港': '寺（本町）・港||',
            '本町・団地（嵐山）': '本町・団地（嵐山）||'
        },
        splitAlong('本町', '病院前', '嵐山', '団地（嵐山）', '寺東【新道】', '山手一丁目', '港東口')
    );
});

test('any sign gives trimmed parts, and a made-up one gives back what it was made of', () => {
    const piece = fc.constantFrom(...'駅 （ ） ( 【 】 ＜ ※ → ・ ; 1 A 経由 行き 急行 線 のりば'.split(' '), ' ', '\n');
    fc.assert(
        fc.property(fc.array(piece, { maxLength: 30 }), pieces =>
            Object.values(splitHeadsign(pieces.join(''))).every(part => part === part.trim())
        ),
        { seed: SEED, numRuns: 1000 }
    );
    const place = fc.constantFrom('港', '本町2丁目', '病院（東）', '駅・団地', 'ＪＲ湖畔駅');
    const form = fc.constantFrom(
        'D（V経由）',
        'D行き (V 経由)',
        '＜V経由＞D',
        'V経由 Dゆき',
        '【V経由】D 【1番のりば】'
    );
    fc.assert(
        fc.property(fc.constantFrom('', '12 ', 'K3;'), form, place, place, (code, text, headsign, via) =>
            assert.deepEqual(splitHeadsign(code + text.replace('D', headsign).replace('V', via)), {
                headsign,
                via,
                note: ''
            })
        ),
        { seed: SEED, numRuns: 300 }
    );
});

test('a name is one line, and one that never ends is cut', () => {
    assert.equal(plainName(' 本町\r\n\u3000 北\u200b '), '本町 北');
    assert.equal(plainName('長'.repeat(500)), `${'長'.repeat(119)}…`);
});

test('a telephone number can be dialled however it is written', () => {
    assertEach(
        {
            '０３－１２３４－５６７８': '03-1234-5678',
            '(03)1234-5678（平日）': '03-1234-5678',
            '05012345678': '05012345678',
            なし: null,
            312345678: null
        },
        readPhone
    );
});
