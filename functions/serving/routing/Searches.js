import { ROUTE, WALK, walkMinutes } from '../../common/Limits.js';
import { BoundsGuide, NO_GUIDE, OppositeGuide } from './Guides.js';
import { backwards, forwards } from './Headings.js';
import { LowerBounds } from './LowerBounds.js';
import { Raptor } from './Raptor.js';
import { runsAround } from './RunLists.js';
import { NEVER } from './Transfers.js';

// Searches run to their end without yielding, so all requests on a network can share one set of arrays.
const sharedRaptors = network => ({ main: new Raptor(network), mirror: new Raptor(network) });
const sharedBounds = network => new LowerBounds(network);

/** Lower bounds cost several searches, and win that back only where a search takes more effort than this. */
const EFFORT_WITHOUT_BOUNDS = 150_000;

/** Where buses are that dense, all but the best journey are first looked for without long walks between buses. */
const CITY_TRANSFER_MINUTES = 5;

/** About how long a bus takes from the edge of a town centre to its middle. */
const CENTRE_MINUTES = 10;

const NOWHERE = { poles: [], minutes: [] };

/** The minute at which rides pass the poles that most patterns call at. */
function busiestMinute(network, rides) {
    const { starts } = network.poleCalls;
    let [minutes, weights] = [0, 0];
    for (const ride of rides) {
        for (let call = ride.boardCall; call <= ride.alightCall; call++) {
            const patterns = starts[network.callPole[call] + 1] - starts[network.callPole[call]];
            minutes += patterns * patterns * network.departureMinute(ride, call);
            weights += patterns * patterns;
        }
    }
    return Math.round(minutes / weights);
}

/** The searches of one request. Each starts at the end whose time is given: the destination when `arriveBy`. */
export class Searches {
    #bounds = null;

    constructor(network, { origin, destination, minute, arriveBy, timing, horizon = ROUTE.horizonMinutes }) {
        this.network = network;
        this.main = network.derive(sharedRaptors).main;
        this.mirror = network.derive(sharedRaptors).mirror;
        this.minute = minute;
        this.timing = timing;
        this.runs = runsAround(network, minute);
        this.horizon = horizon;
        this.heading = network.derive(arriveBy ? backwards : forwards);
        this.mirrorHeading = network.derive(arriveBy ? forwards : backwards);
        this.origin = (arriveBy ? destination : origin).access;
        this.target = (arriveBy ? origin : destination).access;
    }

    /** Whether the searches have grown large enough to need lower bounds. */
    get isLarge() {
        return this.#bounds !== null;
    }

    /** False when no buses join the two ends on any day. */
    mayConnect() {
        this.#bounds ??= this.network.derive(sharedBounds).measure(this.heading, this);
        return this.#bounds.fromOrigin < NEVER;
    }

    /**
     * The soonest journeys that start `after` minutes or more from the asked time, one for each number of buses that
     * gains `gainPerBus` minutes. `weigh` alters the ends' poles. In a large search, long detours are passed over
     * unless it is `exact`, and so is anything beyond a `guess` of `{minutes, buses}` that holds a journey.
     */
    soonest(options) {
        const {
            after = 0,
            weigh = end => end,
            maxBuses = ROUTE.maxBuses,
            maxTransferMinutes = walkMinutes(WALK.maxMeters),
            gainPerBus = 0,
            exact = false
        } = options;
        const bounds = this.#bounds;
        const search = (limit, longest = maxTransferMinutes, buses = maxBuses) =>
            this.main.run({
                heading: this.heading,
                origin: weigh(this.origin),
                target: weigh(this.target),
                startMinute: this.minute + Math.imul(this.heading.sign, after),
                limit,
                maxBuses: buses,
                maxTransferMinutes: Math.min(longest, maxTransferMinutes),
                gainPerBus,
                timing: this.timing,
                runs: this.runs,
                guide: bounds ? new BoundsGuide(bounds, exact) : NO_GUIDE,
                guideAfter: bounds ? null : this.#lookBack,
                mostEffort: bounds ? Infinity : EFFORT_WITHOUT_BOUNDS
            });
        if (!bounds) {
            return search(this.horizon - after) ?? (this.mayConnect() ? this.soonest(options) : []);
        }
        // A close limit prunes from the first round on, so a guess pays even though it may mean searching twice.
        const { minutes = bounds.radius, buses } = options.guess ?? {};
        const longest = exact ? maxTransferMinutes : CITY_TRANSFER_MINUTES;
        const found = minutes < this.horizon - after ? search(minutes, longest, buses) : [];
        return found.length > 0 ? found : search(this.horizon - after);
    }

    /**
     * For a journey of the last `soonest`, the one that ends with it but starts latest, and by how many `spare` minutes.
     * Searching back only through the poles that `soonest` reached in time makes this nearly free.
     */
    tighten({ minutes, buses }) {
        const { state } = this.main;
        const guide = new OppositeGuide(state, minutes, NEVER);
        const found = this.#searchBack(minutes, { target: state.query.origin, limit: minutes, maxBuses: buses, guide });
        return { rides: found.at(-1).rides, spare: minutes - found.at(-1).minutes };
    }

    /**
     * A guide for beating a journey: a search back from the target, to meet the main one. They meet just before the
     * journey enters the town centre, because then neither need follow the many buses that leave from there.
     */
    #lookBack = ({ rides }, { query, limit, busesLeft }) => {
        const endsAt = limit - 1;
        const meetsAt =
            Math.imul(this.heading.sign, busiestMinute(this.network, rides) - query.startMinute) - CENTRE_MINUTES;
        const span = Math.max(0, endsAt - Math.max(0, meetsAt));
        // This round's bus counts too, and a search's last round only rides to its target.
        const isDone = this.#searchBack(endsAt, {
            target: NOWHERE,
            limit: span,
            maxBuses: busesLeft + 2,
            guide: NO_GUIDE,
            mostEffort: query.mostEffort
        });
        return isDone && new OppositeGuide(this.mirror.state, endsAt, span);
    };

    #searchBack(endsAt, { target, limit, maxBuses, guide, mostEffort = Infinity }) {
        const { query } = this.main.state;
        return this.mirror.run({
            heading: this.mirrorHeading,
            origin: query.target,
            target,
            startMinute: query.startMinute + Math.imul(this.heading.sign, endsAt),
            limit,
            maxBuses,
            maxTransferMinutes: query.maxTransferMinutes,
            gainPerBus: 0,
            timing: this.timing,
            runs: this.runs,
            guide,
            guideAfter: null,
            mostEffort
        });
    }
}
