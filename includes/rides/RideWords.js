import { t } from '../text/Text.js';
import { overtakenRides } from './ComingRides.js';

export const pairTitle = ({ from, to }) => `${from.name} → ${to.name}`;

/** Gives `warningsOf(ride)` for some rides in order of departure: a status if a later one gets there first. */
export function overtakenWarnings(rides) {
    const overtaken = overtakenRides(rides);
    return ride => (overtaken.has(ride) ? [{ tone: 'late', label: t('between.overtaken') }] : []);
}
