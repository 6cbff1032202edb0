import { NumberList } from '../network/NumberList.js';

/** What came before a journey's first ride. */
export const NO_RIDE = -1;

/** The rides that a search has found worth keeping, each pointing at the one before it. */
export class RideLog {
    #values = new NumberList();

    clear() {
        this.#values.length = 0;
    }

    add(trip, day, enterCall, leaveCall, before, stayedAboard) {
        const values = this.#values;
        const ride = values.length;
        values.push(trip);
        values.push(day);
        values.push(enterCall);
        values.push(leaveCall);
        values.push(before);
        values.push(stayedAboard ? 1 : 0);
        return ride;
    }

    /** The rides that lead up to `last`, in the order and with the ends that the rider meets. */
    trace(last, sign) {
        const rides = [];
        for (let ride = last, joinsLater = false; ride !== NO_RIDE;) {
            const [trip, day, enterCall, leaveCall, before, stayed] = this.#values.items.subarray(ride, ride + 6);
            rides.push({
                trip,
                day,
                boardCall: Math.min(enterCall, leaveCall),
                alightCall: Math.max(enterCall, leaveCall),
                stayAboard: sign > 0 ? stayed === 1 : joinsLater
            });
            joinsLater = stayed === 1;
            ride = before;
        }
        return sign > 0 ? rides.reverse() : rides;
    }
}
