import { z } from 'zod';

import { createStoredList } from './StoredList.js';

/** The name of the tab that was last in front, where the next launch opens. */
export function createLastTab(storage) {
    const list = createStoredList(storage, 'lastTab', z.string());
    // A rider did not ask for this to be saved, so a failure is not worth a message.
    return Object.assign(list, { remember: name => list.update(() => [name]).catch(() => {}) });
}
