import { ROUTE, WALK } from '../common/Limits.js';
import { backwards, forwards } from './Headings.js';
import { LowerBounds, SLOTS } from './LowerBounds.js';
import { Raptor } from './Raptor.js';
import { NEVER } from './Transfers.js';

// Searches run to their end without yielding, so all requests on a network can share one set of arrays.
const sharedRaptors = network => ({ main: new Raptor(network), mirror: new Raptor(network) });
const sharedBounds = network => new LowerBounds(network);

/** Lower bounds cost about two searches, and win that back only where a search reaches more poles than this. */
const POLES_WITHOUT_BOUNDS = 3000;

/** Where buses are that dense, all but the best journey are first looked for without long walks between buses. */
const CITY_TRANSFER_METERS = 400;

const NO_BOUNDS = new Int16Array(SLOTS);
const NO_DETOURS = new Int16Array(SLOTS).fill(NEVER);

/** The searches of one request. Each starts at the end whose time is given: the destination when `arriveBy`. */
export class Searches {
    #bounds = null;

    constructor(network, { origin, destination, minute, arriveBy, timing, horizon = ROUTE.horizonMinutes }) {
        this.network = network;
        this.main = network.derive(sharedRaptors).main;
        this.mirror = network.derive(sharedRaptors).mirror;
        this.minute = minute;
        this.timing = timing;
        this.horizon = horizon;
        this.heading = network.derive(arriveBy ? backwards : forwards);
        this.mirrorHeading = network.derive(arriveBy ? forwards : backwards);
        this.origin = (arriveBy ? destination : origin).access;
        this.target = (arriveBy ? origin : destination).access;
    }

    /** False when no buses join the two ends on any day. */
    mayConnect() {
        this.#bounds ??= this.network.derive(sharedBounds).measure(this.heading, this);
        return this.#bounds.fromOrigin < NEVER;
    }

    /**
     * The soonest journeys that start `after` minutes or more from the asked time, one for each number of buses that
     * gains `gainPerBus` minutes. `weigh` alters the ends' poles. In a large search, long detours are passed over
     * unless it is `exact`, and journeys with fewer buses unless `likelyWithin` is Infinity.
     */
    soonest(options) {
        const {
            after = 0,
            weigh = end => end,
            maxBuses = ROUTE.maxBuses,
            maxTransferMeters = WALK.maxMeters,
            gainPerBus = 0,
            exact = false
        } = options;
        const bounds = this.#bounds;
        const search = (limit, farthest = maxTransferMeters) =>
            this.main.run({
                heading: this.heading,
                origin: weigh(this.origin),
                target: weigh(this.target),
                startMinute: this.minute + this.heading.sign * after,
                limit,
                maxBuses,
                maxTransferMeters: Math.min(farthest, maxTransferMeters),
                gainPerBus,
                timing: this.timing,
                bounds,
                beyond: bounds ? (exact ? bounds.beyond : NO_DETOURS) : NO_BOUNDS,
                mostPoles: bounds ? Infinity : POLES_WITHOUT_BOUNDS,
                opposite: null
            });
        if (!bounds) {
            return search(this.horizon - after) ?? (this.mayConnect() ? this.soonest(options) : []);
        }
        // A close limit prunes from the first round on, so a guess pays even though it may mean searching twice.
        const guess = options.likelyWithin ?? bounds.radius;
        const found =
            guess < this.horizon - after ? search(guess, exact ? maxTransferMeters : CITY_TRANSFER_METERS) : [];
        return found.length > 0 ? found : search(this.horizon - after);
    }

    /**
     * For a journey of the last `soonest`, the one that ends with it but starts latest, and by how many `spare` minutes.
     * Searching back only through the poles that `soonest` reached in time makes this nearly free.
     */
    tighten({ minutes, buses }) {
        const { query } = this.main;
        const found = this.mirror.run({
            ...query,
            heading: this.mirrorHeading,
            origin: query.target,
            target: query.origin,
            startMinute: query.startMinute + this.heading.sign * minutes,
            limit: minutes,
            maxBuses: buses,
            gainPerBus: 0,
            bounds: null,
            mostPoles: Infinity,
            opposite: this.main
        });
        return { rides: found.at(-1).rides, spare: minutes - found.at(-1).minutes };
    }
}
