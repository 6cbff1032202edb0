import { DEFAULT_PREFERENCES } from '../../functions/common/RouteChoices.js';
import { timetableDayAt } from '../../functions/common/Days.js';
import { calendarDayAt } from '../../functions/common/Time.js';
import { dayAndTime, dayLabel, dotted } from '../text/Format.js';
import { t } from '../text/Text.js';
import { isFirstOrLast } from './Searches.js';

/** The day that a search at a moment is about. At 0:30 the last bus is the evening's, and the first the morning's. */
export const dayAskedAt = (mode, ms) => (mode === 'last' ? timetableDayAt(ms) : calendarDayAt(ms));

export const askedDayOf = ({ mode, time }) => dayAskedAt(mode, Date.parse(time));

/** 6月2日(火) 8:47 出発, or 6月2日(火) 始発便. */
export function whenLabel(request) {
    const when = isFirstOrLast(request.mode) ? dayLabel(askedDayOf(request)) : dayAndTime(request.time);
    return `${when} ${t(`route.modes.${request.mode}`)}`;
}

/** The preferences that differ from the defaults. Empty if none does. */
export const preferencesLabel = ({ pace, lessWalking, transferMinutes }) =>
    dotted(
        pace !== DEFAULT_PREFERENCES.pace && t(`route.preferences.walking.${pace}`),
        lessWalking && t('route.preferences.walksLess'),
        transferMinutes !== DEFAULT_PREFERENCES.transferMinutes &&
            t('route.preferences.transferOf', { minutes: transferMinutes })
    );
