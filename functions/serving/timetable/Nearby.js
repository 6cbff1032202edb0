import { expectedMs, isCalledOff } from '../../common/Buses.js';
import { longitudeScale } from '../../common/Geo.js';
import { NEARBY, walkMinutes } from '../../common/Limits.js';
import { sortBy } from '../../common/Lists.js';
import { MINUTE_MS } from '../../common/Time.js';
import { callsAfter, departureCallsAt } from '../stops/Courses.js';
import { linesOfCalls } from '../stops/PresentLines.js';
import { presentStop } from '../stops/PresentStop.js';
import { stopIndex } from '../stops/StopLookup.js';
import { linesOfBuses, presentToday, waysOf } from './Approach.js';
import { approachingBuses, eachBusOnce, laterBuses } from './ComingBuses.js';
import { ServiceDays } from './ServiceDays.js';

/** Each way lists this many buses that the rider can reach on foot, so that a card stays right between refreshes. */
const REACHABLE_BUSES = 4;

const stillRunning = buses => buses.filter(bus => !isCalledOff(bus));

/** The buses of the coming hour, with later ones added if fewer than `count` of them run. */
function toppedUp(network, calls, view, soon, count) {
    if (stillRunning(soon).length >= count) {
        return soon;
    }
    return sortBy(eachBusOnce([...soon, ...laterBuses(network, calls, view, count)]), expectedMs);
}

/** The step from a call's pole to the next Stop, as `[east, north]` in degrees of latitude. */
function headingOf(network, call) {
    const stop = network.stopOfCall(call);
    const next = callsAfter(network, call).find(each => network.stopOfCall(each) !== stop);
    const [from, to] = [call, next ?? call].map(each => network.polePosition(network.callPole[each]));
    return [(to.lon - from.lon) * longitudeScale(from.lat), to.lat - from.lat];
}

/** The directions that head away from `direction`. At a corner or a terminal none may, and then all others count. */
function otherDirections(network, ways, direction) {
    const heading = id => headingOf(network, ways.get(id)[0]);
    const [east, north] = heading(direction);
    const others = [...ways.keys()].filter(id => id !== direction);
    const opposite = others.filter(id => {
        const [otherEast, otherNorth] = heading(id);
        return east * otherEast + north * otherNorth < 0;
    });
    return new Set(opposite.length > 0 ? opposite : others);
}

/** The coming buses on the soonest bus's way and on the other way, each up to the first few that can be reached. */
function bothWays(network, { calls, meters }, view, soon, soonest) {
    const ways = waysOf(network, calls);
    const others = otherDirections(network, ways, soonest.direction);
    const reachedMs = view.nowMs + walkMinutes(meters) * MINUTE_MS;
    const busesOf = isOnWay => {
        const own = soon.filter(bus => isOnWay(bus.direction));
        const ownCalls = [...ways].flatMap(([id, members]) => (isOnWay(id) ? members : []));
        const count = stillRunning(own).filter(bus => expectedMs(bus) < reachedMs).length + REACHABLE_BUSES;
        const buses = toppedUp(network, ownCalls, view, own, count);
        const firstLeftOut = stillRunning(buses)[count];
        return firstLeftOut ? buses.slice(0, buses.indexOf(firstLeftOut)) : buses;
    };
    return [busesOf(id => !others.has(id)), busesOf(id => others.has(id))].filter(buses => buses.length > 0);
}

function presentNearbyStop(network, found, view, laterCount) {
    const { stop, meters, calls } = found;
    const soon = eachBusOnce(sortBy(approachingBuses(network, calls, view).buses, expectedMs));
    const [next = null, ...later] = stillRunning(toppedUp(network, calls, view, soon, laterCount + 1));
    const ways = next ? bothWays(network, found, view, soon, next) : [];
    return Object.assign(presentStop(network, stop), {
        distanceMeters: Math.round(meters),
        next,
        later: later.slice(0, laterCount),
        ways,
        alerts: view.alertsAt(calls, ways.flat()),
        ...presentToday(new ServiceDays(network, calls), next, view.nowMs)
    });
}

/** The nearest Stops that buses leave from, each with its coming buses. */
export async function nearbyStops(network, { later: laterCount, ...position }, { liveFeeds }) {
    const nearest = [];
    const around = network.derive(stopIndex).within(position, NEARBY.meters);
    for (const { index: stop, meters } of sortBy(around, each => each.meters)) {
        const calls = nearest.length < NEARBY.stops ? departureCallsAt(network, stop) : [];
        if (calls.length > 0) {
            nearest.push({ stop, meters, calls });
        }
    }
    const calls = nearest.flatMap(found => found.calls);
    const view = await liveFeeds.viewOf(network, linesOfCalls(network, calls));
    const stops = nearest.map(found => presentNearbyStop(network, found, view, laterCount));
    const buses = stops.flatMap(({ later, ways }) => [...later, ...ways.flat()]);
    return { stops, lines: linesOfBuses(network, calls, buses) };
}
