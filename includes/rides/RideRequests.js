// A pair is `{from, to}`, two Stops with at least an `id` and a `name`.

const idsOf = pair => ({ fromStopId: pair?.from.id, toStopId: pair?.to.id });
const keyOf = (kind, params) => [kind, ...Object.values(params).filter(Boolean)].join('.');

/** A pair's next five rides, or those that `more` params ask for. Without a pair nothing is fetched. */
export function ridesRequest(pair, more, options) {
    const params = { ...idsOf(pair), ...more };
    return ['stopToStop', params, { cacheKey: keyOf('rides', params), enabled: Boolean(pair), ...options }];
}

/** What is kept of a pair for offline use: its coming week for a premium rider, and else its next five rides. */
export const offlineRidesRequest = (pair, isPremium, options) =>
    isPremium
        ? ['rideWeek', idsOf(pair), { cacheKey: keyOf('rideWeek', idsOf(pair)), enabled: Boolean(pair), ...options }]
        : ridesRequest(pair, {}, options);

export const destinationsRequest = stopId => ['destinations', { stopId }, { cacheKey: `destinations.${stopId}` }];
