import { timetableSpan } from '../../common/Days.js';
import { minBy, sortBy, sumOf, unique } from '../../common/Lists.js';
import { DAY_MINUTES, dayOfMinute, isoOfMinute } from '../../common/Time.js';
import { BOOK_TO_BOARD } from '../../network/CallFlags.js';
import { tripIdOf } from '../../network/TripIds.js';
import { loadFares } from '../fares/RideFares.js';
import { linesOfCalls, presentLinesOf } from '../stops/PresentLines.js';
import { stopIdOf } from '../stops/StopLookup.js';
import { departuresWithin, withoutCopies } from '../timetable/Departures.js';
import { coachAreas, ridesOutOf } from './Areas.js';

/** A coach is a night coach if it is on the road at this time, and for this long. */
const DEAD_OF_NIGHT = 2 * 60;
const SHORTEST_NIGHT_MINUTES = 4 * 60;

const SAME_PLACE_METERS = 300;

/** The span of several fares. It is unknown if any of them is, since that one may be the dearest. */
function fareRange(fares) {
    return fares.some(fare => fare.fareYen === null)
        ? { fareYen: null, lowestFareYen: null }
        : {
              fareYen: Math.max(...fares.map(fare => fare.fareYen)),
              lowestFareYen: Math.min(...fares.map(fare => fare.lowestFareYen))
          };
}

/** How busy a place is. At a station, coaches often have a stop of their own beside that of the town's buses. */
function callsAround({ poleIndex, poleCalls: { starts }, poleLat, poleLon }, pole) {
    const around = poleIndex.within({ lat: poleLat[pole], lon: poleLon[pole] }, SAME_PLACE_METERS);
    return sumOf(around, ({ index }) => starts[index + 1] - starts[index]);
}

function presentCoach(network, coach, { boardCalls, alightCalls }, fareOf) {
    const line = network.lineOfCall(coach.boardCall);
    const operator = network.operators[line.operator];
    // A coach may run from a car park and on to a lay-by, so it is timed between each area's busiest stop.
    const busiest = calls => minBy(calls, call => -callsAround(network, network.callPole[call]));
    const departure = network.departureMinute(coach, busiest(boardCalls));
    const arrival = network.arrivalMinute(coach, busiest(alightCalls.toReversed()));
    const faresBetween = (from, to) =>
        fareRange(from.flatMap(boardCall => to.map(alightCall => fareOf({ boardCall, alightCall }))));
    const presentCall = (call, minute, fare) => ({
        stopId: stopIdOf(network, network.stopOfCall(call)),
        name: network.stopName(network.stopOfCall(call)),
        pole: network.poleLabelOfCall(call),
        time: isoOfMinute(minute),
        ...network.polePosition(network.callPole[call]),
        ...fare
    });
    const notes = [network.tripNote[coach.trip], network.patternNote[network.tripPattern[coach.trip]]];
    return {
        tripId: tripIdOf(network, coach.trip),
        lineId: line.id,
        operatorId: operator.id,
        headsign: network.text(network.callHeadsign[coach.boardCall]),
        departAt: isoOfMinute(departure),
        arriveAt: isoOfMinute(arrival),
        ...faresBetween(boardCalls, alightCalls),
        overnight:
            arrival - coach.minute >= SHORTEST_NIGHT_MINUTES &&
            dayOfMinute(arrival - DEAD_OF_NIGHT) > dayOfMinute(coach.minute - DEAD_OF_NIGHT),
        needsBooking: boardCalls.some(call => network.callFlags[call] & BOOK_TO_BOARD),
        notes: unique(notes.map(note => network.text(note))).filter(Boolean),
        bookingUrl: line.url ?? operator.url,
        boardings: boardCalls.map(call =>
            presentCall(call, network.departureMinute(coach, call), faresBetween([call], alightCalls))
        ),
        alightings: alightCalls.map(call =>
            presentCall(call, network.arrivalMinute(coach, call), faresBetween(boardCalls, [call]))
        )
    };
}

/** One row for each coach between two areas. A date runs from 00:00 to 03:59 the next day, for the airport coaches. */
export async function searchCoaches(network, { from, to, day }) {
    const { ofCall } = network.derive(coachAreas);
    const byFirstCall = new Map();
    for (const pattern of from.patterns) {
        const { boardCalls, alightCalls } = ridesOutOf(network, pattern, from);
        const arriving = alightCalls.filter(call => ofCall(call) === to);
        if (arriving.length > 0) {
            byFirstCall.set(boardCalls[0], {
                boardCalls: boardCalls.filter(call => call < arriving[0]),
                alightCalls: arriving
            });
        }
    }
    const firstCalls = [...byFirstCall.keys()];
    const coaches = withoutCopies(
        network,
        departuresWithin(network, firstCalls, { from: day * DAY_MINUTES, to: timetableSpan(day).to })
    );
    const fareOf = await loadFares(network, coaches);
    const rides = coaches.map(coach => presentCoach(network, coach, byFirstCall.get(coach.boardCall), fareOf));
    return {
        published: linesOfCalls(network, firstCalls).every(line => network.isPublished(line, day)),
        rides: sortBy(rides, ride => Date.parse(ride.departAt)),
        lines: presentLinesOf(
            network,
            coaches.map(coach => coach.boardCall)
        )
    };
}
