import { unique } from '../../common/Lists.js';

/** A night coach that set out two days ago may still be on the road. */
const DAYS_KEPT = 2;

/** An edition that has served for longer is no special timetable, so those that it replaced never resume. */
const LONGEST_SPECIAL_DAYS = 31;

/** The edition that serves a day: the strongest of those that cover it. */
export const editionOn = (editions, day) =>
    editions.findLast(edition => edition.firstDay <= day && day <= edition.lastDay);

/** Shares the calendar out among a feed's editions, as `{edition, firstDay, lastDay}` in date order. */
export function spansInService(editions, today) {
    const changes = unique(editions.flatMap(edition => [edition.firstDay, edition.lastDay + 1])).sort((a, b) => a - b);
    const spans = [];
    for (const [at, firstDay] of changes.entries()) {
        const [edition, lastDay] = [editionOn(editions, firstDay), changes[at + 1] - 1];
        if (edition && spans.at(-1)?.edition === edition) {
            spans.at(-1).lastDay = lastDay;
        } else if (edition) {
            spans.push({ edition, firstDay, lastDay });
        }
    }
    // An expired feed keeps its last edition, so that its stops can still say "not published yet".
    return spans.filter((span, at) => span.lastDay >= today - DAYS_KEPT || at === spans.length - 1);
}

/**
 * Adds an edition as the strongest. A coming revision that starts after it still takes over on its own first day, and
 * a special timetable that has begun runs to its end.
 */
export function withEdition(editions, added) {
    const others = editions.filter(edition => edition.key !== added.key);
    const isSpecial = ({ firstDay, lastDay }) => lastDay < added.lastDay && lastDay - firstDay < LONGEST_SPECIAL_DAYS;
    const follows = edition =>
        edition.isComing &&
        edition.firstDay > added.firstDay &&
        (edition.firstDay > added.takenOn || isSpecial(edition));
    return [...others.filter(edition => !follows(edition)), added, ...others.filter(follows)];
}

/** The editions that may still serve a day. The one at the main URL, `currentKey`, can always resume. */
export function withoutSpent(editions, currentKey, today) {
    const hasSettled = ({ firstDay, lastDay, takenOn }) =>
        Math.min(today, lastDay) - Math.max(firstDay, takenOn) > LONGEST_SPECIAL_DAYS;
    const settled = editions.findLastIndex(hasSettled);
    const candidates = editions.filter((edition, at) => at >= settled || edition.key === currentKey);
    const spans = spansInService(candidates, today);
    return candidates.filter(edition => spans.some(span => span.edition === edition));
}
