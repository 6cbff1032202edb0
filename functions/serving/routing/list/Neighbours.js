import { minBy } from '../../../common/Lists.js';
import { endTimeOf } from '../model/Routes.js';
import { BACKWARDS, FORWARDS, inOrder } from '../model/Directions.js';

/** The minute from which a search in this direction can no longer catch a ride's run, at any pole of an end. */
function minuteThatMisses({ runs }, ride, end, direction) {
    const { list, index } = runs.find(ride);
    const [, leaveCall] = inOrder(direction, ride.boardCall, ride.alightCall);
    let latest = -Infinity;
    for (
        let position = list.firstPosition(direction);
        position !== leaveCall - list.firstCall;
        position += direction.sign
    ) {
        const walk = end.walks.get(list.poleAt(position));
        if (walk && list.hasFlag(position, direction.enterFlag)) {
            latest = Math.max(latest, list.enterTime(direction, index, position) - walk.minutes);
        }
    }
    return direction.sign * (latest + 1);
}

/**
 * The arrive-by minute that finds the routes before a list's, and the depart-at minute for those after. A step further
 * from the asked time passes the recommended route, so that another leads. A step back passes the soonest.
 */
export function neighbouringMinutes({ origin, destination }, { routes, query }) {
    const byBus = routes.filter(route => route.buses > 0);
    if (byBus.length === 0) {
        return null;
    }
    const [lead] = byBus;
    const usable = byBus.filter(route => !route.hasOvernightWait);
    const soonest = minBy(usable, route => endTimeOf(route, query.direction)) ?? lead;
    const [first, last] = inOrder(query.direction, soonest, lead);
    return {
        earlier: minuteThatMisses(query, first.rides.at(-1), destination, BACKWARDS),
        later: minuteThatMisses(query, last.rides[0], origin, FORWARDS)
    };
}
