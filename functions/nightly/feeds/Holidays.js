import { isNationalHoliday } from '../../common/Days.js';
import { ensure, groupBy, range, unique } from '../../common/Lists.js';
import { dayOfDate, weekdayOf } from '../../common/Time.js';
import { DisjointSets } from '../../containers/DisjointSets.js';
import { runsByWeekday } from '../../network/ServiceCalendar.js';
import { runsOn, ServiceGroup, SUNDAY } from './ServiceGroup.js';

// Operators run their Sunday timetable on national holidays, but many feeds list only some holidays, or none.

/** The national holidays that are not Sundays, from before the first GTFS-JP feed to the end of the library's list. */
export const HOLIDAYS = range(dayOfDate('2015-01-01'), dayOfDate('2051-01-01')).filter(
    day => isNationalHoliday(day) && weekdayOf(day) !== SUNDAY
);

/** One agency's services, in lists that share routes. A large operator lists its holidays depot by depot. */
function splitByRoutes(trips, services) {
    const indexOf = new Map(services.map((service, index) => [service, index]));
    const sets = new DisjointSets(services.length);
    const firstOnRoute = new Map();
    for (const { route, service } of trips) {
        sets.join(indexOf.get(service), indexOf.get(ensure(firstOnRoute, route, () => service)));
    }
    return [...groupBy(services, service => sets.find(indexOf.get(service))).values()];
}

/** `[service, runs]` for each service of a group that Sunday service on a holiday would start or stop. */
function changesFor(group, holiday) {
    const sunday = group.usualSundayNear(holiday);
    const runsEitherWay = service =>
        group.usuallyRuns(service, SUNDAY) && group.usuallyRuns(service, weekdayOf(holiday));
    return unique([...group.candidatesOn(holiday), ...group.candidatesOn(sunday)])
        .map(service => [service, service.exceptions.get(sunday) ?? runsByWeekday(service, holiday, SUNDAY)])
        .filter(([service, runs]) => runs !== runsOn(service, holiday) && !runsEitherWay(service));
}

/**
 * Where Sunday service must be assumed for one agency's trips. For each service, a Map from a holiday to whether it
 * runs then, holding only the days on which that overrules the feed.
 */
export function assumeHolidays(trips) {
    const services = unique(trips.map(trip => trip.service));
    const agency = new ServiceGroup(services);
    const verdicts = new Map();
    const agencyOmits = day => agency.hasSundayTimetable && ensure(verdicts, day, () => !agency.lists(day));
    const assumed = new Map(services.map(service => [service, new Map()]));
    for (const members of splitByRoutes(trips, services)) {
        const group = new ServiceGroup(members);
        // A line that runs only on weekdays or only at weekends may mean just that, so it goes by its whole agency.
        const standsAlone = group.hasSundayTimetable && group.hasWeekdayTimetable;
        const holidays = HOLIDAYS.filter(day => day >= group.firstDay && day <= group.lastDay);
        for (const day of holidays.filter(each => (standsAlone || agencyOmits(each)) && !group.lists(each))) {
            changesFor(group, day).forEach(([service, runs]) => assumed.get(service).set(day, runs));
        }
    }
    return assumed;
}
