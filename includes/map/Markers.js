import { sortBy } from '../../functions/common/Lists.js';
import { projectionOf } from './Regions.js';

/** Each kind's `layer`, where a higher one covers a lower, and its disc's `radius` and `ring` in pixels. */
const KINDS = {
    minor: { layer: 1, radius: 6, ring: 2, isFilled: false },
    rider: { layer: 2, radius: 9, ring: 3, isFilled: true },
    stop: { layer: 3, radius: 10, ring: 5, isFilled: false },
    pole: { layer: 3, radius: 13, ring: 2, isFilled: true },
    place: { layer: 4, radius: 14, ring: 3, isFilled: true },
    bus: { layer: 5, radius: 14, ring: 2, isFilled: true }
};

export const LABEL = { fontSize: 12, height: 18, padding: 4, gap: 2, longest: 14 };

export const lookOf = marker => KINDS[marker.kind];

/** The icon inside a marker's disc, if it has one. An arrow is drawn turned to the marker's bearing. */
export function iconOf({ kind, bearing }) {
    return Number.isFinite(bearing) ? 'arrow-up-thick' : { bus: 'bus', place: 'map-marker', pole: 'bus-stop' }[kind];
}

/** A long label loses its middle, since its end holds a pole's number or a bus's delay. */
const shortened = label =>
    label.length > LABEL.longest + 1
        ? `${label.slice(0, LABEL.longest / 2)}…${label.slice(-LABEL.longest / 2)}`
        : label;

const overlap = (a, b) => a.left < b.right && b.left < a.right && Math.abs(a.y - b.y) < LABEL.height;

/**
 * Gives a `caption` of `{text, side}` to as many markers as have room to their right or left, the higher layers first.
 * A `place` is what the map is about, so its caption may cover other markers.
 */
export function withCaptions(markers, region, size) {
    const { project } = projectionOf(region, size);
    const spots = markers.map(marker => {
        const { x, y } = project(marker.lat, marker.lon);
        const { radius, layer } = lookOf(marker);
        return { marker, layer, y, left: x - radius, right: x + radius };
    });
    const majorSpots = spots.filter(({ marker }) => marker.kind !== 'minor');
    const boxes = new Map();
    for (const { marker, y, left, right } of sortBy(spots, spot => -spot.layer)) {
        const text = shortened(marker.label);
        const width = text.length * LABEL.fontSize + 2 * LABEL.padding + LABEL.gap;
        const free = [
            { text, side: 'right', y, left: right, right: right + width },
            { text, side: 'left', y, left: left - width, right: left }
        ].filter(
            box =>
                box.left >= 0 &&
                box.right <= size.width &&
                y >= 0 &&
                y <= size.height &&
                ![...boxes.values()].some(other => overlap(box, other))
        );
        const discs = marker.kind === 'minor' ? spots : majorSpots;
        const clear = free.find(box => !discs.some(disc => overlap(box, disc)));
        const box = clear ?? (marker.kind === 'place' && free[0]);
        if (box && marker.kind !== 'rider') {
            boxes.set(marker, box);
        }
    }
    return markers.map(marker => {
        const { text, side } = boxes.get(marker) ?? {};
        return text ? { ...marker, caption: { text, side } } : marker;
    });
}
