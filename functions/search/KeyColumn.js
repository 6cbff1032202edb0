import { EDGE, keysOf } from '../common/matching/Keys.js';
import { NumberList } from '../containers/NumberList.js';
import { packTexts, textAt } from '../containers/TextColumn.js';

/** A text column that holds the matcher's keys for each list of names. */
export const packKeys = rows => packTexts(rows.map(names => keysOf(names).split(EDGE)));

const GRAM_BITS = 18;
const ROW_END = 10;
const KEY_EDGE = EDGE.charCodeAt(0);

// Reading more lists, or much longer ones than the rarest, costs more than checking the rows that they would rule out.
const MOST_LISTS = 4;
const MOST_TIMES_LONGER = 12;

// A *gram* is a hash of two neighbouring characters, or of one that can be searched for alone, such as a kanji.
// Any two letters are in a great many sounds, so those are taken three at a time. A whole key is a gram too.
const gramOf = (first, second) => Math.imul((first << 16) | second, 0x9e3779b1) >>> (32 - GRAM_BITS);
const isOfSound = code => code >= 0x41 && code <= 0x5a;
const standsAlone = code => code > 0x3096 || (code > 0x5a && code < 0x3041) || (code > 0x20 && code < 0x41);

/** The hash of the key under way after one more character, or null outside a key. */
function keyAfter(key, code) {
    if (code === KEY_EDGE) {
        return 0;
    }
    return key === null || code === ROW_END ? null : (Math.imul(key, 31) + code) & 0xfffffff;
}

/** Calls `onGram(gram, row)` for the grams in each line of a text. */
function eachGram(text, onGram) {
    let key = null;
    for (let at = 0, row = 0, previous = ROW_END, earlier = ROW_END; at < text.length; at++) {
        const code = text.charCodeAt(at);
        if (code === ROW_END) {
            row++;
        } else if (isOfSound(previous)) {
            if (earlier !== ROW_END) {
                onGram(gramOf((earlier << 7) | previous, code), row);
            }
        } else if (previous !== ROW_END) {
            onGram(gramOf(previous, code), row);
        }
        if (standsAlone(code)) {
            onGram(gramOf(0, code), row);
        }
        if (code === KEY_EDGE && key !== null) {
            onGram(gramOf(1, key), row);
        }
        key = keyAfter(key, code);
        earlier = previous;
        previous = code;
    }
}

/** Lists the rows of a key column by their grams, so that a search reads few of them. */
export class KeyIndex {
    #column;
    #starts = new Int32Array((1 << GRAM_BITS) + 1);
    #ends;
    #rows;
    #counts;

    constructor(column) {
        const starts = this.#starts;
        eachGram(column.text, gram => starts[gram + 1]++);
        for (let gram = 1; gram < starts.length; gram++) {
            starts[gram] += starts[gram - 1];
        }
        const [rows, ends] = [new Int32Array(starts.at(-1)), starts.slice()];
        eachGram(column.text, (gram, row) => {
            if (ends[gram] === starts[gram] || rows[ends[gram] - 1] !== row) {
                rows[ends[gram]++] = row;
            }
        });
        this.#column = column;
        this.#rows = rows;
        this.#ends = ends;
        this.#counts = new Uint8Array(column.starts.length - 1);
    }

    keysAt(row) {
        return textAt(this.#column, row);
    }

    /** Every row that holds all of `needles`, or all but `missable` of their grams, and some rows that do not. */
    candidates(needles, missable = 0) {
        const grams = new Set();
        eachGram(needles.join('\n'), gram => grams.add(gram));
        const rarest = [...grams]
            .map(gram => this.#rows.subarray(this.#starts[gram], this.#ends[gram]))
            .sort((a, b) => a.length - b.length)
            .slice(0, MOST_LISTS + missable * 2);
        const lists = rarest.filter(list => list.length <= rarest[missable].length * MOST_TIMES_LONGER);
        if (lists.length === 1 || lists[missable].length === 0) {
            return lists[0];
        }
        const counts = this.#counts.fill(0);
        const needed = lists.length - missable;
        const found = new NumberList();
        for (const list of lists) {
            for (let at = 0; at < list.length; at++) {
                if (++counts[list[at]] === needed) {
                    found.push(list[at]);
                }
            }
        }
        return found.values;
    }
}
