import { z } from 'zod';

import { isSamePlace } from '../../functions/common/Places.js';
import { Place, Stop } from '../../functions/common/schemas/Model.js';
import { isSameStop } from '../../functions/common/StopIds.js';
import { createStoredList } from './StoredList.js';

const RECENT_COUNT = 8;

export const THEME_CHOICES = ['system', 'light', 'dark'];

function createRecents(storage, name, Item, isSame) {
    const list = createStoredList(storage, name, Item);
    return Object.assign(list, {
        // History is a convenience, and no reason to interrupt a rider if it cannot be saved.
        remember: item =>
            list
                .update(items => [item, ...items.filter(other => !isSame(item, other))].slice(0, RECENT_COUNT))
                .catch(() => {}),
        forget: () => list.update(() => [])
    });
}

/** The small things that a rider sets or leaves behind. All of them stay on the device. */
export function createPreferences(storage) {
    const userPlaces = createStoredList(storage, 'places', Place);
    const theme = createStoredList(storage, 'theme', z.enum(THEME_CHOICES));
    const Trip = z.object({ from: Place, to: Place });
    return {
        recentStops: createRecents(storage, 'recentStops', Stop, (a, b) => isSameStop(a.id, b.id)),
        recentTrips: createRecents(
            storage,
            'recentTrips',
            Trip,
            (a, b) => isSamePlace(a.from, b.from) && isSamePlace(a.to, b.to)
        ),
        userPlaces: Object.assign(userPlaces, {
            /** Sets `home` or `work`, or unsets it when there is no place. */
            set: (kind, place) =>
                userPlaces.update(places => [
                    ...places.filter(other => other.kind !== kind),
                    ...(place ? [Place.parse({ ...place, kind })] : [])
                ])
        }),
        theme: Object.assign(theme, { choose: choice => theme.update(() => [choice]) })
    };
}
