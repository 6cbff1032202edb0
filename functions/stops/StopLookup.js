import { minBy } from '../common/Lists.js';
import { makeStopId, parseStopId, STOP_ID_REACH_METERS } from '../common/StopIds.js';
import { digest } from '../network/Digest.js';
import { PointIndex } from '../network/PointIndex.js';
import { fieldsAt } from '../network/TextColumn.js';

export const stopIndex = network => new PointIndex(network.stopLat, network.stopLon);
const nameDigests = network => new Array(network.stopLat.length).fill('');

/** Stands for a Stop's folded name in ids, and is the id of the direction that leads to it. */
const nameDigestOf = (network, stop) =>
    (network.derive(nameDigests)[stop] ||= digest(fieldsAt(network.stopKeys, stop)[0]));

export const stopIdOf = (network, stop) => makeStopId(nameDigestOf(network, stop), network.stopPosition(stop));

/** The Stop that an id names, from this revision or an earlier one. */
export function findStop(network, id) {
    const { nameDigest, ...position } = parseStopId(id);
    const nearby = Number.isFinite(position.lat + position.lon)
        ? network.derive(stopIndex).within(position, STOP_ID_REACH_METERS)
        : [];
    const namesakes = nearby.filter(({ index }) => nameDigestOf(network, index) === nameDigest);
    return minBy(namesakes, ({ meters }) => meters)?.index;
}

/** The Stop that gives a call its direction: the next one that is not the call's own. */
export function nextStopOf(network, call) {
    const lastCall = network.patternCallStarts[network.callPattern[call] + 1] - 1;
    let next = call;
    while (next < lastCall && network.stopOfCall(next) === network.stopOfCall(call)) {
        next++;
    }
    return network.stopOfCall(next);
}

export const directionOf = (network, call) => nameDigestOf(network, nextStopOf(network, call));
