import { lowerBound } from '../containers/Columns.js';

// An edition's fare rules, with zones as numbers below `zoneCount`.
//
// Plain rules are rows of destinations, one row for each scope and origin: `rowKeys` (sorted), `rowStarts`, and for
// each entry its `destinations`, `lowest` and `highest` price in yen.
// Rules with contains_id are `passingKeys` (sorted) and, for each, its `passingZones` and `passingYen`.

/** The zone of a rule that names none. */
export const ANY = 0;
export const HIGHEST_YEN = 0xffff;

// A rule holds for one route, for one agency or for the whole feed.
export const WHOLE_FEED = 0;
export const routeScope = route => 2 * route + 1;
export const agencyScope = agency => 2 * agency + 2;

export const rowKey = (zoneCount, scope, origin) => scope * zoneCount + origin;
export const pairKey = (zoneCount, scope, origin, destination) =>
    rowKey(zoneCount, scope, origin) * zoneCount + destination;

/** `{lowest, highest, isPair}` from the plain rules that name exactly this scope and these zones, or null. */
export function findRule(table, scope, origin, destination) {
    const key = rowKey(table.zoneCount, scope, origin);
    const row = lowerBound(table.rowKeys, key);
    if (table.rowKeys[row] !== key) {
        return null;
    }
    const end = table.rowStarts[row + 1];
    const at = lowerBound(table.destinations, destination, table.rowStarts[row], end);
    return at < end && table.destinations[at] === destination
        ? { lowest: table.lowest[at], highest: table.highest[at], isPair: origin !== ANY && destination !== ANY }
        : null;
}

/**
 * The same from the rules with contains_id. A ride must pass all of a rule's zones. Unless the rule also names both
 * ends, it must pass no others, or a long ride would get a short one's price. The rule with most zones wins.
 */
function findPassingRule(table, scope, origin, destination, ride) {
    const key = pairKey(table.zoneCount, scope, origin, destination);
    const first = lowerBound(table.passingKeys, key);
    if (table.passingKeys[first] !== key) {
        return null;
    }
    const passed = new Set(ride.callZone.subarray(ride.from, ride.to + 1));
    passed.delete(ANY);
    const namesAll = zones =>
        [...passed].every(zone => zone === origin || zone === destination || zones.includes(zone));
    let [most, prices] = [0, []];
    for (let rule = first; table.passingKeys[rule] === key; rule++) {
        const zones = table.passingZones[rule];
        const fits =
            zones.every(zone => passed.has(zone)) && ((origin !== ANY && destination !== ANY) || namesAll(zones));
        if (fits && zones.length >= most) {
            prices = [...(zones.length === most ? prices : []), table.passingYen[rule]];
            most = zones.length;
        }
    }
    return most > 0 ? { lowest: Math.min(...prices), highest: Math.max(...prices), isPair: false } : null;
}

/** Rules with contains_id describe the whole ride even if they name neither end, so they rank with those that name both. */
const findForWholeRide = (table, scope, origin, destination, ride) =>
    findPassingRule(table, scope, origin, destination, ride) ??
    (origin !== ANY && destination !== ANY ? findRule(table, scope, origin, destination) : null) ??
    findPassingRule(table, scope, origin, ANY, ride) ??
    findPassingRule(table, scope, ANY, destination, ride) ??
    findPassingRule(table, scope, ANY, ANY, ride);

const inNarrowestScope = (find, table, origin, destination, ride) =>
    find(table, routeScope(ride.route), origin, destination, ride) ??
    find(table, agencyScope(ride.agency), origin, destination, ride) ??
    find(table, WHOLE_FEED, origin, destination, ride);

/**
 * The prices of the most specific rule that covers a ride, or null. The ride is `{route, agency, callZone, from, to}`,
 * where `from` and `to` are its first and last call in the column `callZone`.
 */
export function findPrices(table, ride) {
    const origin = ride.callZone[ride.from];
    const destination = ride.callZone[ride.to];
    return (
        inNarrowestScope(findForWholeRide, table, origin, destination, ride) ||
        (origin !== ANY && inNarrowestScope(findRule, table, origin, ANY, ride)) ||
        (destination !== ANY && inNarrowestScope(findRule, table, ANY, destination, ride)) ||
        inNarrowestScope(findRule, table, ANY, ANY, ride)
    );
}
