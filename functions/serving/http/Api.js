import express from 'express';

import { sendAnswer } from './Answers.js';
import { createGuards } from './Guards.js';
import { answerErrors, found, ready } from './Refusals.js';
import { boardCalls } from './BoardCalls.js';
import { highwayCalls } from './HighwayCalls.js';
import { operatorCalls } from './OperatorCalls.js';
import { routeCalls } from './RouteCalls.js';
import { searchCalls } from './SearchCalls.js';
import { timetableCalls } from './TimetableCalls.js';
import { tripCalls } from './TripCalls.js';

// `/stops/:stopId` is among the timetable calls, which must follow the other paths under /stops.
const NETWORK_CALLS = {
    ...boardCalls,
    ...highwayCalls,
    ...operatorCalls,
    ...routeCalls,
    ...searchCalls,
    ...timetableCalls,
    ...tripCalls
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
    app.use(createGuards({ clock, log, ...guardParts }));

    for (const [call, answer] of Object.entries(NETWORK_CALLS)) {
        const [method, path] = call.split(' ');
        app[method.toLowerCase()](path, async (request, response) => {
            const { body, rider } = request;
            const network = ready(await currentNetwork(), 'The network');
            const live = { liveFeeds, nowMs: clock.now() };
            sendAnswer(
                response,
                await answer({ network, query: parametersOf(request), body, rider, live, loadPlaces })
            );
        });
    }

    app.get('/entitlement', async ({ rider }, response) => sendAnswer(response, await rider.entitlement()));

    app.use(() => found(undefined, 'call'));
    app.use(answerErrors(log));
    return app;
}
