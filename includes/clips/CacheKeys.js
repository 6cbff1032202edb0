import { offlineRidesRequest } from '../rides/RideRequests.js';
import { weekCacheKey } from '../timetable/Weeks.js';
import { bothWaysOf, isPair } from './Targets.js';

const pairKeys = pair => [false, true].map(isPremium => offlineRidesRequest(pair, isPremium).at(-1).cacheKey);

/** The saved answers that clips show offline. The cache drops these last. */
export const clipCacheKeys = clips =>
    clips.flatMap(clip =>
        isPair(clip)
            ? bothWaysOf(clip).flatMap(pairKeys)
            : clip.lineIds.map(lineId => weekCacheKey(clip.stopId, lineId))
    );
