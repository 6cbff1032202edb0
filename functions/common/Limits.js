export const PLAN_LIMITS = {
    free: { clips: 3, lines: 1, timetableMinutes: 3 * 60, daysAhead: 7 },
    premium: { clips: 20, lines: 6, timetableMinutes: Infinity, daysAhead: Infinity }
};

export const limitsFor = premium => (premium ? PLAN_LIMITS.premium : PLAN_LIMITS.free);

export const CLIP_NAME_LENGTH = 30;
export const NEARBY = { meters: 800, stops: 3, laterBuses: 5 };
export const NEAREST_RIDES = 5;
export const HIGHWAY_DAYS_AHEAD = 60;
export const SEARCH_TEXT_LENGTH = 100;

export const WALK = { metersPerMinute: 80, maxMeters: 1000 };
export const walkMinutes = meters => Math.ceil(meters / WALK.metersPerMinute);

export const ROUTE = {
    results: 5,
    maxBuses: 5,
    horizonMinutes: 24 * 60,
    transferMinutes: 3,
    stayAboardMinutes: 10,
    longWaitMinutes: 60,
    maxWaitMinutes: 3 * 60
};

export const LIVE = { freshMs: 2 * 60_000, silentVehicleMs: 10 * 60_000, dueMinutes: 60, refreshMs: 30_000 };
