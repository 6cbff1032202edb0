import { ARRIVING_STOPS } from '../../../common/Buses.js';
import { BOARD } from '../../../network/CallFlags.js';
import { NO_STOP } from './Changes.js';
import { withoutGaps } from './Forecast.js';
import { NOT_SET_OUT } from './Progress.js';

/** No bus gets from one stop to the next quicker than this. */
const QUICKEST_HOP_MS = 15_000;

const NO_FORECAST = { arrivals: [], departures: [] };

/** The earliest that a bus can be at a call ahead of it, by where it was at `updatedMs`. */
function earliestByPosition(at, { reached, updatedMs }, nowMs) {
    const stopsAway = at - reached;
    return stopsAway > ARRIVING_STOPS ? nowMs + (stopsAway - 1) * QUICKEST_HOP_MS : Math.min(updatedMs, nowMs);
}

/**
 * Times to plan by, which never go back: the forecast, and the timetable where there is none. A bus that is too
 * late to keep to the timetable there takes its timetabled time for each hop.
 */
function timesToPlanBy(calls, forecast, state, nowMs) {
    const first = forecast.departures.findIndex(Boolean);
    const headStartMs = Math.min(0, forecast.arrivals[first] - calls[first]?.arrival) || 0;
    const times = { arrivals: [], departures: [] };
    calls.forEach((call, at) => {
        const hopMs = at > 0 ? call.arrival - calls[at - 1].departure : 0;
        const leftMs = at > 0 ? times.departures[at - 1] : -Infinity;
        if (forecast.departures[at]) {
            const byPositionMs = state.hasPassed(at) ? -Infinity : earliestByPosition(at, state, nowMs);
            const soonestMs = Math.max(leftMs + Math.min(hopMs, QUICKEST_HOP_MS), byPositionMs);
            times.arrivals.push(Math.max(soonestMs, forecast.arrivals[at]));
            times.departures.push(Math.max(soonestMs, forecast.departures[at]));
        } else {
            const isTooLate = at > 0 && leftMs > calls[at - 1].departure && leftMs + hopMs / 2 >= call.arrival;
            const delayMs = isTooLate ? leftMs + hopMs - call.arrival : at < first ? headStartMs : 0;
            times.arrivals.push(call.arrival + delayMs);
            times.departures.push(call.departure + delayMs);
        }
    });
    return times;
}

/**
 * The best-known state of one run, which every endpoint works from. It never changes. Its lists go by the index of a
 * call in the run, and its times are in ms.
 *
 *     trip, day, firstCall       the run, and the network's number for its first call
 *     extra                      the id of an extra bus, whose `trip` only lends it a pattern; else undefined
 *     scheduledArrivals, scheduledDepartures
 *     arrivals, departures       the forecast while that is live, else the timetable
 *     lastDepartures             by the last delay that we knew, however old; NaN if we never knew one
 *     isLive                     its forecast is at most 2 minutes old; `hasForecast` tells which calls it covers
 *     updatedMs                  how old that forecast is
 *     reached, isStanding, isLocated, fix   see Estimate.js
 *     isCancelled, isRemoved, skipped       what is called off, since `calledOffMs`
 *     flags                      its CallFlags as they now stand
 *     changes                    see Changes.js
 *     unserved, headsign         see ExtraBuses.js
 */
export class RunState {
    #sources;
    #details = null;

    constructor(network, { run, calls, changes, estimate, calledOffMs, unserved = [], headsign }, { isLive, nowMs }) {
        this.trip = run.trip;
        this.day = run.day;
        this.extra = run.extra;
        this.firstCall = network.patternCallStarts[network.tripPattern[run.trip]];
        this.unserved = unserved;
        this.headsign = headsign;

        this.changes = changes;
        this.skipped = calls.map((_, at) => changes.barred[at] === NO_STOP);
        this.isCancelled = changes.isCancelled || this.skipped.every(Boolean);
        this.isRemoved = changes.isRemoved;
        this.calledOffMs = calledOffMs;

        const known = this.isCancelled ? null : estimate;
        this.isLive = isLive && known !== null;
        const forecast = this.isLive ? known.forecast : NO_FORECAST;
        this.#sources = { calls, estimate, forecast };
        this.updatedMs = known?.updatedMs ?? NaN;
        this.isLocated = Boolean(known?.isLocated);
        this.fix = known?.fix ?? null;
        // Old data is trusted to have taken a bus past a stop only once its time there has come.
        const dueBy = known && !this.isLive ? this.lastDepartures.findLastIndex(ms => ms <= nowMs) : Infinity;
        this.reached = Math.min(known?.reached ?? NOT_SET_OUT, dueBy);
        this.isStanding = Boolean(known?.isStanding) && this.reached === known.reached;

        const times = timesToPlanBy(calls, forecast, this, nowMs);
        this.arrivals = times.arrivals;
        this.departures = times.departures;
        const { callFlags } = network;
        this.flags = calls.map((_, at) => {
            const barred = this.isCancelled
                ? NO_STOP
                : changes.barred[at] | unserved[at] | (this.hasPassed(at) ? BOARD : 0);
            return callFlags[this.firstCall + at] & ~barred;
        });
        Object.freeze(this);
    }

    /** The lists that only a bus on show needs. A route search makes the states of hundreds that are never shown. */
    #detailed() {
        const { calls, estimate, forecast } = this.#sources;
        return (this.#details ??= {
            hasForecast: calls.map((_, at) => Boolean(forecast.departures[at])),
            scheduledArrivals: calls.map(call => call.arrival),
            scheduledDepartures: calls.map(call => call.departure),
            lastDepartures: estimate ? withoutGaps(calls, estimate.forecast).departures : calls.map(() => NaN)
        });
    }

    get hasForecast() {
        return this.#detailed().hasForecast;
    }

    get scheduledArrivals() {
        return this.#detailed().scheduledArrivals;
    }

    get scheduledDepartures() {
        return this.#detailed().scheduledDepartures;
    }

    get lastDepartures() {
        return this.#detailed().lastDepartures;
    }

    get hasSetOut() {
        return this.reached !== NOT_SET_OUT;
    }

    hasPassed(at) {
        return at < this.reached || (at === this.reached && !this.isStanding);
    }
}
