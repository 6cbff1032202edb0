import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { onRequest } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import { onSchedule } from 'firebase-functions/scheduler';

import { createBackend } from './Backend.js';
import { createFirestoreDocuments } from './storage/FirestoreDocuments.js';

export const REGION = 'asia-northeast1';

/** The deployed functions, and the `backend` behind them. Both get the `secrets`, and the API any other option. */
export function createCloudFunctions(parts, { secrets = [], ...apiOptions }) {
    const firebase = initializeApp();
    const backend = createBackend({
        documents: createFirestoreDocuments(getFirestore(firebase)),
        verifyToken: token => getAuth(firebase).verifyIdToken(token),
        log: logger,
        ...parts
    });
    // The memory leaves room for two networks during a switch.
    const serving = {
        memory: '2GiB',
        cpu: 1,
        concurrency: 80,
        maxInstances: 20,
        timeoutSeconds: 30,
        invoker: 'public'
    };
    const importing = { memory: '4GiB', cpu: 2, concurrency: 1, maxInstances: 1, timeoutSeconds: 1800 };
    return {
        backend,
        api: onRequest({ region: REGION, secrets, ...serving, ...apiOptions }, backend.api),
        refreshFeeds: onSchedule(
            { region: REGION, secrets, schedule: '10 3 * * *', timeZone: 'Asia/Tokyo', ...importing },
            async () => {
                await backend.refresh();
            }
        )
    };
}
