import { UNCOMPILED } from '../Parsing.js';
import { createStoredList } from './StoredList.js';

const RECENT_COUNT = 8;

/** A stored list of the latest few items, newest first. It keeps only the fields of `Item`. */
export function createRecents(storage, name, Item, isSame) {
    const list = createStoredList(storage, name, Item);
    return Object.assign(list, {
        // History is a convenience, and no reason to interrupt a rider if it cannot be saved.
        remember: item =>
            list
                .update(items =>
                    [Item.parse(item, UNCOMPILED), ...items.filter(other => !isSame(item, other))].slice(
                        0,
                        RECENT_COUNT
                    )
                )
                .catch(() => {}),
        forget: () => list.update(() => [])
    });
}
