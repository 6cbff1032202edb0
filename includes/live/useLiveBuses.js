import { useEffect } from 'react';

import { busAt, isStillToCome, withoutFigures } from '../../functions/common/Buses.js';
import { useAnswer } from '../hooks/useAnswer.js';
import { useTicking } from '../hooks/useTicking.js';
import { useIsOffline, useServices } from '../Services.js';
import { alertsOfLines, areAlertsCurrent } from './Alerts.js';

/**
 * Departures, rides or legs as they stand now, by the best that is known of each. They are redrawn when live data goes
 * stale or a time passes, and have no approach figures offline.
 */
export function useBusesNow(buses = []) {
    const { clock, knownBuses } = useServices();
    const isOffline = useIsOffline();
    useEffect(() => knownBuses.learn(buses));
    const best = buses.map(knownBuses.bestOf);
    const at = nowMs => best.map(bus => (isOffline ? withoutFigures(bus) : busAt(bus, nowMs)));
    useTicking(nowMs =>
        at(nowMs)
            .map(bus => `${bus.status} ${isStillToCome(bus, nowMs)}`)
            .join()
    );
    return at(clock.now());
}

export const approachRequest = (stopId, enabled = true) => [
    'approach',
    { stopId },
    { cacheKey: `approach.${stopId}`, isLive: true, enabled }
];

/** The buses of a stop's answer as they stand now, after any late ones that the answer has lost. */
export function useStopBuses(answer) {
    const { knownBuses } = useServices();
    const hasLine = bus => answer.lines.some(line => line.id === bus.lineId);
    const buses = useBusesNow(answer && [...knownBuses.missingFrom(answer).filter(hasLine), ...answer.buses]);
    return buses.filter(bus => !bus.isRemoved);
}

/** The buses at a stop on which live data has something to say. */
export function useLiveBuses(stopId, enabled) {
    const { knownBuses } = useServices();
    const { answer } = useAnswer(...approachRequest(stopId, enabled));
    const lists =
        enabled && answer ? [knownBuses.missingFrom(answer), answer.buses, answer.leftEarly, answer.changed ?? []] : [];
    return useBusesNow(lists.flat()).filter(
        bus => bus.status !== 'scheduled' || bus.staleTime || bus.isExtra || bus.alertIds
    );
}

/** The alerts at a stop, or only those that concern some lines. */
export function useStopAlerts(stopId, lineIds, enabled = true) {
    const { answer, fetchedAt } = useAnswer(...approachRequest(stopId, enabled));
    const isCurrent = useTicking(nowMs => areAlertsCurrent(fetchedAt, nowMs));
    const alerts = enabled && isCurrent ? answer.alerts : [];
    return lineIds ? alertsOfLines(alerts, lineIds) : alerts;
}
