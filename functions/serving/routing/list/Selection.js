import { timetableDayOfMinute } from '../../../common/Days.js';
import { ROUTE } from '../../../common/Limits.js';
import { minBy, sortBy, unique, uniqueBy } from '../../../common/Lists.js';
import { metersOnFoot } from '../model/Ends.js';
import { endTimeOf, transferCountOf } from '../model/Routes.js';
import { costOf } from '../search/Goals.js';
import { outdoes } from './Comparisons.js';

/** An easier or cheaper route goes before sooner ones only if it ends within this long of the recommended one. */
const MOST_MINUTES_BEHIND = 2 * 60;

/** A walk that saves more than this over staying on the direct bus takes that bus's card. */
const MOST_SHORTCUT_MINUTES = 20;

/** What a route is marked down for besides its cost, in yen. */
const MARKS = { perMinuteUnderWay: 5, perTransferWithNoSpare: 100 };

/** What makes a route unfit to lead while there is any other, worst first. */
const UNFIT = { hasLeft: 2e6, overnightWait: 1e6 };

/** How unlikely a sensible rider is to take a route, in yen. */
function scoreOf(route, query, { goal, leftBefore }) {
    return (
        costOf(route, goal, query) +
        MARKS.perMinuteUnderWay * (route.arrival - route.departure) +
        MARKS.perTransferWithNoSpare * route.transfers.filter(transfer => transfer?.spare === 0).length +
        (route.hasOvernightWait ? UNFIT.overnightWait : 0) +
        (route.departure < leftBefore ? UNFIT.hasLeft : 0)
    );
}

/** One transfer outweighs any walk. */
const effortOf = route => transferCountOf(route) * 1000 + route.walkMinutes;
const priceOf = route => route.fareYen ?? Infinity;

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

/** Whether a route is only the door-to-door `direct` bus with a walk that saves a little time. The two share a card. */
const isShortcutOf = (route, direct, { direction }) =>
    route.runsKey === direct.runsKey &&
    route.walkMeters > 0 &&
    direct.walkMeters === 0 &&
    endTimeOf(direct, direction) - endTimeOf(route, direction) <= MOST_SHORTCUT_MINUTES;

/** Of routes from best to worst, those that are worth a card. The `pinned` ones always are. */
function worthListing(ranked, pinned, query) {
    const wholeMeters = metersOnFoot(query);
    const isBearable = route =>
        route.buses === 0 ||
        (route.walkMeters < wholeMeters &&
            (route === ranked[0] || route.longestWait <= ROUTE.maxWaitMinutes) &&
            !route.hasOvernightWait);
    const distinct = uniqueBy([...pinned, ...ranked.filter(isBearable)], route => route.runsKey);
    const byBus = distinct.filter(route => route.buses > 0);
    // Of two routes that outdo each other, the first stays.
    const isOutdone = (route, at) =>
        byBus.some(
            (other, otherAt) =>
                outdoes(other, route, query.direction) && (otherAt < at || !outdoes(route, other, query.direction))
        );
    const outdone = byBus.filter(isOutdone);
    return ranked.filter(route => distinct.includes(route) && (pinned.includes(route) || !outdone.includes(route)));
}

/**
 * The results among some candidates, each with its `merits` and any `shortcut`: the recommended route, then the others in time order.
 * `ranking` has the `goal` to judge by, and the minute before which a route has left.
 */
export function selectRoutes({ query, routes, firstDirect }, ranking) {
    if (routes.length === 0) {
        return [];
    }
    const timeOf = route => endTimeOf(route, query.direction);
    const inTimeOrder = list =>
        list.toSorted((a, b) => timeOf(a) - timeOf(b) || transferCountOf(a) - transferCountOf(b));
    const ranked = sortBy(routes, route => scoreOf(route, query, ranking));
    const [soonest] = inTimeOrder(ranked);
    const dayOf = route => timetableDayOfMinute(route.departure);
    const direct = ranked.find(
        route => firstDirect.includes(route) && [soonest, ranked[0]].map(dayOf).includes(dayOf(route))
    );
    const shortcut = direct && isShortcutOf(soonest, direct, query) ? soonest : null;
    const pinned = shortcut ? [direct] : [soonest, direct].filter(Boolean);

    const listable = worthListing(ranked, pinned, query);
    const [lead] = listable;
    const timely = listable.filter(route => timeOf(route) - timeOf(lead) <= MOST_MINUTES_BEHIND);
    const picks = [lead, ...pinned, minBy(timely, priceOf), minBy(timely, effortOf), ...inTimeOrder(listable)];
    const others = unique(picks)
        .filter(route => listable.includes(route))
        .slice(1, ROUTE.results);
    const chosen = [lead, ...inTimeOrder(others)];

    const winners = {
        earliest: inTimeOrder(chosen)[0],
        cheapest: standsOut(chosen, priceOf),
        easiest: standsOut(chosen, effortOf)
    };
    const meritsOf = route => Object.keys(winners).filter(merit => winners[merit] === route && !route.hasOvernightWait);
    return chosen.map(route => ({
        ...route,
        merits: meritsOf(route),
        shortcut: route === direct && timeOf(soonest) < timeOf(direct) ? shortcut : null
    }));
}
