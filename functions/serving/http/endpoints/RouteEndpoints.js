import { isSamePlace } from '../../../common/Places.js';
import { RouteRequest } from '../../../common/schemas/Routes.js';
import { planRoutes } from '../../routing/PlanRoutes.js';
import { stopWithId } from '../Lookups.js';
import { checked, Refusal } from '../Refusals.js';

export const routeEndpoints = {
    async 'POST /route'({ network, body, rider, live }) {
        const request = checked(RouteRequest, body);
        if (request.from.kind !== 'stop' || request.to.kind !== 'stop') {
            await rider.mustBePremium('a route from or to anything but a stop');
        }
        const [from, to] = [request.from, request.to].map(place => ({
            place,
            stop: place.kind === 'stop' ? stopWithId(network, place.stopId) : undefined
        }));
        if (from.stop === undefined ? isSamePlace(from.place, to.place) : from.stop === to.stop) {
            throw new Refusal('bad_request', 'The origin and the destination are the same');
        }
        return planRoutes(network, { ...request, from, to, drawsWalks: await rider.isPremium() }, live);
    }
};
