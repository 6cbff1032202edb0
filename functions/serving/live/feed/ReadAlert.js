import { readLink } from '../../../gtfs/Values.js';
import { digest } from '../../../storage/Digest.js';
import { EFFECT, msOfField, SEVERITY } from './Schema.js';

const LONGEST_TEXT = 4000;

/** What to call an alert that has an effect and no words. */
const EFFECT_TITLES = {
    [EFFECT.NO_SERVICE]: '運休・休止のお知らせ',
    [EFFECT.REDUCED_SERVICE]: '減便のお知らせ',
    [EFFECT.SIGNIFICANT_DELAYS]: '大幅な遅れのお知らせ',
    [EFFECT.DETOUR]: '迂回運行のお知らせ',
    [EFFECT.STOP_MOVED]: 'バス停移設のお知らせ'
};

/** Words that say a stop cannot be used, and words that say this is over. */
const CLOSED =
    /休止|閉鎖|廃止|(?:停車|経由)(?:いた|致)?しません|[止停]まりません|(?:利用|使用|乗降)(?:になれ|でき|いただけ)ません/;
const REOPENED = /(?:再開|解除)(?:(?:いた|致)?しました|のお知らせ|について)/;

function inJapanese(text) {
    const translations = text?.translation ?? [];
    const chosen =
        translations.find(each => /^ja(-jp)?$/i.test(each.language)) ??
        translations.find(each => !each.language) ??
        translations[0];
    return (chosen?.text ?? '').slice(0, LONGEST_TEXT).trim();
}

/** One producer writes links into its text as `[[words>address]]`. */
const WIKI_LINK = /\[\[([^[\]>]*)>([^[\]]*)\]\]/g;

const readPeriods = ranges =>
    ranges.length === 0
        ? null
        : ranges.map(({ start, end }) => ({ fromMs: msOfField(start) || -Infinity, toMs: msOfField(end) || Infinity }));

/** An EntitySelector with its trip's fields beside the others, and its `scope`: the narrowest thing that it names. */
function readSelector({ agencyId, routeId, routeType = null, directionId, stopId, trip }) {
    const selector = {
        agencyId,
        routeType,
        stopId,
        routeId: routeId || trip?.routeId,
        directionId: directionId ?? trip?.directionId ?? null,
        tripId: trip?.tripId,
        startTime: trip?.startTime,
        startDate: trip?.startDate
    };
    const named = { bus: selector.tripId || selector.startTime, stop: stopId, line: selector.routeId };
    return { ...selector, scope: Object.keys(named).find(scope => named[scope]) ?? 'operator' };
}

/**
 * A GTFS-Realtime alert in our terms.
 *
 *     id                 the same for all alerts with the same words, so that a rider reads them once
 *     title, text, url   plain text, and a web link or null
 *     stopsService       its effect is NO_SERVICE
 *     suggestsClosure    it is a detour or speaks of a closure, so a stop that it selects may not be served
 *     level              `severe`, `warning` or `info` if it says which; else null, and its scope decides
 *     shownDuring        `[{fromMs, toMs}]`, the end not included; null for as long as the feed lists it
 *     appliesDuring      likewise, for the buses that it affects
 *     selectors          see `readSelector`
 */
export function readAlert(alert) {
    const { effect, severityLevel, informedEntity } = alert;
    const description = inJapanese(alert.descriptionText) || inJapanese(alert.causeDetail);
    const heading = inJapanese(alert.headerText) || inJapanese(alert.effectDetail) || (EFFECT_TITLES[effect] ?? '');
    const [title, text] = [heading, description].map(words => words.replace(WIKI_LINK, '$1'));
    const [firstLink] = description.matchAll(WIKI_LINK);
    const [active, impact] = [alert.activePeriod, alert.impactPeriod].map(readPeriods);
    const levels = {
        severe: effect === EFFECT.NO_SERVICE || severityLevel === SEVERITY.SEVERE,
        warning:
            [EFFECT.REDUCED_SERVICE, EFFECT.SIGNIFICANT_DELAYS].includes(effect) || severityLevel === SEVERITY.WARNING,
        info: severityLevel === SEVERITY.INFO
    };
    return {
        id: digest(`${title}\n${text}`),
        title,
        text,
        url: readLink(inJapanese(alert.url) || firstLink?.[2]),
        stopsService: effect === EFFECT.NO_SERVICE,
        suggestsClosure: (effect === EFFECT.DETOUR || CLOSED.test(title + text)) && !REOPENED.test(title + text),
        level: Object.keys(levels).find(level => levels[level]) ?? null,
        shownDuring:
            readPeriods(alert.communicationPeriod) ??
            active ??
            impact?.map(({ toMs }) => ({ fromMs: -Infinity, toMs })) ??
            null,
        appliesDuring: impact ?? active,
        selectors: (informedEntity.length > 0 ? informedEntity : [{}]).map(readSelector)
    };
}

/** Whether any of an alert's periods touches the time from `fromMs` to `toMs`. */
export const overlaps = (periods, fromMs, toMs = fromMs) =>
    periods === null || periods.some(period => period.fromMs <= toMs && fromMs < period.toMs);
