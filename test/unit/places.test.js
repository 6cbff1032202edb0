import assert from 'node:assert/strict';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { gzipSync } from 'node:zlib';

import { zipFeed } from '../../dev/GtfsZip.js';
import { openPlaceIndex } from '../../functions/places/PlaceIndex.js';
import { buildPlaceIndex } from '../../scripts/places/BuildIndex.js';

const shelters = (...names) =>
    JSON.stringify({
        features: names.map(name => ({
            geometry: { coordinates: [138.03, 34.69] },
            properties: { '施設・場所名': name, 都道府県名及び市町村名: '静岡県みなと市' }
        }))
    });

// Made-up rows in the publishers' columns.
const FILES = {
    'municipalities.csv':
        '\uFEFFpref,cid,city,citykana,lat,lng\n静岡県,22900,みなと市,みなとし,34.68,138.02\n静岡県,22901,みなと市 中央区,みなとし ちゅうおうく,34.68,138.03\n静岡県,22950,山彦町,やまびこちょう,34.9,138.0',
    'addresses.csv.gz': gzipSync(
        [
            '都道府県名,市区町村コード,市区町村名,市区町村名カナ,大字町丁目名,大字町丁目名カナ,緯度,経度',
            '静岡県,22901,みなと市中央区,,汐見一丁目,シオミ 1,34.681,138.021',
            '静岡県,22901,みなと市中央区,,汐見十一丁目,シオミ 11,34.682,138.022',
            '静岡県,22901,みなと市中央区,,北一条西二丁目,,34.683,138.023',
            '静岡県,22950,奥山郡山彦町,,汐見一丁目,シオミ 1,34.91,138.0',
            '静岡県,22950,奥山郡山彦町,,大字湯元,ユモト,34.92,138.0',
            '静岡県,22950,奥山郡山彦町,,位置なし,,,'
        ].join('\r\n')
    ),
    'stations.csv':
        'original_name,name_kana,lat,lng,closed\nみなと,みなと,34.68,138.02,0\n旧港,きゅうこう,34.67,138.02,1',
    'hospitals.zip': zipFeed({
        'list.csv':
            '正式名称,正式名称（フリガナ）,略称,都道府県コード,市区町村コード,所在地座標（緯度）,所在地座標（経度）\n医療法人潮会　汐見病院,シオミビョウイン,汐病,22,901,34.684,138.024'
    }),
    'public-facilities-1.geojson': shelters('青葉高等学校 体育館'),
    'public-facilities-2.geojson': shelters('青葉高等学校（グラウンド）', '城址公園')
};

const folder = mkdtempSync(join(tmpdir(), 'sorobus-places-'));
after(() => rmSync(folder, { recursive: true }));
Object.entries(FILES).forEach(([name, content]) => writeFileSync(join(folder, name), content));
const index = await openPlaceIndex(await buildPlaceIndex({ folder }, () => {}));

const find = (q, options) =>
    index
        .search({ q, ...options })
        .places.map(place => `${place.area.slice(3)} ${place.label}${place.approximate ? ' ~' : ''}`);

test('an address is found however its chome is written', () => {
    for (const typed of [
        'みなと市中央区汐見1丁目',
        'みなと市汐見一丁目',
        '中央区 汐見１丁目',
        '〒430-0001 静岡県みなと市中央区汐見1'
    ]) {
        assert.equal(find(typed)[0], 'みなと市中央区 汐見一丁目', typed);
    }
});

test('a house number resolves to its chome or town, and says so', () => {
    for (const typed of ['みなと市中央区汐見1-2-3', 'みなと市汐見１ー２ー３', 'みなと市汐見一丁目2番3号 潮ビル']) {
        assert.deepEqual(find(typed), ['みなと市中央区 汐見一丁目 ~'], typed);
    }
    assert.deepEqual(find('北1条西2-5'), ['みなと市中央区 北一条西二丁目 ~']);
    assert.deepEqual(find('奥山郡山彦町湯元120番地'), ['山彦町 大字湯元 ~']);
});

test('nearer places come first, and a kind narrows the search', () => {
    assert.deepEqual(find('汐見1丁目', { position: { lat: 34.9, lon: 138 } }), [
        '山彦町 汐見一丁目',
        'みなと市中央区 汐見一丁目'
    ]);
    assert.deepEqual(find('しおみ', { kind: 'facility' }), ['みなと市中央区 汐見病院']);
});

test('stations, halls, schools and airports go by their everyday names, once each', () => {
    assert.deepEqual(find('ﾐﾅﾄｴｷ'), ['みなと市 みなと駅']);
    assert.deepEqual(find('山彦町役場'), ['山彦町 山彦町役場']);
    assert.deepEqual(find('青葉高校'), ['みなと市 青葉高等学校']);
    assert.match(find('富士山静岡空港')[0], /静岡空港$/);
    assert.deepEqual(find('旧港'), []);
});

test('a folder that lacks a file is named', () =>
    assert.rejects(
        buildPlaceIndex({ folder: import.meta.dirname }, () => {}),
        /has no municipalities\.csv/
    ));
