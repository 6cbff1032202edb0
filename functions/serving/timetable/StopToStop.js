import { expectedMs, isStillToCome } from '../../common/Buses.js';
import { timetableDayAt, timetableSpan } from '../../common/Days.js';
import { NEAREST_RIDES } from '../../common/Limits.js';
import { groupBy } from '../../common/Lists.js';
import { isoOfMinute, MINUTE_MS, msOfMinute } from '../../common/Time.js';
import { ALIGHT } from '../../network/CallFlags.js';
import { loadFares } from '../fares/RideFares.js';
import { departureCallsAt } from '../stops/Directions.js';
import { presentLinesOf } from '../stops/PresentLines.js';
import { departuresWithin, withoutCopies } from './Departures.js';
import { presentBoarding } from './PresentBoarding.js';
import { ServiceDays } from './ServiceDays.js';

/** A Map from boarding call to alighting call. On a loop each ride is the shortest: from the last boarding before it. */
function directCalls(network, from, to) {
    const inOrder = calls => calls.sort((a, b) => a - b);
    const boardings = groupBy(inOrder(departureCallsAt(network, from)), call => network.callPattern[call]);
    const rides = new Map();
    for (const alightCall of inOrder(network.callsAtStop(to))) {
        const boardCall = boardings.get(network.callPattern[alightCall])?.findLast(call => call < alightCall);
        if (boardCall !== undefined && network.callFlags[alightCall] & ALIGHT && !rides.has(boardCall)) {
            rides.set(boardCall, alightCall);
        }
    }
    return rides;
}

function nearestRides(network, rides, { timeMs, mode }, view) {
    if (mode === 'arrival') {
        const arrivalOf = ride => network.arrivalMinute(ride, ride.alightCall);
        const inTime = rides.filter(ride => msOfMinute(arrivalOf(ride)) <= timeMs);
        const latest = inTime.toSorted((a, b) => arrivalOf(a) - arrivalOf(b)).slice(-NEAREST_RIDES);
        return inTime.filter(ride => latest.includes(ride));
    }
    // Someone leaving now can still catch a bus that is late, but not one that has gone early.
    const isLeavingNow = Math.abs(timeMs - view.nowMs) <= 2 * MINUTE_MS;
    const isCatchable = ride => {
        const bus = isLeavingNow && view.find(ride) && presentBoarding(network, ride, view);
        return bus
            ? isStillToCome(bus, timeMs) && (timeMs <= view.nowMs || !bus.approach || expectedMs(bus) >= timeMs)
            : msOfMinute(ride.minute) >= timeMs;
    };
    return rides.filter(isCatchable).slice(0, NEAREST_RIDES);
}

/** The direct buses between two Stops on a timetable day: all of them, or those nearest to `around`. */
export async function stopToStop(network, { from, to, day, around }, { liveFeeds, nowMs }) {
    const alightCallOf = directCalls(network, from, to);
    const days = new ServiceDays(network, [...alightCallOf.keys()]);
    const departures = withoutCopies(network, departuresWithin(network, days.calls, timetableSpan(day)));
    const all = departures.map(departure =>
        Object.assign(departure, { alightCall: alightCallOf.get(departure.boardCall) })
    );
    const [view, fareOf] = await Promise.all([
        liveFeeds.viewOf(network, day === timetableDayAt(nowMs) ? days.lines : []),
        loadFares(network, all)
    ]);
    const rides = around ? nearestRides(network, all, around, view) : all;
    return {
        ...days.present(day),
        connected: alightCallOf.size > 0,
        rides: rides.map(ride =>
            Object.assign(presentBoarding(network, ride, view), fareOf(ride), {
                departAt: isoOfMinute(ride.minute),
                arriveAt: isoOfMinute(network.arrivalMinute(ride, ride.alightCall)),
                arrivalPole: network.poleLabelOfCall(ride.alightCall),
                stopCount: ride.alightCall - ride.boardCall
            })
        ),
        lines: presentLinesOf(
            network,
            rides.map(ride => ride.boardCall)
        )
    };
}
