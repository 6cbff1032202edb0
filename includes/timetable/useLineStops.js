import { isFresh } from '../../functions/common/Buses.js';
import { useAnswer } from '../hooks/useAnswer.js';
import { useTicking } from '../hooks/useTicking.js';
import { useIsOffline, useServices } from '../Services.js';

/** The result for a line's Stops. Its buses, and the forecasts that stand in for times, go when stale or offline. */
export function useLineStops(params) {
    const result = useAnswer('lineStops', params, { isLive: true });
    const { answer } = result;
    const isOffline = useIsOffline();
    const { clock } = useServices();
    useTicking(nowMs => answer && [answer, ...answer.buses].filter(each => isFresh(each, nowMs)).length);
    if (!answer) {
        return result;
    }
    const isLive = each => !isOffline && isFresh(each, clock.now());
    const stops = isLive(answer)
        ? answer.stops.map(stop => ({ ...stop, time: stop.realtimeTime ?? stop.time }))
        : answer.stops;
    return { ...result, answer: { ...answer, stops, buses: answer.buses.filter(isLive) } };
}
