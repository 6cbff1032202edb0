import { fold } from '../../../common/Folding.js';

const CODE = '[^\\d\\s:第(【\\[]{0,2}\\d{1,3}[A-Za-z]?(?:-\\d{1,2})?';
const NUMBER = `${CODE}(?:/${CODE})?|[A-Z]{1,3}`;
const ONLY_NUMBER = new RegExp(`^[【[(]?(${NUMBER}|\\d{4})[】\\])]?(?:系統|番)?$`);
const LEADING_NUMBER = new RegExp(`^(?:[【[(](${NUMBER})[】\\])]|(${NUMBER})(?:系統|番(?=[\\s:])|(?=[\\s:])))[\\s:]*`);
const SHORT_WORD = /^[^\s\d]{0,2}[^\s\d線]$/;
const LINE_WORD = '(?:線|号|ルート|コース|バス|ライン|ライナー)';

// What tells one variant of a line from another, and so is no part of its name.
const VARIANT_WORDING = [
    [/^.*発.*行き\((.+)\)$/, '$1'],
    [/^(?:-:|【[^】]*】\s*)|★/g, ''],
    [/\s*\[[^\]]*\]$/, ''],
    [new RegExp(`^(.+?${LINE_WORD})\\s*[:(].*$`), '$1'],
    [new RegExp(`^(\\S+${LINE_WORD})\\s.*→.*$`), '$1'],
    [/\s*\([^()]*(?:経由|行き?|便|回り|まわり|上り|下り|往路|復路)\)$/, ''],
    [new RegExp(`(${LINE_WORD})\\s*(?:[右左内外](?:回り|まわり)|上り|下り|往路|復路)$`), '$1']
];

const plain = text => text.normalize('NFKC').replace(/\s+/g, ' ').trim().slice(0, 200);
const withoutVariant = name => VARIANT_WORDING.reduce((text, [from, to]) => text.replace(from, to), name).trim();
const isItinerary = name => /→|⇒|発.*行/.test(name);
const forDisplay = name =>
    name.replace(/[~〜]/g, '～').replaceAll('(', '（').replaceAll(')', '）').replaceAll(':', '：');

/** The two ends of a name that lists places, in one order for both directions. */
function endsOf(name) {
    const separator = [/→|⇒|⇔|↔/, /[~〜]/, /-/, /・/].find(each => each.test(name));
    const places = separator ? name.split(separator).map(place => place.trim()) : [name];
    return places[0] === places.at(-1) ? places.slice(0, 2) : [places[0], places.at(-1)].sort();
}

/**
 * What riders call a GTFS route: its `number` and its `name`, either of which may be empty. `nameKey` is the same
 * for all its directions and variants, and `isProper` is false for a name that had to be made from an itinerary.
 */
export function readLineName({ shortName, longName, parentName }) {
    const [short, long, parent] = [shortName, longName, parentName].map(plain);
    const shortNumber = ONLY_NUMBER.exec(short)?.[1] ?? (SHORT_WORD.test(short) ? short : '');
    const [, bracketed, bare] = LEADING_NUMBER.exec(short) ?? LEADING_NUMBER.exec(long) ?? [];
    const number = shortNumber || bracketed || bare || '';

    // Names without any Japanese in them are internal codes, unless there is nothing else.
    const texts = [parent, shortNumber ? '' : short, long].map(text =>
        withoutVariant(text.replace(LEADING_NUMBER, ''))
    );
    const names = texts.map(text => text.replace(LEADING_NUMBER, '')).filter(text => /[^ -~]/.test(text));
    const name = names.find(text => !isItinerary(text)) ?? names[0] ?? (texts[2] || texts[1]);
    const isProper = !isItinerary(name);
    return {
        number,
        name: forDisplay(isProper ? name : endsOf(name).join('~')),
        nameKey: fold(endsOf(name.replace(/線$/, '')).join('|')),
        isProper
    };
}
