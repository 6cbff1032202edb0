import { metersApart } from '../../functions/common/Geo.js';
import { PACES } from '../../functions/common/RouteChoices.js';
import { isOnFoot } from './Routes.js';

const LONGEST_MINUTES = 30;

/** A route that walks this share of the whole way is hardly worth its fare. */
const MOSTLY_ON_FOOT = 0.75;

/**
 * The straight walk from end to end, as `{meters, minutes}`, where it is too long to be a route but may still be the
 * best way: no bus is left to take, or a listed route saves little walking. Otherwise null.
 */
export function wholeWalk({ from, to, preferences }, { routes, notice }) {
    const meters = metersApart(from, to);
    const minutes = Math.ceil(meters / PACES[preferences.pace]);
    const busesHelpLittle =
        notice !== null || routes.length === 0 || routes.some(route => route.walkMinutes >= MOSTLY_ON_FOOT * minutes);
    return busesHelpLittle && minutes <= LONGEST_MINUTES && !routes.some(isOnFoot) ? { meters, minutes } : null;
}
