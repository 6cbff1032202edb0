import { Course } from './Course.js';
import { signNumber } from './Headsigns.js';

/** The calls' own signs. Some feeds sign a loop with each next stop, which tells a rider nothing, so those are blanked. */
function usefulSigns(calls) {
    const namesNextStop = at => calls[at].headsign === calls[at + 1].pole.name;
    const lastsOneCall = at => [at - 1, at + 1].every(other => calls[other]?.headsign !== calls[at].headsign);
    const signsEachStop = calls.slice(0, -3).some((_, at) => [at, at + 1, at + 2].every(namesNextStop));
    const isUseless = at => at === calls.length - 1 || lastsOneCall(at) || namesNextStop(at);
    return calls.map((call, at) => (signsEachStop && isUseless(at) ? '' : call.headsign));
}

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
    const signs = usefulSigns(calls).map(text => combine(course.read(text), course.read(trip.headsign)));
    const destinationAt = at => course.stillAhead(signs[at].headsign, at + 1);

    /** A bus that left a stop signed with that stop is on a loop. One that changes its sign for the way back is clear. */
    function loopTo(destination, at) {
        const loop = course.isTerminus(destination) ? course.lapAt(at) : course.visitsAround(destination, at);
        return loop && destinationAt(loop.from) === destination ? loop : null;
    }

    function noteAt(at) {
        const [{ note }, { remark }] = [signs[at], trip.route];
        // Where the line has no number for its badge, the one on the sign is how a rider knows the bus.
        const number = !trip.route.number && signNumber(calls[at].headsign || trip.headsign);
        return [number && `行先番号 ${number}`, !note.includes(remark) && remark, note].filter(Boolean).join('・');
    }

    return signs.map(({ via }, at) => {
        const destination = destinationAt(at);
        const loop = destination ? loopTo(destination, at) : course.lapAt(at);
        const headsign = (loop && course.farEndAhead(loop, at)) || destination || course.terminus.name;
        const viaAhead = course.stillAhead(via, at);
        return { headsign, via: viaAhead === headsign.replace(/ 方面$/, '') ? '' : viaAhead, note: noteAt(at) };
    });
}
