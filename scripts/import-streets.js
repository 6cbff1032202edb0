import { progress, runCommand } from './Command.js';
import { PROJECT_OPTION, projectDocuments } from './Project.js';
import { readExtract } from './streets/ReadExtract.js';
import { storeStreets } from './streets/StoreTiles.js';

const COMMAND = 'npm run streets -- EXTRACT.osm.pbf';

await runCommand({ allowPositionals: true, options: PROJECT_OPTION }, async ({ values, positionals }) => {
    const documents = projectDocuments(values, COMMAND);
    if (positionals.length !== 1) {
        throw new Error(`Name one extract: ${COMMAND}`);
    }
    await storeStreets(await readExtract(positionals[0], progress), { documents, clock: Date, progress });
    progress('Walks follow these streets from the next refresh of the feeds.');
});
