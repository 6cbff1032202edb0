/** A night coach that set out two days ago may still be on the road. */
const DAYS_KEPT = 2;

/**
 * Shares the calendar out among a feed's editions, so that no day has two. Each takes over from those published
 * before it on its own first day. A coming revision that claims to have begun already waits for the current one's end.
 */
export function editionsInService({ earlier, current, next }, today) {
    const published = [...earlier, current?.edition].filter(Boolean);
    const latest = published.at(-1);
    if (next && next.edition.key !== latest?.key) {
        const isDated = !latest || next.edition.firstDay > Math.max(latest.firstDay, next.seenOn);
        published.push({ ...next.edition, firstDay: isDated ? next.edition.firstDay : latest.lastDay + 1 });
    }
    const shared = published
        .map((edition, at) => ({
            ...edition,
            lastDay: Math.min(edition.lastDay, ...published.slice(at + 1).map(later => later.firstDay - 1))
        }))
        .filter(edition => edition.firstDay <= edition.lastDay);
    // An expired feed keeps its last edition, so that its stops can still say "not published yet".
    return shared.filter((edition, at) => edition.lastDay >= today - DAYS_KEPT || at === shared.length - 1);
}
