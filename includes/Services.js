import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager, QueryClient } from '@tanstack/react-query';
import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import { createApi } from './api/Api.js';
import { createClient } from './api/Client.js';
import { createConnection, watchConnection } from './api/Connection.js';
import { createOfflineCache } from './offline/OfflineCache.js';
import { clipCacheKeys } from './clips/CacheKeys.js';
import { createClips } from './clips/Clips.js';
import { createJourneyStore } from './journey/JourneyStore.js';
import { createSavedRoutes } from './journey/SavedRoutes.js';
import { createKnownBuses } from './live/KnownBuses.js';
import { createEntitlement } from './premium/Entitlement.js';
import { createRoutePreferences } from './route/RoutePreferences.js';
import { createLastTab } from './stores/LastTab.js';
import { createNotices } from './stores/Notices.js';
import { createPreferences } from './stores/Preferences.js';
import { createReminders } from './reminders/Reminders.js';

// By default an answer waits for a timer, by when the screen may have drawn a skeleton in its place.
notifyManager.setScheduler(queueMicrotask);

/** Everything that screens share, built once from the outside parts that App is handed. */
export function createServices(parts) {
    const { clock, apiUrl, session, billing, notifications, locator, vibrate } = parts;
    const storage = AsyncStorage;
    const connection = createConnection();
    const api = createApi(
        createClient({
            baseURL: apiUrl,
            session,
            isPremium: () => lists.entitlement.current().premium,
            onReach: reached => connection.setState({ isOffline: !reached })
        })
    );
    const lists = {
        clips: createClips({ storage, clock }),
        entitlement: createEntitlement({ storage, clock, api, billing }),
        reminders: createReminders({ storage, clock, notifications }),
        journeys: createJourneyStore({ storage, clock, notifications, locator, vibrate }),
        savedRoutes: createSavedRoutes({ storage, clock }),
        routePreferences: createRoutePreferences(storage),
        lastTab: createLastTab(storage),
        ...createPreferences(storage)
    };
    // The client does the one retry that a request gets, and one made offline fails at once instead of waiting.
    const queries = new QueryClient({ defaultOptions: { queries: { retry: false, networkMode: 'always' } } });
    const cache = createOfflineCache({
        storage,
        clock,
        pinnedKeys: () => clipCacheKeys(lists.clips.getState().items),
        onClear() {
            queries.invalidateQueries();
        }
    });
    return {
        ...parts,
        ...lists,
        api,
        cache,
        connection,
        queries,
        knownBuses: createKnownBuses({ cache, clock }),
        notices: createNotices(),
        load: () => Promise.all(Object.values(lists).map(list => list.load())).then(cache.load),

        /** Returns how to stop. */
        start() {
            lists.entitlement.reconcile();
            return watchConnection({ connection, queries, entitlement: lists.entitlement });
        }
    };
}

export const ServicesContext = createContext(null);

export const useServices = () => useContext(ServicesContext);

/** The items of one of the stored lists, such as `clips`. */
export const useStored = name => useStore(useServices()[name], state => state.items);

export const useIsOffline = () => useStore(useServices().connection, state => state.isOffline);
