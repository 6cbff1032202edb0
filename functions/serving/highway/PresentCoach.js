import { unique } from '../../common/Lists.js';
import { dayOfMinute, isoOfMinute, minuteOfIso } from '../../common/Time.js';
import { ALIGHT } from '../../network/CallFlags.js';
import { stopIdOf } from '../stops/StopLookup.js';
import { presentBoarding, scheduledArrivalMinute } from '../timetable/PresentBoarding.js';
import { mainAlighting } from './MainAlighting.js';

/** A coach is a night coach if it is on the road at this time, and for this long. */
const DEAD_OF_NIGHT = 2 * 60;
const SHORTEST_NIGHT_MINUTES = 4 * 60;

const isOvernight = (departure, arrival) =>
    arrival - departure >= SHORTEST_NIGHT_MINUTES &&
    dayOfMinute(arrival - DEAD_OF_NIGHT) > dayOfMinute(departure - DEAD_OF_NIGHT);

/** The span of several fares. It is unknown if any of them is, since that one may be the dearest. */
function fareRange(fares) {
    return fares.some(fare => fare.fareYen === null)
        ? { fareYen: null, lowestFareYen: null }
        : {
              fareYen: Math.max(...fares.map(fare => fare.fareYen)),
              lowestFareYen: Math.min(...fares.map(fare => fare.lowestFareYen))
          };
}

function presentCall(network, call, minute, fares) {
    const stop = network.stopOfCall(call);
    return {
        stopId: stopIdOf(network, stop),
        name: network.stopName(stop),
        pole: network.poleLabelOfCall(call),
        time: isoOfMinute(minute),
        ...network.polePosition(network.callPole[call]),
        ...fareRange(fares)
    };
}

/** A run with the `boardCalls` and `alightCalls` that it makes in two areas, as a CoachRide. */
export function presentCoach(network, coach, { fareOf, view }) {
    const { trip, boardCalls, alightCalls } = coach;
    const pattern = network.tripPattern[trip];
    const line = network.lineOfCall(boardCalls[0]);
    const operator = network.operators[line.operator];
    const booking = network.bookings[network.patternBooking[pattern]];
    const fares = boardCalls.map(boardCall => alightCalls.map(alightCall => fareOf({ boardCall, alightCall })));
    const faresTo = at => fares.map(row => row[at]);

    const buses = boardCalls.map(boardCall => presentBoarding(network, { ...coach, boardCall }, view));
    const departures = buses.map(bus => minuteOfIso(bus.scheduledTime));
    const arrivalAt = alightCall => scheduledArrivalMinute(network, { ...coach, alightCall }, view);
    const [departure, arrival] = [departures[0], arrivalAt(mainAlighting(network, alightCalls))];
    const run = view.find(coach);
    const isSkipped = call => (run && !(run.flags[call - run.firstCall] & ALIGHT)) || undefined;
    return {
        tripId: buses[0].tripId,
        lineId: line.id,
        operatorId: operator.id,
        name: network.text(network.tripShortName[trip]),
        headsign: buses[0].headsign,
        departAt: isoOfMinute(departure),
        arriveAt: isoOfMinute(arrival),
        ...fareRange(fares.flat()),
        fares,
        overnight: isOvernight(departure, arrival),
        assumedHoliday: buses[0].assumedHoliday,
        needsBooking: buses.some(bus => bus.needsBooking),
        notes: unique([buses[0].note, network.text(network.patternNote[pattern]), booking?.message]).filter(Boolean),
        bookingUrl: booking?.url ?? null,
        phone: booking?.phone ?? operator.phone,
        fareUrl: operator.fareUrl,
        siteUrl: booking?.infoUrl ?? line.url ?? operator.url,
        boardings: boardCalls.map((call, at) => ({
            ...presentCall(network, call, departures[at], fares[at]),
            bus: buses[at]
        })),
        alightings: alightCalls.map((call, at) => ({
            ...presentCall(network, call, arrivalAt(call), faresTo(at)),
            isSkipped: isSkipped(call)
        }))
    };
}
