import { ROUTE, walkMinutes } from '../../common/Limits.js';
import { range } from '../../common/Lists.js';
import { isoOfMinute } from '../../common/Time.js';
import { digest } from '../../storage/Digest.js';
import { toPath } from '../../containers/PackedPaths.js';
import { stopIdOf } from '../stops/StopLookup.js';
import { presentBoarding } from '../timetable/PresentBoarding.js';
import { TRANSFER_MINUTES } from './Transfers.js';

/** With a live bus involved, a change that has no more than this in hand can be lost to one red light. */
const TIGHT_SPARE_MINUTES = 2;

function placeOfCall(network, call) {
    const stop = network.stopOfCall(call);
    const { lat, lon } = network.polePosition(network.callPole[call]);
    return {
        kind: 'stop',
        label: network.stopName(stop),
        lat,
        lon,
        stopId: stopIdOf(network, stop),
        pole: network.poleLabelOfCall(call)
    };
}

function busLeg(network, journey, at, live) {
    const ride = journey.rides[at];
    const before = journey.rides[at - 1];
    const firstCall = network.patternCallStarts[network.tripPattern[ride.trip]];
    const calls = range(ride.boardCall, ride.alightCall + 1);
    const positions = calls.map(call => network.polePosition(network.callPole[call]));
    const spare = before && ride.departure - before.arrival - TRANSFER_MINUTES[journey.walks[at].meters];
    return Object.assign(presentBoarding(network, ride, live.view), journey.fares[at], {
        type: 'bus',
        from: placeOfCall(network, ride.boardCall),
        to: placeOfCall(network, ride.alightCall),
        departAt: isoOfMinute(ride.departure),
        arriveAt: isoOfMinute(ride.arrival),
        scheduledArriveAt: isoOfMinute(network.arrivalMinute(ride, ride.alightCall)),

        stayAboard: ride.stayAboard,
        waitMinutes: Math.max(0, journey.waits[at]),
        tightTransfer: at > 0 && !ride.stayAboard && spare <= (live.timing.isChanged(before) ? TIGHT_SPARE_MINUTES : 0),
        calls: [ride.boardCall - firstCall, ride.alightCall - firstCall],
        path: toPath(positions),
        passing: calls.slice(1, -1).map(call => ({
            stopId: stopIdOf(network, network.stopOfCall(call)),
            name: network.stopName(network.stopOfCall(call)),
            time: isoOfMinute(live.timing.departure(ride, call))
        }))
    });
}

/** The corners of a journey's walk number `at`, which goes from one place to another along streets. */
async function streetPath(network, journey, at, { from, to }, { origin, destination }) {
    if (at === 0) {
        return origin.reach.pathTo(to);
    }
    if (at === journey.rides.length) {
        return destination.reach.pathTo(from).reverse();
    }
    return (await network.streets.reachFrom([from], journey.walks[at].meters + 1)).pathTo(to);
}

async function presentRoute(network, journey, request) {
    const { rides, walks } = journey;
    const buses = rides.map((_, at) => busLeg(network, journey, at, request.live));
    const endAt = ({ kind, label, stopId }, { lat, lon }) => ({ kind, label, lat, lon, stopId, pole: null });
    const legs = [];
    for (const [at, walk] of walks.entries()) {
        const from = buses[at - 1]?.to ?? endAt(request.from, walk.origin);
        const to = buses[at]?.from ?? endAt(request.to, walk.destination ?? walk.origin);
        const departure = rides[at - 1]?.arrival ?? journey.departure;
        if (walk.meters > 0 || rides.length === 0) {
            const showsStreets = walk.followsStreets && (await request.isPremium());
            legs.push({
                type: 'walk',
                from,
                to,
                departAt: isoOfMinute(departure),
                arriveAt: isoOfMinute(departure + walkMinutes(walk.meters)),
                lineId: null,
                fareYen: null,
                distanceMeters: walk.meters,
                followsStreets: walk.followsStreets,
                path: toPath(showsStreets ? await streetPath(network, journey, at, { from, to }, request) : [from, to])
            });
        }
        if (buses[at]?.stayAboard && rides[at].departure < departure) {
            // Seconds round the arrival up and the departure down, but it is one bus at one moment.
            buses[at].departAt = isoOfMinute(departure);
        }
        legs.push(...buses.slice(at, at + 1));
    }
    return {
        id: digest(journey.key),
        legs,
        departAt: isoOfMinute(journey.departure),
        arriveAt: isoOfMinute(journey.arrival),
        totalFareYen: journey.totalFareYen,
        lowestTotalFareYen: journey.lowestTotalFareYen,
        transfers: journey.transfers,
        walkMinutes: journey.walkMinutes,
        longWait: Math.max(...journey.waits) > ROUTE.longWaitMinutes,
        merits: journey.merits
    };
}

export const presentRoutes = (network, journeys, request) =>
    Promise.all(journeys.map(journey => presentRoute(network, journey, request)));
