import { fold } from '../../../common/Folding.js';
import { metersApart } from '../../../common/Geo.js';
import { WALK } from '../../../common/Limits.js';
import { ensure, groupBy, minBy, range } from '../../../common/Lists.js';
import { lowerBound } from '../../../containers/Columns.js';
import { ALIGHT } from '../../../network/CallFlags.js';
import { splitHeadsign } from './Headsigns.js';
import { StopNames } from './StopNames.js';

/** Signs shorten a stop's name, as 市役所 for 市役所前（東）. */
const shortName = key => key.replace(/前?\([^()]*\)$|前$/, '');

/** A trip is a round one if it ends within a walk of its first stop, having gone this many times as far. */
const ROUND_TRIP_RATIO = 4;

/** One trip's calls, and what its signs mean at each of them. */
export class Course {
    #signs = new Map();
    #visits = new Map();
    #farEnds = new Map();

    constructor(calls) {
        this.calls = calls;
        this.callsByName = groupBy(calls.keys(), at => calls[at].pole.key);
        this.callsByShortName = groupBy(calls.keys(), at => shortName(calls[at].pole.key));
        this.terminus = (calls.findLast(call => call.flags & ALIGHT) ?? calls.at(-1)).pole;
        this.stopNames = new StopNames(
            calls.map(call => call.pole),
            this.terminus
        );
        const metersOut = pole => metersApart(calls[0].pole, pole);
        const gap = metersOut(this.terminus);
        this.isRound = gap <= WALK.maxMeters && calls.some(call => metersOut(call.pole) > gap * ROUND_TRIP_RATIO);
    }

    read(text) {
        return ensure(this.#signs, text, () => splitHeadsign(text, this.stopNames));
    }

    /** A list of places such as `本町・駅`, without those that the bus has left behind for good before a call. */
    stillAhead(places, at) {
        const isAhead = place => !(this.#visitsTo(place).at(-1) < at);
        return (this.#visitsTo(places).length > 0 ? [places] : places.split('・')).filter(isAhead).join('・');
    }

    isTerminus(place) {
        return this.calls[this.#visitsTo(place).at(-1)]?.pole.key === this.terminus.key;
    }

    /** The last call at a place up to a call, and the first one after it. Null unless there are both, as on a loop. */
    visitsAround(place, at) {
        const visits = this.#visitsTo(place);
        let next = lowerBound(visits, at + 1);
        // Setting down at one pole and picking up at the next is one visit.
        while (visits[next] === visits[next - 1] + 1) {
            next++;
        }
        return next > 0 && next < visits.length ? { from: visits[next - 1], to: visits[next] } : null;
    }

    /** The lap that a call is on, from the terminus or from near it back to the terminus. Null if the bus makes none. */
    lapAt(at) {
        return (
            this.visitsAround(this.terminus.name, at) ?? (this.isRound ? { from: 0, to: this.calls.length - 1 } : null)
        );
    }

    /** `○○ 方面` for the stop farthest from two calls, among those between them, unless it has been reached. */
    farEndAhead({ from, to }, at) {
        const { calls } = this;
        const isElsewhere = each => calls[each].flags & ALIGHT && calls[each].pole.name !== calls[to].pole.name;
        const metersOut = each =>
            Math.min(metersApart(calls[from].pole, calls[each].pole), metersApart(calls[to].pole, calls[each].pole));
        const farEnd = ensure(
            this.#farEnds,
            `${from} ${to}`,
            () => minBy(range(from + 1, to).filter(isElsewhere), each => -metersOut(each)) ?? -1
        );
        return farEnd > at && calls[farEnd].pole.name !== calls[at].pole.name
            ? `${calls[farEnd].pole.name} 方面`
            : undefined;
    }

    /** The calls at a place that a sign names, in order. */
    #visitsTo(place) {
        return ensure(this.#visits, place, () => {
            const key = fold(place).replace(/方面$/, '');
            const [exact = [], shortened = []] = [this.callsByName.get(key), this.callsByShortName.get(key)];
            return exact.length === 0 || shortened.at(-1) > exact.at(-1) ? shortened : exact;
        });
    }
}
