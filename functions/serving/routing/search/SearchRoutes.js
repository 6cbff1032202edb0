import { range } from '../../../common/Lists.js';
import { NEVER } from '../model/Directions.js';
import { Bounds } from './Bounds.js';
import { CostSearch } from './CostSearch.js';
import { costOf, deadlineOf, SOONEST, withSlack } from './Goals.js';
import { withSoonestTimes } from './Raptor.js';
import { traceRoute } from './TraceRoute.js';

/** Ways of skipping work. Each can be switched off in a query, and none changes what a search finds. */
export const ALL_PRUNINGS = {
    /** RAPTOR passes over times that are already too late for every goal. */
    deadline: true,
    /** RAPTOR passes over lines that are too many buses away from the far end (see LineDistances.js). */
    lineDistance: true,
    /** RAPTOR passes over walks and buses that the next pole along the road has already offered. */
    neighbours: true,
    /** The cost search passes over poles and calls that RAPTOR could not reach in time with the buses that are left. */
    reachable: true,
    /** The cost search drops a label that is bound to cost too much. */
    cost: true
};

const ANY_COST = 2 ** 30 - 1;

/** The most that a route may cost and still be wanted beside some `known` ones. */
const maxCostBeside = (known, goal, query) =>
    known.reduce((most, route) => Math.min(most, costOf(route, goal, query) + goal.slackYen), ANY_COST);

/** The routes for each goal, or null if no bus gets there before the query's `untilMinute`. */
function searchOnce(query, goals, rivals) {
    const horizon = query.direction.sign * query.untilMinute;
    const deadlineFor = (goal, endTimes, buses) => Math.min(horizon, deadlineOf(goal, endTimes, buses));
    const limitFor = (endTimes, buses) =>
        query.prunings.deadline
            ? goals.reduce((limit, goal) => Math.max(limit, deadlineFor(goal, endTimes, buses)), -NEVER)
            : horizon;

    return withSoonestTimes(query, limitFor, soonest => {
        if (soonest.endTimes.at(-1) > horizon) {
            return null;
        }
        const known = [...rivals];
        return goals.map(goal => {
            const deadlines = range(0, query.maxBuses + 1).map(buses => deadlineFor(goal, soonest.endTimes, buses));
            const bounds = new Bounds(query, goal, { soonest, maxCost: maxCostBeside(known, goal, query) });
            const routes = new CostSearch(query, goal, bounds).run(deadlines).map(label => traceRoute(query, label));
            known.push(...routes);
            return routes;
        });
    });
}

/**
 * A list of Routes for each goal. RAPTOR finds how soon the far end can be reached, and the cost search then picks the
 * buses and the poles. A goal's list is empty if one of the `rivals`, or of an earlier goal's routes, suits it far better.
 */
export function searchRoutes(query, goals, rivals = []) {
    const found = searchOnce(query, goals, rivals);
    if (
        found?.[0].length === 0 &&
        rivals.length === 0 &&
        goals[0].slackMinutes <= Math.abs(query.untilMinute - query.minute)
    ) {
        // transfers.txt rules out the times that RAPTOR found, so look further ahead.
        return searchRoutes(
            query,
            goals.map(goal => withSlack(goal, 4 * goal.slackMinutes + 10))
        );
    }
    return found ?? goals.map(() => []);
}

/** The routes that reach the far end soonest, with the fewest buses that do. */
export const soonestRoutes = query => searchRoutes(query, [SOONEST])[0];
