import express from 'express';

import { sendAnswer } from './Answers.js';
import { createAdmission, readBody } from './Guards.js';
import { answerErrors, found, ready } from './Refusals.js';
import { boardEndpoints } from './endpoints/BoardEndpoints.js';
import { highwayEndpoints } from './endpoints/HighwayEndpoints.js';
import { operatorEndpoints } from './endpoints/OperatorEndpoints.js';
import { routeCalls } from './RouteCalls.js';
import { searchEndpoints } from './endpoints/SearchEndpoints.js';
import { timetableEndpoints } from './endpoints/TimetableEndpoints.js';
import { tripEndpoints } from './endpoints/TripEndpoints.js';

// `/stops/:stopId` is among the timetable endpoints, which must follow the other paths under /stops.
const ENDPOINTS = {
    ...boardEndpoints,
    ...highwayEndpoints,
    ...operatorEndpoints,
    ...routeCalls,
    ...searchEndpoints,
    ...timetableEndpoints,
    ...tripEndpoints
};

/** The app sends `lat` and `lon` in a header, because Cloud Run logs every URL. */
function parametersOf(request) {
    const [lat, lon] = request.get('x-position')?.split(',') ?? [];
    return { lat, lon, ...request.query, ...request.params };
}

export function createApi({ clock, log, currentNetwork, liveFeeds, loadPlaces, ...guardParts }) {
    const app = express();
    // Google's front end adds the caller's address as the last forwarded one. Those before it are the caller's own word.
    app.set('trust proxy', 1).set('etag', false).disable('x-powered-by');
    const admit = createAdmission({ clock, log, ...guardParts });
    const serve = answer => async (request, response) =>
        sendAnswer(response, await answer(await admit(request, response), request));
    const fromNetwork = answer => async (rider, request) => {
        const network = ready(await currentNetwork(), 'The network');
        const live = { liveFeeds, nowMs: clock.now() };
        return answer({ network, query: parametersOf(request), body: request.body, rider, live, loadPlaces });
    };

    for (const [endpoint, answer] of Object.entries(ENDPOINTS)) {
        const [method, path] = endpoint.split(' ');
        app[method.toLowerCase()](path, method === 'POST' ? readBody : [], serve(fromNetwork(answer)));
    }
    app.get(
        '/entitlement',
        serve(rider => rider.entitlement())
    );
    app.use(serve(() => found(undefined, 'endpoint')));
    app.use(answerErrors(log));
    return app;
}
