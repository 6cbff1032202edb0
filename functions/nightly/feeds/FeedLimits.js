import { MEGABYTE } from '../../download/Sizes.js';

export const FEED_LIMITS = {
    packedBytes: 150 * MEGABYTE,
    unpackedBytes: 1024 * MEGABYTE,
    downloadMs: 120_000,
    requestsPerHost: 2,
    feedsAtOnce: 6,
    /** Trips, counting each that frequencies.txt describes. */
    trips: 1_000_000,
    /** A run starts no new feed after this long, which leaves a third of its 30 minutes for linking. */
    runMs: 20 * 60_000
};
