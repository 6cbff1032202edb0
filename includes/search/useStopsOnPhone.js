import { useMemo } from 'react';

import { isSameStop } from '../../functions/common/StopIds.js';
import { savedStops } from '../offline/SavedStops.js';
import { useServices, useStored } from '../Services.js';

/** The Stops that this phone knows without a connection. Listing them reads the cache, so it waits until it `isNeeded`. */
export function useStopsOnPhone(isNeeded) {
    const { cache } = useServices();
    const recents = useStored('recentStops');
    return useMemo(() => {
        const stops = isNeeded ? [...savedStops(cache), ...recents] : [];
        return stops.filter(stop => stop === stops.find(other => isSameStop(stop.id, other.id)));
    }, [isNeeded, cache, recents]);
}
