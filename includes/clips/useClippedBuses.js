import { isCalledOff, isStillToCome } from '../../functions/common/Buses.js';
import { useTicking, useToday } from '../hooks/useTicking.js';
import { withLive } from '../live/LiveBuses.js';
import { useLiveBuses } from '../live/useLiveBuses.js';
import { useServices } from '../Services.js';
import { comingBuses, dayOfWeeks, haveLiveFeed } from '../timetable/Weeks.js';

/**
 * `comingBuses` of a line's clip, kept up with the clock, with those that are `calledOff` among its next three.
 * Undefined until there are `weeks`.
 */
export function useClippedBuses({ stopId, directions }, weeks) {
    const { clock } = useServices();
    const today = useToday();
    const liveBuses = useLiveBuses(stopId, haveLiveFeed(weeks));
    const day = weeks && dayOfWeeks(weeks, directions, today);
    const ahead = withLive(day?.departures ?? [], liveBuses).filter(bus => isStillToCome(bus, clock.now()));
    // Drawn again when a bus's time passes, and not with every minute.
    useTicking(nowMs => ahead.findIndex(bus => Date.parse(bus.scheduledTime) >= nowMs));
    if (!weeks) {
        return undefined;
    }
    const coming = comingBuses(weeks, directions, liveBuses, clock.now());
    const third = coming.buses[2];
    const calledOff = ahead.filter(bus => isCalledOff(bus) && (!third || bus.scheduledTime < third.scheduledTime));
    return { ...coming, calledOff };
}
