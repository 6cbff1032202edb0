import { useBusesNow } from '../../includes/live/useLiveBuses.js';

/** A route whose bus legs stand as they do now: nothing that is stale, or seen offline, is called live. */
export function useLiveRoute(route) {
    const busLegs = route.legs.filter(leg => leg.type === 'bus');
    const buses = useBusesNow(busLegs);
    return { ...route, buses, legs: route.legs.map(leg => buses[busLegs.indexOf(leg)] ?? leg) };
}
