import { MINUTE_MS } from '../../functions/common/Time.js';
import { clockTime, dotted } from '../text/Format.js';
import { lineTag } from '../text/LineWords.js';
import { t } from '../text/Text.js';

/** Alerts outlast a short loss of signal, but those of an answer older than this may well have ended. */
const ALERTS_CURRENT_MS = 30 * MINUTE_MS;

const MOST_LINES_NAMED = 3;

export const areAlertsCurrent = (fetchedAt, nowMs) => nowMs - Date.parse(fetchedAt) <= ALERTS_CURRENT_MS;

/** One bus's alerts, which beside it need not say which buses they are about. */
export const alertsOfBus = (alerts, bus) =>
    alerts.filter(alert => bus.alertIds?.includes(alert.id)).map(alert => ({ ...alert, busTimes: [] }));

/** The alerts for a card that shows only some `buses`: all but those about other buses. */
export function alertsBeside(alerts, buses) {
    return alerts.flatMap(alert => {
        const own = buses.filter(bus => bus.alertIds?.includes(alert.id));
        const busTimes = own.map(bus => bus.realtimeTime ?? bus.scheduledTime);
        return alert.scope !== 'bus' ? alert : own.length > 0 ? { ...alert, busTimes } : [];
    });
}

export const alertsOfLines = (alerts, lineIds) =>
    alerts.filter(alert => alert.lineIds.some(id => lineIds.includes(id)));

/** It is about this very stop or bus. */
export const isOwnAlert = alert => alert.scope === 'stop' || alert.scope === 'bus';

/** A general notice, which changes nothing about the rider's bus as far as its feed says. */
export const isGeneralAlert = alert => alert.level === 'info' && !isOwnAlert(alert);

/** Which of the `lines` on a screen an alert is about. Empty if it is about them all. */
function linesNamed(alert, lines) {
    const own = lines.filter(line => alert.lineIds.includes(line.id));
    if (alert.scope === 'operator' || own.length === lines.length) {
        return '';
    }
    const tags = [...new Set(own.map(lineTag))];
    const isFew = tags.length > 0 && tags.length <= MOST_LINES_NAMED;
    return isFew ? dotted(...tags) : alert.scope === 'line' ? t('alert.someLines') : '';
}

/** The lines and buses that an alert is about, as far as that needs saying among the `lines` on a screen. */
export function subjectOf(alert, lines) {
    const [first, second] = alert.busTimes;
    const buses = first && t(second ? 'alert.severalBuses' : 'alert.oneBus', { time: clockTime(first) });
    return [linesNamed(alert, lines), buses].filter(Boolean).join(' ');
}

/** An alert in one sentence. One about this stop or bus goes on with its text, and a title of just お知らせ gives way to it. */
export function headlineOf(alert, lines) {
    const title = alert.text && alert.title.startsWith(t('alert.title')) ? '' : alert.title;
    const parts = isOwnAlert(alert) || !title ? [title, alert.text] : [title];
    const headline = parts.join(' ').replace(/\s+/g, ' ').trim();
    const subject = subjectOf(alert, lines);
    return subject ? t('alert.about', { subject, headline }) : headline;
}
