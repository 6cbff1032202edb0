import { calendarDayAt } from '../../functions/common/Time.js';
import { busStatuses, departsLabel, statusOfDelay } from '../live/BusStatus.js';
import { delayMinutesOf } from '../live/LiveBuses.js';
import { clockTime, clockTimeFrom, dotted } from '../text/Format.js';
import { boundFor, poleName } from '../text/LineWords.js';
import { t } from '../text/Text.js';

/** A line without a number has only an icon for a badge, so a row names it in its small print. */
export const unnumberedName = line => !line.shortName && line.longName;

export const briefStatuses = (bus, options) => busStatuses(bus, { ...options, size: 'row' });

/** A card shows its buses' alerts in full, so it needs no status for them. */
export const cardStatuses = bus => busStatuses(bus, { size: 'card', showsNotice: false });

/** 予定8:33, to stand beside a forecast so that nobody adds the delay to it again. False for a bus on time. */
export const timetabledLabel = bus =>
    delayMinutesOf(bus) !== 0 && t('bus.scheduledAt', { time: clockTime(bus.scheduledTime) });

/** `{detail, status}` for a bus that has left. Its rider knows when it really went, so that time comes first. */
export function departedWords(bus) {
    const left = { ...bus, realtimeTime: bus.leftAt };
    return {
        detail: dotted(departsLabel(left), timetabledLabel(left), poleName(bus)),
        status: bus.leftAt ? statusOfDelay(delayMinutesOf(left)) : { label: t('bus.scheduled') }
    };
}

/** 8:54着, or 翌6:30着 for a ride through midnight. */
export const arrivesLabel = (ride, time = ride.arriveAt) =>
    t('bus.arrives', { time: clockTimeFrom(calendarDayAt(Date.parse(ride.departAt)), time) });

/** One pill for the buses that a card leaves out because they are called off: 8:52発 水族館 行は運休. Null for none. */
export function calledOffStatus([first, ...others]) {
    if (!first) {
        return null;
    }
    const named = t(`busCard.${first.status}`, {
        time: clockTime(first.scheduledTime),
        sign: boundFor(first.headsign)
    });
    const more = others.length > 0 ? t('busCard.moreCalledOff', { others: others.length }) : '';
    return { tone: 'alarm', icon: 'alert-outline', label: named + more };
}
