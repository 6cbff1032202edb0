import { fold } from '../common/Folding.js';
import { KANJI_NUMBER, kanjiNumber, withPlainDashes } from '../common/matching/Spelling.js';
import { PREFECTURES } from '../common/Prefectures.js';

const NUMBER_OF_A_BLOCK = new RegExp(`(${KANJI_NUMBER})(?=丁目|条[東西南北通])`, 'g');

/** Folds an address so that its numbers can be read: 一丁目 becomes 1丁目, while 三田 stays a name. */
export const foldAddress = text =>
    withPlainDashes(fold(text).replace(NUMBER_OF_A_BLOCK, kanjiNumber)).replace(/大字/g, '');

/** Takes the postcode and prefecture off the head of a folded address. */
export function splitPrefecture(text) {
    const address = text.replace(/^〒?\d{3}-?\d{4}/, '');
    const prefecture = PREFECTURES.find(name => address.startsWith(name));
    return { prefecture, rest: address.slice(prefecture?.length ?? 0) };
}

/** The towns that `水前寺1-2-3` may mean, likeliest first. They are `approximate` when a house number had to be dropped. */
export function possibleTowns(text) {
    const [, town, number, tail] = /^(.*?\D)(\d+)(丁目.*|[-番号の].*|)$/.exec(text) ?? [];
    return town
        ? [
              { text: `${town}${number}丁目`, approximate: !['', '丁目'].includes(tail) },
              { text: town, approximate: true }
          ]
        : [];
}
