import { fold } from '../../functions/common/Folding.js';
import { dotted } from '../text/Format.js';
import { t } from '../text/Text.js';

/** 120m, 1.2km or 35km. */
export function distanceLabel(meters) {
    const tens = Math.max(1, Math.round(meters / 10)) * 10;
    const km = meters / 1000;
    return tens < 1000
        ? t('search.meters', { meters: tens })
        : t('search.kilometers', { km: km < 9.95 ? km.toFixed(1) : Math.round(km) });
}

/** A Stop's reading, unless its name is written in kana already. */
export const readingLabel = ({ name, reading }) => (reading === fold(name) ? null : reading);

export const neighboursLabel = ({ neighbours = [] }) =>
    neighbours.length > 0 ? t('search.neighbours', { names: dotted(...neighbours) }) : null;

/** A Stop in a city centre may have six operators, whose names would fill several lines. */
export const operatorsLabel = ({ operatorNames: [name, ...others] }) =>
    others.length > 1 ? t('search.manyOperators', { name, others: others.length }) : dotted(name, ...others);
