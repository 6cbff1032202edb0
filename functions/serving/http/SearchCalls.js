import { PlaceSearchQuery, StopSearchQuery } from '../../common/schemas/Stops.js';
import { searchStops } from '../stops/StopSearch.js';
import { optionalPosition } from './Lookups.js';
import { checked, ready } from './Refusals.js';

export const searchCalls = {
    'GET /stops/search'({ network, query }) {
        const { q, ...position } = checked(StopSearchQuery, query);
        return searchStops(network, { q, position: optionalPosition(position) });
    },

    async 'GET /places/search'({ query, rider, loadPlaces }) {
        await rider.mustBePremium('places');
        const { q, kind, ...position } = checked(PlaceSearchQuery, query);
        return ready(await loadPlaces(), 'The place index').search({ q, kind, position: optionalPosition(position) });
    }
};
