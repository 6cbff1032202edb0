import { ARRIVING_STOPS, expectedMs, isCalledOff, isLive } from '../../functions/common/Buses.js';
import { calendarDayAt, countdownMinutes, minuteOfIso } from '../../functions/common/Time.js';
import { clockTime, clockTimeFrom, duration, laterDayLabel, spoken } from '../text/Format.js';
import { boundFor, signWords } from '../text/LineWords.js';
import { t } from '../text/Text.js';
import { delayMinutesOf } from './LiveBuses.js';

// A status is `{tone, icon, label}`, ready for a Pill.

export function whereStatus(bus) {
    if (isCalledOff(bus)) {
        return { tone: 'alarm', icon: 'cancel', label: t(bus.isStopClosed ? 'bus.stopClosed' : `bus.${bus.status}`) };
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

/** `whereStatus`, which for a bus that is called off also says when we learnt that. */
function datedStatus(bus) {
    const status = whereStatus(bus);
    if (!isCalledOff(bus) || !bus.calledOffAt) {
        return status;
    }
    const time = clockTimeFrom(calendarDayAt(Date.parse(bus.scheduledTime)), bus.calledOffAt);
    return { ...status, label: t('bus.knownSince', { status: status.label, time }) };
}

/** Null unless the bus is live. A bus that has not set out is not called punctual. */
function delayStatus(bus) {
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

const mayBeLate = bus => bus.status === 'scheduled' && minuteOfIso(bus.staleTime) > minuteOfIso(bus.scheduledTime);

const CROWDING_TONES = {
    seats: 'plain',
    fewSeats: 'plain',
    standing: 'plain',
    crowded: 'late',
    full: 'alarm',
    closed: 'alarm'
};

/** What else live data says of a bus that is going to call. */
function newsStatuses({ newHeadsign, newPole, crowding, isAccessible }) {
    return [
        newHeadsign && { tone: 'late', label: t('bus.newHeadsign', { destination: boundFor(newHeadsign) }) },
        newPole && { tone: 'late', label: t('bus.newPole', { pole: newPole }) },
        crowding && {
            tone: CROWDING_TONES[crowding],
            icon: 'account-multiple-outline',
            label: t(`bus.crowding.${crowding}`)
        },
        isAccessible !== undefined && { tone: 'plain', label: t(isAccessible ? 'bus.accessible' : 'bus.notAccessible') }
    ];
}

export const bookingStatus = () => ({ tone: 'late', icon: 'phone-outline', label: t('bus.needsBooking') });

/**
 * Where a bus is, how late, and what else its rider must know. Where 予定 goes without saying, it `isQuiet`.
 * Beside a timetable's time it `showsForecast`, to spare the rider the sum.
 */
export const busStatuses = (bus, { isQuiet = false, showsWhere = true, showsForecast = false } = {}) =>
    [
        showsWhere && !(isQuiet && bus.status === 'scheduled') && datedStatus(bus),
        delayStatus(bus),
        showsForecast &&
            delayMinutesOf(bus) !== 0 && { tone: 'late', label: t('bus.forecast', { time: expectedTime(bus) }) },
        mayBeLate(bus) && { tone: 'late', label: t('bus.mayBeLate') },
        bus.isExtra && { tone: 'primary', label: t('bus.extra') },
        ...newsStatuses(bus),
        bus.notice && { tone: 'late', icon: 'alert-outline', label: t('bus.hasNotice') },
        bus.needsBooking && bookingStatus()
    ].filter(Boolean);

export const spokenStatuses = statuses => spoken(...statuses.map(status => status.label));

/** What the front of a bus says: its number, if it has one, and where it is bound. */
export const signOf = (bus, line) => `${line.shortName} ${signWords(bus)}`.trim();

export const expectedTime = bus => clockTime(bus.realtimeTime ?? bus.scheduledTime);

export const departsLabel = bus => t('bus.departs', { time: expectedTime(bus) });

const stopsToGo = ({ approach }) => approach.stopsAway ?? approach.previousStops.length;

/** Null when there is nothing to count to: the bus is called off, gone, or overdue with no live data. */
function minutesLeft(bus, nowMs) {
    if (!isLive(bus)) {
        return bus.status === 'scheduled' && expectedMs(bus) >= nowMs ? countdownMinutes(expectedMs(bus), nowMs) : null;
    }
    // The clock runs on between answers while the position stands, and the two must still agree.
    return Math.max(Number(stopsToGo(bus) > ARRIVING_STOPS), countdownMinutes(expectedMs(bus), nowMs));
}

/** Only a bus that is seen on its way is said to be arriving. */
function lastMinuteLabel(bus) {
    if (!isLive(bus)) {
        return t('bus.dueToLeave');
    }
    return t(stopsToGo(bus) === 0 ? 'bus.leaving' : 'bus.arriving');
}

export function countdownLabel(bus, nowMs) {
    const minutes = minutesLeft(bus, nowMs);
    return minutes === 0 ? lastMinuteLabel(bus) : minutes && t('bus.inTime', { time: duration(minutes) });
}

const LONGEST_COUNT = 99;

/** A countdown as `[lead, figure, unit]`: the minutes left, or the day and time of a bus that is far off. */
export function countdownParts(bus, nowMs) {
    const minutes = minutesLeft(bus, nowMs);
    if (minutes > LONGEST_COUNT) {
        return [laterDayLabel(bus.scheduledTime, nowMs), expectedTime(bus)];
    }
    return minutes ? [t('bus.in'), minutes, t('time.minuteUnit')] : [countdownLabel(bus, nowMs)];
}

export const spokenCountdown = (bus, nowMs) => countdownParts(bus, nowMs).join('');
