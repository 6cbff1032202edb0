import { ApproachAnswer, NearbyAnswer, StopToStopAnswer } from '../../functions/common/schemas/Boards.js';
import { get } from './Requests.js';

export const boardCalls = {
    nearby: get(NearbyAnswer, '/stops/nearby'),
    approach: get(ApproachAnswer, '/approach'),
    stopToStop: get(StopToStopAnswer, '/stoptostop')
};
