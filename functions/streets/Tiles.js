import { boxAround } from '../common/Geo.js';
import { WALK } from '../common/Limits.js';
import { range } from '../common/Lists.js';

// A tile is a square of about 4 km, stored with a margin wider than any walk. A walk that starts
// in a tile therefore needs that tile alone.
const TILES_PER_DEGREE = 25;
const MARGIN_METERS = WALK.maxMeters + 400;

const step = degrees => Math.floor(degrees * TILES_PER_DEGREE);

export const tileKeyAt = ({ lat, lon }) => `${step(lat)}x${step(lon)}`;

/** The tiles that come within `meters` of a point: by default, those whose margin holds it. */
export function tileKeysAround(point, meters = MARGIN_METERS) {
    const [west, south, east, north] = boxAround(point, meters).map(step);
    return range(south, north + 1).flatMap(row => range(west, east + 1).map(column => `${row}x${column}`));
}

export const tileBlobName = (key, version) => `streets-${key}-${version}`;
export const tileKeyOfBlob = name => name.split('-')[1];
