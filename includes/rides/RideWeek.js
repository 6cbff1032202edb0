import { unique } from '../../functions/common/Lists.js';
import { dateOfDay, DAY_MINUTES, isoOfMinute } from '../../functions/common/Time.js';
import { daysOf, unpackDay } from '../timetable/DayTables.js';

const rideOn = (day, bus) => ({
    ...bus,
    departAt: bus.scheduledTime,
    arriveAt: isoOfMinute(day * DAY_MINUTES + bus.minute + bus.rideMinutes)
});

/** One day of a saved week, in the shape of a whole-day answer of /stoptostop. Null if the week lacks that day. */
export function dayOfRideWeek(week, day) {
    const table = unpackDay(week, day);
    if (!table) {
        return null;
    }
    const { signs, tables, ...pair } = week;
    const { departures, ...aboutDay } = table;
    const nextDay = daysOf(week).find(later => later > day && unpackDay(week, later).departures.length > 0);
    return {
        ...pair,
        ...aboutDay,
        date: dateOfDay(day),
        rides: departures.map(bus => rideOn(day, bus)),
        hasMore: false,
        nextDayRide: nextDay ? rideOn(nextDay, unpackDay(week, nextDay).departures[0]) : null,
        rideCount: departures.length,
        lineCount: unique(departures.map(bus => bus.lineId)).length,
        alerts: []
    };
}
