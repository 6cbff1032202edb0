import { z } from 'zod';

import { isCalledOff, isLive } from '../../functions/common/Buses.js';
import { Departure, liveState } from '../../functions/common/schemas/Buses.js';
import { MINUTE_MS, minuteOfIso } from '../../functions/common/Time.js';
import { busKey } from './LiveBuses.js';

const CACHE_KEY = 'known-buses';
const MOST_BUSES = 200;
const KEPT_AFTER_MS = 30 * MINUTE_MS;

const Saved = z.array(z.tuple([z.string(), Departure.partial({ stopId: true, dayType: true })]));

const fieldsOf = (bus, shape) => Object.fromEntries(Object.keys(shape).map(field => [field, bus[field]]));
const checkedMs = bus => Date.parse(bus.checkedAt) || 0;
const lastForecast = bus => bus.realtimeTime ?? bus.staleTime;
const lastTime = bus => lastForecast(bus) ?? bus.scheduledTime;
const isNews = bus => isCalledOff(bus) || minuteOfIso(lastTime(bus)) > minuteOfIso(bus.scheduledTime);
const summaryOf = bus => bus && `${bus.status} ${minuteOfIso(lastTime(bus))}`;

/** A ride is also `skipped` when its bus misses the far stop, which says nothing of that bus to other riders. */
const isSkippedRide = bus => Boolean(bus.arriveAt) && bus.status === 'skipped';
const rideKey = ride => `${busKey(ride)} ${ride.scheduledArriveAt ?? ride.arriveAt}`;

/** A bus with the better of its own state and one `known` before. The one that rests on the later feed counts. */
function better(bus, known) {
    if (!known || (isLive(bus) && isLive(known))) {
        return bus;
    }
    const isKnownLater = checkedMs(known) - checkedMs(bus) || Number(isCalledOff(known) && !isCalledOff(bus));
    if (isKnownLater > 0) {
        return { ...bus, ...fieldsOf(known, liveState), realtimeArrival: undefined };
    }
    if (isLive(bus) || bus.status === 'passed') {
        return bus;
    }
    // An instance that has just started never saw the delay, or when the bus was called off.
    const [calledOffAt] = isCalledOff(bus) ? [bus.calledOffAt, known.calledOffAt].sort() : [];
    return { ...bus, staleTime: bus.staleTime ?? lastForecast(known), calledOffAt };
}

/**
 * The buses that the app has seen called off or late, kept across launches. Any answer may come from a backend
 * instance that knows less than the last one did, so only a later word from the feed takes that knowledge away.
 */
export function createKnownBuses({ cache, clock }) {
    let loaded = null;
    const all = () => (loaded ??= new Map(cache.read(CACHE_KEY, Saved)?.answer));

    function bestOf(bus) {
        const own = bus.arriveAt ? better(bus, all().get(rideKey(bus))) : bus;
        return isSkippedRide(own) ? own : better(own, all().get(busKey(bus)));
    }

    function save() {
        const isRecent = ([, bus]) => Date.parse(lastTime(bus)) + KEPT_AFTER_MS >= clock.now();
        const soonestFirst = ([, a], [, b]) => Date.parse(a.scheduledTime) - Date.parse(b.scheduledTime);
        loaded = new Map([...all()].filter(isRecent).sort(soonestFirst).slice(0, MOST_BUSES));
        cache.write(
            CACHE_KEY,
            [...loaded].map(([key, bus]) => [key, fieldsOf(bus, Departure.shape)])
        );
    }

    return {
        /** A departure, ride or leg with the best that is known of it. */
        bestOf,

        learn(buses) {
            let hasChanged = false;
            for (const bus of buses.filter(each => each.tripId).map(bestOf)) {
                const ownKey = isSkippedRide(bus) ? rideKey(bus) : busKey(bus);
                const keys = [ownKey, rideKey(bus)].filter(key => all().has(key) || (key === ownKey && isNews(bus)));
                for (const key of keys.filter(each => checkedMs(bus) >= checkedMs(all().get(each) ?? {}))) {
                    hasChanged ||= summaryOf(bus) !== summaryOf(all().get(key));
                    // A ride does not name its stop, so that is kept from the departure seen before.
                    const { stopId, dayType } = all().get(key) ?? {};
                    all().set(key, { stopId, dayType, ...bus });
                }
            }
            if (hasChanged) {
                save();
            }
        },

        /** The late buses that a stop's answer leaves out only because its backend could not read their feed. */
        missingFrom({ stop, buses, leftEarly, changed = [], silentLineIds = [] }) {
            const listed = new Set([...buses, ...leftEarly, ...changed].map(busKey));
            return [...all().values()].filter(
                bus =>
                    bus.stopId === stop.id &&
                    silentLineIds.includes(bus.lineId) &&
                    Date.parse(bus.scheduledTime) < clock.now() &&
                    !listed.has(busKey(bus))
            );
        }
    };
}
