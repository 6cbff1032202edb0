import { invert, startsOf } from './Columns.js';

const ROW_END = '\n';
const FIELD_END = '\t';
const CHARACTER_CODES = 0x10000;

const isBoundary = code => code === 9 || code === 10;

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

/** A text column that can be searched: it also lists its fields by their first character. */
export function packSearchKeys(rows) {
    const { text, starts } = packTexts(rows);
    const [places, owners] = [[], []];
    for (let at = 0, row = 0; at < text.length; at++) {
        row += Number(at === starts[row + 1]);
        if (at === 0 || isBoundary(text.charCodeAt(at - 1))) {
            places.push(at);
            owners.push(row);
        }
    }
    const { starts: initialStarts, items } = invert(
        places.map(at => text.charCodeAt(at)),
        CHARACTER_CODES
    );
    return {
        text,
        starts,
        initialStarts,
        fieldPlace: items.map(field => places[field]),
        fieldRow: items.map(field => owners[field])
    };
}

export const textAt = ({ text, starts }, row) => text.slice(starts[row], starts[row + 1] - 1);

export const fieldsAt = (column, row) => textAt(column, row).split(FIELD_END);

/** Calls `onMatch(row, isWhole)` once for each row with a field that starts with `wanted`. */
export function findPrefix(column, wanted, onMatch) {
    const { text, initialStarts, fieldPlace, fieldRow } = column;
    // Most fields are settled by their second character, which is far quicker to read in a row than all over the text.
    const seconds = (column.seconds ??= new Uint16Array(fieldPlace.length).map((_, at) =>
        text.charCodeAt(fieldPlace[at] + 1)
    ));
    const initial = wanted.charCodeAt(0);
    const second = wanted.charCodeAt(1) | 0;
    const end = initialStarts[initial + 1];
    for (let field = initialStarts[initial], isFound = false, isWhole = false; field < end; field++) {
        if (wanted.length === 1) {
            isFound = true;
            isWhole ||= isBoundary(seconds[field]);
        } else if (seconds[field] === second && text.startsWith(wanted, fieldPlace[field])) {
            isFound = true;
            isWhole ||= isBoundary(text.charCodeAt(fieldPlace[field] + wanted.length));
        }
        if (isFound && (field + 1 === end || fieldRow[field + 1] !== fieldRow[field])) {
            onMatch(fieldRow[field], isWhole);
            isFound = isWhole = false;
        }
    }
}

/** Calls `onMatch(row)` once for each row that holds `wanted` anywhere. */
export function findAnywhere({ text, starts }, wanted, onMatch) {
    for (let row = 0, at = wanted ? text.indexOf(wanted) : -1; at >= 0; at = text.indexOf(wanted, starts[row + 1])) {
        while (starts[row + 1] <= at) {
            row++;
        }
        onMatch(row);
    }
}
