import { transferRules } from '../../../network/TransferRules.js';
import { FORWARDS } from '../model/Directions.js';

function mirroredRules(network) {
    const rules = network.derive(transferRules);
    return {
        namesTripsOf: pattern => rules.namesTripsOf(pattern),
        minutesForAll: (fromPole, toPole) => rules.minutesForAll(toPole, fromPole),
        minutesFor: (fromPole, toPole, fromTrip, toTrip) => rules.minutesFor(toPole, fromPole, toTrip, fromTrip)
    };
}

/** The network's TransferRules, with "from" and "to" in the order in which a search meets them. */
export const rulesInOrder = (network, direction) =>
    network.derive(direction === FORWARDS ? transferRules : mirroredRules);
