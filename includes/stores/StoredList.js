import { z } from 'zod';
import { createStore } from 'zustand';

import { nextTask } from '../NextTask.js';
import { parseJson, UNCOMPILED } from '../Parsing.js';

const VERSION = 1;

/**
 * A zustand store of `{items, isUnreadable}` that lives in AsyncStorage, one versioned item to a line. A line that
 * cannot be read, whether damaged or from a later release, costs only itself and is written back untouched.
 */
export function createStoredList(storage, name, Item) {
    const key = `sorobus.${name}`;
    const StoredLine = z.object({ version: z.literal(VERSION), item: Item });
    const store = createStore(() => ({ items: [], isUnreadable: false }));
    let foreignLines = null;
    let lastChange = Promise.resolve();

    async function read() {
        const lines = ((await storage.getItem(key)) ?? '').split('\n').filter(Boolean);
        const items = lines.map(line => parseJson(StoredLine, line)?.item);
        foreignLines = lines.filter((_, at) => items[at] === undefined);
        store.setState({ items: items.filter(item => item !== undefined), isUnreadable: false });
    }

    async function write(change) {
        await nextTask();
        // Writing over what could not be read would lose it, so the read must succeed first.
        if (!foreignLines) {
            await read();
        }
        const items = change(store.getState().items);
        const lines = items.map(item => JSON.stringify({ version: VERSION, item: Item.parse(item, UNCOMPILED) }));
        await storage.setItem(key, [...lines, ...foreignLines].join('\n'));
        store.setState({ items });
    }

    function inTurn(work) {
        const result = lastChange.then(work);
        lastChange = result.catch(() => {});
        return result;
    }

    return Object.assign(store, {
        load: () => inTurn(read).catch(() => store.setState({ isUnreadable: true })),
        /** Saves `change(items)` and only then shows it. Rejects, changing nothing, if it cannot be saved. */
        update: change => inTurn(() => write(change))
    });
}
