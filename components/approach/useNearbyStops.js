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
    // A card is drawn from its stop's `ways`, so the `later` buses would only be a second copy.
    const result = useAnswer(
        'nearby',
        { ...position, later: 0 },
        { cacheKey: 'nearby', isLive: true, enabled: Boolean(position) }
    );
    if (!result.answer || !position) {
        return { ...result, isElsewhere: true };
    }
    const stops = orderByDistance(position, result.answer.stops)
        .map(stop => ({ ...stop, distanceMeters: getDistance(position, stop) }))
        .filter(stop => stop.distanceMeters <= NEARBY.meters + SLACK_METERS);
    if (stops.length > 0 || result.isCurrent) {
        return { ...result, answer: { ...result.answer, stops }, isElsewhere: false };
    }
    return {
        ...result,
        answer: result.error && result.answer.stops.length > 0 ? result.answer : undefined,
        isElsewhere: true
    };
}
