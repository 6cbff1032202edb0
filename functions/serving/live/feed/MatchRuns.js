import { LRUCache } from 'lru-cache';

import { timetableDayOfMinute } from '../../../common/Days.js';
import { ensure, groupBy, minBy, range } from '../../../common/Lists.js';
import { DAY_MINUTES, dayOfMinute, minuteAt } from '../../../common/Time.js';
import { readDay, readSeconds } from '../../../gtfs/Values.js';

// A *source* is `{edition, ids, shapes}`: an edition of a feed, with the stored parts that its live data needs.

/** A trip that is not due within this long of a report is not the one that is meant. */
const FARTHEST_MINUTES = 18 * 60;

/** A report without a date means the run of its own timetable day, unless another day's is as near as this. */
const OTHER_DAY_MINUTES = 3 * 60;

/** How far the start_time of a bus that runs by headway may be from the nearest start that we list for it. */
const HEADWAY_SLACK_MINUTES = 15;

const indexes = new WeakMap();

/** Where an id stands in one of an edition's lists of ids. */
export const indexesOf = (list, id) =>
    ensure(indexes, list, () => groupBy(list.keys(), index => list[index])).get(id) ?? [];

// A feed repeats one or two dates thousands of times.
const days = new LRUCache({ max: 16, memoMethod: readDay });

/** The calendar day on which a trip sets out, for a service date such as `20260602`. */
export const dayNamed = (network, trip, date) => days.memo(date) + network.services[network.tripService[trip]].dayShift;

export const startMinuteOf = startTime => Math.floor(readSeconds(startTime) / 60) % DAY_MINUTES;

/** A trip's direction_id, or null if its edition has none for it. */
export function directionIdOf({ edition, ids }, trip) {
    const directionId = ids.tripDirections?.[trip - edition.tripStart];
    return directionId >= 0 ? directionId : null;
}

export const tripsWithId = ({ edition, ids }, tripId) =>
    indexesOf(ids.tripIds, tripId).map(index => edition.tripStart + index);

function tripsNamedById(network, source, { tripId, startTime }) {
    const trips = tripsWithId(source, tripId);
    if (trips.length <= 1 || !startTime) {
        return trips;
    }
    // One trip_id stands for many buses only in frequencies.txt, where start_time tells them apart.
    const minutesOff = trip => Math.abs(network.tripStart[trip] - startMinuteOf(startTime));
    const least = Math.min(HEADWAY_SLACK_MINUTES, ...trips.map(minutesOff));
    return trips.filter(trip => minutesOff(trip) === least);
}

function tripsNamedByStart(network, source, entity) {
    const { edition, ids } = source;
    const { routeId, directionId, startTime } = entity.trip;
    const startMinute = startMinuteOf(startTime);
    const trips = indexesOf(ids.routeIds, routeId)
        .map(index => edition.patternStart + index)
        .flatMap(pattern => range(network.patternTripStarts[pattern], network.patternTripStarts[pattern + 1]))
        .filter(trip => network.tripStart[trip] === startMinute)
        .filter(trip => directionId === null || (directionIdOf(source, trip) ?? directionId) === directionId);
    const callsAtItsStops = trip => {
        const stopIds = network.callsOf(network.tripPattern[trip]).map(call => ids.stopIds[call - edition.callStart]);
        let at = 0;
        return (entity.fields.stopTimeUpdate ?? []).every(
            row => !row.stopId || (at = stopIds.indexOf(row.stopId, at)) >= 0
        );
    };
    return trips.length > 1 ? trips.filter(callsAtItsStops) : trips;
}

/** The minutes at which a run sets out and comes in, by its timetable. */
export function spanOf(network, run) {
    const pattern = network.tripPattern[run.trip];
    return {
        from: network.departureMinute(run, network.patternCallStarts[pattern]),
        to: network.arrivalMinute(run, network.patternCallStarts[pattern + 1] - 1)
    };
}

function minutesFrom(network, run, minute) {
    const { from, to } = spanOf(network, run);
    const minutes = Math.max(0, from - minute, minute - to);
    const isSameDay = timetableDayOfMinute(from) === timetableDayOfMinute(minute);
    // The fraction keeps the same day's runs in order of nearness.
    return isSameDay ? Math.min(minutes, OTHER_DAY_MINUTES + minutes / DAY_MINUTES) : minutes;
}

/**
 * The run that an entity names, or undefined. Without a start_date it goes by when it was reported, so that a feed
 * that froze yesterday says nothing of today's buses.
 */
export function matchRun(network, sources, entity, reportedMs) {
    const { tripId, startDate } = entity.trip;
    const minute = minuteAt(reportedMs);
    const runs = [];
    for (const source of sources) {
        for (const trip of tripId
            ? tripsNamedById(network, source, entity.trip)
            : tripsNamedByStart(network, source, entity)) {
            const firstDay = startDate ? dayNamed(network, trip, startDate) : dayOfMinute(minute) - 2;
            const lastDay = startDate ? firstDay : dayOfMinute(minute) + 1;
            for (let day = firstDay; day <= lastDay; day++) {
                if (day > 0 && network.calendar.isListedOn(network.tripService[trip], day)) {
                    runs.push({ trip, day });
                }
            }
        }
    }
    const run = minBy(runs, each => minutesFrom(network, each, minute));
    const isAmbiguous = !tripId && runs.some(other => other !== run && other.day === run.day);
    return run && !isAmbiguous && (startDate || minutesFrom(network, run, minute) <= FARTHEST_MINUTES)
        ? run
        : undefined;
}
