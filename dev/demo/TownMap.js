import { longitudeScale, METERS_PER_DEGREE } from '../../functions/common/Geo.js';

// みなと市 is made up. Positions in it are metres east and north of its station.
const STATION = { lat: 34.68, lon: 138.02 };

export const positionAt = (east, north) => ({
    lat: Number((STATION.lat + north / METERS_PER_DEGREE).toFixed(6)),
    lon: Number((STATION.lon + east / METERS_PER_DEGREE / longitudeScale(STATION.lat)).toFixed(6))
});

export const RIDER_POSITION = positionAt(30, 120);

/** The river runs north from the sea, and only these two streets cross it. */
export const RIVER = { east: 1100, bridges: [0, 2000] };
