import { Entitlement } from '../../functions/common/schemas/Entitlement.js';
import { OperatorsAnswer } from '../../functions/common/schemas/Operators.js';
import { boardCalls } from './BoardCalls.js';
import { highwayCalls } from './HighwayCalls.js';
import { routeCalls } from './RouteCalls.js';
import { searchCalls } from './SearchCalls.js';
import { timetableCalls } from './TimetableCalls.js';
import { tripCalls } from './TripCalls.js';
import { get } from './Requests.js';

const CALLS = {
    ...boardCalls,
    ...highwayCalls,
    ...routeCalls,
    ...searchCalls,
    ...timetableCalls,
    ...tripCalls,
    operators: get(OperatorsAnswer, '/operators'),
    entitlement: get(Entitlement, '/entitlement')
};

/** The backend's calls by name. Each takes its parameters and an abort signal, and carries its answer's `schema`. */
export function createApi(call) {
    const bind = ({ schema, requestOf }) =>
        Object.assign((params, signal) => call(schema, { ...requestOf(params), signal }), { schema });
    return Object.fromEntries(Object.entries(CALLS).map(([name, each]) => [name, bind(each)]));
}
