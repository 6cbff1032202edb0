import { keepPreviousData } from '@tanstack/react-query';

import { LIVE } from '../../functions/common/Limits.js';
import { isSamePlace } from '../../functions/common/Places.js';
import { minuteNotBefore, msOfMinute } from '../../functions/common/Time.js';
import { useTicking } from '../hooks/useTicking.js';
import { useQueryWhileShown } from '../hooks/useWhileShown.js';
import { useIsPremium } from '../premium/useIsPremium.js';
import { useRoutePreferences } from '../route/useRoutePreferences.js';
import { useServices } from '../Services.js';
import { placeOfCall } from './Itinerary.js';
import { bestWayOn, exitsOf, noFurtherRoute } from './WayOn.js';

/** `{wayOn, error, retry}` for a journey that has broken. `wayOn` is undefined until found, and null if there is none. */
export function useWayOn(itinerary, guidance) {
    const { api } = useServices();
    const preferences = useRoutePreferences();
    // A plan that has lapsed on the way can still search for the last stop.
    const to =
        useIsPremium() || itinerary.to.kind === 'stop'
            ? itinerary.to
            : placeOfCall(itinerary.rides.at(-1).calls.at(-1));
    const exits = exitsOf(itinerary, guidance, msOfMinute(useTicking(minuteNotBefore)));
    const afterBus = guidance.isRiding;

    async function search(exit, signal) {
        const from = placeOfCall(exit.call);
        return isSamePlace(from, to)
            ? { exit, routes: [noFurtherRoute(exit)], lines: [] }
            : { exit, ...(await api.route({ from, to, time: exit.time, afterBus, preferences }, signal)) };
    }
    const { data, error, refetch, isPlaceholderData } = useQueryWhileShown({
        queryKey: ['wayOn', exits.map(({ call, time }) => [call.stopId, time]), to, afterBus, preferences],
        queryFn: ({ signal }) => Promise.all(exits.map(exit => search(exit, signal))),
        placeholderData: keepPreviousData,
        refetchInterval: LIVE.refreshMs
    });
    // The last searches stay in view while new ones run, but never one from a stop that has been passed since.
    const searches = data?.filter(({ exit }) => exits.some(({ callIndex }) => callIndex === exit.callIndex));
    const wayOn = searches && (bestWayOn(itinerary, guidance, searches) ?? (isPlaceholderData ? undefined : null));
    return { wayOn, error, retry: refetch };
}
