import { isStillToCome } from '../../functions/common/Buses.js';
import { timetableDayOfMinute } from '../../functions/common/Days.js';
import { DAY_MINUTES, minuteOfIso } from '../../functions/common/Time.js';
import { comingRides, reasonForNoRide } from './ComingRides.js';
import { isNow } from './RideSearch.js';

/** A whole day opens on the bus that has just left and the next one. */
function foldDeparted(rides, nowMs) {
    const next = rides.findIndex(ride => isStillToCome(ride, nowMs));
    const start = Math.max(0, (next < 0 ? rides.length : next) - 1);
    return { earlier: rides.slice(0, start), rides: rides.slice(start) };
}

/** The rides that suit a search's time, best first. The server sends only those, but a saved week has the whole day. */
function aroundTime(rides, search) {
    const minute = search.day * DAY_MINUTES + search.minute;
    return search.mode === 'arrival'
        ? rides.filter(ride => minuteOfIso(ride.arriveAt) <= minute).reverse()
        : rides.filter(ride => [ride.departAt, ride.realtimeTime].some(time => time && minuteOfIso(time) >= minute));
}

function reasonOnDay(answer, mode) {
    const reason = reasonForNoRide(answer);
    return { noService: 'noServiceThatDay', ended: mode === 'arrival' ? 'noEarlier' : 'noLater' }[reason] ?? reason;
}

/**
 * What a stop-to-stop timetable shows for a search, from an answer and `all` its rides as they stand now: the `rides`,
 * led by the one that matters; the `earlier` ones that are folded away; the `nextDayRide` where the day's end is
 * reached; and the `reason`, if there is no ride to take.
 */
export function rideListOf(answer, all, search, nowMs) {
    const isOfDay = ride => timetableDayOfMinute(minuteOfIso(ride.departAt)) <= search.day;
    const nextDayOf = rides => rides.find(ride => !isOfDay(ride));
    if (!answer || isNow(search)) {
        const { state, rides } = comingRides(answer, all, nowMs);
        return {
            earlier: [],
            rides: rides.filter(isOfDay),
            nextDayRide: nextDayOf(rides),
            reason: state === 'running' ? null : state
        };
    }
    const ofDay = all.filter(isOfDay);
    const list =
        search.mode === 'allDay' ? foldDeparted(ofDay, nowMs) : { earlier: [], rides: aroundTime(ofDay, search) };
    return {
        ...list,
        nextDayRide: search.mode === 'arrival' && answer.rideCount > 0 ? undefined : nextDayOf(all),
        reason: list.rides.length > 0 ? null : reasonOnDay(answer, search.mode)
    };
}
