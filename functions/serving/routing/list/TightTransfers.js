import { ensure } from '../../../common/Lists.js';
import { ALIGHT, BOARD } from '../../../network/CallFlags.js';
import { FORWARDS, NEVER } from '../model/Directions.js';
import { endAtPole } from '../model/Ends.js';
import { changeQuery, createQuery } from '../search/Queries.js';
import { soonestRoutes } from '../search/SearchRoutes.js';

/** A transfer with no more than this in hand can be lost to one red light. */
export const LITTLE_SPARE_MINUTES = 2;

/** A miss that delays a rider by more than this is worth a warning, and a search for another way. */
export const COSTLY_MISS_MINUTES = 30;

const NO_WAY = { departure: NEVER, arrival: NEVER };

/** The `{departure, arrival}` of the next bus between a ride's two poles, from a minute on. */
function nextBusLike({ network, runs }, ride, minute) {
    let best = NO_WAY;
    runs.eachEntry(network.callPole[ride.boardCall], BOARD, (list, position) => {
        const alighting = list.positionAfter(position, at => list.poleAt(at) === network.callPole[ride.alightCall]);
        const index = list.firstFrom(FORWARDS, position, Math.min(minute, NEVER));
        if (alighting >= 0 && list.hasFlag(alighting, ALIGHT) && list.arrival(index, alighting) < best.arrival) {
            best = { departure: list.departure(index, position), arrival: list.arrival(index, alighting) };
        }
    });
    return best;
}

/** The rest of a route from ride number `at`, on the next buses between the same poles. */
function sameWayLater(query, { rides, transfers, arrival }, at) {
    const first = nextBusLike(query, rides[at], query.minute);
    let last = first;
    for (let next = at + 1; next < rides.length; next++) {
        last = nextBusLike(query, rides[next], last.arrival + (transfers[next]?.needs ?? 0));
    }
    return { departure: first.departure, arrival: last.arrival + arrival - rides.at(-1).arrival };
}

/** The routes of a list often share a connection, and the lead's is judged twice, so a request searches once for each. */
function searchAfterMissing(query, { trip, day, extra, boardCall }, untilMinute) {
    const { network, pace, destination, memory } = query;
    // A search for the first or last bus may have left out the destination's farther poles.
    return ensure(memory.waysOn, [trip, day, extra, boardCall, untilMinute, destination.walks.size].join(), () =>
        soonestRoutes(
            changeQuery(query, { origin: endAtPole(network, network.callPole[boardCall], pace), untilMinute })
        )
    );
}

/** The way on, as `{departure, arrival}`, for a rider who just misses ride number `at`. Null if there is none. */
function wayOnAfterMissing(context, route, at) {
    const { network, destination } = context;
    const missed = route.rides[at];
    const pole = network.callPole[missed.boardCall];
    const afterwards = createQuery(context, { direction: FORWARDS, minute: missed.departure + 1 });
    const query = changeQuery(afterwards, { runs: afterwards.runs.without(missed) });
    const sameWay = sameWayLater(query, route, at);
    if (sameWay.arrival <= route.arrival + COSTLY_MISS_MINUTES) {
        return sameWay;
    }
    const walk = destination.walks.get(pole);
    const onFoot = walk ? { departure: query.minute, arrival: query.minute + walk.minutes } : NO_WAY;
    const known = onFoot.arrival < sameWay.arrival ? onFoot : sameWay;
    const untilMinute = Math.min(query.untilMinute, known.arrival - 1);
    const [better] = searchAfterMissing(query, missed, untilMinute);
    return better ?? (known.arrival <= query.untilMinute ? known : null);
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
