import { ROUTE, WALK } from '../../../common/Limits.js';
import { ensure } from '../../../common/Lists.js';
import { dayOfMinute } from '../../../common/Time.js';
import { RunTable } from '../runs/RunTable.js';

/**
 * What a request has worked out from its live data and fares: `runTables` by day, and `waysOn` after a missed bus (see
 * TightTransfers.js). It starts afresh when more data is loaded.
 */
export const emptyMemory = () => ({ runTables: new Map(), waysOn: new Map() });

/** A Query: all that one search depends on. The searches of a request share `context`, and each has its `own` rest. */
const queryOf = (context, own) => ({
    network: context.network,
    /** The live data, and the RunTable that follows from it. */
    view: context.view,
    runs: own.runs,
    fares: context.fares,
    /** The rider's Pace, and their `{sensible, thrifty}` goals. */
    pace: context.pace,
    goals: context.goals,
    /** Which of ALL_PRUNINGS are on. */
    prunings: context.prunings,
    memory: context.memory,
    /** Two Ends. */
    origin: context.origin,
    destination: context.destination,
    /** FORWARDS leaves at `minute` or later and arrives by `untilMinute`. BACKWARDS is the mirror of that. */
    direction: own.direction,
    minute: own.minute,
    untilMinute: own.untilMinute,
    maxBuses: own.maxBuses,
    /** The longest walk between two buses. */
    maxTransferMeters: own.maxTransferMeters
});

export function createQuery(
    context,
    { direction, minute, untilMinute = minute + direction.sign * ROUTE.horizonMinutes }
) {
    // A RunTable covers three days. The one that ends with the horizon also holds the asked time.
    const day = dayOfMinute(untilMinute) - direction.sign;
    const runs = ensure(context.memory.runTables, day, () => new RunTable(context.network, day, context.view));
    return queryOf(context, {
        runs,
        direction,
        minute,
        untilMinute,
        maxBuses: ROUTE.maxBuses,
        maxTransferMeters: WALK.maxMeters
    });
}

/** A Query with some changes. Unlike a spread, this keeps all Queries of one shape, which V8 reads much faster. */
export const changeQuery = (query, changes) => Object.assign(queryOf(query, query), changes);
