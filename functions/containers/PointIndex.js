import KDBush from 'kdbush';

import { boxAround, metersBetween } from '../common/Geo.js';
import { minBy } from '../common/Lists.js';

/** Finds the points near a position, among columns of latitudes and longitudes. */
export class PointIndex {
    constructor(lats, lons) {
        this.lats = lats;
        this.lons = lons;
        this.tree = new KDBush(lats.length, 16);
        lats.forEach((lat, at) => this.tree.add(lons[at], lat));
        this.tree.finish();
    }

    /** `{index, meters}` for each point within `reach`, in no order. */
    within(position, reach) {
        const found = [];
        for (const index of this.tree.range(...boxAround(position, reach))) {
            const meters = metersBetween(position.lat, position.lon, this.lats[index], this.lons[index]);
            if (meters <= reach) {
                found.push({ index, meters });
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
