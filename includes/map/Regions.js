import { getBounds } from 'geolib';

import { longitudeScale, METERS_PER_DEGREE } from '../../functions/common/Geo.js';

// A *region* is what a map shows, in react-native-maps' terms: `{latitude, longitude}` of its middle, and its height
// and width in degrees as `{latitudeDelta, longitudeDelta}`.

/** About 150 m, so that one stop's poles are not shown at the closest zoom. */
const SMALLEST_SPAN = 0.0014;
const MARGIN = 1.4;
const STEP_METERS = 100;

/** The region that shows all of a map's content. Buses and the rider move, and the map does not chase them. */
export function regionAround(markers, paths) {
    const { minLat, maxLat, minLng, maxLng } = getBounds([
        ...markers.filter(({ kind }) => kind !== 'bus' && kind !== 'rider'),
        ...paths.flatMap(path => path.points.map(([lat, lon]) => ({ lat, lon })))
    ]);
    return {
        latitude: (minLat + maxLat) / 2,
        longitude: (minLng + maxLng) / 2,
        latitudeDelta: Math.max(SMALLEST_SPAN, (maxLat - minLat) * MARGIN),
        longitudeDelta: Math.max(SMALLEST_SPAN, (maxLng - minLng) * MARGIN)
    };
}

export function regionOfCircle({ lat, lon }, meters) {
    const latitudeDelta = (2 * meters) / METERS_PER_DEGREE;
    return { latitude: lat, longitude: lon, latitudeDelta, longitudeDelta: latitudeDelta / longitudeScale(lat) };
}

/** A circle `{lat, lon, meters}` that covers a region. It goes in steps, so that a slight move asks for nothing new. */
export function circleAround({ latitude, longitude, latitudeDelta, longitudeDelta }) {
    const meters = (Math.hypot(latitudeDelta, longitudeDelta * longitudeScale(latitude)) * METERS_PER_DEGREE) / 2;
    return {
        lat: Number(latitude.toFixed(3)),
        lon: Number(longitude.toFixed(3)),
        meters: (Math.ceil(meters / STEP_METERS) + 1) * STEP_METERS
    };
}

export const isInRegion = ({ lat, lon }, { latitude, longitude, latitudeDelta, longitudeDelta }) =>
    Math.abs(lat - latitude) <= latitudeDelta / 2 && Math.abs(lon - longitude) <= longitudeDelta / 2;

/** How a region is drawn in a frame: `project(lat, lon)` gives `{x, y}` in pixels, at `pixelsPerDegree` of latitude. */
export function projectionOf(region, { width, height }) {
    const eastScale = longitudeScale(region.latitude);
    const pixelsPerDegree = Math.min(height / region.latitudeDelta, width / (region.longitudeDelta * eastScale));
    const project = (lat, lon) => ({
        x: width / 2 + (lon - region.longitude) * eastScale * pixelsPerDegree,
        y: height / 2 - (lat - region.latitude) * pixelsPerDegree
    });
    return { project, pixelsPerDegree };
}
