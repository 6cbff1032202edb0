import { uniqueBy } from '../../../common/Lists.js';
import { calendarDayAt, DAY_MINUTES, msOfMinute } from '../../../common/Time.js';
import { readDay, readSeconds } from '../../../gtfs/Values.js';
import { digest } from '../../../storage/Digest.js';
import { TRIP, TYPES } from '../feed/Schema.js';
import { tripsWithId } from '../feed/MatchRuns.js';
import { newTrip, plannedMs } from './NewTrips.js';
import { labelledCalls, rowsByCall } from './RunCalls.js';

// An extra bus has no trip in the network, so it borrows a pattern that goes its way, and with it a line, poles,
// signs and fares. Its report has these fields besides the usual ones:
//     run.extra    its id
//     calls        the pattern's calls with its own timetable (see RunCalls.js)
//     rows         its rows by call
//     unserved     for each call, which of BOARD and ALIGHT it never offers there; undefined if it makes them all
//     headsign     where it is bound, if the pattern's signs would be wrong

const nameOf = update =>
    update.fields.tripProperties?.tripId || update.tripId || update.trip.routeId + update.trip.startTime;

const startOf = update => (update.fields.tripProperties?.startTime ? update.fields.tripProperties : update.trip);

/** A timetabled trip run again at another time. */
function repeatedTrip(network, source, trip, update) {
    const { startDate, startTime } = startOf(update);
    const day = startDate ? readDay(startDate) : calendarDayAt(update.checkedMs);
    const calls = labelledCalls(network, { trip, day }, source, trip);
    const rows = rowsByCall(calls, update.fields.stopTimeUpdate);
    const [at, row] = [...rows].find(([, each]) => plannedMs(each)) ?? [];
    const shiftMs = startTime
        ? msOfMinute(day * DAY_MINUTES + Math.floor(readSeconds(startTime) / 60)) - calls[0].departure
        : ((row && plannedMs(row) - calls[at].departure) ?? 0);
    const shifted = call => ({ ...call, arrival: call.arrival + shiftMs, departure: call.departure + shiftMs });
    return Number.isFinite(shiftMs) ? [{ trip, calls: calls.map(shifted), rows }] : [];
}

function reportsOn(network, source, update, vehicle) {
    const [trip] = update.relationship === TRIP.NEW ? [] : tripsWithId(source, update.tripId);
    const stretches =
        trip === undefined ? newTrip(network, source, update) : repeatedTrip(network, source, trip, update);
    return stretches.map(({ trip: borrowed, ...stretch }, at) => {
        const extra = digest(
            source.edition.feed.id,
            nameOf(update),
            startOf(update).startDate,
            startOf(update).startTime,
            at
        );
        const run = { trip: borrowed, day: calendarDayAt(stretch.calls[0].departure), extra };
        return { ...stretch, run, source, update, vehicle };
    });
}

/**
 * The reports on a feed's ADDED, NEW and DUPLICATED trips, from their `entities`. `entitiesNamed(tripId)` finds those
 * that do not say that their trip is an extra one.
 */
export function extraBusReports(network, sources, entities, entitiesNamed) {
    // A producer that is moving on from ADDED sends each bus both ways, and the newer form counts.
    const isOldForm = update => update.relationship === TRIP.ADDED;
    const updates = entities
        .filter(entity => entity.type === TYPES.TripUpdate)
        .filter(update => !(update.isDropped && entitiesNamed(nameOf(update)).some(entity => entity.isCancellation)))
        .sort((a, b) => a.isDropped - b.isDropped || isOldForm(a) - isOldForm(b));
    const reports = uniqueBy(updates, update => nameOf(update) + startOf(update).startTime).flatMap(update => {
        const [name, today] = [nameOf(update), calendarDayAt(update.checkedMs)];
        const source = sources.findLast(({ edition }) => edition.firstDay <= today) ?? sources[0];
        const unmarked = tripsWithId(source, name).length > 0 ? [] : entitiesNamed(name);
        const vehicle = [...entities, ...unmarked].find(
            entity => entity.type === TYPES.VehiclePosition && entity.tripId === name
        );
        return reportsOn(network, source, update, vehicle);
    });
    return uniqueBy(reports, ({ run, calls }) => `${network.tripPattern[run.trip]} ${calls.at(-1).arrival}`);
}
