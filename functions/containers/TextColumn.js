import { startsOf } from './Columns.js';

const ROW_END = '\n';
const FIELD_END = '\t';

const asField = text => text.replace(/[\n\t]/g, ' ');

/** Packs rows of text, each one string or several, as a single string: it loads and searches far faster than many. */
export function packTexts(rows) {
    const lines = rows.map(row => (Array.isArray(row) ? row.map(asField).join(FIELD_END) : asField(row)) + ROW_END);
    return { text: lines.join(''), starts: startsOf(lines.map(line => line.length)) };
}

export const textAt = ({ text, starts }, row) => text.slice(starts[row], starts[row + 1] - 1);

export const fieldsAt = (column, row) => textAt(column, row).split(FIELD_END);

/** The fields of a row that has just two. Splitting takes several times as long. */
export function pairAt(column, row) {
    const text = textAt(column, row);
    const end = text.indexOf(FIELD_END);
    return [text.slice(0, end), text.slice(end + 1)];
}
