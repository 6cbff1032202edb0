import { RouteAnswer } from '../../functions/common/schemas/Routes.js';
import { post } from './Requests.js';

export const routeCalls = {
    route: post(RouteAnswer, '/route')
};
