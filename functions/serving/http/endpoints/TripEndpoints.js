import { DepartedQuery, RidesRequest, RunKey } from '../../../common/schemas/Journeys.js';
import { TripPathQuery } from '../../../common/schemas/Trips.js';
import { toPath } from '../../../containers/PackedPaths.js';
import { departedBuses } from '../../journey/DepartedBuses.js';
import { followRides, stopsOfRun } from '../../journey/FollowRides.js';
import { patternPath } from '../../timetable/TripPaths.js';
import { stopWithId, tripWithId } from '../Lookups.js';
import { checked, found, Refusal } from '../Refusals.js';

export const tripEndpoints = {
    async 'GET /trips/:tripId/path'({ network, query }) {
        const { tripId, from, to } = checked(TripPathQuery, query);
        const pattern = network.tripPattern[tripWithId(network, tripId)];
        if (from >= to || to >= network.callsOf(pattern).length) {
            throw new Refusal('bad_request', 'from and to must be two calls of the trip, in order');
        }
        return { path: toPath(await patternPath(network, pattern, from, to)) };
    },

    'POST /rides': ({ network, body, live }) => followRides(network, checked(RidesRequest, body), live),

    'GET /rides/stops': async ({ network, query, live }) =>
        found(await stopsOfRun(network, checked(RunKey, query), live), 'run'),

    'GET /departed'({ network, query, live }) {
        const { stopId, toStopId } = checked(DepartedQuery, query);
        const stops = { from: stopWithId(network, stopId), to: toStopId && stopWithId(network, toStopId) };
        return departedBuses(network, stops, live);
    }
};
