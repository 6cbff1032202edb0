import { RouteAnswer } from '../../functions/common/schemas/Routes.js';
import { post } from './Requests.js';

export const routeEndpoints = {
    route: post(RouteAnswer, '/route')
};
