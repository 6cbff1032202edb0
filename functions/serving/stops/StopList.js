import { metersApart } from '../../common/Geo.js';
import { byFrequency, groupBy, unique } from '../../common/Lists.js';
import { presentStop } from './PresentStop.js';
import { nameDigestOf } from './StopLookup.js';

const MOST_NEIGHBOURS = 2;

/** The names of the Stops that most patterns call at just before or after this one. */
function neighboursOf(network, stop) {
    const { callPattern } = network;
    const adjacent = network
        .callsAtStop(stop)
        .flatMap(call => [call - 1, call + 1].filter(other => callPattern[other] === callPattern[call]))
        .map(call => network.stopOfCall(call));
    return unique(byFrequency(adjacent).map(other => network.stopName(other)))
        .filter(name => name !== network.stopName(stop))
        .slice(0, MOST_NEIGHBOURS);
}

/** Stops as the rows of one list: with their distance from `position`, and with namesakes told apart. */
export function presentStopList(network, stops, position) {
    const likenessOf = stop => `${nameDigestOf(network, stop)} ${network.stopMunicipality[stop]}`;
    const alike = groupBy(stops, likenessOf);
    return stops.map(stop =>
        Object.assign(presentStop(network, stop), {
            neighbours: alike.get(likenessOf(stop)).length > 1 ? neighboursOf(network, stop) : undefined,
            distanceMeters: position ? Math.round(metersApart(position, network.stopPosition(stop))) : null
        })
    );
}
