import { timetableSpan } from '../../../common/Days.js';
import { ROUTE } from '../../../common/Limits.js';
import { minBy } from '../../../common/Lists.js';
import { DAY_MINUTES } from '../../../common/Time.js';
import { ALIGHT, BOARD, DEPARTURE } from '../../../network/CallFlags.js';
import { eachDeparture } from '../../timetable/Departures.js';
import { callsAt, endsWorthRiding, metersOnFoot } from '../model/Ends.js';
import { createRoute, isWorthRiding, savesNoWalking } from '../model/Routes.js';
import { changeQuery, createQuery } from '../search/Queries.js';
import { BACKWARDS, FORWARDS } from '../model/Directions.js';
import { soonestRoutes } from '../search/SearchRoutes.js';
import { bestRoutes, directOnly, findCandidates } from './Candidates.js';

/** No bus before this minute of the day is a morning's first, however its feed lists it. */
const EARLIEST_MORNING = 2 * 60;

/** Where there is a way by day, one through the night is looked for only as a coach with one bus at each end. */
const NIGHT_ROUTE_BUSES = 3;

/**
 * The minute at which a day's routes begin, and the day before's end. It is 04:00, or sooner where a rider has to
 * set out sooner for a morning bus. A feed lists such a bus as 03:15, and a late bus of the evening as 27:15.
 */
function startOfDay({ network, origin }, day) {
    const usualStart = timetableSpan(day).from;
    let start = usualStart;
    for (const call of callsAt(network, origin).filter(each => network.callFlags[each] & DEPARTURE)) {
        const { minutes } = origin.walks.get(network.callPole[call]);
        const span = { from: day * DAY_MINUTES + EARLIEST_MORNING, to: usualStart + minutes };
        eachDeparture(network, call, span, (trip, setsOutOn, minute) => {
            const serviceDay = setsOutOn - network.services[network.tripService[trip]].dayShift;
            if (serviceDay === day || minute >= usualStart) {
                start = Math.min(start, minute - minutes);
            }
        });
    }
    return start;
}

/** Nobody who asks for the first or the last bus means one that is farther to walk to than the destination. */
const worthRiding = context => ({ ...context, ...endsWorthRiding(context) });

/** `{query, routes, firstDirect}` for the first routes that leave on a day, whenever they arrive. */
export function firstOfDay(context, day) {
    const [minute, nextDay] = [startOfDay(context, day), startOfDay(context, day + 1)];
    const untilMinute = nextDay + ROUTE.horizonMinutes;
    const query = createQuery(worthRiding(context), { direction: FORWARDS, minute, untilMinute });
    const { routes, firstDirect } = findCandidates(query);
    return { query, routes: routes.filter(route => route.departure < nextDay), firstDirect };
}

/**
 * The last bus between the ends' own poles that leaves before the next day starts, in a list of one or none. No search
 * would find a slow night coach that the morning's express overtakes.
 */
function lastDirectRoutes(query, nextDay) {
    const { origin, destination } = directOnly(query);
    const routes = [];
    for (const walk of origin.walks.values()) {
        query.runs.eachEntry(walk.pole, BOARD, (list, board) => {
            const index = list.next(BACKWARDS, list.firstFrom(FORWARDS, board, nextDay + walk.minutes));
            const alight = list.positionAfter(
                board,
                at => destination.walks.has(list.poleAt(at)) && list.hasFlag(at, ALIGHT)
            );
            if (alight >= 0 && list.departure(index, board) - walk.minutes >= query.untilMinute) {
                routes.push(
                    createRoute(
                        query,
                        [list.rideOn(index, board, alight)],
                        [walk, destination.walks.get(list.poleAt(alight))]
                    )
                );
            }
        });
    }
    return routes.sort((a, b) => b.departure - a.departure || a.arrival - b.arrival).slice(0, 1);
}

/** The latest route of a backward query that needs no night at a stop, in a list of one or none. */
function latestWithoutNight(query, routes = soonestRoutes(query)) {
    const usable = routes.filter(route => !route.hasOvernightWait);
    return usable.length > 0 || routes.length === 0
        ? usable.slice(0, 1)
        : latestWithoutNight(changeQuery(query, { minute: routes[0].arrival - 1 }));
}

/** The last route of a day to arrive before any of the next day's does, which may be a ride through the night. */
function lastBeforeMorning(evening, nextDay, maxBuses) {
    const morning = changeQuery(createQuery(evening, { direction: FORWARDS, minute: nextDay }), { maxBuses });
    const [first] = soonestRoutes(morning);
    const minute = first ? first.arrival - 1 : morning.untilMinute;
    const night = createQuery(evening, { direction: BACKWARDS, minute, untilMinute: evening.untilMinute });
    return latestWithoutNight(changeQuery(night, { maxBuses }));
}

/** A backward query from the end of a day to its start. */
function eveningOf(context, day) {
    const span = {
        direction: BACKWARDS,
        minute: startOfDay(context, day + 1) - 1,
        untilMinute: startOfDay(context, day)
    };
    return createQuery(worthRiding(context), span);
}

/** A day's `last` routes and its last `direct` one, given the `latest` that arrive within its evening. */
function findLast(evening, latest) {
    const nextDay = evening.minute + 1;
    const byDay = latestWithoutNight(evening, latest);
    const byNight = lastBeforeMorning(evening, nextDay, byDay.length > 0 ? NIGHT_ROUTE_BUSES : ROUTE.maxBuses);
    return { last: [...byDay, ...byNight], direct: lastDirectRoutes(evening, nextDay) };
}

const latestOf = routes => minBy(routes, route => -route.departure);

/** The last way of a day, or undefined. */
export function lastRouteOfDay(context, day) {
    const evening = eveningOf(context, day);
    const { last, direct } = findLast(evening, soonestRoutes(evening));
    const latest = latestOf([...direct, ...last]);
    const wholeMeters = metersOnFoot(context);
    // The list of last buses leaves out a route that saves no walking, and the two must agree.
    return latest && savesNoWalking(latest, wholeMeters)
        ? latestOf(lastOfDay(context, day).routes.filter(route => isWorthRiding(route, wholeMeters)))
        : latest;
}

/** `{query, routes, firstDirect}` for the last routes that leave on a day, whenever they arrive. */
export function lastOfDay(context, day) {
    const evening = eveningOf(context, day);
    const best = bestRoutes(evening);
    const { last, direct } = findLast(evening, best[0]);
    const query = changeQuery(evening, { minute: Math.max(evening.minute, latestOf(last)?.arrival ?? -Infinity) });
    const candidates = findCandidates(query, query.minute === evening.minute ? best : bestRoutes(query));
    const routes = [...candidates.routes, ...last, ...direct];
    return { query, routes: routes.filter(route => route.departure <= evening.minute), firstDirect: direct };
}
