import { minBy } from '../../../common/Lists.js';
import { withSpareMinutes } from '../model/Pace.js';
import { changeQuery } from '../search/Queries.js';
import { searchRoutes } from '../search/SearchRoutes.js';
import { walksForLittle } from './Comparisons.js';
import { scoreOf } from './Ranking.js';
import { COSTLY_MISS_MINUTES, judgeTransfers, LITTLE_SPARE_MINUTES } from './TightTransfers.js';

/** How often we take a tight transfer to fail, by its spare minutes. */
const CHANCE_OF_MISS = [0.3, 0.2, 0.1];

/** A rider who would be held up longer than this finds another way, such as a taxi. */
const LONGEST_HOLD_UP_MINUTES = 120;

/** The minutes that a route loses on average at its riskiest transfer. Only a costly miss counts. */
function minutesAtRisk(query, route) {
    const losses = judgeTransfers(query, route).map(({ isTight, ifMissed }, at) => {
        const holdUp = Math.min(LONGEST_HOLD_UP_MINUTES, (ifMissed?.arrival ?? Infinity) - route.arrival);
        return isTight && holdUp > COSTLY_MISS_MINUTES ? CHANCE_OF_MISS[route.transfers[at].spare] * holdUp : 0;
    });
    return Math.max(0, ...losses);
}

/**
 * A route with time in hand at every transfer, if that costs less than the risk of the best of the `ranked` ones.
 * No other search finds it, because it often just takes an earlier bus to the same connection.
 */
export function saferLead(ranked, query, ranking) {
    const [best] = ranked;
    const riskYen = ranking.goal.perMinute * minutesAtRisk(query, best);
    if (riskYen === 0) {
        return undefined;
    }
    const pace = withSpareMinutes(query.pace, LITTLE_SPARE_MINUTES + 1);
    const [safe] = searchRoutes(changeQuery(query, { pace, maxBuses: best.buses }), [query.goals.sensible]);
    const score = route => scoreOf(route, query, ranking);
    const isWorthIt = route =>
        score(route) < score(best) + riskYen && !ranked.some(other => walksForLittle(other, route, query.direction));
    return minBy(safe.filter(isWorthIt), score);
}
