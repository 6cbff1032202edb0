import { ROUTE } from '../../../common/Limits.js';
import { range } from '../../../common/Lists.js';
import { ALIGHT, BOARD } from '../../../network/CallFlags.js';
import { callsAt } from '../model/Ends.js';
import { throughTrips } from '../runs/ThroughTrips.js';
import { FORWARDS } from '../model/Directions.js';
import { distancesTo } from '../search/LineDistances.js';

/** Whether lines lead from one end to the other at all, whatever their days and times. A breadth-first search. */
function areJoined({ network, origin, destination }) {
    const { callPole, callFlags, callPattern, poleCalls, walkStarts, walkPole } = network;
    const { patternCallStarts, patternTripStarts, tripPattern } = network;
    const { onward, continues } = throughTrips(network, FORWARDS);
    const distances = distancesTo(network, destination);
    let busesLeft = ROUTE.maxBuses;
    const isRidden = new Uint8Array(callPole.length);
    const isReady = new Uint8Array(walkStarts.length);
    const arrived = new Set();

    function rideFrom(boardCall) {
        const pattern = callPattern[boardCall];
        const lastCall = patternCallStarts[pattern + 1] - 1;
        let call = boardCall;
        while (call < lastCall && !isRidden[call]) {
            isRidden[call++] = 1;
            if (callFlags[call] & ALIGHT) {
                arrived.add(callPole[call]);
            }
        }
        if (call === lastCall && continues[pattern]) {
            range(patternTripStarts[pattern], patternTripStarts[pattern + 1])
                .flatMap(trip => onward.get(trip) ?? [])
                .forEach(({ to }) => rideFrom(patternCallStarts[tripPattern[to]]));
        }
    }

    function boardAt(pole) {
        if (!isReady[pole]) {
            isReady[pole] = 1;
            for (let at = poleCalls.starts[pole]; at < poleCalls.starts[pole + 1]; at++) {
                const call = poleCalls.items[at];
                if (callFlags[call] & BOARD && distances.busesFrom(callPattern[call]) <= busesLeft) {
                    rideFrom(call);
                }
            }
        }
    }

    origin.walks.forEach(({ pole }) => boardAt(pole));
    let walkedFrom = 0;
    while (--busesLeft > 0) {
        const poles = [...arrived].slice(walkedFrom);
        walkedFrom = arrived.size;
        for (const pole of poles) {
            for (let walk = walkStarts[pole]; walk < walkStarts[pole + 1]; walk++) {
                boardAt(walkPole[walk]);
            }
        }
    }
    return [...destination.walks.keys()].some(pole => arrived.has(pole));
}

/** Whether a day's timetable is out for any bus at each end. */
export const isPublished = ({ network, origin, destination }, day) =>
    [origin, destination].every(end =>
        callsAt(network, end).some(call => network.isPublished(network.lineOfCall(call), day))
    );

/** The `reason` of an answer without routes. */
export function whyNoRoute(context, day) {
    if (context.origin.walks.size === 0) {
        return 'no_stop_near_origin';
    }
    if (context.destination.walks.size === 0) {
        return 'no_stop_near_destination';
    }
    if (!isPublished(context, day)) {
        return 'not_published';
    }
    return areJoined(context) ? 'no_service' : 'not_connected';
}
