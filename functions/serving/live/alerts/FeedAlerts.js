import { timetableDayAt } from '../../../common/Days.js';
import { ensure } from '../../../common/Lists.js';
import { dayNamed, directionIdOf, startMinuteOf } from '../feed/MatchRuns.js';
import { overlaps } from '../feed/ReadAlert.js';

const NONE = [];

/** Bus and trolleybus, and the extended types for coaches and buses. Every line of ours is one of these. */
const isBusType = type => [3, 11, 800].includes(type) || [2, 7].includes(Math.floor(type / 100));

// Operators often close a stop in words alone. That is too unsure to drop its buses, and too likely to count down to them.
const matchOf = (alert, selector) => ({
    alert,
    selector,
    isLikelyClosure: alert.suggestsClosure && Boolean(selector.stopId)
});

/**
 * One feed's alerts, found by what they select. A *match* is `{alert, selector, isLikelyClosure}`. A selector applies
 * only where everything that it names fits.
 */
export class FeedAlerts {
    #byPattern = new Map();

    /** `sourceOf(pattern)` gives its `{edition, ids}`. */
    constructor(network, alerts, sourceOf) {
        Object.assign(this, { network, sourceOf });
        this.matches = alerts
            .filter(alert => alert.title || alert.text)
            .flatMap(alert => alert.selectors.map(selector => matchOf(alert, selector)));
        this.hasClosures = this.matches.some(isClosure);
    }

    /** The matches that concern a call whichever bus makes it, and are to be shown now. */
    atCall(call, nowMs) {
        const { patternTripStarts, callPattern } = this.network;
        const pattern = callPattern[call];
        return this.#ofPattern(pattern).filter(
            ({ alert, selector }) =>
                selector.scope !== 'bus' &&
                overlaps(alert.shownDuring, nowMs) &&
                this.#fitsCall(selector, call) &&
                this.#fitsDirection(selector, patternTripStarts[pattern])
        );
    }

    /** The matches that concern a run at a call, for a rider who is with it from `fromMs` to `toMs`. */
    onRun(run, call, { fromMs, toMs, nowMs }) {
        const isInForce = ({ alert, selector }) => {
            if (selector.scope !== 'bus') {
                return overlaps(alert.appliesDuring, fromMs, toMs);
            }
            // A trip_id names a bus on every day, so without a date or a period it is today's that is meant.
            return selector.startDate
                ? overlaps(alert.appliesDuring, fromMs, toMs) || overlaps(alert.shownDuring, nowMs)
                : overlaps(alert.appliesDuring, fromMs, toMs) &&
                      (alert.appliesDuring !== null || timetableDayAt(fromMs) <= timetableDayAt(nowMs));
        };
        return this.#ofPattern(this.network.callPattern[call]).filter(
            match => this.#fitsRun(match.selector, run) && this.#fitsCall(match.selector, call) && isInForce(match)
        );
    }

    /** Whether NO_SERVICE names any stop or bus of a pattern. */
    closesPartOf(pattern) {
        return this.hasClosures && this.#ofPattern(pattern).some(isClosure);
    }

    /** Whether any alert is about particular buses of a pattern. */
    namesBusOf(pattern) {
        return this.#ofPattern(pattern).some(({ selector }) => selector.scope === 'bus');
    }

    #ofPattern(pattern) {
        return this.matches.length === 0 ? NONE : ensure(this.#byPattern, pattern, () => this.#select(pattern));
    }

    #select(pattern) {
        const { network } = this;
        const { edition, ids } = this.sourceOf(pattern);
        const ownRouteId = ids.routeIds[pattern - edition.patternStart];
        // One producer's alerts leave out the revision date that ends its route_ids.
        const routeIds = [ownRouteId, ownRouteId.replace(/_\d{8}$/, '')];
        const operatorId = network.operators[network.lines[network.patternLine[pattern]].operator].id;
        const [first, end] = [pattern, pattern + 1].map(at => network.patternTripStarts[at] - edition.tripStart);
        const tripIds = new Set(ids.tripIds.slice(first, end));
        const isOperator = agencyId =>
            ids.operatorIds.length === 1 ||
            ids.operatorIds.some(([id, ours]) => id === agencyId && ours === operatorId);
        return this.matches.filter(
            ({ selector: { agencyId, routeId, routeType, tripId } }) =>
                (!tripId || tripIds.has(tripId)) &&
                (!routeId || routeIds.includes(routeId)) &&
                (!agencyId || isOperator(agencyId)) &&
                (routeType === null || isBusType(routeType))
        );
    }

    #fitsCall({ stopId }, call) {
        const { edition, ids } = this.sourceOf(this.network.callPattern[call]);
        return !stopId || [ids.stopIds, ids.stationIds].some(list => list[call - edition.callStart] === stopId);
    }

    #fitsDirection({ directionId }, trip) {
        const source = this.sourceOf(this.network.tripPattern[trip]);
        return directionId === null || (directionIdOf(source, trip) ?? directionId) === directionId;
    }

    #fitsRun(selector, { trip, day }) {
        const { network } = this;
        const { edition, ids } = this.sourceOf(network.tripPattern[trip]);
        const { tripId, startTime, startDate } = selector;
        return (
            (!tripId || ids.tripIds[trip - edition.tripStart] === tripId) &&
            (!startTime || startMinuteOf(startTime) === network.tripStart[trip]) &&
            (!startDate || dayNamed(network, trip, startDate) === day) &&
            this.#fitsDirection(selector, trip)
        );
    }
}

/** NO_SERVICE on a stop or a bus. On a whole line it may mean only some of its buses, so there it only warns. */
export const isClosure = ({ alert, selector }) => alert.stopsService && ['bus', 'stop'].includes(selector.scope);
