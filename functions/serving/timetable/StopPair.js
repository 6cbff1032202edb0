import { groupBy } from '../../common/Lists.js';
import { ALIGHT } from '../../network/CallFlags.js';
import { loadFares } from '../fares/RideFares.js';
import { departureCallsAt } from '../stops/Directions.js';
import { presentStop } from '../stops/PresentStop.js';
import { ServiceDays } from './ServiceDays.js';

/** A Map from boarding call to alighting call. On a loop each ride is the shortest: from the last boarding before it. */
function directCalls(network, from, to) {
    const inOrder = calls => calls.toSorted((a, b) => a - b);
    const boardings = groupBy(inOrder(departureCallsAt(network, from)), call => network.callPattern[call]);
    const rides = new Map();
    for (const alightCall of inOrder(network.callsAtStop(to))) {
        const boardCall = boardings.get(network.callPattern[alightCall])?.findLast(call => call < alightCall);
        if (boardCall !== undefined && network.callFlags[alightCall] & ALIGHT && !rides.has(boardCall)) {
            rides.set(boardCall, alightCall);
        }
    }
    return rides;
}

/** Two Stops, and the `calls` at the first whose buses go on to the second. */
export class StopPair {
    #alightCalls;

    constructor(network, from, to) {
        Object.assign(this, { network, from, to });
        this.#alightCalls = directCalls(network, from, to);
        this.calls = [...this.#alightCalls.keys()];
        this.days = new ServiceDays(network, this.calls);
    }

    /** Makes a departure from one of the calls a ride, by adding its `alightCall`. */
    toRide = departure => Object.assign(departure, { alightCall: this.#alightCalls.get(departure.boardCall) });

    /** Gives `describe(ride)`: its fare, its `arrivalPole` and its `stopCount`, which hold on any day. */
    async loadDescriber() {
        const courses = this.calls.map(boardCall => this.toRide({ boardCall }));
        const fareOf = await loadFares(this.network, courses);
        const described = new Map(
            courses.map(course => [
                course.boardCall,
                {
                    ...fareOf(course),
                    arrivalPole: this.network.poleLabelOfCall(course.alightCall),
                    stopCount: course.alightCall - course.boardCall
                }
            ])
        );
        return ride => described.get(ride.boardCall);
    }

    present() {
        const [from, to] = [this.from, this.to].map(stop => presentStop(this.network, stop));
        return { from, to, connected: this.calls.length > 0 };
    }
}
