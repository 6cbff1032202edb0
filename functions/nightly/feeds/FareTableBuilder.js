import { ensure } from '../../common/Lists.js';
import { agencyScope, HIGHEST_YEN, pairKey, routeScope, rowKey, WHOLE_FEED } from '../../network/FareTable.js';

const YEN_SPAN = HIGHEST_YEN + 1;

function scopeOf({ route, fare }) {
    if (route) {
        return routeScope(route.index);
    }
    return fare.agency ? agencyScope(fare.agency.index) : WHOLE_FEED;
}

/** Packs a feed's rules, each `{fare, route, origin, destination}`, as network/FareTable.js reads them. */
export class FareTableBuilder {
    #rows = new Map();
    #passing = new Map();

    constructor(zoneCount) {
        this.zoneCount = zoneCount;
    }

    add(rule) {
        const row = ensure(this.#rows, rowKey(this.zoneCount, scopeOf(rule), rule.origin), () => []);
        row.push(rule.destination * YEN_SPAN + rule.fare.yen);
    }

    /** Adds a zone that a ride must pass to get the rule's fare. Returns how many fares now compete for such a ride. */
    addPassing(rule, zone) {
        const key = pairKey(this.zoneCount, scopeOf(rule), rule.origin, rule.destination);
        const fares = ensure(this.#passing, key, () => new Map());
        ensure(fares, rule.fare, () => new Set()).add(zone);
        return fares.size;
    }

    build() {
        return { zoneCount: this.zoneCount, ...this.#packRows(), ...this.#packPassing() };
    }

    #packRows() {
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
            rowKeys,
            rowStarts: Int32Array.from(rowStarts),
            destinations: Int32Array.from(destinations),
            lowest: Uint16Array.from(lowest),
            highest: Uint16Array.from(highest)
        };
    }

    #packPassing() {
        const rules = [...this.#passing]
            .sort(([a], [b]) => a - b)
            .flatMap(([key, fares]) => [...fares].map(([fare, zones]) => ({ key, yen: fare.yen, zones: [...zones] })));
        return {
            passingKeys: Float64Array.from(rules, rule => rule.key),
            passingZones: rules.map(rule => rule.zones),
            passingYen: Uint16Array.from(rules, rule => rule.yen)
        };
    }
}
