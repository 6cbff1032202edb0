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

const twinAmong = (poles, pole) => poles.find(other => metersApart(pole, other) >= LEAST_METERS);

/** Two feeds that put one number far apart more likely mean the same pole, and one has it in the wrong place. */
const haveTwins = poles =>
    [...groupBy(poles, pole => pole.edition).values()].some(own => own.some(pole => twinAmong(own, pole)));

/** The labels of a Stop's poles, with a side added where two distant poles have one number. */
export function labelsWithSides(poles) {
    const byLabel = groupBy(poles, pole => pole.label);
    const shared = [...byLabel.keys()].filter(label => /番のりば$/.test(label) && haveTwins(byLabel.get(label)));
    return poles.map(pole => {
        const twin = shared.includes(pole.label) && twinAmong(byLabel.get(pole.label), pole);
        return twin ? `${pole.label}（${sideOf(pole, twin)}）` : pole.label;
    });
}
