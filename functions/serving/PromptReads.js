import { withTimeLimit } from './TimeLimit.js';

/** Firestore's client retries a read for about 45 s, which no rider should wait for. */
const WAIT_MS = 2000;

/** Once a read has failed, the next ones get only as long as a healthy Firestore needs. */
const WAIT_WHILE_FAILING_MS = 100;

/** The `get` of some documents, made to fail quickly while Firestore is down. An outage is logged once. */
export function createPromptReads({ documents, log, waitMs = WAIT_MS }) {
    let isFailing = false;
    async function get(path) {
        const reading = documents.get(path).then(data => {
            isFailing = false;
            return data;
        });
        try {
            return await withTimeLimit(reading, isFailing ? WAIT_WHILE_FAILING_MS : waitMs);
        } catch (error) {
            if (!isFailing) {
                log.error(`Firestore is not answering, so fares and premium may be unknown: ${error.message}`);
            }
            isFailing = true;
            throw error;
        }
    }
    return { get };
}
