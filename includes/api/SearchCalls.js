import { PlaceSearchAnswer, StopSearchAnswer } from '../../functions/common/schemas/Stops.js';
import { get } from './Requests.js';

export const searchCalls = {
    searchStops: get(StopSearchAnswer, '/stops/search'),
    searchPlaces: get(PlaceSearchAnswer, '/places/search')
};
