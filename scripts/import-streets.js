import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import { createFirestoreDocuments } from '../functions/storage/FirestoreDocuments.js';
import { progress, runCommand } from './Command.js';
import { readExtract } from './streets/ReadExtract.js';
import { storeStreets } from './streets/StoreTiles.js';

await runCommand(
    { allowPositionals: true, options: { project: { type: 'string' } } },
    async ({ values, positionals }) => {
        const projectId = values.project ?? process.env.GCLOUD_PROJECT;
        if (positionals.length !== 1 || !projectId) {
            throw new Error(
                'Usage: npm run streets -- EXTRACT.osm.pbf --project FIREBASE_PROJECT_ID (or set GCLOUD_PROJECT)'
            );
        }
        const extract = await readExtract(positionals[0], progress);
        const documents = createFirestoreDocuments(getFirestore(initializeApp({ projectId })));
        await storeStreets(extract, { documents, clock: Date, progress });
        progress('Walks follow these streets from the next refresh of the feeds.');
    }
);
