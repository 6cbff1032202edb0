import { ARRIVING_STOPS, expectedMs, isCalledOff, isLive } from '../../functions/common/Buses.js';
import { LIVE } from '../../functions/common/Limits.js';
import { calendarDayAt, countdownMinutes, minuteOfIso } from '../../functions/common/Time.js';
import { clockTime, clockTimeFrom, dotted, duration, laterDayLabel, minutesBetween, spoken } from '../text/Format.js';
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

/** For a bus that was late when its live data stopped. */
export const mayBeLateStatus = bus =>
    bus.status === 'scheduled' && minuteOfIso(bus.staleTime) > minuteOfIso(bus.scheduledTime)
        ? { tone: 'late', label: t('bus.mayBeLate') }
        : null;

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

/** A delay below this is not worth a word in a row, whose time already allows for it. */
const NOTABLE_DELAY_MINUTES = 2;

function notableDelay(bus) {
    const minutes = delayMinutesOf(bus);
    return minutes < 0 || minutes >= NOTABLE_DELAY_MINUTES ? statusOfDelay(minutes) : null;
}

/** Where a bus is and how late, by the room that there is to say it. */
const PROGRESS_STATUSES = {
    full: bus => [datedStatus(bus), delayStatus(bus)],
    row(bus) {
        const [where, delay] = [datedStatus(bus), notableDelay(bus)];
        return [{ ...where, ...delay, label: dotted(where.label, delay?.label) }];
    },
    card: bus => [notableDelay(bus) ?? datedStatus(bus)]
};

function forecastStatus(bus) {
    const arrives = bus.realtimeArrival && t('bus.arrives', { time: clockTime(bus.realtimeArrival) });
    const times = [departsLabel(bus), arrives].filter(Boolean).join(' → ');
    return { tone: 'late', label: t('bus.forecast', { times }) };
}

/**
 * Where a bus is, how late, and what else its rider must know. The options are:
 *
 *     size            `full`, `row` or `card`
 *     isQuiet         where 予定 goes without saying
 *     showsForecast   beside a timetable's time, to spare the rider the sum
 *     showsNotice     false where the bus's own alert stands beside it
 */
export function busStatuses(bus, { size = 'full', isQuiet, showsForecast, showsNotice = true } = {}) {
    return [
        ...(isQuiet && bus.status === 'scheduled' ? [] : PROGRESS_STATUSES[size](bus)),
        showsForecast && delayMinutesOf(bus) !== 0 && forecastStatus(bus),
        bus.mayNotStop && !isCalledOff(bus) && { tone: 'alarm', label: t('bus.mayNotStop') },
        mayBeLateStatus(bus),
        bus.isExtra && { tone: 'primary', label: t('bus.extra') },
        ...newsStatuses(bus),
        showsNotice && bus.notice && { tone: 'late', icon: 'alert-outline', label: t('bus.hasNotice') },
        bus.needsBooking && bookingStatus()
    ].filter(Boolean);
}

/** How old the live data on some buses is, by its own clock and not by when we fetched it. Undefined if none is live. */
export function liveAsOf(buses) {
    const [oldest] = buses.flatMap(bus => bus.approach?.updatedAt ?? []).sort();
    return oldest && t('bus.liveAsOf', { time: clockTime(oldest) });
}

/** Whether a bus that is due soon has no live data only because its feed could not be read when it was `fetchedAt`. */
export function isFeedUnread(bus, line, fetchedAt) {
    const isDue = Math.abs(minutesBetween(fetchedAt, bus.scheduledTime)) <= LIVE.dueMinutes;
    const isChecked = Date.parse(fetchedAt) - Date.parse(bus.checkedAt) <= LIVE.freshMs;
    // A bus from a saved week has no trip, and no feed was asked about it.
    return Boolean(bus.tripId) && line.hasRealtime && bus.status === 'scheduled' && isDue && !isChecked;
}

export const spokenStatuses = statuses => spoken(...statuses.map(status => status.label));

/** What the front of a bus says: its number, if it has one, and where it is bound. */
export const signOf = (bus, line) => `${line.shortName} ${signWords(bus)}`.trim();

export const expectedTime = bus => clockTime(bus.realtimeTime ?? bus.scheduledTime);

export const departsLabel = bus => t('bus.departs', { time: expectedTime(bus) });

const stopsToGo = ({ approach }) => approach.stopsAway ?? approach.previousStops.length;

/** Null when there is nothing to count to: the bus is called off, has gone, or is overdue with no live data. */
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

/** A bus that may not stop gets no countdown, which would read as a promise. */
export function countdownLabel(bus, nowMs) {
    const minutes = bus.mayNotStop ? null : minutesLeft(bus, nowMs);
    return minutes === 0 ? lastMinuteLabel(bus) : minutes && t('bus.inTime', { time: duration(minutes) });
}

const LONGEST_COUNT = 99;

/** Such a bus shows its time in place of a countdown. */
export const isFarOff = (bus, nowMs) => minutesLeft(bus, nowMs) > LONGEST_COUNT;

/** A countdown as `[lead, figure, unit]`: the minutes left, or the day and time of a bus that is far off. */
export function countdownParts(bus, nowMs) {
    if (isFarOff(bus, nowMs)) {
        return [laterDayLabel(bus.scheduledTime, nowMs), expectedTime(bus), t('bus.departsMark')];
    }
    const minutes = minutesLeft(bus, nowMs);
    return minutes && !bus.mayNotStop ? [t('bus.in'), minutes, t('time.minuteUnit')] : [countdownLabel(bus, nowMs)];
}

export const spokenCountdown = (bus, nowMs) => countdownParts(bus, nowMs).join('');
