import { ROUTE } from '../../functions/common/Limits.js';
import { MINUTE_MS } from '../../functions/common/Time.js';
import { useAnswer } from '../../includes/hooks/useAnswer.js';
import { useTicking } from '../../includes/hooks/useTicking.js';

/** A route search's answer, which follows live delays if it is for about now. */
export function useRoutes(request) {
    const isLive = useTicking(nowMs => Math.abs(Date.parse(request.time) - nowMs) <= ROUTE.maxWaitMinutes * MINUTE_MS);
    return useAnswer('route', request, { isLive });
}
