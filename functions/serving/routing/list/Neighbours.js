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
        const walk = end.walks.get(list.poles[position]);
        if (walk && list.flags[position] & direction.enterFlag) {
            latest = Math.max(latest, list.enterTime(direction, index, position) - walk.minutes);
        }
    }
    return direction.sign * (latest + 1);
}

/** The arrive-by minute that finds the routes before a list's soonest by bus, and the depart-at minute for those after. */
export function neighbouringMinutes({ origin, destination }, { routes, query }) {
    const byBus = routes.filter(route => route.buses > 0);
    const usable = byBus.filter(route => !route.hasOvernightWait);
    const route = minBy(usable.length > 0 ? usable : byBus, each => endTimeOf(each, query.direction));
    return (
        route && {
            earlier: minuteThatMisses(query, route.rides.at(-1), destination, BACKWARDS),
            later: minuteThatMisses(query, route.rides[0], origin, FORWARDS)
        }
    );
}
