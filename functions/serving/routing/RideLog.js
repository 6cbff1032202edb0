import { NumberList } from '../../containers/NumberList.js';

/** What came before a journey's first ride. */
export const NO_RIDE = -1;

/** The buses that a search has entered, each pointing at the one before it and at the call where that was left. */
export class RideLog {
    #values = new NumberList();

    clear() {
        this.#values.length = 0;
    }

    add({ trip, day }, enterCall, before, leftBeforeAt, stayedAboard) {
        const values = this.#values;
        const ride = values.length;
        values.push(trip);
        values.push(day);
        values.push(enterCall);
        values.push(before);
        values.push(leftBeforeAt);
        values.push(stayedAboard ? 1 : 0);
        return ride;
    }

    /** The rides that lead up to leaving `last` at a call, in the order and with the ends that the rider meets. */
    trace(last, lastCall, sign) {
        const { items } = this.#values;
        const rides = [];
        for (let ride = last, leaveCall = lastCall, joinsLater = false; ride !== NO_RIDE; ride = items[ride + 3]) {
            const enterCall = items[ride + 2];
            const stayed = items[ride + 5] === 1;
            rides.push({
                trip: items[ride],
                day: items[ride + 1],
                boardCall: Math.min(enterCall, leaveCall),
                alightCall: Math.max(enterCall, leaveCall),
                stayAboard: sign > 0 ? stayed : joinsLater
            });
            joinsLater = stayed;
            leaveCall = items[ride + 4];
        }
        return sign > 0 ? rides.reverse() : rides;
    }
}
