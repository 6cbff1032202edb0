import { fold } from '../../functions/common/Folding.js';
import { ensure, groupBy, sumOf } from '../../functions/common/Lists.js';
import { readNumber } from '../../functions/gtfs/Values.js';
import { splitPrefecture } from '../../functions/places/AddressText.js';
import { AIRPORTS } from '../../functions/places/Airports.js';
import { withoutCounty } from '../../functions/search/AreaText.js';

const BEDS_OF_A_LARGE_HOSPITAL = 600;

const positionOf = (lat, lon) => ({ lat: readNumber(lat), lon: readNumber(lon) });

function nameKey(fullName) {
    const { prefecture, rest } = splitPrefecture(fold(fullName));
    return prefecture + withoutCounty(rest);
}

/** Municipalities, numbered as they are met and found again by their code or their name. */
export class Municipalities {
    list = [];
    #byCode = new Map();
    #byName = new Map();

    add(code, prefecture, name, reading) {
        const number = ensure(
            this.#byCode,
            Number(code),
            () => this.list.push({ prefecture, name, reading: fold(reading) }) - 1
        );
        this.#byName.set(nameKey(prefecture + name), number);
        return number;
    }

    withCode = code => this.#byCode.get(Number(code));
    named = fullName => this.#byName.get(nameKey(fullName));
}

export async function readTownHalls(source, municipalities) {
    const rows = await source.rows(['cid', 'pref', 'city', 'citykana', 'lat', 'lng']);
    return rows.flatMap(([code, prefecture, city, reading, lat, lon]) => {
        const name = city.replaceAll(' ', '');
        const where = { ...positionOf(lat, lon), municipality: municipalities.add(code, prefecture, name, reading) };
        const [hall, hallReading] = /[町村]$/.test(name) ? ['役場', 'やくば'] : ['役所', 'やくしょ'];
        return [
            {
                name: name + hall,
                aliases: [reading + hallReading],
                category: 'townHall',
                renown: name.endsWith('市') ? 0.3 : 0,
                ...where
            },
            { name, aliases: [reading, prefecture + name], category: 'address', renown: 1, ...where }
        ];
    });
}

/** One place for each town and chome. The file lists some once for each of their hamlets. */
export async function readAddresses(source, municipalities) {
    const columns = [
        '市区町村コード',
        '大字町丁目名',
        '緯度',
        '経度',
        '大字町丁目名カナ',
        '都道府県名',
        '市区町村名',
        '市区町村名カナ'
    ];
    const rows = (await source.rows(columns)).filter(([, town, lat]) => readNumber(lat) > 0 && !town.startsWith('（'));
    return [...groupBy(rows, ([code, town]) => code + town).values()].map(hamlets => {
        const [code, name, , , reading, ...city] = hamlets[0];
        const [lat, lon] = [2, 3].map(column => sumOf(hamlets, row => readNumber(row[column])) / hamlets.length);
        return {
            name,
            aliases: [reading],
            category: 'address',
            lat,
            lon,
            municipality: municipalities.withCode(code) ?? municipalities.add(code, ...city)
        };
    });
}

export async function readStations(source) {
    const rows = await source.rows(['original_name', 'name_kana', 'lat', 'lng', 'closed']);
    return rows
        .filter(row => !['1', 'true'].includes(row.at(-1).toLowerCase()))
        .map(([name, reading, lat, lon]) => ({
            // Tram stops are often named 熊本駅前 already.
            name: /駅前?$/.test(name) ? name : `${name}駅`,
            aliases: [name, reading, `${reading}えき`],
            category: 'station',
            ...positionOf(lat, lon)
        }));
}

export async function readHospitals(source, municipalities) {
    const columns = [
        '正式名称',
        '都道府県コード',
        '市区町村コード',
        '所在地座標（緯度）',
        '所在地座標（経度）',
        '正式名称（フリガナ）',
        '略称'
    ];
    const rows = await source.rows(columns, ['合計病床数']);
    return rows.map(([fullName, prefecture, city, lat, lon, reading, shortName, beds]) => ({
        // Nobody says the owner's name: 医療法人○○会.
        name: fullName.replace(/^\S*法人.*?(?:会|機構)\s*(?=\S{2,}.*(?:病院|センター))/, '').replace(/\s+/g, ' '),
        aliases: [fullName, reading, shortName, fullName.replace(/(医学部|歯学部)?\s*[附付]属(?=病院)/, '')],
        category: 'hospital',
        renown: Math.min(1, (readNumber(beds) || 0) / BEDS_OF_A_LARGE_HOSPITAL),
        ...positionOf(lat, lon),
        municipality: municipalities.withCode(prefecture * 1000 + Number(city))
    }));
}

const SHELTER_CATEGORIES = [
    [/大学$|キャンパス$/, 'university'],
    [/(学校|高校|学園|学院|幼稚園|保育[園所]|こども園)$/, 'school'],
    [/(公園|緑地|広場)$/, 'park'],
    [/./, 'hall']
];

/** Schools, parks and halls. They are listed as shelters, often once for the gym and once for the playing field. */
export function readShelters(source, municipalities) {
    return source.features().map(({ geometry, properties }) => {
        const name = String(properties['施設・場所名'] ?? '')
            .normalize('NFKC')
            .replace(/\s*[(【※].*$/s, '')
            .replace(/(?<=学校|高校|大学)[\s・]*(第?\d?体育館|グラウ?ンド|(屋[内外])?運動場|校庭|校舎|武道場).*$/, '')
            .trim();
        const [lon, lat] = geometry?.coordinates ?? [];
        const category = SHELTER_CATEGORIES.find(([pattern]) => pattern.test(name))?.[1];
        return {
            name,
            aliases: [],
            category,
            lat,
            lon,
            municipality: municipalities.named(properties['都道府県名及び市町村名'] ?? '')
        };
    });
}

export const listAirports = () =>
    AIRPORTS.map(({ name, aliases, isHub, lat, lon }) => ({
        name,
        aliases,
        category: 'airport',
        renown: Number(isHub),
        lat,
        lon
    }));
