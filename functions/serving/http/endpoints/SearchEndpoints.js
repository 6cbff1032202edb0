import { PlaceSearchQuery, StopsAroundQuery, StopSearchQuery } from '../../../common/schemas/Stops.js';
import { stopsAround } from '../../stops/StopsAround.js';
import { searchStops } from '../../stops/StopSearch.js';
import { optionalPosition } from '../Lookups.js';
import { checked, ready } from '../Refusals.js';

export const searchEndpoints = {
    'GET /stops/search'({ network, query, loadPlaces }) {
        const { q, ...position } = checked(StopSearchQuery, query);
        // A place index that cannot be read costs only the landmarks.
        return searchStops(network, { q, position: optionalPosition(position) }, () => loadPlaces().catch(() => null));
    },

    'GET /stops/around': ({ network, query }) => stopsAround(network, checked(StopsAroundQuery, query)),

    async 'GET /places/search'({ query, rider, loadPlaces }) {
        await rider.mustBePremium('places');
        const { q, kind, ...position } = checked(PlaceSearchQuery, query);
        return ready(await loadPlaces(), 'The place index').search({ q, kind, position: optionalPosition(position) });
    }
};
