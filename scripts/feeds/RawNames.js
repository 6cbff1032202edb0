import { unique } from '../../functions/common/Lists.js';
import { DEPARTURE } from '../../functions/network/CallFlags.js';

/** Symbols, codes and stray marks that no bus or pole shows. */
const MARKUP = /[_;；|\\★☆●■◆※＊*#＃<>＜＞{}\uFFFD…]|\d\.0\b|[ァ-ヶ][−－](?![ァ-ヶ])|^[\p{Pd}・、]|[\p{Pd}・、]$/u;

/** What else looks raw in each kind of name. */
const RAW = {
    badges: /[(（\s]|系統|バス\d|^0\d|.{12}/,
    lines: /[→⇒]|経由|行き|^[ -~]+$|.{40}/,
    signs: /経由|行き|ゆき|[0-9０-９]番?(?:のりば|乗り?場)|[→⇒【[［]|^[A-Z]*\d+[A-Z]*(?:\s|$)|^\S\s(?!方面)|\s\S$|.{30}/,
    vias: /経由|行き|[→⇒]/,
    stops: /[(（](?:\d+|上り|下り|終点)[)）]|[0-9０-９]番?(?:のりば|乗り?場)|おりば|降車|運休|方面[)）]|^[ -~]+$/,
    poles: /^[\d.]+$|^[ -~]{5,}$|.{16}/
};

const countOf = (text, pattern) => text.match(pattern)?.length ?? 0;
const hasOpenBracket = text => countOf(text, /[(（【「[［]/g) !== countOf(text, /[)）】」\]］]/g);

/** For each kind of name that has any, those that still look like a producer's notation rather than what riders see. */
export function findRawNames(network) {
    const atDepartures = column => unique(column.filter((_, call) => network.callFlags[call] & DEPARTURE));
    const texts = indexes => indexes.map(index => network.text(index));
    const stops = new Set([...network.stopLat.keys()].map(stop => network.stopName(stop)));
    const names = {
        badges: network.lines.map(line => line.shortName),
        lines: network.lines.map(line => line.longName),
        signs: texts(atDepartures(network.callHeadsign)).filter(sign => !stops.has(sign.replace(/ 方面$/, ''))),
        vias: texts(atDepartures(network.callVia)),
        stops: [...stops],
        poles: texts(unique(network.poleLabel))
    };
    const rawOf = kind =>
        unique(names[kind]).filter(name => name && (RAW[kind].test(name) || MARKUP.test(name) || hasOpenBracket(name)));
    return Object.fromEntries(
        Object.keys(names)
            .map(kind => [kind, rawOf(kind).sort()])
            .filter(([, raw]) => raw.length > 0)
    );
}
