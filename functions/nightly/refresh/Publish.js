import pLimit from 'p-limit';

import { unique } from '../../common/Lists.js';
import { calendarDayAt } from '../../common/Time.js';
import { partBlobName, POINTER_PATH, resumedKey } from '../../network/Format.js';
import { readBlob, readBytes, unlessDamaged, writeBlob } from '../../storage/Blobs.js';
import { digest } from '../../storage/Digest.js';
import { createStreets, readStreetTileNames } from '../../streets/Streets.js';
import { linkNetwork } from '../link/LinkNetwork.js';
import { spansInService } from './Editions.js';
import { partBlobNames } from './EditionStore.js';

const READS_AT_ONCE = 16;

function editionsToLink(feed, state, today) {
    const spans = spansInService(state.editions, today);
    return spans.map(({ edition, firstDay, lastDay }, at) => {
        const resumes = spans.findIndex(span => span.edition === edition) < at;
        return {
            ...edition,
            key: resumes ? resumedKey(edition.key, firstDay) : edition.key,
            firstDay,
            lastDay,
            fetchedOn: edition.takenOn,
            feed
        };
    });
}

async function wholeStreetTiles({ documents, wholeBlobs, log }) {
    const names = await readStreetTileNames(documents);
    const whole = names.filter(name => wholeBlobs.has(name));
    if (whole.length < names.length) {
        log.warn(
            `${names.length - whole.length} street tiles are damaged. Walks there are estimates until they are imported again`
        );
    }
    return whole;
}

/** Links the feeds' editions into a new network and switches the pointer to it, unless nothing has changed. */
export async function publishNetwork(feeds, states, context) {
    const { documents, clock, lease, loadPlaces } = context;
    const editions = feeds.flatMap(feed => editionsToLink(feed, states.get(feed.id), calendarDayAt(clock.now())));
    const places = await loadPlaces();
    const streetTiles = await wholeStreetTiles(context);
    const inputs = editions.map(({ key, builtAt, firstDay, lastDay, feed }) => [key, builtAt, firstDay, lastDay, feed]);
    const fingerprint = digest(JSON.stringify([inputs, places?.version, streetTiles]));
    const previous = await documents.get(POINTER_PATH);
    const isUpToDate =
        previous?.fingerprint === fingerprint && (await unlessDamaged(readBytes(documents, previous.name)));
    if (editions.length === 0 || isUpToDate) {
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
    const blobs = unique([name, ...editions.flatMap(partBlobNames), ...streetTiles]);
    await lease.write(`releases/${name}`, { blobs: blobs.join(' '), publishedAt: clock.now() });
    await lease.write(POINTER_PATH, { name, fingerprint });
    return true;
}
