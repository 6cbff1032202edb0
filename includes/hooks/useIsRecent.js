import { LIVE } from '../../functions/common/Limits.js';
import { useIsOffline } from '../Services.js';
import { useTicking } from './useTicking.js';

/** Whether a result's answer is new enough to say that there are no buses, or to show an alert as current. */
export function useIsRecent({ fetchedAt }) {
    const isOffline = useIsOffline();
    return useTicking(nowMs => nowMs - Date.parse(fetchedAt) <= LIVE.freshMs) && !isOffline;
}
