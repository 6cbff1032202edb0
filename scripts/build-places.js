import { writeFile } from 'node:fs/promises';

import { inMegabytes } from '../functions/download/Sizes.js';
import { BUNDLED_INDEX } from '../functions/places/PlaceIndex.js';
import { progress, runCommand } from './Command.js';
import { buildPlaceIndex } from './places/BuildIndex.js';
import { keepBuiltIndex } from './places/KeepIndex.js';

await runCommand(
    { allowPositionals: true, options: { 'if-missing': { type: 'boolean' } } },
    async ({ values, positionals }) => {
        // A deploy must not replace an index that was built with extracts by one without.
        if (values['if-missing'] && (await keepBuiltIndex(BUNDLED_INDEX, progress))) {
            return;
        }
        const extracts = positionals.filter(path => path.endsWith('.pbf'));
        const [folder, ...extra] = positionals.filter(path => !extracts.includes(path));
        if (extra.length > 0) {
            throw new Error('Usage: npm run places -- [FOLDER] [EXTRACT.osm.pbf ...]');
        }
        const bytes = await buildPlaceIndex({ folder, extracts }, progress);
        await writeFile(BUNDLED_INDEX, bytes);
        progress(`Wrote functions/places/index.bin (${inMegabytes(bytes.length)}).`);
    }
);
