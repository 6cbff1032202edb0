import { posix } from 'node:path';
import { crc32 } from 'node:zlib';

import yauzl from 'yauzl';

import { sumOf } from '../../common/Lists.js';
import { inMegabytes } from '../../download/Sizes.js';
import { readCsv } from './Csv.js';
import { FeedError } from './FeedError.js';
import { FEED_LIMITS } from './FeedLimits.js';
import { Report } from './Report.js';

/** A zip's files as `{path, size, open}`. Names are read as bytes, since stray files have them in any encoding. */
export async function listZip(bytes) {
    try {
        const zip = await yauzl.fromBufferPromise(bytes, { decodeStrings: false });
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

/** Opens a GTFS zip. Its tables are the files beside its stops.txt, whatever folder that is in. */
export async function openArchive(bytes, { encoding, limits = FEED_LIMITS }) {
    const files = await listZip(bytes);
    const folders = files
        .filter(file => posix.basename(file.path) === 'stops.txt')
        .map(file => posix.dirname(file.path));
    const folder = folders.includes('.') ? '.' : folders[0];
    if (folder !== '.' && folders.length !== 1) {
        throw new FeedError(folder ? 'the zip holds several feeds, in separate folders' : 'the zip has no stops.txt');
    }
    const tables = files.filter(file => posix.dirname(file.path) === folder && file.path.endsWith('.txt'));
    if (sumOf(tables, table => table.size) > limits.unpackedBytes) {
        throw new FeedError(`the zip unpacks to more than ${inMegabytes(limits.unpackedBytes)}`);
    }
    const report = new Report();
    const find = file => tables.find(table => posix.basename(table.path) === file);

    async function read(file, required, onRow, onRagged) {
        if (!find(file)?.size) {
            throw new FeedError('the file is missing or empty', { file });
        }
        await readCsv(find(file).open(), {
            file,
            encoding,
            required,
            onRow,
            onRagged: onRagged ?? (row => report.leaveOut('row with more values than columns', row))
        });
    }

    const readIfPresent = async (file, ...rest) => find(file)?.size && read(file, ...rest);

    return { report, read, readIfPresent };
}
