import { MEGABYTE } from '../../download/Sizes.js';
import { FEED_LIMITS } from '../feeds/FeedLimits.js';

export const REFRESH_LIMITS = {
    ...FEED_LIMITS,
    packedBytes: 150 * MEGABYTE,
    downloadMs: 120_000,
    downloadsPerHost: 2,
    /** Most feeds are on one host. While two of them compile, a third is fetched or stored. */
    feedsPerHost: 3,
    feedsAtOnce: 18,
    /** After this many downloads in a row have timed out, a host's other feeds wait for the next run. */
    timeoutsPerHost: 4,
    /** The function has two cores and 4 GiB. */
    compilesAtOnce: 2,
    compileBytes: 1280 * MEGABYTE,
    compileMs: 120_000,
    /** For all editions together. Toei's takes 4 MB, and an API instance must hold two networks during a switch. */
    networkBytes: 400 * MEGABYTE,
    /** A run starts no download or compile after this long, which leaves a third of its 30 minutes for linking. */
    runMs: 20 * 60_000
};
