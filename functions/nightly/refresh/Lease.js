import { randomUUID } from 'node:crypto';

import pLimit from 'p-limit';

const LEASE_PATH = 'network/lease';

/** Longer than a scheduled function can live, so only a dead run's lease is ever taken over. */
const LEASE_MS = 35 * 60_000;

/** A transaction may hold 10 MiB, and a feed's state is a few kB. */
const WRITES_AT_ONCE = 100;

/** The sole right to change the stored network, or null while another run holds it. */
export async function takeLease(documents, clock) {
    const holder = randomUUID();
    const taken = await documents.transact(async ({ get, set }) => {
        const isFree = !((await get(LEASE_PATH))?.until > clock.now());
        if (isFree) {
            set(LEASE_PATH, { holder, until: clock.now() + LEASE_MS });
        }
        return isFree;
    });

    const whileHeld = writes =>
        documents.transact(async ({ get, set }) => {
            const isHeld = (await get(LEASE_PATH)).holder === holder;
            if (isHeld) {
                writes.forEach(([path, data]) => set(path, data));
            }
            return isHeld;
        });

    async function commit(writes) {
        if (!(await whileHeld(writes))) {
            throw new Error('Another refresh has taken over');
        }
    }

    // Every feed's state is written every night, so writes that come while a transaction is open share the next one.
    const inTurn = pLimit(1);
    let next = null;
    function write(path, data) {
        if (!next || next.hasStarted || next.writes.length === WRITES_AT_ONCE) {
            const batch = (next = { writes: [], hasStarted: false });
            batch.committed = inTurn(() => {
                batch.hasStarted = true;
                return commit(batch.writes);
            });
        }
        next.writes.push([path, data]);
        return next.committed;
    }

    const renew = () => write(LEASE_PATH, { holder, until: clock.now() + LEASE_MS });
    const release = () => whileHeld([[LEASE_PATH, { holder: null, until: 0 }]]);
    return taken ? { holder, write, renew, release } : null;
}
