import { ridesRequest, rideWeekRequest } from '../rides/RideRequests.js';
import { weekCacheKey } from '../timetable/Weeks.js';
import { isPair, pairOf, reversed } from './Targets.js';

const pairKeys = pair => [ridesRequest(pair), rideWeekRequest(pair)].map(([, , { cacheKey }]) => cacheKey);

/** The saved answers that clips show offline. The cache drops these last. */
export const clipCacheKeys = clips =>
    clips.flatMap(clip =>
        isPair(clip)
            ? [pairOf(clip), reversed(pairOf(clip))].flatMap(pairKeys)
            : clip.lineIds.map(lineId => weekCacheKey(clip.stopId, lineId))
    );
