import Flatbush from 'flatbush';
import { LRUCache } from 'lru-cache';

import { boxAround, metersApart, projectOnSegment } from '../common/Geo.js';
import { concatenate, invert } from '../containers/Columns.js';
import { DisjointSets } from '../containers/DisjointSets.js';
import { toDegrees } from '../containers/PackedPaths.js';

/** A point farther than this from every street is in a hole of the map. */
const SNAP_METERS = 100;

/** Streets that join nothing and are shorter than this in all, such as a car park's aisles, are not snapped to. */
const SMALLEST_NETWORK_METERS = 1500;

/** This close to an extract's edge the real way may run through streets that were cut off. */
const EDGE_METERS = 100;

/** One tile's walkable streets. A street is one straight piece between two nodes. */
export class StreetGraph {
    #snaps = new LRUCache({ max: 4000 });

    constructor({ nodeLat, nodeLon, streetFrom, streetTo, exits, sources }) {
        Object.assign(this, { nodeLat, nodeLon, streetFrom, streetTo, sources });
        const count = streetFrom.length;
        const sets = new DisjointSets(nodeLat.length);
        this.streetMeters = new Float32Array(count);
        this.index = new Flatbush(count);
        for (let street = 0; street < count; street++) {
            const a = this.position(streetFrom[street]);
            const b = this.position(streetTo[street]);
            this.streetMeters[street] = metersApart(a, b);
            this.index.add(
                Math.min(a.lon, b.lon),
                Math.min(a.lat, b.lat),
                Math.max(a.lon, b.lon),
                Math.max(a.lat, b.lat)
            );
            sets.join(streetFrom[street], streetTo[street]);
        }
        this.index.finish();

        const { starts, items } = invert(concatenate(Int32Array, [streetFrom, streetTo]), nodeLat.length);
        this.linkStarts = starts;
        this.linkNode = items.map(end => (end < count ? streetTo[end] : streetFrom[end - count]));
        this.linkMeters = new Float32Array(items.length).map((_, link) => this.streetMeters[items[link] % count]);

        // Parts that run out of the tile may well meet beyond it, like two banks of a river, so they count as one.
        exits.forEach(node => sets.join(node, exits[0]));
        this.streetPart = streetFrom.map(node => sets.find(node));
        this.partMeters = new Float32Array(nodeLat.length);
        this.streetPart.forEach((part, street) => (this.partMeters[part] += this.streetMeters[street]));
    }

    position(node) {
        return { lat: toDegrees(this.nodeLat[node]), lon: toDegrees(this.nodeLon[node]) };
    }

    /** The nearest point of a connected street, as `{street, part, fraction, meters, lat, lon}`, or null. */
    snap(point) {
        const key = `${point.lat} ${point.lon}`;
        if (!this.#snaps.has(key)) {
            this.#snaps.set(key, this.#covers(point) ? this.#nearest(point) : null);
        }
        return this.#snaps.get(key);
    }

    #covers(point) {
        const [west, south, east, north] = boxAround(point, EDGE_METERS);
        return this.sources.some(({ box }) => west >= box[0] && south >= box[1] && east <= box[2] && north <= box[3]);
    }

    #nearest(point) {
        let nearest = null;
        for (const street of this.index.search(...boxAround(point, SNAP_METERS))) {
            const part = this.streetPart[street];
            const foot = projectOnSegment(
                point,
                this.position(this.streetFrom[street]),
                this.position(this.streetTo[street])
            );
            // The largest network in reach wins over a nearer one, such as the paths inside a terminal.
            const advantage = nearest
                ? this.partMeters[part] - this.partMeters[nearest.part] || nearest.meters - foot.meters
                : 1;
            if (foot.meters < SNAP_METERS && this.partMeters[part] >= SMALLEST_NETWORK_METERS && advantage > 0) {
                nearest = { ...foot, street, part };
            }
        }
        return nearest;
    }
}
