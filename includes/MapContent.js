import { getBounds } from 'geolib';

import { uniqueBy } from '../functions/common/Lists.js';
import { lineColor } from './LineColors.js';
import { statusOfDelay } from './live/BusStatus.js';
import { dotted } from './text/Format.js';
import { boundFor, lineWithId } from './text/LineWords.js';

/** About 150 m, so that one stop's poles are not shown at the closest zoom. */
const SMALLEST_SPAN = 0.0014;
const MARGIN = 1.4;

const positionKey = ({ lat, lon }) => `${lat} ${lon}`;

/** The part of the world that shows all of a map's content, in react-native-maps' terms. */
export function regionAround(markers, paths) {
    const { minLat, maxLat, minLng, maxLng } = getBounds([
        ...markers,
        ...paths.flatMap(path => path.points.map(([lat, lon]) => ({ lat, lon })))
    ]);
    return {
        latitude: (minLat + maxLat) / 2,
        longitude: (minLng + maxLng) / 2,
        latitudeDelta: Math.max(SMALLEST_SPAN, (maxLat - minLat) * MARGIN),
        longitudeDelta: Math.max(SMALLEST_SPAN, (maxLng - minLng) * MARGIN)
    };
}

/** A route's stops and rides, and its walks if `showsWalks`. `roadOf(leg)` is a ride's path along the road, if known. */
export function routeContent({ legs }, lines, { showsWalks, roadOf, walkColor }) {
    const colorOf = leg => (leg.type === 'bus' ? lineColor(lineWithId(lines, leg.lineId)) : walkColor);
    const markersOf = leg =>
        [leg.from, leg.to].map(({ lat, lon, label, pole }) => ({
            id: positionKey({ lat, lon }),
            lat,
            lon,
            label: dotted(label, pole),
            kind: leg.type === 'bus' ? 'stop' : 'place',
            color: colorOf(leg)
        }));
    const buses = legs.filter(leg => leg.type === 'bus');
    return {
        markers: uniqueBy([...buses, ...legs].flatMap(markersOf), marker => marker.id),
        paths: (showsWalks ? legs : buses).map(leg => ({
            id: String(legs.indexOf(leg)),
            points: roadOf(leg) ?? leg.path,
            color: colorOf(leg),
            isThin: leg.type === 'walk',
            isDashed: leg.type === 'walk' && !leg.followsStreets
        }))
    };
}

/** A Stop's poles. The one at `chosen`, if any, stands out. */
export function stopContent({ name, poles }, chosen, colors) {
    const spots = uniqueBy([...poles.filter(pole => pole.label), ...poles], positionKey);
    const isChosen = pole => chosen && positionKey(pole) === positionKey(chosen);
    return {
        markers: spots.map(pole => ({
            ...pole,
            id: positionKey(pole),
            label: pole.label ?? name,
            kind: isChosen(pole) ? 'place' : 'stop',
            color: isChosen(pole) ? colors.alarm : colors.primary
        }))
    };
}

export function lineContent({ line, stops, path }, buses, isHere) {
    const color = lineColor(line);
    const kindOf = (stop, at) => (isHere(stop) ? 'place' : at === 0 || at === stops.length - 1 ? 'stop' : 'minor');
    return {
        markers: [
            ...stops.map((stop, at) => ({
                id: String(at),
                lat: stop.lat,
                lon: stop.lon,
                label: stop.name,
                kind: kindOf(stop, at),
                color
            })),
            ...buses.map(({ tripId, lat, lon, headsign, delayMinutes }) => ({
                id: tripId,
                lat,
                lon,
                label: dotted(boundFor(headsign), statusOfDelay(delayMinutes).label),
                kind: 'bus',
                color
            }))
        ],
        paths: [{ id: 'line', points: path, color }]
    };
}
