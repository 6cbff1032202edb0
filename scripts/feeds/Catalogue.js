import { extname } from 'node:path';

import { z } from 'zod';

import { readDay } from '../../functions/gtfs/Values.js';
import { readCsv } from '../../functions/nightly/feeds/Csv.js';

/**
 * A *listing* is what a catalogue says about one feed URL:
 *
 *     name, url, licence   as written there, less any key in the URL
 *     isUnread             its checker could not read the zip
 *     lastDay              the day on which the timetable ends, or null if that is not known
 */
const listing = ({ name, url, licence, isUnread = false, endDate }) => ({
    name: name.replace(/\s+/g, ' '),
    url: url.trim().replace(/(consumerKey=)[^&]*/i, '$1'),
    licence: licence ?? '',
    isUnread,
    lastDay: (endDate && readDay(endDate)) || null
});

const Dmfr = z.object({
    feeds: z.array(
        z.object({
            id: z.string(),
            name: z.string().optional(),
            urls: z.object({ static_current: z.string().optional() }).default({}),
            license: z.record(z.string(), z.string()).default({})
        })
    )
});

function licenceInDmfr({ commercial_use_allowed: commercialUse, spdx_identifier: spdxId, url }) {
    return commercialUse === 'no' ? 'non-commercial' : (spdxId ?? url);
}

/** Transitland's format. It holds no checks or dates. */
const readDmfr = text =>
    Dmfr.parse(JSON.parse(text))
        .feeds.filter(feed => feed.urls.static_current)
        .map(({ id, name = id, urls, license }) =>
            listing({ name, url: urls.static_current, licence: licenceInDmfr(license) })
        );

const Check = z.object({
    name: z.string(),
    url: z.string(),
    licence: z.string().nullish(),
    daysRead: z.int().nullish(),
    endDate: z.string().nullish()
});

const readChecks = text =>
    text
        .split('\n')
        .filter(line => line.trim())
        .map(line => Check.parse(JSON.parse(line)))
        .map(check => listing({ ...check, isUnread: check.daysRead === 0 }));

/** One day's result of gtfs-jp-list-datecheck, which leaves these columns blank for a zip that it could not read. */
const COLUMNS_READ = ['last-modified-jst', 'feed_publisher_name', 'feed_end_date'];

async function readDateCheck(text, file) {
    const listings = [];
    function onRow(row) {
        listings.push(
            listing({
                name: row.get('label'),
                url: row.get('url'),
                licence: row.get('license_name'),
                isUnread: !COLUMNS_READ.some(column => row.get(column)),
                endDate: row.get('feed_end_date')
            })
        );
    }
    function onRagged({ line }) {
        throw new Error(`line ${line} has more values than there are columns`);
    }
    await readCsv([Buffer.from(text)], { file, required: ['label', 'url', 'feed_end_date'], onRow, onRagged });
    return listings;
}

const READERS = { '.json': readDmfr, '.jsonl': readChecks, '.csv': readDateCheck };

/** The listings in a catalogue file, whose format goes by the ending of its name. */
export async function readCatalogue(file, bytes) {
    const read = READERS[extname(file).toLowerCase()];
    if (!read) {
        throw new Error(`${file}: a catalogue's name must end in ${Object.keys(READERS).join(', ')}`);
    }
    try {
        return await read(new TextDecoder('utf-8', { fatal: true }).decode(bytes), file);
    } catch (error) {
        const cause = error instanceof z.ZodError ? z.prettifyError(error) : error.message;
        throw new Error(`${file} cannot be read as a catalogue: ${cause}`);
    }
}
