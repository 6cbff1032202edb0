import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';

import { MINUTE_MS } from '../../functions/common/Time.js';
import { useTicking } from '../hooks/useTicking.js';
import { useIsOffline, useServices } from '../Services.js';
import { searchTimeAt } from './Searches.js';
import { useCurrentEnds } from './useCurrentEnds.js';
import { useRoutePreferences } from './useRoutePreferences.js';
import { useRoutes } from './useRoutes.js';

/** A list for "now" holds still for this long, so that it does not shift under the rider's thumb. */
const NOW_LASTS_MS = 10 * MINUTE_MS;

/**
 * A search's `request`, its `result`, and `refresh`. A search for now is made again at the new now, from where the
 * rider then is, on a refresh and when it has grown old. `onEnds` takes the new `{from, to}`.
 */
export function useRouteSearch(search, onEnds) {
    const { clock, notices } = useServices();
    const navigation = useNavigation();
    const currentEnds = useCurrentEnds();
    const [askedMs, setAskedMs] = useState(() => clock.now());
    const isForNow = search.time === null;
    const request = { ...search, time: search.time ?? searchTimeAt(askedMs), preferences: useRoutePreferences() };
    const result = useRoutes(request, { keepsLast: isForNow });

    function searchBetween({ problem, ...ends }) {
        if (problem) {
            notices.toast(problem.text);
        }
        onEnds(ends);
        setAskedMs(clock.now());
    }
    const searchAgain = () => currentEnds(search).then(searchBetween);

    // Offline, a new search would only replace the old list with an error.
    const maySearchAgain = !useIsOffline() && isForNow;
    // useIsFocused would draw the whole list again just as one of its routes opens.
    const isDue = useTicking(nowMs => maySearchAgain && nowMs - askedMs >= NOW_LASTS_MS && navigation.isFocused());
    const onDue = useEffectEvent(searchAgain);
    useEffect(() => {
        if (isDue) {
            onDue();
        }
    }, [isDue]);

    const refresh = () =>
        maySearchAgain && searchTimeAt(clock.now()) !== request.time ? searchAgain() : result.retry();
    return { request, result, refresh };
}
