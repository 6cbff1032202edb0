import { download } from './download/Download.js';
import { createEntitlements } from './serving/entitlement/Entitlements.js';
import { createApi } from './serving/http/Api.js';
import { createLiveFeeds } from './serving/live/LiveFeeds.js';
import { createNetworkStore } from './serving/NetworkStore.js';

/**
 * The backend, built from its outside parts: `documents`, `verifyToken`, `clock`, `log`, `listFeeds` and `readPlaces`.
 * `limits` may replace the `rate`, `feed` and `live` limits, and how often the network's pointer is checked.
 */
export function createBackend({ documents, verifyToken, clock, log, listFeeds, readPlaces, limits = {} }) {
    let places;
    const loadPlaces = () => (places ??= readPlaces());
    const entitlements = createEntitlements({ documents, clock });
    const currentNetwork = createNetworkStore({ documents, log, checkEveryMs: limits.pointerCheckMs });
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
            return refreshNetwork({ documents, clock, log, loadPlaces, feeds: listFeeds(), limits: limits.feed });
        }
    };
}
