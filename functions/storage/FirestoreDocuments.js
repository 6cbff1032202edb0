/** The few things that the backend asks of Firestore, by document path. */
export function createFirestoreDocuments(firestore) {
    return {
        async get(path) {
            return (await firestore.doc(path).get()).data() ?? null;
        },

        async set(path, data) {
            await firestore.doc(path).set(data);
        },

        async delete(path) {
            await firestore.doc(path).delete();
        },

        /** `{id, ...fields}` for each document of a collection: all its fields, or only those named. */
        async list(collection, fields) {
            const all = firestore.collection(collection);
            const { docs } = await (fields ? all.select(...fields) : all).get();
            return docs.map(doc => ({ ...doc.data(), id: doc.id }));
        },

        /** Runs `work({get, set})` so that its writes happen only if nothing that it read has changed. */
        transact(work) {
            return firestore.runTransaction(transaction =>
                work({
                    get: async path => (await transaction.get(firestore.doc(path))).data() ?? null,
                    set: (path, data) => transaction.set(firestore.doc(path), data)
                })
            );
        }
    };
}
