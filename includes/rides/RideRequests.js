// A pair is `{from, to}`, two Stops with at least an `id` and a `name`.

const idsOf = ({ from, to }) => ({ fromStopId: from.id, toStopId: to.id });
const keyOf = (kind, params) => [kind, ...Object.values(params)].join('.');

/** A pair's next five rides, or those of `when`: `{mode, time}` or `{date}`. */
export function ridesRequest(pair, when, options) {
    const params = { ...idsOf(pair), ...when };
    return ['stopToStop', params, { cacheKey: keyOf('rides', params), isLive: true, ...options }];
}

/** A pair's coming week. It is for premium riders. */
export const rideWeekRequest = (pair, enabled) => [
    'rideWeek',
    idsOf(pair),
    { cacheKey: keyOf('rideWeek', idsOf(pair)), enabled }
];
