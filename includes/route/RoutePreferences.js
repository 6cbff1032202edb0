import { RoutePreferences } from '../../functions/common/schemas/Routes.js';
import { createStoredList } from '../stores/StoredList.js';

/** How the rider likes to walk and change, as a list of one item. */
export function createRoutePreferences(storage) {
    const list = createStoredList(storage, 'routePreferences', RoutePreferences);
    return Object.assign(list, { change: changes => list.update(([held]) => [{ ...held, ...changes }]) });
}
