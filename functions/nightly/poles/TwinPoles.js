import { longitudeScale, metersApart } from '../../common/Geo.js';
import { groupBy } from '../../common/Lists.js';

/** Poles this far apart are out of each other's sight, as on the two sides of a station. */
const LEAST_METERS = 100;

function sideOf(pole, twin) {
    const [north, east] = [pole.lat - twin.lat, (pole.lon - twin.lon) * longitudeScale(pole.lat)];
    if (Math.abs(north) >= Math.abs(east)) {
        return north > 0 ? '北側' : '南側';
    }
    return east > 0 ? '東側' : '西側';
}

/**
 * The labels of a Stop's poles, with a side added where one feed gives two distant poles one number. Two feeds that
 * do so more likely mean the same pole, and one of them has it in the wrong place.
 */
export function labelsWithSides(poles) {
    const keyOf = ({ edition, label }) => `${edition} ${label}`;
    const numbered = groupBy(
        poles.filter(({ label }) => /番のりば$/.test(label)),
        keyOf
    );
    return poles.map(pole => {
        const twin = numbered.get(keyOf(pole))?.find(other => metersApart(pole, other) >= LEAST_METERS);
        return twin ? `${pole.label}（${sideOf(pole, twin)}）` : pole.label;
    });
}
