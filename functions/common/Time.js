import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);

export const MINUTE_MS = 60_000;
export const DAY_MINUTES = 1440;
export const DAY_MS = DAY_MINUTES * MINUTE_MS;
const JAPAN_OFFSET_MS = 9 * 60 * MINUTE_MS;

// Three units are used throughout: `ms` is a Unix time, and a `minute` or a `day`
// counts from 1970-01-01 00:00 on Japan's clock.

export const minuteAt = ms => Math.floor((ms + JAPAN_OFFSET_MS) / MINUTE_MS);
export const minuteNotBefore = ms => Math.ceil((ms + JAPAN_OFFSET_MS) / MINUTE_MS);
export const msOfMinute = minute => minute * MINUTE_MS - JAPAN_OFFSET_MS;
export const dayOfMinute = minute => Math.floor(minute / DAY_MINUTES);
export const calendarDayAt = ms => dayOfMinute(minuteAt(ms));
export const noonOf = day => msOfMinute((day + 0.5) * DAY_MINUTES);
export const minuteOfIso = iso => minuteAt(Date.parse(iso));

/** Answers hold the same few dates and times over and over, so the texts of neighbouring numbers are kept. */
function remembering(count, write) {
    const [numbers, texts] = [Array(count).fill(null), Array(count).fill('')];
    return number => {
        const slot = (number >>> 0) % count;
        if (numbers[slot] !== number) {
            texts[slot] = write(number);
            numbers[slot] = number;
        }
        return texts[slot];
    };
}

/** 0 is Sunday. */
export const weekdayOf = day => (day + 4) % 7;
export const dateOfDay = remembering(64, day => new Date(day * DAY_MS).toISOString().slice(0, 10));
export const dayOfDate = date => Date.parse(date) / DAY_MS;

/**
 * A dayjs value whose fields read as a clock in Japan. dayjs's own time-zone support
 * is an hour out when the phone's zone changes to or from daylight saving.
 */
export const japanClock = ms => dayjs.utc(ms).add(JAPAN_OFFSET_MS, 'millisecond');

const TWO_DIGITS = Array.from({ length: 60 }, (_, number) => String(number).padStart(2, '0'));

// Date takes far longer to write a time than this does.
export function isoAt(ms) {
    const day = calendarDayAt(ms);
    const seconds = Math.floor((ms - msOfMinute(day * DAY_MINUTES)) / 1000);
    const minutes = Math.floor(seconds / 60);
    return `${dateOfDay(day)}T${TWO_DIGITS[Math.floor(minutes / 60)]}:${TWO_DIGITS[minutes % 60]}:${TWO_DIGITS[seconds % 60]}+09:00`;
}

export const isoOfMinute = remembering(2 * DAY_MINUTES, minute => isoAt(msOfMinute(minute)));

/** Whole minutes until a moment, rounded up and never below 0. */
export const countdownMinutes = (ms, nowMs) => Math.max(0, Math.ceil((ms - nowMs) / MINUTE_MS));
