import { metersApart } from '../../functions/common/Geo.js';
import { sortBy } from '../../functions/common/Lists.js';
import { STOPS_AROUND } from '../../functions/common/schemas/Stops.js';
import { useAnswer } from '../hooks/useAnswer.js';
import { circleAround, isInRegion } from '../map/Regions.js';
import { useStopsOnPhone } from './useStopsOnPhone.js';

function noticeOf({ answer, error, isCurrent }, stops) {
    if (error) {
        return stops.length > 0 && !answer ? 'savedOnly' : null;
    }
    if (stops.length === 0) {
        return isCurrent ? 'none' : 'loading';
    }
    return answer.hasMore ? 'middleOnly' : null;
}

/**
 * `{stops, notice, result}` for a map's region: its Stops from the middle outwards, and the key of what the map has
 * to say if those are not all. Without an answer they are the Stops that the phone knows.
 */
export function useStopsInView(region) {
    const circle = circleAround(region);
    const isTooWide = circle.meters > STOPS_AROUND.mostMeters;
    const result = useAnswer('stopsAround', circle, { keepsLast: true, enabled: !isTooWide });
    const onPhone = useStopsOnPhone(Boolean(result.error));
    if (isTooWide) {
        return { stops: [], notice: 'zoomIn', result };
    }
    const middle = { lat: region.latitude, lon: region.longitude };
    const inView = (result.answer?.stops ?? onPhone).filter(stop => isInRegion(stop, region));
    const stops = sortBy(inView, stop => metersApart(stop, middle));
    return { stops, notice: noticeOf(result, stops), result };
}
