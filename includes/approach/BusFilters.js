import { unique } from '../../functions/common/Lists.js';
import { t } from '../text/Text.js';

export const byPoleNumber = (a, b) => parseInt(a, 10) - parseInt(b, 10) || (a < b ? -1 : 1);

/**
 * The ways to narrow a stop's buses, as `{value, label, accepts}`: by pole where most poles are signed, else by
 * direction. The `chosen` one stays on offer when its last bus has gone, so that the list never jumps to the other side.
 */
export function busFilters(buses, directions, chosen) {
    const chosenPole = chosen?.startsWith('pole ') ? [chosen.slice('pole '.length)] : [];
    const poles = unique([...buses.map(bus => bus.pole), ...chosenPole])
        .filter(Boolean)
        .sort(byPoleNumber);
    const isSigned = poles.length > 1 && buses.filter(bus => bus.pole).length > buses.length / 2;
    const isByPole = chosenPole.length > 0 || (isSigned && !directions.some(({ id }) => id === chosen));
    const filters = isByPole
        ? poles.map(pole => ({ value: `pole ${pole}`, label: pole, accepts: bus => bus.pole === pole }))
        : directions
              .filter(({ id }) => id === chosen || buses.some(bus => bus.direction === id))
              .map(({ id, name }) => ({
                  value: id,
                  label: t('bus.toward', { name }),
                  accepts: bus => bus.direction === id
              }));
    return [{ value: 'all', label: t('approach.all'), accepts: () => true }, ...filters];
}
