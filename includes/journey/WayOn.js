import { minBy, sortBy } from '../../functions/common/Lists.js';
import { isoOfMinute, minuteNotBefore, minuteOfIso } from '../../functions/common/Time.js';
import { busLegsOf } from '../route/Routes.js';
import { itineraryOfRoute, minutesOnFoot, placeOfCall } from './Itinerary.js';
import { journeyOf } from './Journey.js';
import { legsOf } from './Legs.js';

// When a journey breaks, routes are searched from a few *exits*: `{call, time, callIndex}`, a stop where the rider is
// or can get off, and when. `callIndex` counts along the leg and on past its end, and is null for a rider on foot.

/** Each exit costs a route search. */
const MOST_OTHER_EXITS = 4;

/** What each of these must save to be worth it. A change with no minute in hand would break again at the next light. */
const WORTH_MINUTES = { transfer: 5, otherExit: 2, tightChange: 15 };

/** The planned stop and the best-connected ones still ahead, or the pole that the rider is at or walking to. */
export function exitsOf(itinerary, guidance, nowMs) {
    const { legIndex, isRiding, nextCall, minutes, walkMinutes, delayMinutes, trouble } = guidance;
    const { calls, rides } = legsOf(itinerary)[legIndex];
    const notBeforeNow = minute => isoOfMinute(Math.max(minute, minuteNotBefore(nowMs)));
    if (!isRiding) {
        const time = isoOfMinute(minuteNotBefore(nowMs) + (guidance.stage === 'wait' ? 0 : walkMinutes));
        return [{ call: calls[0], time, callIndex: null }];
    }
    const ahead = [...calls, ...rides.at(-1).beyond]
        .map((call, callIndex) => {
            const minute = minutes[callIndex] ?? minuteOfIso(call.arriveAt) + delayMinutes;
            return { call, time: notBeforeNow(minute), callIndex };
        })
        .filter(({ call, callIndex }) => callIndex >= nextCall && call.connections > 0);
    const isPlanned = exit => exit.callIndex === calls.length - 1;
    const isSkipped = trouble.kind === 'skipsAlighting' && trouble.legIndex === legIndex;
    const others = sortBy(ahead, exit => -exit.call.connections).filter(exit => !isPlanned(exit));
    // Where the bus will not stop, the stops on either side are the ones to walk from.
    const nearest = sortBy(others, exit => Math.abs(exit.callIndex - calls.length + 1));
    return isSkipped
        ? nearest.slice(0, MOST_OTHER_EXITS)
        : [...ahead.filter(isPlanned), ...others.slice(0, MOST_OTHER_EXITS)];
}

/** An exit at the destination needs no search. */
export const noFurtherRoute = ({ time }) => ({ legs: [], departAt: time, arriveAt: time, walkMinutes: 0 });

function isTight(exit, route) {
    const [bus] = busLegsOf(route);
    return (
        exit.callIndex !== null &&
        bus &&
        minuteOfIso(bus.departAt) <= minuteOfIso(exit.time) + minutesOnFoot(route.legs[0])
    );
}

/** The best `{exit, route, lines}` of some searches, each `{exit, routes, lines}`. It never uses the bus that was lost. */
export function bestWayOn(itinerary, { legIndex, trouble }, searches) {
    const legs = legsOf(itinerary);
    const [lost] = legs[trouble.legIndex].rides;
    const isLost = ({ lineId, scheduledTime, from }) =>
        lineId === lost.line.id && scheduledTime === lost.calls[0].departAt && from.label === lost.calls[0].name;
    const ways = searches
        .flatMap(({ exit, routes, lines }) => routes.map(route => ({ exit, route, lines })))
        .filter(({ route }) => trouble.kind === 'skipsAlighting' || !busLegsOf(route).some(isLost));
    return minBy(
        ways,
        ({ exit, route }) =>
            minuteOfIso(route.arriveAt) +
            route.walkMinutes +
            busLegsOf(route).length * WORTH_MINUTES.transfer +
            (isTight(exit, route) ? WORTH_MINUTES.tightChange : 0) +
            (exit.callIndex === legs[legIndex].calls.length - 1 ? 0 : WORTH_MINUTES.otherExit)
    );
}

/** A leg's rides up to a call. Where that is not the planned end, the fare is unknown until the backend says. */
function ridesUpTo({ rides, rideStarts, calls }, callIndex) {
    if (callIndex === calls.length - 1) {
        return rides;
    }
    const at = rideStarts.findLastIndex(start => start < callIndex);
    const all = [...rides[at].calls, ...rides[at].beyond];
    const count = callIndex - rideStarts[at] + 1;
    const ending = { calls: all.slice(0, count), beyond: [], fareYen: null, lowestFareYen: null, next: null };
    return [...rides.slice(0, at), { ...rides[at], ...ending }];
}

/** The journey that takes a way on. A rider who is aboard keeps their bus and their progress on it. */
export function withWayOn(journey, legIndex, { exit, route, lines }) {
    const { itinerary, wantsAlarm, keepsAwake, lastFix } = journey;
    const leg = legsOf(itinerary)[legIndex];
    const kept = exit.callIndex === null ? [] : ridesUpTo(leg, exit.callIndex);
    const onward = itineraryOfRoute(route, lines) ?? { rides: [], lastWalkMinutes: route.walkMinutes };
    const rides = [...kept, ...onward.rides];
    if (rides.length === 0) {
        return null;
    }
    const changed = journeyOf({ ...onward, from: placeOfCall(leg.calls[0]), to: itinerary.to, rides });
    if (kept.length > 0) {
        const isSameStop = kept === leg.rides;
        changed.progress[0] = { ...journey.progress[legIndex], ...(!isSameStop && { hasRung: false, alarmMs: null }) };
        changed.reports = isSameStop ? journey.reports.slice(leg.firstRide, leg.firstRide + kept.length) : [];
    }
    return { ...changed, wantsAlarm, keepsAwake, lastFix };
}
