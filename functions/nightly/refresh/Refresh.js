import pLimit from 'p-limit';

import { ensure } from '../../common/Lists.js';
import { download } from '../../download/Download.js';
import { NETWORK_FORMAT } from '../../network/Format.js';
import { digest } from '../../storage/Digest.js';
import { FEED_LIMITS } from '../feeds/FeedLimits.js';
import { takeLease } from './Lease.js';
import { publishNetwork, removeUnused } from './Publish.js';
import { NEW_FEED_STATE, refreshFeed } from './RefreshFeed.js';

const stateId = feed => digest(NETWORK_FORMAT, feed.id);

function politeDownloader({ requestsPerHost, packedBytes, downloadMs }) {
    const queues = new Map();
    return (url, validators) => {
        const inTurn = ensure(queues, new URL(url).host, () => pLimit(requestsPerHost));
        return inTurn(() => download(url, { maxBytes: packedBytes, timeoutMs: downloadMs, validators }));
    };
}

/**
 * The nightly job: checks each feed, longest unchecked first, then publishes the network. Every feed's progress
 * is saved as it is made, so a run that is out of time, or killed, is carried on by the next.
 */
export async function refreshNetwork({ feeds, limits = FEED_LIMITS, ...parts }) {
    const { documents, clock, log } = parts;
    const deadline = clock.now() + limits.runMs;
    const lease = await takeLease(documents, clock);
    if (!lease) {
        log.warn('Another refresh is running, so this one does nothing');
        return { published: false, checked: 0, failed: 0 };
    }
    try {
        const states = new Map((await documents.list('feeds')).map(({ id, ...state }) => [id, state]));
        const stateOf = feed => states.get(stateId(feed)) ?? NEW_FEED_STATE;
        // Downloads overlap, but compiling two feeds at once would only double the memory.
        const context = { ...parts, limits, lease, fetchZip: politeDownloader(limits), inTurn: pLimit(1) };
        const queue = feeds.toSorted((a, b) => stateOf(a).checkedAt - stateOf(b).checkedAt);
        const checked = [];

        await pLimit(limits.feedsAtOnce).map(queue, async feed => {
            if (clock.now() < deadline) {
                const state = { ...(await refreshFeed(feed, stateOf(feed), context)), feedId: feed.id };
                await lease.write(`feeds/${stateId(feed)}`, state);
                states.set(stateId(feed), state);
                checked.push(state);
            }
        });
        if (checked.length < feeds.length) {
            log.warn(`Out of time: ${feeds.length - checked.length} feeds wait for the next run`);
        }

        const published = await publishNetwork(feeds, stateOf, context);
        const listed = new Set(feeds.map(stateId));
        await lease.renew();
        await Promise.all([...states.keys()].filter(id => !listed.has(id)).map(id => documents.delete(`feeds/${id}`)));
        await removeUnused(feeds.map(stateOf), context);
        return { published, checked: checked.length, failed: checked.filter(state => state.error).length };
    } finally {
        await lease.release();
    }
}
