import { LRUCache } from 'lru-cache';

import { partBlobName, POINTER_PATH } from '../network/Format.js';
import { Network } from '../network/Network.js';
import { readBlob } from '../storage/Blobs.js';
import { createStreets } from '../streets/Streets.js';
import { withTimeLimit } from './TimeLimit.js';

const POINTER_CHECK_MS = 60_000;
const PART_CACHE_BYTES = 160 * 1024 * 1024;

/** How long the request that checks the pointer waits before it is answered from the old network. */
const SWITCH_WAIT_MS = 500;

/**
 * Returns `currentNetwork()`, which is null until a first import. An idle instance gets no CPU, so the pointer is
 * checked inside requests. What a query loads on demand is read through `promptReads`.
 */
export function createNetworkStore({
    documents,
    promptReads,
    log,
    checkEveryMs = POINTER_CHECK_MS,
    switchWaitMs = SWITCH_WAIT_MS
}) {
    const parts = new LRUCache({
        maxSize: PART_CACHE_BYTES,
        sizeCalculation: blob => blob.size,
        ignoreFetchAbort: true,
        fetchMethod: name => readBlob(promptReads, name)
    });
    const loadPart = async (edition, part) => (await parts.fetch(partBlobName(edition.key, part))).value;

    let loaded = { name: null, network: null };
    let checkedAt = -Infinity;
    let checking = null;

    async function followPointer() {
        const pointer = await documents.get(POINTER_PATH);
        if (pointer && pointer.name !== loaded.name) {
            const { value } = await readBlob(documents, pointer.name);
            const streets = createStreets(value.streetTiles, promptReads);
            loaded = { name: pointer.name, network: new Network(value, { loadPart, streets }) };
        }
    }

    return async function currentNetwork() {
        if (loaded.network && (checking || performance.now() - checkedAt < checkEveryMs)) {
            return loaded.network;
        }
        checkedAt = performance.now();
        checking ??= followPointer().finally(() => (checking = null));
        if (loaded.network) {
            const settled = checking.catch(error => log.warn(`Still serving ${loaded.name}: ${error.message}`));
            await withTimeLimit(settled, switchWaitMs).catch(() => {});
        } else {
            await checking;
        }
        return loaded.network;
    };
}
