import pLimit from 'p-limit';

import { ensure } from '../../common/Lists.js';
import { FeedError } from '../feeds/FeedError.js';

/** A feed that was not checked in this run. It goes first in the next. */
export class Postponed extends Error {}

/** Shares a run out among the publishers' hosts, so that a slow one holds up only its own feeds. */
export function createHosts({ download, limits }) {
    const hosts = new Map();
    const hostOf = url =>
        ensure(hosts, new URL(url).host, () => ({
            inTurn: pLimit(limits.feedsPerHost),
            downloadInTurn: pLimit(limits.downloadsPerHost),
            timeouts: 0
        }));
    const inTurn = pLimit(limits.feedsAtOnce);

    async function fetchFrom(host, url, validators) {
        if (host.timeouts >= limits.timeoutsPerHost) {
            throw new Postponed('its host is not answering');
        }
        try {
            const answer = await download(url, {
                maxBytes: limits.packedBytes,
                timeoutMs: limits.downloadMs,
                validators
            });
            host.timeouts = 0;
            return answer;
        } catch ({ message, status, isTimeout }) {
            host.timeouts = isTimeout ? host.timeouts + 1 : 0;
            throw Object.assign(new FeedError(message), { status });
        }
    }

    return {
        /** A feed waits for its host before it takes one of the run's places, and never the other way round. */
        schedule: (feed, work) => hostOf(feed.static).inTurn(() => inTurn(work)),
        fetchZip: (url, validators) => hostOf(url).downloadInTurn(fetchFrom, hostOf(url), url, validators)
    };
}
