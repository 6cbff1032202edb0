import holidayCalendar from '@holiday-jp/holiday_jp';

import { DAY_MINUTES, dayOfDate, dayOfMinute, minuteAt, weekdayOf } from './Time.js';

export const DAY_TYPES = ['weekday', 'saturday', 'holiday'];

/** A timetable day runs from 04:00 to 03:59, so a 25:10 bus belongs to the evening before. */
const TIMETABLE_DAY_START = 4 * 60;

export const timetableDayOfMinute = minute => dayOfMinute(minute - TIMETABLE_DAY_START);
export const timetableDayAt = ms => timetableDayOfMinute(minuteAt(ms));

/** The first and last minute of a timetable day. */
export function timetableSpan(day) {
    const from = day * DAY_MINUTES + TIMETABLE_DAY_START;
    return { from, to: from + DAY_MINUTES - 1 };
}

const HOLIDAYS = new Set(Object.keys(holidayCalendar.holidays).map(dayOfDate));

export const isNationalHoliday = day => HOLIDAYS.has(day);

export function dayTypeOf(day) {
    if (weekdayOf(day) === 0 || isNationalHoliday(day)) {
        return 'holiday';
    }
    return weekdayOf(day) === 6 ? 'saturday' : 'weekday';
}

/** The first day of a type on or after `day`. */
export function nextDayOfType(dayType, day) {
    return dayTypeOf(day) === dayType ? day : nextDayOfType(dayType, day + 1);
}

export const daysFrom = (first, count) => Array.from({ length: count }, (_, index) => first + index);
