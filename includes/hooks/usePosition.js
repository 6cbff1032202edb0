import { LIVE } from '../../functions/common/Limits.js';
import { useServices } from '../Services.js';
import { useQueryWhileShown } from './useWhileShown.js';

export const POSITION_KEY = ['position'];

/** The rider's position while the screen shows: `{status, position, ask}`. See phone/Location.js for the statuses. */
export function usePosition() {
    const { locator, queries } = useServices();
    async function queryFn() {
        const last = queries.getQueryData(POSITION_KEY);
        const found = await locator.locate({ mayAsk: !last });
        // One missed or poor fix, as under a roof, should not blank the stops that are on screen.
        const isMiss = found.status === 'noFix' || found.status === 'approximate';
        return isMiss && last?.position && !last.isKept ? { ...last, isKept: true } : found;
    }
    const { data, refetch } = useQueryWhileShown({ queryKey: POSITION_KEY, queryFn, refetchInterval: LIVE.refreshMs });
    return {
        status: 'locating',
        ...data,
        refresh: () => refetch({ cancelRefetch: false }),
        ask: async () => queries.setQueryData(POSITION_KEY, await locator.locate({ mayAsk: true, isDeliberate: true }))
    };
}
