import { NETWORK_FORMAT } from '../../network/Format.js';
import { editionKey, partBlobNames } from './EditionStore.js';
import { editionsNamedBy } from './FeedStates.js';

/**
 * A feed's state with each edition built again that lacks a blob, or is of an older format or another encoding. One
 * that cannot be built or used is forgotten, so that its URL is read afresh. Gives the same state if all is well.
 */
export async function repairFeed(feed, state, { editionStore, wholeBlobs, log }) {
    const isUsable = edition =>
        edition.format === NETWORK_FORMAT && partBlobNames(edition).every(name => wholeBlobs.has(name));
    const repairs = new Map();
    for (const edition of editionsNamedBy(state)) {
        if (!isUsable(edition) || (edition.zip && edition.key !== editionKey(feed, edition.zip))) {
            const changes = await editionStore.rebuild(feed, edition);
            if (changes || !isUsable(edition)) {
                repairs.set(edition.key, changes);
            }
        }
    }
    if (repairs.size === 0) {
        return state;
    }
    if ([...repairs.values()].includes(null)) {
        log.warn(`${feed.name}: a stored edition is damaged, and could not be built again`);
    }
    const isKept = edition => repairs.get(edition.key) !== null;
    const repaired = edition => ({ ...edition, ...repairs.get(edition.key) });
    const repairedSource = source =>
        source && isKept(source.edition) ? { ...source, edition: repaired(source.edition) } : null;
    return {
        ...state,
        editions: state.editions.filter(isKept).map(repaired),
        current: repairedSource(state.current),
        next: repairedSource(state.next)
    };
}
