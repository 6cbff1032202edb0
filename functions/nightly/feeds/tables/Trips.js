import { readNumber, readSeconds } from '../../../gtfs/Values.js';
import { checkLimit } from '../FeedLimits.js';
import { plainName, plainNote } from '../names/PlainText.js';

/** A service that only calendar_dates.txt names is most likely a misspelt one, whose exceptions are then not applied. */
function reportUnknownServices(archive, services, used) {
    for (const [id, { firstException, exceptions }] of services) {
        if (firstException && !used.has(id)) {
            archive.report.leaveOut('service_id that is in neither calendar.txt nor trips.txt', firstException, id);
        } else if (firstException && ![...exceptions.values()].includes(true)) {
            archive.report.leaveOut('service_id that only removes days and is not in calendar.txt', firstException, id);
        }
    }
}

/**
 * Bus trips by trip_id. A trip that is left out maps to null, so that its stop times go with it unreported.
 * `directionId` is -1 if the feed gives none. `booking` and `stopTimes` are filled in from stop_times.txt.
 */
export async function readTrips(archive, { routes, services }) {
    const trips = new Map();
    const usedServices = new Set();
    await archive.read('trips.txt', ['route_id', 'service_id', 'trip_id'], row => {
        const id = row.get('trip_id');
        const route = routes.get(row.get('route_id'));
        const service = services.get(row.get('service_id'));
        usedServices.add(row.get('service_id'));
        if (trips.has(id)) {
            return archive.report.leaveOut('row with a repeated trip_id', row, id);
        }
        trips.set(id, null);
        if (route === undefined) {
            archive.report.leaveOut('trip of an unknown route', row, row.get('route_id'));
        } else if (route && !service) {
            archive.report.leaveOut('trip of an unknown service', row, row.get('service_id'));
        } else if (route) {
            trips.set(id, {
                id,
                route,
                service,
                headsign: row.get('trip_headsign'),
                note: plainNote(row.get('jp_trip_desc')),
                shortName: plainName(row.get('trip_short_name')),
                directionId: [0, 1].indexOf(readNumber(row.get('direction_id'))),
                needsBooking: /要予約|予約制/.test(row.get('trip_short_name')),
                booking: null,
                blockId: row.get('block_id'),
                shapeId: row.get('shape_id'),
                stopTimes: [],
                starts: null
            });
        }
    });
    reportUnknownServices(archive, services, usedServices);
    await readFrequencies(archive, trips);
    return trips;
}

/** Gives each trip that runs at a headway the `starts` of its buses, in seconds. */
async function readFrequencies(archive, trips) {
    let total = trips.size;
    await archive.readIfPresent('frequencies.txt', ['trip_id', 'start_time', 'end_time', 'headway_secs'], row => {
        const trip = trips.get(row.get('trip_id'));
        const first = readSeconds(row.get('start_time'));
        const end = readSeconds(row.get('end_time'));
        const headway = readNumber(row.get('headway_secs'));
        if (!trip) {
            return;
        }
        if (!(end > first && headway >= 60)) {
            trips.set(trip.id, null);
            return archive.report.leaveOut('trip with an unreadable frequency', row, row.cells.join());
        }
        trip.starts ??= [];
        for (let start = first; start < end; start += headway, total++) {
            trip.starts.push(start);
        }
        checkLimit(archive.limits, 'trips', total, row);
    });
}
