import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';

import { listZip } from '../../functions/nightly/feeds/Archive.js';
import { readCsv } from '../../functions/nightly/feeds/Csv.js';
import { readSource } from '../Source.js';

const SHELTERS = 'https://hinanmap.gsi.go.jp/hinanjocp/defaultFtpData/geoJSON';

/** Each file by its name in a local folder, and where its publisher serves it. */
const PUBLISHED = {
    'municipalities.csv': 'https://code4fukui.github.io/localgovjp/localgovjp-utf8.csv',
    'addresses.csv': 'https://geolonia.github.io/japanese-addresses/latest.csv',
    'stations.csv':
        'https://raw.githubusercontent.com/Seo-4d696b75/station_database/c07b4598b21826cc10190bbcb279582528ef775b/out/main/station.csv',
    'hospitals.zip': 'https://www.mhlw.go.jp/content/11121000/01-1_hospital_facility_info_20250601.zip',
    'public-facilities-1.geojson': `${SHELTERS}/mergeFromCity_1.geojson`,
    'public-facilities-2.geojson': `${SHELTERS}/mergeFromCity_2.geojson`
};

const DOWNLOAD_LIMITS = { maxBytes: 400 * 1024 * 1024, timeoutMs: 10 * 60_000 };

async function bytesOf(source) {
    const bytes = await readSource(source, DOWNLOAD_LIMITS);
    return source.endsWith('.gz') ? gunzipSync(bytes) : bytes;
}

/** What to do about a file that could not be read. */
export const fixFor = (file, folder) =>
    folder
        ? `Save ${PUBLISHED[file]} as ${join(folder, file)} and build again.`
        : 'Run `npm run places` again. If the file has moved, correct its URL in scripts/places/Sources.js, ' +
          'or build from local copies with `npm run places -- FOLDER`.';

/** Reads a publisher's file, from its site or from a `folder`, where it may also be gzipped. */
export async function openSource(file, folder, progress) {
    const source = folder ? [`${file}.gz`, file].map(name => join(folder, name)).find(existsSync) : PUBLISHED[file];
    if (!source) {
        throw new Error(`${folder} has no ${file}`);
    }
    progress(`Reading ${source}…`);
    const bytes = await bytesOf(source);

    return {
        /** The values of the `required` and then the `optional` columns in each row of a CSV file, zipped or not. */
        async rows(required, optional = []) {
            const text = file.endsWith('.zip')
                ? (await listZip(bytes)).find(entry => entry.path.endsWith('.csv'))?.open()
                : [bytes];
            const columns = [...required, ...optional];
            const rows = [];
            await readCsv(text ?? [], {
                file,
                required,
                onRow: row => rows.push(columns.map(column => row.get(column))),
                onRagged: row => progress(`${file}:${row.line}: too many values`)
            });
            if (rows.length === 0) {
                throw new Error('it has no rows');
            }
            return rows;
        },

        features() {
            const { features } = JSON.parse(new TextDecoder().decode(bytes));
            if (!Array.isArray(features)) {
                throw new Error('it is not GeoJSON');
            }
            return features;
        }
    };
}
