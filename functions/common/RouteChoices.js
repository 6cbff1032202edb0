import { sortBy } from './Lists.js';
import { minuteAt, minuteOfIso } from './Time.js';

/** Walking paces in metres a minute. */
export const PACES = { slow: 60, normal: 80, fast: 100 };

/** The least minutes for a change of bus that the app offers to choose from. */
export const TRANSFER_CHOICES = [3, 5, 10];

export const DEFAULT_PREFERENCES = { pace: 'normal', lessWalking: false, transferMinutes: TRANSFER_CHOICES[0] };

/** Whether a mode fixes the end of the trip, so that the best route is the one that leaves latest. */
export const searchesBackwards = mode => mode === 'arrival' || mode === 'last';

const SORT_KEYS = {
    earliest: (route, mode) => (searchesBackwards(mode) ? -Date.parse(route.departAt) : Date.parse(route.arriveAt)),
    cheapest: route => route.totalFareYen ?? Number.MAX_SAFE_INTEGER,
    leastWalking: route => route.walkMinutes
};

export const ROUTE_ORDERS = ['recommended', ...Object.keys(SORT_KEYS)];

/** An answer's routes in one of ROUTE_ORDERS. Ties stay in the recommended order, and no sort lifts a route that has left. */
export function sortRoutes(routes, order, { mode, nowMs }) {
    if (order === 'recommended') {
        return routes;
    }
    const sorted = sortBy(routes, route => SORT_KEYS[order](route, mode));
    return sortBy(sorted, route => Number(minuteOfIso(route.departAt) < minuteAt(nowMs)));
}
