import { useEffect, useEffectEvent } from 'react';

import { useIsRecent } from './useIsRecent.js';

/** Fetches a recent result again as soon as it is used up, so that the screen need not wait for the next refresh. */
export function useRefetchWhen(isUsedUp, result) {
    const isDue = useIsRecent(result) && isUsedUp;
    const refetch = useEffectEvent(result.retry);
    useEffect(() => {
        if (isDue) {
            refetch();
        }
    }, [isDue]);
}
