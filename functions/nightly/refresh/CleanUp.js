import { DAY_MS } from '../../common/Time.js';
import { POINTER_PATH } from '../../network/Format.js';
import { deleteBlobs } from '../../storage/Blobs.js';
import { readStreetTileNames } from '../../streets/Streets.js';
import { partBlobNames, zipBlobName } from './EditionStore.js';
import { editionsNamedBy, statePath } from './FeedStates.js';

/** Deletes the states of unlisted feeds, networks replaced over a day ago, and every blob that nothing names any more. */
export async function removeUnused(feeds, states, { documents, clock }) {
    const listed = new Set(feeds.map(statePath));
    const stored = (await documents.list('feeds', [])).map(({ id }) => `feeds/${id}`);
    await Promise.all(stored.filter(path => !listed.has(path)).map(path => documents.delete(path)));

    const { name: current } = (await documents.get(POINTER_PATH)) ?? {};
    const editions = [...states.values()].flatMap(editionsNamedBy);
    const wanted = new Set([
        ...(await readStreetTileNames(documents)),
        ...editions.flatMap(edition => [...partBlobNames(edition), zipBlobName(edition.zip)])
    ]);
    for (const { id, ...release } of await documents.list('releases')) {
        if (release.retiredAt <= clock.now() - DAY_MS) {
            await documents.delete(`releases/${id}`);
            continue;
        }
        if (current && id !== current && !release.retiredAt) {
            await documents.set(`releases/${id}`, { ...release, retiredAt: clock.now() });
        }
        release.blobs.split(' ').forEach(name => wanted.add(name));
    }
    await deleteBlobs(documents, name => !wanted.has(name));
}
