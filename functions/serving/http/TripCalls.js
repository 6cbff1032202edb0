import { TripPathQuery } from '../../common/schemas/Trips.js';
import { toPath } from '../../containers/PackedPaths.js';
import { patternPath } from '../timetable/TripPaths.js';
import { tripWithId } from './Lookups.js';
import { checked, Refusal } from './Refusals.js';

export const tripCalls = {
    async 'GET /trips/:tripId/path'({ network, query }) {
        const { tripId, from, to } = checked(TripPathQuery, query);
        const pattern = network.tripPattern[tripWithId(network, tripId)];
        if (from >= to || to >= network.callsOf(pattern).length) {
            throw new Refusal('bad_request', 'from and to must be two calls of the trip, in order');
        }
        return { path: toPath(await patternPath(network, pattern, from, to)) };
    }
};
