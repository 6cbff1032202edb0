import { labelWithinStation, platformLabel, splitPoleName } from '../names/PoleNames.js';
import { isInJapan, readCode, readNumber } from '../../../gtfs/Values.js';

const STATION = 1;

/** Kana readings, from either layout of translations.txt, looked up by stop_id and then by name. */
async function readReadings(archive) {
    const byId = new Map();
    const byName = new Map();
    await archive.readIfPresent('translations.txt', ['translation'], row => {
        if ((row.get('language') || row.get('lang')).toLowerCase() !== 'ja-hrkt') {
            return;
        }
        if (row.get('trans_id')) {
            byName.set(row.get('trans_id'), row.get('translation'));
        } else if (row.get('table_name') === 'stops' && row.get('field_name') === 'stop_name') {
            const recordId = row.get('record_id');
            (recordId ? byId : byName).set(recordId || row.get('field_value'), row.get('translation'));
        }
    });
    return stop => byId.get(stop.id) ?? byName.get(stop.name) ?? '';
}

/** The rows of stops.txt at which a bus can call, by stop_id. A pole under a station takes the station's name. */
export async function readPoles(archive) {
    const rows = new Map();
    await archive.read('stops.txt', ['stop_id', 'stop_name', 'stop_lat', 'stop_lon'], row => {
        const stop = {
            id: row.get('stop_id'),
            name: row.get('stop_name'),
            lat: readNumber(row.get('stop_lat')),
            lon: readNumber(row.get('stop_lon')),
            parentId: row.get('parent_station'),
            platform: row.get('platform_code'),
            zone: row.get('zone_id')
        };
        const type = readCode(row.get('location_type'), 4);
        if (type > STATION) {
            return;
        }
        if (!stop.id || !stop.name) {
            archive.report.leaveOut('stop without an id or a name', row, stop.id);
        } else if (type !== STATION && !isInJapan(stop)) {
            archive.report.leaveOut(
                'stop without a position in Japan',
                row,
                `${row.get('stop_lat')} ${row.get('stop_lon')}`
            );
        } else if (rows.has(stop.id)) {
            archive.report.leaveOut('row with a repeated stop_id', row, stop.id);
        } else {
            rows.set(stop.id, stop);
        }
    });

    const readingOf = await readReadings(archive);
    const poles = new Map();
    for (const stop of [...rows.values()].filter(isInJapan)) {
        const station = rows.get(stop.parentId) ?? stop;
        poles.set(stop.id, {
            index: poles.size,
            id: stop.id,
            lat: stop.lat,
            lon: stop.lon,
            zone: stop.zone,
            stationId: station.id,
            name: splitPoleName(
                station.name
                    .normalize('NFC')
                    .replace(/\p{Cc}+/gu, ' ')
                    .trim()
            ).name,
            reading: splitPoleName(readingOf(station) || readingOf(stop)).name,
            label:
                platformLabel(stop.platform) ||
                splitPoleName(stop.name).label ||
                labelWithinStation(stop.name, station.name)
        });
    }
    return poles;
}
