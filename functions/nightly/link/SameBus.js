import { LRUCache } from 'lru-cache';

import { ensure } from '../../common/Lists.js';
import { ALIGHT, DEPARTURE } from '../../network/CallFlags.js';
import { matchingCall } from '../../network/Copies.js';
import { runsOnServiceDay } from '../../network/ServiceCalendar.js';

/** How far two publishers' times for one bus may differ along the way. */
const TOLERANCE_MINUTES = 2;

/** One operator's trips under different lines are one bus only if they agree on at least this many calls. */
const CONVINCING_CALLS = 5;

const USES = DEPARTURE | ALIGHT;

/** False only if two services certainly have no day in common. */
export function mayShareDays(a, b) {
    if (a.validFrom > b.validTo || b.validFrom > a.validTo) {
        return false;
    }
    const shareWeekdays = a.weekdays & b.weekdays && a.firstDay <= b.lastDay && b.firstDay <= a.lastDay;
    const addsDayOf = (one, other) => one.added.some(day => runsOnServiceDay(other, day));
    return a.dayShift !== b.dayShift || shareWeekdays || addsDayOf(a, b) || addsDayOf(b, a);
}

const knownCourses = () => new LRUCache({ max: 1000 });

/**
 * The `calls` of a copy that riders can use, and their `matches` in the original. Null unless the original offers each
 * of those rides and ends at the same Stop. It is the same for all trips of the two patterns.
 */
function sharedCourse(network, original, copy) {
    const { callFlags, tripPattern } = network;
    const key = tripPattern[copy] * network.patternLine.length + tripPattern[original];
    return ensure(network.derive(knownCourses), key, () => {
        const usableCalls = trip => network.callsOf(tripPattern[trip]).filter(call => callFlags[call] & USES);
        const [calls, originalCalls] = [copy, original].map(usableCalls);
        const matches = calls.map(call => matchingCall(network, call, original));
        const losesRide = calls.some((call, at) => callFlags[call] & USES & ~callFlags[matches[at]]);
        const endsAlike = calls.length > 0 && matches.at(-1) === originalCalls.at(-1);
        return endsAlike && !losesRide ? { calls, matches, startsAlike: matches[0] === originalCalls[0] } : null;
    });
}

/**
 * Whether `original` can stand for `copy`: it leaves the copy's first Stop in the same minute, ends where it ends, and
 * offers each of its rides at nearly the same time. Hiding the copy then costs no rider a bus.
 */
export function standsFor(network, original, copy) {
    const course = sharedCourse(network, original, copy);
    if (!course) {
        return false;
    }
    const { calls, matches, startsAlike } = course;
    const [line, originalLine] = [network.lineOfCall(calls[0]), network.lineOfCall(matches[0])];
    const isOneOperator = line.operator === originalLine.operator;
    // An operator knows its own buses, so another first Stop or another time means a second bus.
    if (isOneOperator && !(startsAlike && (line === originalLine || calls.length >= CONVINCING_CALLS))) {
        return false;
    }
    const tolerance = startsAlike && !isOneOperator ? TOLERANCE_MINUTES : 0;
    return calls.every((call, at) => {
        const time = network.callFlags[call] & DEPARTURE ? 'departureMinute' : 'arrivalMinute';
        const gap =
            network[time]({ trip: copy, day: 0 }, call) - network[time]({ trip: original, day: 0 }, matches[at]);
        return Math.abs(gap) <= (at === 0 ? 0 : tolerance);
    });
}
