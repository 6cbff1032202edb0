import { NO_RIDE } from './RideLog.js';

/** The first call after `after` at which the rider is in time for a run, or else `closing`. */
function firstCatch(search, place, after, closing) {
    const { query } = search;
    const { sign, enterFlag, enterOffsets } = query.heading;
    const { callPole, callFlags } = search.network;
    const ready = search.ready.time;
    const setsOut = Math.imul(sign, query.runs.starts.items[place] - query.startMinute);
    const profile = query.runs.profiles.items[place];
    for (let call = after; call !== closing;) {
        call += sign;
        const time = setsOut + Math.imul(sign, enterOffsets[profile + call]);
        if (ready[callPole[call]] <= time && callFlags[call] & enterFlag) {
            return call;
        }
    }
    return closing;
}

function ride(search, place, enterCall, until) {
    const { query, limit } = search;
    const { sign, leaveFlag, leaveOffsets } = query.heading;
    const { callPole, callFlags } = search.network;
    const setsOut = Math.imul(sign, query.runs.starts.items[place] - query.startMinute);
    const profile = query.runs.profiles.items[place];
    let entered = NO_RIDE;
    for (let call = enterCall; call !== until;) {
        call += sign;
        const time = setsOut + Math.imul(sign, leaveOffsets[profile + call]);
        if (time >= limit) {
            return;
        }
        if (search.isWorthLeaving(callPole[call], time) && callFlags[call] & leaveFlag) {
            entered = entered === NO_RIDE ? search.enter(query.runs.runAt(place), enterCall) : entered;
            search.leave(callPole[call], time, entered, call);
        }
    }
}

/**
 * Rides a pattern from the call `from` to `closing` on the first run that can be caught, and on a sooner one from
 * wherever that can be. Runs that live data has changed are passed over.
 */
export function rideScheduled(search, pattern, from, closing, hasChanges) {
    const { query } = search;
    const { runs, timing } = query;
    const { sign } = query.heading;
    for (let call = from; call !== closing;) {
        let place = runs.firstFrom(pattern, call, search.readyAt(call), query);
        const isLongGone = runs.timeAt(place - sign, closing, query) < search.soonestReady;
        const until = isLongGone ? closing : firstCatch(search, place - sign, call, closing);
        for (const deadline = search.rideBefore(call); runs.timeAt(place, call, query) < deadline; place += sign) {
            if (!hasChanges || !timing.isChanged(runs.runAt(place))) {
                ride(search, place, call, until);
                break;
            }
        }
        call = until;
    }
}
