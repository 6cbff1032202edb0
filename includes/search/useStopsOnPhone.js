import { useMemo } from 'react';
import { useStore } from 'zustand';

import { isSameStop } from '../../functions/common/StopIds.js';
import { savedStops } from '../offline/SavedStops.js';
import { useServices } from '../Services.js';

/** The Stops that this phone knows without a connection. Listing them reads the cache, so it waits until it `isNeeded`. */
export function useStopsOnPhone(isNeeded) {
    const { cache, recentStops } = useServices();
    const recents = useStore(recentStops, state => isNeeded && state.items);
    return useMemo(() => {
        const stops = recents ? [...savedStops(cache), ...recents] : [];
        return stops.filter(stop => stop === stops.find(other => isSameStop(stop.id, other.id)));
    }, [cache, recents]);
}
