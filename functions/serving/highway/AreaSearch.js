import { unique } from '../../common/Lists.js';
import { rankByName } from '../../common/matching/Matcher.js';
import { PREFECTURES } from '../../common/Prefectures.js';
import { stopIdOf, stopReadingOf } from '../stops/StopLookup.js';
import { coachAreas, ridesOutOf } from './Areas.js';

function areasReachedFrom(network, from) {
    const { ofCall } = network.derive(coachAreas);
    return unique([...from.patterns].flatMap(pattern => ridesOutOf(network, pattern, from).alightCalls.map(ofCall)));
}

/** The coach stops that a text names, or failing that those in the ward that it names. */
function stopsNamed(network, stops, text) {
    const named = rankByName(stops, text, stop => [network.stopName(stop), stopReadingOf(network, stop)]);
    function withWard(stop) {
        const ward = network.municipalities[network.stopMunicipality[stop]];
        return [network.stopName(stop), ward?.name, ward?.reading];
    }
    return named.length > 0 ? named : rankByName(stops, text, withWard);
}

/**
 * Areas from north to south: all, or those that a coach reaches `from` one. `q` matches their names and then their
 * stops. An area that is found by its stops lists them, as 新宿 gives 東京 with バスタ新宿.
 */
export function searchAreas(network, { q = '', from }) {
    const { byId, byStop } = network.derive(coachAreas);
    const areas = from ? areasReachedFrom(network, from) : [...byId.values()];
    const northToSouth = area => PREFECTURES.indexOf(area.shown.prefecture);
    areas.sort((a, b) => northToSouth(a) - northToSouth(b) || b.patterns.size - a.patterns.size);

    const named = rankByName(areas, q, area => [...area.names]);
    const otherStops = areas.filter(area => !named.includes(area)).flatMap(area => area.stops);
    const stops = stopsNamed(network, otherStops, q);
    const present = area => ({
        ...area.shown,
        stops: stops
            .filter(stop => byStop.get(stop) === area)
            .map(stop => ({ id: stopIdOf(network, stop), name: network.stopName(stop) }))
    });
    return { areas: unique([...named, ...stops.map(stop => byStop.get(stop))]).map(present) };
}
