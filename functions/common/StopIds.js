import { metersApart } from './Geo.js';

const STEPS_PER_DEGREE = 1000;

// A Stop's id is a digest of its name and its rough position. A revision or a new operator can move
// a Stop's centre, so an id names the nearest Stop with that digest, not one exact string.

export function makeStopId(nameDigest, { lat, lon }) {
    const steps = degrees => Math.round(degrees * STEPS_PER_DEGREE).toString(36);
    return `${nameDigest}-${steps(lat)}-${steps(lon)}`;
}

export function parseStopId(id) {
    const [nameDigest, lat, lon] = id.split('-');
    return { nameDigest, lat: parseInt(lat, 36) / STEPS_PER_DEGREE, lon: parseInt(lon, 36) / STEPS_PER_DEGREE };
}

/** How far from the position in its id a Stop may have moved. */
export const STOP_ID_REACH_METERS = 1000;

/** Namesakes that are separate Stops stand over 300 m apart, so ids this close are of one Stop. */
const SAME_STOP_METERS = 150;

/** Whether two ids, perhaps taken from different revisions, name one Stop. */
export function isSameStop(idA, idB) {
    const [a, b] = [idA, idB].map(parseStopId);
    return a.nameDigest === b.nameDigest && metersApart(a, b) <= SAME_STOP_METERS;
}
