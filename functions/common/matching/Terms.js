import { EDGE } from './Keys.js';
import { KANA } from './Spelling.js';

/** How well a word matches a name, from 0 to 1. `nearlyExact` is the whole name but for its 前. */
export const QUALITY = { exact: 1, nearlyExact: 0.9, start: 0.55, end: 0.45, inside: 0.25 };

/** One kana or two letters are found inside nearly every name, so they match only at the start of one. */
const TOO_SHORT_FOR_INSIDE = new RegExp(`^([${KANA}]|[A-Z]{1,2})$`);

/**
 * A word to look for: `{text, patterns}`. Each pattern is `{needle, quality}`, best first: keys that hold the needle
 * match that well.
 */
export function termOf(text) {
    const withMae = (/[A-Z]/.test(text) ? ['MAE'] : ['前', 'まえ']).map(mae => text + mae + EDGE);
    const pattern = quality => needle => ({ needle, quality });
    const atStart = [
        pattern(QUALITY.exact)(EDGE + text + EDGE),
        ...withMae.map(ending => EDGE + ending).map(pattern(QUALITY.nearlyExact)),
        pattern(QUALITY.start)(EDGE + text)
    ];
    const later = [...[text + EDGE, ...withMae].map(pattern(QUALITY.end)), pattern(QUALITY.inside)(text)];
    return { text, patterns: TOO_SHORT_FOR_INSIDE.test(text) ? atStart : [...atStart, ...later] };
}

/** The text that all keys matching a term hold. */
export const needleOf = ({ patterns }) => patterns[patterns.length - 1].needle;

export const termQuality = (term, keys) =>
    keys.includes(needleOf(term)) ? term.patterns.find(({ needle }) => keys.includes(needle)).quality : 0;
