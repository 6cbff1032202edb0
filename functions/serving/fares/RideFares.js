import { unique } from '../../common/Lists.js';
import { patternsSharingBuses, ridesOfCopies } from '../../network/Copies.js';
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

function priceInFeed(network, fares, ride) {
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
 * `{fareYen, lowestFareYen}` for a ride `{boardCall, alightCall}`, where `tableOf(edition)` gives an edition's `fares`
 * part if it is at hand. A bus that is published twice has the fare of whichever copy has one.
 */
export function priceRide(network, tableOf, ride) {
    function priceOf(each) {
        const fares = tableOf(network.editionOfPattern(network.callPattern[each.boardCall]));
        return fares ? priceInFeed(network, fares, each) : exactly(null);
    }
    const isKnown = price => price.fareYen !== null;
    const own = priceOf(ride);
    return isKnown(own) ? own : (ridesOfCopies(network, ride).map(priceOf).find(isKnown) ?? own);
}

/**
 * Loads the fares of the feeds that these rides use, and returns `fareOf({boardCall, alightCall})`.
 * A fare that is unknown, or whose table cannot be loaded just now, is null.
 */
export async function loadFares(network, rides) {
    const patterns = unique(rides.map(ride => network.callPattern[ride.boardCall]));
    const withCopies = [...patterns, ...patterns.flatMap(pattern => patternsSharingBuses(network, pattern))];
    const editions = unique(withCopies.map(pattern => network.editionOfPattern(pattern)));
    const tables = await Promise.allSettled(editions.map(edition => network.loadPart(edition, 'fares')));
    return ride => priceRide(network, edition => tables[editions.indexOf(edition)]?.value, ride);
}
