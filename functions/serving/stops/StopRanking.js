import { fold } from '../../common/Folding.js';
import { metersApart } from '../../common/Geo.js';
import { sortBy } from '../../common/Lists.js';
import { isWholeName } from '../../common/matching/Query.js';
import { QUALITY } from '../../common/matching/Terms.js';
import { NameSearch } from '../../search/NameSearch.js';

const LOCAL_METERS = 30_000;
const MOST_POINTS_FOR_BUSES = 3;
const HUB_NAME = /(駅前?|駅[^入]{1,3}口|空港)$|ターミナル|バスセンター/;

/**
 * A whole name comes before any part of one, however far away. Among whole names the one as typed leads, but not from
 * across the country: 市役所 means the 市役所前 in town before a 市役所 that is 500 km away.
 */
const pointsOf = quality => (quality === QUALITY.exact ? 28 : isWholeName(quality) ? 22 : 14 * quality ** 2);

/** A Stop's importance grows with its buses: 1 point for 15 trips, 2 for 250 and 3 for 4,000. A hub gains 1. */
function importanceOfStops(network) {
    const { callPattern, patternTripStarts } = network;
    const trips = new Float32Array(network.stopLat.length);
    callPattern.forEach((pattern, call) => {
        trips[network.stopOfCall(call)] += patternTripStarts[pattern + 1] - patternTripStarts[pattern];
    });
    return trips.map(
        (count, stop) =>
            Math.min(MOST_POINTS_FOR_BUSES, Math.log2(1 + count) / 4) + Number(HUB_NAME.test(network.stopName(stop)))
    );
}

export const stopNameSearch = network =>
    new NameSearch({
        keys: network.stopSearchKeys,
        lats: network.stopLat,
        lons: network.stopLon,
        importance: importanceOfStops(network),
        municipality: network.stopMunicipality,
        municipalities: network.municipalities,
        pointsOf
    });

/** Of Stops that the matcher takes for the same, such as 三宮 and 三ノ宮, puts a local one that is spelt as typed first. */
export function asTypedFirst(network, matches, { q, position }) {
    const typed = fold(q);
    const isAsTyped = ({ row, quality }) =>
        quality === QUALITY.exact &&
        fold(network.stopName(row)) === typed &&
        (!position || metersApart(position, network.stopPosition(row)) <= LOCAL_METERS);
    return sortBy(matches, match => Number(!isAsTyped(match)));
}
