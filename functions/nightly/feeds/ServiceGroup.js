import { isNationalHoliday } from '../../common/Days.js';
import { ensure, groupBy, minBy, range, sortBy } from '../../common/Lists.js';
import { dateOfDay, weekdayOf } from '../../common/Time.js';
import { runsByWeekday } from '../../network/ServiceCalendar.js';

export const SUNDAY = 0;
const SATURDAY = 6;
const MIDWEEK = [2, 3, 4];

/** Four weeks each way, nearest first. */
const NEARBY = sortBy(range(-28, 29), Math.abs);

/** New Year and Obon are not holidays by law, but few operators run as usual then. */
const CUSTOMARY_HOLIDAY = /(12-(29|30|31)|01-0[1-3]|08-1[3-6])$/;

const knownDays = new Map();
const isOrdinary = day =>
    ensure(knownDays, day, () => !isNationalHoliday(day) && !CUSTOMARY_HOLIDAY.test(dateOfDay(day)));
const ordinaryDaysNear = day => NEARBY.map(offset => day + offset).filter(isOrdinary);

export const runsOn = (service, day) => service.exceptions.get(day) ?? runsByWeekday(service, day, weekdayOf(day));

/** A service's days of the week: those of calendar.txt or, if it is only a list of dates, those that it lists twice. */
function usualWeekdays({ weekdays, exceptions }) {
    const listed = groupBy(
        [...exceptions.keys()].filter(day => exceptions.get(day) && isOrdinary(day)),
        weekdayOf
    );
    return range(0, 7).filter(weekday => (weekdays ? weekdays & (1 << weekday) : listed.get(weekday)?.length >= 2));
}

/** Services of a feed that together make a timetable, and what their rows say about a day. */
export class ServiceGroup {
    #namedOn = new Map();

    constructor(services) {
        this.weekly = services.filter(service => service.weekdays);
        this.numbers = new Map(services.map((service, number) => [service, number]));
        this.weekdays = new Map(services.map(service => [service, usualWeekdays(service)]));
        for (const service of services) {
            service.exceptions.forEach((_, day) => ensure(this.#namedOn, day, () => []).push(service));
        }
        const runsMidweek = service => MIDWEEK.some(weekday => this.usuallyRuns(service, weekday));
        this.hasSundayTimetable = services.some(each => this.usuallyRuns(each, SUNDAY) && !runsMidweek(each));
        this.hasWeekdayTimetable = services.some(each => runsMidweek(each) && !this.usuallyRuns(each, SUNDAY));
        const days = [...this.weekly.flatMap(({ firstDay, lastDay }) => [firstDay, lastDay]), ...this.#namedOn.keys()];
        this.firstDay = minBy(days, day => day);
        this.lastDay = minBy(days, day => -day);
    }

    usuallyRuns(service, weekday) {
        return this.weekdays.get(service).includes(weekday);
    }

    /** The services that could run on a day: the weekly ones, and the others that have a row for it. */
    candidatesOn(day) {
        return this.weekly.concat(this.#namedOn.get(day)?.filter(service => !service.weekdays) ?? []);
    }

    /** A holiday is listed if rows name it, unless they only make it the same as ordinary days around it. */
    lists(holiday) {
        if (!this.#namedOn.has(holiday)) {
            return false;
        }
        const running = this.#runningOn(holiday);
        const isLike = day =>
            weekdayOf(day) !== SUNDAY && (weekdayOf(day) === SATURDAY) === (weekdayOf(holiday) === SATURDAY);
        return (
            !running ||
            ordinaryDaysNear(holiday).filter(day => isLike(day) && this.#runningOn(day) === running).length < 2
        );
    }

    /** The Sunday near a day on which the commonest set of services runs. */
    usualSundayNear(day) {
        const sundays = ordinaryDaysNear(day).filter(other => weekdayOf(other) === SUNDAY);
        const alike = groupBy(sundays, sunday => this.#runningOn(sunday));
        // Out of season, the Sundays on both sides have no buses, and neither has the holiday.
        if (alike.get('')?.[1] === sundays[1]) {
            return sundays[0];
        }
        alike.delete('');
        return minBy(alike.values(), days => -days.length)[0];
    }

    /** The services that run on a day, as a text to compare. It is empty if none does. */
    #runningOn(day) {
        return this.candidatesOn(day)
            .filter(service => runsOn(service, day))
            .map(service => this.numbers.get(service))
            .join();
    }
}
