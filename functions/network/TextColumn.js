import { lowerBound, startsOf } from './Columns.js';

const ROW_END = '\n';
const FIELD_END = '\t';

/** Packs rows of text, each one string or several, as a single string: it loads and searches far faster than many. */
export function packTexts(rows) {
    const lines = rows.map(
        row =>
            [row]
                .flat()
                .map(field => field.replace(/[\n\t]/g, ' '))
                .join(FIELD_END) + ROW_END
    );
    return { text: lines.join(''), starts: startsOf(lines.map(line => line.length)) };
}

export const textAt = ({ text, starts }, row) => text.slice(starts[row], starts[row + 1] - 1);

export const fieldsAt = (column, row) => textAt(column, row).split(FIELD_END);

export const MATCH = { exact: 0, prefix: 1, inside: 2 };

const isBoundary = code => code === 9 || code === 10;

/** Calls `onMatch(row, match)` once for each row with a field that holds `wanted`, giving its closest kind of match. */
export function findText({ text, starts }, wanted, onMatch) {
    let row = -1;
    let best = MATCH.inside;
    for (let at = wanted ? text.indexOf(wanted) : -1; at >= 0; at = text.indexOf(wanted, at + 1)) {
        if (at >= starts[row + 1]) {
            if (row >= 0) {
                onMatch(row, best);
            }
            row = lowerBound(starts, at + 1, row + 1) - 1;
            best = MATCH.inside;
        }
        if (at === 0 || isBoundary(text.charCodeAt(at - 1))) {
            best = Math.min(best, isBoundary(text.charCodeAt(at + wanted.length)) ? MATCH.exact : MATCH.prefix);
        }
    }
    if (row >= 0) {
        onMatch(row, best);
    }
}
