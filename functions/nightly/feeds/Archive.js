import { posix } from 'node:path';
import { crc32 } from 'node:zlib';

import yauzl from 'yauzl';

import { sumOf } from '../../common/Lists.js';
import { inMegabytes } from '../../download/Sizes.js';
import { readCsv } from './Csv.js';
import { FeedError } from './FeedError.js';
import { checkLimit, FEED_LIMITS, overLimit } from './FeedLimits.js';
import { Report } from './Report.js';

const LINE_FEED = 10;

/** A zip's files as `{path, size, open}`. Names are read as bytes, since stray files have them in any encoding. */
export async function listZip(bytes, limits = FEED_LIMITS) {
    try {
        const zip = await yauzl.fromBufferPromise(bytes, { decodeStrings: false });
        checkLimit(limits, 'files', zip.entryCount);
        const files = [];
        for await (const entry of zip.eachEntry()) {
            files.push({
                path: entry.fileName.toString('latin1').replaceAll('\\', '/').toLowerCase(),
                size: entry.uncompressedSize,
                open: () => readEntry(zip, entry)
            });
        }
        return files.filter(file => !file.path.startsWith('__macosx/'));
    } catch (error) {
        if (error instanceof FeedError) {
            throw error;
        }
        const isPage = /^\s*</.test(bytes.toString('utf8', 0, 100));
        throw new FeedError(isPage ? 'this is a web page, not a zip' : `this is not a whole zip: ${error.message}`);
    }
}

// yauzl leaves checksums to its caller, and a flipped bit could otherwise become a wrong time.
async function* readEntry(zip, entry) {
    let checksum = 0;
    for await (const chunk of await zip.openReadStreamPromise(entry)) {
        checksum = crc32(chunk, checksum);
        yield chunk;
    }
    if (checksum !== entry.crc32) {
        throw new Error('its checksum is wrong, so the zip is damaged');
    }
}

/** Counting lines is many times quicker than parsing them, so an endless file is refused before any work is done. */
async function checkLines({ file, size, open }, most) {
    let lines = 0;
    try {
        for await (const chunk of size > most ? open() : []) {
            for (let at = chunk.indexOf(LINE_FEED); at >= 0; at = chunk.indexOf(LINE_FEED, at + 1)) {
                lines++;
            }
            if (lines > most) {
                break;
            }
        }
    } catch (error) {
        throw new FeedError(`cannot be read: ${error.message}`, { file });
    }
    if (lines > most) {
        throw overLimit(most, 'lines', { file });
    }
}

/** Opens a GTFS zip. Its tables are the files beside its stops.txt, whatever folder that is in. */
export async function openArchive(bytes, { encoding, limits }) {
    const files = await listZip(bytes, limits);
    const folders = files
        .filter(file => posix.basename(file.path) === 'stops.txt')
        .map(file => posix.dirname(file.path));
    const folder = folders.includes('.') ? '.' : folders[0];
    if (folder !== '.' && folders.length !== 1) {
        throw new FeedError(folder ? 'the zip holds several feeds, in separate folders' : 'the zip has no stops.txt');
    }
    const tables = files
        .map(entry => ({ ...entry, file: posix.basename(entry.path) }))
        .filter(({ path, file }) => posix.dirname(path) === folder && Object.hasOwn(limits.fileLines, file));
    if (sumOf(tables, table => table.size) > limits.unpackedBytes) {
        throw new FeedError(`the zip unpacks to more than ${inMegabytes(limits.unpackedBytes)}`);
    }
    for (const table of tables) {
        await checkLines(table, limits.fileLines[table.file]);
    }
    const report = new Report();
    const find = file => tables.find(table => table.file === file);

    async function read(file, required, onRow, onRagged) {
        if (!find(file)?.size) {
            throw new FeedError('the file is missing or empty', { file });
        }
        await readCsv(find(file).open(), {
            file,
            encoding,
            required,
            valueLength: limits.valueLength,
            onRow,
            onRagged: onRagged ?? (row => report.leaveOut('row with more values than columns', row))
        });
    }

    const readIfPresent = async (file, ...rest) => find(file)?.size && read(file, ...rest);

    return { limits, report, read, readIfPresent };
}
