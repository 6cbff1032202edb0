import { MINUTE_MS, minuteAt } from '../../functions/common/Time.js';
import { legsOf } from './Legs.js';
import { arrivalMinuteAt, expectedTimes } from './Times.js';

/** Why the rider cannot board a leg's bus: it is `cancelled`, `skipsBoarding`, or they `missed` it. */
function whyLost({ itinerary, reports, progress }, legIndex) {
    const { isAboard, isLeftBehind, hasArrived } = progress[legIndex];
    const calledOff = reports[legsOf(itinerary)[legIndex].firstRide]?.calledOff;
    const reason = { run: 'cancelled', boarding: 'skipsBoarding' }[calledOff] ?? (isLeftBehind ? 'missed' : null);
    return isAboard || hasArrived ? null : reason;
}

export const isBusLost = (journey, legIndex) => whyLost(journey, legIndex) !== null;

/** The change onto a leg: when its bus leaves, and the whole minutes in hand after the walk to it. */
export function transferTo({ itinerary, progress, reports }, legIndex, nowMs) {
    const legs = legsOf(itinerary);
    const timesOf = at => expectedTimes(legs[at], progress[at], reports, nowMs);
    const walkedMs = timesOf(legIndex - 1).arrivals.at(-1) + legs[legIndex].rides[0].walkMinutes * MINUTE_MS;
    const readyMinute = Math.min(arrivalMinuteAt(walkedMs), minuteAt(progress[legIndex].reachedPoleMs ?? Infinity));
    const { basis, departures } = timesOf(legIndex);
    // Waiting at the pole shows that a bus is late only if the rider was there before its time.
    const isWaitingInVain =
        basis === 'timetable' && progress[legIndex].reachedPoleMs > legs[legIndex].calls[0].departMs;
    const departMs = isWaitingInVain ? legs[legIndex].calls[0].departMs : departures[0];
    return { legIndex, departMinute: minuteAt(departMs), spareMinutes: minuteAt(departMs) - readyMinute };
}

function troubleOfLeg(journey, legIndex, nowMs) {
    const { firstRide, rides, calls } = legsOf(journey.itinerary)[legIndex];
    const { isAboard, hasArrived } = journey.progress[legIndex];
    const ofRides = list => list.slice(firstRide, firstRide + rides.length);
    const reports = ofRides(journey.reports);
    const found = {
        cancelled: reports.some(report => report?.calledOff === 'run'),
        skipsAlighting: reports.at(-1)?.calledOff === 'alighting',
        // A night's refresh can drop yesterday's timetable while its coach is still on the road.
        revised: nowMs < calls[0].departMs && ofRides(journey.unlisted).includes(true),
        transfer: legIndex > 0 && !isAboard && transferTo(journey, legIndex, nowMs).spareMinutes < 0
    };
    return hasArrived ? null : (whyLost(journey, legIndex) ?? Object.keys(found).find(kind => found[kind]));
}

/** The first thing that breaks the journey, as `{kind, legIndex}`, or null. */
export function troubleOf(journey, nowMs) {
    const troubles = journey.progress.map((_, legIndex) => ({
        kind: troubleOfLeg(journey, legIndex, nowMs),
        legIndex
    }));
    return troubles.find(({ kind }) => kind) ?? null;
}
