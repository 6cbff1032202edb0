import { timetableDayAt } from '../../common/Days.js';
import { PLAN_LIMITS } from '../../common/Limits.js';
import { StopQuery } from '../../common/schemas/Stops.js';
import { LineStopsQuery, TimetableQuery, WeekQuery } from '../../common/schemas/Timetables.js';
import { findTrip } from '../../network/TripIds.js';
import { presentStopDetail } from '../stops/StopDetail.js';
import { lineStops } from '../timetable/LineStops.js';
import { Timetable } from '../timetable/Timetable.js';
import { askedDay, lineWithId, stopWithId } from './Lookups.js';
import { checked, found } from './Refusals.js';

function timetableOf(network, stopId, lineIds) {
    const timetable = new Timetable(
        network,
        stopWithId(network, stopId),
        lineIds.map(id => lineWithId(network, id))
    );
    found(timetable.calls[0], 'line at this stop');
    return timetable;
}

export const timetableCalls = {
    'GET /stops/:stopId': ({ network, query }) =>
        presentStopDetail(network, stopWithId(network, checked(StopQuery, query).stopId)),

    async 'GET /timetable'({ network, query, rider, live }) {
        const { stopId, lineIds, ...when } = checked(TimetableQuery, query);
        if (lineIds.length > PLAN_LIMITS.free.lines) {
            await rider.mustBePremium('several lines at once');
        }
        const timetable = timetableOf(network, stopId, lineIds);
        const [today, day] = [timetableDayAt(live.nowMs), askedDay(when, live.nowMs)];
        if (when.date && day > today + PLAN_LIMITS.free.daysAhead && day !== timetable.days.nextAfter(today)) {
            await rider.mustBePremium(`a date over ${PLAN_LIMITS.free.daysAhead} days ahead`);
        }
        return timetable.presentDay(day, live);
    },

    'GET /timetable/week'({ network, query, live }) {
        const { stopId, lineId } = checked(WeekQuery, query);
        return timetableOf(network, stopId, [lineId]).presentWeek(live.nowMs);
    },

    async 'GET /lines/:lineId/stops'({ network, query, rider, live }) {
        await rider.mustBePremium("a line's stops");
        const { lineId, tripId, stopId, direction } = checked(LineStopsQuery, query);
        const line = lineWithId(network, lineId);
        return lineStops(
            network,
            {
                line,
                // A revision may have replaced the trip since its route was found, and the line's stops are still of use.
                trip: findTrip(network, tripId),
                stop: stopId && stopWithId(network, stopId),
                direction
            },
            live
        );
    }
};
