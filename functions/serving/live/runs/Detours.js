import { range } from '../../../common/Lists.js';
import { dayNamed, startMinuteOf, tripsWithId } from '../feed/MatchRuns.js';
import { indexOfCall } from './RunCalls.js';

/** The runs that a TripModifications entity applies to. */
export function detouredRuns(network, sources, { selectedTrips, startTimes, serviceDates }) {
    const startMinutes = startTimes.map(startMinuteOf);
    return selectedTrips
        .flatMap(selected => selected.tripIds)
        .flatMap(tripId => sources.flatMap(source => tripsWithId(source, tripId)))
        .filter(trip => startMinutes.length === 0 || startMinutes.includes(network.tripStart[trip]))
        .flatMap(trip => serviceDates.map(date => ({ trip, day: dayNamed(network, trip, date) })))
        .filter(({ trip, day }) => day > 0 && network.calendar.isListedOn(network.tripService[trip], day));
}

/** The indexes of the calls that a Modification leaves out. */
export function callsLeftOut(calls, { startStopSelector: start, endStopSelector: end, replacementStops }) {
    const first = start && end ? indexOfCall(calls, start.stopSequence, start.stopId) : -1;
    if (first < 0) {
        return [];
    }
    const last = indexOfCall(calls, end.stopSequence, end.stopId, first - 1);
    return range(first, last + 1).filter(at => !replacementStops.some(stop => stop.stopId === calls[at].stopId));
}
