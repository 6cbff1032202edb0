import { isNationalHoliday } from '../../common/Days.js';
import { ensure, groupBy, minBy, range, sortBy, unique } from '../../common/Lists.js';
import { dateOfDay, dayOfDate, weekdayOf } from '../../common/Time.js';
import { DisjointSets } from '../../containers/DisjointSets.js';
import { runsByWeekday } from '../../network/ServiceCalendar.js';

// Operators run their Sunday timetable on national holidays, but many feeds list only some holidays, or none.

const [SUNDAY, SATURDAY] = [0, 6];
const MIDWEEK = [2, 3, 4];

/** The national holidays that are not Sundays, from before the first GTFS-JP feed to the end of the library's list. */
export const HOLIDAYS = range(dayOfDate('2015-01-01'), dayOfDate('2051-01-01')).filter(
    day => isNationalHoliday(day) && weekdayOf(day) !== SUNDAY
);

/** Four weeks each way, nearest first. */
const NEARBY = sortBy(range(-28, 29), Math.abs);

/** New Year and Obon are not holidays by law, but few operators run as usual then. */
const isOrdinary = day => !isNationalHoliday(day) && !/(12-(29|30|31)|01-0[1-3]|08-1[3-6])$/.test(dateOfDay(day));

const ordinaryDays = new Map();
const ordinaryDaysNear = day => ensure(ordinaryDays, day, () => NEARBY.map(offset => day + offset).filter(isOrdinary));

const runsOn = (service, day) => service.exceptions.get(day) ?? runsByWeekday(service, day, weekdayOf(day));

/** Whether a service has a day of the week: in calendar.txt or, if it is only a list of dates, by listing it twice. */
function usuallyRuns(service, weekday) {
    const isSuch = ([day, runs]) => runs && weekdayOf(day) === weekday && isOrdinary(day);
    return service.weekdays ? service.weekdays & (1 << weekday) : [...service.exceptions].filter(isSuch).length >= 2;
}

const runsMidweek = service => MIDWEEK.some(weekday => usuallyRuns(service, weekday));
const hasSundayTimetable = services => services.some(each => usuallyRuns(each, SUNDAY) && !runsMidweek(each));
const hasWeekdayTimetable = services => services.some(each => runsMidweek(each) && !usuallyRuns(each, SUNDAY));

/** A holiday is not listed if no row names it, or if the rows only make it the same as an ordinary day. */
function isUnlisted(services, day) {
    const isLike = other =>
        weekdayOf(other) !== SUNDAY && (weekdayOf(other) === SATURDAY) === (weekdayOf(day) === SATURDAY);
    const isSameAs = other => services.every(service => runsOn(service, day) === runsOn(service, other));
    const isNamed = services.some(service => service.exceptions.has(day));
    const hasBuses = () => services.some(service => runsOn(service, day));
    return (
        !isNamed || (hasBuses() && ordinaryDaysNear(day).filter(other => isLike(other) && isSameAs(other)).length >= 2)
    );
}

/** The Sunday near a day on which the commonest set of services runs. */
function usualSundayNear(services, day) {
    const sundays = ordinaryDaysNear(day).filter(other => weekdayOf(other) === SUNDAY);
    const served = sundays.filter(sunday => services.some(service => runsOn(service, sunday)));
    // Out of season, the Sundays on both sides have no buses, and neither has the holiday.
    if (!served.includes(sundays[0]) && !served.includes(sundays[1])) {
        return sundays[0];
    }
    const alike = groupBy(served, sunday => services.map(service => Number(runsOn(service, sunday))).join(''));
    return minBy(alike.values(), days => -days.length)[0];
}

/** One agency's services, in groups that share routes. A large operator lists its holidays depot by depot. */
function groupByRoutes(trips, services) {
    const indexOf = new Map(services.map((service, index) => [service, index]));
    const sets = new DisjointSets(services.length);
    const firstOnRoute = new Map();
    for (const { route, service } of trips) {
        sets.join(indexOf.get(service), indexOf.get(ensure(firstOnRoute, route, () => service)));
    }
    return [...groupBy(services, service => sets.find(indexOf.get(service))).values()];
}

/** The holidays between the first and the last day that some services name. */
function holidaysOf(services) {
    const days = services.flatMap(({ weekdays, firstDay, lastDay, exceptions }) =>
        weekdays ? [firstDay, lastDay] : [...exceptions.keys()]
    );
    const [first, last] = [minBy(days, day => day), minBy(days, day => -day)];
    return HOLIDAYS.filter(day => day >= first && day <= last);
}

/**
 * Where Sunday service must be assumed for one agency's trips. For each service, a Map from a holiday to whether it
 * runs then, holding only the days on which that overrules the feed.
 */
export function assumeHolidays(trips) {
    const services = unique(trips.map(trip => trip.service));
    const assumed = new Map(services.map(service => [service, new Map()]));
    const unlistedByAgency = new Set(
        hasSundayTimetable(services) ? holidaysOf(services).filter(day => isUnlisted(services, day)) : []
    );
    for (const group of groupByRoutes(trips, services)) {
        // A line that runs only on weekdays or only at weekends may mean just that, so it goes by its whole agency.
        const standsAlone = hasSundayTimetable(group) && hasWeekdayTimetable(group);
        const days = holidaysOf(group).filter(
            day => (standsAlone || unlistedByAgency.has(day)) && isUnlisted(group, day)
        );
        for (const day of days) {
            const sunday = usualSundayNear(group, day);
            for (const service of group) {
                const runs = service.exceptions.get(sunday) ?? runsByWeekday(service, day, SUNDAY);
                if (runs !== runsOn(service, day)) {
                    assumed.get(service).set(day, runs);
                }
            }
        }
    }
    return assumed;
}
