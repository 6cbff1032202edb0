import { timetableDayAt } from '../../functions/common/Days.js';
import {
    calendarDayAt,
    DAY_MINUTES,
    japanClock,
    minuteOfIso,
    msOfMinute,
    weekdayOf
} from '../../functions/common/Time.js';
import { t } from './Text.js';

const clockOfDay = day => japanClock(msOfMinute(day * DAY_MINUTES));
const grouped = number => String(number).replace(/\B(?=(\d{3})+$)/g, ',');

export const dotted = (...parts) => parts.filter(Boolean).join('・');

/**
 * Parts as one sentence for a screen reader. A control's sentence holds its visible words unbroken and in order, so
 * that voice control answers to what is written. Anything more goes before or after them.
 */
export const spoken = (...parts) => parts.filter(Boolean).join('、');

/** 8:05. A list writes dozens of these a second, which would take dayjs several times as long. */
export function clockTime(iso) {
    const minute = minuteOfIso(iso) % DAY_MINUTES;
    return `${Math.floor(minute / 60)}:${String(minute % 60).padStart(2, '0')}`;
}

/** A time that says so when it is not on `day`: 翌6:30, 前日23:10 or 6/4 6:30. */
export function clockTimeFrom(day, iso) {
    const daysLater = calendarDayAt(Date.parse(iso)) - day;
    const prefix = { [-1]: t('time.dayBefore'), 0: '', 1: t('time.nextDay') }[daysLater];
    return (prefix ?? japanClock(Date.parse(iso)).format('M/D ')) + clockTime(iso);
}

export const dayLabel = day => `${clockOfDay(day).format(t('time.dayFormat'))}(${t('time.weekdays')[weekdayOf(day)]})`;

export const shortDate = day => clockOfDay(day).format('M/D');

export const fullDate = day => clockOfDay(day).format(t('time.dateFormat'));

/** The day of a bus that is not today's: 明日, or its date. Null for today's, which runs until 04:00. */
export function laterDayLabel(iso, nowMs) {
    const day = calendarDayAt(Date.parse(iso));
    if (timetableDayAt(Date.parse(iso)) <= timetableDayAt(nowMs) || day === calendarDayAt(nowMs)) {
        return null;
    }
    return day === calendarDayAt(nowMs) + 1 ? t('time.tomorrow') : dayLabel(day);
}

export const dayAndTime = iso => `${dayLabel(calendarDayAt(Date.parse(iso)))} ${clockTime(iso)}`;

export const minutesBetween = (from, to) => minuteOfIso(to) - minuteOfIso(from);

export function duration(total) {
    const [hours, minutes] = [Math.floor(total / 60), total % 60];
    return (
        (hours > 0 ? t('time.hours', { hours }) : '') +
        (minutes > 0 || hours === 0 ? t('time.minutes', { minutes }) : '')
    );
}

export function fareLabel(highest, lowest) {
    if (highest === null) {
        return t('fare.unknown');
    }
    return t('fare.yen', { yen: lowest < highest ? `${grouped(lowest)}〜${grouped(highest)}` : grouped(highest) });
}
