import { fold } from '../common/Folding.js';
import { PREFECTURES } from '../common/Prefectures.js';

const DIGITS = '一二三四五六七八九';

function kanjiNumber(text) {
    const digit = character => (character ? DIGITS.indexOf(character) + 1 : 0);
    const [tens, ones] = text.split('十');
    return ones === undefined ? digit(tens) : (digit(tens) || 1) * 10 + digit(ones);
}

/** Folds a place's name so that 一丁目 and 1丁目 are alike, as are the many dashes that people type between numbers. */
export function foldPlaceName(text) {
    return fold(text)
        .replace(
            /([二三四五六七八九]?十[一二三四五六七八九]?|[一二三四五六七八九])(?=丁目|条[東西南北通])/g,
            kanjiNumber
        )
        .replace(/(?<=\d)[ー−‐‑–—―](?=\d)/g, '-')
        .replace(/大字/g, '');
}

export const withoutCounty = text => text.replace(/^.+?郡(?=.+[町村])/, '');

/** The ways of writing a municipality at the head of an address: 熊本市中央区, 熊本市 or 中央区; with or without its 郡. */
export function municipalitySpellings(name) {
    const [, city, ward] = /^(.+市)(.+区)$/.exec(name) ?? [];
    return [name, withoutCounty(name), city, ward].filter(Boolean).map(foldPlaceName);
}

/** Takes the postcode and prefecture off the head of a folded address. */
export function splitPrefecture(text) {
    const address = text.replace(/^〒?\d{3}-?\d{4}/, '');
    const prefecture = PREFECTURES.find(name => address.startsWith(name));
    return { prefecture, rest: address.slice(prefecture?.length ?? 0) };
}

/** The towns that `水前寺1-2-3` may mean, likeliest first. They are `approximate` when a house number had to be dropped. */
export function townReadings(text) {
    const [, town, number, tail] = /^(.*?\D)(\d+)(丁目.*|[-番号の].*|)$/.exec(text) ?? [];
    return town
        ? [
              { text: `${town}${number}丁目`, approximate: !['', '丁目'].includes(tail) },
              { text: town, approximate: true }
          ]
        : [];
}
