import { labelWithinStation, platformLabel, splitPoleName } from '../names/PoleNames.js';
import { isInJapan, readCode, readNumber } from '../../../gtfs/Values.js';
import { readTranslations } from './Translations.js';

const STATION = 1;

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

    const translate = await readTranslations(archive);
    const poles = new Map();
    for (const stop of [...rows.values()].filter(isInJapan)) {
        const station = rows.get(stop.parentId) ?? stop;
        const nameIn = language => translate(station, language) || translate(stop, language);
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
            reading: splitPoleName(nameIn('reading')).name,
            english: nameIn('english'),
            label:
                platformLabel(stop.platform) ||
                splitPoleName(stop.name).label ||
                labelWithinStation(stop.name, station.name)
        });
    }
    return poles;
}
