import {
    ApproachAnswer,
    DestinationsAnswer,
    NearbyAnswer,
    RideWeekAnswer,
    StopToStopAnswer
} from '../../functions/common/schemas/Boards.js';
import { get } from './Requests.js';

export const boardEndpoints = {
    nearby: get(NearbyAnswer, '/stops/nearby'),
    approach: get(ApproachAnswer, '/approach'),
    stopToStop: get(StopToStopAnswer, '/stoptostop'),
    rideWeek: get(RideWeekAnswer, '/stoptostop/week'),
    destinations: get(DestinationsAnswer, '/stoptostop/destinations')
};
