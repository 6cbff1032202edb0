import { LRUCache } from 'lru-cache';

import { metersApart } from '../../../common/Geo.js';
import { ensure } from '../../../common/Lists.js';
import { HIGHEST_YEN } from '../../../network/FareTable.js';
import { priceRide } from '../../fares/RideFares.js';

/** Routes are compared as if no ride cost less, so that a search knows the least that further buses will add. */
export const LEAST_COMPARED_YEN = 100;

/** An unknown fare is compared as a usual one for its distance, so that it never looks free. Riders never see this. */
const USUAL_FARE = { baseYen: 170, yenPerMeter: 0.04 };

const UNKNOWN = { fareYen: null, lowestFareYen: null };

const EDITIONS_KEPT = 100;

/** By edition: its fare `table`, and the compared fares worked out so far as a row of yen for each call. */
const recentFares = () => new LRUCache({ max: EDITIONS_KEPT });

/**
 * The fares that one request knows. A search cannot wait for a fare table, so the editions that it lacked are noted
 * as `missing`, for the caller to load before it searches again.
 */
export class Fares {
    missing = new Set();
    #byEdition = new Map();

    constructor(network) {
        this.network = network;
        this.recent = network.derive(recentFares);
    }

    /** A table that cannot be read leaves its fares unknown, for this request only. */
    async load(editions) {
        const wanted = editions.filter(edition => !this.#of(edition).table);
        this.missing.clear();
        await Promise.allSettled(
            wanted.map(async edition => {
                const fares = { table: await this.network.loadPart(edition, 'fares'), rows: new Map() };
                this.#byEdition.set(edition, fares);
                this.recent.set(edition, fares);
            })
        );
    }

    /** The `{fareYen, lowestFareYen}` of a ride. */
    fareOf(ride) {
        const { table } = this.#ofCall(ride.boardCall);
        return table ? priceRide(this.network, table, ride) : UNKNOWN;
    }

    /** The fare between two calls of a pattern, in either order, as routes are compared by. */
    comparedYen(call, otherCall) {
        const { patternCallStarts, callPattern } = this.network;
        const firstCall = patternCallStarts[callPattern[call]];
        const newRow = () => new Uint16Array(patternCallStarts[callPattern[call] + 1] - firstCall);
        const row = ensure(this.#ofCall(call).rows, call, newRow);
        return (row[otherCall - firstCall] ||= this.#compare(Math.min(call, otherCall), Math.max(call, otherCall)));
    }

    #compare(boardCall, alightCall) {
        const positionOf = call => this.network.polePosition(this.network.callPole[call]);
        const yen =
            this.fareOf({ boardCall, alightCall }).fareYen ??
            USUAL_FARE.baseYen + USUAL_FARE.yenPerMeter * metersApart(positionOf(boardCall), positionOf(alightCall));
        return Math.min(HIGHEST_YEN, Math.max(LEAST_COMPARED_YEN, Math.round(yen)));
    }

    #ofCall(call) {
        return this.#of(this.network.editionOfPattern(this.network.callPattern[call]));
    }

    #of(edition) {
        return ensure(this.#byEdition, edition, () => {
            const fares = this.recent.get(edition);
            if (!fares) {
                this.missing.add(edition);
            }
            return fares ?? { table: null, rows: new Map() };
        });
    }
}
