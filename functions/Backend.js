import { downloadWithKey } from './download/ConsumerKey.js';
import { createEntitlements } from './serving/entitlement/Entitlements.js';
import { createApi } from './serving/http/Api.js';
import { createLiveFeeds } from './serving/live/LiveFeeds.js';
import { createNetworkStore } from './serving/NetworkStore.js';
import { createPromptReads } from './serving/PromptReads.js';

/**
 * The backend, built from its outside parts: `documents`, `verifyToken`, `clock`, `log`, `listFeeds`, `readPlaces`
 * and, for feeds that need a key, `readKey`. `limits` may replace the `rate`, `feed` and `live` limits, and the times
 * in NetworkStore.js and PromptReads.js.
 */
export function createBackend({
    documents,
    verifyToken,
    clock,
    log,
    listFeeds,
    readPlaces,
    readKey = () => null,
    limits = {}
}) {
    let places;
    const loadPlaces = () => (places ??= readPlaces());
    const download = downloadWithKey(readKey);
    const promptReads = createPromptReads({ documents, log, waitMs: limits.readWaitMs });
    const entitlements = createEntitlements({ documents, promptReads, clock });
    const currentNetwork = createNetworkStore({
        documents,
        promptReads,
        log,
        checkEveryMs: limits.pointerCheckMs,
        switchWaitMs: limits.switchWaitMs
    });
    const liveFeeds = createLiveFeeds({ clock, log, download, limits: limits.live });
    return {
        entitlements,
        currentNetwork,
        liveFeeds,
        api: createApi({
            clock,
            log,
            currentNetwork,
            liveFeeds,
            loadPlaces,
            entitlements,
            verifyToken,
            rateLimits: limits.rate
        }),

        async refresh() {
            // Loaded here so that an API instance starts without the importer.
            const { refreshNetwork } = await import('./nightly/refresh/Refresh.js');
            const parts = { documents, clock, log, download, loadPlaces, limits: limits.feed };
            return refreshNetwork({ ...parts, feeds: listFeeds(), hasKey: Boolean(readKey()) });
        }
    };
}
