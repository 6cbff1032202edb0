import { timetableDayAt } from '../../../common/Days.js';
import { searchesBackwards } from '../../../common/RouteChoices.js';
import { calendarDayAt, minuteAt, minuteNotBefore } from '../../../common/Time.js';
import { BACKWARDS, FORWARDS } from '../model/Directions.js';
import { metersOnFoot } from '../model/Ends.js';
import { isWorthRiding } from '../model/Routes.js';
import { createQuery } from '../search/Queries.js';
import { findCandidates, walkingRoutes } from './Candidates.js';
import { firstOfDay, lastOfDay } from './DayEdges.js';
import { selectRoutes } from './Selection.js';

/** Someone who asks for the first or the last bus cares this many times more than usual about when it goes. */
const DAY_EDGE_HASTE = 3;

function atTime(context, { mode, timeMs }) {
    const query =
        mode === 'arrival'
            ? createQuery(context, { direction: BACKWARDS, minute: minuteAt(timeMs) })
            : createQuery(context, { direction: FORWARDS, minute: minuteNotBefore(timeMs) });
    const { routes, firstDirect } = findCandidates(query);
    return { query, routes: [...walkingRoutes(query), ...routes], firstDirect, goal: context.goals.sensible };
}

function atDayEdge(context, { mode }, day) {
    const { query, routes, firstDirect } = (mode === 'first' ? firstOfDay : lastOfDay)(context, day);
    const wholeMeters = metersOnFoot(context);
    const worthTaking = routes.filter(route => isWorthRiding(route, wholeMeters));
    const { sensible } = context.goals;
    return {
        query,
        // The question is about buses, so a walk at four in the morning is an answer only where no bus is.
        routes: [worthTaking, walkingRoutes(query), routes].find(list => list.length > 0) ?? [],
        firstDirect,
        goal: { ...sensible, perMinute: DAY_EDGE_HASTE * sensible.perMinute }
    };
}

/** `{routes, day, query}` for a request's `{mode, timeMs, nowMs}`: the results, and the day that they are about. */
export function listRoutes(context, request) {
    const { mode, timeMs, nowMs } = request;
    // In the small hours the last bus is still yesterday's, but the first is the coming morning's.
    const day = mode === 'first' ? calendarDayAt(timeMs) : timetableDayAt(timeMs);
    const { goal, ...candidates } = (mode === 'first' || mode === 'last' ? atDayEdge : atTime)(context, request, day);
    const leftBefore = searchesBackwards(mode) ? minuteAt(nowMs) : -Infinity;
    const ranking = { goal, leftBefore, wholeMeters: metersOnFoot(context) };
    return { routes: selectRoutes(candidates, ranking), day, query: candidates.query };
}
