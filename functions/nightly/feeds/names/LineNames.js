import { fold } from '../../../common/Folding.js';
import { FIRST_RULES, RULES, serviceBesideNumber } from './LineNameRules.js';

const SHORT_WORD = /^[^\s\d]{0,2}[^\s\d線]$/;

const isItinerary = name => /→|⇒|発.*行/.test(name);

const forDisplay = name =>
    name
        .replace(/^(.+?)\s*発\s*(?:\(.*\)\s*)?(.+?)\s*(?:方面)?行き?$/, '$1~$2')
        .replace(/[~〜]/g, '～')
        .replace(/[(〔]/g, '（')
        .replace(/[)〕]/g, '）')
        .replaceAll(':', '：');

/** The two ends of a name that lists places, in one order for both directions. */
function endsOf(name) {
    const separator = [/→|⇒|⇔|↔/, /[~〜]/, /-/, /・/].find(each => each.test(name));
    const places = separator ? name.split(separator).map(place => place.trim()) : [name];
    return places[0] === places.at(-1) ? places.slice(0, 2) : [places[0], places.at(-1)].sort();
}

function readByRules({ shortName, longName, parentName }, { tidy, onlyNumber, leadingNumber, withoutVariant }) {
    const [short, long, parent] = [shortName, longName, parentName].map(tidy);
    const shortNumber = onlyNumber.exec(short)?.[1] ?? (SHORT_WORD.test(short) ? short : '');
    const [, bracketed, bare] = leadingNumber.exec(short) ?? leadingNumber.exec(long) ?? [];

    // Names without any Japanese in them are internal codes, unless there is nothing else.
    const texts = [parent, shortNumber ? '' : short, long].map(text => withoutVariant(text.replace(leadingNumber, '')));
    const names = texts.map(text => text.replace(leadingNumber, '')).filter(text => /[^ -~]/.test(text));
    const name = names.find(text => !isItinerary(text)) ?? names[0] ?? (texts[2] || texts[1]);
    const isProper = !isItinerary(name);
    return {
        number: shortNumber || bracketed || bare || '',
        name: forDisplay(/→|⇒/.test(name) ? endsOf(name).join('~') : name),
        nameKey: fold(endsOf(name.replace(/線$/, '')).join('|')),
        isProper
    };
}

const isOnlyNumber = text => RULES.onlyNumber.test(RULES.tidy(text));

/**
 * What riders call a GTFS route: its `number` and its `name`, either of which may be empty. `nameKey` is the same
 * for all its directions and variants, and `isProper` is false for a name that had to be made from an itinerary.
 * Its `remark`, such as 深夜, is for the notes of its buses.
 */
export function readLineName({ shortName, longName, parentName }) {
    // Some feeds repeat the number as the long name, or give it there alone.
    const texts = {
        shortName: shortName || (isOnlyNumber(longName) ? longName : ''),
        longName: isOnlyNumber(longName) ? '' : longName,
        parentName: isOnlyNumber(parentName) ? '' : parentName
    };
    const read = readByRules(texts, RULES);
    return { ...read, name: read.name === read.number ? '' : read.name, remark: serviceBesideNumber(texts.shortName) };
}

/** The same as release 0.2.0 read it, which gives the ids that are in riders' clips. */
export const readFirstLineName = texts => readByRules(texts, FIRST_RULES);
