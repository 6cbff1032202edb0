import { EDGE, keysOf } from '../common/matching/Keys.js';
import { PREFECTURES } from '../common/Prefectures.js';
import { municipalityNames, PREFECTURE_READINGS } from './AreaText.js';
import { KeyIndex, packKeys } from './KeyColumn.js';

/** How well a word matches by naming where something is. 広島 市役所 means the city's before others in the prefecture. */
const QUALITY = { municipality: 0.7, prefecture: 0.2 };

const TOO_SHORT = /^(.|[A-Z]{2,3})$/;

const PREFECTURE_KEYS = PREFECTURES.map((name, at) => keysOf([name, PREFECTURE_READINGS[at]]));

/** Finds the municipalities that a word of a query may name. */
export class AreaNames {
    #index;
    #byPrefecture;

    constructor(municipalities) {
        this.#index = new KeyIndex(
            packKeys(municipalities.map(({ name, reading }) => [...municipalityNames(name), reading]))
        );
        this.#byPrefecture = PREFECTURES.map(name =>
            [...municipalities.keys()].filter(number => municipalities[number].prefecture === name)
        );
    }

    /** A Map from the number of each municipality whose name, or whose prefecture's, starts with a term, to a quality. */
    named({ text }) {
        const qualities = new Map();
        if (TOO_SHORT.test(text)) {
            return qualities;
        }
        const start = EDGE + text;
        this.#byPrefecture
            .filter((_, at) => PREFECTURE_KEYS[at].includes(start))
            .forEach(numbers => numbers.forEach(number => qualities.set(number, QUALITY.prefecture)));
        this.#index
            .candidates([start])
            .filter(number => this.#index.keysAt(number).includes(start))
            .forEach(number => qualities.set(number, QUALITY.municipality));
        return qualities;
    }
}
