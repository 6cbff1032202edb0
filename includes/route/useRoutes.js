import { MINUTE_MS } from '../../functions/common/Time.js';
import { useAnswer } from '../hooks/useAnswer.js';
import { useTicking } from '../hooks/useTicking.js';

const LIVE_WITHIN_MS = 3 * 60 * MINUTE_MS;

/** A route request's result, which follows live delays if it is for about now. */
export function useRoutes(request, options) {
    const isLive = useTicking(nowMs => Math.abs(Date.parse(request.time) - nowMs) <= LIVE_WITHIN_MS);
    return useAnswer('route', request, { isLive, ...options });
}
