import { uniqueBy } from '../../functions/common/Lists.js';
import { lineColor } from '../LineColors.js';
import { statusOfDelay } from '../live/BusStatus.js';
import { dotted } from '../text/Format.js';
import { boundFor, lineWithId, poleTitle } from '../text/LineWords.js';
import { t } from '../text/Text.js';

/** The blue that phones' own maps show a position in. */
const RIDER_BLUE = '#1A73E8';

const positionKey = ({ lat, lon }) => `${lat} ${lon}`;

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

/** A Stop's poles, each with its first destination and an arrow. A marker's id is its pole's position in the list. */
export const poleContent = (poles, chosen, colors) => ({
    markers: poles.map((pole, at) => ({
        id: String(at),
        lat: pole.lat,
        lon: pole.lon,
        label: pole.label ?? poleTitle({ ...pole, toward: pole.toward?.slice(0, 1) }),
        bearing: pole.bearing,
        kind: pole === chosen ? 'place' : 'pole',
        color: pole === chosen ? colors.alarm : colors.primary
    }))
});

/** Some Stops, of which the `chosen` one stands out, and the rider if their `position` is known. */
export const stopsContent = (stops, { chosen, position, colors }) => ({
    markers: [
        ...stops.map(stop => ({
            id: stop.id,
            lat: stop.lat,
            lon: stop.lon,
            label: stop.name,
            kind: stop === chosen ? 'place' : 'stop',
            color: stop === chosen ? colors.alarm : colors.primary
        })),
        ...(position
            ? [{ id: 'rider', ...position, label: t('place.currentLocation'), kind: 'rider', color: RIDER_BLUE }]
            : [])
    ]
});

/** A line's road and stops, with its buses. The stop that `isHere` stands out. */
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
