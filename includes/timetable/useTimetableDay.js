import { isCalledOff, isStillToCome } from '../../functions/common/Buses.js';
import { limitsFor } from '../../functions/common/Limits.js';
import { dateOfDay, DAY_MINUTES, minuteNotBefore, minuteOfIso } from '../../functions/common/Time.js';
import { useTicking, useToday } from '../hooks/useTicking.js';
import { withLive } from '../live/LiveBuses.js';
import { useLiveBuses } from '../live/useLiveBuses.js';
import { useIsPremium } from '../premium/useIsPremium.js';
import { useServices } from '../Services.js';
import { useWeeks } from './useWeeks.js';
import { dayOfWeeks, haveLiveFeed } from './Weeks.js';

/** The saved weeks hold most days, and any other is fetched. A day that cannot be had says why it is `missing`. */
function useDay({ stopId, directions }, savedWeeks, day, isAllowed) {
    const saved = dayOfWeeks(savedWeeks, directions, day);
    const { weeks, error, retry } = useWeeks(
        { stopId, directions: !saved && isAllowed ? directions : {} },
        dateOfDay(day)
    );
    if (saved) {
        return { weeks: savedWeeks, result: { answer: saved } };
    }
    if (!isAllowed || (!weeks && error?.code === 'offline')) {
        return { weeks: [], result: { answer: { departures: [], missing: isAllowed ? 'unknown' : 'premiumOnly' } } };
    }
    return { weeks, result: { answer: weeks && dayOfWeeks(weeks, directions, day), error, retry } };
}

/** Gives an extra bus what the grid needs and only a week's buses have. */
function placeExtraBus(bus, timetabled, day) {
    const alike = timetabled.find(
        ({ direction, headsign }) => direction === bus.direction && headsign === bus.headsign
    );
    return { ...bus, nextStop: alike?.nextStop, minute: minuteOfIso(bus.scheduledTime) - day * DAY_MINUTES };
}

/**
 * A day's timetable as this rider may see it: its `result`, the `weeks` that it is from, all its `departures` and the
 * `shown` ones. Today has a `next` bus until the last `hasGone`. `nowMinute` counts from today's midnight.
 */
export function useTimetableDay(timetable, savedWeeks, day) {
    const { clock } = useServices();
    const today = useToday();
    const isToday = day === today;
    const { timetableMinutes, daysAhead } = limitsFor(useIsPremium());
    const { weeks, result } = useDay(timetable, savedWeeks, day, day <= today + daysAhead);
    const liveBuses = useLiveBuses(timetable.stopId, isToday && haveLiveFeed(savedWeeks));
    const nowMinute = useTicking(minuteNotBefore) - today * DAY_MINUTES;

    const timetabled = result.answer?.departures ?? [];
    const departures = withLive(timetabled, isToday ? liveBuses : []).map(bus =>
        bus.isExtra ? placeExtraBus(bus, timetabled, day) : bus
    );
    const isAhead = bus => (isToday ? isStillToCome(bus, clock.now()) : bus.minute >= nowMinute);
    const isInWindow = bus => isAhead(bus) && bus.minute <= nowMinute + timetableMinutes;
    return {
        day,
        isToday,
        result,
        weeks,
        departures,
        shown: timetableMinutes === Infinity ? departures : departures.filter(isInWindow),
        next: isToday ? departures.find(bus => isAhead(bus) && !isCalledOff(bus)) : undefined,
        hasGone: bus => isToday && !isAhead(bus),
        nowMinute
    };
}
