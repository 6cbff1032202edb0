import { setTimeout as sleep } from 'node:timers/promises';

import { LRUCache } from 'lru-cache';

import { ensure, unique } from '../../common/Lists.js';
import { MINUTE_MS } from '../../common/Time.js';
import { LIVE_FEED_LIMITS, LiveUrl } from './feed/LiveUrl.js';
import { FeedSet } from './FeedSet.js';
import { FeedSnapshot } from './FeedSnapshot.js';
import { liveFeedsOf, LiveView } from './LiveView.js';
import { KnownRuns } from './runs/KnownRuns.js';

export { LIVE_FEED_LIMITS };

/** Alerts that could not be fetched again for this long may well have been withdrawn. */
const ALERTS_KEPT_MS = 180 * MINUTE_MS;

const FEED_SETS_KEPT = 30;
const RUNS_REMEMBERED = 20_000;

const isSameList = (a, b) => a.length === b.length && a.every((item, at) => item === b[at]);

/** Fetches live feeds when a request needs them, and shares what it fetches and works out with every request. */
export function createLiveFeeds({ clock, log, download, limits = LIVE_FEED_LIMITS }) {
    const liveUrls = new Map();
    // These speak of trips by their numbers, so each network has its own.
    const caches = () => ({
        snapshots: new Map(),
        feedSets: new LRUCache({ max: FEED_SETS_KEPT }),
        remembered: new LRUCache({ max: RUNS_REMEMBERED })
    });

    /** `{messages, checkedMs}`. Times are waited for first, so that alerts never hold them up for long. */
    async function fetchFeed(feed, deadlines) {
        const { tripUpdates, vehiclePositions, alerts } = feed.realtime;
        const warn = error => log.warn(`${feed.name}: no live data: ${error.message}`);
        const all = unique([tripUpdates, vehiclePositions, alerts].filter(Boolean)).map(url =>
            ensure(liveUrls, url, () => new LiveUrl(url, { clock, download, limits, warn }))
        );
        const hasTimes = ({ url }) => url === tripUpdates || url === vehiclePositions;
        all.forEach(each => each.refresh());
        const times = Promise.all(all.filter(hasTimes).map(each => each.waitForTimes()));
        await Promise.race([times.then(() => all.find(each => !hasTimes(each))?.waitForAlerts()), ...deadlines]);
        // Until the alerts have had their chance to come in, we cannot say that nothing is called off.
        const isComplete = all.every(each => hasTimes(each) || each.hasBeenTried);
        return {
            messages: all.map(each => each.message).filter(Boolean),
            checkedMs: (isComplete && all[0]?.message?.checkedMs) || NaN
        };
    }

    function loadSources(network, feed) {
        const loadSource = async edition => {
            const loadingShapes = network.loadPart(edition, 'shapes').catch(() => null);
            return { edition, ids: await network.loadPart(edition, 'ids'), shapes: await loadingShapes };
        };
        return Promise.all(network.editionsByFeed.get(feed.id).map(loadSource));
    }

    /** Null while the feed's ids cannot be loaded. */
    async function snapshotOf(network, feed, deadlines) {
        const [{ messages, checkedMs }, sources] = await Promise.all([
            fetchFeed(feed, deadlines),
            loadSources(network, feed).catch(() => null)
        ]);
        if (!sources) {
            return null;
        }
        const withAlerts = messages.filter(message => clock.now() - message.fetchedMs <= ALERTS_KEPT_MS);
        const inputs = [...messages, withAlerts.length, checkedMs || 0];
        const last = ensure(network.derive(caches).snapshots, feed.id, () => ({ inputs: [] }));
        if (!isSameList(last.inputs, inputs)) {
            const alerts = withAlerts.flatMap(message => message.alerts);
            Object.assign(last, {
                inputs,
                snapshot: new FeedSnapshot(network, { sources, messages, alerts, checkedMs })
            });
        }
        return last.snapshot;
    }

    /** What has been worked out from these snapshots. Some of it depends on the time, so it is shared only briefly. */
    function knownFrom(network, feedIds, snapshots) {
        const { feedSets, remembered } = network.derive(caches);
        const last = feedSets.get(feedIds.join());
        if (last && isSameList(last.snapshots, snapshots) && Math.abs(clock.now() - last.runs.nowMs) < limits.shareMs) {
            return last;
        }
        const feeds = new FeedSet(network, new Map(feedIds.map((id, at) => [id, snapshots[at]])));
        const known = { snapshots, feeds, runs: new KnownRuns(network, { feeds, remembered }, clock.now()) };
        feedSets.set(feedIds.join(), known);
        return known;
    }

    return {
        /** The live data on these lines' buses. A request that took an `earlier` view waits only once in all. */
        async viewOf(network, lines, earlier) {
            const askedAt = earlier?.askedAt ?? performance.now();
            const leftMs = Math.max(limits.briefWaitMs, askedAt + limits.waitMs - performance.now());
            const deadlines = earlier ? [sleep(leftMs, null, { ref: false })] : [];
            const wanted = new Map();
            lines.forEach(line => liveFeedsOf(network, line).forEach(feed => ensure(wanted, feed.id, () => feed)));
            const feeds = [...wanted.values()].sort((a, b) => (a.id < b.id ? -1 : 1));
            const snapshots = await Promise.all(feeds.map(feed => snapshotOf(network, feed, deadlines)));
            return new LiveView(
                network,
                knownFrom(
                    network,
                    feeds.map(feed => feed.id),
                    snapshots
                ),
                { nowMs: clock.now(), askedAt }
            );
        }
    };
}
