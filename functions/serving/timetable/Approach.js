import { expectedMs, isCalledOff } from '../../common/Buses.js';
import { timetableDayAt } from '../../common/Days.js';
import { NEARBY } from '../../common/Limits.js';
import { sortBy, uniqueBy } from '../../common/Lists.js';
import { departureCallsAt, directionNameOf, directionOf } from '../stops/Directions.js';
import { linesOfCalls, presentLine } from '../stops/PresentLines.js';
import { presentStop } from '../stops/PresentStop.js';
import { stopIndex } from '../stops/StopLookup.js';
import { approachingBuses, laterBuses } from './ComingBuses.js';

/** How many buses after the soonest a nearby stop carries, so that its card stays right between refreshes. */
const LATER_BUSES = 5;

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
