import { ensure } from '../../../common/Lists.js';

/** One way of getting to a pole: by a `ride`, or by a transfer `walk` after one. */
export class Label {
    /** Set when a better label reaches the same pole, so that this one is not followed up. */
    isBeaten = false;

    constructor(pole, time, cost, busesLeft, spare, previous, ride, walk) {
        this.pole = pole;
        this.time = time;
        /** In yen, by the search's goal. */
        this.cost = cost;
        /** How many more buses the route may take. */
        this.busesLeft = busesLeft;
        /** The minutes in hand at the tightest transfer so far. It decides between labels that are otherwise equal. */
        this.spare = spare;
        /** The label that the ride or the walk set out from, or null before the first bus. */
        this.previous = previous;
        /** `{list, index, enterPosition, leavePosition}`, or null. */
        this.ride = ride;
        /** An index into the network's walks, or -1. */
        this.walk = walk;
    }
}

const isAsGood = (a, b) =>
    a.time <= b.time &&
    a.cost <= b.cost &&
    a.busesLeft >= b.busesLeft &&
    (a.spare >= b.spare || a.time < b.time || a.cost < b.cost);

/** At each pole, the labels that no other beats in time, cost and buses left together. */
export class LabelBags {
    #bags = new Map();

    /** Adds a label unless another is as good, and says whether it did. */
    add(label) {
        const bag = ensure(this.#bags, label.pole, () => []);
        if (bag.some(other => isAsGood(other, label))) {
            return false;
        }
        let kept = 0;
        for (const other of bag) {
            other.isBeaten = isAsGood(label, other);
            if (!other.isBeaten) {
                bag[kept++] = other;
            }
        }
        bag[kept] = label;
        bag.length = kept + 1;
        return true;
    }
}
