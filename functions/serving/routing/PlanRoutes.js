import { timetableDayAt, timetableDayOfMinute, timetableSpan } from '../../common/Days.js';
import { ROUTE, walkMinutes } from '../../common/Limits.js';
import { range, sumOf } from '../../common/Lists.js';
import { isoOfMinute, minuteAt, minuteNotBefore } from '../../common/Time.js';
import { ALIGHT, BOARD } from '../../network/CallFlags.js';
import { loadFares } from '../fares/RideFares.js';
import { linesOfCalls, presentLinesOf } from '../stops/PresentLines.js';
import { createEnd } from './Ends.js';
import { findJourneys } from './Journeys.js';
import { presentRoutes } from './PresentRoutes.js';
import { selectJourneys } from './Selection.js';
import { Timing } from './Timing.js';

/** A replanned journey may use an operator whose live data is not in yet; this bounds the rounds of that. */
const MOST_PLANS = 3;

function anchorOf(mode, ms) {
    const { from, to } = timetableSpan(timetableDayAt(ms));
    const minute = { departure: minuteNotBefore(ms), arrival: minuteAt(ms), first: from, last: to }[mode];
    const isDayEdge = mode === 'first' || mode === 'last';
    return {
        minute,
        arriveBy: mode === 'arrival' || mode === 'last',
        horizon: isDayEdge ? to - from : ROUTE.horizonMinutes,
        isDayEdge
    };
}

const boardCalls = journeys => journeys.flatMap(journey => journey.rides.map(ride => ride.boardCall));

function callsNear({ poleCalls }, end) {
    return end.access.poles.flatMap(pole =>
        range(poleCalls.starts[pole], poleCalls.starts[pole + 1]).map(at => poleCalls.items[at])
    );
}

/** Plans with the live data of the operators at both ends, then again if another's has news of a bus that was chosen. */
async function findLiveJourneys(network, request, liveFeeds) {
    const linesOf = calls => (request.isNear ? linesOfCalls(network, calls) : []);
    async function liveFor(lines) {
        const view = await liveFeeds.viewOf(network, lines);
        return { lines, view, timing: new Timing(network, view.freshRuns()) };
    }
    const ends = request.isNear ? [request.origin, request.destination] : [];
    let live = await liveFor(ends.flatMap(end => linesOf(callsNear(network, end))));
    for (let plans = 1; ; plans++) {
        const { timing } = live;
        const { journeys, mayConnect } = findJourneys(network, { ...request, timing });
        const missing = plans < MOST_PLANS ? linesOf(boardCalls(journeys)).filter(line => live.view.lacks(line)) : [];
        if (missing.length > 0) {
            live = await liveFor([...live.lines, ...missing]);
        }
        const isNews = ride => missing.includes(network.lineOfCall(ride.boardCall)) && live.timing.isChanged(ride);
        if (!journeys.some(journey => journey.rides.some(isNews))) {
            return { journeys, mayConnect, live: { view: live.view, timing } };
        }
    }
}

async function withFares(network, journeys) {
    const fareOf = await loadFares(
        network,
        journeys.flatMap(journey => journey.rides)
    );
    return journeys.map(journey => {
        const fares = journey.rides.map(fareOf);
        const total = field => (fares.some(fare => fare[field] === null) ? null : sumOf(fares, fare => fare[field]));
        return Object.assign(journey, {
            fares,
            totalFareYen: total('fareYen'),
            lowestTotalFareYen: total('lowestFareYen')
        });
    });
}

function whyNoRoute(network, { origin, destination, minute }, mayConnect) {
    const day = timetableDayOfMinute(minute);
    const isPublished = end => callsNear(network, end).some(call => network.isPublished(network.lineOfCall(call), day));
    const reasons = {
        no_stop_near_origin: origin.walks.size === 0,
        no_stop_near_destination: destination.walks.size === 0,
        not_published: !isPublished(origin) || !isPublished(destination),
        not_connected: !mayConnect,
        no_service: true
    };
    return Object.keys(reasons).find(reason => reasons[reason]);
}

/** The times to ask for the journeys before and after the first by bus, at which its buses are out of reach. */
function neighbouringTimes(network, journeys, { origin, destination }, timing) {
    const { rides } = journeys.find(journey => journey.rides.length > 0) ?? {};
    if (!rides) {
        return { earlierTime: null, laterTime: null };
    }
    const options = (ride, end, flag, isUsable, sign) =>
        network
            .callsOf(network.tripPattern[ride.trip])
            .filter(call => isUsable(call) && timing.flags(ride, call) & flag && end.walks.has(network.callPole[call]))
            .map(
                call =>
                    timing.minuteFor(flag, ride, call) +
                    sign * walkMinutes(end.walks.get(network.callPole[call]).meters)
            );
    const [first, last] = [rides[0], rides.at(-1)];
    return {
        earlierTime: isoOfMinute(Math.min(...options(last, destination, ALIGHT, call => call > last.boardCall, 1)) - 1),
        laterTime: isoOfMinute(Math.max(...options(first, origin, BOARD, call => call < first.alightCall, -1)) + 1)
    };
}

/** Answers a route search. `from` and `to` are Places, with the number of their `stop` if they are Stops. */
export async function planRoutes(network, { from, to, time, mode, isPremium }, { liveFeeds, nowMs }) {
    const [origin, destination] = await Promise.all(
        [from, to].map(({ stop, place }) => createEnd(network, { stop, position: place }))
    );
    const anchor = anchorOf(mode, Date.parse(time));
    const isNear = Math.abs(anchor.minute - minuteAt(nowMs)) <= ROUTE.horizonMinutes;
    const request = { origin, destination, ...anchor, isNear };

    const { journeys, mayConnect, live } = await findLiveJourneys(network, request, liveFeeds);
    // Someone who asks for the first or the last bus is not asking about a walk at four in the morning.
    const byBus = journeys.filter(journey => journey.rides.length > 0);
    const wanted = anchor.isDayEdge && byBus.length > 0 ? byBus : journeys;
    const chosen = selectJourneys(await withFares(network, wanted), anchor.arriveBy);
    return {
        routes: await presentRoutes(network, chosen, { ...request, from: from.place, to: to.place, isPremium, live }),
        lines: presentLinesOf(network, boardCalls(chosen)),
        ...neighbouringTimes(network, chosen, request, live.timing),
        reason: chosen.length > 0 ? null : whyNoRoute(network, request, mayConnect)
    };
}
