import { z } from 'zod';

import { isSamePlace } from '../../functions/common/Places.js';
import { ListedPlace, ListedStop, Place } from '../../functions/common/schemas/Stops.js';
import { isSameStop } from '../../functions/common/StopIds.js';
import { createRecents } from './Recents.js';
import { createStoredList } from './StoredList.js';

export const THEME_CHOICES = ['system', 'light', 'dark'];

/** The small things that a rider sets or leaves behind. All of them stay on the device. */
export function createPreferences(storage) {
    const userPlaces = createStoredList(storage, 'places', Place);
    const theme = createStoredList(storage, 'theme', z.enum(THEME_CHOICES));
    const Trip = z.object({ from: Place, to: Place });
    return {
        recentStops: createRecents(storage, 'recentStops', ListedStop, (a, b) => isSameStop(a.id, b.id)),
        recentPlaces: createRecents(storage, 'recentPlaces', ListedPlace, isSamePlace),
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
