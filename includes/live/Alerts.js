import { MINUTE_MS } from '../../functions/common/Time.js';
import { dotted } from '../text/Format.js';
import { lineTag } from '../text/LineWords.js';
import { t } from '../text/Text.js';

/** Alerts outlast a short loss of signal, but those of an answer older than this may well have ended. */
const ALERTS_CURRENT_MS = 30 * MINUTE_MS;

const MOST_LINES_NAMED = 3;

export const areAlertsCurrent = (fetchedAt, nowMs) => nowMs - Date.parse(fetchedAt) <= ALERTS_CURRENT_MS;

export const alertsOfBus = (alerts, bus) => alerts.filter(alert => bus.alertIds?.includes(alert.id));

export const alertsOfLines = (alerts, lineIds) =>
    alerts.filter(alert => alert.lineIds.some(id => lineIds.includes(id)));

/** It is about this very stop or bus. */
export const isOwnAlert = alert => alert.scope === 'stop' || alert.scope === 'bus';

/** A general notice, which changes nothing about the rider's bus as far as its feed says. */
export const isGeneralAlert = alert => alert.level === 'info' && !isOwnAlert(alert);

/** Which of the `lines` on a screen an alert is about, if that is only a few of them. */
export function linesOfAlert(alert, lines) {
    const own = lines.filter(line => alert.lineIds.includes(line.id));
    const isFew = alert.scope !== 'operator' && own.length < lines.length && own.length <= MOST_LINES_NAMED;
    return isFew ? dotted(...new Set(own.map(lineTag))) : '';
}

/** An alert in one sentence. Titles are often just お知らせ, so one about this stop or bus goes on with its text. */
export function headlineOf(alert, lines) {
    const parts = isOwnAlert(alert) || !alert.title ? [alert.title, alert.text] : [alert.title];
    const headline = parts.join(' ').replace(/\s+/g, ' ').trim();
    const named = linesOfAlert(alert, lines);
    return named ? t('alert.about', { lines: named, headline }) : headline;
}
