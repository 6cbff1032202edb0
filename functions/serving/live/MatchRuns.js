import { groupBy, minBy, range } from '../../common/Lists.js';
import { calendarDayAt, DAY_MINUTES, minuteAt, msOfMinute } from '../../common/Time.js';
import { readDay, readSeconds } from '../../gtfs/Values.js';

/** A trip that is not due within this long of a report is not the one that is meant. */
const FARTHEST_MINUTES = 18 * 60;

const tripIndexes = new WeakMap();

function tripsNamed(ids, tripId) {
    if (!tripIndexes.has(ids)) {
        tripIndexes.set(
            ids,
            groupBy(ids.tripIds.keys(), index => ids.tripIds[index])
        );
    }
    return tripIndexes.get(ids).get(tripId) ?? [];
}

/**
 * The run that a trip descriptor names, among a feed's `{edition, ids}`. Without a start_date it is the one nearest to
 * when it was reported, so that a feed that froze yesterday says nothing of today's buses.
 */
export function matchRun(network, sources, { tripId, startDate, startTime } = {}, reportedMs) {
    const today = calendarDayAt(reportedMs);
    const runs = sources.flatMap(({ edition, ids }) => {
        const named = tripsNamed(ids, tripId).map(index => edition.tripStart + index);
        // One trip_id stands for many buses only in frequencies.txt, where start_time tells them apart.
        const startMinute =
            named.length > 1 && startTime ? Math.floor(readSeconds(startTime) / 60) % DAY_MINUTES : null;
        return named
            .filter(trip => startMinute === null || network.tripStart[trip] === startMinute)
            .flatMap(trip => {
                const service = network.tripService[trip];
                const days = startDate
                    ? [readDay(startDate) + network.services[service].dayShift]
                    : range(today - 2, today + 2);
                return days
                    .filter(day => day > 0 && network.calendar.setsOutOn(service, day))
                    .map(day => ({ trip, day, edition, ids }));
            });
    });
    const minutesOff = run => {
        const calls = network.callsOf(network.tripPattern[run.trip]);
        return Math.max(
            0,
            network.departureMinute(run, calls[0]) - minuteAt(reportedMs),
            minuteAt(reportedMs) - network.arrivalMinute(run, calls.at(-1))
        );
    };
    return minBy(
        runs.filter(run => startDate || minutesOff(run) <= FARTHEST_MINUTES),
        minutesOff
    );
}

/** A run's calls as live data refers to them, with their scheduled times in ms. */
export function scheduledCalls(network, run) {
    const { edition, ids } = run;
    const sequences = ids.numberings[ids.tripNumbering[run.trip - edition.tripStart]];
    return network.callsOf(network.tripPattern[run.trip]).map((call, at) => ({
        sequence: sequences[at],
        stopId: ids.stopIds[call - edition.callStart],
        arrival: msOfMinute(network.arrivalMinute(run, call)),
        departure: msOfMinute(network.departureMinute(run, call)),
        ...network.polePosition(network.callPole[call])
    }));
}

/** The place among `calls` of a stop_sequence, which is a label, or else of the next call at a stop. -1 if none. */
export function placeOfCall(calls, sequence, stopId, after = -1) {
    return sequence === undefined
        ? calls.findIndex((call, at) => at > after && call.stopId === stopId)
        : calls.findIndex(call => call.sequence === sequence);
}
