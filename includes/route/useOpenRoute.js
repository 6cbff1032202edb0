import { useState } from 'react';

import { MINUTE_MS } from '../../functions/common/Time.js';
import { useAnswer } from '../hooks/useAnswer.js';
import { useIsRecent } from '../hooks/useIsRecent.js';
import { useTicking } from '../hooks/useTicking.js';
import { lineWithId } from '../text/LineWords.js';
import { rideKeyOf, withReports } from './Reports.js';
import { busLegsOf } from './Routes.js';
import { useRoutes } from './useRoutes.js';

/** A bus may run this late and still be asked about. */
const FOLLOWED_AFTER_ARRIVAL_MS = 2 * 60 * MINUTE_MS;

/** A route with all that its detail needs from the search that found it. */
export const foundRoute = (route, request, { answer: { lines, alerts }, fetchedAt }) => ({
    route,
    request,
    lines,
    alerts,
    fetchedAt
});

/**
 * A found route, kept up to date. Until it leaves it follows its search, and `isInDoubt` if that drops it. From then
 * on no search lists it, so its buses are asked about one by one. `isRecent` tells that those reports are new.
 */
export function useOpenRoute(found) {
    const [held, setHeld] = useState(found);
    const { route, request, lines } = held;
    const hasStarted = useTicking(nowMs => nowMs >= Date.parse(route.departAt));
    const isOver = useTicking(nowMs => nowMs > Date.parse(route.arriveAt) + FOLLOWED_AFTER_ARRIVAL_MS);

    const search = useRoutes(request, { enabled: !hasStarted });
    const listed = search.answer?.routes.find(({ id }) => id === route.id);
    if (listed && listed !== route) {
        setHeld(foundRoute(listed, request, search));
    }
    const isInDoubt = Boolean(search.answer) && !listed && !hasStarted;

    const rides = busLegsOf(route).map(rideKeyOf);
    const hasLiveLine = rides.some(({ lineId }) => lineWithId(lines, lineId).hasRealtime);
    const enabled = hasLiveLine && (hasStarted || isInDoubt) && !isOver;
    const reported = useAnswer('rides', { rides }, { isLive: true, enabled });
    const isRecent = useIsRecent(reported);
    if (!enabled || !reported.answer) {
        return { ...held, isInDoubt, isRecent: false };
    }
    const { answer, fetchedAt } = reported;
    const reports = answer.rides.map(ride => ride?.report);
    return { ...held, route: withReports(route, reports), alerts: answer.alerts, fetchedAt, isInDoubt, isRecent };
}
