// A Label is one way of getting to a pole:
//
//   pole, time
//   cost           in yen, by the search's goal
//   busesLeft      how many more buses the route may take
//   spare          the minutes in hand at its tightest transfer, which decides between labels that are otherwise equal
//   previous       the label that this step set out from, or null before the first bus
//   entry          after a ride: its Entry, with the `leavePosition` where the bus was left. Otherwise null
//   walk           after a transfer: its index among the network's walks
//   isBeaten       set when a better label reaches the same pole
//
// An Entry is getting onto a run: its `list` and `index`, the `position` entered, and `cost`, `busesLeft`, `spare` and
// `previous` as they are for every label of that ride, before the fare.

const NONE = -1;
const NO_LABELS = [];

export function labelAfterRide(entry, leavePosition, time, fareYen) {
    const { list, cost, busesLeft, spare, previous } = entry;
    return {
        pole: list.poles[leavePosition],
        time,
        cost: cost + fareYen,
        busesLeft,
        spare,
        previous,
        entry,
        leavePosition,
        walk: NONE,
        isBeaten: false
    };
}

export function labelAfterWalk(previous, { pole, walk, minutes, yen, busesLeft }) {
    const { time, cost, spare } = previous;
    return {
        pole,
        time: time + minutes,
        cost: cost + yen,
        busesLeft,
        spare,
        previous,
        entry: null,
        leavePosition: NONE,
        walk,
        isBeaten: false
    };
}

/** A finished route. All are at the same place, and buses left no longer count. */
export const labelAtEnd = (previous, minutes, yen) =>
    labelAfterWalk(previous, { pole: NONE, walk: NONE, minutes, yen, busesLeft: 0 });

/** The trip of a label that comes after a ride. */
export const tripOf = ({ entry }) => entry.list.trips[entry.index];

const isAsGood = (a, b) =>
    a.time <= b.time &&
    a.cost <= b.cost &&
    a.busesLeft >= b.busesLeft &&
    (a.spare >= b.spare || a.time < b.time || a.cost < b.cost);

/** At each pole, the labels that no other beats in time, cost and buses left together. */
export class LabelBags {
    #bags = new Map();
    #added = [];

    /** Adds a label unless another is as good. One is not comparable if transfers.txt treats its bus differently. */
    add(label, { isComparable = true } = {}) {
        if (!isComparable || this.#admit(label)) {
            this.#added.push(label);
        }
    }

    #admit(label) {
        const bag = this.#bags.get(label.pole) ?? NO_LABELS;
        for (const other of bag) {
            if (isAsGood(other, label)) {
                return false;
            }
        }
        const kept = [label];
        for (const other of bag) {
            other.isBeaten = isAsGood(label, other);
            if (!other.isBeaten) {
                kept.push(other);
            }
        }
        this.#bags.set(label.pole, kept);
        return true;
    }

    /** The labels added since the last call that are still unbeaten, oldest first. */
    takeNew() {
        return this.#added.splice(0).filter(label => !label.isBeaten);
    }
}
