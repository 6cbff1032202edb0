import { NOT_LIVE } from '../../functions/common/Buses.js';
import { timetableDayAt } from '../../functions/common/Days.js';
import { sortBy } from '../../functions/common/Lists.js';
import { liveState } from '../../functions/common/schemas/Buses.js';
import { minuteOfIso } from '../../functions/common/Time.js';

const NOTHING_KNOWN = { ...Object.fromEntries(Object.keys(liveState).map(field => [field, undefined])), ...NOT_LIVE };

/**
 * Names one departure at a stop, in a live answer and in a cached timetable alike. Reminders store it, so the recipe
 * must never change. An extra bus goes by its id, because its only time may be a forecast that moves.
 */
export const busKey = bus =>
    `${bus.lineId} ${bus.direction} ${bus.isExtra ? bus.tripId : bus.scheduledTime} ${bus.headsign}`;

/** Minutes late as the clock shows them, so that the figure agrees with the two times beside it. */
export const delayMinutesOf = bus =>
    bus.realtimeTime ? minuteOfIso(bus.realtimeTime) - minuteOfIso(bus.scheduledTime) : 0;

const scheduledMs = bus => Date.parse(bus.scheduledTime);

const isSameTable = (a, b) =>
    a.lineId === b.lineId &&
    a.direction === b.direction &&
    timetableDayAt(scheduledMs(a)) === timetableDayAt(scheduledMs(b));

/** A timetable's departures as live data has them: with their states and the extra buses, and without removed ones. */
export function withLive(departures, liveBuses) {
    if (liveBuses.length === 0) {
        return departures;
    }
    const byKey = new Map(liveBuses.map(bus => [busKey(bus), bus]));
    const known = departures
        .map(each => (byKey.has(busKey(each)) ? { ...each, ...NOTHING_KNOWN, ...byKey.get(busKey(each)) } : each))
        .filter(each => !each.isRemoved);
    const extra = liveBuses.filter(
        bus =>
            bus.isExtra &&
            departures.some(each => isSameTable(each, bus)) &&
            !departures.some(each => busKey(each) === busKey(bus))
    );
    return extra.length === 0 ? known : sortBy([...known, ...extra], scheduledMs);
}
