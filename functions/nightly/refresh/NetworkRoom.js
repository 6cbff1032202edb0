import { sumOf } from '../../common/Lists.js';
import { inMegabytes } from '../../download/Sizes.js';
import { FeedError } from '../feeds/FeedError.js';
import { spansInService } from './Editions.js';

const bytesLinked = (editions, today) => sumOf(spansInService(editions, today), ({ edition }) => edition.linkedBytes);

/**
 * Refuses a feed's new `editions` if they grow past half of the room that the other feeds leave in the network. However
 * many feeds swell, the network then fits in memory, and there is room left for those that have not.
 */
export function checkRoom(feed, editions, { states, limits, today }) {
    const bytesOf = state => bytesLinked(state.editions, today);
    const held = bytesOf(states.get(feed.id));
    const needed = bytesLinked(editions, today);
    const share = () => (limits.networkBytes - sumOf([...states.values()], bytesOf) + held) / 2;
    if (needed > held && needed > share()) {
        throw new FeedError(`it needs ${inMegabytes(needed)}, over half of the room that is left in the network`);
    }
}
