import { unique } from '../../common/Lists.js';
import { findPrices } from '../../network/FareTable.js';

const exactly = yen => ({ fareYen: yen, lowestFareYen: yen });

/** On a pattern that joins the same two poles more than once, the numbers of calls that those rides take. */
function loopRideLengths(network, pattern, { boardCall, alightCall }) {
    const { callPole, patternCallStarts } = network;
    const lengths = [];
    for (let from = patternCallStarts[pattern]; from < patternCallStarts[pattern + 1]; from++) {
        for (let to = from + 1; callPole[from] === callPole[boardCall] && to < patternCallStarts[pattern + 1]; to++) {
            if (callPole[to] === callPole[alightCall]) {
                lengths.push(to - from);
            }
        }
    }
    return unique(lengths);
}

/** `{fareYen, lowestFareYen}` for a ride `{boardCall, alightCall}`, from its edition's `fares` part. */
export function priceRide(network, fares, ride) {
    const pattern = network.callPattern[ride.boardCall];
    const edition = network.editionOfPattern(pattern);
    const agency = fares.patternAgency[pattern - edition.patternStart];
    const prices = findPrices(fares.rules, {
        route: fares.patternRoute[pattern - edition.patternStart],
        agency,
        origin: fares.callZone[ride.boardCall - edition.callStart],
        destination: fares.callZone[ride.alightCall - edition.callStart]
    });
    if (!prices) {
        return exactly(fares.flatFares[agency]);
    }
    const lengths = prices.isPair && prices.lowest < prices.highest ? loopRideLengths(network, pattern, ride) : [];
    if (lengths.length > 1) {
        const isShortest = ride.alightCall - ride.boardCall === Math.min(...lengths);
        return exactly(isShortest ? prices.lowest : prices.highest);
    }
    return { fareYen: prices.highest, lowestFareYen: prices.lowest };
}

/**
 * Loads the fares of the feeds that these rides use, and returns `fareOf({boardCall, alightCall})`.
 * A fare that is unknown, or whose table cannot be loaded just now, is null.
 */
export async function loadFares(network, rides) {
    const editionOf = ride => network.editionOfPattern(network.callPattern[ride.boardCall]);
    const editions = unique(rides.map(editionOf));
    const tables = await Promise.allSettled(editions.map(edition => network.loadPart(edition, 'fares')));
    return ride => {
        const fares = tables[editions.indexOf(editionOf(ride))].value;
        return fares ? priceRide(network, fares, ride) : exactly(null);
    };
}
