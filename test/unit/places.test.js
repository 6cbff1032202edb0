import assert from 'node:assert/strict';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { gzipSync } from 'node:zlib';

import { zipFeed } from '../../dev/GtfsZip.js';
import { packTexts } from '../../functions/containers/TextColumn.js';
import { openPlaceIndex, packPlaceIndex, readPlaceIndex } from '../../functions/places/PlaceIndex.js';
import { pack, unpack } from '../../functions/storage/Packing.js';
import { buildPlaceIndex } from '../../scripts/places/BuildIndex.js';
import { keepBuiltIndex } from '../../scripts/places/KeepIndex.js';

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

function folderOf(files) {
    const folder = mkdtempSync(join(tmpdir(), 'sorobus-places-'));
    after(() => rmSync(folder, { recursive: true }));
    Object.entries(files).forEach(([name, content]) => content && writeFileSync(join(folder, name), content));
    return folder;
}

const build = async (files, progress = () => {}) =>
    openPlaceIndex(await buildPlaceIndex({ folder: folderOf(files) }, progress));

const index = await build(FILES);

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

const labelsIn = (places, q, position) => places.search({ q, position }).places.map(place => place.label);

test('a required source that is missing is named, with its fix', () =>
    assert.rejects(
        build({ ...FILES, 'municipalities.csv': null }),
        /Could not read municipalities\.csv: .* Save https:\S+ as \S+municipalities\.csv/
    ));

test('an optional source that is missing or broken costs only its own places', async () => {
    const said = [];
    const files = { ...FILES, 'stations.csv': null, 'hospitals.zip': '<html>', 'public-facilities-1.geojson': '{}' };
    const partial = await build(files, message => said.push(message));
    assert.deepEqual(
        ['みなと駅', '汐見病院', '城址公園', '湯元'].map(q => labelsIn(partial, q)),
        [[], [], ['城址公園'], ['大字湯元']]
    );
    assert.deepEqual(partial.missing, ['stations.csv', 'hospitals.zip', 'public-facilities-1.geojson']);
    assert.match(said.join('\n'), /Could not read hospitals\.zip: .* without its hospitals\. Save https:/);
});

test('near and well-known places come first', async () => {
    const here = { lat: 35, lon: 138 };
    const place = (name, category, km, rest) => ({
        name,
        aliases: [],
        category,
        lat: 35 + km / 111,
        lon: 138,
        municipality: 0,
        ...rest
    });
    const places = await openPlaceIndex(
        await packPlaceIndex({
            municipalities: [{ prefecture: '静岡県', name: 'みなと市', reading: 'みなとし' }],
            places: [
                place('市役所', 'hall', 60),
                place('みなと市役所', 'townHall', 1),
                place('空港東公園', 'park', 8),
                place('みなと空港', 'airport', 15),
                place('遠野原', 'address', 40),
                place('遠野原町', 'address', 9),
                place('遠野原駅', 'station', 130, { aliases: ['遠野原'] }),
                place('遠野原空港', 'airport', 136, { renown: 1 })
            ]
        })
    );
    assert.deepEqual(
        ['市役所', '空港', '遠野原'].map(q => labelsIn(places, q, here)[0]),
        ['みなと市役所', 'みなと空港', '遠野原空港']
    );
});

test("a prefectural office is found by its name, and without other towns' halls", async () => {
    const towns =
        'pref,cid,city,citykana,lat,lng\n熊本県,43101,熊本市 中央区,くまもとし ちゅうおうく,32.8,130.7\n長野県,20201,長野市,ながのし,36.6,138.2';
    const hall = { geometry: { coordinates: [130.7, 32.8] }, properties: { '施設・場所名': '山彦庁舎' } };
    const places = await build({
        'municipalities.csv': towns,
        'public-facilities-1.geojson': JSON.stringify({ features: [hall] })
    });
    assert.deepEqual(labelsIn(places, '熊本県庁'), ['熊本県庁']);
    assert.deepEqual(labelsIn(places, 'ながのけんちょう'), ['長野県庁']);
    assert.deepEqual(labelsIn(places, '県庁', { lat: 32.8, lon: 130.7 }), ['熊本県庁', '長野県庁']);
});

test('an index of format 1 is read as it is, and upgraded with all its places before a deploy', async () => {
    const bytes = await pack({
        version: 'old',
        municipalities: [{ prefecture: '静岡県', name: '静岡市葵区', reading: 'しずおかしあおいく' }],
        keys: packTexts([['みなと水族館', 'みなとすいぞくかん']]),
        names: packTexts(['みなと水族館']),
        lats: Float32Array.of(34.9),
        lons: Float32Array.of(138.3),
        category: Uint8Array.of(5),
        municipality: Int16Array.of(0)
    });
    const path = join(folderOf({ 'index.bin': bytes }), 'index.bin');
    const found = async () => {
        const places = await readPlaceIndex(path);
        return ['suizokukan', '県庁'].map(q =>
            places.search({ q }).places.map(place => `${place.label} ${place.category}`)
        );
    };
    const expected = [['みなと水族館 sight'], ['静岡県庁 townHall']];
    assert.deepEqual(await found(), expected);
    assert.equal(await keepBuiltIndex(path, () => {}), true);
    assert.deepEqual([(await unpack(readFileSync(path))).value.format, await found()], [2, expected]);
});

test('a damaged index is built again before a deploy', async () => {
    assert.equal(await keepBuiltIndex(join(folderOf({ 'index.bin': 'half' }), 'index.bin'), () => {}), false);
});
