import { z } from 'zod';

import { timetableDayAt } from '../../functions/common/Days.js';
import { sortBy } from '../../functions/common/Lists.js';
import { Moment } from '../../functions/common/schemas/Basics.js';
import { isoAt } from '../../functions/common/Time.js';
import { createStoredList } from '../stores/StoredList.js';
import { identityOf, Itinerary, spanOf, withFoundRides } from './Itinerary.js';

export const MOST_SAVED_ROUTES = 10;

/**
 * `checkedAt` is when it was last held against the timetable. Its `revision` is `changed` once an arrival or a pole has
 * differed from what was saved, and `gone` while one of its buses is not found.
 */
const SavedRoute = z.object({
    id: z.string(),
    itinerary: Itinerary,
    checkedAt: Moment.nullable(),
    revision: z.enum(['changed', 'gone']).nullable()
});

/** A route stays until the end of the timetable day on which it arrives. */
export const isKeptOn = ({ itinerary }, today) => timetableDayAt(Date.parse(spanOf(itinerary).arriveAt)) >= today;

/** The route after a RidesAnswer. A bus that has left says nothing, since a refresh drops past days. */
export function checkedRoute(saved, found, nowMs) {
    const coming = saved.itinerary.rides
        .map((ride, at) => ({ ride, now: found[at]?.ride }))
        .filter(({ ride }) => Date.parse(ride.calls[0].departAt) > nowMs);
    const differs = ({ ride, now }) =>
        now.calls.at(-1).arriveAt !== ride.calls.at(-1).arriveAt || (saved.checkedAt && now.pole !== ride.pole);
    const isGone = coming.some(({ now }) => !now);
    const isChanged = !isGone && (saved.revision === 'changed' || coming.some(differs));
    return {
        ...saved,
        itinerary: withFoundRides(saved.itinerary, found),
        checkedAt: isoAt(nowMs),
        revision: (isGone && 'gone') || (isChanged && 'changed') || null
    };
}

/** Itineraries for coming days, in order of departure. */
export function createSavedRoutes({ storage, clock }) {
    const list = createStoredList(storage, 'savedRoutes', SavedRoute);
    const { load } = list;
    const current = routes => routes.filter(saved => isKeptOn(saved, timetableDayAt(clock.now())));
    const update = change => list.update(routes => change(current(routes)));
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
                const all = [...others, { id, itinerary, checkedAt: null, revision: null }];
                return all.length > MOST_SAVED_ROUTES
                    ? routes
                    : sortBy(all, saved => Date.parse(spanOf(saved.itinerary).departAt));
            });
            return list.getState().items.some(saved => saved.id === id);
        },

        remove: id => update(routes => routes.filter(saved => saved.id !== id)),

        check: (id, found) =>
            update(routes => routes.map(saved => (saved.id === id ? checkedRoute(saved, found, clock.now()) : saved)))
    });
}
