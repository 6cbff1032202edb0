import { groupBy } from '../../common/Lists.js';
import { daysNamedBy } from '../../network/ServiceCalendar.js';
import { checkLimit } from './FeedLimits.js';
import { assumeHolidays } from './Holidays.js';

/** A service as it is stored, from its rows in the feed and the holidays on which we overrule them. */
export function packService({ weekdays, firstDay, lastDay, exceptions }, assumed) {
    const runsOn = new Map([...exceptions, ...assumed]);
    const days = [...runsOn.keys()].sort((a, b) => a - b);
    return {
        weekdays,
        firstDay,
        lastDay,
        added: days.filter(day => runsOn.get(day)),
        removed: days.filter(day => !runsOn.get(day)),
        assumed: days.filter(day => assumed.has(day))
    };
}

/** The services that buses run under, one for each agency, service_id and number of days past 24:00. */
export function compileServices(buses, limits) {
    let dates = 0;
    const services = [];
    const serviceOf = new Map();
    for (const agencyBuses of groupBy(buses, bus => bus.trip.route.agency).values()) {
        const assumed = assumeHolidays(agencyBuses.map(bus => bus.trip));
        for (const [service, serviceBuses] of groupBy(agencyBuses, bus => bus.trip.service)) {
            const packed = packService(service, assumed.get(service));
            for (const [dayShift, members] of groupBy(serviceBuses, bus => bus.dayShift)) {
                members.forEach(bus => serviceOf.set(bus, services.length));
                checkLimit(limits, 'services', services.push({ ...packed, dayShift }));
                checkLimit(limits, 'serviceDates', (dates += packed.added.length + packed.removed.length));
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
