import { hash } from 'node:crypto';

import pLimit from 'p-limit';

import { sumOf } from '../../common/Lists.js';
import { EDITION_PARTS, NETWORK_FORMAT, partBlobName } from '../../network/Format.js';
import { readBlob, readBytes, unlessDamaged, writeBlob, writeBytes } from '../../storage/Blobs.js';
import { digest } from '../../storage/Digest.js';
import { FeedError } from '../feeds/FeedError.js';
import { describeOmission } from '../feeds/Report.js';
import { upgradeEdition } from '../feeds/UpgradeEdition.js';
import { compileCapped } from './compile/Compiler.js';

const TRIP_TABLES = ['trips.txt', 'stop_times.txt'];

export const zipDigestOf = bytes => hash('sha256', bytes).slice(0, 32);
export const zipBlobName = zip => `zip-${zip}`;
export const partBlobNames = ({ key }) => EDITION_PARTS.map(part => partBlobName(key, part));

/** The key that this release gives a feed's edition of a zip. */
export const editionKey = (feed, zip) => digest(NETWORK_FORMAT, feed.id, feed.encoding ?? '', zip);

/** Writes editions' blobs. Each zip is kept too, so that its edition can be built again without its publisher. */
export function createEditionStore({ documents, clock, log, limits }) {
    const inTurn = pLimit(limits.compilesAtOnce);

    async function compile(feed, bytes, beforeStart) {
        const { packedParts, omissions, firstDay, lastDay, publisher, trips, linkedBytes } = await inTurn(() => {
            beforeStart?.();
            return compileCapped(bytes, feed, limits);
        });
        const zip = zipDigestOf(bytes);
        const key = editionKey(feed, zip);
        await Promise.all(EDITION_PARTS.map(part => writeBytes(documents, partBlobName(key, part), packedParts[part])));
        log.info(`${feed.name}: imported ${trips} trips`);
        omissions.forEach(omission => log.info(`${feed.name}: left out of ${describeOmission(omission)}`));
        const lostRows = sumOf(omissions, ({ file, count }) => (TRIP_TABLES.includes(file) ? count : 0));
        return {
            key,
            format: NETWORK_FORMAT,
            zip,
            firstDay,
            lastDay,
            publisher,
            trips,
            lostRows,
            linkedBytes,
            builtAt: clock.now()
        };
    }

    async function recompile(feed, { zip }) {
        const { key, format, builtAt } = await compile(feed, await readBytes(documents, zipBlobName(zip)));
        return { key, format, builtAt };
    }

    async function upgrade(old) {
        const stored = await Promise.all(partBlobNames(old).map(name => readBlob(documents, name)));
        const parts = upgradeEdition(Object.fromEntries(EDITION_PARTS.map((part, at) => [part, stored[at].value])));
        const key = digest(NETWORK_FORMAT, old.key);
        await Promise.all(EDITION_PARTS.map(part => writeBlob(documents, partBlobName(key, part), parts[part])));
        return { key, format: NETWORK_FORMAT, builtAt: clock.now() };
    }

    return {
        /** The edition of a new zip. `beforeStart` may refuse it by throwing once its turn has come. */
        async add(feed, bytes, beforeStart) {
            const edition = await compile(feed, bytes, beforeStart);
            await writeBytes(documents, zipBlobName(edition.zip), bytes);
            return edition;
        },

        /** Writes an edition's blobs again and gives its changed fields, or null if there is nothing to build from. */
        async rebuild(feed, edition) {
            const building = edition.zip ? recompile(feed, edition) : edition.format === 1 && upgrade(edition);
            return building
                ? unlessDamaged(building).catch(error => (error instanceof FeedError ? null : Promise.reject(error)))
                : null;
        }
    };
}
