import { ROUTE } from '../../../common/Limits.js';
import { isoOfMinute } from '../../../common/Time.js';
import { toPath } from '../../../containers/PackedPaths.js';
import { digest } from '../../../storage/Digest.js';
import { reachFrom } from '../model/Ends.js';
import { judgeTransfers } from '../list/TightTransfers.js';
import { transferCountOf } from '../model/Routes.js';
import { presentBusLeg } from './BusLegs.js';

export const presentSpan = route =>
    route ? { departAt: isoOfMinute(route.departure), arriveAt: isoOfMinute(route.arrival) } : null;

/** The fields of a BusLeg that tell how the rider gets onto ride number `at` from the one before. */
function presentConnection({ rides, transfers }, at, { isTight, ifMissed }) {
    const [before, ride, transfer] = [rides[at - 1], rides[at], transfers[at]];
    if (ride.stayAboard) {
        // Seconds round an arrival up and a departure down, but one bus cannot leave before it has come in.
        const departure = Math.max(ride.departure, before.arrival);
        return { stayAboard: true, departAt: isoOfMinute(departure), waitMinutes: departure - before.arrival };
    }
    return (
        transfer && {
            waitMinutes: transfer.wait,
            overnightWait: transfer.isOvernight,
            transferMinutes: transfer.needs,
            spareMinutes: transfer.spare,
            tightTransfer: isTight,
            ifMissed: presentSpan(ifMissed)
        }
    );
}

/** The corners of a route's walk number `at`, along streets. */
async function streetPath({ network, origin, destination }, route, at, { from, to }) {
    if (at === 0) {
        return origin.reach.pathTo(to);
    }
    if (at === route.rides.length) {
        return destination.reach.pathTo(from).reverse();
    }
    return (await reachFrom(network, [from], route.walks[at].meters + 1)).pathTo(to);
}

const presentShortcut = (network, route) => ({
    ...presentSpan(route),
    fromName: network.stopName(network.stopOfCall(route.rides[0].boardCall)),
    toName: network.stopName(network.stopOfCall(route.rides.at(-1).alightCall)),
    walkMinutes: route.walkMinutes
});

const legEnd = ({ kind, label, stopId }, { lat, lon }) => ({ kind, label, lat, lon, stopId, pole: null });

/** A Route as the API gives it. `from` and `to` are the Places asked for, and `drawsWalks` adds paths along streets. */
export async function presentRoute(context, route, { from, to, drawsWalks }) {
    const { network, view, pace } = context;
    const { rides, walks } = route;
    const judged = judgeTransfers(context, route);
    const buses = rides.map((ride, at) =>
        Object.assign(presentBusLeg(network, ride, route.prices[at], view), presentConnection(route, at, judged[at]))
    );
    const legs = [];
    for (const [at, walk] of walks.entries()) {
        if (walk.meters > 0 || rides.length === 0) {
            const ends = {
                from: buses[at - 1]?.to ?? legEnd(from, walk.origin),
                to: buses[at]?.from ?? legEnd(to, walk.destination ?? walk.origin)
            };
            const departure = rides[at - 1]?.arrival ?? route.departure;
            const isDrawn = walk.followsStreets && drawsWalks;
            legs.push({
                type: 'walk',
                from: ends.from,
                to: ends.to,
                departAt: isoOfMinute(departure),
                arriveAt: isoOfMinute(departure + pace.walkMinutes[walk.meters]),
                lineId: null,
                fareYen: null,
                distanceMeters: walk.meters,
                followsStreets: walk.followsStreets,
                path: toPath(isDrawn ? await streetPath(context, route, at, ends) : [ends.from, ends.to])
            });
        }
        legs.push(...buses.slice(at, at + 1));
    }
    return {
        id: digest(route.runsKey, ...rides.map(ride => `${ride.boardCall} ${ride.alightCall}`)),
        legs,
        departAt: isoOfMinute(route.departure),
        arriveAt: isoOfMinute(route.arrival),
        totalFareYen: route.fareYen,
        lowestTotalFareYen: route.lowestFareYen,
        transfers: transferCountOf(route),
        walkMinutes: route.walkMinutes,
        longWait: route.longestWait > ROUTE.longWaitMinutes,
        overnightWait: route.hasOvernightWait,
        merits: route.merits,
        shortcut: route.shortcut && presentShortcut(network, route.shortcut)
    };
}
