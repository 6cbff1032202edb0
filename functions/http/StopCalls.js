import { NearbyQuery, StopQuery, StopSearchQuery } from '../common/schemas/Requests.js';
import { listOperators } from '../stops/Operators.js';
import { presentStopDetail } from '../stops/PresentStops.js';
import { searchStops } from '../stops/StopSearch.js';
import { approachAt, nearbyStops } from '../timetable/Approach.js';
import { optionalPosition, stopWithId } from './Lookups.js';
import { checked } from './Refusals.js';

export const stopCalls = {
    'GET /stops/nearby': ({ network, query, live }) => nearbyStops(network, checked(NearbyQuery, query), live),

    'GET /stops/search'({ network, query }) {
        const { q, ...position } = checked(StopSearchQuery, query);
        return searchStops(network, { q, position: optionalPosition(position) });
    },

    'GET /stops/:stopId': ({ network, query }) =>
        presentStopDetail(network, stopWithId(network, checked(StopQuery, query).stopId)),

    'GET /approach': ({ network, query, live }) =>
        approachAt(network, stopWithId(network, checked(StopQuery, query).stopId), live),

    'GET /operators': ({ network }) => network.derive(listOperators)
};
