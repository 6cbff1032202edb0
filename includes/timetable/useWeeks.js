import { isGone, weekCacheKey } from './Weeks.js';
import { useAnswers } from '../hooks/useAnswer.js';

export const weekCall = (stopId, lineId) => ['week', { stopId, lineId }, { cacheKey: weekCacheKey(stopId, lineId) }];

/**
 * The coming week of each chosen line, fetched one line at a time so that it needs no premium. `weeks` waits for
 * them all, since a missing line would look like missing buses, but leaves out those that a revision has ended.
 */
export function useWeeks({ stopId, directions }) {
    const results = useAnswers(Object.keys(directions).map(lineId => weekCall(stopId, lineId)));
    const served = results.filter(
        ({ answer, error }) => error?.code !== 'not_found' && !(answer && isGone(answer, directions))
    );
    return {
        weeks: served.every(result => result.answer) ? served.map(result => result.answer) : undefined,
        hasGoneLines: served.length < results.length,
        fetchedAt: served.map(result => result.fetchedAt).sort()[0],
        error: served.find(result => result.error)?.error,
        retry: () => Promise.all(results.map(result => result.retry()))
    };
}
