import { useState } from 'react';

/** `[isBusy, run]`: `run` does the work, and `isBusy` holds until it has settled. */
export function useBusy(work) {
    const [isBusy, setBusy] = useState(false);
    async function run(...values) {
        setBusy(true);
        try {
            return await work(...values);
        } finally {
            setBusy(false);
        }
    }
    return [isBusy, run];
}
