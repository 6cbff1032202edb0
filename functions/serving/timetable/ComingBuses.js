import { expectedMs, isStillToCome } from '../../common/Buses.js';
import { timetableDayOfMinute, timetableSpan } from '../../common/Days.js';
import { LIVE } from '../../common/Limits.js';
import { sortBy } from '../../common/Lists.js';
import { MINUTE_MS, minuteAt, minuteNotBefore } from '../../common/Time.js';
import { departuresWithin, withoutCopies } from './Departures.js';
import { presentDeparture } from './PresentBoarding.js';
import { ServiceDays } from './ServiceDays.js';

function presentInOrder(network, departures, view) {
    const buses = withoutCopies(network, departures).map(departure => presentDeparture(network, departure, view));
    return sortBy(buses, expectedMs);
}

/** Every bus that is under way toward the calls, and every one due within the hour. `leftEarly` are those that would be due. */
export function approachingBuses(network, calls, view) {
    const dueMs = view.nowMs + LIVE.dueMinutes * MINUTE_MS;
    const reported = calls.flatMap(boardCall =>
        view.runsOf(network.callPattern[boardCall]).map(run => ({
            trip: run.trip,
            day: run.day,
            boardCall,
            minute: network.departureMinute(run, boardCall)
        }))
    );
    const scheduled = departuresWithin(network, calls, { from: minuteNotBefore(view.nowMs), to: minuteAt(dueMs) });
    const all = presentInOrder(network, [...reported, ...scheduled.filter(each => !view.find(each))], view);
    const isDue = bus => bus.status === 'running' || Math.min(expectedMs(bus), Date.parse(bus.scheduledTime)) <= dueMs;
    return {
        buses: all.filter(bus => isStillToCome(bus, view.nowMs) && isDue(bus)),
        leftEarly: all.filter(bus => bus.status === 'passed' && Date.parse(bus.scheduledTime) >= view.nowMs)
    };
}

/** The first `count` buses that run after the hour, today or on the next day that has any. */
export function laterBuses(network, calls, view, count) {
    const from = minuteAt(view.nowMs) + LIVE.dueMinutes + 1;
    const days = new ServiceDays(network, calls);
    const buses = [];
    for (let day = timetableDayOfMinute(from); day !== null; day = days.nextAfter(day)) {
        const { from: dayStart, to } = timetableSpan(day);
        const departures = withoutCopies(
            network,
            departuresWithin(network, calls, { from: Math.max(from, dayStart), to })
        );
        for (let at = 0; at < departures.length && buses.length < count; at++) {
            const bus = presentDeparture(network, departures[at], view);
            if (bus.status === 'scheduled' || bus.status === 'waiting') {
                buses.push(bus);
            }
        }
        if (buses.length > 0) {
            break;
        }
    }
    return buses;
}
