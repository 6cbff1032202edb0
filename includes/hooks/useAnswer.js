import { keepPreviousData, useQueries, useQuery } from '@tanstack/react-query';

import { LIVE } from '../../functions/common/Limits.js';
import { isoAt, MINUTE_MS } from '../../functions/common/Time.js';
import { isUsable } from '../OfflineCache.js';
import { useServices } from '../Services.js';
import { useWhileShown } from './useWhileShown.js';

const SCHEDULE_STALE_MS = 30 * MINUTE_MS;

/**
 * React Query's options for a call of the backend. With a `cacheKey` its answer is kept for offline use and shown
 * at once from there. An `isLive` answer is fetched again every 30 s.
 */
export function answerQuery(
    { api, cache, clock, entitlement },
    name,
    params,
    { cacheKey, isLive = false, keepsLast = false, enabled = true } = {}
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
        staleTime: isLive ? 0 : SCHEDULE_STALE_MS,
        refetchInterval: isLive ? LIVE.refreshMs : SCHEDULE_STALE_MS
    };
}

export const stopCall = stopId => ['stop', { stopId }, { cacheKey: `stop.${stopId}` }];

function present(query, nowMs) {
    const { answer, fetchedAt } = query.data && isUsable(query.data, nowMs) ? query.data : {};
    return {
        answer,
        fetchedAt,
        error: query.error,
        isCurrent: query.dataUpdatedAt > 0,
        retry: () => query.refetch({ cancelRefetch: false })
    };
}

/**
 * `{answer, fetchedAt, isCurrent, error, retry}` of a call. An answer from the offline cache is not current.
 * Nothing is fetched while the screen is hidden.
 */
export function useAnswer(name, params, options) {
    const services = useServices();
    const [query] = useWhileShown([answerQuery(services, name, params, options)]);
    return present(useQuery(query), services.clock.now());
}

/** The same for several calls, each `[name, params, options]`. */
export function useAnswers(calls) {
    const services = useServices();
    const queries = useWhileShown(calls.map(call => answerQuery(services, ...call)));
    return useQueries({ queries }).map(query => present(query, services.clock.now()));
}
