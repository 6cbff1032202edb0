import { timetableSpan } from '../../../common/Days.js';
import { ROUTE } from '../../../common/Limits.js';
import { DAY_MINUTES } from '../../../common/Time.js';
import { DEPARTURE } from '../../../network/CallFlags.js';
import { eachDeparture } from '../../timetable/Departures.js';
import { callsAt, endsWorthRiding } from '../model/Ends.js';
import { createQuery } from '../search/Queries.js';
import { BACKWARDS, FORWARDS } from '../model/Directions.js';
import { soonestRoutes } from '../search/SearchRoutes.js';
import { directOnly, findCandidates } from './Candidates.js';

/** No bus before this minute of the day is a morning's first, however its feed lists it. */
const EARLIEST_MORNING = 2 * 60;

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

function keep({ routes, firstDirect }, isWanted) {
    return { routes: routes.filter(isWanted), firstDirect: firstDirect.filter(isWanted) };
}

/** `{query, routes, firstDirect}` for the first routes that leave on a day, whenever they arrive. */
export function firstOfDay(context, day) {
    const [minute, nextDay] = [startOfDay(context, day), startOfDay(context, day + 1)];
    const untilMinute = nextDay + ROUTE.horizonMinutes;
    const query = createQuery(worthRiding(context), { direction: FORWARDS, minute, untilMinute });
    return { query, ...keep(findCandidates(query), route => route.departure < nextDay) };
}

/** A day's last routes are the last to arrive before any of the next day's does. `narrow` alters both searches. */
function queryForLast(context, day, narrow = query => query) {
    const ends = worthRiding(context);
    const nextDay = narrow(createQuery(ends, { direction: FORWARDS, minute: startOfDay(context, day + 1) }));
    const [first] = soonestRoutes(nextDay);
    const minute = first ? first.arrival - 1 : nextDay.untilMinute;
    return narrow(createQuery(ends, { direction: BACKWARDS, minute, untilMinute: startOfDay(context, day) }));
}

/** The latest route of a backward query that needs no night at a stop. */
function latestWithoutNight(query) {
    const [route] = soonestRoutes(query);
    return route?.hasOvernightWait ? latestWithoutNight({ ...query, minute: route.arrival - 1 }) : route;
}

/** The last way of a day, or undefined. */
export const lastRouteOfDay = (context, day) => latestWithoutNight(queryForLast(context, day));

/** `{query, routes, firstDirect}` for the last routes that leave on a day, whenever they arrive. */
export function lastOfDay(context, day) {
    const untilMorning = queryForLast(context, day);
    const last = latestWithoutNight(untilMorning);
    const query = {
        ...untilMorning,
        minute: Math.min(untilMorning.minute, Math.max(last?.arrival ?? Infinity, timetableSpan(day).to))
    };
    const firstDirect = soonestRoutes(queryForLast(context, day, directOnly));
    return { query, routes: [...findCandidates(query).routes, ...firstDirect], firstDirect };
}
