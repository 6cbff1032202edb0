import { ROUTE } from '../../../common/Limits.js';
import { endAtPole } from '../model/Ends.js';
import { createQuery } from '../search/Queries.js';
import { FORWARDS } from '../model/Directions.js';
import { soonestRoutes } from '../search/SearchRoutes.js';

/** A transfer with no more than this in hand can be lost to one red light. */
const LITTLE_SPARE_MINUTES = 2;

/** A miss that delays a rider by more than this is worth a warning, and a search of every other way. */
const COSTLY_MISS_MINUTES = 30;

/** The soonest way on, as `{departure, arrival}`, for a rider who just misses ride number `at`. Null if there is none. */
function wayOnAfterMissing(context, route, at) {
    const { network, pace, destination } = context;
    const ride = route.rides[at];
    const pole = network.callPole[ride.boardCall];
    const minute = ride.departure + 1;
    const fromPole = createQuery(
        { ...context, origin: endAtPole(network, pole, pace) },
        { direction: FORWARDS, minute }
    );
    const soonestWith = maxBuses => soonestRoutes({ ...fromPole, runs: fromPole.runs.without(ride), maxBuses })[0];

    const alike = soonestWith(route.transfers.slice(at).filter(Boolean).length);
    const byBus = alike?.arrival <= route.arrival + COSTLY_MISS_MINUTES ? alike : soonestWith(ROUTE.maxBuses);
    const onFoot = destination.walks.has(pole)
        ? { departure: minute, arrival: minute + destination.walks.get(pole).minutes }
        : null;
    return !byBus || onFoot?.arrival < byBus.arrival ? onFoot : byBus;
}

/** For each ride of a route, `{isTight, ifMissed}`: whether the transfer onto it deserves a warning, and what is next. */
export function judgeTransfers(context, route) {
    return route.transfers.map((transfer, at) => {
        if (!transfer || transfer.spare > LITTLE_SPARE_MINUTES) {
            return { isTight: false, ifMissed: null };
        }
        const wayOn = wayOnAfterMissing(context, route, at);
        const isCostly = !wayOn || wayOn.arrival > route.arrival + COSTLY_MISS_MINUTES;
        const isTight = transfer.spare === 0 || route.rides[at - 1].isLive || isCostly;
        return { isTight, ifMissed: isTight ? wayOn : null };
    });
}
