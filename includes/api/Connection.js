import { focusManager } from '@tanstack/react-query';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { AppState } from 'react-native';
import { createStore } from 'zustand';

const PROBE_EVERY_MS = 10_000;

/** `{isOffline}`: the phone has no connection, or the last request could not reach the backend. */
export const createConnection = () => createStore(() => ({ isOffline: false }));

/** Follows the phone's connection and the app's coming and going, refreshing what is shown. Returns how to stop. */
export function watchConnection({ connection, queries, entitlement }) {
    // Any answer at all, even a refusal, marks the backend as reachable.
    const probe = () => entitlement.refresh();
    const onNetwork = ({ isConnected }) =>
        isConnected === false ? connection.setState({ isOffline: true }) : connection.getState().isOffline && probe();
    getNetworkStateAsync().then(onNetwork, () => {});

    const subscriptions = [
        addNetworkStateListener(onNetwork),
        AppState.addEventListener('change', state => {
            focusManager.setFocused(state === 'active');
            if (state === 'active') {
                probe();
            }
        })
    ];
    const timer = setInterval(
        () => connection.getState().isOffline && focusManager.isFocused() && probe(),
        PROBE_EVERY_MS
    );
    const unsubscribe = connection.subscribe(
        (now, before) => before.isOffline && !now.isOffline && queries.invalidateQueries()
    );
    return () => {
        subscriptions.forEach(subscription => subscription.remove());
        clearInterval(timer);
        unsubscribe();
    };
}
