import { unique } from '../../common/Lists.js';
import { startsOf } from '../../containers/Columns.js';
import { ANY } from '../../network/FareTable.js';
import { groupStops, numberStops } from '../poles/GroupStops.js';

/** A ride without a price tries every pair of its Stops' zones. The largest terminals have about 50. */
const MOST_ZONES_OF_STOP = 64;

/**
 * An edition's `fares` part: the `rules` (see network/FareTable.js), each agency's flat fare in yen or null, each
 * pattern's route and agency, each call's zone and Stop, and each Stop's zones. All are in the feed's own numbering.
 */
export function packFares({ rules, flatFares, zoneOf }, { poles, patterns }) {
    // The pole that has the price may be one at which no bus calls.
    const stops = groupStops([...poles.values()]);
    const stopOf = numberStops(stops);
    const zones = stops.map(stop =>
        unique(stop.poles.flat().map(zoneOf))
            .filter(zone => zone !== ANY)
            .slice(0, MOST_ZONES_OF_STOP)
    );
    const calledPoles = patterns.flatMap(pattern => pattern.calls.map(call => call.pole));
    return {
        rules,
        flatFares,
        patternRoute: Int32Array.from(patterns, pattern => pattern.route.index),
        patternAgency: Int32Array.from(patterns, pattern => pattern.route.agency.index),
        callZone: Int32Array.from(calledPoles, zoneOf),
        callStop: Int32Array.from(calledPoles, pole => stopOf.get(pole)),
        stopZoneStarts: startsOf(zones.map(own => own.length)),
        stopZones: Int32Array.from(zones.flat())
    };
}
