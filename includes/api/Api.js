import { Entitlement } from '../../functions/common/schemas/Entitlement.js';
import { OperatorsAnswer } from '../../functions/common/schemas/Operators.js';
import { boardEndpoints } from './BoardEndpoints.js';
import { highwayEndpoints } from './HighwayEndpoints.js';
import { routeEndpoints } from './RouteEndpoints.js';
import { searchEndpoints } from './SearchEndpoints.js';
import { timetableEndpoints } from './TimetableEndpoints.js';
import { tripEndpoints } from './TripEndpoints.js';
import { get } from './Requests.js';

const ENDPOINTS = {
    ...boardEndpoints,
    ...highwayEndpoints,
    ...routeEndpoints,
    ...searchEndpoints,
    ...timetableEndpoints,
    ...tripEndpoints,
    operators: get(OperatorsAnswer, '/operators'),
    entitlement: get(Entitlement, '/entitlement')
};

/** The backend's endpoints by name. Each takes its parameters and an abort signal, and carries its answer's `schema`. */
export function createApi(send) {
    const bind = ({ schema, requestOf }) =>
        Object.assign((params, signal) => send(schema, { ...requestOf(params), signal }), { schema });
    return Object.fromEntries(Object.entries(ENDPOINTS).map(([name, each]) => [name, bind(each)]));
}
