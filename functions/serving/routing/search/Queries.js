import { ROUTE, WALK } from '../../../common/Limits.js';
import { dayOfMinute } from '../../../common/Time.js';
import { RunTable } from '../runs/RunTable.js';

/**
 * A Query: all that one search depends on. The searches of a request share the first argument, and each changes the
 * rest as it needs.
 */
export function createQuery(
    { network, view, fares, pace, goals, prunings, origin, destination },
    { direction, minute, untilMinute = minute + direction.sign * ROUTE.horizonMinutes, missedRun }
) {
    // A RunTable covers three days. The one that ends with the horizon also holds the asked time.
    const middleDay = dayOfMinute(untilMinute) - direction.sign;
    return {
        network,
        /** The live data, and the RunTable that follows from it. */
        view,
        runs: new RunTable(network, middleDay, view, missedRun),
        fares,
        /** The rider's Pace, and their `{sensible, thrifty}` goals. */
        pace,
        goals,
        /** Which of ALL_PRUNINGS are on. */
        prunings,
        /** Two Ends. */
        origin,
        destination,
        /** FORWARDS leaves at `minute` or later and arrives by `untilMinute`. BACKWARDS is the mirror of that. */
        direction,
        minute,
        untilMinute,
        maxBuses: ROUTE.maxBuses,
        /** The longest walk between two buses. */
        maxTransferMeters: WALK.maxMeters
    };
}
