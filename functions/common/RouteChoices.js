/** Walking paces in metres a minute. */
export const PACES = { slow: 60, normal: 80, fast: 100 };

/** The least minutes for a change of bus that the app offers to choose from. */
export const TRANSFER_CHOICES = [3, 5, 10];

export const DEFAULT_PREFERENCES = { pace: 'normal', lessWalking: false, transferMinutes: TRANSFER_CHOICES[0] };

/** Whether a mode fixes the end of the trip, so that the best route is the one that leaves latest. */
export const searchesBackwards = mode => mode === 'arrival' || mode === 'last';

const SORT_KEYS = {
    recommended: () => 0,
    earliest: (route, mode) => (searchesBackwards(mode) ? -Date.parse(route.departAt) : Date.parse(route.arriveAt)),
    cheapest: route => route.totalFareYen ?? Number.MAX_SAFE_INTEGER,
    leastWalking: route => route.walkMinutes
};

export const ROUTE_ORDERS = Object.keys(SORT_KEYS);

/** An answer's routes in one of ROUTE_ORDERS. Routes that tie stay in the recommended order. */
export const sortRoutes = (routes, order, mode) =>
    [...routes].sort((a, b) => SORT_KEYS[order](a, mode) - SORT_KEYS[order](b, mode));
