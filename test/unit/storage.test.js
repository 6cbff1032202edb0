import assert from 'node:assert/strict';
import { createCipheriv } from 'node:crypto';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { POINTER_PATH } from '../../functions/network/Format.js';
import { createNetworkStore } from '../../functions/serving/NetworkStore.js';
import { readBlob, writeBlob } from '../../functions/storage/Blobs.js';
import { pack, unpack } from '../../functions/storage/Packing.js';
import { damaged, SEED } from '../support/Fuzzing.js';
import { createMemoryDocuments } from '../support/MemoryDocuments.js';
import { startBackend } from '../support/TestBackend.js';
import { tinyFeed } from '../support/TinyFeed.js';

test('a value too large for one document is stored in chunks and comes back whole', async () => {
    const documents = createMemoryDocuments();
    const noise = createCipheriv('aes-128-ctr', Buffer.alloc(16), Buffer.alloc(16)).update(Buffer.alloc(2_400_000));
    const value = { name: 'みなと', column: new Int32Array(Uint8Array.from(noise).buffer) };
    await writeBlob(documents, 'large', value);
    assert.equal(documents.paths().length, 3);
    assert.deepEqual((await readBlob(documents, 'large')).value, value);
    await documents.delete('chunks/large.1');
    await assert.rejects(readBlob(documents, 'large'), /lacks chunk 1/);
});

test('a damaged network is refused by name, and a warm instance keeps the one that it has', async t => {
    const api = await startBackend(t, [tinyFeed(['R1: A 8:00, B 8:10'])]);
    const { documents } = api;
    assert.equal(await api.times('A'), '8:00');
    const chunk = await documents.get(`chunks/${(await documents.get(POINTER_PATH)).name}.0`);
    await documents.set(POINTER_PATH, { name: 'next' });
    await fc.assert(
        fc.asyncProperty(damaged(chunk.bytes), async bytes => {
            await documents.set('chunks/next.0', { ...chunk, bytes });
            await assert.rejects(createNetworkStore({ documents })(), /blob next is damaged/);
        }),
        { seed: SEED }
    );
    assert.equal(await api.times('A'), '8:00');
});

test('an unpacked column holds only its own bytes, wherever in the value it is', async () => {
    const column = fc.oneof(fc.uint8Array(), fc.uint16Array(), fc.int32Array(), fc.float64Array());
    await fc.assert(
        fc.asyncProperty(fc.string(), column, fc.array(column), async (text, first, others) => {
            const stored = { text, first, none: null, parts: others.map(own => ({ own })) };
            const { value } = await unpack(await pack(stored));
            assert.deepEqual(value, stored);
            for (const each of [value.first, ...value.parts.map(part => part.own)]) {
                assert.equal(each.buffer.byteLength, each.byteLength);
            }
        }),
        { seed: SEED, numRuns: 50 }
    );
});
