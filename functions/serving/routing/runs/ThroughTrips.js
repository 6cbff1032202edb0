import { groupBy } from '../../../common/Lists.js';
import { FORWARDS } from '../model/Directions.js';

/** By how many calendar days the second of two joined trips sets out after the first. */
function daysBetween(network, first, second) {
    const dayOf = trip => network.services[network.tripService[trip]].dayShift;
    const days = dayOf(second) - dayOf(first);
    // transfers.txt may join a trip to one that is listed earlier, and then means that of the next service day.
    return (days || network.tripStart[second] - network.tripStart[first]) < 0 ? days + 1 : days;
}

function indexLinks(network, links) {
    const continues = new Uint8Array(network.patternLine.length);
    links.forEach(link => (continues[network.tripPattern[link.from]] = 1));
    return { onward: groupBy(links, link => link.from), continues };
}

function indexBothWays(network) {
    const links = Array.from(network.throughFrom, (from, at) => {
        const to = network.throughTo[at];
        return { from, to, days: daysBetween(network, from, to) };
    });
    const reversed = links.map(({ from, to, days }) => ({ from: to, to: from, days: -days }));
    return { forwards: indexLinks(network, links), backwards: indexLinks(network, reversed) };
}

/**
 * The trips that a rider can stay aboard for, in a search's direction. `onward` maps a trip to its `{to, days}`, and
 * `continues[pattern]` is 1 if any trip of the pattern has some.
 */
export const throughTrips = (network, direction) =>
    network.derive(indexBothWays)[direction === FORWARDS ? 'forwards' : 'backwards'];
