import { NEARBY } from '../../common/Limits.js';
import { nearestStops } from './StopsAround.js';

/** The best few places are tried, since the very best may be where no supported bus runs. */
const CANDIDATES = { limit: 3, leastQuality: 0.35 };
const MOST_STOPS = 5;

/** The station or facility that a query names, as `{place, around}` with the `{index, meters}` of its nearest Stops. */
export function findLandmark(network, places, query, position) {
    const candidates = places.landmarks(query, { ...CANDIDATES, position });
    const exact = candidates.filter(place => place.isExact);
    return (candidates[0]?.isExact ? exact : candidates)
        .map(place => ({ place, around: nearestStops(network, place, NEARBY.meters, MOST_STOPS) }))
        .find(({ around }) => around.length > 0);
}
