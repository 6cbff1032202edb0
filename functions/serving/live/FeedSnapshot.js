import { ensure, groupBy, range } from '../../common/Lists.js';
import { runKey } from '../../network/Network.js';
import { FeedAlerts } from './alerts/FeedAlerts.js';
import { checksumOfText, tripChecksums } from './feed/Checksums.js';
import { EXTRA_BUSES_KEY, routeKey } from './feed/Message.js';
import { ROW, TYPES } from './feed/Schema.js';
import { isIdle } from './feed/Untracked.js';
import { detouredRuns } from './runs/Detours.js';
import { extraBusReports } from './runs/ExtraBuses.js';
import { matchRun } from './feed/MatchRuns.js';

const NONE = [];

/** A cancellation or a skipped stop is announced once and then left in the feed with its old timestamp. */
function isAnnouncement(entity) {
    const isSkip = row => row.scheduleRelationship === ROW.SKIPPED;
    const isTimed = row => !isSkip(row) && (row.arrival || row.departure);
    const rows =
        entity.outline.ownMs && entity.type === TYPES.TripUpdate && entity.maySkipStops
            ? entity.fields.stopTimeUpdate
            : NONE;
    return entity.isCancellation || (rows.some(isSkip) && !rows.some(isTimed));
}

/**
 * One feed's latest messages, matched to the network as far as anyone has asked. A *report* is what they hold on a run:
 *
 *     run, source        the run as this feed names it, and its edition (see MatchRuns.js)
 *     update, vehicle    the newest Entity of each kind, if any
 *     detours            the Modifications that apply to it, if any
 */
export class FeedSnapshot {
    #matchedKeys = new Set();
    #hasUnnamedTrips;
    /** By day, then by service: whether it may be on the road within a day of that one. */
    #listedByDay = new Map();
    #byRun = new Map();
    #byPattern = new Map();
    #extraBuses = null;

    /** `checkedMs` is the moment that its times speak for, NaN if it has none. */
    constructor(network, { sources, messages, alerts, checkedMs }) {
        Object.assign(this, { network, sources, messages, checkedMs });
        this.alerts = new FeedAlerts(network, alerts, pattern => this.sourceOf(pattern));
        this.hasNews =
            alerts.length > 0 || messages.some(({ entities, detours }) => entities.size + detours.length > 0);
        this.#hasUnnamedTrips = messages.some(message => message.hasUnnamedTrips);
        for (const detour of messages.flatMap(message => message.detours)) {
            for (const run of detouredRuns(network, sources, detour)) {
                (this.#reportFor(run).detours ??= []).push(...detour.modifications);
            }
        }
    }

    sourceOf(pattern) {
        const edition = this.network.editionOfPattern(pattern);
        return this.sources.find(source => source.edition === edition);
    }

    reportOn({ trip, day }) {
        this.#matchTrip(trip);
        return this.#byRun.get(runKey(trip, day));
    }

    /** The reports on a pattern's timetabled runs: at least those that may be on the road within a day of `day`. */
    reportsOf(pattern, day) {
        const { patternTripStarts, tripService, calendar } = this.network;
        const days = range(day - 2, day + 2);
        const isListed = ensure(this.#listedByDay, day, () => []);
        const checksumOf = tripChecksums(this.sourceOf(pattern));
        for (let trip = patternTripStarts[pattern]; trip < patternTripStarts[pattern + 1]; trip++) {
            const service = tripService[trip];
            isListed[service] ??= days.some(each => calendar.isListedOn(service, each));
            if (isListed[service] && this.#mayHaveNews(trip, checksumOf(trip))) {
                this.#matchTrip(trip);
            }
        }
        return this.#byPattern.get(pattern) ?? NONE;
    }

    /** The reports on the extra buses that go a pattern's way. */
    extraBusesOf(pattern) {
        const { network, sources } = this;
        this.#extraBuses ??= groupBy(
            extraBusReports(network, sources, this.#entities(EXTRA_BUSES_KEY), tripId =>
                this.#entities(checksumOfText(tripId)).filter(entity => entity.tripId === tripId)
            ),
            report => network.tripPattern[report.run.trip]
        );
        return this.#extraBuses.get(pattern) ?? NONE;
    }

    #entities(key) {
        let all = NONE;
        for (const { entities } of this.messages) {
            const found = entities.get(key);
            all = found && all !== NONE ? all.concat(found) : (found ?? all);
        }
        return all;
    }

    #mayHaveNews(trip, checksum) {
        return this.#hasUnnamedTrips || this.#entities(checksum).some(entity => !isIdle(this.network, entity, trip));
    }

    #matchTrip(trip) {
        const pattern = this.network.tripPattern[trip];
        const source = this.sourceOf(pattern);
        this.#matchKey(tripChecksums(source)(trip));
        if (this.#hasUnnamedTrips) {
            this.#matchKey(routeKey(source.ids.routeIds[pattern - source.edition.patternStart]));
        }
    }

    #matchKey(key) {
        const entities = this.#entities(key);
        if (entities.length === 0 || this.#matchedKeys.has(key)) {
            return;
        }
        this.#matchedKeys.add(key);
        for (const entity of entities) {
            const reportedMs =
                entity.outline.ownMs < entity.checkedMs && !isAnnouncement(entity)
                    ? entity.outline.ownMs
                    : entity.checkedMs;
            const run = matchRun(this.network, this.sources, entity, reportedMs);
            if (run) {
                const [report, kind] = [this.#reportFor(run), entity.type === TYPES.TripUpdate ? 'update' : 'vehicle'];
                report[kind] = isNewer(report[kind], entity) ? report[kind] : entity;
            }
        }
    }

    #reportFor(run) {
        return ensure(this.#byRun, runKey(run.trip, run.day), () => {
            const pattern = this.network.tripPattern[run.trip];
            const report = {
                run,
                source: this.sourceOf(pattern),
                update: undefined,
                vehicle: undefined,
                detours: undefined
            };
            ensure(this.#byPattern, pattern, () => []).push(report);
            return report;
        });
    }
}

const isNewer = (a, b) => a !== undefined && (a.isDropped === b.isDropped ? a.updatedMs > b.updatedMs : b.isDropped);
