import { ensure } from '../../common/Lists.js';

/** The feed's own ids, which only its live data needs. */
export function packIds(agencies, patterns) {
    const buses = patterns.flatMap(pattern => pattern.buses);
    const numberings = new Map();
    return {
        operatorIds: [...agencies].map(([agencyId, agency]) => [agencyId, agency.id]),
        routeIds: patterns.map(pattern => pattern.route.id),
        stopIds: patterns.flatMap(pattern => pattern.calls.map(call => call.pole.id)),
        stationIds: patterns.flatMap(pattern => pattern.calls.map(call => call.pole.stationId)),
        tripIds: buses.map(bus => bus.trip.id),
        tripDirections: Int8Array.from(buses, bus => bus.trip.directionId),
        tripNumbering: Int32Array.from(buses, bus => ensure(numberings, bus.sequences, () => numberings.size)),
        numberings: [...numberings.keys()]
    };
}
