import { fold } from '../../common/Folding.js';
import { searchByName } from '../../search/NameSearch.js';
import { presentStop } from './PresentStop.js';

const RESULTS = 30;

/** Stops by name or reading: exact, then prefix, then substring. Nearer ones come first, or else busier ones. */
export function searchStops(network, { q, position }) {
    const { stopPoleStarts, poleCalls } = network;
    const search = text =>
        searchByName(network.stopKeys, text, {
            limit: RESULTS,
            position,
            lats: network.stopLat,
            lons: network.stopLon,
            prominence: stop => poleCalls.starts[stopPoleStarts[stop + 1]] - poleCalls.starts[stopPoleStarts[stop]]
        });
    const asTyped = search(fold(q));
    const found = asTyped.length > 0 ? asTyped : search(fold(q).replace(/(ばす停|停留所)$/, ''));
    return { stops: found.map(stop => presentStop(network, stop)) };
}
