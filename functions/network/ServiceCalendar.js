import { weekdayOf } from '../common/Time.js';
import { lowerBound } from '../containers/Columns.js';

const DAYS_REMEMBERED = 64;

// What is remembered about a service on one day.
const LISTED = 1;
const SETS_OUT = 2;

const holds = (sortedDays, day) => sortedDays[lowerBound(sortedDays, day)] === day;

const isInService = ({ validFrom = -Infinity, validTo = Infinity }, day) => day >= validFrom && day <= validTo;

export const runsByWeekday = ({ weekdays, firstDay, lastDay }, day, weekday) =>
    day >= firstDay && day <= lastDay && (weekdays & (1 << weekday)) !== 0;

/** The days that a service's calendar names: the ends of its weekly pattern, and those that it adds. */
export const daysNamedBy = ({ weekdays, firstDay, lastDay, added }) =>
    weekdays ? [firstDay, lastDay, ...added] : added;

/** Whether a service runs on a day as its feed counts days, where 25:10 belongs to the day before. */
export function runsOnServiceDay(service, day) {
    if (!isInService(service, day) || holds(service.removed, day)) {
        return false;
    }
    return holds(service.added, day) || runsByWeekday(service, day, weekdayOf(day));
}

/**
 * Says on which days trips run. A service is:
 * - `weekdays`: a mask, with Sunday as bit 0, that holds from `firstDay` to `lastDay`
 * - `added`, `removed`: the days that are exceptions to it, sorted
 * - `assumed`: the holidays on which we overrule the feed, sorted. They are already in `added` and `removed`
 * - `dayShift`: how many days later its trips set out, which is 1 for a trip that starts at 25:10
 * - `validFrom`, `validTo`: the days on which its edition is in service. Added by linking
 * - `yieldsTo`: on a copy of another trip, the services of the trips that stand for it. Added by linking
 */
export class ServiceCalendar {
    constructor(services) {
        this.services = services;
        // Each slot holds a day and its answers. Only the services that searches reach are ever worked out.
        this.remembered = new Int32Array(services.length * DAYS_REMEMBERED);
    }

    /** The last day on which a service's buses may set out. */
    lastDayOf(service) {
        const rules = this.services[service];
        return daysNamedBy(rules).reduce((a, b) => Math.max(a, b), -Infinity) + rules.dayShift;
    }

    /** Whether a service's buses set out on a calendar day. Of a bus that is published twice, only one copy does. */
    setsOutOn(service, day) {
        return (this.#answersFor(service, day) & SETS_OUT) !== 0;
    }

    /** Whether a service's own feed lists its buses on a calendar day, copies or not. */
    isListedOn(service, day) {
        return (this.#answersFor(service, day) & LISTED) !== 0;
    }

    /** Whether a service runs, or does not, on a calendar day only because we assume Sunday service. */
    isAssumedOn(service, day) {
        const rules = this.services[service];
        return isInService(rules, day - rules.dayShift) && holds(rules.assumed, day - rules.dayShift);
    }

    #answersFor(service, day) {
        const slot = service * DAYS_REMEMBERED + (day & (DAYS_REMEMBERED - 1));
        if (this.remembered[slot] >> 2 !== day) {
            this.remembered[slot] = (day << 2) | this.#workOut(this.services[service], day);
        }
        return this.remembered[slot];
    }

    #workOut(rules, day) {
        const isListed = each => runsOnServiceDay(each, day - each.dayShift);
        if (!isListed(rules)) {
            return 0;
        }
        return rules.yieldsTo?.some(other => isListed(this.services[other])) ? LISTED : LISTED | SETS_OUT;
    }
}
