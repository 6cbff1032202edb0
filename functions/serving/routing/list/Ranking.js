import { minBy, sortBy, unique } from '../../../common/Lists.js';
import { endTimeOf, isWorthRiding, priceOf, savesNoWalking, transferCountOf } from '../model/Routes.js';
import { costOf } from '../search/Goals.js';

// A *ranking* is what a list's routes are judged by:
//
//   goal         the goal whose cost counts
//   leftBefore   the minute before which a route has left
//   wholeMeters  how far it is to walk the whole way

/** What a route is marked down for besides its cost, in yen. Each of the last three puts it behind all others. */
const PENALTY = {
    perMinuteUnderWay: 5,
    perTransferWithNoSpare: 100,
    savesNoWalking: 1e6,
    overnightWait: 2e6,
    hasLeft: 4e6
};

/** The lower a route's score, the likelier a sensible rider is to take it. */
export const scoreOf = (route, query, { goal, leftBefore, wholeMeters }) =>
    costOf(route, goal, query) +
    PENALTY.perMinuteUnderWay * (route.arrival - route.departure) +
    PENALTY.perTransferWithNoSpare * route.transfers.filter(transfer => transfer?.spare === 0).length +
    (savesNoWalking(route, wholeMeters) ? PENALTY.savesNoWalking : 0) +
    (route.hasOvernightWait ? PENALTY.overnightWait : 0) +
    (route.departure < leftBefore ? PENALTY.hasLeft : 0);

export const rankRoutes = (routes, query, ranking) => sortBy(routes, route => scoreOf(route, query, ranking));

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

/** The merits of each route of a list. None goes to one that has left, or is not worth riding. */
export function meritsOf(routes, direction, { leftBefore, wholeMeters }) {
    const toCome = routes.filter(route => route.departure >= leftBefore);
    const winners = {
        earliest: inTimeOrder(toCome, direction)[0],
        cheapest: standsOut(toCome, priceOf),
        easiest: standsOut(toCome, effortOf)
    };
    return routes.map(route =>
        Object.keys(winners).filter(merit => winners[merit] === route && isWorthRiding(route, wholeMeters))
    );
}
