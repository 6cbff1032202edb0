import { LRUCache } from 'lru-cache';

import { ensure } from '../../common/Lists.js';

const STOPS_REMEMBERED = 10_000;

/** Remembers what `build(network, stop)` gives for the Stops that were asked about last. */
export function perStop(build) {
    const remembered = () => new LRUCache({ max: STOPS_REMEMBERED });
    return (network, stop) => ensure(network.derive(remembered), stop, () => build(network, stop));
}
