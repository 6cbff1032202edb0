import { ensure } from '../../common/Lists.js';
import { Interner } from '../../containers/Interner.js';
import { findThroughRuns } from './Blocks.js';
import { groupIntoLines } from './Lines.js';
import { packTransfers } from './tables/Transfers.js';

function packProfiles(buses) {
    const [arrivals, departures] = [[], []];
    const starts = new Map();
    const tripProfile = Int32Array.from(buses, ({ profile }) =>
        ensure(starts, profile, () => {
            profile.arrivals.forEach(offset => arrivals.push(offset));
            profile.departures.forEach(offset => departures.push(offset));
            return arrivals.length - profile.arrivals.length;
        })
    );
    return { tripProfile, arrivalOffsets: Uint16Array.from(arrivals), departureOffsets: Uint16Array.from(departures) };
}

/** One feed's timetable as columns, ready to be linked with the others. network/StoredColumns.js describes them. */
export function packSchedule({ agencies, variants, patterns, services, serviceOf, transfers }, limits) {
    const calls = patterns.flatMap(pattern => pattern.calls);
    const buses = patterns.flatMap(pattern => pattern.buses);
    const { lines, lineOf } = groupIntoLines(variants);
    const poleIndexes = new Map();
    const callPole = Int32Array.from(calls, call => ensure(poleIndexes, call.pole, () => poleIndexes.size));
    const bookings = new Map([[null, 0]]);
    const patternBooking = Int32Array.from(patterns, pattern => ensure(bookings, pattern.booking, () => bookings.size));
    const texts = new Interner();
    return {
        operators: [...agencies.values()]
            .filter(agency => lines.some(line => line.operatorId === agency.id))
            .map(({ id, key, name, url, phone, fareUrl }) => ({ id, key, name, url, phone, fareUrl })),
        lines,
        services,
        poles: [...poleIndexes.keys()].map(({ name, reading, english, label, lat, lon, stationId }) => ({
            name,
            reading,
            english,
            label,
            lat,
            lon,
            stationId
        })),
        patternLine: Int32Array.from(patterns, pattern => lineOf(pattern.route)),
        patternNote: Int32Array.from(patterns, pattern => texts.add(pattern.route.description)),
        bookings: [...bookings.keys()],
        patternBooking,
        patternCallCounts: Int32Array.from(patterns, pattern => pattern.calls.length),
        patternTripCounts: Int32Array.from(patterns, pattern => pattern.buses.length),
        callPole,
        callFlags: Uint8Array.from(calls, call => call.flags),
        callHeadsign: Int32Array.from(calls, call => texts.add(call.headsign)),
        callVia: Int32Array.from(calls, call => texts.add(call.via)),
        callNote: Int32Array.from(calls, call => texts.add(call.note)),
        tripStart: Uint16Array.from(buses, bus => bus.start),
        tripService: Int32Array.from(buses, bus => serviceOf.get(bus)),
        tripNote: Int32Array.from(buses, bus => texts.add(bus.trip.note)),
        tripShortName: Int32Array.from(buses, bus => texts.add(bus.trip.shortName)),
        ...packProfiles(buses),
        throughRuns: findThroughRuns(buses, limits),
        transfers: packTransfers(transfers, { buses, poleIndexes }),
        texts: texts.values
    };
}
