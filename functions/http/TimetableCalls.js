import { nextDayOfType, timetableDayAt } from '../common/Days.js';
import { PLAN_LIMITS } from '../common/Limits.js';
import { LineStopsQuery, StopToStopQuery, TimetableQuery, WeekQuery } from '../common/schemas/Requests.js';
import { dayOfDate } from '../common/Time.js';
import { findTrip } from '../network/TripIds.js';
import { lineStops } from '../timetable/LineStops.js';
import { stopToStop } from '../timetable/StopToStop.js';
import { Timetable } from '../timetable/Timetable.js';
import { lineWithId, stopWithId } from './Lookups.js';
import { checked, found, Refusal } from './Refusals.js';

function askedDay({ date, dayType }, nowMs) {
    const today = timetableDayAt(nowMs);
    return date ? dayOfDate(date) : dayType ? nextDayOfType(dayType, today) : today;
}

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

    async 'GET /stoptostop'({ network, query, rider, live }) {
        const { fromStopId, toStopId, time, mode, ...when } = checked(StopToStopQuery, query);
        const isWholeDay = Boolean(when.date ?? when.dayType);
        if (isWholeDay) {
            await rider.mustBePremium('a whole day between two stops');
        }
        const [from, to] = [fromStopId, toStopId].map(id => stopWithId(network, id));
        if (from === to) {
            throw new Refusal('bad_request', 'The two stops are the same');
        }
        const timeMs = time ? Date.parse(time) : live.nowMs;
        const scope = isWholeDay
            ? { day: askedDay(when, live.nowMs) }
            : { day: timetableDayAt(timeMs), around: { timeMs, mode } };
        return stopToStop(network, { from, to, ...scope }, live);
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
