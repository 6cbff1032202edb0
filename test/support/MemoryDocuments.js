/** The backend's `documents` without Firestore. Like Firestore, it refuses undefined values and documents over 1 MiB. */
export function createMemoryDocuments() {
    const stored = new Map();
    let lastTransaction = Promise.resolve();

    function check(value, path) {
        if (value === undefined || value?.length > 1024 * 1024) {
            throw new Error(`Firestore would refuse ${path}`);
        }
        if (value && typeof value === 'object' && !ArrayBuffer.isView(value)) {
            Object.entries(value).forEach(([key, each]) => check(each, `${path}.${key}`));
        }
    }

    const documents = {
        paths: () => [...stored.keys()],
        get: async path => structuredClone(stored.get(path) ?? null),
        delete: async path => void stored.delete(path),

        async set(path, data) {
            check(data, path);
            stored.set(path, structuredClone({ ...data, ...(data.bytes && { bytes: Uint8Array.from(data.bytes) }) }));
        },

        async list(collection, fields) {
            const paths = documents.paths().filter(path => path.startsWith(`${collection}/`));
            return paths.map(path => ({
                ...(fields ? {} : structuredClone(stored.get(path))),
                id: path.split('/')[1]
            }));
        },

        transact(work) {
            const result = lastTransaction.then(async () => {
                const writes = [];
                const value = await work({ get: documents.get, set: (path, data) => writes.push([path, data]) });
                await Promise.all(writes.map(write => documents.set(...write)));
                return value;
            });
            lastTransaction = result.catch(() => {});
            return result;
        }
    };
    return documents;
}
