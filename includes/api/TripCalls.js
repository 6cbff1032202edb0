import { TripPathAnswer } from '../../functions/common/schemas/Trips.js';
import { get } from './Requests.js';

export const tripCalls = {
    tripPath: get(TripPathAnswer, '/trips/:tripId/path')
};
