import { projectOnSegment } from '../../common/Geo.js';
import { minBy, range } from '../../common/Lists.js';

/** Finer than a phone's position can tell. */
const TOLERANCE_METERS = 10;

/** A path without the points that barely bend it (Douglas-Peucker), so that a coach's road is small enough to store. */
export function thinPath(points) {
    if (points.length <= 2) {
        return points;
    }
    const ends = [points[0], points.at(-1)];
    const metersOff = at => projectOnSegment(points[at], ...ends).meters;
    const corner = minBy(range(1, points.length - 1), at => -metersOff(at));
    return metersOff(corner) <= TOLERANCE_METERS
        ? ends
        : [...thinPath(points.slice(0, corner + 1)), ...thinPath(points.slice(corner)).slice(1)];
}
