import { metersApart } from '../../../common/Geo.js';
import { startsOf } from '../../../containers/Columns.js';
import { HIGHEST_YEN } from '../../../network/FareTable.js';
import { priceRide } from '../../fares/RideFares.js';

/** Routes are compared as if no ride cost less, so that a search knows the least that further buses will add. */
export const LEAST_COMPARED_YEN = 100;

/** An unknown fare is compared as a usual one for its distance, so that it never looks free. Riders never see this. */
const USUAL_FARE = { baseYen: 170, yenPerMeter: 0.04 };

/** By edition: a WeakRef to its table, which is at hand for as long as the network's store keeps it. */
const recentTables = () => new Map();

/** Fares are remembered for rides of up to this many stops. */
const LONGEST_REMEMBERED = 100;

/** The compared fares worked out so far, or 0. Each call has a row, with an entry for each call before it. */
function rememberedFares({ callPattern, patternCallStarts }) {
    const rowLength = (pattern, call) => Math.min(LONGEST_REMEMBERED, call - patternCallStarts[pattern]);
    const rowStarts = startsOf(callPattern.map(rowLength));
    return { rowStarts, yen: new Uint16Array(rowStarts.at(-1)) };
}

/**
 * The fares that one request knows. A search cannot wait for a fare table, so the editions that it lacked are noted
 * as `missing`, for the caller to load before it searches again.
 */
export class Fares {
    missing = new Set();
    /** By edition: its fare table, or null if that is not at hand. */
    #tables = new Map();
    /** How often a table was not at hand. A fare worked out without one must not be remembered. */
    #timesLacked = 0;

    constructor(network) {
        this.network = network;
        this.recent = network.derive(recentTables);
        this.remembered = network.derive(rememberedFares);
    }

    /** A table that cannot be read leaves its fares unknown, for this request only. */
    async load(editions) {
        const wanted = editions.filter(edition => !this.#tableOf(edition));
        this.missing.clear();
        await Promise.allSettled(
            wanted.map(async edition => {
                const table = await this.network.loadPart(edition, 'fares');
                this.#tables.set(edition, table);
                this.recent.set(edition, new WeakRef(table));
            })
        );
    }

    /** The `{fareYen, lowestFareYen}` of a ride. */
    fareOf(ride) {
        return priceRide(this.network, edition => this.#tableOf(edition), ride);
    }

    /** The fare of a ride as routes are compared by. */
    comparedYen(boardCall, alightCall) {
        const { rowStarts, yen } = this.remembered;
        const stops = alightCall - boardCall;
        const slot = stops <= LONGEST_REMEMBERED ? rowStarts[alightCall] + stops - 1 : -1;
        return (slot >= 0 && yen[slot]) || this.#workOut(boardCall, alightCall, slot);
    }

    #workOut(boardCall, alightCall, slot) {
        const lackedBefore = this.#timesLacked;
        const fare = this.fareOf({ boardCall, alightCall });
        const compared = Math.max(LEAST_COMPARED_YEN, fare.fareYen ?? this.#usualYen(boardCall, alightCall));
        if (slot >= 0 && this.#timesLacked === lackedBefore) {
            this.remembered.yen[slot] = compared;
        }
        return compared;
    }

    #tableOf(edition) {
        let table = this.#tables.get(edition);
        if (table === undefined) {
            table = this.recent.get(edition)?.deref() ?? null;
            this.#tables.set(edition, table);
            if (!table) {
                this.missing.add(edition);
            }
        }
        this.#timesLacked += Number(!table);
        return table;
    }

    #usualYen(boardCall, alightCall) {
        const [from, to] = [boardCall, alightCall].map(call => this.network.polePosition(this.network.callPole[call]));
        return Math.min(HIGHEST_YEN, Math.round(USUAL_FARE.baseYen + USUAL_FARE.yenPerMeter * metersApart(from, to)));
    }
}
