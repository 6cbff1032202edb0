import express from 'express';

import { PlaceSearchQuery } from '../common/schemas/Requests.js';
import { sendAnswer } from './Answers.js';
import { createGuards } from './Guards.js';
import { highwayCalls } from './HighwayCalls.js';
import { optionalPosition } from './Lookups.js';
import { answerErrors, checked, found, Refusal } from './Refusals.js';
import { routeCalls } from './RouteCalls.js';
import { stopCalls } from './StopCalls.js';
import { timetableCalls } from './TimetableCalls.js';

const NETWORK_CALLS = { ...stopCalls, ...timetableCalls, ...routeCalls, ...highwayCalls };

function ready(value, what) {
    if (!value) {
        throw new Refusal('not_ready', `${what} has not been built yet`);
    }
    return value;
}

export function createApi({ clock, log, currentNetwork, liveFeeds, loadPlaces, ...guardParts }) {
    const app = express();
    // Google's front end adds the caller's address as the last forwarded one. Those before it are the caller's own word.
    app.set('trust proxy', 1).set('etag', false).disable('x-powered-by');
    app.use(createGuards(guardParts));

    for (const [call, answer] of Object.entries(NETWORK_CALLS)) {
        const [method, path] = call.split(' ');
        app[method.toLowerCase()](path, async ({ query, params, body, rider }, response) => {
            const network = ready(await currentNetwork(), 'The network');
            const live = { liveFeeds, nowMs: clock.now() };
            sendAnswer(response, await answer({ network, query: { ...query, ...params }, body, rider, live }));
        });
    }

    app.get('/places/search', async ({ query, rider }, response) => {
        await rider.mustBePremium('places');
        const { q, kind, ...position } = checked(PlaceSearchQuery, query);
        sendAnswer(
            response,
            ready(await loadPlaces(), 'The place index').search({ q, kind, position: optionalPosition(position) })
        );
    });

    app.get('/entitlement', async ({ rider }, response) => {
        if (!rider.uid) {
            throw new Refusal('unauthenticated', 'This call needs a token');
        }
        sendAnswer(response, await guardParts.entitlements.read(rider.uid));
    });

    app.use(() => found(undefined, 'call'));
    app.use(answerErrors(log));
    return app;
}
