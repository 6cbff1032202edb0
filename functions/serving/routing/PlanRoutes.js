import { unique } from '../../common/Lists.js';
import { DEFAULT_PREFERENCES } from '../../common/RouteChoices.js';
import { dateOfDay, isoOfMinute } from '../../common/Time.js';
import { isDayAssumed } from '../../network/AssumedHolidays.js';
import { linesOfCalls, presentLinesOf } from '../stops/PresentLines.js';
import { callsAt, createEnd, createEndAfterBus } from './model/Ends.js';
import { Fares } from './model/Fares.js';
import { lastRouteOfDay } from './list/DayEdges.js';
import { listRoutes } from './list/ListRoutes.js';
import { neighbouringMinutes } from './list/Neighbours.js';
import { isPublished, whyNoRoute } from './list/NoRoute.js';
import { noticeFor } from './list/Notices.js';
import { paceFor } from './model/Pace.js';
import { presentOverdueBus } from './present/OverdueBus.js';
import { presentRoute, presentSpan } from './present/PresentRoute.js';
import { goalsFor } from './search/Goals.js';
import { emptyMemory } from './search/Queries.js';
import { ALL_PRUNINGS } from './search/SearchRoutes.js';

const ridesOf = routes => routes.flatMap(route => route.rides);
const boardCallsOf = routes => ridesOf(routes).map(ride => ride.boardCall);

/** What all the searches of a request share (see Queries.js), with the fares and live data of the buses at its ends. */
async function createContext(network, request, liveFeeds) {
    const { from, to, afterBus, preferences = DEFAULT_PREFERENCES, prunings = ALL_PRUNINGS } = request;
    const pace = paceFor(preferences);
    const [origin, destination] = await Promise.all([
        (afterBus ? createEndAfterBus : createEnd)(network, from, pace),
        createEnd(network, to, pace)
    ]);
    const calls = callsAt(network, origin).concat(callsAt(network, destination));
    const patterns = unique(calls.map(call => network.callPattern[call]));
    const lines = unique(patterns.map(pattern => network.lines[network.patternLine[pattern]]));
    const fares = new Fares(network);
    const [view] = await Promise.all([
        liveFeeds.viewOf(network, lines),
        fares.load(unique(patterns.map(pattern => network.editionOfPattern(pattern))))
    ]);
    return {
        network,
        view,
        lines,
        fares,
        pace,
        goals: goalsFor(preferences),
        prunings,
        memory: emptyMemory(),
        origin,
        destination
    };
}

/**
 * Lists the routes. If they reach operators whose fares or live data were not at hand, and these could change the
 * list, it loads them and lists again. Returns `{list, context}`, where the context has all that was loaded.
 */
async function listWithAllData(context, question, liveFeeds) {
    const { network, fares } = context;
    const list = listRoutes(context, question);
    const lacking = linesOfCalls(network, boardCallsOf(list.routes)).filter(
        line => !context.lines.includes(line) && context.view.lacks(line)
    );
    const lacksFares = fares.missing.size > 0;
    if (lacking.length === 0 && !lacksFares) {
        return { list, context };
    }
    const lines = [...context.lines, ...lacking];
    const [view] = await Promise.all([
        lacking.length > 0 ? liveFeeds.viewOf(network, lines, context.view) : context.view,
        fares.load([...fares.missing])
    ]);
    const hasNews = ride => lacking.includes(network.lineOfCall(ride.boardCall)) && view.find(ride);
    const loaded = { ...context, view, lines, memory: emptyMemory() };
    return lacksFares || ridesOf(list.routes).some(hasNews)
        ? listWithAllData(loaded, question, liveFeeds)
        : { list, context: loaded };
}

/**
 * Answers a route search. The request is a RouteRequest whose `from` and `to` are `{place, stop}`, with the number
 * of the Stop if the Place is one. `drawsWalks` adds each walk's path along streets.
 */
export async function planRoutes(network, request, { liveFeeds, nowMs }) {
    const question = { mode: request.mode, timeMs: Date.parse(request.time), nowMs };
    const { list, context } = await listWithAllData(
        await createContext(network, request, liveFeeds),
        question,
        liveFeeds
    );
    const reason = list.routes.length > 0 ? null : whyNoRoute(context, list.day);
    const couldHaveBuses = reason ? reason === 'no_service' : isPublished(context, list.day);
    const { notice = null, soonestRoute, lastRoute } = couldHaveBuses ? noticeFor(context, question, list) : {};
    const neighbours = neighbouringMinutes(context, list);

    const ends = { from: request.from.place, to: request.to.place, drawsWalks: request.drawsWalks };
    const routes = await Promise.all(list.routes.map(route => presentRoute(context, route, ends)));
    const busLegs = routes.flatMap(route => route.legs.filter(leg => leg.type === 'bus'));
    const leavesMs = question.mode === 'departure' ? Math.max(question.timeMs, nowMs) : notice && nowMs;
    return {
        routes,
        lines: presentLinesOf(network, boardCallsOf(list.routes)),
        alerts: context.view.alertsOf(busLegs),
        date: dateOfDay(list.day),
        published: context.lines.every(line => network.isPublished(line, list.day)),
        assumedHoliday:
            busLegs.some(leg => leg.assumedHoliday) ||
            (notice !== null && isDayAssumed(network, callsAt(network, context.origin), list.day)),
        earlierTime: neighbours ? isoOfMinute(neighbours.earlier) : null,
        laterTime: neighbours ? isoOfMinute(neighbours.later) : null,
        reason,
        notice,
        overdueBus: leavesMs && presentOverdueBus(context, list.routes.concat(lastRoute ?? []), leavesMs),
        soonestRoute: presentSpan(soonestRoute),
        lastRoute: presentSpan(lastRoute ?? (request.namesLast && couldHaveBuses && lastRouteOfDay(context, list.day)))
    };
}
