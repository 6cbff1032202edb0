import { toRomaji } from 'wanakana';

import { ensure } from '../Lists.js';
import { KANA } from './Spelling.js';

// A *sound* is romaji without the differences between Hepburn and Kunrei, long and short vowels, or single and double
// consonants. It is in capitals, so that it never matches the lower-case letters of a spelling.

const SIMPLIFICATIONS = [
    [/oh(?![aiueoy])|wo/g, 'o'],
    [/m(?=[bmp])/g, 'n'],
    [/([sc])h(?=[aueo])/g, '$1y'],
    [/([sc])h/g, '$1'],
    [/jy?(?=[aueo])/g, 'zy'],
    [/j|d(?=[iu])/g, 'z'],
    [/c|ts/g, 't'],
    [/f/g, 'h'],
    [/o[ou]+/g, 'o'],
    [/([a-z])\1+/g, '$1']
];

const LATIN_TEXT = /^[\u0300-\u036f -~‐-‟]*$/;
const KANA_TEXT = new RegExp(`^[${KANA}a-z\\d()-]+$`);
const SYLLABLE = new RegExp(`[${KANA}][ゃゅょぁぃぅぇぉ]?`, 'g');

const simplify = romaji =>
    SIMPLIFICATIONS.reduce(
        (sound, [letters, simpler]) => sound.replace(letters, simpler),
        romaji.replace(/[^a-z\d]/g, '')
    ).toUpperCase();

/** A small vowel replaces the vowel before it: ふぁ is fa, where wanakana gives fua. */
function romanize(syllable) {
    const [first, small] = syllable;
    return /[ぁぃぅぇぉ]/.test(small ?? '')
        ? (toRomaji(first).slice(0, -1) || 'w') + toRomaji(small)
        : toRomaji(syllable);
}

// Looking syllables up is ten times as fast as converting each of the country's names whole.
const romajiBySyllable = new Map();

/** The sound of a spelling in kana, or '' if it holds kanji. */
export const soundOfKana = spelling =>
    KANA_TEXT.test(spelling)
        ? simplify(spelling.replace(SYLLABLE, syllable => ensure(romajiBySyllable, syllable, () => romanize(syllable))))
        : '';

/** The sound of romaji or an English name, or '' for any other text. */
export function soundOfLatin(text) {
    const letters = text.normalize('NFKD').toLowerCase();
    return LATIN_TEXT.test(letters) && /[a-z]/.test(letters)
        ? simplify(letters.replace(/station|\b(sta|stn)\b/g, 'eki'))
        : '';
}
