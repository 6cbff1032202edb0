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

export const clockTime = iso => japanClock(Date.parse(iso)).format('H:mm');

/** A time that says so when it is not on `day`: 翌6:30, 前日23:10 or 6/4 6:30. */
export function clockTimeFrom(day, iso) {
    const daysLater = calendarDayAt(Date.parse(iso)) - day;
    const prefix = { [-1]: t('time.dayBefore'), 0: '', 1: t('time.nextDay') }[daysLater];
    return (prefix ?? japanClock(Date.parse(iso)).format('M/D ')) + clockTime(iso);
}

export const dayLabel = day => `${clockOfDay(day).format(t('time.dayFormat'))}(${t('time.weekdays')[weekdayOf(day)]})`;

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

const NAMES_NO_PLACE = /(循環|(?:環状|循環)線|コース|ルート|[回廻]り|まわり|方面|止まり|止)[)）]?$/;

/** ○○ 行, except for a sign that names no place, such as 右回り. */
export const boundFor = headsign => (NAMES_NO_PLACE.test(headsign) ? headsign : t('bus.boundFor', { headsign }));

/** Where a direction leads, by its commonest two destinations. */
export function towardLabel(headsigns) {
    const names = headsigns.slice(0, 2).map(headsign => headsign.replace(/\s*方面$/, ''));
    const isPlace = name => !NAMES_NO_PLACE.test(name);
    const toward = (names.every(isPlace) ? [dotted(...names)] : names)
        .map(name => (isPlace(name) ? t('bus.toward', { name }) : name))
        .join('／');
    return headsigns.length > 2 ? t('timetable.andMore', { name: toward }) : toward;
}

export const lineName = line => [line.shortName, line.longName].filter(Boolean).join(' ');

export const viaAside = via => (via ? t('common.aside', { text: t('bus.via', { via }) }) : '');

export const aboutLine = (line, { via }) => dotted(line.operatorName, line.longName) + viaAside(via);

export const lineWithId = (lines, id) => lines.find(line => line.id === id);

/** Home and work go by those words, whatever address they stand for. */
export const placeName = place =>
    ['home', 'work', 'currentLocation'].includes(place.kind) ? t(`place.${place.kind}`) : place.label;
