import { NOT_LIVE } from '../../functions/common/Buses.js';
import { ensure } from '../../functions/common/Lists.js';
import { dateOfDay, DAY_MINUTES, dayOfDate, isoOfMinute } from '../../functions/common/Time.js';

// Reads the `{tables, signs}` in which the backend packs a week.

/** The days that a week holds, in order. */
export const daysOf = week => week.tables.flatMap(table => table.validOn.map(dayOfDate)).sort((a, b) => a - b);

function unpack(week, day) {
    const date = dateOfDay(day);
    const table = week.tables.find(({ validOn }) => validOn.includes(date));
    if (!table) {
        return null;
    }
    const assumedHoliday = table.assumedOn.includes(date);
    return {
        departures: table.minutes.map((minute, at) => ({
            // Weeks that release 0.2.0 saved name their line only once.
            lineId: week.line?.id,
            ...week.signs[table.signs[at]],
            ...NOT_LIVE,
            assumedHoliday,
            minute,
            rideMinutes: table.rideMinutes?.[at],
            scheduledTime: isoOfMinute(day * DAY_MINUTES + minute)
        })),
        published: table.published,
        special: table.specialOn.includes(date),
        assumedHoliday
    };
}

// Unpacked days are kept with their week, so that buses keep their identity and are not drawn again.
const unpacked = new WeakMap();

/**
 * `{departures, published, special, assumedHoliday}`, each departure with its `minute` since the day's midnight.
 * Null if the week says nothing of the day: another day's times are never lent to it.
 */
export function unpackDay(week, day) {
    const days = ensure(unpacked, week, () => new Map());
    return ensure(days, day, () => unpack(week, day));
}
