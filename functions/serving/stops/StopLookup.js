import { minBy } from '../../common/Lists.js';
import { makeStopId, parseStopId, STOP_ID_REACH_METERS } from '../../common/StopIds.js';
import { digest } from '../../storage/Digest.js';
import { PointIndex } from '../../containers/PointIndex.js';
import { pairAt } from '../../containers/TextColumn.js';

/** A Stop that has not moved is this close to the rounded position in its id. */
const ROUNDING_METERS = 80;

export const stopIndex = network => new PointIndex(network.stopLat, network.stopLon);
const textPerStop = network => new Array(network.stopLat.length).fill('');
const madeIds = network => ({ nameDigests: textPerStop(network), stopIds: textPerStop(network) });

/** Stands for a Stop's folded name in ids. */
export const nameDigestOf = (network, stop) =>
    (network.derive(madeIds).nameDigests[stop] ||= digest(pairAt(network.stopKeys, stop)[0]));

/** A Stop's reading in hiragana, or null if no feed gives one. */
export const stopReadingOf = (network, stop) => pairAt(network.stopKeys, stop)[1] || null;

export const stopIdOf = (network, stop) =>
    (network.derive(madeIds).stopIds[stop] ||= makeStopId(nameDigestOf(network, stop), network.stopPosition(stop)));

/** The Stop that an id names, from this revision or an earlier one. */
export function findStop(network, id) {
    const { nameDigest, ...position } = parseStopId(id);
    const nearestWithin = reach =>
        minBy(
            network
                .derive(stopIndex)
                .within(position, reach)
                .filter(({ index }) => nameDigestOf(network, index) === nameDigest),
            ({ meters }) => meters
        );
    return Number.isFinite(position.lat + position.lon)
        ? (nearestWithin(ROUNDING_METERS) ?? nearestWithin(STOP_ID_REACH_METERS))?.index
        : undefined;
}
