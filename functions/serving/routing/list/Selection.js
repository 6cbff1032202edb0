import { timetableDayOfMinute } from '../../../common/Days.js';
import { ROUTE } from '../../../common/Limits.js';
import { minBy, sortBy, unique, uniqueBy } from '../../../common/Lists.js';
import { FORWARDS } from '../model/Directions.js';
import { endTimeOf, isWorthRiding, priceOf } from '../model/Routes.js';
import { outdoes } from './Comparisons.js';
import { effortOf, inTimeOrder, meritsOf, rankRoutes } from './Ranking.js';
import { saferLead } from './SaferLead.js';

/** An easier or cheaper route goes before sooner ones only if it ends within this long of the recommended one. */
const MOST_MINUTES_BEHIND = 2 * 60;

/** A walk that saves more than this over staying on the direct bus takes that bus's card. */
const MOST_SHORTCUT_MINUTES = 20;

const dayOf = route => timetableDayOfMinute(route.departure);

const minutesBehind = (route, other, direction) => endTimeOf(route, direction) - endTimeOf(other, direction);

/** Whether a route is only the door-to-door `direct` bus with a walk that saves a little time. The two share a card. */
const isShortcutOf = (route, direct, direction) =>
    route.runsKey === direct.runsKey &&
    route.walkMeters > 0 &&
    direct.walkMeters === 0 &&
    minutesBehind(direct, route, direction) <= MOST_SHORTCUT_MINUTES;

/** Of routes from best to worst, those that are worth a card. The `pinned` ones always are. */
function worthListing(ranked, pinned, query, { wholeMeters }) {
    const [best] = ranked;
    const isBearable = route =>
        isWorthRiding(route, wholeMeters) &&
        (route.longestWait <= ROUTE.maxWaitMinutes || route === best) &&
        (query.direction === FORWARDS || timetableDayOfMinute(route.arrival) >= dayOf(best));
    const distinct = uniqueBy(
        [...pinned, ...ranked.filter(route => route.buses === 0 || isBearable(route))],
        route => route.runsKey
    );
    const byBus = distinct.filter(route => route.buses > 0 && !route.hasOvernightWait);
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
 * The results among some candidates, each with its `merits` and any `shortcut`: the recommended route, then the
 * others in time order, then any that is listed only for being the soonest. `ranking` is described in Ranking.js.
 */
export function selectRoutes({ query, routes, firstDirect }, ranking) {
    if (routes.length === 0) {
        return [];
    }
    const { direction } = query;
    const byScore = rankRoutes(routes, query, ranking);
    const safer = saferLead(byScore, query, ranking);
    const ranked = safer ? [safer, ...byScore] : byScore;
    const [soonest] = inTimeOrder(ranked, direction);
    const direct = ranked.find(
        route => firstDirect.includes(route) && [soonest, ranked[0]].map(dayOf).includes(dayOf(route))
    );
    const sharesCard = direct && isShortcutOf(soonest, direct, direction);
    const pinned = uniqueBy([!sharesCard && soonest, direct, safer].filter(Boolean), route => route.runsKey);

    const listable = worthListing(ranked, pinned, query, ranking);
    const [lead] = listable;
    const timely = listable.filter(route => minutesBehind(route, lead, direction) <= MOST_MINUTES_BEHIND);
    const picks = [
        lead,
        ...pinned,
        minBy(timely, priceOf),
        minBy(timely, effortOf),
        ...inTimeOrder(listable, direction)
    ];
    const others = inTimeOrder(unique(picks).slice(1, ROUTE.results), direction);
    const chosen = [lead, ...sortBy(others, route => Number(!isWorthRiding(route, ranking.wholeMeters)))];

    const merits = meritsOf(chosen, direction, ranking);
    const shortcut = sharesCard && minutesBehind(direct, soonest, direction) > 0 ? soonest : null;
    return chosen.map((route, at) => ({ ...route, merits: merits[at], shortcut: route === direct ? shortcut : null }));
}
