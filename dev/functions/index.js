import { readFileSync } from 'node:fs';

import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { onRequest } from 'firebase-functions/https';

import { createCloudFunctions, REGION } from '../../functions/CloudFunctions.js';
import { checkFeedList } from '../../functions/nightly/list/FeedList.js';
import { readPlaceIndex } from '../../functions/places/PlaceIndex.js';
import { createFirestoreDocuments } from '../../functions/storage/FirestoreDocuments.js';
import { createStoreServer } from './StoreServer.js';

// Read on every use, because the dev server can move the clock while the emulators run.
const settings = () => JSON.parse(readFileSync(process.env.SOROBUS_SETTINGS));
const clock = { now: () => settings().nowMs ?? Date.now() };
const say = message => console.log(`[sorobus] ${message}`);

const functions = createCloudFunctions(
    {
        clock,
        log: { info: say, warn: say, error: say },
        listFeeds: () => checkFeedList(settings().feeds),
        readPlaces: () => readPlaceIndex(settings().placeIndex),
        limits: { rate: process.env.SOROBUS_LIFT_RATE_LIMIT ? { perRider: Infinity, perAddress: Infinity } : undefined }
    },
    { cors: true }
);

export const { api, refreshFeeds } = functions;

export const store = onRequest(
    { region: REGION, cors: true },
    createStoreServer({
        clock,
        verifyToken: token => getAuth().verifyIdToken(token),
        documents: createFirestoreDocuments(getFirestore()),
        entitlements: functions.backend.entitlements
    })
);
