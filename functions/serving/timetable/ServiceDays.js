import { dayTypeOf, timetableSpan } from '../../common/Days.js';
import { ensure } from '../../common/Lists.js';
import { dateOfDay, DAY_MINUTES, weekdayOf } from '../../common/Time.js';
import { isDayAssumed } from '../../network/AssumedHolidays.js';
import { linesOfCalls } from '../stops/PresentLines.js';
import { departuresWithin, eachDeparture } from './Departures.js';
import { likeDays } from './LikeDays.js';

const LOOK_AHEAD_DAYS = 366;

/** The share of departures that must differ from the usual for a day to be called special. */
const MARKED_DIFFERENCE = 0.25;

/** Weeks before and after, nearest first, in which to look for days like a given one. */
const NEARBY_WEEKS = [-1, 1, -2, 2, -3, 3, -4, 4];

function differsMarkedly(minutes, others) {
    const shared = new Set(others);
    const common = minutes.filter(minute => shared.has(minute)).length;
    return Math.max(minutes.length, others.length) * (1 - MARKED_DIFFERENCE) > common;
}

/** How some calls are served from one timetable day to another. */
export class ServiceDays {
    #minutes = new Map();
    #firstLike;

    constructor(network, calls) {
        this.network = network;
        this.calls = calls;
        this.lines = linesOfCalls(network, calls);
    }

    departuresOn(day) {
        return departuresWithin(this.network, this.calls, timetableSpan(day));
    }

    /** A day that stands for all those with the same buses as `day`, so that they are listed only once. */
    firstLike(day) {
        return (this.#firstLike ??= likeDays(this.network, this.calls))(day);
    }

    /** The departure times of a day, in minutes from its midnight and in no order. */
    minutesOn(day) {
        return ensure(this.#minutes, day, () => {
            const minutes = [];
            const span = timetableSpan(day);
            const note = (_trip, _day, minute) => minutes.push(minute - day * DAY_MINUTES);
            this.calls.forEach(call => eachDeparture(this.network, call, span, note));
            return minutes;
        });
    }

    /** False if any of the lines has no timetable for the day yet, so that its buses may be missing. */
    isPublished(day) {
        return this.lines.every(line => this.network.isPublished(line, day));
    }

    /** Whether the day shows Sunday service only because it is a holiday that a feed says nothing of. */
    isAssumedHoliday(day) {
        return isDayAssumed(this.network, this.calls, day);
    }

    /** The first day after `day` with a departure, or null. */
    nextAfter(day) {
        const lastPublished = Math.max(...this.lines.map(line => this.network.editionsOf(line).at(-1).lastDay));
        for (let next = day + 1; next <= Math.min(lastPublished + 1, day + LOOK_AHEAD_DAYS); next++) {
            if (this.minutesOn(next).length > 0) {
                return next;
            }
        }
        return null;
    }

    /** Whether a day is unlike the same weekday in the weeks around it. A holiday is held against Sundays. */
    isSpecial(day) {
        const like = dayTypeOf(day) === 'holiday' ? day - weekdayOf(day) : day;
        const usual = NEARBY_WEEKS.map(weeks => like + weeks * 7)
            .filter(other => dayTypeOf(other) === dayTypeOf(day) && this.isPublished(other))
            .slice(0, 3);
        return (
            this.isPublished(day) &&
            usual.length >= 2 &&
            usual.every(
                other =>
                    this.firstLike(other) !== this.firstLike(day) &&
                    differsMarkedly(this.minutesOn(day), this.minutesOn(other))
            )
        );
    }

    present(day) {
        const next = this.nextAfter(day);
        return {
            date: dateOfDay(day),
            dayType: dayTypeOf(day),
            published: this.isPublished(day),
            assumedHoliday: this.isAssumedHoliday(day),
            nextServiceDate: next && dateOfDay(next)
        };
    }
}
