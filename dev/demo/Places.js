import { stopNamed } from './Stops.js';
import { positionAt } from './TownMap.js';

const MUNICIPALITIES = [
    ['静岡県', 'みなと市', 'みなとし'],
    ['静岡県', 'やまびこ町', 'やまびこちょう'],
    ['東京都', '千代田区', 'ちよだく'],
    ['東京都', '渋谷区', 'しぶやく'],
    ['東京都', '大田区', 'おおたく'],
    ['京都府', '京都市南区', 'きょうとしみなみく'],
    ['大阪府', '大阪市北区', 'おおさかしきたく']
];

const PLACES = [
    ['みなと駅', 'みなとえき', 'station', positionAt(0, -140)],
    ['西みなと駅', 'にしみなとえき', 'station', positionAt(-2400, 380)],
    ['みなと市役所', 'みなとしやくしょ', 'townHall', positionAt(-110, 420)],
    ['県立みなと病院', 'けんりつみなとびょういん', 'hospital', positionAt(230, 3790)],
    ['みなと大学', 'みなとだいがく', 'university', positionAt(-290, 2990)],
    ['県立青葉高等学校', 'けんりつあおばこうとうがっこう', 'school', positionAt(3190, 2160)],
    ['みなと水族館', 'みなとすいぞくかん', 'sight', positionAt(-780, -2420)],
    ['みなとモール', 'みなともーる', 'shop', positionAt(-3310, 980)],
    ['城址公園', 'じょうしこうえん', 'park', positionAt(-380, 1230)],
    ['本町一丁目', 'ほんまち1', 'address', positionAt(210, 190)],
    ['本町二丁目', 'ほんまち2', 'address', positionAt(560, 210)],
    ['桜台一丁目', 'さくらだい1', 'address', positionAt(-2190, 2340)],
    ['柳町', 'やなぎまち', 'address', positionAt(1420, 960)],
    ['やまびこ町役場', 'やまびこまちやくば', 'townHall', positionAt(480, 8050), 1],
    ['東京駅', 'とうきょうえき', 'station', stopNamed('東京駅八重洲口'), 2],
    ['渋谷駅', 'しぶやえき', 'station', stopNamed('渋谷駅'), 3],
    ['羽田空港', 'はねだくうこう', 'airport', stopNamed('羽田空港第1ターミナル'), 4],
    ['京都駅', 'きょうとえき', 'station', stopNamed('京都駅八条口'), 5],
    ['大阪駅', 'おおさかえき', 'station', stopNamed('大阪駅前'), 6]
];

export const DEMO_PLACES = {
    municipalities: MUNICIPALITIES.map(([prefecture, name, reading]) => ({ prefecture, name, reading })),
    places: PLACES.map(([name, reading, category, { lat, lon }, municipality = 0]) => ({
        name,
        aliases: [reading],
        category,
        lat,
        lon,
        municipality
    }))
};
