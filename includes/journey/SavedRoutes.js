import { z } from 'zod';

import { timetableDayAt } from '../../functions/common/Days.js';
import { sortBy } from '../../functions/common/Lists.js';
import { Moment, span } from '../../functions/common/schemas/Basics.js';
import { isoAt, MINUTE_MS } from '../../functions/common/Time.js';
import { createStoredList } from '../stores/StoredList.js';
import { identityOf, Itinerary, spanOf, withFoundRides } from './Itinerary.js';
import { legsOf } from './Legs.js';

export const MOST_SAVED_ROUTES = 10;

/**
 * `checkedAt` is when it was last held against the timetable, and `savedSpans` are its rides' times as they were saved.
 * Its `revision` is `changed` once a time, a pole or a fare has differed, `broken` while the new times miss a transfer,
 * and `gone` while one of its buses is not found.
 */
const SavedRoute = z.object({
    id: z.string(),
    itinerary: Itinerary,
    savedSpans: z.array(z.object(span)).default([]),
    checkedAt: Moment.nullable(),
    revision: z.enum(['changed', 'broken', 'gone']).nullable()
});

const spanOfRide = ({ calls }) => ({ departAt: calls[0].departAt, arriveAt: calls.at(-1).arriveAt });

export const differsInTime = (ride, before) =>
    Object.entries(spanOfRide(ride)).some(([end, time]) => time !== before[end]);

/** A fare that cannot be loaded just now is null, which is no change. */
const differsInDetail = (ride, before) =>
    ride.pole !== before.pole || (ride.fareYen !== null && before.fareYen !== null && ride.fareYen !== before.fareYen);

const missesTransfer = (leg, at, legs) =>
    at > 0 && legs[at - 1].calls.at(-1).arriveMs + leg.rides[0].walkMinutes * MINUTE_MS > leg.calls[0].departMs;

/** A route stays until the end of the timetable day on which it arrives. */
export const isKeptOn = ({ itinerary }, today) => timetableDayAt(Date.parse(spanOf(itinerary).arriveAt)) >= today;

/** The route after a RidesAnswer. A bus that has left says nothing, since a refresh drops past days. */
function checkedRoute(saved, found, nowMs) {
    const itinerary = withFoundRides(saved.itinerary, found);
    const coming = saved.itinerary.rides
        .map((before, at) => ({ before, ride: itinerary.rides[at], isFound: Boolean(found[at]) }))
        .filter(({ before }) => Date.parse(before.calls[0].departAt) > nowMs);
    const differs = ({ ride, before }) =>
        differsInTime(ride, spanOfRide(before)) || (saved.checkedAt && differsInDetail(ride, before));
    const revisions = {
        gone: coming.some(({ isFound }) => !isFound),
        // A route that was planned on a late bus can miss its transfer by the timetable, with no revision.
        broken: legsOf(itinerary).some(missesTransfer) && (saved.revision !== null || coming.some(differs)),
        changed: ['changed', 'broken'].includes(saved.revision) || coming.some(differs)
    };
    const revision = Object.keys(revisions).find(kind => revisions[kind]) ?? null;
    return { ...saved, itinerary, checkedAt: isoAt(nowMs), revision };
}

/** Itineraries for coming days, in order of departure. */
export function createSavedRoutes({ storage, clock }) {
    const list = createStoredList(storage, 'savedRoutes', SavedRoute);
    const { load } = list;
    const current = routes => routes.filter(saved => isKeptOn(saved, timetableDayAt(clock.now())));
    const departureOf = saved => Date.parse(spanOf(saved.itinerary).departAt);
    const update = change => list.update(routes => sortBy(change(current(routes)), departureOf));
    return Object.assign(list, {
        async load() {
            await load();
            const { items } = list.getState();
            if (current(items).length < items.length) {
                // Screens hide a past route anyway, so a failure here costs nothing.
                update(routes => routes).catch(() => {});
            }
        },

        /** Resolves to false if the list is full. */
        async add(itinerary) {
            const id = identityOf(itinerary);
            await update(routes => {
                const others = routes.filter(saved => saved.id !== id);
                const savedSpans = itinerary.rides.map(spanOfRide);
                const all = [...others, { id, itinerary, savedSpans, checkedAt: null, revision: null }];
                return all.length > MOST_SAVED_ROUTES ? routes : all;
            });
            return list.getState().items.some(saved => saved.id === id);
        },

        remove: id => update(routes => routes.filter(saved => saved.id !== id)),

        check: (id, found) =>
            update(routes => routes.map(saved => (saved.id === id ? checkedRoute(saved, found, clock.now()) : saved)))
    });
}
