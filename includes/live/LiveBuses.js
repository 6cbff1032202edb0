import { NOT_LIVE } from '../../functions/common/Buses.js';
import { minuteOfIso } from '../../functions/common/Time.js';

/** Names one departure at a stop, in a live answer and in a cached timetable alike. */
export const busKey = bus => `${bus.lineId} ${bus.direction} ${bus.scheduledTime} ${bus.headsign}`;

export const withoutLive = bus => ({ ...bus, ...NOT_LIVE });

/** Minutes late as the clock shows them, so that the figure agrees with the two times beside it. */
export const delayMinutesOf = bus =>
    bus.realtimeTime ? minuteOfIso(bus.realtimeTime) - minuteOfIso(bus.scheduledTime) : 0;

export function withLive(departures, liveBuses) {
    const byKey = new Map(liveBuses.map(bus => [busKey(bus), bus]));
    return byKey.size === 0
        ? departures
        : departures.map(each => (byKey.has(busKey(each)) ? { ...each, ...byKey.get(busKey(each)) } : each));
}
