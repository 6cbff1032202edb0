import assert from 'node:assert/strict';
import { test } from 'node:test';

import { positionAt } from '../../dev/demo/TownMap.js';
import { StopsAroundAnswer, StopSearchAnswer } from '../../functions/common/schemas/Stops.js';
import { openPlaceIndex, packPlaceIndex } from '../../functions/places/PlaceIndex.js';
import { feedOfPoles } from '../support/PoleFeed.js';
import { startBackend } from '../support/TestBackend.js';
import { tinyFeed } from '../support/TinyFeed.js';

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
    for (const typed of ['ほんまち', 'ﾎﾝﾏﾁ', ' ほ ', 'ほん\u200bまち\u0001']) {
        assert.deepEqual(await names(typed), ['本町']);
    }
    assert.deepEqual(
        [await names('jr駅'), await names('東本町バス停'), await names('.*')],
        [['ＪＲ 駅'], ['東本町'], []]
    );
});

// Name, kilometres east, then reading and English name. みなと市 reaches to 20 km, and 山彦市 lies beyond.
const STOPS = [
    ['みなと駅前', 0, 'みなとえきまえ', 'Minato Sta.'],
    ['市役所前', 1, 'しやくしょまえ', 'City Hall'],
    ['通町筋', 2, 'とおりちょうすじ'],
    ['柳橋', 3.1],
    ['大学病院前', 3.4],
    ['三ノ宮', 5],
    ['三宮', 6],
    ['森脇', 8],
    ['川口', 9],
    ['峠下', 11],
    ['森脇', 12],
    ['東みなと駅', 14],
    ['青葉駅南口', 16],
    ['市役所前', 40, 'しやくしょまえ'],
    ['市役所', 400]
];
const east = km => positionAt(km * 1000, 0);

async function startTown(t) {
    const ids = STOPS.map((_, at) => `S${10 + at}`);
    const feed = tinyFeed([`R1: ${ids.map((id, at) => `${id} ${6 + at}:00`).join(', ')}`], {
        at: Object.fromEntries(STOPS.map(([, km], at) => [ids[at], [km * 1000, 0]])),
        translations: STOPS.flatMap(([name, , reading, english]) =>
            Object.entries({ 'ja-Hrkt': reading, en: english })
                .filter(([, translation]) => translation)
                .map(([lang, translation]) => ({ trans_id: name, lang, translation }))
        )
    });
    STOPS.forEach(([name], at) => (feed.stops[at].stop_name = name));
    const place = (name, category, km, municipality = 0) => ({
        name,
        aliases: [],
        category,
        ...east(km),
        municipality
    });
    const places = await openPlaceIndex(
        await packPlaceIndex({
            municipalities: [
                { prefecture: '静岡県', name: 'みなと市', reading: 'みなとし' },
                { prefecture: '静岡県', name: '山彦市', reading: 'やまびこし' }
            ],
            places: [
                place('青葉大学病院', 'hospital', 3.2),
                place('汐見台', 'address', 5),
                place('山彦城', 'sight', 45, 1)
            ]
        })
    );
    const api = await startBackend(t, [feed], { places });
    return {
        ...api,
        find: (q, position) => api.ask(StopSearchAnswer, '/stops/search', { q, ...position }, { token: 'free' })
    };
}

