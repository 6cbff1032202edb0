import KDBush from 'kdbush';

import { boxAround, metersBetween } from '../common/Geo.js';
import { minBy, range } from '../common/Lists.js';

const ROWS_IN_BAND = 8192;

/** Neighbouring rows as `{start, end, south, north, tree}`: their range, their latitudes, and their index once needed. */
function bandOf(lats, start) {
    const end = Math.min(lats.length, start + ROWS_IN_BAND);
    const own = lats.slice(start, end);
    return { start, end, south: Math.min(...own), north: Math.max(...own), tree: null };
}

/**
 * Finds the points near a position, among columns of latitudes and longitudes. Stops and poles run from south to north,
 * so rows are indexed a band at a time, and a new instance's first answer does not wait for the whole country's.
 */
export class PointIndex {
    constructor(lats, lons) {
        this.lats = lats;
        this.lons = lons;
        this.bands = range(0, Math.ceil(lats.length / ROWS_IN_BAND)).map(band => bandOf(lats, band * ROWS_IN_BAND));
    }

    #treeOf({ start, end }) {
        const tree = new KDBush(end - start, 16);
        range(start, end).forEach(row => tree.add(this.lons[row], this.lats[row]));
        return tree.finish();
    }

    /** `{index, meters}` for each point within `reach`, in no order. */
    within(position, reach) {
        const [west, south, east, north] = boxAround(position, reach);
        const found = [];
        for (const band of this.bands.filter(each => each.south <= north && each.north >= south)) {
            for (const at of (band.tree ??= this.#treeOf(band)).range(west, south, east, north)) {
                const index = band.start + at;
                const meters = metersBetween(position.lat, position.lon, this.lats[index], this.lons[index]);
                if (meters <= reach) {
                    found.push({ index, meters });
                }
            }
        }
        return found;
    }

    /** The index of the nearest point, if there is one within 20 km. */
    nearest(position) {
        for (const reach of [250, 1000, 4000, 20_000]) {
            const found = minBy(this.within(position, reach), each => each.meters);
            if (found) {
                return found.index;
            }
        }
        return undefined;
    }
}

export const indexPoints = points =>
    new PointIndex(
        points.map(point => point.lat),
        points.map(point => point.lon)
    );
