import { isCalledOff, isStillToCome } from '../../functions/common/Buses.js';
import { limitsFor } from '../../functions/common/Limits.js';
import { dateOfDay, DAY_MINUTES, minuteNotBefore, minuteOfIso } from '../../functions/common/Time.js';
import { useAnswer } from '../../includes/hooks/useAnswer.js';
import { useTicking, useToday } from '../../includes/hooks/useTicking.js';
import { withLive, withoutLive } from '../../includes/live/LiveBuses.js';
import { useLiveBuses } from '../../includes/live/useLiveBuses.js';
import { useIsPremium } from '../../includes/premium/useIsPremium.js';
import { useServices } from '../../includes/Services.js';
import { isChosen } from '../../includes/timetable/LineChoice.js';
import { comingBuses, dayOfWeeks } from '../../includes/timetable/Weeks.js';

/** The cached weeks serve most days. The backend is asked for a later date, or to merge what two operators both list. */
function useDay({ stopId, directions }, weeks, day) {
    const cached = dayOfWeeks(weeks, directions, day);
    const mayHoldCopies = weeks.some(week => week.line.operatorId !== weeks[0].line.operatorId);
    const enabled = useIsPremium() && (!cached || mayHoldCopies);
    const call = useAnswer(
        'timetable',
        { stopId, lineIds: weeks.map(week => week.line.id).join(), date: dateOfDay(day) },
        { enabled }
    );
    if (!enabled || !call.answer) {
        return {
            ...call,
            error: cached ? null : call.error,
            answer: cached ?? (enabled ? undefined : { departures: [], isUnknown: true })
        };
    }
    const departures = call.answer.departures
        .filter(bus => isChosen(directions, bus.lineId, bus.direction))
        .map(bus => ({ ...withoutLive(bus), minute: minuteOfIso(bus.scheduledTime) - day * DAY_MINUTES }));
    return { ...call, answer: { ...call.answer, departures } };
}

/** A day's timetable as this rider may see it: all its `departures`, the `shown` ones, or else what is `coming`. */
export function useTimetableDay(timetable, weeks, day) {
    const { clock } = useServices();
    const today = useToday();
    const call = useDay(timetable, weeks, day);
    const liveBuses = useLiveBuses(timetable.stopId, day === today && weeks.some(week => week.line.hasRealtime));
    const nowMinute = useTicking(minuteNotBefore) - today * DAY_MINUTES;
    const { timetableMinutes } = limitsFor(useIsPremium());

    const departures = withLive(call.answer?.departures ?? [], liveBuses);
    const isAhead = bus => (day === today ? isStillToCome(bus, clock.now()) : bus.minute >= nowMinute);
    const isInWindow = bus => isAhead(bus) && bus.minute <= nowMinute + timetableMinutes;
    const shown = timetableMinutes === Infinity ? departures : departures.filter(isInWindow);
    return {
        call,
        departures,
        shown,
        next: day === today ? departures.find(bus => isAhead(bus) && !isCalledOff(bus)) : undefined,
        hasGone: bus => day === today && !isAhead(bus),
        coming: day === today && shown.length === 0 && comingBuses(weeks, timetable.directions, liveBuses, clock.now()),
        nowMinute
    };
}
