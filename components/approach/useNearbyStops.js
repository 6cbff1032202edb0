import { getDistance, orderByDistance } from 'geolib';

import { NEARBY } from '../../functions/common/Limits.js';
import { useAnswer } from '../../includes/hooks/useAnswer.js';

/** geolib's earth is 0.1% larger than the backend's, which must not cost a stop at 800 m. */
const SLACK_METERS = 2;

/**
 * The stops near a position. An answer may be from where the rider was before, so its distances are measured again.
 * If none of its stops is near any more and no new answer can be had, it is shown as it was, and `isElsewhere`.
 */
export function useNearbyStops(position) {
    const call = useAnswer('nearby', position, { cacheKey: 'nearby', isLive: true, enabled: Boolean(position) });
    if (!call.answer || !position) {
        return { ...call, isElsewhere: true };
    }
    const stops = orderByDistance(position, call.answer.stops)
        .map(stop => ({ ...stop, distanceMeters: getDistance(position, stop) }))
        .filter(stop => stop.distanceMeters <= NEARBY.meters + SLACK_METERS);
    if (stops.length > 0 || call.isCurrent) {
        return { ...call, answer: { ...call.answer, stops }, isElsewhere: false };
    }
    return { ...call, answer: call.error && call.answer.stops.length > 0 ? call.answer : undefined, isElsewhere: true };
}
