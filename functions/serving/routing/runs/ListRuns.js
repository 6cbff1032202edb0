import { DAY_MINUTES, dayOfMinute, minuteAt, minuteNotBefore } from '../../../common/Time.js';
import { NEVER } from '../model/Directions.js';
import { RunList } from './RunList.js';

function createList(network, pattern, { trips, starts, profiles, ...columns }) {
    const [firstCall, endCall] = [network.patternCallStarts[pattern], network.patternCallStarts[pattern + 1]];
    const padded = (before, values, after) => new Int32Array([before].concat(values, after));
    return new RunList({
        pattern,
        firstCall,
        poles: network.callPole.subarray(firstCall, endCall),
        flags: network.callFlags.subarray(firstCall, endCall),
        trips: padded(-1, trips, -1),
        starts: padded(-NEVER, starts, NEVER),
        profiles: padded(0, profiles, 0),
        arrivalOffsets: network.arrivalOffsets,
        departureOffsets: network.departureOffsets,
        state: null,
        removed: [],
        ...columns
    });
}

/** A pattern's timetabled runs that are on the road at any time from one calendar day to another. */
export function listScheduledRuns(network, pattern, firstDay, lastDay) {
    const [firstTrip, endTrip] = network.patternTripStarts.subarray(pattern);
    const lastCall = network.patternCallStarts[pattern + 1] - 1;
    const daysOnTheRoad = dayOfMinute(network.arrivalMinute({ trip: endTrip - 1, day: 0 }, lastCall));
    const [trips, starts] = [[], []];
    for (let day = firstDay - daysOnTheRoad; day <= lastDay; day++) {
        for (let trip = firstTrip; trip < endTrip; trip++) {
            if (network.calendar.setsOutOn(network.tripService[trip], day)) {
                trips.push(trip);
                starts.push(day * DAY_MINUTES + network.tripStart[trip]);
            }
        }
    }
    return createList(network, pattern, { trips, starts, profiles: trips.map(trip => network.tripProfile[trip]) });
}

/** A list of the one run that a live RunState describes, since it may overtake others or skip stops. */
export function listChangedRun(network, state) {
    const [arrivals, departures] = [state.arrivals.map(minuteNotBefore), state.departures.map(minuteAt)];
    const start = Math.min(arrivals[0], departures[0]);
    return createList(network, network.tripPattern[state.trip], {
        trips: [state.trip],
        starts: [start],
        profiles: [0],
        flags: new Uint8Array(state.flags),
        arrivalOffsets: new Uint16Array(arrivals.map(minute => minute - start)),
        departureOffsets: new Uint16Array(departures.map(minute => minute - start)),
        state
    });
}
