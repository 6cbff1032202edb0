import pLimit from 'p-limit';

import { calendarDayAt, DAY_MS } from '../../common/Time.js';
import { EDITION_PARTS, partBlobName, POINTER_PATH } from '../../network/Format.js';
import { deleteBlobs, readBlob, writeBlob } from '../../storage/Blobs.js';
import { digest } from '../../storage/Digest.js';
import { createStreets, readStreetTileNames } from '../../streets/Streets.js';
import { linkNetwork } from '../link/LinkNetwork.js';
import { editionsInService } from './Editions.js';

const READS_AT_ONCE = 16;

const blobsOfEdition = edition => EDITION_PARTS.map(part => partBlobName(edition.key, part));

/** Links the feeds' editions into a new network and switches the pointer to it, unless nothing has changed. */
export async function publishNetwork(feeds, stateOf, { documents, clock, log, lease, loadPlaces }) {
    const today = calendarDayAt(clock.now());
    const editions = feeds.flatMap(feed =>
        editionsInService(stateOf(feed), today).map(edition => ({ ...edition, feed }))
    );
    const places = await loadPlaces();
    const streetTiles = await readStreetTileNames(documents);
    const inputs = editions.map(({ key, firstDay, lastDay, feed }) => [key, firstDay, lastDay, feed]);
    const fingerprint = digest(JSON.stringify([inputs, places?.version, streetTiles]));
    const previous = await documents.get(POINTER_PATH);
    if (editions.length === 0 || previous?.fingerprint === fingerprint) {
        return false;
    }

    const withSchedules = await pLimit(READS_AT_ONCE).map(editions, async edition => ({
        ...edition,
        schedule: (await readBlob(documents, partBlobName(edition.key, 'schedule'))).value
    }));
    const streets = createStreets(streetTiles, documents);
    const columns = await linkNetwork(withSchedules, { places, streets });
    const name = `network-${digest(fingerprint, lease.holder)}`;
    await writeBlob(documents, name, { ...columns, streetTiles });

    // A network's record lists every blob that it reads. It outlives the switch by a day, for warm instances.
    const blobs = [name, ...editions.flatMap(blobsOfEdition), ...streetTiles];
    await lease.write(`releases/${name}`, { blobs: blobs.join(' '), publishedAt: clock.now() });
    await lease.write(POINTER_PATH, { name, fingerprint });
    log.info(`Published a network of ${columns.stopLat.length} stops and ${columns.tripStart.length} trips`);
    return true;
}

/** Deletes the networks that were replaced over a day ago, and every blob that nothing names any more. */
export async function removeUnused(states, { documents, clock }) {
    const { name: current } = (await documents.get(POINTER_PATH)) ?? {};
    const wanted = new Set(await readStreetTileNames(documents));
    for (const { earlier, current: present, next } of states) {
        const editions = [...earlier, present?.edition, next?.edition].filter(Boolean);
        editions.flatMap(blobsOfEdition).forEach(name => wanted.add(name));
    }
    for (const { id, ...release } of await documents.list('releases')) {
        if (release.retiredAt <= clock.now() - DAY_MS) {
            await documents.delete(`releases/${id}`);
            continue;
        }
        if (id !== current && !release.retiredAt) {
            await documents.set(`releases/${id}`, { ...release, retiredAt: clock.now() });
        }
        release.blobs.split(' ').forEach(name => wanted.add(name));
    }
    await deleteBlobs(documents, name => !wanted.has(name));
}
