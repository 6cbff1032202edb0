import { ALIGHT, BOARD } from '../../network/CallFlags.js';

const MOST_LINES = 8;

/** For each pattern that calls at an end's poles, its call with the shortest walk. */
function nearestCalls({ poleCalls, callPattern, callFlags }, { poles, minutes }, flag) {
    const nearest = new Map();
    poles.forEach((pole, at) => {
        for (let entry = poleCalls.starts[pole]; entry < poleCalls.starts[pole + 1]; entry++) {
            const call = poleCalls.items[entry];
            if (callFlags[call] & flag && !(nearest.get(callPattern[call])?.minutes <= minutes[at])) {
                nearest.set(callPattern[call], { call, minutes: minutes[at] });
            }
        }
    });
    return nearest;
}

/**
 * The next bus of each line that joins the two ends by itself. The router keeps only what is sooner, so this is
 * where a slower bus that is cheaper, or that stops nearer, comes from.
 */
export function directRides(network, { heading, origin, target, minute, timing, runs, horizon }) {
    const { sign, enterFlag, leaveFlag } = heading;
    const clock = { heading, startMinute: minute };
    const leavings = nearestCalls(network, target, leaveFlag);
    const byLine = new Map();
    for (const [pattern, enter] of nearestCalls(network, origin, enterFlag)) {
        const leave = leavings.get(pattern);
        if (!leave || sign * (leave.call - enter.call) <= 0) {
            continue;
        }
        const [boardCall, alightCall] = sign > 0 ? [enter.call, leave.call] : [leave.call, enter.call];
        const timeOf = (flag, run, call) => sign * (timing.minuteFor(flag, run, call) - minute);
        let place = runs.firstFrom(pattern, enter.call, enter.minutes, clock);
        const isDue = () => runs.timeAt(place, enter.call, clock) < horizon;
        while (isDue() && timing.isChanged(runs.runAt(place))) {
            place += sign;
        }
        const scheduled = isDue() ? [runs.runAt(place)] : [];
        for (const run of [...scheduled, ...timing.changedRunsOf(pattern)]) {
            const end = timeOf(leaveFlag, run, leave.call) + leave.minutes;
            const isServed = timing.flags(run, boardCall) & BOARD && timing.flags(run, alightCall) & ALIGHT;
            const isInTime = timeOf(enterFlag, run, enter.call) >= enter.minutes && end <= horizon;
            if (isServed && isInTime && !(byLine.get(network.patternLine[pattern])?.end <= end)) {
                const ride = { trip: run.trip, day: run.day, boardCall, alightCall, stayAboard: false };
                byLine.set(network.patternLine[pattern], { end, ride });
            }
        }
    }
    return [...byLine.values()]
        .sort((a, b) => a.end - b.end)
        .slice(0, MOST_LINES)
        .map(({ ride }) => [ride]);
}
