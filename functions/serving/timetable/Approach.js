import { expectedMs, isCalledOff, isStillToCome } from '../../common/Buses.js';
import { timetableDayAt, timetableDayOfMinute, timetableSpan } from '../../common/Days.js';
import { LIVE } from '../../common/Limits.js';
import { groupBy, sortBy } from '../../common/Lists.js';
import { isoOfMinute, minuteAt, minuteOfIso } from '../../common/Time.js';
import { departureCallsAt, directionNameOf, directionOf } from '../stops/Directions.js';
import { presentLinesOf } from '../stops/PresentLines.js';
import { presentStop } from '../stops/PresentStop.js';
import { approachingBuses, eachBusOnce, laterBuses, liveDepartures } from './ComingBuses.js';
import { hasMoreBusesThan } from './Departures.js';
import { presentDeparture } from './PresentBoarding.js';
import { ServiceDays } from './ServiceDays.js';

/** A stop with no more buses than this after the coming hour lists them all. That is about one an hour each way. */
const RURAL_BUSES = 40;

/** How many buses after the hour a board tells of changes to. A snow day can cancel a thousand at one stop. */
const MOST_CHANGED = 100;

/** The ways in which buses leave a Stop: a Map from direction id to the calls of every line that goes that way. */
export const waysOf = (network, calls) => groupBy(calls, call => directionOf(network, call));

export function linesOfBuses(network, calls, buses) {
    const ids = new Set(buses.map(bus => bus.lineId));
    return presentLinesOf(
        network,
        calls.filter(call => ids.has(network.lineOfCall(call).id))
    );
}

/** What a board and a nearby card both say of a Stop's `days`, given its `next` bus that runs, if any. */
export function presentToday(days, next, nowMs) {
    const today = timetableDayAt(nowMs);
    return {
        published: days.isPublished(today),
        assumedHoliday: days.isAssumedHoliday(today),
        suspended: !next && days.nextAfter(today) !== null
    };
}

/** The span from the end of the coming hour to the end of that timetable day. */
function afterTheHour({ nowMs }) {
    const from = minuteAt(nowMs) + LIVE.dueMinutes + 1;
    return { from, to: timetableSpan(timetableDayOfMinute(from)).to };
}

/** The buses after the coming hour that have a notice of their own. */
function laterWithNotices(network, calls, view) {
    const named = calls.filter(call => view.namesBusAt(call));
    return liveDepartures(network, named, afterTheHour(view), view)
        .map(departure => presentDeparture(network, departure, view))
        .filter(bus => bus.notice);
}

/** The buses after the coming hour where they are few, and the `lastMinute` that the board then covers. */
function restOfDay(network, calls, view) {
    const span = afterTheHour(view);
    if (hasMoreBusesThan(network, calls, span, RURAL_BUSES)) {
        return { buses: [], lastMinute: span.from - 1 };
    }
    const buses = liveDepartures(network, calls, span, view).map(departure =>
        presentDeparture(network, departure, view)
    );
    return { buses: buses.filter(bus => isStillToCome(bus, view.nowMs)), lastMinute: span.to };
}

/** The next bus of each way that has none among `listed`, however far off it is. */
function nextOfOtherWays(network, ways, listed, view) {
    const served = new Set(listed.filter(bus => !isCalledOff(bus)).map(bus => bus.direction));
    return [...ways].flatMap(([direction, calls]) =>
        served.has(direction) ? [] : laterBuses(network, calls, view, 1)
    );
}

/** A Stop's board: the coming hour, the rest of the day at a rural stop, and always the next bus of each way. */
export async function approachAt(network, stop, { liveFeeds }) {
    const calls = departureCallsAt(network, stop);
    const ways = waysOf(network, calls);
    const days = new ServiceDays(network, calls);
    const view = await liveFeeds.viewOf(network, days.lines);

    const { buses: approaching, leftEarly, changed } = approachingBuses(network, calls, view);
    const rest = restOfDay(network, calls, view);
    const listed = [...approaching, ...rest.buses];
    const buses = eachBusOnce(sortBy([...listed, ...nextOfOtherWays(network, ways, listed, view)], expectedMs));
    const first = buses.find(bus => !isCalledOff(bus));
    const silentLineIds = days.lines.filter(line => view.isSilent(line)).map(line => line.id);
    return {
        stop: presentStop(network, stop),
        buses,
        leftEarly,
        changed: eachBusOnce([...changed, ...laterWithNotices(network, calls, view)]).slice(0, MOST_CHANGED),
        silentLineIds,
        listedUntil: isoOfMinute(Math.max(rest.lastMinute, first ? minuteOfIso(first.scheduledTime) : 0)),
        directions: [...ways].map(([id, [call]]) => ({ id, name: directionNameOf(network, call) })),
        alerts: view.alertsAt(calls, buses),
        setDownOnly: calls.length === 0,
        ...presentToday(days, first, view.nowMs),
        // The app puts back late buses that it knows of on lines whose feed is silent, and needs those lines too.
        lines: linesOfBuses(network, calls, [...buses, ...silentLineIds.map(lineId => ({ lineId }))])
    };
}
