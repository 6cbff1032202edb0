import createRouter from 'find-my-way';

import { sendAnswer } from './Answers.js';
import { boardEndpoints } from './endpoints/BoardEndpoints.js';
import { highwayEndpoints } from './endpoints/HighwayEndpoints.js';
import { operatorEndpoints } from './endpoints/OperatorEndpoints.js';
import { routeEndpoints } from './endpoints/RouteEndpoints.js';
import { searchEndpoints } from './endpoints/SearchEndpoints.js';
import { timetableEndpoints } from './endpoints/TimetableEndpoints.js';
import { tripEndpoints } from './endpoints/TripEndpoints.js';
import { joinBatch } from './Batches.js';
import { createAdmission, readBody } from './Guards.js';
import { asRefusal, found, ready } from './Refusals.js';

const NETWORK_ENDPOINTS = {
    ...boardEndpoints,
    ...highwayEndpoints,
    ...operatorEndpoints,
    ...routeEndpoints,
    ...searchEndpoints,
    ...timetableEndpoints,
    ...tripEndpoints
};

function routerOf(endpoints) {
    // The schemas limit a parameter's length, and their refusal names it.
    const router = createRouter({ caseSensitive: false, ignoreTrailingSlash: true, maxParamLength: Infinity });
    for (const [name, answer] of endpoints) {
        const [method, path] = name.split(' ');
        router.on(method === 'GET' ? ['GET', 'HEAD'] : method, path, answer, name);
    }
    return router;
}

/** The app sends `lat` and `lon` in a header, because Cloud Run logs every URL. */
function parametersOf({ headers }, { searchParams, params }) {
    const [lat, lon] = headers['x-position']?.split(',') ?? [];
    return { lat, lon, ...searchParams, ...params };
}

/**
 * The API, as a listener for Node's HTTP requests. Cloud Functions already runs each through Express, and a second
 * Express inside it would cost more than most answers do.
 */
export function createApi({ clock, log, currentNetwork, liveFeeds, loadPlaces, ...guardParts }) {
    const admit = createAdmission({ clock, log, ...guardParts });
    const fromNetwork = answer => async (rider, query, body) => {
        const network = ready(await currentNetwork(), 'The network');
        return answer({ network, query, body, rider, live: { liveFeeds, nowMs: clock.now() }, loadPlaces });
    };
    const router = routerOf([
        ...Object.entries(NETWORK_ENDPOINTS).map(([name, answer]) => [name, fromNetwork(answer)]),
        ['GET /entitlement', rider => rider.entitlement()]
    ]);

    async function answerTo(request, response) {
        const endpoint = router.find(request.method, request.url) ?? undefined;
        const body = endpoint && request.method === 'POST' ? await readBody(request, response) : undefined;
        await joinBatch();
        const rider = await admit(request, { endpoint: endpoint?.store, body });
        return found(endpoint, 'endpoint').handler(rider, parametersOf(request, endpoint), body);
    }

    return async function api(request, response) {
        try {
            sendAnswer(response, await answerTo(request, response));
        } catch (error) {
            const { code, message, status, headers } = asRefusal(error);
            if (code === 'internal') {
                // The path alone, because a query can hold a rider's position.
                log.error(`${request.method} ${request.url.split('?')[0]}: ${error.stack}`);
            }
            sendAnswer(response, { error: { code, message } }, status, headers);
        }
    };
}
