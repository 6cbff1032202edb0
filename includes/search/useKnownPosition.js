import { MINUTE_MS } from '../../functions/common/Time.js';
import { POSITION_KEY } from '../hooks/usePosition.js';
import { useQueryWhileShown } from '../hooks/useWhileShown.js';
import { useServices } from '../Services.js';

const RECENT_MS = 2 * MINUTE_MS;

/**
 * Where the rider is, if the phone tells without being asked for permission. `position` is good enough to show
 * distances from. `area` may be old or approximate, and is only for ordering results and for a map's first view.
 */
export function useKnownPosition() {
    const { locator, queries } = useServices();
    function recentFix() {
        const last = queries.getQueryState(POSITION_KEY);
        return last?.data?.position && Date.now() - last.dataUpdatedAt <= RECENT_MS ? last.data : undefined;
    }
    const { data } = useQueryWhileShown({
        queryKey: ['knownPosition'],
        queryFn: () => recentFix() ?? locator.locate({ mayAsk: false }),
        initialData: recentFix,
        gcTime: RECENT_MS
    });
    const { roughPosition, position: area = roughPosition } = data ?? queries.getQueryData(POSITION_KEY) ?? {};
    return { position: data?.position, area, isLocating: !data };
}

/** A position to about 1 km, which is all that the backend needs to put near results first. */
export const roughly = area => area && { lat: area.lat.toFixed(2), lon: area.lon.toFixed(2) };
