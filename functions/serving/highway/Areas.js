import { ensure } from '../../common/Lists.js';
import { ALIGHT, DEPARTURE } from '../../network/CallFlags.js';
import { digest } from '../../storage/Digest.js';
import { withoutCounty } from '../../search/AreaText.js';
import { airportAt } from '../../places/Airports.js';
import { stopIdOf } from '../stops/StopLookup.js';

/** The city that people name for a municipality: 東京 for its wards, and 大阪 for 大阪市北区. */
function cityOf({ prefecture, name, reading }) {
    if (prefecture === '東京都' && name.endsWith('区')) {
        return { name: '東京', aliases: ['とうきょう'] };
    }
    const city = withoutCounty(name).replace(/(?<=.市).+区$/, '');
    return { name: city.replace(/(?<=..)[市町村]$/, ''), aliases: [name, city, reading] };
}

function describeArea(network, stop) {
    const stopName = network.stopName(stop);
    const airport = airportAt({ name: stopName, ...network.stopPosition(stop) });
    const municipality = network.municipalities[network.stopMunicipality[stop]];
    if (airport) {
        return {
            id: digest(airport.name),
            kind: 'airport',
            name: airport.name,
            prefecture: airport.prefecture,
            aliases: airport.aliases
        };
    }
    if (municipality) {
        const city = cityOf(municipality);
        return {
            id: digest(municipality.prefecture, city.name),
            kind: 'city',
            prefecture: municipality.prefecture,
            ...city
        };
    }
    // Where the place index knows no municipality, the stop stands for its town.
    return { id: stopIdOf(network, stop), kind: 'city', name: stopName, prefecture: null, aliases: [] };
}

/**
 * The cities and airports that coaches serve. An *area* has:
 *
 *     shown      its id, kind, name and prefecture, as answers give them
 *     names      all that it is called
 *     stops      its Stops at which coaches call
 *     patterns   those that can be boarded in it
 */
export function coachAreas(network) {
    const byId = new Map();
    const byStop = new Map();
    const ofCall = call =>
        ensure(byStop, network.stopOfCall(call), () => {
            const { aliases, ...shown } = describeArea(network, network.stopOfCall(call));
            const area = ensure(byId, shown.id, () => ({
                shown,
                names: new Set(),
                stops: [],
                patterns: new Set()
            }));
            [shown.name, ...aliases].forEach(name => area.names.add(name));
            area.stops.push(network.stopOfCall(call));
            return area;
        });
    for (const pattern of network.lines
        .filter(line => line.kind !== 'local')
        .flatMap(line => network.patternsOf(line))) {
        for (const call of network.callsOf(pattern)) {
            const area = ofCall(call);
            if (network.callFlags[call] & DEPARTURE) {
                area.patterns.add(pattern);
            }
        }
    }
    return { byId, byStop, ofCall };
}

/** A pattern's calls at which a rider can board in an area, and the calls outside it at which they can then alight. */
export function ridesOutOf(network, pattern, area) {
    const { ofCall } = network.derive(coachAreas);
    const calls = network.callsOf(pattern);
    const boardCalls = calls.filter(call => ofCall(call) === area && network.callFlags[call] & DEPARTURE);
    const alightCalls = calls.filter(
        call => call > boardCalls[0] && ofCall(call) !== area && network.callFlags[call] & ALIGHT
    );
    return { boardCalls, alightCalls };
}
