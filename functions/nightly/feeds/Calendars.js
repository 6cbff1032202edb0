import { isNationalHoliday } from '../../common/Days.js';
import { ensure, groupBy, unique } from '../../common/Lists.js';
import { daysNamedBy, runsByWeekday } from '../../network/ServiceCalendar.js';
import { weekdayOf } from '../../common/Time.js';

const SUNDAY = 0b0000001;
const MIDWEEK = 0b0011100;

/**
 * An agency with a Sunday timetable runs it on national holidays, which some feeds never list. A holiday that
 * the agency does list is left as the feed has it, so each of its services gets an exception for that day.
 */
function compileAgency(services) {
    const followsHolidays = services.some(({ weekdays }) => weekdays & SUNDAY && !(weekdays & MIDWEEK));
    const listedHolidays = unique(services.flatMap(service => [...service.exceptions.keys()])).filter(
        isNationalHoliday
    );
    return service => {
        const exceptions = new Map(service.exceptions);
        listedHolidays.forEach(day => ensure(exceptions, day, () => runsByWeekday(service, day, weekdayOf(day))));
        const daysThat = runs =>
            [...exceptions.keys()].filter(day => exceptions.get(day) === runs).sort((a, b) => a - b);
        const { weekdays, firstDay, lastDay } = service;
        return { weekdays, firstDay, lastDay, followsHolidays, added: daysThat(true), removed: daysThat(false) };
    };
}

/** The services that buses run under, one for each agency, service_id and number of days past 24:00. */
export function compileServices(buses) {
    const services = [];
    const serviceOf = new Map();
    for (const agencyBuses of groupBy(buses, bus => bus.trip.route.agency).values()) {
        const byService = groupBy(agencyBuses, bus => bus.trip.service);
        const compile = compileAgency([...byService.keys()]);
        for (const [service, serviceBuses] of byService) {
            for (const [dayShift, members] of groupBy(serviceBuses, bus => bus.dayShift)) {
                members.forEach(bus => serviceOf.set(bus, services.length));
                services.push({ ...compile(service), dayShift });
            }
        }
    }
    return { services, serviceOf };
}

/** The days that a feed speaks for: feed_info's, ending earlier if all its services do. */
export function publishedDays(info, services) {
    const days = services.flatMap(daysNamedBy);
    return {
        firstDay: info.firstDay ?? days.reduce((a, b) => Math.min(a, b), Infinity),
        lastDay: Math.min(
            info.lastDay ?? Infinity,
            days.reduce((a, b) => Math.max(a, b), -Infinity)
        )
    };
}
