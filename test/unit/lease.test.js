import assert from 'node:assert/strict';
import { test } from 'node:test';

import { range } from '../../functions/common/Lists.js';
import { takeLease } from '../../functions/nightly/refresh/Lease.js';
import { createMemoryDocuments } from '../support/MemoryDocuments.js';

const at = ms => ({ now: () => ms });
const writeAll = (lease, count) => range(0, count).map(number => lease.write(`feeds/${number}`, { number }));

test('writes that are made at once all land, in transactions of a limited size', async () => {
    const documents = createMemoryDocuments();
    const sizes = [];
    const transact = async work => {
        const before = documents.paths().length;
        const result = await documents.transact(work);
        sizes.push(documents.paths().length - before);
        return result;
    };
    await Promise.all(writeAll(await takeLease({ transact }, at(0)), 250));
    assert.deepEqual(sizes, [1, 100, 100, 50]);
    assert.deepEqual(await documents.get('feeds/249'), { number: 249 });
});

test('a run whose lease has been taken over writes nothing, and each of its writes says so', async () => {
    const documents = createMemoryDocuments();
    const stalled = await takeLease(documents, at(0));
    await takeLease(documents, at(3600_000));
    await Promise.all(writeAll(stalled, 3).map(write => assert.rejects(write, /taken over/)));
    assert.deepEqual(documents.paths(), ['network/lease']);
});
