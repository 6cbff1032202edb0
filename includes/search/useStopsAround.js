import { NEARBY } from '../../functions/common/Limits.js';
import { useAnswer } from '../hooks/useAnswer.js';

/** The few Stops nearest to a position, or none while that or they are unknown. */
export function useStopsAround(position) {
    const around = { ...position, meters: NEARBY.meters, limit: NEARBY.stops };
    return useAnswer('stopsAround', around, { enabled: Boolean(position) }).answer?.stops ?? [];
}
