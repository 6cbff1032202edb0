import { ROUTE, WALK } from '../common/Limits.js';
import { backwards, forwards } from './Headings.js';
import { LowerBounds, SLOTS } from './LowerBounds.js';
import { Raptor } from './Raptor.js';
import { NEVER } from './Transfers.js';

// Searches run to their end without yielding, so all requests on a network can share one set of arrays.
export const workspace = network => ({
    bounds: new LowerBounds(network),
    main: new Raptor(network),
    mirror: new Raptor(network)
});

const NO_BOUNDS = new Int16Array(SLOTS);
const NO_DETOURS = new Int16Array(SLOTS).fill(NEVER);

/** The searches of one request. Each starts at the end whose time is given: the destination when `arriveBy`. */
export class Searches {
    constructor(network, { origin, destination, minute, arriveBy, timing, horizon = ROUTE.horizonMinutes }) {
        const { bounds, main, mirror } = network.derive(workspace);
        Object.assign(this, { main, mirror, minute, timing, horizon });
        [this.heading, this.mirrorHeading] = (arriveBy ? [backwards, forwards] : [forwards, backwards]).map(each =>
            network.derive(each)
        );
        [this.origin, this.target] = arriveBy
            ? [destination.access, origin.access]
            : [origin.access, destination.access];
        this.bounds = bounds.measure(this.heading, this);
    }

    /**
     * The soonest journeys that start `after` minutes or more from the asked time, one for each number of buses that
     * gains `gainPerBus` minutes. `weigh` alters the ends' poles. Unless `exact`, long detours are not looked at.
     */
    soonest({
        after = 0,
        weigh = end => end,
        maxBuses = ROUTE.maxBuses,
        maxTransferMeters = WALK.maxMeters,
        gainPerBus = 0,
        exact = false
    }) {
        return this.main.run({
            heading: this.heading,
            origin: weigh(this.origin),
            target: weigh(this.target),
            startMinute: this.minute + this.heading.sign * after,
            limit: this.horizon - after,
            maxBuses,
            maxTransferMeters,
            gainPerBus,
            timing: this.timing,
            bounds: this.bounds,
            beyond: exact ? this.bounds.beyond : NO_DETOURS,
            opposite: null
        });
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
            beyond: NO_BOUNDS,
            opposite: this.main
        });
        return { rides: found.at(-1).rides, spare: minutes - found.at(-1).minutes };
    }
}
