import { ensure } from '../common/Lists.js';
import { lowerBound } from '../containers/Columns.js';

/** The zone of a rule that names none. */
export const ANY = 0;
export const HIGHEST_YEN = 0xffff;
const YEN_SPAN = HIGHEST_YEN + 1;

// A rule holds for one route, for one agency or for the whole feed.
const WHOLE_FEED = 0;
const routeScope = route => 2 * route + 1;
const agencyScope = agency => 2 * agency + 2;

/** Packs a feed's rules as rows of destinations, one row for each scope and origin. */
export class FareTableBuilder {
    #rows = new Map();

    constructor(zoneCount) {
        this.zoneCount = zoneCount;
    }

    add({ route, agency, origin, destination, yen }) {
        const wideScope = agency === undefined ? WHOLE_FEED : agencyScope(agency);
        const scope = route === undefined ? wideScope : routeScope(route);
        ensure(this.#rows, scope * this.zoneCount + origin, () => []).push(destination * YEN_SPAN + yen);
    }

    build() {
        const rowKeys = Float64Array.from(this.#rows.keys()).sort();
        const [rowStarts, destinations, lowest, highest] = [[0], [], [], []];
        for (const key of rowKeys) {
            for (const entry of Float64Array.from(this.#rows.get(key)).sort()) {
                const destination = Math.floor(entry / YEN_SPAN);
                if (destinations.length === rowStarts.at(-1) || destinations.at(-1) !== destination) {
                    destinations.push(destination);
                    lowest.push(entry % YEN_SPAN);
                }
                highest[destinations.length - 1] = entry % YEN_SPAN;
            }
            rowStarts.push(destinations.length);
        }
        return {
            zoneCount: this.zoneCount,
            rowKeys,
            rowStarts: Int32Array.from(rowStarts),
            destinations: Int32Array.from(destinations),
            lowest: Uint16Array.from(lowest),
            highest: Uint16Array.from(highest)
        };
    }
}

function findRule(table, scope, origin, destination) {
    const key = scope * table.zoneCount + origin;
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

/** The prices of the most specific rule that covers a ride, or null. */
export function findPrices(table, { route, agency, origin, destination }) {
    const scopes = [routeScope(route), agencyScope(agency), WHOLE_FEED];
    const pairs = [
        ...(origin !== ANY && destination !== ANY ? [[origin, destination]] : []),
        ...(origin !== ANY ? [[origin, ANY]] : []),
        [ANY, destination],
        [ANY, ANY]
    ];
    for (const [from, to] of pairs) {
        for (const scope of scopes) {
            const prices = findRule(table, scope, from, to);
            if (prices) {
                return prices;
            }
        }
    }
    return null;
}
