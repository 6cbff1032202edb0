import { AreasAnswer, HighwayAnswer } from '../../functions/common/schemas/Highway.js';
import { get } from './Requests.js';

export const highwayEndpoints = {
    areas: get(AreasAnswer, '/highway/areas'),
    highway: get(HighwayAnswer, '/highway')
};
