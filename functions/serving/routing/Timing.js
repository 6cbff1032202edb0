import { groupBy } from '../../common/Lists.js';
import { minuteAt, minuteNotBefore } from '../../common/Time.js';
import { ALIGHT, BOARD } from '../../network/CallFlags.js';
import { runKey } from '../../network/Network.js';
import { openingCall } from './Headings.js';

const NO_RUNS = [];

/** A live run in the router's terms: whole minutes that never go back, and no boarding where it is not possible. */
function retime(network, live) {
    const changed = { trip: live.trip, day: live.day, live, arrivals: [], departures: [], flags: [], regained: 0 };
    let [previous, previousDelay] = [-Infinity, -Infinity];
    network.callsOf(network.tripPattern[live.trip]).forEach((call, at) => {
        const isKnown = !Number.isNaN(live.departures[at]);
        const [dueIn, dueOut] = [network.arrivalMinute(live, call), network.departureMinute(live, call)];
        const arrival = Math.max(previous, isKnown ? minuteNotBefore(live.arrivals[at]) : dueIn);
        const departure = Math.max(previous, arrival - 1, isKnown ? minuteAt(live.departures[at]) : dueOut);
        const barred = live.isCancelled || live.skipped[at] ? BOARD | ALIGHT : live.hasPassed(at) ? BOARD : 0;
        changed.arrivals.push(arrival);
        changed.departures.push(departure);
        changed.flags.push(network.callFlags[call] & ~barred);
        changed.regained = Math.max(changed.regained, previousDelay - Math.min(arrival - dueIn, departure - dueOut));
        [previous, previousDelay] = [departure, Math.max(previousDelay, departure - dueOut)];
    });
    return changed;
}

/** When buses call and who may board: as scheduled, except for the runs that have fresh live data. */
export class Timing {
    constructor(network, liveRuns = []) {
        const changed = liveRuns.map(live => (live.retimed ??= retime(network, live)));
        this.network = network;
        this.hasChanges = changed.length > 0;
        this.byRun = new Map(changed.map(run => [runKey(run.trip, run.day), run]));
        this.byPattern = groupBy(changed, run => network.tripPattern[run.trip]);
    }

    #changed(run) {
        return run.live ? run : this.hasChanges ? this.byRun.get(runKey(run.trip, run.day)) : undefined;
    }

    isChanged(run) {
        return this.#changed(run) !== undefined;
    }

    changedRunsOf(pattern) {
        return (this.hasChanges && this.byPattern.get(pattern)) || NO_RUNS;
    }

    /** The most by which a bus of this pattern, making up a delay, beats its timetable between two stops. */
    minutesRegained(pattern) {
        return this.changedRunsOf(pattern).reduce((most, run) => Math.max(most, run.regained), 0);
    }

    departure(run, call) {
        const changed = this.#changed(run);
        return changed ? changed.departures[call - changed.live.firstCall] : this.network.departureMinute(run, call);
    }

    arrival(run, call) {
        const changed = this.#changed(run);
        return changed ? changed.arrivals[call - changed.live.firstCall] : this.network.arrivalMinute(run, call);
    }

    minuteFor(flag, run, call) {
        return flag === BOARD ? this.departure(run, call) : this.arrival(run, call);
    }

    flags(run, call) {
        const changed = this.#changed(run);
        return changed ? changed.flags[call - changed.live.firstCall] : this.network.callFlags[call];
    }

    /** Whether two trips of one block both run, the second setting out no sooner than the first comes in. */
    runsThrough(first, second) {
        const { network } = this;
        const runs = run =>
            network.calendar.setsOutOn(network.tripService[run.trip], run.day) && !this.#changed(run)?.live.isCancelled;
        const last = openingCall(network, network.tripPattern[first.trip], -1);
        const next = openingCall(network, network.tripPattern[second.trip], 1);
        const comesIn = Math.min(this.arrival(first, last), this.departure(first, last));
        return runs(first) && runs(second) && this.departure(second, next) >= comesIn;
    }
}
