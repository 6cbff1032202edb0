import { toRomaji } from 'wanakana';

const DIGITS = '一二三四五六七八九';
const OTHER_SPELLING = Object.fromEntries(
    'ヶが ケが がヶ ノの のノ ツっ 崎﨑 高髙 沢澤 龍竜 竜龍 浜濱'.split(' ').map(pair => [...pair])
);
const KIND_OF_PLACE = /^(.{2,}?)(小学校|中学校|高校|病院|公園|団地|郵便局|センター|公民館|神社)前?$/;

const ifChanged = (name, typed) => (typed === name ? null : typed);
const ifLongKana = (reading, retype) => (/^[ぁ-ゖ]{7,}$/.test(reading) ? retype(reading) : null);

function withSlip(reading, random) {
    const at = 1 + Math.floor(random() * (reading.length - 2));
    const [before, here, next, after] = [reading.slice(0, at), reading[at], reading[at + 1], reading.slice(at + 2)];
    const middles = [next, `ぬ${next}`, next + here, here + here + next];
    return before + middles[Math.floor(random() * middles.length)] + after;
}

/** Ways in which people retype a Stop's `{name, reading}`. Each gives null for a Stop that it does not apply to. */
export const RETYPINGS = {
    numerals: ({ name }) =>
        ifChanged(
            name,
            name.replace(/(?<![十\d０-９])[一二三四五六七八九1-9１-９](?=丁目|番|条)/, digit =>
                DIGITS.includes(digit) ? DIGITS.indexOf(digit) + 1 : DIGITS[digit.normalize('NFKC') - 1]
            )
        ),
    spelling: ({ name }) =>
        ifChanged(
            name,
            name.replace(/(?<=\p{sc=Han})[ヶケがノのツ](?=\p{sc=Han})|[崎高沢龍竜浜]/u, old => OTHER_SPELLING[old])
        ),
    ending: ({ name }) =>
        /^[^JＪ].+駅前$/.test(name)
            ? `JR${name.slice(0, -1)}`
            : ifChanged(name, name.replace(/(駅|病院|学校|役所)$/, '$1前')),
    words: ({ name }) => ifChanged(name, name.replace(KIND_OF_PLACE, '$2 $1')),
    romaji: ({ reading }) => ifLongKana(reading, toRomaji),
    'romaji without long vowels': ({ reading }) =>
        ifLongKana(reading, kana => toRomaji(kana).replace(/o[ou]/g, 'o').replace(/uu/g, 'u').replace(/'/g, '')),
    slip: ({ reading }, random) => ifLongKana(reading, kana => withSlip(kana, random))
};
