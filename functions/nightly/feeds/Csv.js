import { Readable } from 'node:stream';

import Papa from 'papaparse';

import { FeedError } from './FeedError.js';
import { overLimit } from './FeedLimits.js';

const LONGEST_ROW = 1_000_000;
const MOST_COLUMNS = 1000;

/** A cell without its padding. The parser leaves the quotes on a value that has a space before it. */
function valueOf(cell = '') {
    const text = cell.trim();
    return text.startsWith('"') && text.endsWith('"') ? text.slice(1, -1).trim() : text;
}

/** The row being read. One object is reused for a whole file, so keep its values, not the row. */
class Row {
    line = 0;
    cells = [];
    columns = null;

    constructor(file, valueLength) {
        this.file = file;
        this.valueLength = valueLength;
    }

    get(column) {
        const index = this.columns.get(column);
        const value = index === undefined ? '' : valueOf(this.cells[index]);
        if (value.length > this.valueLength) {
            throw overLimit(this.valueLength, `characters in ${column}`, this);
        }
        return value;
    }
}

async function* decode(bytes, encoding) {
    const decoder = new TextDecoder(encoding, { fatal: true });
    for await (const chunk of bytes) {
        yield decoder.decode(chunk, { stream: true });
    }
    yield decoder.decode();
}

const isBlank = cell => cell.trim() === '';

function readHeader(row, required) {
    const names = row.cells.map(name => valueOf(name).toLowerCase().replaceAll(' ', '_'));
    if (names.some(name => name.includes('\r'))) {
        throw new FeedError('lines must end in LF or CRLF, not in CR alone', row);
    }
    const missing = required.filter(column => !names.includes(column));
    if (missing.length > 0 || names.some(name => /[;\t]/.test(name))) {
        const lack = missing.length > 0 ? ` with ${missing.join(', ')}` : '';
        const found = JSON.stringify(names.join().slice(0, 60));
        throw new FeedError(`the first row must be one line of comma-separated column names${lack}, not ${found}`, row);
    }
    const named = names.filter(Boolean);
    if (named.length > MOST_COLUMNS) {
        throw overLimit(MOST_COLUMNS, 'columns', row);
    }
    const repeated = named.find((name, index) => named.indexOf(name) !== index);
    if (repeated) {
        throw new FeedError(`the column ${repeated} stands twice`, row);
    }
    row.columns = new Map(names.map((name, index) => [name, index]));
    return names.length;
}

/**
 * Streams a CSV file to `onRow`. A row with more values than columns goes to `onRagged`, because its
 * values may have slipped sideways. An unbalanced quote refuses the file: it swallows the rows after it.
 */
export function readCsv(bytes, { file, encoding = 'utf-8', required, valueLength = Infinity, onRow, onRagged }) {
    const row = new Row(file, valueLength);
    const text = Readable.from(decode(bytes, encoding));
    let width = 0;
    let received = 0;
    text.on('data', chunk => (received += chunk.length));

    function readChunk({ data, errors, meta }) {
        const broken = errors.find(error => error.row < data.length);
        if (broken || received - meta.cursor > LONGEST_ROW) {
            const line = row.line + (broken?.row ?? data.length) + 1;
            throw new FeedError('a quote is not closed, or the row never ends', { file, line });
        }
        for (const cells of data) {
            row.line++;
            row.cells = cells;
            if (cells.every(isBlank)) {
                continue;
            }
            if (!row.columns) {
                width = readHeader(row, required);
            } else if (cells.length > width && !cells.slice(width).every(isBlank)) {
                onRagged(row);
            } else {
                onRow(row);
            }
        }
    }

    return new Promise((resolve, reject) => {
        Papa.parse(text, { delimiter: ',', newline: '\n', chunk: readChunk, complete: resolve, error: reject });
    }).catch(error => {
        text.destroy();
        if (error.code === 'ERR_ENCODING_INVALID_ENCODED_DATA') {
            throw new FeedError(`the text is not ${encoding}; name its encoding in the feed's entry`, { file });
        }
        throw error instanceof FeedError ? error : new FeedError(`cannot be read: ${error.message}`, row);
    });
}
