import { uniqueBy } from '../../common/Lists.js';
import { hasLiveBuses } from '../../network/Feeds.js';
import { runKey } from '../../network/Network.js';
import { alertsAt } from './Alerts.js';

/** The live data that one request works from, at the moment `nowMs`. */
export class LiveView {
    constructor(network, snapshots, nowMs) {
        Object.assign(this, { network, snapshots, nowMs });
    }

    /** The live data on a run, fresh or not. */
    find({ trip, day }) {
        const key = runKey(trip, day);
        return this.snapshots.find(snapshot => snapshot.runs.has(key))?.runs.get(key);
    }

    /** The live data on a pattern's runs, fresh or not. */
    runsOf(pattern) {
        return this.snapshots.find(snapshot => snapshot.runsByPattern.has(pattern))?.runsByPattern.get(pattern) ?? [];
    }

    freshRuns() {
        return []
            .concat(...this.snapshots.map(({ runs }) => [...runs.values()]))
            .filter(run => run.isFresh(this.nowMs));
    }

    /** Whether a line has live data that this view was not asked to fetch. */
    lacks(line) {
        const { feed } = this.network.editionsOf(line)[0];
        return hasLiveBuses(feed) && !this.snapshots.some(snapshot => snapshot.feedId === feed.id);
    }

    alertsAt(calls) {
        const alerts = this.snapshots.flatMap(snapshot => alertsAt(this.network, snapshot, calls, this.nowMs));
        return uniqueBy(alerts, alert => alert.title + alert.text);
    }
}
