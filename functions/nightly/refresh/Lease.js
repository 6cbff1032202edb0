import { randomUUID } from 'node:crypto';

const LEASE_PATH = 'network/lease';

/** Longer than a scheduled function can live, so only a dead run's lease is ever taken over. */
const LEASE_MS = 35 * 60_000;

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

    const whileHeld = (path, data) =>
        documents.transact(async ({ get, set }) => {
            const isHeld = (await get(LEASE_PATH)).holder === holder;
            if (isHeld) {
                set(path, data);
            }
            return isHeld;
        });

    async function write(path, data) {
        if (!(await whileHeld(path, data))) {
            throw new Error('Another refresh has taken over');
        }
    }

    const renew = () => write(LEASE_PATH, { holder, until: clock.now() + LEASE_MS });
    const release = () => whileHeld(LEASE_PATH, { holder: null, until: 0 });
    return taken ? { holder, write, renew, release } : null;
}
