import { busAt, isStillToCome } from '../../functions/common/Buses.js';
import { useIsOffline, useServices } from '../Services.js';
import { withoutLive } from './LiveBuses.js';
import { useAnswer } from '../hooks/useAnswer.js';
import { useTicking } from '../hooks/useTicking.js';

/** Buses as they stand now: redrawn when live data goes stale or a time passes, and with nothing live when offline. */
export function useBusesNow(buses = []) {
    const { clock } = useServices();
    const isOffline = useIsOffline();
    const at = nowMs => buses.map(bus => (isOffline ? withoutLive(bus) : busAt(bus, nowMs)));
    useTicking(nowMs =>
        at(nowMs)
            .map(bus => `${bus.status} ${isStillToCome(bus, nowMs)}`)
            .join()
    );
    return at(clock.now());
}

export const approachCall = (stopId, enabled = true) => [
    'approach',
    { stopId },
    { cacheKey: `approach.${stopId}`, isLive: true, enabled }
];

/** The buses at a stop on which live data has something to say. */
export function useLiveBuses(stopId, enabled) {
    const { answer } = useAnswer(...approachCall(stopId, enabled));
    const buses = useBusesNow(enabled && answer ? [...answer.buses, ...answer.leftEarly] : []);
    return buses.filter(bus => bus.status !== 'scheduled' || bus.staleTime);
}
