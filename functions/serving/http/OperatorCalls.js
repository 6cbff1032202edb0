import { listOperators } from '../stops/Operators.js';

export const operatorCalls = {
    'GET /operators': ({ network }) => network.derive(listOperators)
};
