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
//   nextInBag      another label at the same pole, or null
//
// An Entry is getting onto a run: its `list` and `index`, the `position` entered, and `cost`, `busesLeft`, `spare` and
// `previous` as they are for every label of that ride, before the fare.

const NONE = -1;

export function labelAfterRide(entry, leavePosition, time, fareYen) {
    const { list, cost, busesLeft, spare, previous } = entry;
    return {
        pole: list.poleAt(leavePosition),
        time,
        cost: cost + fareYen,
        busesLeft,
        spare,
        previous,
        entry,
        leavePosition,
        walk: NONE,
        isBeaten: false,
        nextInBag: null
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
        isBeaten: false,
        nextInBag: null
    };
}

/** A finished route. All are at the same place, and buses left no longer count. */
export const labelAtEnd = (previous, minutes, yen) =>
    labelAfterWalk(previous, { pole: 0, walk: NONE, minutes, yen, busesLeft: 0 });

/** The trip of a label that comes after a ride. */
export const tripOf = ({ entry }) => entry.list.trips[entry.index];

const isAsGood = (a, b) =>
    a.time <= b.time &&
    a.cost <= b.cost &&
    a.busesLeft >= b.busesLeft &&
    (a.spare >= b.spare || a.time < b.time || a.cost < b.cost);

/** At each pole, the labels that no other beats in time, cost and buses left together. */
export class LabelBags {
    /** Each bag's first label. */
    #bags = [];
    #added = [];

    /** `bagOfPole` has a number for each pole. One left by an earlier search points at no bag of that pole. */
    constructor(bagOfPole) {
        this.bagOfPole = bagOfPole;
    }

    /** Adds a label unless another is as good. One is not comparable if transfers.txt treats its bus differently. */
    add(label, isComparable) {
        if (!isComparable) {
            this.#added.push(label);
        } else if (!this.hasAsGood(label)) {
            this.#added.push(label);
            this.#putInBag(label);
        }
    }

    hasAsGood(label) {
        let other = this.#firstAt(label.pole);
        while (other !== null && !isAsGood(other, label)) {
            other = other.nextInBag;
        }
        return other !== null;
    }

    #firstAt(pole) {
        const bag = this.bagOfPole[pole];
        return bag < this.#bags.length && this.#bags[bag].pole === pole ? this.#bags[bag] : null;
    }

    /** Puts a label first in its bag, before those that it does not beat. */
    #putInBag(label) {
        const first = this.#firstAt(label.pole);
        let last = label;
        for (let other = first; other !== null; other = other.nextInBag) {
            other.isBeaten = isAsGood(label, other);
            if (!other.isBeaten) {
                last = last.nextInBag = other;
            }
        }
        last.nextInBag = null;
        if (first === null) {
            this.bagOfPole[label.pole] = this.#bags.length;
        }
        this.#bags[this.bagOfPole[label.pole]] = label;
    }

    /** The labels added since the last call that are still unbeaten, oldest first. */
    takeNew() {
        const labels = this.#added.filter(label => !label.isBeaten);
        this.#added = [];
        return labels;
    }
}
