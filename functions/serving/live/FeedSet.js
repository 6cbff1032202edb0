import { copiesOf, matchingCall } from '../../network/Copies.js';

/** The snapshots of several feeds, asked as one. What is said of any copy of a bus is said of the bus. */
export class FeedSet {
    /** `snapshots` is a Map from a feed's id to its FeedSnapshot, or to null if its live data cannot be read now. */
    constructor(network, snapshots) {
        Object.assign(this, { network, snapshots });
        const all = [...snapshots.values()];
        this.hasNews = all.some(snapshot => snapshot?.hasNews);
        this.hasAlerts = all.some(snapshot => snapshot?.alerts.matches.length > 0);
    }

    snapshotOf(pattern) {
        return this.snapshots.get(this.network.editionOfPattern(pattern).feed.id);
    }

    reportsOn(run) {
        const { tripPattern } = this.network;
        if (run.extra) {
            const pattern = tripPattern[run.trip];
            return (
                this.snapshotOf(pattern)
                    ?.extraBusesOf(pattern)
                    .filter(report => report.run.extra === run.extra) ?? []
            );
        }
        return copiesOf(this.network, run)
            .map(copy => this.snapshotOf(tripPattern[copy.trip])?.reportOn(copy))
            .filter(Boolean);
    }

    closesPartOf(pattern) {
        return Boolean(this.snapshotOf(pattern)?.alerts.closesPartOf(pattern));
    }

    /** The matches (see FeedAlerts.js) for a run at one of its calls. */
    alertsOnRun(run, call, times) {
        const { network } = this;
        const matchesOn = copy => {
            const ownCall = copy.trip === run.trip ? call : matchingCall(network, call, copy.trip);
            const snapshot = ownCall !== undefined && this.snapshotOf(network.tripPattern[copy.trip]);
            return snapshot ? snapshot.alerts.onRun(copy, ownCall, times) : [];
        };
        // An extra bus only borrows its trip, so nothing that is said of that trip is said of it.
        return run.extra
            ? matchesOn(run).filter(match => match.selector.scope !== 'bus')
            : copiesOf(network, run).flatMap(matchesOn);
    }
}
