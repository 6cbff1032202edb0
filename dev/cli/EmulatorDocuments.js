import { createFirestoreDocuments } from '../../functions/storage/FirestoreDocuments.js';
import { OFFLINE_ENV } from './Processes.js';

/** The backend's documents in the Firestore emulator, for a process that the emulators did not start. */
export async function emulatorDocuments(port, projectId) {
    Object.assign(process.env, OFFLINE_ENV, { FIRESTORE_EMULATOR_HOST: `127.0.0.1:${port}` });
    const { Firestore } = await import('firebase-admin/firestore');
    return createFirestoreDocuments(new Firestore({ projectId }));
}
