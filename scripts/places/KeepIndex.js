import { existsSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';

import { isCurrentFormat, upgradeColumns } from '../../functions/places/PlaceColumns.js';
import { pack, unpack } from '../../functions/storage/Packing.js';

/** Whether the index at `path` can be deployed. One from an earlier release is brought up to date first. */
export async function keepBuiltIndex(path, progress) {
    if (!existsSync(path)) {
        return false;
    }
    const { value: columns } = await unpack(await readFile(path)).catch(() => ({}));
    if (!columns?.names) {
        progress('The place index is damaged, so it is built again.');
        return false;
    }
    if (!isCurrentFormat(columns)) {
        progress('Upgrading the place index of an earlier release…');
        await writeFile(path, await pack(upgradeColumns(columns)));
    } else if (columns.missing.length > 0) {
        progress(`The place index lacks ${columns.missing.join(' and ')}. \`npm run places\` builds it again.`);
    }
    progress('Keeping the place index that is already built.');
    return true;
}
