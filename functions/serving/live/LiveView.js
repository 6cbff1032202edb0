import { LIVE } from '../../common/Limits.js';
import { ensure } from '../../common/Lists.js';
import { calendarDayAt } from '../../common/Time.js';
import { ALIGHT, BOARD } from '../../network/CallFlags.js';
import { linesSharingBuses } from '../../network/Copies.js';
import { hasLiveBuses } from '../../network/Feeds.js';
import { presentAlerts } from './alerts/PresentAlerts.js';
import { RunState } from './runs/RunState.js';

const NO_RUNS = Object.freeze([]);

const liveFeedsByLine = network => network.lines.map(() => null);

/** The feeds whose live data may speak of a line's buses: its own, and those that publish some of them too. */
export const liveFeedsOf = (network, line) =>
    (network.derive(liveFeedsByLine)[line.index] ??= [line, ...linesSharingBuses(network, line)]
        .map(each => network.editionsOf(each)[0].feed)
        .filter(feed => feed.realtime));

/** The live data that one request works from, at the moment `nowMs`. */
export class LiveView {
    #feeds;
    #runs;
    #checkedMsByLine = new Map();
    #matchesByAlertId = new Map();

    /** `askedAt` is when its request began to wait for live data, by `performance.now()`. */
    constructor(network, { feeds, runs }, { nowMs, askedAt }) {
        Object.assign(this, { network, nowMs, askedAt, hasNews: feeds.hasNews });
        this.#feeds = feeds;
        this.#runs = runs;
    }

    /** The RunState of `{trip, day, extra}`, or undefined if it is just as timetabled. */
    find(run) {
        const facts = this.hasNews && this.#runs.factsOf(run);
        return facts ? this.#stateOf(facts) : undefined;
    }

    /** The RunStates of a pattern's runs around a calendar day that are not just as timetabled, extra buses included. */
    runsOf(pattern, day = calendarDayAt(this.nowMs)) {
        const all = this.hasNews ? this.#runs.factsOfPattern(pattern, day) : NO_RUNS;
        return all.length === 0 ? NO_RUNS : all.map(facts => this.#stateOf(facts));
    }

    /** False for a ride that an extra bus does not offer, because it makes only some of its pattern's calls. */
    serves(ride) {
        const { unserved = [], firstCall } = (ride.extra && this.find(ride)) || {};
        return !(unserved[ride.boardCall - firstCall] & BOARD || unserved[ride.alightCall - firstCall] & ALIGHT);
    }

    /** Whether a line has live data that this view was not asked to fetch. */
    lacks(line) {
        return liveFeedsOf(this.network, line).some(feed => !this.#feeds.snapshots.has(feed.id));
    }

    /** The moment that the live data on a line speaks for, NaN if there is none. */
    checkedMsOf(line) {
        const ofFeed = feed => this.#feeds.snapshots.get(feed.id)?.checkedMs;
        return ensure(
            this.#checkedMsByLine,
            line,
            () => liveFeedsOf(this.network, line).map(ofFeed).find(Boolean) ?? NaN
        );
    }

    /** Whether a line should have live buses, but its feed has failed or stands still. */
    isSilent(line) {
        return (
            hasLiveBuses(this.network.editionsOf(line)[0].feed) &&
            !(this.nowMs - this.checkedMsOf(line) <= LIVE.freshMs)
        );
    }

    /** The matches (see FeedAlerts.js) for a rider who boards a run at `fromMs` and, if it is a ride, alights at `toMs`. */
    alertsOnBoarding(boarding, { fromMs, toMs }) {
        if (!this.#feeds.hasAlerts) {
            return [];
        }
        const at = (call, ms) => this.#feeds.alertsOnRun(boarding, call, { fromMs: ms, toMs: ms, nowMs: this.nowMs });
        const matches = [
            ...at(boarding.boardCall, fromMs),
            ...(boarding.alightCall ? at(boarding.alightCall, toMs) : [])
        ];
        matches.forEach(match => ensure(this.#matchesByAlertId, match.alert.id, () => new Set()).add(match));
        return matches;
    }

    /** Whether any alert is about particular buses that make a call. */
    namesBusAt(call) {
        const pattern = this.network.callPattern[call];
        return this.#feeds.hasAlerts && Boolean(this.#feeds.snapshotOf(pattern)?.alerts.namesBusOf(pattern));
    }

    /** The alerts that concern buses which were presented with this view. */
    alertsOf(buses) {
        return this.alertsAt([], buses);
    }

    /** The alerts in force now at some calls, with those of `buses`. */
    alertsAt(calls, buses = []) {
        const { network } = this;
        const atCall = call => {
            const matches = this.#feeds.snapshotOf(network.callPattern[call])?.alerts.atCall(call, this.nowMs) ?? [];
            return matches.map(match => ({ ...match, lineId: network.lineOfCall(call).id }));
        };
        const onBus = ({ alertIds = [], lineId, realtimeTime, scheduledTime }) =>
            alertIds
                .flatMap(id => [...(this.#matchesByAlertId.get(id) ?? [])])
                .map(match => ({ ...match, lineId, time: realtimeTime ?? scheduledTime }));
        return this.#feeds.hasAlerts ? presentAlerts([...calls.flatMap(atCall), ...buses.flatMap(onBus)]) : [];
    }

    #stateOf(facts) {
        const isLive = facts.estimate?.liveUntilMs >= this.nowMs;
        const { network, nowMs } = this;
        return (facts.states[isLive ? 'live' : 'stale'] ??= new RunState(network, facts, { isLive, nowMs }));
    }
}
