import { presentStopList } from './StopList.js';
import { stopIndex } from './StopLookup.js';

/** `{index, meters}` for the Stops within a distance of a point, nearest first, up to `limit`. */
export function nearestStops(network, point, meters, limit) {
    // A wide circle in a city holds thousands of Stops, so a narrow one is tried first.
    const index = network.derive(stopIndex);
    const close = index.within(point, meters / 8);
    return (close.length >= limit ? close : index.within(point, meters))
        .sort((a, b) => a.meters - b.meters)
        .slice(0, limit);
}

export function stopsAround(network, { meters, limit, ...point }) {
    const stops = nearestStops(network, point, meters, limit + 1).map(({ index }) => index);
    return { stops: presentStopList(network, stops.slice(0, limit), point), hasMore: stops.length > limit };
}
