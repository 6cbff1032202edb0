import { isCalledOff, isStillToCome, NOT_LIVE } from '../../functions/common/Buses.js';
import { useTicking } from '../hooks/useTicking.js';

/** The bus, marked as `passed` once its time has gone, so that a list that keeps it says 発車済み and not 予定. */
export function useDeparted(bus) {
    const hasLeft = useTicking(nowMs => !isStillToCome(bus, nowMs)) && !isCalledOff(bus);
    return hasLeft ? { ...bus, ...NOT_LIVE, status: 'passed' } : bus;
}
