import { fold } from '../Folding.js';
import { ensure, sortBy } from '../Lists.js';
import { EDGE, keysOf } from './Keys.js';
import { literalPhrase, matchQuality, parseQuery } from './Query.js';
import { withPlainDashes } from './Spelling.js';

const LINE_NUMBER = /^[a-z]?[\d-]*$/;
const MOST_REMEMBERED_NAMES = 20_000;

// A list is filtered again at every keystroke, and making keys costs far more than comparing them.
const keysByName = new Map();

function rememberedKeys(name) {
    if (keysByName.size > MOST_REMEMBERED_NAMES) {
        keysByName.clear();
    }
    return ensure(keysByName, name, () => keysOf([name]));
}

const asWritten = text => withPlainDashes(fold(text));

const joinedKeys = (names, keysOfName) => names.filter(Boolean).map(keysOfName).join('');

/** `{item, quality}` for each item that matches. `keysByItem` is filled in as needed. */
function findMatches(items, typed, namesOf, keysByItem = new Map()) {
    const matching = (phrases, keysOfItem) =>
        items
            .map(item => ({ item, quality: matchQuality(phrases, keysOfItem(item)) }))
            .filter(({ quality }) => quality > 0);

    const written = asWritten(typed);
    if (written === '') {
        return items.map(item => ({ item, quality: 0 }));
    }
    // Someone who types 3 or A means a line, and not 三軒町 or あさひ町.
    if (LINE_NUMBER.test(written)) {
        return matching([literalPhrase(written)], item =>
            joinedKeys(namesOf(item), name => EDGE + asWritten(name) + EDGE)
        );
    }
    const { phrases, guesses } = parseQuery(typed);
    const keysOfItem = item => ensure(keysByItem, item, () => joinedKeys(namesOf(item), rememberedKeys));
    const matches = matching(phrases, keysOfItem);
    return matches.length > 0 ? matches : matching(guesses, keysOfItem);
}

/**
 * The items that match a typed text, in their own order. `namesOf(item)` gives an item's names and readings, and each
 * typed word may match another of them. Kana and romaji find a name in kanji only through its reading.
 */
export const filterByName = (items, typed, namesOf) => findMatches(items, typed, namesOf).map(({ item }) => item);

/** The same items, best match first. To search thousands of items again and again, pass one Map as `keysByItem`. */
export const rankByName = (items, typed, namesOf, keysByItem) =>
    sortBy(findMatches(items, typed, namesOf, keysByItem), ({ quality }) => -quality).map(({ item }) => item);
