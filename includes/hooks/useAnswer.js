import { keepPreviousData } from '@tanstack/react-query';

import { LIVE } from '../../functions/common/Limits.js';
import { isoAt, MINUTE_MS } from '../../functions/common/Time.js';
import { isUsable } from '../offline/OfflineCache.js';
import { useServices } from '../Services.js';
import { useQueriesWhileShown, useQueryWhileShown } from './useWhileShown.js';

const SCHEDULE_STALE_MS = 30 * MINUTE_MS;

/** A screen that opens on a live answer this new does not ask for it again. */
const LIVE_STALE_MS = 10_000;

/**
 * React Query's options for a request, which is `[endpoint name, params, options]`. With a `cacheKey` the answer is
 * saved for offline use and shown at once from there. An `isLive` answer is fetched again every 30 s. With
 * `keepsLast` the previous answer stays on screen while new params load. One that `isUnused` for now redraws nothing
 * when it comes.
 */
export function answerQuery(
    { api, cache, clock, entitlement },
    name,
    params,
    { cacheKey, isLive = false, keepsLast = false, isUnused = false, enabled = true } = {}
) {
    return {
        queryKey: [name, params],
        async queryFn({ signal }) {
            const answer = await api[name](params, cacheKey ? undefined : signal).catch(error => {
                if (error.code === 'premium_required') {
                    entitlement.refresh();
                }
                throw error;
            });
            if (cacheKey) {
                cache.write(cacheKey, answer);
            }
            return { answer, fetchedAt: isoAt(clock.now()) };
        },
        enabled,
        initialData: cacheKey && (() => cache.read(cacheKey, api[name].schema)),
        initialDataUpdatedAt: 0,
        placeholderData: keepsLast ? keepPreviousData : undefined,
        notifyOnChangeProps: isUnused ? [] : undefined,
        staleTime: isLive ? LIVE_STALE_MS : SCHEDULE_STALE_MS,
        refetchInterval: isLive ? LIVE.refreshMs : SCHEDULE_STALE_MS
    };
}

export const stopRequest = stopId => ['stop', { stopId }, { cacheKey: `stop.${stopId}` }];

/**
 * A result: the `answer` and when it was `fetchedAt` (ISO), both undefined until there is one; the last fetch's
 * `error`; and `retry()`. It `isCurrent` unless the answer came from the offline cache.
 */
function resultOf(query, nowMs) {
    const { answer, fetchedAt } = query.data && isUsable(query.data, nowMs) ? query.data : {};
    return {
        answer,
        fetchedAt,
        error: query.error,
        isCurrent: query.dataUpdatedAt > 0,
        retry: () => query.refetch({ cancelRefetch: false })
    };
}

/** The result of a request. Nothing is fetched while the screen is hidden. */
export function useAnswer(name, params, options) {
    const services = useServices();
    const query = useQueryWhileShown(answerQuery(services, name, params, options));
    return resultOf(query, services.clock.now());
}

/** The results of several requests. */
export function useAnswers(requests) {
    const services = useServices();
    const queries = useQueriesWhileShown(requests.map(request => answerQuery(services, ...request)));
    return queries.map(query => resultOf(query, services.clock.now()));
}
