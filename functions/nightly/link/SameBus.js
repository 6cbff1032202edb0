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

/**
 * Whether `original` can stand for `copy`: it leaves the copy's first Stop in the same minute, ends where it ends, and
 * offers each of its rides at nearly the same time. Hiding the copy then costs no rider a bus.
 */
export function standsFor(network, original, copy) {
    const { callFlags } = network;
    const [calls, originalCalls] = [copy, original].map(trip =>
        network.callsOf(network.tripPattern[trip]).filter(call => callFlags[call] & USES)
    );
    const matches = calls.map(call => matchingCall(network, call, original));
    if (
        matches.at(-1) !== originalCalls.at(-1) ||
        calls.some((call, at) => callFlags[call] & USES & ~callFlags[matches[at]])
    ) {
        return false;
    }
    const gaps = calls.map((call, at) => {
        const time = callFlags[call] & DEPARTURE ? 'departureMinute' : 'arrivalMinute';
        return Math.abs(
            network[time]({ trip: copy, day: 0 }, call) - network[time]({ trip: original, day: 0 }, matches[at])
        );
    });
    if (gaps[0] !== 0) {
        return false;
    }
    const startTogether = matches[0] === originalCalls[0];
    const isExact = gaps.every(gap => gap === 0);
    const [line, originalLine] = [calls[0], matches[0]].map(call => network.lineOfCall(call));
    if (line.operator === originalLine.operator) {
        // An operator knows its own buses, so another time or another first Stop means a second bus.
        return isExact && startTogether && (line === originalLine || calls.length >= CONVINCING_CALLS);
    }
    return isExact || (startTogether && gaps.every(gap => gap <= TOLERANCE_MINUTES));
}
