// The process in which feeds are compiled, one at a time. Compiler.js starts it with its memory cap as the argument.
import { serialize } from 'node:v8';
import { Worker } from 'node:worker_threads';

import { EDITION_PARTS } from '../../../network/Format.js';
import { pack } from '../../../storage/Packing.js';
import { createStreets } from '../../../streets/Streets.js';
import { compileFeed } from '../../feeds/CompileFeed.js';
import { linkNetwork } from '../../link/LinkNetwork.js';

new Worker(new URL('MemoryWatchdog.js', import.meta.url), { workerData: Number(process.argv[2]) });

async function compile({ bytes, feed, limits }) {
    const { parts, ...facts } = await compileFeed(bytes, feed, limits);
    const packed = await Promise.all(EDITION_PARTS.map(async name => [name, await pack(parts[name])]));
    // A feed that cannot be linked must fail here, where it costs no other feed anything.
    const linked = await linkNetwork([{ ...facts, feed, key: 'trial', schedule: parts.schedule }], {
        streets: createStreets([])
    });
    return {
        ...facts,
        trips: parts.schedule.tripStart.length,
        linkedBytes: serialize(linked).length,
        packedParts: Object.fromEntries(packed)
    };
}

process.on('message', async job => {
    const outcome = await compile(job).then(
        compiled => ({ compiled }),
        error => ({ failure: error.message })
    );
    process.send({ ...outcome, heldBytes: process.memoryUsage.rss() });
});
process.on('disconnect', () => process.exit());
