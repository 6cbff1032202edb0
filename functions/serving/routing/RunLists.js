import { LRUCache } from 'lru-cache';

import { DAY_MINUTES, dayOfMinute } from '../../common/Time.js';
import { NumberList } from '../../containers/NumberList.js';

const DAYS_KEPT = 3;
const [LONG_AGO, FAR_AHEAD] = [-(2 ** 29), 2 ** 29];

/**
 * Each pattern's runs from the day before `day` to the day after, in order, listed when a search first meets the
 * pattern. A run is known by its *place*, and each list lies between two places that no search can reach.
 */
class RunLists {
    /** By place: the run's trip, the minute at which it sets out, and what to add to a call to find its offsets. */
    trips = new NumberList();
    starts = new NumberList();
    profiles = new NumberList();

    constructor(network, day) {
        this.network = network;
        this.day = day;
        this.lastFound = new Int32Array(network.patternLine.length).fill(-1);
    }

    runAt(place) {
        return { trip: this.trips.items[place], day: dayOfMinute(this.starts.items[place]) };
    }

    /** When the run can be entered at a call, on a search's clock. */
    timeAt(place, call, { heading, startMinute }) {
        const minute = this.starts.items[place] + heading.enterOffsets[this.profiles.items[place] + call];
        return Math.imul(heading.sign, minute - startMinute);
    }

    /** The place of the first run that can be entered at a call from the time `ready` on. */
    firstFrom(pattern, call, ready, clock) {
        // The searches of a request ask for much the same times, so the answer is seldom a step from the last.
        let place = this.lastFound[pattern] < 0 ? this.#list(pattern) : this.lastFound[pattern];
        const { sign } = clock.heading;
        const isCaught = this.timeAt(place, call, clock) >= ready;
        const step = isCaught ? -sign : sign;
        do {
            place += step;
        } while (this.timeAt(place, call, clock) >= ready === isCaught);
        return (this.lastFound[pattern] = isCaught ? place + sign : place);
    }

    #list(pattern) {
        const { network } = this;
        const [firstTrip, endTrip] = network.patternTripStarts.subarray(pattern);
        const [firstCall, endCall] = network.patternCallStarts.subarray(pattern);
        const add = (trip, start) => {
            this.trips.push(trip);
            this.starts.push(start);
            this.profiles.push(network.tripProfile[trip] - firstCall);
        };
        let day = this.day - 1;
        while (
            network.arrivalMinute({ trip: endTrip - 1, day: day - 1 }, endCall - 1) >=
            (this.day - 1) * DAY_MINUTES
        ) {
            day--;
        }
        add(firstTrip, LONG_AGO);
        for (; day <= this.day + 1; day++) {
            for (let trip = firstTrip; trip < endTrip; trip++) {
                if (network.calendar.setsOutOn(network.tripService[trip], day)) {
                    add(trip, day * DAY_MINUTES + network.tripStart[trip]);
                }
            }
        }
        add(firstTrip, FAR_AHEAD);
        return this.trips.length - 1;
    }
}

const listsByDay = network => new LRUCache({ max: DAYS_KEPT, memoMethod: day => new RunLists(network, day) });

/** The lists that hold every run within 24 hours of a minute. */
export const runsAround = (network, minute) => network.derive(listsByDay).memo(dayOfMinute(minute));
