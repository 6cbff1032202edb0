import { useBusesNow } from '../live/useLiveBuses.js';
import { busLegsOf } from './Routes.js';

/** A route whose bus legs, also listed as `buses`, stand as they do now: stale or offline, nothing is called live. */
export function useLiveRoute(route) {
    const busLegs = busLegsOf(route);
    const buses = useBusesNow(busLegs);
    return { ...route, buses, legs: route.legs.map(leg => buses[busLegs.indexOf(leg)] ?? leg) };
}
