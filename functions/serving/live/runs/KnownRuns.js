import { LIVE } from '../../../common/Limits.js';
import { ensure, minBy, range, unique } from '../../../common/Lists.js';
import { msOfMinute } from '../../../common/Time.js';
import { copiesOf } from '../../../network/Copies.js';
import { runKey } from '../../../network/Network.js';
import { isClosure } from '../alerts/FeedAlerts.js';
import { LATEST_MS } from './BelievedTimes.js';
import { hasChanges, isCalledOffAnywhere, mergeChanges, NO_STOP, noChanges } from './Changes.js';
import { estimateAfter, estimateSince } from './CarriedEstimates.js';
import { withoutGaps } from './Forecast.js';
import { linkedTripsOf, runsBefore } from './LinkedTrips.js';
import { spanOf } from '../feed/MatchRuns.js';
import { NOT_SET_OUT } from './Progress.js';
import { readReport } from './ReadReport.js';
import { scheduledCalls } from './RunCalls.js';

// An extra bus may borrow another pattern once the rows behind it are dropped, so its trip is part of its key.
const keyOf = run => (run.extra ? `${run.extra} ${run.trip} ${run.day}` : runKey(run.trip, run.day));

/**
 * Works out what is known of each run that is asked about, from every copy of its bus, the trip before it in its
 * block, the alerts that close its stops, and what was known before. The *facts* that it gives are what a RunState
 * is made from: `{run, calls, changes, estimate, calledOffMs}`, or null for a run that is just as timetabled. Their
 * `states` are the two RunStates that they give as they age, once those are made.
 */
export class KnownRuns {
    #facts = new Map();
    #byDay = new Map();

    /** `remembered` keeps each run's `{estimate, calledOffMs, atMs}` as last worked out, from one message to the next. */
    constructor(network, { feeds, remembered }, nowMs) {
        Object.assign(this, { network, feeds, remembered, nowMs });
    }

    factsOf(run) {
        const key = keyOf(run);
        if (!this.#facts.has(key)) {
            // Set first, so that a block that leads back to itself ends here.
            this.#facts.set(key, null).set(key, this.#workOut({ trip: run.trip, day: run.day, extra: run.extra }));
        }
        return this.#facts.get(key);
    }

    /** The facts on a pattern's runs. Closures are applied to those that set out within a day of `day`. */
    factsOfPattern(pattern, day) {
        const factsOn = runs => unique(runs.map(run => this.factsOf(run))).filter(Boolean);
        return ensure(
            ensure(this.#byDay, day, () => new Map()),
            pattern,
            () => factsOn(this.#runsWithNews(pattern, day))
        );
    }

    #runsWithNews(pattern, around) {
        const { network } = this;
        const snapshot = this.feeds.snapshotOf(pattern);
        const runs = snapshot
            ? [...snapshot.reportsOf(pattern, around), ...snapshot.extraBusesOf(pattern)].map(({ run }) => run)
            : [];
        const trips = snapshot?.alerts.closesPartOf(pattern)
            ? range(network.patternTripStarts[pattern], network.patternTripStarts[pattern + 1])
            : linkedTripsOf(network, pattern);
        for (const trip of trips) {
            for (let day = around - 1; day <= around + 1; day++) {
                if (network.calendar.isListedOn(network.tripService[trip], day)) {
                    runs.push({ trip, day });
                }
            }
        }
        return runs;
    }

    #workOut(run) {
        const { network, feeds, nowMs } = this;
        const last = this.remembered.get(keyOf(run));
        const before = last?.atMs <= nowMs + LIVE.freshMs ? last : undefined;
        const reports = feeds.reportsOn(run);
        const options = { nowMs, wasFollowed: before?.estimate?.isUntracked };
        const readings = reports.map(report => readReport(network, run, report, options)).filter(Boolean);
        const mayBeClosed = copiesOf(network, run).some(({ trip }) => feeds.closesPartOf(network.tripPattern[trip]));
        const incoming = run.extra ? undefined : this.#incomingBus(run);
        if (readings.length === 0 && (run.extra || !(mayBeClosed || incoming || before))) {
            return null;
        }

        const calls = readings[0]?.calls ?? scheduledCalls(network, run);
        const changes = readings.map(reading => reading.changes).reduce(mergeChanges, noChanges());
        if (mayBeClosed) {
            this.#addClosures(run, calls, changes);
        }
        const estimates = readings.flatMap(reading => reading.estimate ?? []);
        const own = estimateSince(
            before?.estimate,
            minBy(estimates, each => -each.updatedMs)
        );
        const estimate = incoming ? estimateAfter(calls, own, incoming) : own;
        const learntMs = Math.min(nowMs, ...reports.map(({ update }) => update?.checkedMs ?? nowMs));
        const calledOffMs = isCalledOffAnywhere(changes) ? before?.calledOffMs || learntMs : NaN;
        if (own || calledOffMs || before) {
            this.remembered.set(keyOf(run), { estimate: own, calledOffMs, atMs: nowMs });
        }

        const { unserved, headsign, update } = reports[0] ?? {};
        // An extra bus that leaves its feed before setting out is no longer to run.
        const isNews = run.extra
            ? !update.isDropped || estimate?.reached > NOT_SET_OUT
            : estimate || hasChanges(changes);
        const states = { live: null, stale: null };
        return isNews ? { run, calls, changes, estimate, calledOffMs, unserved, headsign, states } : null;
    }

    /** `{before, arrivalMs}`: the estimate of the trip that a run's bus is coming from, and when that comes in. */
    #incomingBus(run) {
        const runs = runsBefore(this.network, run);
        if (runs.length === 0 || Math.abs(msOfMinute(spanOf(this.network, run).from) - this.nowMs) > LATEST_MS) {
            return undefined;
        }
        const { calls, estimate, changes } = this.factsOf(minBy(runs, each => -spanOf(this.network, each).to)) ?? {};
        if (!estimate || changes.isCancelled) {
            return undefined;
        }
        const { arrivals, departures } = withoutGaps(calls, estimate.forecast);
        return { before: estimate, arrivalMs: Math.min(arrivals.at(-1), departures.at(-1)) };
    }

    #addClosures(run, calls, changes) {
        const firstCall = this.network.patternCallStarts[this.network.tripPattern[run.trip]];
        const closures = (at, fromMs, toMs) =>
            this.feeds.alertsOnRun(run, firstCall + at, { fromMs, toMs, nowMs: this.nowMs }).filter(isClosure);
        changes.isCancelled ||= closures(0, calls[0].departure, calls.at(-1).arrival).some(
            ({ selector }) => !selector.stopId
        );
        calls.forEach(({ departure }, at) => {
            const here = closures(at, departure, departure).filter(({ selector }) => selector.stopId);
            if (here.length > 0) {
                changes.barred[at] = NO_STOP;
                changes.closed[at] = here.some(({ selector }) => selector.scope === 'stop' && !selector.routeId);
            }
        });
    }
}
