import { z } from 'zod';

import { sortBy, sumOf } from '../../functions/common/Lists.js';
import { Moment } from '../../functions/common/schemas/Basics.js';
import { DAY_MS, isoAt } from '../../functions/common/Time.js';
import { nextTask } from '../NextTask.js';
import { parseJson } from '../Parsing.js';

const PREFIX = 'sorobus.cache.';
const MAX_AGE_MS = 7 * DAY_MS;

/** Half of what Android gives AsyncStorage, so that the cache can never stop a clip from being saved. */
export const CACHE_BYTES = 3_000_000;

const CacheMeta = z.object({ version: z.literal(1), key: z.string(), fetchedAt: Moment, bytes: z.int() });

export const isUsable = ({ fetchedAt }, nowMs) => nowMs - Date.parse(fetchedAt) <= MAX_AGE_MS;

/**
 * Answers kept for offline use. Each is two lines: its CacheMeta, and the answer, which is parsed only when wanted.
 * `pinnedKeys()` are dropped last. `onClear()` must have answers in memory fetched again, or they would stay unsaved.
 */
export function createOfflineCache({ storage, clock, pinnedKeys, onClear }) {
    const entries = new Map();

    function remove(keys) {
        keys.forEach(key => entries.delete(key));
        return keys.length > 0 ? storage.multiRemove(keys.map(key => PREFIX + key)) : Promise.resolve();
    }

    /** The keys to drop: all that are too old, then unclipped ones from the oldest, until the rest fit. */
    function surplus() {
        const pinned = new Set(pinnedKeys());
        const metas = [...entries.values()].map(entry => entry.meta);
        let excess = sumOf(metas, meta => meta.bytes) - CACHE_BYTES;
        return metas
            .sort((a, b) => pinned.has(a.key) - pinned.has(b.key) || Date.parse(a.fetchedAt) - Date.parse(b.fetchedAt))
            .filter(meta => {
                const isDropped = excess > 0 || !isUsable(meta, clock.now());
                excess -= isDropped ? meta.bytes : 0;
                return isDropped;
            })
            .map(meta => meta.key);
    }

    async function load() {
        const keys = (await storage.getAllKeys()).filter(key => key.startsWith(PREFIX));
        for (const [, stored] of keys.length > 0 ? await storage.multiGet(keys) : []) {
            const [head, text] = stored?.split('\n') ?? [];
            const meta = parseJson(CacheMeta, head);
            if (meta) {
                entries.set(meta.key, { meta, text });
            }
        }
        await remove([...keys.map(key => key.slice(PREFIX.length)).filter(key => !entries.has(key)), ...surplus()]);
    }

    async function store(key, answer, fetchedAt) {
        await nextTask();
        const text = JSON.stringify(answer);
        const bytes = new TextEncoder().encode(PREFIX + key + key + text).length + 100;
        const meta = { version: 1, key, fetchedAt, bytes };
        entries.set(key, { meta, text });
        await remove(surplus());
        if (entries.get(key)?.meta === meta) {
            await storage.setItem(PREFIX + key, `${JSON.stringify(meta)}\n${text}`);
        }
    }

    // The cache holds only copies, so the app carries on without it if the storage fails.
    return {
        load: () => load().catch(() => {}),

        /** `{answer, fetchedAt}`, or undefined. */
        read(key, schema) {
            const entry = entries.get(key);
            const answer = entry && isUsable(entry.meta, clock.now()) && parseJson(schema, entry.text);
            return answer ? { answer, fetchedAt: entry.meta.fetchedAt } : undefined;
        },

        /** The keys of what is saved, latest first. */
        keys: () =>
            sortBy([...entries.values()], ({ meta }) => -Date.parse(meta.fetchedAt)).map(({ meta }) => meta.key),

        write: (key, answer) => store(key, answer, isoAt(clock.now())).catch(() => {}),
        clear: () => remove([...entries.keys()]).then(onClear)
    };
}
