import { timetableDayOfMinute } from '../../../common/Days.js';
import { ROUTE } from '../../../common/Limits.js';
import { unique } from '../../../common/Lists.js';
import { endsWorthRiding, ownPolesOf, walkBetween } from '../model/Ends.js';
import { createRoute, startTimeOf } from '../model/Routes.js';
import { searchRoutes, soonestRoutes } from '../search/SearchRoutes.js';

/** Apart from the soonest, routes change buses within this distance, unless no good one does. */
const SHORT_TRANSFER_METERS = 400;

/** A direct bus is worth knowing of for this long after the first, if it is cheaper or stops nearer. */
const DIRECT_SLACK_MINUTES = 120;

/** Some searches for later routes find only a night at a stop, so this is more than there are results. */
const MOST_LATER_SEARCHES = 8;

/** A query for one bus between the ends' own poles. */
export const directOnly = query => ({
    ...query,
    origin: ownPolesOf(query.origin),
    destination: ownPolesOf(query.destination),
    maxBuses: 1
});

/** The route on foot alone, in a list that is empty if the ends are too far apart. */
export function walkingRoutes(query) {
    const walk = walkBetween(query.origin, query.destination);
    return walk ? [createRoute(query, [], [walk])] : [];
}

/** The sensible routes that start after the `first` ones, until there are enough or they reach another day. */
function laterRoutes(query, first) {
    const { direction, goals } = query;
    const routes = [...first];
    let latest = first;
    for (let searches = 0; searches < MOST_LATER_SEARCHES && latest.length > 0; searches++) {
        const usable = routes.filter(route => !route.hasOvernightWait);
        const days = unique(usable.map(route => timetableDayOfMinute(route.departure)));
        if (days.length > 1 || unique(usable.map(route => route.runsKey)).length >= ROUTE.results) {
            break;
        }
        const nextTime = Math.max(...latest.map(route => startTimeOf(route, direction))) + 1;
        [latest] = searchRoutes({ ...query, minute: direction.sign * nextTime }, [goals.sensible]);
        routes.push(...latest);
    }
    return routes.slice(first.length);
}

/** The routes that a rider may prefer to the `soonest`: more sensible, cheaper or later ones. */
function alternativesTo(soonest, query) {
    const { sensible, thrifty } = query.goals;
    const [best, cheap] = searchRoutes(query, [sensible, thrifty], soonest);
    const longestTransfer = Math.max(0, ...soonest[0].walks.slice(1, -1).map(walk => walk.meters));
    if (best.length === 0 && longestTransfer > query.maxTransferMeters) {
        return alternativesTo(soonest, { ...query, maxTransferMeters: longestTransfer });
    }
    const [direct] = searchRoutes({ ...query, maxBuses: 1 }, [{ ...thrifty, slackMinutes: DIRECT_SLACK_MINUTES }]);
    return [...best, ...cheap, ...direct, ...laterRoutes(query, best.length > 0 ? best : soonest)];
}

/** The `routes` by bus that a list is chosen from. They include the soonest, and the `firstDirect` ones. */
export function findCandidates(query) {
    const soonest = soonestRoutes(query);
    if (soonest.length === 0) {
        return { routes: [], firstDirect: [] };
    }
    const firstDirect = soonestRoutes(directOnly(query));
    const comfortable = { ...query, ...endsWorthRiding(query), maxTransferMeters: SHORT_TRANSFER_METERS };
    return { routes: [...soonest, ...firstDirect, ...alternativesTo(soonest, comfortable)], firstDirect };
}
