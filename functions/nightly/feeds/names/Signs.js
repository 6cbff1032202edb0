import { fold } from '../../../common/Folding.js';
import { metersApart } from '../../../common/Geo.js';
import { ensure, groupBy, minBy, range } from '../../../common/Lists.js';
import { lowerBound } from '../../../containers/Columns.js';
import { ALIGHT } from '../../../network/CallFlags.js';
import { splitHeadsign } from './Headsigns.js';

/** Signs shorten a stop's name, as 市役所 for 市役所前（東）. */
const shortName = key => key.replace(/前?\([^()]*\)$|前$/, '');

/** One trip's calls, and what its signs mean at each of them. */
class Course {
    #signs = new Map();
    #visits = new Map();
    #farEnds = new Map();

    constructor(calls) {
        this.calls = calls;
        this.names = new Map(calls.map(({ pole }) => [pole.key, pole.name]));
        this.callsByName = groupBy(calls.keys(), at => calls[at].pole.key);
        this.callsByShortName = groupBy(calls.keys(), at => shortName(calls[at].pole.key));
        this.terminus = (calls.findLast(call => call.flags & ALIGHT) ?? calls.at(-1)).pole;
    }

    read(text) {
        return ensure(this.#signs, text, () => splitHeadsign(text, name => this.names.get(fold(name))));
    }

    /** A list of places such as `本町・駅`, without those that the bus has left behind for good before a call. */
    stillAhead(places, at) {
        const isAhead = place => !(this.#visitsTo(place).at(-1) < at);
        return (this.#visitsTo(places).length > 0 ? [places] : places.split('・')).filter(isAhead).join('・');
    }

    /** The last call at a place up to a call, and the first one after it. Null unless there are both, as on a loop. */
    visitsAround(place, at) {
        const visits = this.#visitsTo(place);
        const next = lowerBound(visits, at + 1);
        return next > 0 && next < visits.length ? { from: visits[next - 1], to: visits[next] } : null;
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

/** Some feeds sign a loop with each next stop, which tells a rider nothing. */
const namesEachNextStop = calls =>
    calls.length > 3 && calls.slice(1).every((call, at) => calls[at].headsign === call.pole.name);

/** A call's own sign replaces its trip's, unless either has no destination, such as a bare 本町経由 or 急行. */
function combine(own, tripSign) {
    const either = field => own[field] || tripSign[field];
    return own.headsign && tripSign.headsign
        ? own
        : { headsign: either('headsign'), via: either('via'), note: either('note') };
}

/** For each of a trip's calls, `{headsign, via, note}`: its sign, made true of where the bus goes from there. */
export function signsOf(trip, calls) {
    const course = new Course(calls);
    const { terminus } = course;
    if (namesEachNextStop(calls)) {
        return calls.map((_, at) => ({
            headsign: course.farEndAhead({ from: 0, to: calls.length - 1 }, at) ?? terminus.name,
            via: '',
            note: ''
        }));
    }
    const signs = calls.map(call => combine(course.read(call.headsign), course.read(trip.headsign)));
    const destinationAt = at => course.stillAhead(signs[at].headsign, at + 1) || terminus.name;
    return signs.map(({ via, note }, at) => {
        const destination = destinationAt(at);
        // A bus that left a stop signed with that stop is on a loop. One that changes its sign for the way back is clear.
        const loop = course.visitsAround(destination, at);
        const farEnd = loop && destinationAt(loop.from) === destination && course.farEndAhead(loop, at);
        return { headsign: farEnd || destination, via: course.stillAhead(via, at), note };
    });
}
