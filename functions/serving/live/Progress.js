import { metersApart, projectOnSegment } from '../../common/Geo.js';
import { LIVE } from '../../common/Limits.js';
import { minBy, range } from '../../common/Lists.js';
import { MINUTE_MS } from '../../common/Time.js';
import { placeOfCall } from './MatchRuns.js';
import { timeOfEntity } from './Messages.js';

export const NOT_SET_OUT = -1;

const AT_POLE_METERS = 40;
const OFF_ROUTE_METERS = 400;
const DWELL_MS = 45_000;

/** Where a bus passes one spot twice, a minute off its expected time weighs as much as this far off the road. */
const METERS_PER_MINUTE_OFF = 8;

const expectedAt = (times, hop, fraction) =>
    times[hop] + fraction * (times[Math.min(hop + 1, times.length - 1)] - times[hop]);

/** The call that a GPS fix has reached, from `first` on. Roads bend away from the line between far-apart stops. */
function reachedByFix(calls, times, fix, first) {
    const hops = range(Math.max(0, first), calls.length - 1)
        .map(hop => ({ hop, ...projectOnSegment(fix, calls[hop], calls[hop + 1]) }))
        .filter(({ hop, meters }) => meters <= Math.max(OFF_ROUTE_METERS, metersApart(calls[hop], calls[hop + 1]) / 2));
    const minutesOff = ({ hop, fraction }) => Math.abs(expectedAt(times, hop, fraction) - fix.ms) / MINUTE_MS;
    const nearest = minBy(hops, each => each.meters + minutesOff(each) * METERS_PER_MINUTE_OFF);
    return nearest && nearest.hop + Number(metersApart(fix, calls[nearest.hop + 1]) <= AT_POLE_METERS);
}

/**
 * The call that a vehicle says it has reached. The standard reads a missing status as "in transit to", but the
 * Japanese producers that send none name the stop already reached.
 */
function reachedByReport(calls, times, vehicle) {
    const visits = range(0, calls.length).filter(at => calls[at].stopId === vehicle.stopId);
    const named =
        vehicle.currentStopSequence === undefined
            ? minBy(visits, at => Math.abs(times[at] - timeOfEntity(vehicle)))
            : placeOfCall(calls, vehicle.currentStopSequence);
    const isOnItsWay = ['IN_TRANSIT_TO', 'INCOMING_AT'].includes(vehicle.currentStatus);
    return named >= 0 ? named - Number(isOnItsWay) : undefined;
}

/** The last call that a trip update marks as passed: certain, among rows that are otherwise uncertain. */
function markedAsPassed(rows, times, updatedMs) {
    const uncertainty = row => (row.departure ?? row.arrival)?.uncertainty;
    const marksForecasts = [...rows.values()].some(row => uncertainty(row) > 0);
    const passed = [...rows.keys()].filter(at => uncertainty(rows.get(at)) === 0 && times[at] <= updatedMs);
    return marksForecasts ? Math.max(NOT_SET_OUT, ...passed) : undefined;
}

/** Expected departures for every call, lending the first known delay to the calls that have no forecast. */
function fillTimes(calls, departures) {
    const known = departures.findIndex(ms => !Number.isNaN(ms));
    const delay = known < 0 ? 0 : departures[known] - calls[known].departure;
    return calls.map((call, at) => departures[at] || call.departure + delay);
}

export const fixOf = vehicle =>
    vehicle?.position?.latitude
        ? { lat: vehicle.position.latitude, lon: vehicle.position.longitude, ms: timeOfEntity(vehicle) }
        : null;

/**
 * The last call that a bus has `reached`, and whether it `isStanding` there. A vehicle's own report counts for most,
 * then its GPS fix, then the forecast times. `isLocated` is false when only those times were there to go by.
 */
export function locateBus(calls, { rows, departures, vehicle, updatedMs }) {
    const times = fillTimes(calls, departures);
    const fix = fixOf(vehicle);
    const marked = markedAsPassed(rows, times, updatedMs);
    const byTime = marked ?? times.findLastIndex(ms => ms <= updatedMs);
    // Some producers drop the rows of the stops behind the bus.
    const dropped = rows.size > 0 ? Math.min(byTime, Math.min(...rows.keys()) - 1) : NOT_SET_OUT;
    const seen =
        vehicle &&
        (reachedByReport(calls, times, vehicle) ?? (fix ? reachedByFix(calls, times, fix, dropped) : undefined));
    const isLocated = seen !== undefined;
    const isRecent = isLocated && updatedMs - timeOfEntity(vehicle) <= LIVE.freshMs;
    const reached = Math.max(seen ?? NOT_SET_OUT, isRecent ? (marked ?? NOT_SET_OUT) : byTime);

    const isAtPole = fix && reached >= 0 && metersApart(fix, calls[reached]) <= AT_POLE_METERS;
    const mayHaveLeft = marked >= reached || (rows.size > 0 && updatedMs > times[reached] + DWELL_MS);
    const isStanding =
        isRecent &&
        reached === seen &&
        (vehicle.currentStatus === 'STOPPED_AT' || (!vehicle.currentStatus && isAtPole && !mayHaveLeft));
    // Before its time, a bus about its first stop is on its way to the stand.
    const isWaiting = reached === 0 && (isStanding || (updatedMs < times[0] && !(marked >= 0)));
    return { reached: isWaiting ? NOT_SET_OUT : reached, isStanding: Boolean(isStanding) && !isWaiting, isLocated };
}

/** The delay of a bus that reports only where it is. It will not leave a stop early, so standing early is no gain. */
export function delayByPosition(calls, { reached, isStanding }, vehicle) {
    const times = calls.map(call => call.departure);
    const [ms, fix, next] = [timeOfEntity(vehicle), fixOf(vehicle), calls[reached + 1]];
    if (reached === NOT_SET_OUT || isStanding || !next) {
        return Math.max(0, ms - times[Math.max(0, reached)]);
    }
    const expected = fix
        ? expectedAt(times, reached, projectOnSegment(fix, calls[reached], next).fraction)
        : Math.min(Math.max(ms, times[reached]), vehicle.currentStatus ? next.arrival : times[reached]);
    return ms - expected;
}
