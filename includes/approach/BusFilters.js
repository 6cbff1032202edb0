import { unique } from '../../functions/common/Lists.js';
import { poleName } from '../text/LineWords.js';
import { t } from '../text/Text.js';

const POLE = 'pole ';

const numberOf = label => parseInt(label, 10) + 1 || Number.MAX_SAFE_INTEGER;

/** Numbered poles in order, then the others by name. */
const byPoleNumber = (a, b) => numberOf(a) - numberOf(b) || (a < b ? -1 : 1);

/**
 * The ways to narrow a stop's buses, as `{value, label, accepts}`: by pole, or by direction where they all use one.
 * The `chosen` one stays on offer when its last bus has gone, so that the list never jumps to the other side.
 */
export function busFilters(buses, directions, chosen) {
    const chosenPole = chosen?.startsWith(POLE) && chosen.slice(POLE.length);
    const poles = unique([...buses.map(poleName), chosenPole])
        .filter(Boolean)
        .sort(byPoleNumber);
    const isByPole = chosenPole || (poles.length > 1 && !directions.some(({ id }) => id === chosen));
    const filters = isByPole
        ? poles.map(pole => ({ value: POLE + pole, label: pole, accepts: bus => poleName(bus) === pole }))
        : directions
              .filter(({ id }) => id === chosen || buses.some(bus => bus.direction === id))
              .map(({ id, name }) => ({
                  value: id,
                  label: t('bus.toward', { name }),
                  accepts: bus => bus.direction === id
              }));
    return [{ value: 'all', label: t('approach.all'), accepts: () => true }, ...filters];
}
