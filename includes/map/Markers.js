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

// A *box* is `{left, right, y, height}` in pixels, with `y` at its middle.
const overlap = (a, b) => a.left < b.right && b.left < a.right && Math.abs(a.y - b.y) < (a.height + b.height) / 2;

/** The boxes that a disc's caption could take, best first. Its `drop` is how far below the disc's middle it stands. */
function boxesAround({ marker, y, left, right }) {
    const text = shortened(marker.label);
    const drops = marker.kind === 'place' ? [0, -LABEL.height, LABEL.height] : [0];
    const width = text.length * LABEL.fontSize + 2 * LABEL.padding + LABEL.gap;
    return drops.flatMap(drop =>
        [
            { side: 'right', left: right, right: right + width },
            { side: 'left', left: left - width, right: left }
        ].map(({ side, ...edges }) => ({ caption: { text, side, drop }, ...edges, y: y + drop, height: LABEL.height }))
    );
}

/**
 * Gives a `caption` of `{text, side, drop}` to as many markers as have room around them, the higher layers first.
 * A `place` is what the map is about, so it has its caption even where other markers are in the way.
 */
export function withCaptions(markers, region, size) {
    const { project } = projectionOf(region, size);
    const discs = markers.map(marker => {
        const { x, y } = project(marker.lat, marker.lon);
        const { radius, layer } = lookOf(marker);
        return { marker, layer, y, left: x - radius, right: x + radius, height: 2 * radius };
    });
    const majorDiscs = discs.filter(({ marker }) => marker.kind !== 'minor');
    const isInFrame = box => box.left >= 0 && box.right <= size.width && box.y >= 0 && box.y <= size.height;
    const isClearOf = others => box => !others.some(other => overlap(box, other));
    const boxes = new Map();
    for (const disc of sortBy(discs, ({ layer }) => -layer)) {
        const { marker } = disc;
        const free = boxesAround(disc)
            .filter(isInFrame)
            .filter(isClearOf([...boxes.values()]));
        const box =
            free.find(isClearOf(marker.kind === 'minor' ? discs : majorDiscs)) ?? (marker.kind === 'place' && free[0]);
        if (box && marker.kind !== 'rider') {
            boxes.set(marker, box);
        }
    }
    return markers.map(marker => (boxes.has(marker) ? { ...marker, caption: boxes.get(marker).caption } : marker));
}
