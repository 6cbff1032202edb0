import { t } from '../text/Text.js';
import { overtakenRides } from './ComingRides.js';

export const pairTitle = ({ from, to }) => `${from.name} → ${to.name}`;

// The same lists each time, so that a row which has not changed is not drawn again.
const OVERTAKEN = [{ tone: 'late', label: t('between.overtaken') }];
const NONE = [];

/** Gives `warningsOf(ride)` for some rides in order of departure: a status if a later one gets there first. */
export function overtakenWarnings(rides) {
    const overtaken = overtakenRides(rides);
    return ride => (overtaken.has(ride) ? OVERTAKEN : NONE);
}
