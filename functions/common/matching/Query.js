import { range, unique, uniqueBy } from '../Lists.js';
import { withoutPrefix } from './Keys.js';
import { soundOfLatin } from './Sound.js';
import { KANA, spellingOf } from './Spelling.js';
import { termOf, termQuality } from './Terms.js';

/** How much of a match's quality is left once the typed text has been trimmed, taken as words, or cut up by guess. */
const WEIGHT = { asTyped: 1, trimmed: 0.9, words: 0.8, guessedWords: 0.6 };

/** Whether a match of this quality is of the whole name, give or take a JR or a 前. */
export const isWholeName = quality => quality > WEIGHT.words;

const BUS_STOP = 'ばす停|ばすてい|停留所|BUSTOP|BASUTEI';
const RAILWAY = '.{0,2}めとろ|[都市]営|.{2,5}線';
const OPENING = new RegExp(`^(${BUS_STOP})(?=..)|^(${RAILWAY})(?=..+駅)`);
const ENDING = new RegExp(`(?<=..)(前|まえ|MAE)?(${BUS_STOP}|のりば|乗場|行|ゆき|方面)?(から|まで)?$`);

/** A romaji keyboard shows くまもt until the vowel is typed. */
const UNFINISHED_KANA = new RegExp(`(?<=[${KANA}])[bcdfghjkmnprstwyz]{1,2}$`);

const trimmed = key => withoutPrefix(key.replace(OPENING, '')).replace(UNFINISHED_KANA, '').replace(ENDING, '');

const SCRIPT_RUN = new RegExp(`[${KANA}]+|[a-zA-Z]+|\\d+(?=[${KANA}A-Z])|[^${KANA}a-zA-Z]+`, 'g');
const LONG_ENOUGH_FOR_A_WORD = new RegExp(`[^${KANA}a-zA-Z].|.[^${KANA}a-zA-Z]|[${KANA}]{3}|[A-Z]{5}`);
const LONGEST_GUESSED_TEXT = 24;
const MOST_WORDS = 8;

const STATION_EXIT = /(駅|えき|EKI).+(?:口|ぐち|GUTI)$/;

/**
 * The words that a text typed without spaces may hold: 熊本|えき, 熊本|市役所. An exit stands for its station, since
 * 品川|駅東口 would find the east exit of any station in 品川区.
 */
function guessWords(key) {
    if (STATION_EXIT.test(key)) {
        return [[key.replace(STATION_EXIT, '$1')]];
    }
    const halves = range(2, key.length - 1)
        .map(at => [key.slice(0, at), key.slice(at)])
        .filter(words => words.every(word => LONG_ENOUGH_FOR_A_WORD.test(word)));
    return [key.match(SCRIPT_RUN), ...halves].filter(words => words.length > 1);
}

const phrasesOf = weighted =>
    uniqueBy(
        weighted.filter(([words]) => words.length > 0 && words.length <= MOST_WORDS),
        ([words]) => words.join(' ')
    ).map(([words, weight]) => ({ terms: unique(words).map(termOf), weight }));

/** A text's spelling, then its sound if it is romaji or else its spelling again. */
function formsOf(text) {
    const spelling = spellingOf(text);
    return [spelling, soundOfLatin(text) || spelling];
}

/** The phrase for a key that is to be looked for as it stands. */
export const literalPhrase = key => ({ terms: [termOf(key)], weight: WEIGHT.asTyped });

/**
 * What a typed text may mean: `{texts, phrases, guesses}`. `texts` are its spelling and, for romaji, its sound.
 * A phrase is `{terms, weight}` and matches when all its terms do. `guesses` are phrases to try when the others fail.
 */
export function parseQuery(typed) {
    const whole = formsOf(typed);
    const words = typed.split(/[\s、,，]+/).map(word => (word === typed ? whole : formsOf(word)));
    const texts = unique(whole).filter(Boolean);
    return {
        texts,
        phrases: phrasesOf([
            ...texts.map(text => [[text], WEIGHT.asTyped]),
            ...texts.map(text => [[trimmed(text)], WEIGHT.trimmed]),
            ...whole.map((_, form) => [words.map(forms => trimmed(forms[form])).filter(Boolean), WEIGHT.words])
        ]),
        guesses: phrasesOf(
            texts
                .filter(text => text.length <= LONGEST_GUESSED_TEXT)
                .flatMap(text => guessWords(trimmed(text)))
                .map(guessed => [guessed, WEIGHT.guessedWords])
        )
    };
}

/**
 * How well the best of `phrases` matches some keys, from 0 to 1. All but one of a phrase's terms may instead say where
 * the thing is, as far as `areaQuality(term)` finds.
 */
export function matchQuality(phrases, keys, areaQuality = () => 0) {
    let best = 0;
    for (const { terms, weight } of phrases) {
        let [sum, isNamed] = [0, false];
        const matchesAll = terms.every(term => {
            const own = termQuality(term, keys);
            const quality = terms.length > 1 ? own + (1 - own) * areaQuality(term) : own;
            sum += quality;
            isNamed ||= own > 0;
            return quality > 0;
        });
        best = matchesAll && isNamed ? Math.max(best, (weight * sum) / terms.length) : best;
    }
    return best;
}
