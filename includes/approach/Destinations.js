import { groupBy, sortBy } from '../../functions/common/Lists.js';
import { rankByName } from '../../functions/common/matching/Matcher.js';
import { isSameStop } from '../../functions/common/StopIds.js';

/**
 * The reachable `stops` that match some typed text, best match first and then the `recents` in their order. Each says
 * whether it `isRecent` and whether it `hasNamesake` among them.
 */
export function suggestDestinations(stops, recents, text) {
    const namesakes = groupBy(stops, stop => stop.name);
    const marked = stops.map(stop => {
        const recency = recents.findIndex(recent => recent.name === stop.name && isSameStop(recent.id, stop.id));
        return { ...stop, recency, isRecent: recency >= 0, hasNamesake: namesakes.get(stop.name).length > 1 };
    });
    const recentFirst = sortBy(marked, stop => (stop.isRecent ? stop.recency : recents.length));
    return rankByName(recentFirst, text, stop => [stop.name, stop.reading]);
}
