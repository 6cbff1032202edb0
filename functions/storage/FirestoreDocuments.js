const rowsOf = ({ docs }) => docs.map(doc => ({ ...doc.data(), id: doc.id }));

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
            return rowsOf(await (fields ? all.select(...fields) : all).get());
        },

        /**
         * Runs `work({get, listContaining, set})` so that its writes happen only if nothing that it read has changed.
         * `listContaining` gives the documents whose list `field` holds a value. All reads come before any write.
         */
        transact(work) {
            return firestore.runTransaction(transaction =>
                work({
                    get: async path => (await transaction.get(firestore.doc(path))).data() ?? null,
                    listContaining: async (collection, field, value) =>
                        rowsOf(
                            await transaction.get(
                                firestore.collection(collection).where(field, 'array-contains', value)
                            )
                        ),
                    set: (path, data) => transaction.set(firestore.doc(path), data)
                })
            );
        }
    };
}
