import { unique } from '../../common/Lists.js';
import { findPrices, findRule, routeScope } from '../../network/FareTable.js';

const exactly = yen => ({ fareYen: yen, lowestFareYen: yen });

/** On a pattern that joins the same two poles more than once, the numbers of calls that those rides take. */
function loopRideLengths(network, pattern, { boardCall, alightCall }) {
    const visitsLike = call =>
        network.callsOf(pattern).filter(each => network.callPole[each] === network.callPole[call]);
    const alightings = visitsLike(alightCall);
    const lengths = new Set();
    for (const from of visitsLike(boardCall)) {
        alightings.forEach(to => to > from && lengths.add(to - from));
    }
    return [...lengths];
}

/** Some feeds price only one of a Stop's poles. This is what the ride's own route costs between any poles of its Stops. */
function pricesAtOtherPoles({ rules, callStop, stopZoneStarts, stopZones }, { route, from, to }) {
    const zonesAt = call => stopZones.subarray(stopZoneStarts[callStop[call]], stopZoneStarts[callStop[call] + 1]);
    let [lowest, highest] = [Infinity, -Infinity];
    for (const origin of zonesAt(from)) {
        for (const destination of zonesAt(to)) {
            const prices = findRule(rules, routeScope(route), origin, destination);
            lowest = Math.min(lowest, prices?.lowest ?? lowest);
            highest = Math.max(highest, prices?.highest ?? highest);
        }
    }
    return lowest <= highest ? { lowest, highest, isPair: false } : null;
}

/** `{fareYen, lowestFareYen}` for a ride `{boardCall, alightCall}`, from its edition's `fares` part. */
export function priceRide(network, fares, ride) {
    const pattern = network.callPattern[ride.boardCall];
    const edition = network.editionOfPattern(pattern);
    const inFeed = {
        route: fares.patternRoute[pattern - edition.patternStart],
        agency: fares.patternAgency[pattern - edition.patternStart],
        callZone: fares.callZone,
        from: ride.boardCall - edition.callStart,
        to: ride.alightCall - edition.callStart
    };
    const prices = findPrices(fares.rules, inFeed) ?? pricesAtOtherPoles(fares, inFeed);
    if (!prices) {
        return exactly(fares.flatFares[inFeed.agency]);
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
