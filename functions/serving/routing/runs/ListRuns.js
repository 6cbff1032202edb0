import { DAY_MINUTES, dayOfMinute, minuteAt, minuteNotBefore } from '../../../common/Time.js';
import { NEVER } from '../model/Directions.js';
import { RunList } from './RunList.js';

/** How many runs fit in one set of shared columns. Arrays of its own for each list would be slow to make and to reach. */
const SHARED_RUNS = 16_384;

/** Columns of runs (see RunList.js), filled from the start. */
class RunColumns {
    length = 0;

    constructor(room) {
        this.trips = new Int32Array(room);
        this.starts = new Int32Array(room);
        this.profiles = new Int32Array(room);
    }

    add(trip, start, profile) {
        this.trips[this.length] = trip;
        this.starts[this.length] = start;
        this.profiles[this.length] = profile;
        return this.length++;
    }
}

/** A list of the runs that `addRuns()` puts in the columns. A `changed` run brings its own flags and offsets. */
function createList(network, pattern, columns, addRuns, changed = null) {
    const firstCall = network.patternCallStarts[pattern];
    const firstIndex = columns.add(-1, -NEVER, 0);
    addRuns();
    return new RunList({
        pattern,
        firstCall,
        callCount: network.patternCallStarts[pattern + 1] - firstCall,
        callPole: network.callPole,
        flags: changed?.flags ?? network.callFlags,
        firstFlag: changed ? 0 : firstCall,
        firstIndex,
        lastIndex: columns.add(-1, NEVER, 0),
        trips: columns.trips,
        starts: columns.starts,
        profiles: columns.profiles,
        arrivalOffsets: (changed ?? network).arrivalOffsets,
        departureOffsets: (changed ?? network).departureOffsets,
        state: changed?.state ?? null
    });
}

/** The timetabled runs that are on the road at any time from the day before `day` to the day after. */
export class ScheduledRuns {
    #columns = new RunColumns(0);

    constructor(network, day) {
        this.network = network;
        this.day = day;
        /** By pattern, once a search has met it: its one list, or none if it has no runs. */
        this.lists = new Array(network.patternLine.length).fill(null);
    }

    listsOf(pattern) {
        return (this.lists[pattern] ??= this.#list(pattern));
    }

    #list(pattern) {
        const { network } = this;
        const { patternTripStarts, calendar, tripService, tripStart, tripProfile } = network;
        const [firstTrip, endTrip] = [patternTripStarts[pattern], patternTripStarts[pattern + 1]];
        const lastCall = network.patternCallStarts[pattern + 1] - 1;
        const daysOnTheRoad = dayOfMinute(network.arrivalMinute({ trip: endTrip - 1, day: 0 }, lastCall));
        const [firstDay, endDay] = [this.day - 1 - daysOnTheRoad, this.day + 2];
        const columns = this.#columnsWithRoom((endTrip - firstTrip) * (endDay - firstDay) + 2);
        const list = createList(network, pattern, columns, () => {
            for (let day = firstDay; day < endDay; day++) {
                for (let trip = firstTrip; trip < endTrip; trip++) {
                    if (calendar.setsOutOn(tripService[trip], day)) {
                        columns.add(trip, day * DAY_MINUTES + tripStart[trip], tripProfile[trip]);
                    }
                }
            }
        });
        return list.lastIndex > list.firstIndex + 1 ? [list] : [];
    }

    #columnsWithRoom(room) {
        if (this.#columns.length + room > this.#columns.trips.length) {
            this.#columns = new RunColumns(Math.max(room, SHARED_RUNS));
        }
        return this.#columns;
    }
}

/** A list of the one run that a live RunState describes, since it may overtake others or skip stops. */
export function listChangedRun(network, state) {
    const start = Math.min(minuteNotBefore(state.arrivals[0]), minuteAt(state.departures[0]));
    const columns = new RunColumns(3);
    return createList(network, network.tripPattern[state.trip], columns, () => columns.add(state.trip, start, 0), {
        flags: new Uint8Array(state.flags),
        arrivalOffsets: new Uint16Array(state.arrivals.map(ms => minuteNotBefore(ms) - start)),
        departureOffsets: new Uint16Array(state.departures.map(ms => minuteAt(ms) - start)),
        state
    });
}
