import { listOperators } from '../../stops/Operators.js';

export const operatorEndpoints = {
    'GET /operators': ({ network }) => network.derive(listOperators)
};
