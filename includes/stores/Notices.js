import { createStore } from 'zustand';

import { t } from '../text/Text.js';

/** What the app says over any screen: a short `toast`, or the `lock` of a premium feature. */
export function createNotices() {
    const store = createStore(() => ({ toast: null, lock: null }));
    const toast = text => store.setState({ toast: text && { text } });
    return Object.assign(store, {
        toast,
        showLock: feature => store.setState({ lock: feature }),

        /** Waits for a save, then says `doneText`, or that it failed. Gives `{result}`, or null for a failure. */
        async saving(promise, doneText) {
            try {
                const result = await promise;
                if (doneText) {
                    toast(doneText);
                }
                return { result };
            } catch {
                toast(t('common.saveFailed'));
                return null;
            }
        }
    });
}
