import { timetableDayOfMinute } from '../../common/Days.js';
import { ensure } from '../../common/Lists.js';
import { originalsOf } from '../../network/Copies.js';

/** The services that decide a timetable day's buses at some calls, by how many days earlier those buses set out. */
function servicesAt(network, calls) {
    const { callPattern, patternTripStarts, tripService } = network;
    const byDaysEarlier = new Map();
    for (const call of calls) {
        const pattern = callPattern[call];
        for (let trip = patternTripStarts[pattern]; trip < patternTripStarts[pattern + 1]; trip++) {
            const daysEarlier = timetableDayOfMinute(network.departureMinute({ trip, day: 0 }, call));
            const services = ensure(byDaysEarlier, daysEarlier, () => new Set()).add(tripService[trip]);
            for (const original of originalsOf(network, trip)) {
                services.add(tripService[original]);
            }
        }
    }
    return byDaysEarlier;
}

/** Returns `firstLike(day)`: the first day that it was asked about with the very same buses at these calls. */
export function likeDays(network, calls) {
    const byDaysEarlier = servicesAt(network, calls);
    const firstDays = new Map();
    return function firstLike(day) {
        let running = '';
        for (const [daysEarlier, services] of byDaysEarlier) {
            for (const service of services) {
                running += network.calendar.isListedOn(service, day - daysEarlier) ? '1' : '0';
            }
        }
        return ensure(firstDays, running, () => day);
    };
}
