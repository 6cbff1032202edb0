import { expectedMs, isCalledOff, isStillToCome } from '../common/Buses.js';
import { timetableDayAt, timetableDayOfMinute, timetableSpan } from '../common/Days.js';
import { LIVE, NEARBY } from '../common/Limits.js';
import { sortBy, uniqueBy } from '../common/Lists.js';
import { MINUTE_MS, minuteAt, minuteNotBefore } from '../common/Time.js';
import { departureCallsAt, directionNameOf, directionOf } from '../stops/Directions.js';
import { linesOfCalls, presentLine, presentStop } from '../stops/PresentStops.js';
import { stopIndex } from '../stops/StopLookup.js';
import { departuresWithin, withoutCopies } from './Departures.js';
import { presentDeparture } from './PresentBoarding.js';
import { ServiceDays } from './ServiceDays.js';

/** How many buses after the soonest a nearby stop carries, so that its card stays right between refreshes. */
const LATER_BUSES = 5;

function presentInOrder(network, departures, view) {
    const buses = withoutCopies(network, departures).map(departure => presentDeparture(network, departure, view));
    return sortBy(buses, expectedMs);
}

/** Every bus that is under way toward the calls, and every one due within the hour. `leftEarly` are those that would be due. */
function approachingBuses(network, calls, view) {
    const dueMs = view.nowMs + LIVE.dueMinutes * MINUTE_MS;
    const reported = calls.flatMap(boardCall =>
        view.runsOf(network.callPattern[boardCall]).map(run => ({
            trip: run.trip,
            day: run.day,
            boardCall,
            minute: network.departureMinute(run, boardCall)
        }))
    );
    const scheduled = departuresWithin(network, calls, { from: minuteNotBefore(view.nowMs), to: minuteAt(dueMs) });
    const all = presentInOrder(network, [...reported, ...scheduled.filter(each => !view.find(each))], view);
    const isDue = bus => bus.status === 'running' || Math.min(expectedMs(bus), Date.parse(bus.scheduledTime)) <= dueMs;
    return {
        buses: all.filter(bus => isStillToCome(bus, view.nowMs) && isDue(bus)),
        leftEarly: all.filter(bus => bus.status === 'passed' && Date.parse(bus.scheduledTime) >= view.nowMs)
    };
}

/** The first `count` buses that run after the hour, today or on the next day that has any. */
function laterBuses(network, calls, view, count) {
    const from = minuteAt(view.nowMs) + LIVE.dueMinutes + 1;
    const days = new ServiceDays(network, calls);
    const buses = [];
    for (let day = timetableDayOfMinute(from); day !== null; day = days.nextAfter(day)) {
        const { from: dayStart, to } = timetableSpan(day);
        const departures = withoutCopies(
            network,
            departuresWithin(network, calls, { from: Math.max(from, dayStart), to })
        );
        for (let at = 0; at < departures.length && buses.length < count; at++) {
            const bus = presentDeparture(network, departures[at], view);
            if (bus.status === 'scheduled' || bus.status === 'waiting') {
                buses.push(bus);
            }
        }
        if (buses.length > 0) {
            break;
        }
    }
    return buses;
}

function linesOfBuses(network, buses) {
    return uniqueBy(buses, bus => bus.lineId).map(bus => presentLine(network, network.linesById.get(bus.lineId)));
}

export async function approachAt(network, stop, { liveFeeds }) {
    const calls = departureCallsAt(network, stop);
    const lines = linesOfCalls(network, calls);
    const view = await liveFeeds.viewOf(network, lines);
    const { buses, leftEarly } = approachingBuses(network, calls, view);
    if (buses.every(isCalledOff)) {
        buses.push(...laterBuses(network, calls, view, 1));
    }
    const directions = calls.map(call => ({
        id: directionOf(network, call),
        name: directionNameOf(network, call)
    }));
    return {
        stop: presentStop(network, stop),
        buses,
        leftEarly,
        directions: uniqueBy(directions, direction => direction.id),
        alerts: view.alertsAt(calls),
        published: lines.every(line => network.isPublished(line, timetableDayAt(view.nowMs))),
        lines: linesOfBuses(network, buses)
    };
}

/** The nearest Stops that buses leave from, each with its soonest bus. */
export async function nearbyStops(network, position, { liveFeeds }) {
    const nearest = [];
    for (const { index: stop, meters } of network
        .derive(stopIndex)
        .within(position, NEARBY.meters)
        .sort((a, b) => a.meters - b.meters)) {
        const calls = nearest.length < NEARBY.stops ? departureCallsAt(network, stop) : [];
        if (calls.length > 0) {
            nearest.push({ stop, meters, calls });
        }
    }
    const view = await liveFeeds.viewOf(
        network,
        linesOfCalls(
            network,
            nearest.flatMap(({ calls }) => calls)
        )
    );
    const stops = nearest.map(({ stop, meters, calls }) => {
        const soon = approachingBuses(network, calls, view).buses.filter(bus => !isCalledOff(bus));
        const more = soon.length <= LATER_BUSES ? laterBuses(network, calls, view, LATER_BUSES + 1) : [];
        const [next = null, ...later] = sortBy([...soon, ...more], expectedMs).slice(0, LATER_BUSES + 1);
        return { ...presentStop(network, stop), distanceMeters: Math.round(meters), next, later };
    });
    return {
        stops,
        lines: linesOfBuses(
            network,
            stops.flatMap(({ next, later }) => (next ? [next, ...later] : []))
        )
    };
}
