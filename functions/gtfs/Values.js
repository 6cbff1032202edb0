import { WebLink } from '../common/schemas/Basics.js';
import { dateOfDay, dayOfDate } from '../common/Time.js';

// Each reader gives NaN for a value that it cannot read without guessing.

const PLAIN_NUMBER = /^-?\d+(\.\d+)?$/;
const GROUPED_NUMBER = /^-?(\d+|[1-9]\d{0,2}(,\d{3})+)(\.\d+)?$/;
const LATEST_HOUR = 167;

/** A number from `1200`, `１２００` or a spreadsheet's `1,200.0`. */
export function readNumber(text) {
    const digits = PLAIN_NUMBER.test(text)
        ? text
        : text.normalize('NFKC').match(GROUPED_NUMBER)?.[0].replaceAll(',', '');
    return Number(digits);
}

/** Seconds since the service day's midnight, from `7:00`, `7:00:00` or `25:10:00`. */
export function readSeconds(text) {
    const [, hours, minutes, seconds = 0] = /^(\d{1,3}):([0-5]\d)(?::([0-5]\d))?$/.exec(text.normalize('NFKC')) ?? [];
    return hours <= LATEST_HOUR ? hours * 3600 + minutes * 60 + Number(seconds) : NaN;
}

/** A day from GTFS's `20260401`, or from the `2026-04-01` and `2026/4/1` that spreadsheets make of it. */
export function readDay(text) {
    const plain = text.normalize('NFKC');
    const parts = /^(\d{4})(\d\d)(\d\d)(?:\.0)?$/.exec(plain) ?? /^(\d{4})[-/](\d\d?)[-/](\d\d?)$/.exec(plain);
    const date = parts
        ?.slice(1)
        .map(part => part.padStart(2, '0'))
        .join('-');
    const day = dayOfDate(date);
    return Number.isInteger(day) && dateOfDay(day) === date ? day : NaN;
}

/** Whole yen from `1200`, `1200.00` or a spreadsheet's `¥1,200`. */
export function readYen(text) {
    const [, digits] = /^¥?(\d{1,7}|\d{1,3}(?:,\d{3}){1,2})(?:\.0{1,2})?円?$/.exec(text.normalize('NFKC')) ?? [];
    return Number(digits?.replaceAll(',', ''));
}

/** One of GTFS's small codes, from 0 to `highest`. Blank means 0. */
export function readCode(text, highest) {
    const code = text === '' ? 0 : readNumber(text);
    return Number.isInteger(code) && code >= 0 && code <= highest ? code : NaN;
}

export const readLink = text => (WebLink.safeParse(text).success ? text : null);

/** The first telephone number in a text, as digits and hyphens, or null. */
export function readPhone(text) {
    const plain = text.normalize('NFKC').replace(/[\p{Pd}ー−() ]+/gu, '-');
    const [number] = /(?<!\d)(?:0|\+81)(?:-?\d){9}\d?(?!\d)/.exec(plain) ?? [];
    return number ?? null;
}

export const isInJapan = ({ lat, lon }) => lat >= 20 && lat <= 46 && lon >= 122 && lon <= 154;
