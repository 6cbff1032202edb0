export const METERS_PER_DEGREE = 111_195;

/** How much shorter a degree of longitude is than one of latitude. */
export const longitudeScale = lat => Math.cos((lat * Math.PI) / 180);

/** Flat-earth distance: within a millimetre of the great circle at walking range, and quick enough for inner loops. */
export function metersBetween(latA, lonA, latB, lonB) {
    const north = latA - latB;
    const east = (lonA - lonB) * longitudeScale((latA + latB) / 2);
    return METERS_PER_DEGREE * Math.sqrt(north * north + east * east);
}

export const metersApart = (a, b) => metersBetween(a.lat, a.lon, b.lat, b.lon);

/** The point of segment a–b nearest to `point`: its position, its `fraction` of the way and its `meters` off. */
export function projectOnSegment(point, a, b) {
    const scale = longitudeScale(point.lat) ** 2;
    const north = b.lat - a.lat;
    const east = b.lon - a.lon;
    const along = (point.lat - a.lat) * north + (point.lon - a.lon) * east * scale;
    const fraction = Math.min(1, Math.max(0, along / (north * north + east * east * scale) || 0));
    const lat = a.lat + north * fraction;
    const lon = a.lon + east * fraction;
    return { lat, lon, fraction, meters: metersBetween(point.lat, point.lon, lat, lon) };
}

/** [west, south, east, north] of the box that reaches `meters` from a point. */
export function boxAround({ lat, lon }, meters) {
    const height = meters / METERS_PER_DEGREE;
    const width = height / longitudeScale(Math.min(89, Math.abs(lat) + height));
    return [lon - width, lat - height, lon + width, lat + height];
}
