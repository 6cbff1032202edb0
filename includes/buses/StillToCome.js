import { expectedMs, isStillToCome } from '../../functions/common/Buses.js';
import { sortBy } from '../../functions/common/Lists.js';

/** The buses that have not left, in the order in which they are expected. */
export const stillToCome = (buses, nowMs) =>
    sortBy(
        buses.filter(bus => isStillToCome(bus, nowMs)),
        expectedMs
    );
