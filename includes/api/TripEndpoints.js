import { DepartedAnswer, RidesAnswer, RunStopsAnswer } from '../../functions/common/schemas/Journeys.js';
import { TripPathAnswer } from '../../functions/common/schemas/Trips.js';
import { get, post } from './Requests.js';

export const tripEndpoints = {
    tripPath: get(TripPathAnswer, '/trips/:tripId/path'),
    rides: post(RidesAnswer, '/rides'),
    runStops: get(RunStopsAnswer, '/rides/stops'),
    departed: get(DepartedAnswer, '/departed')
};
