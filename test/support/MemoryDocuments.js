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
            return paths.map(path => {
                const wanted = Object.entries(stored.get(path)).filter(([field]) => fields?.includes(field) ?? true);
                return { ...structuredClone(Object.fromEntries(wanted)), id: path.split('/')[1] };
            });
        },

        transact(work) {
            const result = lastTransaction.then(async () => {
                const writes = [];
                const value = await work({
                    get: documents.get,
                    listContaining: async (collection, field, value) =>
                        (await documents.list(collection)).filter(each => each[field].includes(value)),
                    set: (path, data) => writes.push([path, data])
                });
                await Promise.all(writes.map(write => documents.set(...write)));
                return value;
            });
            lastTransaction = result.catch(() => {});
            return result;
        }
    };
    return documents;
}
