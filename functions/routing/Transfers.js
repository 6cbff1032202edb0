import { ROUTE, WALK, walkMinutes } from '../common/Limits.js';

/** More minutes than any search looks ahead. */
export const NEVER = 30_000;

/** The minutes that a change of bus takes, by the metres between its poles. */
export const TRANSFER_MINUTES = new Uint8Array(WALK.maxMeters + 1).map((_, meters) =>
    Math.max(ROUTE.transferMinutes, walkMinutes(meters))
);

/** The stored walk between two poles. */
export function transferWalk({ walkStarts, walkPole, walkMeters, walkFollowsStreets }, from, to) {
    const walk = walkPole.indexOf(to, walkStarts[from]);
    return { meters: walkMeters[walk], followsStreets: walkFollowsStreets[walk] === 1 };
}
