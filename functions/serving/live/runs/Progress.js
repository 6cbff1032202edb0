import { metersApart, projectOnSegment } from '../../../common/Geo.js';
import { LIVE } from '../../../common/Limits.js';
import { minBy, range } from '../../../common/Lists.js';
import { enumOf, VEHICLE_STATUS } from '../feed/Schema.js';
import { AT_POLE_METERS, locateFix } from './GpsFix.js';
import { indexOfCall } from './RunCalls.js';

export const NOT_SET_OUT = -1;

/** How long a bus usually stands at a stop. */
const DWELL_MS = 45_000;

/**
 * The call that a vehicle says it has reached. The standard reads a missing status as "in transit to", but the
 * Japanese producers that send none name the stop already reached.
 */
function reachedByReport(calls, expected, { currentStopSequence, currentStatus, stopId, ms }) {
    const visits = () => range(0, calls.length).filter(at => calls[at].stopId === stopId);
    const named =
        currentStopSequence === null
            ? minBy(visits(), at => Math.abs(expected.departures[at] - ms))
            : indexOfCall(calls, currentStopSequence);
    const isOnItsWay = currentStatus !== null && currentStatus !== VEHICLE_STATUS.STOPPED_AT;
    return named >= 0 ? named - Number(isOnItsWay) : undefined;
}

/**
 * What a trip update's rows show of the calls behind the bus, as indexes.
 *
 *     dropped   the last one before its first row, since some producers drop the rows of the stops passed
 *     marked    the last one whose row is certain, among rows that are otherwise uncertain; else undefined
 */
export function callsBehind(rows, { departures }, updatedMs) {
    let [first, certain, marksForecasts] = [Infinity, NOT_SET_OUT, false];
    for (const [at, row] of rows) {
        const uncertainty = (row.departure ?? row.arrival)?.uncertainty;
        first = Math.min(first, at);
        certain = uncertainty === 0 && departures[at] <= updatedMs ? Math.max(certain, at) : certain;
        marksForecasts ||= uncertainty > 0;
    }
    const dropped = rows.size > 0 ? departures.findLastIndex((ms, at) => at < first && ms <= updatedMs) : NOT_SET_OUT;
    return { dropped, marked: marksForecasts ? Math.max(certain, dropped) : undefined };
}

/**
 * Where a vehicle was seen, or undefined if that cannot be told. A *sighting* is:
 *
 *     ms           when
 *     reached      the index of the last call that it had reached
 *     fraction     of the way from there to the next, NaN if unknown
 *     isNamed      the vehicle named the stop itself; otherwise its GPS fix was placed
 *     isStopped    it said that it was standing there
 *     isMoving     it said that it was not
 *     isAtPole     its fix was at that call's pole
 *     fix          `{lat, lon, bearing, ms}`, or null
 */
export function sight(calls, vehicle, { expected, first, roads }) {
    const { position, currentStopSequence, stopId } = vehicle.fields;
    const currentStatus = enumOf(vehicle.fields, 'currentStatus');
    const ms = vehicle.updatedMs;
    const fix = position?.latitude
        ? { lat: position.latitude, lon: position.longitude, bearing: position.bearing, ms }
        : null;
    const named = reachedByReport(calls, expected, { currentStopSequence, currentStatus, stopId, ms });
    const isNamed = named !== undefined;
    const isOnHop = fix && calls[named] && calls[named + 1];
    const seen = isNamed
        ? { reached: named, fraction: isOnHop ? projectOnSegment(fix, calls[named], calls[named + 1]).fraction : NaN }
        : fix && locateFix(calls, { expected, fix, first, roads });
    if (!seen) {
        return undefined;
    }
    const { reached, fraction } = seen;
    const isStopped = isNamed && currentStatus === VEHICLE_STATUS.STOPPED_AT;
    const isMoving = isNamed && currentStatus !== null && !isStopped;
    const isAtPole = fix !== null && reached >= 0 && metersApart(fix, calls[reached]) <= AT_POLE_METERS;
    return { ms, reached, fraction, isNamed, isStopped, isMoving, isAtPole, fix };
}

/**
 * The last call that a bus has `reached`, and whether it `isStanding` there. A vehicle's own word counts for most,
 * then its GPS fix, then the `expected` times.
 */
export function progressOf(expected, { sighting, marked, updatedMs, hasForecast }) {
    const { arrivals, departures } = expected;
    const isRecent = updatedMs - sighting?.ms <= LIVE.freshMs;
    // A road may run past a stop and turn back, so GPS alone never takes a bus past one that it is yet to leave.
    const due = hasForecast && !sighting?.isNamed ? departures.findIndex(ms => ms > updatedMs + DWELL_MS) : -1;
    const isHeld = due >= 0 && sighting?.reached >= due;
    const isAtDue = isHeld && ((sighting.reached === due && sighting.isAtPole) || arrivals[due] <= updatedMs);
    const seen = isHeld ? due - Number(!isAtDue) : (sighting?.reached ?? NOT_SET_OUT);

    const byTime = marked ?? (isRecent ? NOT_SET_OUT : departures.findLastIndex(ms => ms <= updatedMs));
    const reached = Math.max(seen, byTime);
    const mayHaveLeft = marked >= reached || (hasForecast && updatedMs > departures[reached] + DWELL_MS);
    const seemsToStand = isRecent && (sighting.isStopped || (sighting.isAtPole && !sighting.isMoving && !mayHaveLeft));
    const isStanding = reached === seen && (isHeld ? isAtDue : seemsToStand);
    // Before its time, a bus about its first stop is on its way to the stand.
    const isWaiting = reached === 0 && (isStanding || (updatedMs < departures[0] && !(marked >= 0)));
    return { reached: isWaiting ? NOT_SET_OUT : reached, isStanding: isStanding && !isWaiting };
}
