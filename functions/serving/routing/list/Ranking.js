import { minBy, sortBy, unique } from '../../../common/Lists.js';
import { endTimeOf, priceOf, transferCountOf } from '../model/Routes.js';
import { costOf } from '../search/Goals.js';

// A *ranking* is `{goal, leftBefore}`: the goal whose cost counts, and the minute before which a route has left.

/** What a route is marked down for besides its cost, in yen. The last two put it behind all others. */
const MARKS = { perMinuteUnderWay: 5, perTransferWithNoSpare: 100, overnightWait: 1e6, hasLeft: 2e6 };

/** Routes from the one that a sensible rider is likeliest to take. */
export const rankRoutes = (routes, query, { goal, leftBefore }) =>
    sortBy(
        routes,
        route =>
            costOf(route, goal, query) +
            MARKS.perMinuteUnderWay * (route.arrival - route.departure) +
            MARKS.perTransferWithNoSpare * route.transfers.filter(transfer => transfer?.spare === 0).length +
            (route.hasOvernightWait ? MARKS.overnightWait : 0) +
            (route.departure < leftBefore ? MARKS.hasLeft : 0)
    );

export const inTimeOrder = (routes, direction) =>
    routes.toSorted(
        (a, b) => endTimeOf(a, direction) - endTimeOf(b, direction) || transferCountOf(a) - transferCountOf(b)
    );

/** One transfer outweighs any walk. */
export const effortOf = route => transferCountOf(route) * 1000 + route.walkMinutes;

/** The first route with the lowest value, unless all of several are alike. */
function standsOut(routes, valueOf) {
    const isAlike = routes.length > 1 && unique(routes.map(valueOf)).length === 1;
    return isAlike
        ? undefined
        : minBy(
              routes.filter(route => valueOf(route) < Infinity),
              valueOf
          );
}

/** The merits of each route of a list. One that has left competes only if all have, and a night at a stop earns none. */
export function meritsOf(routes, direction, { leftBefore }) {
    const toCome = routes.filter(route => route.departure >= leftBefore);
    const rivals = toCome.length > 0 ? toCome : routes;
    const winners = {
        earliest: inTimeOrder(rivals, direction)[0],
        cheapest: standsOut(rivals, priceOf),
        easiest: standsOut(rivals, effortOf)
    };
    return routes.map(route =>
        Object.keys(winners).filter(merit => winners[merit] === route && !route.hasOvernightWait)
    );
}
