import { LRUCache } from 'lru-cache';

import { ensure } from '../../common/Lists.js';

const STOPS_REMEMBERED = 2000;

/** Remembers what `build(network, stop)` gives for the Stops that were asked about last. */
export function perStop(build) {
    const remembered = () => new LRUCache({ max: STOPS_REMEMBERED });
    return (network, stop) => ensure(network.derive(remembered), stop, () => build(network, stop));
}

/** Remembers a short text for each call. A board needs no more of a Stop than these, so they outlast the rest. */
export function perCall(write) {
    const texts = network => new Array(network.callPole.length);
    return (network, call) => (network.derive(texts)[call] ??= write(network, call));
}
