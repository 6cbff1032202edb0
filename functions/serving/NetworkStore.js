import { LRUCache } from 'lru-cache';

import { partBlobName, POINTER_PATH } from '../network/Format.js';
import { Network } from '../network/Network.js';
import { readBlob } from '../storage/Blobs.js';
import { createStreets } from '../streets/Streets.js';

const POINTER_CHECK_MS = 60_000;
const PART_CACHE_BYTES = 160 * 1024 * 1024;

/**
 * Returns `currentNetwork()`, which is null until a first import. An idle instance gets no CPU, so the pointer is
 * checked inside requests: the one that finds a new network loads it, while the others carry on with the old.
 */
export function createNetworkStore({ documents, log, checkEveryMs = POINTER_CHECK_MS }) {
    const parts = new LRUCache({
        maxSize: PART_CACHE_BYTES,
        sizeCalculation: blob => blob.size,
        ignoreFetchAbort: true,
        fetchMethod: name => readBlob(documents, name)
    });
    const loadPart = async (edition, part) => (await parts.fetch(partBlobName(edition.key, part))).value;

    let loaded = { name: null, network: null };
    let checkedAt = -Infinity;
    let checking = null;

    async function followPointer() {
        const pointer = await documents.get(POINTER_PATH);
        if (pointer && pointer.name !== loaded.name) {
            const { value } = await readBlob(documents, pointer.name);
            const streets = createStreets(value.streetTiles, documents);
            loaded = { name: pointer.name, network: new Network(value, { loadPart, streets }) };
        }
    }

    return async function currentNetwork() {
        if (loaded.network && (checking || performance.now() - checkedAt < checkEveryMs)) {
            return loaded.network;
        }
        checkedAt = performance.now();
        checking ??= followPointer().finally(() => (checking = null));
        await checking.catch(error => {
            if (!loaded.network) {
                throw error;
            }
            log.warn(`Still serving ${loaded.name}: ${error.message}`);
        });
        return loaded.network;
    };
}
