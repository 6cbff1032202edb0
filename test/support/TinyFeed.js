import { unique } from '../../functions/common/Lists.js';
import { positionAt } from '../../dev/demo/TownMap.js';
import { calendarRow } from '../../dev/GtfsZip.js';

const SERVICES = {
    daily: '1111111',
    weekday: '1111100',
    saturday: '0000010',
    sunday: '0000001',
    monday: '1000000',
    tuesday: '0100000',
    alternate: '1010100'
};

/** Stops that a test does not place stand this far apart, too far to walk. */
const FAR_METERS = 3000;

function readTrip(text, number) {
    const [head, calls] = text.split(': ');
    const [route, ...options] = head.split(' ');
    return {
        route,
        service: 'daily',
        id: `t${number + 1}`,
        ...Object.fromEntries(options.map(option => option.split('='))),
        calls: calls.split(', ').map(call => call.split(' '))
    };
}

/**
 * GTFS tables from a timetable written as text. A trip reads `R1 service=weekday block=b: A 8:00, B 8:10 down`,
 * where `up` and `down` mark pick-up-only and set-down-only calls. Trips are named t1, t2… `at` places stops in
 * metres `[east, north]`, and any other option replaces or adds a table.
 */
export function tinyFeed(tripTexts, { at = {}, ...tables } = {}) {
    const trips = tripTexts.map(readTrip);
    const stopIds = unique(trips.flatMap(trip => trip.calls.map(([stop]) => stop))).sort();
    const placeOf = id => at[id] ?? [(id.charCodeAt(0) % 32) * FAR_METERS, 20_000];
    return {
        agency: [{ agency_id: 'a', agency_name: 'テスト交通', agency_url: 'https://bus.example/' }],
        stops: stopIds.map(id => {
            const { lat, lon } = positionAt(...placeOf(id));
            return { stop_id: id, stop_name: id.split('_')[0], stop_lat: lat, stop_lon: lon, zone_id: id };
        }),
        routes: unique(trips.map(trip => trip.route)).map(id => ({
            route_id: id,
            agency_id: 'a',
            route_short_name: id,
            route_type: 3
        })),
        calendar: Object.entries(SERVICES).map(([id, days]) => calendarRow(id, days, '20260101', '20261231')),
        trips: trips.map(trip => ({
            route_id: trip.route,
            service_id: trip.service,
            trip_id: trip.id,
            block_id: trip.block ?? '',
            shape_id: trip.shape ?? ''
        })),
        stop_times: trips.flatMap(trip =>
            trip.calls.map(([stop, time, rule], index) => ({
                trip_id: trip.id,
                arrival_time: time,
                departure_time: time,
                stop_id: stop,
                stop_sequence: index + 1,
                pickup_type: { down: 1, book: 2 }[rule] ?? 0,
                drop_off_type: rule === 'up' ? 1 : 0
            }))
        ),
        ...tables
    };
}

/** Fare tables from rules written `R1 A>B 200`, `A>B 200` or `R1 200`. */
export function fareTables(...rules) {
    const rows = rules.map(rule => /^(?:(\w+) )?(?:(\w*)>(\w*) )?(\d+)$/.exec(rule));
    return {
        fare_attributes: unique(rows.map(row => row[4])).map(price => ({
            fare_id: price,
            price,
            currency_type: 'JPY'
        })),
        fare_rules: rows.map(([, route = '', from = '', to = '', price]) => ({
            fare_id: price,
            route_id: route,
            origin_id: from,
            destination_id: to
        }))
    };
}
