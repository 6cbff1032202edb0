import { expectedMs, isCalledOff, isStillToCome, NOT_LIVE } from '../../functions/common/Buses.js';
import { timetableDayAt } from '../../functions/common/Days.js';
import { ensure } from '../../functions/common/Lists.js';
import { dateOfDay, DAY_MINUTES, dayOfDate, isoOfMinute } from '../../functions/common/Time.js';
import { isChosen } from './LineChoice.js';
import { withLive } from '../live/LiveBuses.js';

export const weekCacheKey = (stopId, lineId) => `week.${stopId}.${lineId}`;

/** Whether a revision has ended every chosen direction of a line. */
export const isGone = ({ line }, directions) => !line.directions.some(({ id }) => isChosen(directions, line.id, id));

const tableOn = (week, day) => week.tables.find(table => table.validOn.includes(dateOfDay(day)));

// Unpacked days are kept with their week, so that rows keep their identity and are not drawn again.
const unpacked = new WeakMap();

function unpack(week, day) {
    const { minutes, signs } = tableOn(week, day);
    return ensure(
        ensure(unpacked, week, () => new Map()),
        day,
        () =>
            minutes.map((minute, at) => ({
                ...week.signs[signs[at]],
                ...NOT_LIVE,
                lineId: week.line.id,
                minute,
                scheduledTime: isoOfMinute(day * DAY_MINUTES + minute)
            }))
    );
}

/**
 * The chosen directions on a day: `{departures, published, special}`, each departure with its `minute` since that
 * day's midnight. Null if any week says nothing of the day: another day's times are never lent to it.
 */
export function dayOfWeeks(weeks, directions, day) {
    const tables = weeks.map(week => tableOn(week, day));
    if (!tables.every(Boolean)) {
        return null;
    }
    return {
        departures: weeks
            .flatMap(week => unpack(week, day).filter(each => isChosen(directions, each.lineId, each.direction)))
            .sort((a, b) => a.minute - b.minute),
        published: tables.every(table => table.published),
        special: tables.some(table => table.specialOn.includes(dateOfDay(day)))
    };
}

/** The first departure after today among the days that the weeks hold. */
function firstLaterDeparture(weeks, directions, today) {
    const firsts = weeks.flatMap(week => {
        const days = week.tables.flatMap(table => table.validOn.map(dayOfDate)).sort((a, b) => a - b);
        const hasBus = day =>
            day > today &&
            tableOn(week, day).signs.some(sign => isChosen(directions, week.line.id, week.signs[sign].direction));
        const day = days.find(hasBus);
        return day ? dayOfWeeks([week], directions, day).departures[0] : [];
    });
    return firsts.sort((a, b) => expectedMs(a) - expectedMs(b))[0] ?? null;
}

/**
 * What a rider can still catch. `state` is `running` while `buses` has any, then `ended`, or `noService` on a day
 * without buses, both with the `laterBus`. It is `unpublished` past the timetable's end, and `unknown` past the cache's.
 */
export function comingBuses(weeks, directions, liveBuses, nowMs) {
    const today = timetableDayAt(nowMs);
    const day = dayOfWeeks(weeks, directions, today);
    const buses = withLive(day?.departures ?? [], liveBuses)
        .filter(bus => isStillToCome(bus, nowMs) && !isCalledOff(bus))
        .sort((a, b) => expectedMs(a) - expectedMs(b));
    if (buses.length > 0 || !day) {
        return { state: day ? 'running' : 'unknown', buses, laterBus: null };
    }
    const state = !day.published ? 'unpublished' : day.departures.length > 0 ? 'ended' : 'noService';
    return { state, buses, laterBus: firstLaterDeparture(weeks, directions, today) };
}
