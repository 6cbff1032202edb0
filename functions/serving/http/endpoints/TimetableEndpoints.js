import { timetableDayAt } from '../../../common/Days.js';
import { directionsWithIds } from '../../../common/DirectionIds.js';
import { PLAN_LIMITS } from '../../../common/Limits.js';
import { sortBy } from '../../../common/Lists.js';
import { StopQuery } from '../../../common/schemas/Stops.js';
import { LineStopsQuery, OtherBusesQuery, TimetableQuery, WeekQuery } from '../../../common/schemas/Timetables.js';
import { minuteOfIso } from '../../../common/Time.js';
import { findTrip } from '../../../network/TripIds.js';
import { presentStopDetail } from '../../stops/StopDetail.js';
import { findListing, hasId, linesWithId } from '../../stops/StopLines.js';
import { lineStops } from '../../timetable/LineStops.js';
import { otherBuses } from '../../timetable/OtherBuses.js';
import { ServiceDays } from '../../timetable/ServiceDays.js';
import { presentDay, presentWeek } from '../../timetable/Timetable.js';
import { askedDay, stopWithId } from '../Lookups.js';
import { checked, found } from '../Refusals.js';

const listingWithId = (network, stop, lineId) => found(findListing(network, stop, lineId), 'line at this stop');

const callsOf = groups => groups.flatMap(({ calls }) => calls);

/** The day that is asked for. Past the coming week a free rider may see only the next day on which the calls have a bus. */
async function allowedDay({ network, rider, live }, when, calls) {
    const [today, day] = [timetableDayAt(live.nowMs), askedDay(when, live.nowMs)];
    const isFarAhead = when.date && day > today + PLAN_LIMITS.free.daysAhead;
    if (isFarAhead && day !== new ServiceDays(network, calls).nextAfter(today)) {
        await rider.mustBePremium(`a date over ${PLAN_LIMITS.free.daysAhead} days ahead`);
    }
    return day;
}

export const timetableEndpoints = {
    'GET /stops/:stopId': ({ network, query }) =>
        presentStopDetail(network, stopWithId(network, checked(StopQuery, query).stopId)),

    async 'GET /timetable'(request) {
        const { network, query, rider, live } = request;
        const { stopId, lineIds, ...when } = checked(TimetableQuery, query);
        if (lineIds.length > PLAN_LIMITS.free.lines) {
            await rider.mustBePremium('several lines at once');
        }
        const stop = stopWithId(network, stopId);
        const listings = lineIds.map(lineId => listingWithId(network, stop, lineId));
        return presentDay(network, { stop, listings, day: await allowedDay(request, when, callsOf(listings)) }, live);
    },

    async 'GET /timetable/week'(request) {
        const { network, query, live } = request;
        const { stopId, lineId, ...when } = checked(WeekQuery, query);
        const stop = stopWithId(network, stopId);
        const listing = listingWithId(network, stop, lineId);
        const day = await allowedDay(request, when, listing.calls);
        return presentWeek(network, { stop, listing, lineId, day }, live.nowMs);
    },

    async 'GET /timetable/others'(request) {
        const { network, query, live } = request;
        const { stopId, directions, ...when } = checked(OtherBusesQuery, query);
        const stop = stopWithId(network, stopId);
        const calls = directions.flatMap(([lineId, id]) =>
            callsOf(directionsWithIds(findListing(network, stop, lineId)?.directions ?? [], [id]))
        );
        found(calls[0], 'direction at this stop');
        return otherBuses(network, { stop, calls, day: await allowedDay(request, when, calls) }, live);
    },

    async 'GET /lines/:lineId/stops'({ network, query, rider, live }) {
        await rider.mustBePremium("a line's stops");
        const { lineId, tripId, stopId, direction, time } = checked(LineStopsQuery, query);
        const stop = stopId && stopWithId(network, stopId);
        const listing = stopId && findListing(network, stop, lineId);
        const lines = listing?.members ?? linesWithId(network, lineId);
        found(lines[0], 'line');
        const directions = listing?.directions ?? [];
        const calls = callsOf(direction ? directionsWithIds(directions, [direction]) : directions);
        const wanted = {
            // Of two buses in one minute, that of the very line asked for is meant.
            calls: sortBy(calls, call => !hasId(network.lineOfCall(call), lineId)),
            // A revision may have replaced the trip since its route was found, and the line's stops are still of use.
            trip: findTrip(network, tripId),
            minute: time && minuteOfIso(time)
        };
        return lineStops(network, { lines, stop, ...wanted }, live);
    }
};
