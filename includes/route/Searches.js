import { searchesBackwards } from '../../functions/common/RouteChoices.js';
import { isoOfMinute, minuteNotBefore } from '../../functions/common/Time.js';
import { recommendedByBus } from './Routes.js';

// A *search* is what the rider asked: `{from, to, mode, time, namesLast}`, where a null `time` means now.
// Its *request* to the backend has that time fixed, and the rider's preferences.

export const searchTimeAt = ms => isoOfMinute(minuteNotBefore(ms));

export const isFirstOrLast = mode => mode === 'first' || mode === 'last';

export const isHomeOrWork = place => place.kind === 'home' || place.kind === 'work';

/** A place as it is now. Home and work may have changed since they were picked, and are undefined once unset. */
export const currentPlace = (place, userPlaces) =>
    isHomeOrWork(place) ? userPlaces.find(saved => saved.kind === place.kind) : place;

/** The way back from a route: after it arrives, after any time that the rider had to be there, and not in the past. */
export function returnSearch({ from, to, mode, time }, route, nowMs) {
    const times = mode === 'arrival' ? [route.arriveAt, time] : [route.arriveAt];
    const leavesMs = Math.max(nowMs, ...times.map(Date.parse));
    return { from: to, to: from, mode: 'departure', time: searchTimeAt(leavesMs), namesLast: true };
}

// 1本前 and 1本後 keep a list by departure or by arrival as it is. Each first finds the neighbouring route with
// `findRoutes({mode, time})`, so the list stays if there is none or the search fails. It then gives the new `{mode, time}`.

export async function stepEarlier(mode, { earlierTime }, findRoutes) {
    const arrivingEarlier = { mode: 'arrival', time: earlierTime };
    const route = recommendedByBus(await findRoutes(arrivingEarlier));
    return route && (searchesBackwards(mode) ? arrivingEarlier : { mode: 'departure', time: route.departAt });
}

export async function stepLater(mode, { laterTime }, findRoutes) {
    const leavingLater = { mode: 'departure', time: laterTime };
    const route = recommendedByBus(await findRoutes(leavingLater));
    return route && (searchesBackwards(mode) ? { mode: 'arrival', time: route.arriveAt } : leavingLater);
}
