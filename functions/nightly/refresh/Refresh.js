import pLimit from 'p-limit';

import { sortBy } from '../../common/Lists.js';
import { DamagedBlob, deleteBlobs, listWholeBlobs } from '../../storage/Blobs.js';
import { removeUnused } from './CleanUp.js';
import { createEditionStore } from './EditionStore.js';
import { readFeedStates, statePath } from './FeedStates.js';
import { logSummary } from './FeedStatus.js';
import { createHosts, Postponed } from './Hosts.js';
import { feedsWithinReach } from './KeyedFeeds.js';
import { takeLease } from './Lease.js';
import { publishNetwork } from './Publish.js';
import { refreshFeed } from './RefreshFeed.js';
import { REFRESH_LIMITS } from './RefreshLimits.js';
import { repairFeed } from './Repair.js';

/** Like Promise.all, but nothing is still running when it fails. */
async function allFinished(promises) {
    await Promise.allSettled(promises);
    return Promise.all(promises);
}

/** Repairs, checks and publishes. `run` is `{feeds, skipped, states, checked, published}`, kept up to date. */
async function work(run, parts) {
    const { documents, lease, limits, hosts } = parts;
    const { feeds, skipped, states } = run;
    const context = { ...parts, states, wholeBlobs: await listWholeBlobs(documents) };

    /** The next feed's turn does not wait for this one's state to be saved. */
    async function update(feed, change, inTurn) {
        const before = states.get(feed.id);
        await inTurn(async () => states.set(feed.id, await change(feed, before, context)));
        if (states.get(feed.id) !== before) {
            await lease.write(statePath(feed), states.get(feed.id));
        }
    }

    const repairInTurn = pLimit(limits.feedsAtOnce);
    await allFinished(feeds.map(feed => update(feed, repairFeed, repairInTurn)));
    const due = feeds.filter(feed => !skipped.includes(feed));
    await allFinished(
        sortBy(due, feed => states.get(feed.id).checkedAt).map(feed =>
            update(feed, refreshFeed, check => hosts.schedule(feed, check))
        )
    );
    run.checked = due.filter(feed => !states.get(feed.id).isPostponed).length;
    run.published = await publishNetwork(feeds, states, context);
    await lease.renew();
    await removeUnused(feeds, states, context);
}

/** A blob whose bytes are wrong shows only when it is read. Once deleted, it is repaired like a missing one. */
async function workThroughDamage(run, parts, deleted = []) {
    try {
        await work(run, parts);
    } catch (error) {
        if (!(error instanceof DamagedBlob) || deleted.includes(error.blob)) {
            throw error;
        }
        await deleteBlobs(parts.documents, name => name === error.blob);
        await workThroughDamage(run, parts, [...deleted, error.blob]);
    }
}

/**
 * The nightly job: checks each feed, longest unchecked first, then publishes the network. Every feed's progress
 * is saved as it is made, so a run that is out of time, or killed, is carried on by the next.
 */
export async function refreshNetwork({ feeds: listed, hasKey, ...given }) {
    const parts = { ...given, limits: { ...REFRESH_LIMITS, ...given.limits } };
    const { documents, clock, log } = parts;
    const deadline = clock.now() + parts.limits.runMs;
    function assertTimeLeft() {
        if (clock.now() >= deadline) {
            throw new Postponed('the run was out of time');
        }
    }

    const lease = await takeLease(documents, clock);
    if (!lease) {
        log.warn('Another refresh is running, so this one does nothing');
        return { published: false, checked: 0, failed: 0, heldBack: 0, lost: 0 };
    }
    try {
        const { feeds, skipped } = feedsWithinReach(listed, hasKey);
        if (skipped.length > 0) {
            log.info(`Skipping ${skipped.length} feeds that need a key, since none is set`);
        }
        const before = await readFeedStates(documents, feeds);
        const run = { feeds, skipped, before, states: new Map(before), checked: 0, published: false };
        const tools = { lease, assertTimeLeft, hosts: createHosts(parts), editionStore: createEditionStore(parts) };
        await workThroughDamage(run, { ...parts, ...tools }).catch(failure => {
            logSummary({ ...run, failure }, parts);
            throw failure;
        });
        return logSummary(run, parts);
    } finally {
        await lease.release();
    }
}
