import { transferRules } from '../../../network/TransferRules.js';
import { FORWARDS } from '../model/Directions.js';

const rulesGoing = isForwards => network => {
    const rules = network.derive(transferRules);
    return {
        /** Whether any rule singles out some trips. */
        namesTrips: network.transfers.tripGroups.some(Boolean),
        namesTripsOf: pattern => rules.namesTripsOf(pattern),
        minutesForAll: (from, to) => (isForwards ? rules.minutesForAll(from, to) : rules.minutesForAll(to, from)),
        minutesFor: (from, to, fromTrip, toTrip) =>
            isForwards ? rules.minutesFor(from, to, fromTrip, toTrip) : rules.minutesFor(to, from, toTrip, fromTrip)
    };
};

const [forwardRules, backwardRules] = [rulesGoing(true), rulesGoing(false)];

/** The network's TransferRules, with "from" and "to" in the order in which a search meets them. */
export const rulesInOrder = (network, direction) =>
    network.derive(direction === FORWARDS ? forwardRules : backwardRules);
