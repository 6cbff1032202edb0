import { writeFileSync } from 'node:fs';

import { describeLibraries } from './Libraries.js';

writeFileSync('assets/libraries.json', `${JSON.stringify(describeLibraries(), null, 4)}\n`);
