import assert from 'node:assert/strict';
import { test } from 'node:test';

import { partBlobName, POINTER_PATH } from '../../functions/network/Format.js';
import { writeBlob } from '../../functions/storage/Blobs.js';
import { digest } from '../../functions/storage/Digest.js';
import { formatOneEdition } from '../support/FormatOneEdition.js';
import { createMemoryDocuments } from '../support/MemoryDocuments.js';
import { hosted, serves, zipAt } from '../support/HostedFeed.js';
import { startBackend } from '../support/TestBackend.js';
import { fareTables } from '../support/TinyFeed.js';

const PRICED = serves(zipAt('8:00', fareTables('R1 200')));
const isDown = (_request, response) => response.sendStatus(503);
const chunksOf = ({ documents }) => documents.paths().filter(path => path.startsWith('chunks/'));

/** What an instance that starts now says of the ride from A to B. */
async function coldRide(t, { documents }) {
    const [ride] = (await (await startBackend(t, [], { documents, imports: false })).between('A', 'B')).rides;
    return `${ride.departAt.slice(11, 16)} ${ride.fareYen}`;
}

test('whichever chunk goes missing, the next run restores it, even with its publisher down', async t => {
    for (const blob of ['network', 'schedule', 'fares', 'shapes', 'ids']) {
        const api = await hosted(t, { first: PRICED });
        const count = chunksOf(api).length;
        await api.documents.delete(chunksOf(api).find(path => path.includes(blob)));
        api.host.respond = isDown;
        assert.equal((await api.refresh()).lost, 0);
        assert.equal(await coldRide(t, api), '08:00 200', blob);
        await api.refreshOn('2026-06-04');
        assert.equal(chunksOf(api).length, count, blob);
    }
});

test('a chunk whose bytes are wrong is repaired by the run that meets it', async t => {
    const api = await hosted(t, { first: PRICED });
    for (const path of chunksOf(api).filter(each => /schedule|network/.test(each))) {
        await api.documents.set(path, { ...(await api.documents.get(path)), bytes: Buffer.from('wrong') });
    }
    assert.equal((await api.refresh()).published, true);
    assert.equal(await coldRide(t, api), '08:00 200');
});

test('with every chunk gone, a feed is fetched again though its publisher would answer 304', async t => {
    const api = await hosted(t, { first: PRICED });
    await Promise.all(chunksOf(api).map(api.documents.delete));
    await api.refresh();
    assert.equal(await coldRide(t, api), '08:00 200');
});

test('when the format rises, editions are built again from their stored zips', async t => {
    const api = await hosted(t, { first: PRICED });
    const [{ id, ...state }] = await api.documents.list('feeds');
    await api.documents.set(
        `feeds/${id}`,
        JSON.parse(JSON.stringify(state, (name, value) => (name === 'format' ? value - 0.5 : value)))
    );
    await api.documents.delete(POINTER_PATH);
    api.host.respond = isDown;
    await api.refresh();
    assert.equal(api.logged.filter(line => line.includes('imported 1 trips')).length, 2);
    assert.equal(await coldRide(t, api), '08:00 200');
});

test('what release 0.2.0 stored is upgraded and served while its publisher is down, then replaced', async t => {
    const documents = createMemoryDocuments();
    const { parts, ...edition } = formatOneEdition();
    await Promise.all(Object.keys(parts).map(part => writeBlob(documents, partBlobName('old', part), parts[part])));
    const current = {
        url: 'https://bus.example/feed.zip',
        recipe: 'r',
        validators: {},
        seenOn: 20454,
        edition: { ...edition, key: 'old' }
    };
    await documents.set(`feeds/${digest(1, 'feed0')}`, {
        feedId: 'feed0',
        earlier: [],
        current,
        next: null,
        checkedAt: 0,
        error: null
    });

    const api = await hosted(t, { documents, first: isDown });
    await api.refreshOn('2026-06-04');
    assert.equal(await coldRide(t, api), '08:00 200');
    api.host.respond = serves(zipAt('9:00', fareTables('R1 250')));
    await api.refresh();
    assert.equal(await coldRide(t, api), '09:00 250');
    assert.equal((await documents.list('feeds')).length, 1);
});
