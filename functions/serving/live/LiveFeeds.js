import { ensure, groupBy, unique, uniqueBy } from '../../common/Lists.js';
import { readLiveRuns } from './LiveRun.js';
import { LiveView } from './LiveView.js';
import { readMessage } from './Messages.js';

export const LIVE_FEED_LIMITS = { shareMs: 15_000, timeoutMs: 2000, maxBytes: 8 * 1024 * 1024 };

const snapshotsByFeed = () => new Map();

function snapshotFrom(network, feed, { sources, alerts, runs }) {
    const runsByPattern = groupBy(runs.values(), run => network.tripPattern[run.trip]);
    return { feedId: feed.id, sources, alerts, runs, runsByPattern };
}

/** Fetches live feeds when a request needs them, and shares each fetch with every request for 15 s. */
export function createLiveFeeds({ clock, log, download, limits = LIVE_FEED_LIMITS }) {
    const fetches = new Map();

    /** A URL that fails keeps its last message, which goes stale by its own timestamps. */
    async function fetchMessages(feed, previous) {
        const urls = unique(Object.values(feed.realtime));
        const messages = urls.map(async url => {
            try {
                return [url, readMessage((await download(url, limits)).bytes)];
            } catch (error) {
                log.warn(`${feed.name}: no live data: ${error.message}`);
                return [url, (await previous)?.get(url)];
            }
        });
        return new Map(await Promise.all(messages));
    }

    function latestFetch(feed) {
        const last = ensure(fetches, feed.id, () => ({ startedMs: -Infinity, messages: null }));
        if (Math.abs(clock.now() - last.startedMs) >= limits.shareMs) {
            Object.assign(last, { startedMs: clock.now(), messages: fetchMessages(feed, last.messages) });
        }
        return last.messages;
    }

    async function takeSnapshot(network, feed, fetched, previous) {
        const editions = network.editionsByFeed.get(feed.id);
        const [byUrl, ...idParts] = await Promise.all([
            fetched,
            ...editions.map(edition => network.loadPart(edition, 'ids'))
        ]);
        const all = kind => [...byUrl.values()].flatMap(message => message?.[kind] ?? []);
        const sources = editions.map((edition, at) => ({ edition, ids: idParts[at] }));
        const runs = readLiveRuns(
            network,
            sources,
            { updates: all('updates'), vehicles: all('vehicles') },
            clock.now()
        );
        // A bus that drops out of its feed may still be coming, late, so its last forecast is kept to its end.
        const lost = [...((await previous)?.runs ?? [])].filter(
            ([, run]) => run.endMs > clock.now() && !run.isCancelled
        );
        return snapshotFrom(network, feed, { sources, alerts: all('alerts'), runs: new Map([...lost, ...runs]) });
    }

    function snapshotOf(network, feed) {
        const fetched = latestFetch(feed);
        const last = ensure(network.derive(snapshotsByFeed), feed.id, () => ({}));
        if (last.fetched !== fetched) {
            last.fetched = fetched;
            last.snapshot = takeSnapshot(network, feed, fetched, last.snapshot).catch(error => {
                log.warn(`${feed.name}: no live data: ${error.message}`);
                return snapshotFrom(network, feed, { sources: [], alerts: [], runs: new Map() });
            });
        }
        return last.snapshot;
    }

    return {
        /** The live data of the feeds that these lines come from. */
        async viewOf(network, lines) {
            const feeds = uniqueBy(
                lines.map(line => network.editionsOf(line)[0].feed),
                feed => feed.id
            );
            const snapshots = await Promise.all(
                feeds.filter(feed => feed.realtime).map(feed => snapshotOf(network, feed))
            );
            return new LiveView(network, snapshots, clock.now());
        }
    };
}
