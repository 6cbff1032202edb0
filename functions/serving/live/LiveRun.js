import { LIVE } from '../../common/Limits.js';
import { ensure } from '../../common/Lists.js';
import { runKey } from '../../network/Network.js';
import { forecast, placeRows } from './Forecast.js';
import { matchRun, scheduledCalls } from './MatchRuns.js';
import { timeOfEntity } from './Messages.js';
import { delayByPosition, fixOf, locateBus, NOT_SET_OUT } from './Progress.js';

const isWithdrawn = entity => ['CANCELED', 'DELETED'].includes(entity?.trip?.scheduleRelationship);

/** What live data says about one run. Its lists go by the place of a call in the trip. */
class LiveRun {
    /** The router's form of this run, kept for as long as the run is. */
    retimed = null;

    constructor(network, { run, update, vehicle }) {
        const calls = scheduledCalls(network, run);
        const rows = placeRows(calls, update);
        const hasForecast = rows.size > 0 || update?.delay !== undefined;
        const times = forecast(calls, rows, update?.delay * 1000);
        this.trip = run.trip;
        this.day = run.day;
        this.firstCall = network.patternCallStarts[network.tripPattern[run.trip]];
        this.isCancelled = isWithdrawn(update) || times.skipped.every(Boolean);
        // A cancellation is announced once and then left in the feed, so it is as fresh as the feed is.
        this.updatedMs = this.isCancelled
            ? update.feedMs || timeOfEntity(update)
            : timeOfEntity(hasForecast ? update : (vehicle ?? update));
        this.vehicleMs = vehicle && !this.isCancelled ? timeOfEntity(vehicle) : NaN;
        this.fix = fixOf(vehicle);

        const progress = locateBus(calls, { rows, departures: times.departures, vehicle, updatedMs: this.updatedMs });
        const isByPosition = !hasForecast && progress.isLocated;
        Object.assign(
            this,
            progress,
            isByPosition ? forecast(calls, rows, delayByPosition(calls, progress, vehicle)) : times
        );
        this.isInformative = hasForecast || isByPosition || this.isCancelled;
        this.endMs = Math.max(calls.at(-1).arrival, ...this.arrivals.filter(Boolean));
    }

    get hasSetOut() {
        return this.reached !== NOT_SET_OUT;
    }

    isFresh(nowMs) {
        return Math.abs(nowMs - this.updatedMs) <= LIVE.freshMs && !(nowMs - this.vehicleMs > LIVE.silentVehicleMs);
    }

    hasPassed(at) {
        return !this.isCancelled && (at < this.reached || (at === this.reached && !this.isStanding));
    }
}

/** One feed's live runs by run key. Of two reports on a run the newer counts. */
export function readLiveRuns(network, sources, { updates, vehicles }, nowMs) {
    const reports = new Map();
    for (const [kind, entities] of Object.entries({ update: updates, vehicle: vehicles })) {
        for (const entity of entities.toSorted((a, b) => timeOfEntity(a) - timeOfEntity(b))) {
            const isExtraBus = ['ADDED', 'DUPLICATED'].includes(entity.trip?.scheduleRelationship);
            const reportedMs = Math.min(nowMs, (isWithdrawn(entity) && entity.feedMs) || timeOfEntity(entity) || nowMs);
            const run = !isExtraBus && matchRun(network, sources, entity.trip, reportedMs);
            if (run) {
                ensure(reports, runKey(run.trip, run.day), () => ({ run }))[kind] = entity;
            }
        }
    }
    const runs = [...reports].map(([key, report]) => [key, new LiveRun(network, report)]);
    return new Map(runs.filter(([, run]) => run.isInformative));
}
