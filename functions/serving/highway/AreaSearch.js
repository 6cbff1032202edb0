import { fold } from '../../common/Folding.js';
import { groupBy, unique } from '../../common/Lists.js';
import { rankByName } from '../../common/matching/Matcher.js';
import { PREFECTURES } from '../../common/Prefectures.js';
import { stopIdOf, stopReadingOf } from '../stops/StopLookup.js';
import { coachAreas, ridesOutOf } from './Areas.js';

function northToSouth(areas) {
    const rank = area => PREFECTURES.indexOf(area.shown.prefecture);
    return areas.sort((a, b) => rank(a) - rank(b) || b.patterns.size - a.patterns.size);
}

const allAreas = network => northToSouth([...network.derive(coachAreas).byId.values()]);

function areasReachedFrom(network, from) {
    const { ofCall } = network.derive(coachAreas);
    return unique([...from.patterns].flatMap(pattern => ridesOutOf(network, pattern, from).alightCalls.map(ofCall)));
}

/** By coach stop: its `own` names, and `all` of them with its ward's and its area's. */
function coachStopNames(network) {
    const namesOf = (stop, area) => {
        const own = [network.stopName(stop), stopReadingOf(network, stop)];
        const ward = network.municipalities[network.stopMunicipality[stop]];
        return { own, all: [...own, ward?.name, ward?.reading, area.shown.name] };
    };
    return new Map([...network.derive(coachAreas).byStop].map(([stop, area]) => [stop, namesOf(stop, area)]));
}

const knownKeys = () => ({ byArea: new Map(), byStop: new Map() });

/** The stops of some areas that a text names, or failing that those in the ward that it names. */
function stopsMatching(network, areas, text) {
    const names = network.derive(coachStopNames);
    const stops = areas.flatMap(area => area.stops);
    const matching = rankByName(stops, text, stop => names.get(stop).all, network.derive(knownKeys).byStop);
    const named = rankByName(matching, text, stop => names.get(stop).own);
    return named.length > 0 ? named : matching;
}

/** A text that finds an area can still say more than its name: 東京駅 finds 東京, and means a stop there. */
function stopsSpelledOut(network, area, text) {
    const holdsText = name => text === '' || fold(name).includes(fold(text));
    const stops = [...area.names].some(holdsText) ? [] : area.stops.filter(stop => holdsText(network.stopName(stop)));
    return stops.length > 1 ? rankByName(stops, text, stop => [network.stopName(stop)]) : stops;
}

/** The areas that a text names, then those that it names a stop in, then those in the prefecture that it names. */
function areasMatching(network, areas, text) {
    const { byStop } = network.derive(coachAreas);
    const named = rankByName(areas, text, area => [...area.names], network.derive(knownKeys).byArea);
    const isNamed = new Set(named);
    const others = areas.filter(area => !isNamed.has(area));
    const stops = [
        ...named.flatMap(area => stopsSpelledOut(network, area, text)),
        ...stopsMatching(network, others, text)
    ];
    const stopsByArea = groupBy(stops, stop => byStop.get(stop));
    const inPrefecture = others.filter(area => area.shown.prefecture?.startsWith(text));

    const presentStop = stop => ({ id: stopIdOf(network, stop), name: network.stopName(stop) });
    const present = area => ({ stops: (stopsByArea.get(area) ?? []).map(presentStop), ...area.shown });
    return unique([...named, ...stopsByArea.keys(), ...inPrefecture]).map(present);
}

/**
 * Areas from north to south: all, or those that a coach reaches `from` one. An area that `q` finds by its stops lists
 * them, as 新宿 gives 東京 with バスタ新宿. So does 新宿駅, since a coach terminal is often not named after its station.
 */
export function searchAreas(network, { q = '', from }) {
    const areas = from ? northToSouth(areasReachedFrom(network, from)) : network.derive(allAreas);
    const matching = areasMatching(network, areas, q);
    const town = q.replace(/(?<=.)駅.*/, '');
    return { areas: matching.length > 0 || town === q ? matching : areasMatching(network, areas, town) };
}
