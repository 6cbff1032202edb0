import { fold } from '../../../common/Folding.js';
import { withoutBrackets } from './Brackets.js';

/** Signs drop the end of a name, but two or three characters alone may only be the district that many stops are in. */
const isShortFor = (key, name) =>
    name.startsWith(key) && (key.length > 3 || /^(?:$|[(・前駅]|入口)/.test(name.slice(key.length)));

/** The names of a bus's stops, which say what the words on its sign are. */
export class StopNames {
    #names;
    #terminusKey;

    constructor(poles, terminus = poles.at(-1)) {
        this.#names = new Map(poles.map(pole => [pole.key, pole.name]));
        this.#terminusKey = terminus?.key ?? '';
    }

    /** The name that a text spells, if any. */
    spelledBy(text) {
        return this.#names.get(fold(text));
    }

    /** Whether a text is a stop's name or the start of one, as 市役所 is of 市役所前. */
    beginsName(text) {
        const key = fold(text);
        return key.length > 1 && [...this.#names.keys()].some(name => name.startsWith(key));
    }

    /** Whether a bracket belongs to a name, as in 病院（東口）. */
    isInName(bracket) {
        const key = fold(bracket);
        return [...this.#names.keys()].some(name => name.includes(key));
    }

    /** Whether any of some places, such as `本町・病院`, is a stop before the last. */
    isOnTheWay(places) {
        const isStop = key => [...this.#names.keys()].some(name => isShortFor(key, name));
        const keys = withoutBrackets(places)
            .split(/[・、／ ]/)
            .map(fold);
        return keys.some(key => !this.#terminusKey.includes(key) && isStop(key));
    }
}
