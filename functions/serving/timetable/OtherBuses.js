import { isCalledOff, isStillToCome } from '../../common/Buses.js';
import { timetableSpan } from '../../common/Days.js';
import { LIVE } from '../../common/Limits.js';
import { groupBy, sortBy, unique } from '../../common/Lists.js';
import { minuteAt } from '../../common/Time.js';
import { busiestCall, busiestFirst } from '../stops/Busiest.js';
import { alightingCallsAfter, departureCallsAt, stopsAhead } from '../stops/Courses.js';
import { linesOfCalls, presentLinesOf } from '../stops/PresentLines.js';
import { stopIdOf } from '../stops/StopLookup.js';
import { liveDepartures } from './ComingBuses.js';
import { presentDeparture } from './PresentBoarding.js';

const BUSES_NAMED = 3;

/** A bus that goes the long way round is of no use: it may make twice as many stops, and this many more. */
const SPARE_STOPS = 5;

/** The Stops ahead of a call as far as the one on its sign, or else all of them. */
function wayToDestination(network, call) {
    const stops = stopsAhead(network, call);
    const headsign = network.text(network.callHeadsign[call]).replace(/\s*方面$/, '');
    const signed = stops.findIndex(stop => network.stopName(stop) === headsign);
    return signed < 0 ? stops : stops.slice(0, signed + 1);
}

/**
 * Where riders of these calls may be going, as `{stop, stopsAway, isPartWay}`, best first: the buses' destinations,
 * then the far half of the commonest way there.
 */
function goalsOf(network, calls) {
    const ways = busiestFirst(network, calls, call => wayToDestination(network, call).at(-1)).map(([, members]) =>
        wayToDestination(network, busiestCall(network, members))
    );
    const partWay = ways[0].map((stop, at) => ({ stop, stopsAway: at + 1, isPartWay: true }));
    return [
        ...ways.map(way => ({ stop: way.at(-1), stopsAway: way.length, isPartWay: false })),
        ...partWay.slice(Math.floor(partWay.length / 2), -1).reverse()
    ];
}

function bestGoalOf(network, call, goals) {
    const reached = unique(alightingCallsAfter(network, call).map(later => network.stopOfCall(later)));
    return goals.find(({ stop, stopsAway }) => reached.slice(0, 2 * stopsAway + SPARE_STOPS).includes(stop));
}

/**
 * The first buses of a timetable day that are still to leave a Stop for where the `calls` go, but are not theirs.
 * All go `to` one Stop, which `isPartWay` if none goes the whole way.
 */
export async function otherBuses(network, { stop, calls, day }, { liveFeeds, nowMs }) {
    const goals = goalsOf(network, calls);
    const others = departureCallsAt(network, stop).filter(call => !calls.includes(call));
    const callsByGoal = groupBy(others, call => bestGoalOf(network, call, goals));
    callsByGoal.delete(undefined);

    const view = await liveFeeds.viewOf(network, linesOfCalls(network, [...callsByGoal.values()].flat()));
    const { from, to } = timetableSpan(day);
    // Starting a while ago finds the buses that are late.
    const span = { from: Math.max(from, minuteAt(nowMs) - LIVE.dueMinutes), to };
    for (const [goal, members] of sortBy([...callsByGoal], ([each]) => goals.indexOf(each))) {
        const buses = [];
        for (const departure of liveDepartures(network, members, span, view)) {
            const bus = buses.length < BUSES_NAMED && presentDeparture(network, departure, view);
            if (bus && isStillToCome(bus, nowMs) && !isCalledOff(bus)) {
                buses.push(bus);
            }
        }
        if (buses.length > 0) {
            const destination = { id: stopIdOf(network, goal.stop), name: network.stopName(goal.stop) };
            return { to: destination, isPartWay: goal.isPartWay, buses, lines: presentLinesOf(network, members) };
        }
    }
    return { to: null, isPartWay: false, buses: [], lines: [] };
}
