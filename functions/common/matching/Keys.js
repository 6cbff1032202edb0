import { soundOfKana, soundOfLatin } from './Sound.js';
import { spellingOf } from './Spelling.js';

/** Stands before and after each key, so that one `includes` can ask for a whole key, its start or its end. */
export const EDGE = '\t';

/** What riders say or leave out before a name: the railway of a station, and who runs a school. */
const PREFIX = /^(jr|ZR|じぇいある|地下鉄)(?=..)|^.{0,4}?[都道府県市区町村私]立(?=..+(小学校|中学|高等学校))/;

export const withoutPrefix = key => key.replace(PREFIX, '');

const withoutBrackets = text => text.replace(/(?!^)[(（[［【〈].*/, '');

function withShortForm(text, shorten) {
    const short = shorten(text);
    return short === text ? [text] : [text, short];
}

function keysOfText(text) {
    const sound = soundOfLatin(text);
    if (sound) {
        return withShortForm(sound, withoutPrefix);
    }
    const spellings = withShortForm(spellingOf(text), withoutPrefix);
    return [...spellings, ...spellings.map(soundOfKana)];
}

/** The *keys* of something with these names, readings and English names: every spelling and sound, in one string. */
export function keysOf(names) {
    const keys = new Set();
    for (const name of new Set(names.filter(Boolean))) {
        for (const text of withShortForm(name, withoutBrackets)) {
            keysOfText(text).forEach(key => keys.add(key));
        }
    }
    return EDGE + [...keys].filter(Boolean).join(EDGE) + EDGE;
}
