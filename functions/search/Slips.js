import { distance } from 'fastest-levenshtein';

import { range, unique } from '../common/Lists.js';
import { EDGE } from '../common/matching/Keys.js';
import { isWholeName } from '../common/matching/Query.js';
import { soundOfKana } from '../common/matching/Sound.js';
import { hasKanji } from '../common/matching/Spelling.js';
import { QUALITY, termOf, termQuality } from '../common/matching/Terms.js';

// A *slip* is one character dropped, added or wrong, two the wrong way round, or a word too many.

/** A wrong character spoils each gram that it is in. */
const GRAMS_LOST_TO_A_SLIP = { kanji: 2, kana: 2, sound: 3 };

/** How many characters a text needs before it says enough about a whole name, or the start of one. */
const LEAST_LENGTH = { kanji: { whole: 3, start: 6 }, kana: { whole: 4, start: 6 }, sound: { whole: 7, start: 10 } };
const LONGEST_TEXT = 50;
const MOST_EXTRA_CHARACTERS = 5;

const scriptOf = text => (hasKanji(text) ? 'kanji' : /[A-Z]/.test(text) ? 'sound' : 'kana');
const leastLengthsOf = text => LEAST_LENGTH[scriptOf(text)];

function keyQuality(text, key) {
    const name = key.length > text.length + 1 ? key.replace(/(前|まえ|MAE)$/, '') : key;
    const slips = name.length <= text.length + 1 ? distance(text, name) : Infinity;
    if (slips <= 1) {
        // Dropping a character is the commonest slip, so a name that is longer than the text is the likelier one.
        return slips === 0 || name.length > text.length ? QUALITY.exact : QUALITY.nearlyExact;
    }
    const startsAlike = extra => distance(text, key.slice(0, text.length + extra)) <= 1;
    return text.length >= leastLengthsOf(text).start && [1, 0, -1].some(startsAlike) ? QUALITY.start : 0;
}

function editPass(text) {
    const [head, tail] = [EDGE + text.slice(0, text.length >> 1), text.slice(text.length >> 1)];
    return {
        needles: [EDGE + text],
        // A text such as ああああ has too few different pairs to lose two.
        missable: Math.min(GRAMS_LOST_TO_A_SLIP[scriptOf(text)], new Set(text).size - 1),
        ceiling: QUALITY.exact,
        // A slip leaves one half of the text as it should be, which is far quicker to test.
        qualityOf: keys =>
            keys.includes(head) || keys.includes(tail)
                ? Math.max(...keys.split(EDGE).map(key => (key.length < text.length - 1 ? 0 : keyQuality(text, key))))
                : 0
    };
}

function wholeNamePass(name, quality) {
    const term = termOf(name);
    return {
        needles: [EDGE + name],
        ceiling: quality,
        qualityOf: keys => (isWholeName(termQuality(term, keys)) ? quality : 0)
    };
}

const swapPass = (text, at) =>
    wholeNamePass(text.slice(0, at - 1) + text[at] + text[at - 1] + text.slice(at + 1), QUALITY.nearlyExact);

/** A name with a word too many before or after it: 京成押上駅, 運転免許センター. The less is dropped, the likelier it is. */
const extraWordPasses = text =>
    range(2, MOST_EXTRA_CHARACTERS + 1).flatMap(extra =>
        [text.slice(extra), text.slice(0, -extra)]
            .filter(name => hasKanji(name) && name.length >= Math.max(extra, LEAST_LENGTH.kanji.whole))
            .map(name => wholeNamePass(name, (QUALITY.start * name.length) / text.length))
    );

/** The passes of a search for names within a slip of a query. Its sound also forgives long vowels: とうり for とおり. */
export function slipPasses({ texts }) {
    const isLongEnough = text => text.length >= leastLengthsOf(text).whole && text.length <= LONGEST_TEXT;
    return [
        ...unique([...texts, ...texts.map(soundOfKana)])
            .filter(isLongEnough)
            .map(editPass),
        ...texts.filter(isLongEnough).flatMap(text => range(1, text.length).map(at => swapPass(text, at))),
        ...texts.flatMap(extraWordPasses)
    ];
}
