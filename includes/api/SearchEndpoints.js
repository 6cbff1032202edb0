import { PlaceSearchAnswer, StopsAroundAnswer, StopSearchAnswer } from '../../functions/common/schemas/Stops.js';
import { get } from './Requests.js';

export const searchEndpoints = {
    searchStops: get(StopSearchAnswer, '/stops/search'),
    stopsAround: get(StopsAroundAnswer, '/stops/around'),
    searchPlaces: get(PlaceSearchAnswer, '/places/search')
};
