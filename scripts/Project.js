import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import { createFirestoreDocuments } from '../functions/storage/FirestoreDocuments.js';

export const PROJECT_OPTION = { project: { type: 'string' } };

/** The documents of the Firebase project that a command names, reached with Application Default Credentials. */
export function projectDocuments({ project: projectId = process.env.GCLOUD_PROJECT }, command) {
    if (!projectId) {
        throw new Error(`Usage: ${command} --project FIREBASE_PROJECT_ID (or set GCLOUD_PROJECT)`);
    }
    return createFirestoreDocuments(getFirestore(initializeApp({ projectId })));
}
