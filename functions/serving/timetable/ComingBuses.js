import { expectedMs, isCalledOff, isLive, isStillToCome } from '../../common/Buses.js';
import { timetableDayOfMinute, timetableSpan } from '../../common/Days.js';
import { LIVE } from '../../common/Limits.js';
import { groupBy, sortBy } from '../../common/Lists.js';
import { MINUTE_MS, minuteAt, minuteNotBefore, msOfMinute } from '../../common/Time.js';
import { oncePerBus } from '../../network/Copies.js';
import { runKey } from '../../network/Network.js';
import { departuresWithin } from './Departures.js';
import { presentDeparture } from './PresentBoarding.js';
import { ServiceDays } from './ServiceDays.js';

/** At a stop that is closed until further notice, the search for a later bus ends after this many days of service. */
const MOST_CLOSED_DAYS = 3;

/** `{trip, day, extra, boardCall, minute}` for each run at the calls that live data knows of and that `isWanted(run, at)`. */
export function reportedDepartures(network, calls, view, isWanted) {
    const departures = [];
    for (const boardCall of calls) {
        for (const run of view.runsOf(network.callPattern[boardCall])) {
            const at = boardCall - run.firstCall;
            if (isWanted(run, at)) {
                const minute = minuteAt(run.scheduledDepartures[at]);
                departures.push({ trip: run.trip, day: run.day, extra: run.extra, boardCall, minute });
            }
        }
    }
    return departures.filter(departure => view.serves(departure));
}

/** `departuresWithin` as live data has it: with extra buses, and without those that are not to be shown. */
export function liveDepartures(network, calls, span, view) {
    const reported = reportedDepartures(network, calls, view, run => run.extra || run.isRemoved);
    const timetabled = departuresWithin(network, calls, span);
    if (reported.length === 0) {
        return timetabled;
    }
    const extra = reported.filter(each => each.extra && each.minute >= span.from && each.minute <= span.to);
    const removed = new Set(reported.filter(each => !each.extra).map(({ trip, day }) => runKey(trip, day)));
    const shown = timetabled.filter(({ trip, day }) => !removed.has(runKey(trip, day)));
    return sortBy([...shown, ...extra], departure => departure.minute);
}

/** The timetabled departures from now to the minute `to`, and any others that live data knows of and that may not have gone. */
function departuresAhead(network, calls, view, to) {
    const from = minuteNotBefore(view.nowMs);
    const mayBeAhead = (run, at) =>
        run.scheduledDepartures[at] >= view.nowMs ||
        run.lastDepartures[at] >= view.nowMs ||
        (run.isLive && !run.hasPassed(at));
    const reported = reportedDepartures(network, calls, view, mayBeAhead);
    const outside = reported.filter(({ extra, minute }) => !extra && (minute < from || minute > to));
    return [
        ...oncePerBus(network, [...outside, ...departuresWithin(network, calls, { from, to })]),
        ...reported.filter(departure => departure.extra)
    ];
}

/** The list of a board that a bus which live data knows of belongs in, if any. `minute` is its timetabled one. */
function listOfReported(bus, minute, { nowMs, dueMs }) {
    const scheduledMs = msOfMinute(minute);
    if (!isStillToCome(bus, nowMs)) {
        return scheduledMs >= nowMs ? 'leftEarly' : null;
    }
    if (!bus.isRemoved && (scheduledMs <= dueMs || bus.status === 'running' || expectedMs(bus) <= dueMs)) {
        return 'buses';
    }
    const isChanged = bus.isExtra || isCalledOff(bus) || (isLive(bus) && minuteAt(expectedMs(bus)) !== minute);
    return isChanged ? 'changed' : null;
}

/**
 * A stop's board. `buses` is every bus that is under way toward the calls, and every one due within the hour, in the
 * timetable's order. `leftEarly` are those that would be due. schemas/Buses.js describes `changed`.
 */
export function approachingBuses(network, calls, view) {
    const times = { nowMs: view.nowMs, dueMs: view.nowMs + LIVE.dueMinutes * MINUTE_MS };
    const departures = departuresAhead(network, calls, view, minuteAt(times.dueMs));
    const board = { buses: [], leftEarly: [], changed: [] };
    for (const departure of sortBy(departures, ({ minute }) => minute)) {
        const bus = presentDeparture(network, departure, view);
        board[view.find(departure) ? listOfReported(bus, departure.minute, times) : 'buses']?.push(bus);
    }
    return board;
}

/** The first `count` buses that run after the hour, today or on the next day that has any. */
export function laterBuses(network, calls, view, count) {
    const from = minuteAt(view.nowMs) + LIVE.dueMinutes + 1;
    const nextDayAfter = day => new ServiceDays(network, calls).nextAfter(day);
    const buses = [];
    let day = timetableDayOfMinute(from);
    for (let tried = 0; day !== null && tried <= MOST_CLOSED_DAYS; tried++, day = nextDayAfter(day)) {
        const { from: dayStart, to } = timetableSpan(day);
        const departures = liveDepartures(network, calls, { from: Math.max(from, dayStart), to }, view);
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

/** A bus that is already under way can be among both the approaching and the later ones. */
export function eachBusOnce(buses) {
    const byTime = groupBy(buses, bus => bus.scheduledTime);
    return buses.filter(bus => byTime.get(bus.scheduledTime).find(other => other.tripId === bus.tripId) === bus);
}
