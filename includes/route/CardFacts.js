import { isCalledOff, isStillToCome } from '../../functions/common/Buses.js';
import { ROUTE } from '../../functions/common/Limits.js';
import { uniqueBy } from '../../functions/common/Lists.js';
import { calendarDayAt, countdownMinutes, minuteAt, minuteOfIso } from '../../functions/common/Time.js';
import { alertsOfBus, isGeneralAlert } from '../live/Alerts.js';
import { bookingStatus, expectedTime, mayBeLateStatus, whereStatus } from '../live/BusStatus.js';
import { clockTimeFrom, dayLabel, dotted, duration, minutesBetween } from '../text/Format.js';
import { boundFor, poleName, viaAside } from '../text/LineWords.js';
import { t } from '../text/Text.js';
import { busLegsOf, transfersOf } from './Routes.js';
import { spanTimes } from './RouteWords.js';

const SOON_MINUTES = 60;

/** Where to board what, and where to change: 2番のりば・県立病院 行／中央公園で乗換. Empty for a route on foot. */
export function wayOf(route) {
    const [first] = busLegsOf(route);
    if (!first) {
        return '';
    }
    // A pole that is known only by where its buses go would often just repeat the sign.
    const pole = first.headsign.includes(first.poleToward) ? first.pole : poleName(first);
    const walksThere = route.legs[0].type === 'walk';
    const where = walksThere ? first.from.label + (pole ? t('common.aside', { text: pole }) : '') : pole;
    // A whole list of vias would bury the rest, so it waits for the detail.
    const via = first.via?.includes('・') ? null : first.via;
    const boarding = dotted(where, boundFor(first.headsign) + viaAside(via));
    const stops = transfersOf(route)
        .map(({ before }) => before.to.label)
        .join('、');
    return stops ? `${boarding}／${t('route.changeAt', { stops })}` : boarding;
}

/** The quicker way on a route's own bus for a rider who will walk, or null: 市役所前で降りて徒歩3分なら 8:58着. */
export function shortcutOf(route) {
    const { shortcut } = route;
    if (!shortcut) {
        return null;
    }
    const buses = busLegsOf(route);
    const day = calendarDayAt(Date.parse(route.departAt));
    const boardsElsewhere = shortcut.fromName !== buses[0].from.label;
    const alightsElsewhere = shortcut.toName !== buses.at(-1).to.label;
    const kind = boardsElsewhere ? (alightsElsewhere ? 'both' : 'boarding') : 'alighting';
    const [departs, arrives] = spanTimes(shortcut, day);
    return t(`route.shortcuts.${kind}`, { ...shortcut, departs, arrives });
}

/** What can go wrong at one of a route's transfers, as a status for a Pill, or null. */
export function transferStatus({ before, leg }, { departAt, arriveAt }) {
    const day = calendarDayAt(Date.parse(departAt));
    const wait = { name: leg.from.label, time: duration(leg.waitMinutes) };
    if (leg.waitMinutes < 0) {
        return { tone: 'alarm', icon: 'alert-outline', label: t('route.brokenTransfer') };
    }
    if (leg.overnightWait) {
        return { tone: 'alarm', icon: 'weather-night', label: t('route.nightAtStop', wait) };
    }
    if (leg.tightTransfer) {
        const next = leg.ifMissed && {
            time: clockTimeFrom(day, leg.ifMissed.arriveAt),
            cost: duration(minutesBetween(arriveAt, leg.ifMissed.arriveAt))
        };
        const length = t('route.transferTakes', { minutes: minutesBetween(before.arriveAt, leg.departAt) });
        return { tone: 'late', label: dotted(length, next ? t('route.ifMissed', next) : t('route.noneIfMissed')) };
    }
    return leg.waitMinutes > ROUTE.longWaitMinutes
        ? { tone: 'late', icon: 'timer-sand', label: t('route.longWait', wait) }
        : null;
}

/**
 * How soon a live route leaves: `left`, `hurry` when it is too late to walk to a bus that is still to come,
 * the minutes if they are few, or null.
 */
export function leavingState(route, nowMs) {
    if (route.buses.length === 0 || route.buses.some(isCalledOff)) {
        return null;
    }
    if (!isStillToCome(route.buses[0], nowMs)) {
        return 'left';
    }
    if (route.legs[0].type === 'walk' && minuteOfIso(route.departAt) < minuteAt(nowMs)) {
        return 'hurry';
    }
    const minutes = countdownMinutes(Date.parse(route.departAt), nowMs);
    return minutes <= SOON_MINUTES ? minutes : null;
}

/** A leaving state that is no count of minutes, as a status for a Pill. */
export function leavingStatus(state, { buses: [first] }) {
    if (state === 'hurry') {
        return { tone: 'late', icon: 'run', label: t('route.busLeaves', { time: expectedTime(first) }) };
    }
    return { left: { tone: 'alarm', label: t('bus.passed') }, 0: { tone: 'primary', label: t('route.leavesNow') } }[
        state
    ];
}

function alertStatus(alerts) {
    if (alerts.some(alert => alert.level === 'severe')) {
        return { tone: 'alarm', icon: 'alert-outline', label: t('route.hasSevereAlerts') };
    }
    return !alerts.every(isGeneralAlert) && { tone: 'late', icon: 'alert-outline', label: t('route.hasAlerts') };
}

/** What a rider should know before choosing a live route, as statuses. */
export function warningsOf(route, { askedDay, alerts }) {
    const { buses } = route;
    const day = calendarDayAt(Date.parse(route.departAt));
    const warnings = [
        day !== askedDay && {
            tone: 'primary',
            icon: 'calendar-outline',
            label: t('bus.departs', { time: dayLabel(day) })
        },
        ...buses.filter(isCalledOff).map(whereStatus),
        ...buses.map(mayBeLateStatus),
        ...transfersOf(route).map(transfer => transferStatus(transfer, route)),
        buses.some(bus => bus.needsBooking) && bookingStatus(),
        buses.some(bus => bus.isExtra) && { tone: 'primary', label: t('bus.extra') },
        alertStatus(buses.flatMap(bus => alertsOfBus(alerts, bus)))
    ];
    return uniqueBy(warnings.filter(Boolean), warning => warning.label);
}
