import { isNationalHoliday } from '../common/Days.js';
import { weekdayOf } from '../common/Time.js';
import { lowerBound } from '../containers/Columns.js';

const SUNDAY = 0;
const DAYS_REMEMBERED = 64;

const holds = (sortedDays, day) => sortedDays[lowerBound(sortedDays, day)] === day;

export const runsByWeekday = ({ weekdays, firstDay, lastDay }, day, weekday) =>
    day >= firstDay && day <= lastDay && (weekdays & (1 << weekday)) !== 0;

/** The days that a service's calendar names: the ends of its weekly pattern, and those that it adds. */
export const daysNamedBy = ({ weekdays, firstDay, lastDay, added }) =>
    weekdays ? [firstDay, lastDay, ...added] : added;

function runsOnServiceDay(service, day) {
    if (day < service.validFrom || day > service.validTo || holds(service.removed, day)) {
        return false;
    }
    const weekday = service.followsHolidays && isNationalHoliday(day) ? SUNDAY : weekdayOf(day);
    return holds(service.added, day) || runsByWeekday(service, day, weekday);
}

export class ServiceCalendar {
    constructor(services) {
        this.services = services;
        // Each slot holds a day and its answer. Only the services that searches reach are ever worked out.
        this.remembered = new Int32Array(services.length * DAYS_REMEMBERED);
    }

    /** The last day on which a service's buses may set out. */
    lastDayOf(service) {
        const rules = this.services[service];
        return daysNamedBy(rules).reduce((a, b) => Math.max(a, b), -Infinity) + rules.dayShift;
    }

    /** Whether a service's buses set out on a calendar day. */
    setsOutOn(service, day) {
        const slot = service * DAYS_REMEMBERED + (day & (DAYS_REMEMBERED - 1));
        if (this.remembered[slot] >> 1 !== day) {
            const rules = this.services[service];
            this.remembered[slot] = day * 2 + Number(runsOnServiceDay(rules, day - rules.dayShift));
        }
        return (this.remembered[slot] & 1) === 1;
    }
}
