import { metersApart } from '../../functions/common/Geo.js';
import { minBy, sortBy } from '../../functions/common/Lists.js';
import { t } from '../text/Text.js';

const UNNUMBERED = 1000;
const SET_DOWN_ONLY = 2000;

/** The pole of a Stop at which a leg or a call `{lat, lon, pole}` is. Several may be given one position. */
export function findPole(poles, { pole: label, ...position }) {
    const labelled = poles.filter(pole => pole.label === label);
    return minBy(labelled.length > 0 ? labelled : poles, pole => metersApart(pole, position));
}

/** `first`, then the poles that buses leave from, by number. */
export const polesInOrder = (poles, first) =>
    sortBy(poles, pole =>
        pole === first ? 0 : (parseInt(pole.label, 10) || UNNUMBERED) + (pole.toward?.length === 0 ? SET_DOWN_ONLY : 0)
    );

/** The point of the compass that a pole's buses leave for, in words, or null if they leave for several. */
export const headingLabel = ({ bearing }) =>
    Number.isFinite(bearing) ? t('map.heading', { point: t('map.compass')[Math.round(bearing / 45) % 8] }) : null;
