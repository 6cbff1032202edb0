import { NOT_LIVE } from '../../functions/common/Buses.js';

// One bus, due at 9:12, in each state that an answer can give it. `checked` is the time of the feed behind the answer.

export const iso = time => `2026-06-02T${`${time}:00`.replace(/^\d:/, '0$&').slice(0, 8)}+09:00`;
export const msAt = time => Date.parse(iso(time));

export const scheduled = checked => ({
    tripId: 'trip',
    lineId: 'line',
    stopId: 'stop',
    dayType: 'weekday',
    direction: 'way',
    headsign: '病院',
    via: null,
    pole: null,
    note: null,
    needsBooking: false,
    scheduledTime: iso('9:12'),
    ...NOT_LIVE,
    checkedAt: checked && iso(checked)
});

export const late = (time, checked, stopsAway = 2) => ({
    ...scheduled(checked),
    status: 'running',
    realtimeTime: iso(time),
    approach: {
        tripId: 'trip',
        stopId: 'stop',
        stopsAway,
        minutesToArrival: 0,
        updatedAt: iso(checked),
        previousStops: [],
        lastReachedStop: null
    }
});

export const stale = (time, checked) => ({ ...scheduled(checked), staleTime: iso(time) });

export const cancelled = checked => ({ ...scheduled(checked), status: 'cancelled', calledOffAt: iso(checked) });
