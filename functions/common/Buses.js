import { LIVE } from './Limits.js';

// The backend and the app both judge a bus by these rules, the app again as its answer ages.

export const NOT_LIVE = { status: 'scheduled', realtimeTime: null, staleTime: null, approach: null };

/** A bus more stops away than this cannot be arriving, whatever its forecast says. */
export const ARRIVING_STOPS = 2;

export const isLive = bus => bus.status === 'running' || bus.status === 'waiting';
export const isCalledOff = bus => bus.status === 'cancelled' || bus.status === 'skipped';

/** The time at which a bus is shown: its forecast while that is fresh, else its timetable's. */
export const expectedMs = bus => Date.parse(bus.realtimeTime ?? bus.scheduledTime);

export const isFresh = ({ updatedAt }, nowMs) => nowMs - Date.parse(updatedAt) <= LIVE.freshMs;

/** A bus without its approach figures. Its forecast becomes its last forecast, and what is called off stays so. */
export function withoutFigures(bus) {
    const { realtimeArrival, crowding, ...rest } = bus;
    return isLive(bus) ? { ...rest, ...NOT_LIVE, staleTime: bus.realtimeTime } : bus;
}

/** A bus as it stands at a later moment: live data that has turned two minutes old is only a last forecast. */
export const busAt = (bus, nowMs) => (bus.approach && !isFresh(bus.approach, nowMs) ? withoutFigures(bus) : bus);

/** A live bus is still to come until it is seen to pass, and any other until its time and its last forecast have. */
export function isStillToCome(bus, nowMs) {
    if (isLive(bus) || bus.status === 'passed') {
        return isLive(bus);
    }
    return [bus.scheduledTime, bus.staleTime].some(time => time && Date.parse(time) >= nowMs);
}
