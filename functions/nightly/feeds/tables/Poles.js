import { fold } from '../../../common/Folding.js';
import { groupBy } from '../../../common/Lists.js';
import { isInJapan, readCode, readNumber } from '../../../gtfs/Values.js';
import { plainName } from '../names/PlainText.js';
import { descriptionLabel, labelWithinStation, platformLabel, splitPoleName } from '../names/PoleNames.js';
import { readTranslations } from './Translations.js';

const STATION = 1;

/** The stops and stations of stops.txt, by stop_id. */
async function readRows(archive) {
    const rows = new Map();
    await archive.read('stops.txt', ['stop_id', 'stop_name', 'stop_lat', 'stop_lon'], row => {
        const type = readCode(row.get('location_type'), 4);
        const stop = {
            id: row.get('stop_id'),
            name: row.get('stop_name'),
            lat: readNumber(row.get('stop_lat')),
            lon: readNumber(row.get('stop_lon')),
            parentId: row.get('parent_station'),
            isStation: type === STATION,
            platform: plainName(row.get('platform_code')),
            description: plainName(row.get('stop_desc')),
            zone: row.get('zone_id')
        };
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
    return rows;
}

/** The rows whose stop_desc is the same as that of all their namesakes, so that it tells none of them apart. */
function describedAlike(rows) {
    const namesakes = [
        ...groupBy(
            rows.filter(row => !row.isStation),
            row => row.name
        ).values()
    ];
    return new Set(
        namesakes.filter(all => all.length > 1 && all.every(row => row.description === all[0].description)).flat()
    );
}

/**
 * The poles by stop_id: `{index, id, lat, lon, zone, stationId, name, key, reading, english, label}`, where `key` is
 * the folded name. A pole under a station takes the station's names, and one without is its own station.
 */
export async function readPoles(archive) {
    const rows = await readRows(archive);
    const translate = await readTranslations(archive);
    const placed = [...rows.values()].filter(isInJapan);
    const alike = describedAlike(placed);
    const poles = new Map();
    for (const stop of placed) {
        const station = rows.get(stop.parentId) ?? stop;
        const [name, stationName] = [stop.name, station.name].map(plainName);
        const stopName = splitPoleName(stationName).name;
        const nameIn = language => plainName(translate(station, language) || translate(stop, language));
        poles.set(stop.id, {
            index: poles.size,
            id: stop.id,
            lat: stop.lat,
            lon: stop.lon,
            zone: stop.zone,
            stationId: station.id,
            name: stopName,
            key: fold(stopName),
            reading: splitPoleName(nameIn('reading')).name,
            english: nameIn('english'),
            label:
                platformLabel(stop.platform) ||
                splitPoleName(name).label ||
                labelWithinStation(name, stationName) ||
                (alike.has(stop) ? '' : descriptionLabel(stop.description, name))
        });
    }
    return poles;
}