test('stop search', async t => {
    const api = await startTown(t);
    const rows = async (q, position) => (await api.find(q, position)).stops;
    const names = async (q, position) => (await rows(q, position)).map(stop => stop.name);

    await t.test('takes a name with other endings, in romaji or in English', async () => {
        for (const typed of ['JRみなと駅', 'みなとえき', 'minato station', 'minatoekimae']) {
            assert.equal((await names(typed))[0], 'みなと駅前', typed);
        }
        assert.deepEqual([await names('東みなと駅前'), await names('toricho')], [['東みなと駅'], ['通町筋']]);
        assert.equal((await names('city hall'))[0], '市役所前');
    });

    await t.test('takes a name with what people type around it', async () => {
        for (const typed of ['みなと駅まで', 'バス停 みなと駅', '海岸線みなと駅', 'メトロみなと駅']) {
            assert.equal((await names(typed))[0], 'みなと駅前', typed);
        }
        const [{ name, match }] = await rows('駿河大学病院');
        assert.deepEqual([name, match], ['大学病院前', 'similar']);
    });

    await t.test("gives the station for an exit that has no stop, and never another station's exit", async () => {
        assert.deepEqual(await names('みなと駅南口'), ['みなと駅前', '東みなと駅']);
    });

    await t.test('knows a landmark by its short name', async () => {
        assert.equal((await api.find('青大病院')).landmark.name, '青葉大学病院');
    });

    await t.test('takes the city before or after the name, with or without a space', async () => {
        for (const typed of [
            '山彦 市役所',
            '市役所 山彦市',
            '山彦市役所',
            'やまびこしやくしょ',
            'yamabiko shiyakusho'
        ]) {
            const [{ name, municipality }] = await rows(typed, east(0));
            assert.deepEqual([name, municipality], ['市役所前', '静岡県山彦市'], typed);
        }
    });

    await t.test('puts the name as typed first, unless it is far away and the same name is near', async () => {
        assert.deepEqual(await names('三宮', east(5)), ['三宮', '三ノ宮']);
        assert.deepEqual(await names('市役所'), ['市役所', '市役所前', '市役所前']);
        const [nearest] = await rows('市役所', east(0));
        assert.deepEqual([nearest.name, Math.round(nearest.distanceMeters / 100)], ['市役所前', 10]);
    });

    await t.test('offers a name with a slip as a similar one', async () => {
        for (const typed of [
            'とうりちょうすじ',
            'とおりちょすじ',
            'とおりちょうすし',
            'とりおちょうすじ',
            'torichosuzo',
            '通町節'
        ]) {
            assert.deepEqual(
                (await rows(typed)).map(stop => [stop.name, stop.match]),
                [['通町筋', 'similar']],
                typed
            );
        }
    });

    await t.test('gives a free rider the stops around a landmark, but not its position', async () => {
        const { body } = await api.send('/stops/search', { query: { q: '青葉大学病院' }, token: 'free' });
        assert.deepEqual(body.landmark, { name: '青葉大学病院', area: '静岡県みなと市' });
        assert.deepEqual(
            body.stops.map(stop => [stop.name, stop.match, Math.round(stop.landmarkMeters / 10)]),
            [
                ['柳橋', 'landmark', 10],
                ['大学病院前', 'landmark', 20]
            ]
        );
    });

    await t.test('finds nothing for an address, or for a landmark that no stop is near', async () => {
        for (const typed of ['汐見台', '山彦城']) {
            assert.deepEqual(await api.find(typed), { stops: [], landmark: null });
        }
    });

    await t.test('tells namesakes in one municipality apart by their neighbours', async () => {
        const neighbours = async q => (await rows(q, east(0))).map(stop => stop.neighbours);
        assert.deepEqual(await neighbours('森脇'), [
            ['三宮', '川口'],
            ['峠下', '東みなと駅']
        ]);
        assert.deepEqual(await neighbours('通町筋'), [undefined]);
    });

    await t.test('lists the stops around any point, nearest first, and says when there are more', async () => {
        const around = async query => {
            const { stops, hasMore } = await api.ask(StopsAroundAnswer, '/stops/around', query, { token: 'free' });
            return [stops.map(stop => stop.name), hasMore];
        };
        assert.deepEqual(await around({ ...east(3), meters: 1500 }), [['柳橋', '大学病院前', '通町筋'], false]);
        assert.deepEqual(await around({ ...east(3), meters: 20_000, limit: 2 }), [['柳橋', '大学病院前'], true]);
        assert.deepEqual(await around({ ...east(25), meters: 1500 }), [[], false]);
        for (const query of [{ meters: 500 }, { ...east(0), meters: 20_001 }, { ...east(0), meters: 500, limit: 61 }]) {
            assert.equal((await api.send('/stops/around', { query })).status, 400);
        }
    });
});

test('among equal matches a busy stop beats a quiet one that is a little nearer, but not one in another city', async t => {
    const trips = Array.from({ length: 50 }, (_, at) => `R1: B 8:${10 + at}, C 12:${10 + at}`);
    const feed = tinyFeed([...trips, 'R2: A 8:00, D 9:00'], { at: { A: [500, 0], B: [900, 0], C: [60_000, 0] } });
    ['中央公園', '中央病院', '中央市場'].forEach((name, at) => (feed.stops[at].stop_name = name));
    const api = await startBackend(t, [feed]);
    assert.deepEqual(
        (await api.search('中央', east(0))).map(stop => stop.name),
        ['中央病院', '中央公園', '中央市場']
    );
});
