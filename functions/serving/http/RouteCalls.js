import { isSamePlace } from '../../common/Places.js';
import { RouteRequest } from '../../common/schemas/Routes.js';
import { planRoutes } from '../routing/PlanRoutes.js';
import { stopWithId } from './Lookups.js';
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
    }
};
