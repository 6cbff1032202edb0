import { fold } from '../../../common/Folding.js';
import { digest } from '../../../storage/Digest.js';
import { FeedError } from '../FeedError.js';
import { readDay, readLink, readPhone } from '../../../gtfs/Values.js';
import { plainName } from '../names/PlainText.js';

const CORPORATE_NUMBER = /^\d{13}(_\d{1,2})?$/;

const everydayName = name => name.replace(/株式会社|有限会社|合同会社|㈱|㈲|[(（][^()（）]*[)）]/g, '').trim();

/** The feed's operators by agency_id: `{index, id, key, name, url, phone, fareUrl}`. The id is made from the key. */
export async function readAgencies(archive, feed) {
    const agencies = new Map();
    await archive.read('agency.txt', ['agency_name'], row => {
        const agencyId = row.get('agency_id');
        const name = everydayName(plainName(row.get('agency_name'))) || feed.name;
        if (agencies.has(agencyId)) {
            return archive.report.leaveOut('row with a repeated agency_id', row, agencyId);
        }
        // A corporate number outlives a change of name; other agency ids may change with any revision.
        const key = CORPORATE_NUMBER.test(agencyId) ? agencyId : fold(name);
        agencies.set(agencyId, {
            index: agencies.size,
            id: digest(feed.id, key),
            key,
            name,
            url: readLink(row.get('agency_url')),
            phone: readPhone(row.get('agency_phone')),
            fareUrl: readLink(row.get('agency_fare_url'))
        });
    });
    if (agencies.size === 0) {
        throw new FeedError('no agency is listed', { file: 'agency.txt' });
    }
    return agencies;
}

/** The agency that a row belongs to. In a feed with one agency that is every row's, whatever it says. */
export const agencyOfRow = (agencies, row) =>
    agencies.size === 1 ? agencies.values().next().value : agencies.get(row.get('agency_id'));

export async function readFeedInfo(archive) {
    const info = { publisher: '', firstDay: null, lastDay: null };
    await archive.readIfPresent('feed_info.txt', [], row => {
        const readLimit = column => {
            const day = row.get(column) ? readDay(row.get(column)) : null;
            if (Number.isNaN(day)) {
                throw new FeedError(`${column} "${row.get(column)}" is not a date like 20260401`, row);
            }
            return day;
        };
        if (![...row.columns.keys()].some(column => column.startsWith('feed_'))) {
            throw new FeedError('the first row must be the column names', { file: row.file });
        }
        info.publisher = plainName(row.get('feed_publisher_name'));
        info.firstDay = readLimit('feed_start_date');
        info.lastDay = readLimit('feed_end_date');
    });
    return info;
}
