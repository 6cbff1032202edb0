import { timetableDayOfMinute } from '../../../common/Days.js';
import { ROUTE } from '../../../common/Limits.js';
import { unique } from '../../../common/Lists.js';
import { endsWorthRiding, ownPolesOf, walkBetween } from '../model/Ends.js';
import { createRoute, startTimeOf } from '../model/Routes.js';
import { SOONEST, withSlack } from '../search/Goals.js';
import { changeQuery } from '../search/Queries.js';
import { searchRoutes, soonestRoutes } from '../search/SearchRoutes.js';

/** Fewer routes are enough if each takes this many buses, or each has a change and they span this many minutes. */
const SHORT_LIST = { routes: 3, buses: 3, spanMinutes: 90 };

/** Any route may take this many buses and walk this far between them, however easy the best one is. */
const NO_TROUBLE = { buses: 2, transferMeters: 400 };

/** How far a search by fare goes. */
const THRIFTY = {
    usual: { maxBuses: 3, slackMinutes: 60 },
    frequent: { maxBuses: 3, slackMinutes: 20 },
    direct: { maxBuses: 1, slackMinutes: 120 }
};

/** Some searches for later routes find only a night at a stop, so this is more than there are results. */
const MOST_LATER_SEARCHES = 8;

/** A query for one bus between the ends' own poles. */
export const directOnly = query =>
    changeQuery(query, { origin: ownPolesOf(query.origin), destination: ownPolesOf(query.destination), maxBuses: 1 });

/** The route on foot alone, in a list that is empty if the ends are too far apart. */
export function walkingRoutes(query) {
    const walk = walkBetween(query.origin, query.destination);
    return walk ? [createRoute(query, [], [walk])] : [];
}

/** Whether there are routes enough for a list, or the last of them is already beyond a night. */
function areEnough(routes) {
    const usable = routes.filter(route => !route.hasOvernightWait);
    const fewestBuses = Math.min(...routes.map(route => route.buses));
    const span = Math.abs(routes.at(-1).departure - routes[0].departure);
    const isShort = fewestBuses >= SHORT_LIST.buses || (fewestBuses > 1 && span >= SHORT_LIST.spanMinutes);
    const wanted = isShort ? SHORT_LIST.routes : ROUTE.results;
    const [before, last] = usable.slice(-2).map(route => route.departure);
    const isBeyondNight =
        timetableDayOfMinute(before) !== timetableDayOfMinute(last) && Math.abs(last - before) > ROUTE.maxWaitMinutes;
    return isBeyondNight || unique(usable.map(route => route.runsKey)).length >= wanted;
}

/** The sensible routes that start after the `first` ones, each searched from just after the one before. */
function laterRoutes(query, first) {
    const { direction, goals } = query;
    const routes = [...first];
    let latest = first;
    for (let searches = 0; searches < MOST_LATER_SEARCHES && latest.length > 0 && !areEnough(routes); searches++) {
        const nextTime = Math.max(...latest.map(route => startTimeOf(route, direction))) + 1;
        [latest] = searchRoutes(changeQuery(query, { minute: direction.sign * nextTime }), [goals.sensible]);
        routes.push(...latest);
    }
    return routes.slice(first.length);
}

/** A route that a rider in no hurry would prefer to all the `known` ones. Where buses are frequent, they wait less. */
function thriftyRoutes(query, known, isFrequent) {
    const search = ({ maxBuses, slackMinutes }) =>
        searchRoutes(changeQuery(query, { maxBuses }), [withSlack(query.goals.thrifty, slackMinutes)], known)[0];
    return [...search(isFrequent ? THRIFTY.frequent : THRIFTY.usual), ...search(THRIFTY.direct)];
}

const longestTransferOf = route => Math.max(0, ...route.walks.slice(1, -1).map(walk => walk.meters));

/** The first search of every list, which gives `[soonest, sensible]` routes. */
export const bestRoutes = query => searchRoutes(query, [SOONEST, query.goals.sensible]);

/** The `routes` by bus that a list is chosen from. They include the soonest, and the `firstDirect` ones. */
export function findCandidates(query, [soonest, sensible] = bestRoutes(query)) {
    if (soonest.length === 0) {
        return { routes: [], firstDirect: [] };
    }
    const firstDirect = soonestRoutes(directOnly(query));
    // The other routes are of interest only if they are hardly more trouble than the best.
    const best = sensible.length > 0 ? sensible : soonest;
    const maxTransferMeters = Math.max(NO_TROUBLE.transferMeters, ...best.map(longestTransferOf));
    const maxBuses = Math.max(NO_TROUBLE.buses, ...best.map(route => route.buses));
    const easy = changeQuery(query, { maxTransferMeters, ...endsWorthRiding(query) });
    const routes = [...soonest, ...firstDirect, ...sensible, ...laterRoutes(changeQuery(easy, { maxBuses }), best)];
    return { routes: [...routes, ...thriftyRoutes(easy, routes, best.length > 1)], firstDirect };
}
