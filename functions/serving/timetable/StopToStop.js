import { expectedMs, isCalledOff, isStillToCome } from '../../common/Buses.js';
import { timetableSpan } from '../../common/Days.js';
import { sortBy, unique } from '../../common/Lists.js';
import { dayOfDate, isoOfMinute, MINUTE_MS, msOfMinute } from '../../common/Time.js';
import { linesOfBuses } from './Approach.js';
import { liveDepartures } from './ComingBuses.js';
import { presentBoarding, scheduledArrivalMinute } from './PresentBoarding.js';

/** A time this close to the server's clock means "now" on the rider's phone. */
const NOW_WITHIN_MS = 2 * MINUTE_MS;

/** The `count` rides that arrive last by a time, in order of departure. */
function arrivingBy(rides, { timeMs, count }, { view, present }) {
    const arrivalOf = ride => scheduledArrivalMinute(view.network, ride, view);
    const inTime = rides.filter(ride => msOfMinute(arrivalOf(ride)) <= timeMs);
    const latest = new Set(sortBy(inTime, arrivalOf).slice(-count));
    return {
        rides: inTime.filter(ride => latest.has(ride)).map(present),
        hasMore: rides.length > 0 && !latest.has(rides.at(-1))
    };
}

/** The first `count` rides that can be taken from a time on, and up to as many that are called off among them. */
function leavingFrom(rides, { timeMs, count }, { view, present }) {
    // Someone leaving now can still catch a bus that is late, but not one that has gone early.
    const isLeavingNow = Math.abs(timeMs - view.nowMs) <= NOW_WITHIN_MS;
    const isAhead = ride => {
        const bus = isLeavingNow && view.find(ride) && present(ride);
        return bus
            ? isStillToCome(bus, timeMs) && (timeMs <= view.nowMs || !bus.approach || expectedMs(bus) >= timeMs)
            : msOfMinute(ride.minute) >= timeMs;
    };
    const listed = [];
    let running = 0;
    for (const ride of rides) {
        if (isAhead(ride)) {
            if (running === count) {
                return { rides: listed, hasMore: true };
            }
            const bus = present(ride);
            running += isCalledOff(bus) ? 0 : 1;
            if (!isCalledOff(bus) || listed.length - running < count) {
                listed.push(bus);
            }
        }
    }
    return { rides: listed, hasMore: false };
}

const wholeDay = (rides, _search, { present }) => ({ rides: rides.map(present), hasMore: false });

const CHOOSERS = { departure: leavingFrom, arrival: arrivingBy, wholeDay };

/**
 * The direct buses of a StopPair on a timetable day. The `search` is `{day, mode}`, where `mode` is `wholeDay`, or
 * `departure` or `arrival` with a `timeMs` and a `count` of rides.
 */
export async function stopToStop(pair, search, { liveFeeds }) {
    const { network, calls, days } = pair;
    const [view, describe] = await Promise.all([liveFeeds.viewOf(network, days.lines), pair.loadDescriber()]);
    const ridesOn = day =>
        liveDepartures(network, calls, timetableSpan(day), view)
            .map(pair.toRide)
            .filter(ride => view.serves(ride));
    const present = ride =>
        Object.assign(presentBoarding(network, ride, view), describe(ride), {
            departAt: isoOfMinute(ride.minute),
            arriveAt: isoOfMinute(scheduledArrivalMinute(network, ride, view))
        });
    function firstRideOn(date) {
        const first = ridesOn(dayOfDate(date)).find(ride => !isCalledOff(present(ride)));
        return first ? present(first) : null;
    }

    const serviceDay = days.present(search.day);
    const all = ridesOn(search.day);
    const { rides, hasMore } = CHOOSERS[search.mode](all, search, { view, present });
    const nextDayRide = !hasMore && serviceDay.nextServiceDate ? firstRideOn(serviceDay.nextServiceDate) : null;
    const shown = nextDayRide ? [...rides, nextDayRide] : rides;
    return {
        ...serviceDay,
        ...pair.present(),
        rides,
        hasMore,
        nextDayRide,
        rideCount: all.length,
        lineCount: unique(all.map(ride => network.lineOfCall(ride.boardCall).id)).length,
        alerts: view.alertsAt(calls, shown),
        lines: linesOfBuses(network, calls, shown)
    };
}
