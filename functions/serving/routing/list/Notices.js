import { timetableDayAt, timetableDayOfMinute } from '../../../common/Days.js';
import { minBy } from '../../../common/Lists.js';
import { minuteAt, minuteNotBefore } from '../../../common/Time.js';
import { createQuery } from '../search/Queries.js';
import { FORWARDS } from '../model/Directions.js';
import { soonestRoutes } from '../search/SearchRoutes.js';
import { walkingRoutes } from './Candidates.js';
import { lastRouteOfDay } from './DayEdges.js';

function afterTheLastBus(context, { routes, day, query }) {
    const today = routes.filter(route => route.buses > 0 && timetableDayOfMinute(route.departure) === day);
    if (today.some(route => !route.hasOvernightWait)) {
        return {};
    }
    const lastRoute = lastRouteOfDay(context, day);
    // Buses may be missing from a list for other reasons than the hour, such as being no quicker than walking.
    const isWalkable = routes.some(route => route.buses === 0);
    if (lastRoute ? lastRoute.departure >= query.minute : isWalkable) {
        return {};
    }
    if (today.length > 0) {
        return { notice: 'not_today', lastRoute };
    }
    return { notice: lastRoute ? 'last_bus_gone' : 'no_bus_today', lastRoute };
}

function soonestFrom(context, nowMs) {
    const query = createQuery(context, { direction: FORWARDS, minute: minuteNotBefore(nowMs) });
    return minBy([...walkingRoutes(query), ...soonestRoutes(query)], route => route.arrival);
}

/** What a rider must be told about a list: its `notice`, and the `lastRoute` or `soonestRoute` that goes with it. */
export function noticeFor(context, { mode, nowMs }, list) {
    const { routes, day } = list;
    const haveAllLeft = routes.length > 0 && routes.every(route => route.departure < minuteAt(nowMs));
    if (mode === 'departure') {
        return afterTheLastBus(context, list);
    }
    if (mode === 'last' && haveAllLeft && day === timetableDayAt(nowMs)) {
        return { notice: 'last_bus_gone', lastRoute: minBy(routes, route => -route.departure) };
    }
    if (mode === 'arrival' && haveAllLeft && day >= timetableDayAt(nowMs)) {
        return { notice: 'too_late', soonestRoute: soonestFrom(context, nowMs) };
    }
    return {};
}
