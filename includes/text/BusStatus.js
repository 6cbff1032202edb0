import { expectedMs, isCalledOff, isLive } from '../../functions/common/Buses.js';
import { minutesUntil } from '../../functions/common/Time.js';
import { delayMinutesOf } from '../timetable/LiveBuses.js';
import { boundFor, clockTime, duration, laterDayLabel, lineName, spoken } from './Format.js';
import { t } from './Text.js';

// A status is `{tone, icon, label}`, ready for a Pill.

export function whereStatus(bus) {
    if (isCalledOff(bus)) {
        return { tone: 'alarm', icon: 'cancel', label: t(`bus.${bus.status}`) };
    }
    if (bus.status !== 'running') {
        return { tone: 'plain', label: t(`bus.${bus.status}`) };
    }
    const { stopsAway } = bus.approach;
    return {
        tone: 'live',
        icon: 'access-point',
        label: stopsAway === 0 ? t('bus.here') : t('bus.stopsAway', { stops: stopsAway })
    };
}

/** Null unless the bus is live. A bus that has not set out is not called punctual. */
export function delayStatus(bus) {
    const minutes = delayMinutesOf(bus);
    if (!isLive(bus) || (bus.status === 'waiting' && minutes === 0)) {
        return null;
    }
    return statusOfDelay(minutes);
}

export const statusOfDelay = minutes =>
    minutes === 0
        ? { tone: 'live', label: t('bus.onTime') }
        : { tone: 'late', label: t(minutes > 0 ? 'bus.late' : 'bus.early', { minutes: Math.abs(minutes) }) };

export const mayBeLate = bus => Boolean(bus.staleTime) && bus.staleTime > bus.scheduledTime;

export const departsLabel = bus => t('bus.departs', { time: clockTime(bus.realtimeTime ?? bus.scheduledTime) });

export const countdownLabel = minutes =>
    minutes === 0 ? t('bus.arriving') : t('bus.inTime', { time: duration(minutes) });

export function spokenBus(bus, line, nowMs) {
    const day = laterDayLabel(bus.scheduledTime, nowMs);
    const isCounting = !day && !isCalledOff(bus) && (isLive(bus) || expectedMs(bus) >= nowMs);
    return spoken(
        lineName(line),
        boundFor(bus.headsign),
        bus.pole,
        day,
        departsLabel(bus),
        isCounting && countdownLabel(minutesUntil(expectedMs(bus), nowMs)),
        whereStatus(bus).label,
        delayStatus(bus)?.label,
        mayBeLate(bus) && t('bus.mayBeLate'),
        bus.needsBooking && t('bus.needsBooking')
    );
}
