import { RouteRequest, TripPathQuery } from '../common/schemas/Requests.js';
import { isSamePlace } from '../common/Places.js';
import { toPath } from '../network/PackedPaths.js';
import { planRoutes } from '../routing/PlanRoutes.js';
import { patternPath } from '../timetable/TripPaths.js';
import { stopWithId, tripWithId } from './Lookups.js';
import { checked, Refusal } from './Refusals.js';

export const routeCalls = {
    async 'POST /route'({ network, body, rider, live }) {
        const { time, mode, ...places } = checked(RouteRequest, body);
        if (places.from.kind !== 'stop' || places.to.kind !== 'stop') {
            await rider.mustBePremium('a route from or to anything but a stop');
        }
        const [from, to] = [places.from, places.to].map(place => ({
            place,
            stop: place.kind === 'stop' ? stopWithId(network, place.stopId) : undefined
        }));
        if (from.stop === undefined ? isSamePlace(from.place, to.place) : from.stop === to.stop) {
            throw new Refusal('bad_request', 'The origin and the destination are the same');
        }
        return planRoutes(network, { from, to, time, mode, isPremium: rider.isPremium }, live);
    },

    async 'GET /trips/:tripId/path'({ network, query }) {
        const { tripId, from, to } = checked(TripPathQuery, query);
        const pattern = network.tripPattern[tripWithId(network, tripId)];
        if (from >= to || to >= network.callsOf(pattern).length) {
            throw new Refusal('bad_request', 'from and to must be two calls of the trip, in order');
        }
        return { path: toPath(await patternPath(network, pattern, from, to)) };
    }
};
