import { expectedMs, isCalledOff, isStillToCome } from '../../functions/common/Buses.js';
import { timetableDayAt } from '../../functions/common/Days.js';
import { minBy } from '../../functions/common/Lists.js';
import { withLive } from '../live/LiveBuses.js';
import { daysOf, unpackDay } from './DayTables.js';
import { chosenDirections } from './LineChoice.js';

export const weekCacheKey = (stopId, lineId) => `week.${stopId}.${lineId}`;

/** Whether a revision has ended every chosen direction of a line. */
export const isGone = ({ line }, choice) => chosenDirections([line], choice).length === 0;

/** Whether a live feed speaks of any of these lines. One that has only alerts can still call a bus off. */
export const haveLiveFeed = (weeks = []) => weeks.some(week => week.line.hasRealtime || week.hasAlerts);

/** The line on a bus's front, which for a through bus or a partner's is not the one that was chosen. */
export const lineOfBus = (weeks, { lineId }) =>
    weeks.flatMap(week => [...week.lines, week.line]).find(line => line.id === lineId);

/** The departures of one week's line that go the chosen ways on a day. */
export function chosenDepartures(week, choice, day) {
    const ids = chosenDirections([week.line], choice).map(({ id }) => id);
    return unpackDay(week, day).departures.filter(bus => ids.includes(bus.listedUnder ?? bus.direction));
}

/** A through bus, or one that two operators both publish, can be in several lines' lists. */
function oncePerBus(lists) {
    const keyOf = bus => `${bus.minute} ${bus.source ?? bus.lineId}`;
    const listed = new Set();
    return lists.flatMap(buses => {
        const unlisted = buses.filter(bus => !listed.has(keyOf(bus)));
        unlisted.forEach(bus => listed.add(keyOf(bus)));
        return unlisted;
    });
}

/** The chosen lines' days as one, in the shape of unpackDay(). Null if any week says nothing of the day. */
export function dayOfWeeks(weeks, choice, day) {
    const days = weeks.map(week => unpackDay(week, day));
    if (!days.every(Boolean)) {
        return null;
    }
    const departures = oncePerBus(weeks.map(week => chosenDepartures(week, choice, day)));
    return {
        departures: departures.sort((a, b) => a.minute - b.minute),
        published: days.every(each => each.published),
        special: days.some(each => each.special),
        assumedHoliday: days.some(each => each.assumedHoliday)
    };
}

/** The first departure after `day` among the days that the weeks hold, or null. */
export function firstBusAfter(weeks, choice, day) {
    const firsts = weeks.flatMap(week => {
        const next = daysOf(week).find(later => later > day && chosenDepartures(week, choice, later).length > 0);
        return next ? chosenDepartures(week, choice, next)[0] : [];
    });
    return minBy(firsts, expectedMs) ?? null;
}

/**
 * What a rider can still catch. `state` is `running` while `buses` has any, then `ended`, or `noService` on a day
 * without buses, both with the `laterBus`. It is `unpublished` past the timetable's end, and `unknown` past the cache's.
 */
export function comingBuses(weeks, choice, liveBuses, nowMs) {
    const today = timetableDayAt(nowMs);
    const day = dayOfWeeks(weeks, choice, today);
    const buses = withLive(day?.departures ?? [], liveBuses)
        .filter(bus => isStillToCome(bus, nowMs) && !isCalledOff(bus))
        .sort((a, b) => expectedMs(a) - expectedMs(b));
    const known = { buses, published: day?.published, assumedHoliday: Boolean(day?.assumedHoliday) };
    if (buses.length > 0 || !day) {
        return { ...known, state: day ? 'running' : 'unknown', laterBus: null };
    }
    const state = !day.published ? 'unpublished' : day.departures.length > 0 ? 'ended' : 'noService';
    return { ...known, state, laterBus: firstBusAfter(weeks, choice, today) };
}
