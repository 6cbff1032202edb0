import { useAnswers } from '../hooks/useAnswer.js';
import { isGone, weekCacheKey } from './Weeks.js';

export const weekRequest = (stopId, lineId) => ['week', { stopId, lineId }, { cacheKey: weekCacheKey(stopId, lineId) }];

/**
 * The coming week of each chosen line, fetched one line at a time so that it needs no premium. `weeks` waits for
 * them all, since a missing line would look like missing buses, but leaves out those that a revision has ended.
 * With a `date` the weeks hold that day too, and are not saved.
 */
export function useWeeks({ stopId, directions }, date) {
    const requestFor = lineId => (date ? ['week', { stopId, lineId, date }] : weekRequest(stopId, lineId));
    const results = useAnswers(Object.keys(directions).map(requestFor));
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
