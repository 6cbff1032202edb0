import { runKey } from '../../network/Network.js';
import { openingCall } from './Headings.js';

// The first run that can be caught stands in for all later ones of its pattern, with two exceptions: runs that live
// data has changed, and runs that go on as another trip.

const timeOf = ({ heading, timing, startMinute }, run, call, flag) =>
    Math.imul(heading.sign, timing.minuteFor(flag, run, call) - startMinute);

/** Offers every stop after `enterCall`, and those of the trips that the run goes on as. */
function rideToEnd(search, run, enterCall, ride) {
    const { network, query } = search;
    const { sign, leaveFlag } = query.heading;
    const closing = openingCall(network, network.tripPattern[run.trip], -sign);
    for (let call = enterCall; call !== closing;) {
        call += sign;
        const time = timeOf(query, run, call, leaveFlag);
        if (search.isWorthLeaving(network.callPole[call], time) && query.timing.flags(run, call) & leaveFlag) {
            search.leave(network.callPole[call], time, ride, call);
        }
    }
    if (goesOn(search, run)) {
        stayAboard(search, run, ride, closing);
    }
}

const goesOn = ({ query, continuedRuns }, { trip, day }) =>
    query.heading.onwardTrips.has(trip) && !continuedRuns.has(runKey(trip, day));

function stayAboard(search, run, ride, closing) {
    const { network, query } = search;
    const { heading, timing } = query;
    search.continuedRuns.add(runKey(run.trip, run.day));
    for (const { trip, daysLater } of heading.onwardTrips.get(run.trip)) {
        const onward = { trip, day: run.day + daysLater };
        const call = openingCall(network, network.tripPattern[trip], heading.sign);
        const isJoined = heading.sign > 0 ? timing.runsThrough(run, onward) : timing.runsThrough(onward, run);
        if (isJoined && timeOf(query, onward, call, heading.enterFlag) < search.limit) {
            rideToEnd(search, onward, call, search.log.add(onward, call, ride, closing, true));
        }
    }
}

function rideChanged(search, run, entries) {
    const { query } = search;
    const { enterFlag } = query.heading;
    const call = entries.find(entry => {
        const time = timeOf(query, run, entry, enterFlag);
        const isInTime = time >= search.readyAt(entry) && time < search.rideBefore(entry);
        return isInTime && query.timing.flags(run, entry) & enterFlag;
    });
    if (call !== undefined) {
        rideToEnd(search, run, call, search.enter(run, call));
    }
}

function rideThrough(search, pattern, call) {
    const { network, query } = search;
    const { heading, timing, runs } = query;
    const deadline = search.rideBefore(call);
    let place = runs.firstFrom(pattern, call, search.readyAt(call), query);
    for (; runs.timeAt(place, call, query) < deadline; place += heading.sign) {
        const run = runs.runAt(place);
        if (goesOn(search, run) && !timing.isChanged(run)) {
            stayAboard(search, run, search.enter(run, call), openingCall(network, pattern, -heading.sign));
        }
    }
}

/** Rides a pattern's exceptional runs, entering them from the call `from` up to `closing`. */
export function rideExceptions(search, pattern, from, closing) {
    const { query } = search;
    const { heading, timing } = query;
    const isOnTheRoad = run => timeOf(query, run, closing, heading.enterFlag) >= search.soonestReady;
    const changed = timing.changedRunsOf(pattern).filter(isOnTheRoad);
    if (changed.length === 0 && heading.continues[pattern] === 0) {
        return;
    }
    const entries = [];
    for (let call = from; call !== closing; call += heading.sign) {
        if (search.isEntry(call) && search.readyAt(call) < search.rideBefore(call)) {
            entries.push(call);
        }
    }
    changed.forEach(run => rideChanged(search, run, entries));
    if (heading.continues[pattern] === 1) {
        entries.forEach(call => rideThrough(search, pattern, call));
    }
}
