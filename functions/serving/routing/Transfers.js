import { ROUTE, WALK, walkMinutes } from '../../common/Limits.js';

/** More minutes than any search looks ahead. */
export const NEVER = 30_000;

/** The minutes that a change of bus takes, by the metres between its poles. */
export const TRANSFER_MINUTES = new Uint8Array(WALK.maxMeters + 1).map((_, meters) =>
    Math.max(ROUTE.transferMinutes, walkMinutes(meters))
);

const NO_WALK = { meters: 0, followsStreets: false };

/** The stored walk from each of a journey's rides to the next. */
export function walksBetween({ callPole, walkStarts, walkPole, walkMeters, walkFollowsStreets }, rides) {
    return rides.slice(1).map((ride, at) => {
        if (ride.stayAboard) {
            return NO_WALK;
        }
        const walk = walkPole.indexOf(callPole[ride.boardCall], walkStarts[callPole[rides[at].alightCall]]);
        return { meters: walkMeters[walk], followsStreets: walkFollowsStreets[walk] === 1 };
    });
}
